genera:
  Asarum:
    tints: {brown: "#642834"}
    stem: {color: "#8c7858", radius: 4.4}
    views: {leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      type: clump
      shoots: [[40, 120]]
      node_count: 0
      basal_leaf_count: 3
      basal_leaf_size: 520
      basal_spread: 15
      basal_droop: 14
    basal_leaf: {petiole_ratio: 0.64}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 60
      flower_inclination: 85
      frontality: 0.6
      pedicel_ratio: 0.4
    flower:
      profile: [[0, 0.06], [0.12, 0.26], [0.45, 0.32], [0.7, 0.3], [0.95, 0.4]]
      lobe_depth: 0.36
      base_color: "#8c8458"
      rim_hair_count: 60
      display_direction: [0.7, 0.3, 0.7]
      stamen_length: 0.3
      style_length: 0.3
    fruit:
      opening: closed
      valve_count: 6
      color: "#846450"
      beak_ratio: 0
      calyx_ratio: 0
      parts:
        - {count: 3, origin: [0.82, 0.24], length: 0.5, width: 0.7, base_width: 0.9, widest_at: 0.3, apex: 1.2, inclination: 10, bend: -60, color: "#6c4438"}
species:
  Asarum europaeum:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 81}
