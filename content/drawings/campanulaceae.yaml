family:
  stem: {radius: 3}
  habit: {type: clump, shoots: [[0, 680]], branch_count: 0}
genera:
  Campanula:
    views: {insets: [flower, leaf], fruit: [fruit, fruiting_branch, leaf]}
    flower: {sepal_inclination: 62, sepal_width: 0.14, sepal_length: 0.34, anther_color: "#f0e8c0"}
    fruit: {opening: basal_pores, is_pendent: true, sepal_width: 0.12, calyx_ratio: 0.9, seeds_per_chamber: 6}
  Jasione:
    tints: {blue: "#84a0e8"}
    stem: {radius: 2.4}
    views: {insets: [flower_cluster, leaf], flower: [flower_cluster, flower]}
    habit:
      shoots: [[0, 640], [-150, 500], [150, 410]]
      shoot_curve: 2.5
      node_count: 7
      leaf_range: [0.08, 0.55]
      leaf_size: 68
    inflorescence:
      type: dense_head
      flower_count: 70
      width: 46
      height: 32
      coverage: 115
      sweep: 0.1
      bract_count: 9
      bract_length: 40
      bract_width: 0.55
    flower:
      type: assembled
      display_direction: [0.3, 1, 0.4]
      parts:
        - {count: 5, origin: [0.15, 0], length: 0.65, width: 0.14, inclination: 26, bend: 30}
        - form: shell
          path: [[0, 0], [1, 0]]
          radii: [0.03, 0.015, 0.015, 0.045, 0]
          tip_color: pale
    fruit: {sepal_width: 0.12, calyx_ratio: 0.9, seeds_per_chamber: 6, valve_count: 2, opening: closed, beak_ratio: 0}
  Phyteuma:
    views:
      insets: [flower_cluster, basal_leaf]
      flower: [flower_cluster, flower]
      leaf: [basal_leaf, stem_leaf, stem_node]
      fruit: [fruiting_branch, fruit, leaf]
    habit:
      node_count: 4
      leaf_size: 130
      basal_leaf_count: 4
      basal_leaf_size: 240
      basal_spread: 60
      leaf_inclination: 34
    leaf: {petiole_ratio: 0}
    basal_leaf: {petiole_ratio: 0.5}
    flower: {type: assembled, display_direction: [1, 0.5, 0.1], bud_elongation: 3}
    fruit: {opening: pores, sepal_width: 0.12, calyx_ratio: 0.9, seeds_per_chamber: 6}
species:
  Campanula barbata:
    tints: {blue: "#a4b0e8"}
    habit:
      shoots: [[0, 630]]
      node_count: 2
      leaf_range: [0.25, 0.7]
      leaf_size: 100
      basal_leaf_count: 9
      basal_leaf_size: 200
    inflorescence:
      type: bracteate_raceme
      flower_count: 4
      length: 280
      is_secund: true
      flower_inclination: 148
      pedicel_ratio: 0.6
      nod: 30
      bud_share: 0.1
      frontality: 0.3
      flower_size: 95
    flower: {rim_hair_count: 110, sepal_inclination: 35, sepal_width: 0.5}
    fruit: {sepal_width: 0.3}
  Campanula cochleariifolia:
    tints: {blue: "#9cb0ec"}
    stem: {radius: 2}
    views:
      insets: [flower, basal_leaf]
      fruit: [fruit, seed, basal_leaf]
      leaf: [basal_leaf, stem_leaf, stem_node]
    habit:
      shoots: [[0, 560], [-90, 480], [95, 440], [-150, 320], [150, 290]]
      shoot_curve: 2.5
      node_count: 3
      leaf_range: [0.12, 0.55]
      leaf_size: 62
      basal_leaf_count: 9
      basal_leaf_size: 115
    leaf: {shape: lanceolate}
    basal_leaf: {shape: round, petiole_ratio: 0.55, tooth_count: 6, tooth_depth: 0.06}
    inflorescence: {type: solitary, flower_count: 1, length: 100, flower_size: 62}
    flower:
      profile: [[0, 0.05], [0.08, 0.26], [0.35, 0.36], [0.65, 0.38], [0.82, 0.44]]
      lobe_depth: 0.2
      sepal_length: 0.2
  Campanula patula:
    tints: {purple: "#ac84d8"}
    stem: {radius: 2.5}
    habit: {node_count: 4, leaf_size: 110, basal_leaf_count: 5, basal_leaf_size: 130}
    inflorescence: {type: cyme, flower_count: 7, length: 360, flower_size: 96}
    flower:
      profile: [[0, 0.04], [0.2, 0.14], [0.45, 0.26], [0.66, 0.4], [0.8, 0.6]]
      lobe_depth: 0.52
      sepal_length: 0.42
      display_direction: [0.3, 0.8, 0.8]
    fruit: {opening: pores, is_pendent: false}
  Campanula persicifolia:
    tints: {blue: "#909ce8"}
    habit:
      node_count: 6
      leaf_size: 160
      basal_leaf_count: 4
      basal_leaf_size: 170
      leaf_inclination: 34
    inflorescence:
      type: bracteate_raceme
      flower_count: 4
      length: 270
      flower_inclination: 72
      pedicel_ratio: 0.35
      frontality: 0.55
      bud_share: 0.1
      flower_size: 142
    flower:
      profile: [[0, 0.04], [0.07, 0.26], [0.3, 0.4], [0.55, 0.46], [0.7, 0.58]]
      lobe_depth: 0.24
      display_direction: [0.6, 0.4, 0.8]
      style_length: 0.5
      stamen_length: 0.3
    fruit: {opening: pores, is_pendent: false, sepal_width: 0.3}
  Campanula rapunculoides:
    tints: {purple: "#8c70d0"}
    habit: {node_count: 5, leaf_size: 175}
    inflorescence:
      type: bracteate_raceme
      flower_count: 10
      length: 400
      is_secund: true
      flower_inclination: 122
      pedicel_ratio: 0.45
      bract_sizes: [50, 16]
      flower_size: 88
    flower:
      profile: [[0, 0.04], [0.15, 0.16], [0.45, 0.22], [0.75, 0.28], [0.95, 0.48]]
      lobe_depth: 0.36
      sepal_inclination: 125
      sepal_length: 0.26
    fruit: {sepal_width: 0.3}
  Campanula rhomboidalis:
    tints: {blue: "#7478d8"}
    habit:
      node_count: 10
      leaf_size: 110
      upper_leaf_scale: 0.75
      leaf_inclination: 44
      leaf_range: [0.15, 0.92]
    leaf: {petiole_ratio: 0, tooth_count: 7, tooth_depth: 0.06}
    inflorescence:
      type: bracteate_raceme
      flower_count: 4
      length: 150
      is_secund: false
      flower_inclination: 145
      pedicel_ratio: 1.2
      flower_size: 87
    flower: {sepal_width: 0.06, sepal_length: 0.42, lobe_depth: 0.2}
  Campanula rotundifolia:
    tints: {blue: "#8894e4"}
    stem: {radius: 2.1}
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    habit:
      shoots: [[10, 680], [-130, 520]]
      node_count: 9
      leaf_size: 120
      basal_leaf_count: 0
      basal_leaf_size: 130
      leaf_inclination: 38
    leaf: {width_ratio: 0.06}
    basal_leaf: {type: simple, shape: round, petiole_ratio: 0.6}
    inflorescence: {type: cyme, flower_count: 5, length: 240, flower_size: 62}
    flower: {sepal_width: 0.07, lobe_depth: 0.22}
  Campanula scheuchzeri:
    tints: {purple: "#604cc0"}
    stem: {radius: 2.3}
    views: {fruit: [fruit, seed, leaf]}
    habit: {shoots: [[0, 610], [-130, 490]], node_count: 7, leaf_size: 115, leaf_inclination: 36}
    leaf: {width_ratio: 0.11}
    inflorescence: {flower_size: 111}
    flower:
      sepal_width: 0.08
      sepal_length: 0.42
      lobe_depth: 0.22
      profile: [[0, 0.04], [0.1, 0.22], [0.4, 0.31], [0.68, 0.36], [0.9, 0.52]]
  Campanula trachelium:
    tints: {purple: "#8468cc"}
    stem: {radius: 4.6, color: "#8c7c58"}
    habit: {node_count: 4, leaf_size: 215, upper_leaf_scale: 0.7}
    leaf: {tooth_count: 15, tooth_depth: 0.08}
    inflorescence:
      type: bracteate_raceme
      flower_count: 7
      length: 280
      flower_inclination: 58
      pedicel_ratio: 0.25
      bract_sizes: [120, 45]
      has_leafy_bracts: true
      bud_share: 0.1
      frontality: 0.2
      flower_size: 121
    flower:
      rim_hair_count: 80
      sepal_inclination: 28
      sepal_width: 0.4
      lobe_depth: 0.34
      display_direction: [0.7, 0.6, 0.6]
    fruit: {sepal_width: 0.3}
  Jasione montana:
    inflorescence: {flower_size: 32}
  Phyteuma betonicifolium:
    tints: {blue: "#6c68d4"}
    leaf: {width_ratio: 0.13}
    basal_leaf: {width_ratio: 0.26, base_lobe: 0.1, petiole_ratio: 0.4}
    inflorescence:
      type: dense_head
      flower_count: 90
      width: 24
      height: 110
      length: 130
      coverage: 160
      sweep: 0.4
      open_range: [0.25, 1]
      flower_size: 34
    flower:
      parts:
        - form: shell
          path: [[0, 0], [0.5, 0], [1, 0.06]]
          radii: [0.06, 0.11, 0.06, 0.045, 0.03]
          base_color: pale
        - {form: shell, path: [[1, 0.06], [1.3, 0.1]], radii: [0.008, 0.008], color: dark}
  Phyteuma hemisphaericum:
    tints: {blue: "#605ccc"}
    stem: {radius: 2.4}
    habit:
      shoots: [[0, 580], [-130, 480], [130, 430]]
      node_count: 2
      leaf_size: 110
      leaf_inclination: 20
      basal_leaf_count: 14
      basal_leaf_size: 290
      basal_spread: 44
    leaf: {width_ratio: 0.045}
    basal_leaf: {petiole_ratio: 0}
    inflorescence:
      type: dense_head
      flower_count: 16
      width: 28
      height: 16
      coverage: 100
      sweep: 0.1
      bract_count: 6
      bract_length: 42
      bract_width: 0.5
      flower_size: 58
    flower:
      parts:
        - form: shell
          path: [[0, 0], [0.45, 0], [0.8, 0.14], [0.98, 0.42]]
          radii: [0.06, 0.11, 0.06, 0.045, 0.035, 0.02]
          base_color: pale
          tip_color: dark
        - {form: shell, path: [[0.97, 0.4], [1.02, 0.6]], radii: [0.008, 0.008], color: dark}
        - {count: 5, length: 0.2, width: 0.2, inclination: 45, color: stem, min_size: 70}
  Phyteuma orbiculare:
    tints: {blue: "#4844b4"}
    habit: {shoots: [[0, 670], [-120, 520]]}
    basal_leaf: {shape: ovate, width_ratio: 0.42}
    inflorescence:
      type: dense_head
      flower_count: 30
      width: 34
      height: 30
      coverage: 120
      sweep: 0
      bract_count: 7
      bract_length: 48
      flower_size: 56
    flower:
      parts:
        - form: shell
          path: [[0, 0], [0.45, 0], [0.8, 0.14], [0.98, 0.42]]
          radii: [0.06, 0.11, 0.06, 0.045, 0.035, 0.02]
          base_color: pale
          tip_color: dark
        - {form: shell, path: [[0.97, 0.4], [1.02, 0.6]], radii: [0.008, 0.008], color: dark}
        - {count: 5, length: 0.2, width: 0.2, inclination: 45, color: stem, min_size: 70}
  Phyteuma spicatum:
    tints: {white: "#f8f4d4"}
    habit: {leaf_size: 170, basal_leaf_size: 270}
    leaf: {shape: ovate, width_ratio: 0.36, petiole_ratio: 0.12}
    basal_leaf: {shape: heart, width_ratio: 0.85}
    inflorescence:
      type: dense_head
      flower_count: 84
      width: 28
      height: 150
      length: 170
      coverage: 160
      sweep: 0.2
      open_range: [0.22, 1]
      bud_color: "#d0dc98"
      bract_count: 3
      bract_length: 55
      bract_width: 0.12
      flower_size: 38
    flower:
      parts:
        - form: shell
          path: [[0, 0], [0.45, 0], [0.8, 0.12], [0.98, 0.36]]
          radii: [0.06, 0.11, 0.06, 0.045, 0.035, 0.02]
          tip_color: "#d8e0a4"
        - {form: shell, path: [[0.97, 0.35], [1.1, 0.6]], radii: [0.008, 0.008], color: "#b4b884"}
    fruit: {valve_count: 2}
