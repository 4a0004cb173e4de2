genera:
  Atropa:
    tints: {brown: "#743c54"}
    stem: {radius: 6}
    views: {insets: [flower, fruit]}
    habit:
      type: leafy_shoots
      posture: erect
      node_count: 7
      leaf_size: 230
      upper_leaf_scale: 0.6
      flowering_range: [0.35, 0.95]
      flowers_per_axil: 1
      flower_size: 92
      stalk_length: 55
      stalk_inclination: 75
      fruit_count: 2
    flower:
      profile: [[0, 0.08], [0.15, 0.2], [0.5, 0.25], [0.82, 0.27], [0.96, 0.36]]
      lobe_depth: 0.15
      lobe_exponent: 0.8
      base_color: "#a8a458"
      sepal_length: 0.45
      sepal_width: 0.45
    fruit: {calyx_ratio: 1, size_ratio: 0.5, chamber_count: 2, seeds_per_chamber: 7, seed_form: kidney}
  Solanum:
    views: {insets: [flower, fruit], flower: [flower, flower_oblique, inflorescence]}
    inflorescence: {type: umbel, bract_ratio: 0, spread: 95, length: 70}
    flower: {type: assembled, display_direction: [-0.4, -0.2, 0.9]}
    fruit: {chamber_count: 2, seeds_per_chamber: 7, seed_form: kidney}
species:
  Atropa bella-donna:
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
  Solanum dulcamara:
    tints: {purple: "#7444b4"}
    habit:
      type: leafy_shoots
      posture: scrambling
      node_count: 7
      leaf_size: 180
      flowering_range: [0.4, 1]
      stalk_length: 85
      stalk_inclination: 68
      fruit_count: 2
    leaf:
      division: pinnately_lobed
      lobe_count: 1
      terminal_lobe: 0.68
      lobe_depth: 0.85
      lobe_gap: 0.1
      width_ratio: 0.6
    inflorescence: {type: cyme, flower_count: 6, flower_size: 81, length: 110, fork_angle: 42}
    flower:
      parts:
        - count: 5
          length: 0.52
          width: 0.36
          widest_at: 0.35
          apex: 1.1
          inclination: 98
          bend: 40
        - form: shell
          path: [[0, 0], [0.42, 0]]
          radii: [0.06, 0.085, 0.07, 0.045, 0.015]
          color: "#f4c81c"
        - {count: 5, origin: [-0.06, 0], length: 0.16, color: stem, inclination: 95}
    fruit: {size_ratio: 0.5}
  Solanum nigrum:
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 5
      leaf_size: 165
      flowering_range: [0.45, 1]
      stalk_length: 60
      stalk_inclination: 75
      fruit_count: 1
    inflorescence:
      flower_count: 4
      length: 25
      type: bracteate_raceme
      pedicel_ratio: 0.8
      flower_inclination: 100
      frontality: 1.1
      bud_share: 0
      flower_size: 48
    flower:
      parts:
        - {count: 5, length: 0.5, width: 0.5, widest_at: 0.35, apex: 1.1, inclination: 88, bend: 15}
        - form: shell
          path: [[0, 0], [0.42, 0]]
          radii: [0.06, 0.085, 0.07, 0.045, 0.015]
          color: "#f4c81c"
        - {count: 5, origin: [-0.06, 0], length: 0.16, color: stem, inclination: 95}
    fruit: {size_ratio: 0.6}
