family:
  habit: {type: clump, branch_count: 0}
  leaf: {petiole_ratio: 0}
genera:
  Echium:
    tints: {blue: "#4c6ce0"}
    stem: {radius: 6}
    views: {insets: [sessile_flower, stem_node]}
    habit:
      shoots: [[0, 700]]
      node_count: 7
      leaf_size: 150
      basal_leaf_count: 6
      basal_leaf_size: 220
    leaf: {width_ratio: 0.15}
    inflorescence:
      type: bracteate_raceme
      flower_count: 36
      flowers_per_node: 4
      length: 420
      pedicel_ratio: 1.1
      flower_inclination: 62
      bract_sizes: [95, 30]
      has_leafy_bracts: true
      bud_share: 0.1
    flower:
      type: assembled
      display_direction: [1, 0.3, 0.4]
      parts:
        - form: cup
          count: 5
          notch: 0.2
          path: [[0, 0.05], [0.3, 0.1], [0.6, 0.2], [0.8, 0.32]]
          base_color: "#d884b8"
        - origin: [0.6, 0.18]
          length: 0.36
          width: 0.8
          inclination: 18
          lobe_count: 2
          lobe_spread: 20
          lobe_scale: 1
        - form: stamens
          origin: [0.5, 0]
          count: 5
          length: 0.7
          inclination: 13
          width: 0.3
          color: "#6c6c9c"
          base_color: "#e0508c"
        - form: cup
          count: 5
          notch: 0.7
          apex: 1.5
          path: [[0, 0.03], [0.1, 0.1], [0.42, 0.17]]
          color: stem
          hair_count: 90
    fruit: {seed_color: "#3c3230", tooth_depth: 0.72}
  Myosotis:
    stem: {radius: 3}
    views: {insets: [flower, fruit]}
    habit: {node_count: 6, leaf_size: 125, upper_leaf_scale: 0.7, leaf_inclination: 42}
    flower:
      tube_length: 0.25
      sepal_length: 0.34
      petal_width: 1
      center_color: "#f8d430"
      stamen_length: 0
      ovary_size: 0.1
    fruit: {size_ratio: 0.55, seed_color: "#3c3230"}
  Pulmonaria:
    tints: {purple: "#8464cc"}
    views: {insets: [flower, basal_leaf], flower: [flower, inflorescence, basal_leaf], fruit: [fruit, fruiting_branch, basal_leaf]}
    habit:
      shoots: [[0, 680], [-130, 520]]
      node_count: 4
      leaf_size: 125
      upper_leaf_scale: 0.8
      basal_leaf_count: 3
      basal_leaf_size: 290
      basal_spread: 70
    leaf: {shape: ovate, width_ratio: 0.42, base_lobe: 0.02}
    basal_leaf: {shape: heart, width_ratio: 0.62, petiole_ratio: 0.42, base_lobe: 0.26}
    inflorescence:
      type: bracteate_raceme
      flower_count: 7
      length: 60
      pedicel_ratio: 0.35
      flower_inclination: 70
      frontality: 0.35
      bud_share: 0.2
    flower:
      type: assembled
      display_direction: [0.8, 0.5, 0.7]
      parts:
        - form: cup
          count: 5
          notch: 0.25
          path: [[0.3, 0.08], [0.62, 0.1], [0.78, 0.2], [0.86, 0.36]]
          base_color: "#d8609c"
        - form: cup
          count: 5
          notch: 0.3
          apex: 1.4
          path: [[0, 0.03], [0.12, 0.13], [0.55, 0.16]]
          color: "#74805c"
          hair_count: 100
    fruit: {seed_color: "#3c3230"}
  Symphytum:
    views: {insets: [flower, stem_node]}
    tints: {purple: "#9c448c"}
    stem: {radius: 7}
    habit:
      shoots: [[-10, 780], [-130, 520]]
      node_count: 4
      leaf_size: 200
      upper_leaf_scale: 0.55
      basal_leaf_count: 2
      basal_leaf_size: 210
      branch_count: 0
      leaf_inclination: 44
      leaf_range: [0.2, 0.85]
      basal_spread: 60
    inflorescence:
      type: bracteate_raceme
      flower_count: 8
      length: 190
      nod: 140
      is_secund: true
      flower_inclination: 165
      pedicel_ratio: 0.5
    flower:
      profile: [[0, 0.08], [0.3, 0.12], [0.5, 0.13], [0.62, 0.2], [0.9, 0.2], [1, 0.18]]
      lobe_depth: 0.08
      sepal_length: 0.45
      style_length: 1.1
    fruit: {seed_color: "#3c3230", tooth_depth: 0.72}
species:
  Echium vulgare:
    inflorescence: {flower_size: 59}
  Myosotis alpestris:
    tints: {blue: "#4c88ec"}
    habit:
      shoots: [[0, 620], [-140, 500], [140, 450]]
      basal_leaf_count: 6
      basal_leaf_size: 170
      node_count: 4
      leaf_size: 100
    inflorescence: {flower_count: 16, length: 95, flower_size: 36}
    fruit: {calyx_color: "#b8c4ac", tooth_depth: 0.6}
  Myosotis arvensis:
    tints: {blue: "#94b8f0"}
    habit: {shoots: [[0, 680]], branch_count: 2, basal_leaf_count: 5, basal_leaf_size: 150}
    leaf: {color: "#809c74"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 20
      length: 290
      pedicel_ratio: 1.7
      fruit_share: 0.6
      frontality: 0.9
      bud_share: 0.1
      nod: 35
      flower_size: 27
    flower: {petal_inclination: 52}
    fruit: {size_ratio: 0.75, tooth_depth: 0.6, calyx_width: 0.8}
  Myosotis scorpioides:
    tints: {blue: "#78a8f0"}
    habit: {shoots: [[40, 640], [-130, 490]], shoot_curve: 4, leaf_size: 150}
    leaf: {color: "#78a850"}
    inflorescence: {flower_count: 16, length: 190, flower_size: 47}
    fruit: {tooth_depth: 0.28}
  Pulmonaria obscura:
    tints: {purple: "#a860bc"}
    views: {leaf: [basal_leaf, stem_leaf, stem_node], fruit: [fruit, seed, basal_leaf]}
    leaf: {color: "#4c7c48"}
    inflorescence: {flower_size: 75}
  Pulmonaria officinalis:
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    leaf: {spot_color: "#eef4e4"}
    inflorescence: {flower_size: 75}
  Symphytum officinale:
    inflorescence: {flower_size: 93}
