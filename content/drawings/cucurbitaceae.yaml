genera:
  Bryonia:
    stem: {tuber_form: spindle}
    tints: {white: "#f0f2cc"}
    views: {insets: [flower, fruit]}
    habit:
      type: leafy_shoots
      posture: scrambling
      node_count: 7
      leaf_size: 190
      flowering_range: [0.25, 1]
      stalk_length: 50
      stalk_inclination: 62
      tendril_length: 150
      fruit_count: 2
    leaf: {lobe_count: 5, lobe_depth: 0.42, lobe_exponent: 1.9, petiole_ratio: 0.3, spread: 145}
    inflorescence: {type: raceme, flower_count: 4, length: 70}
    flower: {vein_color: "#6c9448", petal_width: 0.6}
    fruit: {size_ratio: 0.45, seeds_per_chamber: 2, calyx_ratio: 0}
species:
  Bryonia dioica:
    inflorescence: {flower_size: 72}
