genera:
  Hedera:
    tints: {green: "#c4cc6c"}
    stem: {color: "#84704c", radius: 5}
    views: {insets: [inflorescence, leaf]}
    habit:
      type: leafy_shoots
      posture: scrambling
      node_count: 9
      leaf_size: 190
      flowering_range: [0.85, 1]
      stalk_length: 70
      stalk_inclination: 35
      is_rooting: true
    leaf: {lobe_count: 5, lobe_depth: 0.45, lobe_exponent: 2.1, spread: 135, color: "#34603c"}
    inflorescence:
      type: umbel
      flower_count: 22
      spread: 140
      length: 80
      bract_ratio: 0
      pedicel_ratio: 0.45
    flower: {ovary_size: 0.36, stamen_length: 0.42, petal_width: 0.5, petal_inclination: 98}
    fruit: {is_pendent: false, chamber_count: 5, calyx_ratio: 0.12}
species:
  Hedera helix:
    inflorescence: {flower_size: 42}
