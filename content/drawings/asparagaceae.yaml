genera:
  Anthericum:
    views: {leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      type: clump
      shoots: [[0, 690]]
      node_count: 0
      basal_leaf_count: 9
      basal_leaf_size: 430
      basal_spread: 30
      basal_droop: 40
      branch_count: 0
    leaf: {width_ratio: 0.045}
    inflorescence:
      type: bracteate_raceme
      flower_count: 9
      length: 330
      pedicel_ratio: 0.5
      frontality: 1.2
      bud_share: 0.3
      bract_sizes: [26, 14]
    flower: {petal_width: 0.36, stamen_length: 0.26, style_length: 0.3}
    fruit: {valve_count: 3, seeds_per_chamber: 2, seed_color: "#2c2828"}
  Convallaria:
    stem: {radius: 3}
    views: {insets: [flower, fruit], leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      type: clump
      shoots: [[70, 600]]
      node_count: 0
      basal_leaf_count: 2
      basal_leaf_size: 580
      basal_spread: 13
      basal_droop: 14
    basal_leaf: {petiole_ratio: 0.24, width_ratio: 0.36}
    inflorescence:
      type: bracteate_raceme
      flower_count: 9
      length: 260
      is_secund: true
      flower_inclination: 165
      pedicel_ratio: 0.75
      nod: 45
      frontality: 0.25
      bud_share: 0.1
    flower:
      profile: [[0, 0.05], [0.08, 0.27], [0.35, 0.39], [0.6, 0.36], [0.72, 0.38], [0.74, 0.5]]
      lobe_depth: 0.2
      stamen_length: 0.3
      style_length: 0.4
    fruit: {size_ratio: 0.6, seeds_per_chamber: 2}
  Maianthemum:
    stem: {radius: 3}
    views: {leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      type: clump
      shoots: [[0, 610]]
      node_count: 2
      leaf_range: [0.55, 0.8]
      leaf_size: 230
      upper_leaf_scale: 0.8
      basal_leaf_count: 0
    leaf: {petiole_ratio: 0.12, width_ratio: 0.72}
    inflorescence:
      type: bracteate_raceme
      flower_count: 22
      length: 170
      pedicel_ratio: 0.6
      frontality: 0.5
    flower: {petal_width: 0.5, petal_inclination: 100, stamen_length: 0.42, anther_color: "#f6f2d8"}
    fruit: {chamber_count: 2}
  Polygonatum:
    views: {insets: [flower, stem_node], flower: [flower, flower_front, stem_node], fruit: [fruit, seed, stem_node]}
    leaf: {petiole_ratio: 0}
    flower: {type: assembled, display_direction: [0.15, -1, 0.2]}
    fruit: {size_ratio: 0.45, seeds_per_chamber: 2}
species:
  Anthericum liliago:
    inflorescence: {flower_size: 106}
  Convallaria majalis:
    inflorescence: {flower_size: 41}
  Maianthemum bifolium:
    inflorescence: {flower_size: 25}
  Polygonatum multiflorum:
    tints: {blue: "#384468"}
    views: {insets: [flower, leaf]}
    habit:
      type: leafy_shoots
      posture: arching
      node_count: 10
      leaf_start: 0.36
      leaf_size: 190
      leaf_inclination: 52
      flowering_range: [0.42, 0.92]
      flowers_per_axil: 3
      flower_size: 56
      stalk_length: 52
      stalk_inclination: 160
    flower:
      parts:
        - form: cup
          count: 6
          notch: 0.14
          path: [[0, 0.04], [0.12, 0.11], [0.45, 0.08], [0.8, 0.1], [1, 0.17]]
        - count: 6
          origin: [0.84, 0.11]
          length: 0.18
          width: 0.7
          inclination: 24
          color: "#94bc6c"
  Polygonatum odoratum:
    stem: {radius: 5}
    habit:
      type: leafy_shoots
      posture: arching
      node_count: 8
      leaf_start: 0.36
      leaf_size: 185
      leaf_inclination: 42
      flowering_range: [0.42, 0.9]
      flowers_per_axil: 1
      flower_size: 84
      stalk_length: 42
      stalk_inclination: 160
    leaf: {color: "#78a484"}
    flower:
      parts:
        - form: cup
          count: 6
          notch: 0.14
          path: [[0, 0.04], [0.12, 0.13], [0.45, 0.16], [0.8, 0.14], [1, 0.2]]
        - count: 6
          origin: [0.84, 0.15]
          length: 0.2
          width: 0.8
          inclination: 24
          color: "#94bc6c"
  Polygonatum verticillatum:
    habit:
      type: leafy_shoots
      posture: erect
      node_count: 5
      leaf_start: 0.35
      leaf_size: 190
      leaves_per_whorl: 5
      leaf_inclination: 48
      flowering_range: [0.3, 0.85]
      flowers_per_axil: 2
      is_paired: true
      flower_size: 38
      stalk_length: 42
      stalk_inclination: 125
    leaf: {width_ratio: 0.13}
    flower:
      parts:
        - form: cup
          count: 6
          notch: 0.14
          path: [[0, 0.05], [0.12, 0.15], [0.45, 0.15], [0.8, 0.13], [1, 0.18]]
        - count: 6
          origin: [0.84, 0.14]
          length: 0.2
          width: 0.8
          inclination: 24
          color: "#94bc6c"
