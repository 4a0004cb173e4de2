family:
  habit: {type: clump, branch_count: 0}
  leaf: {petiole_ratio: 0}
  basal_leaf: {petiole_ratio: 0}
  fruit: {is_unilocular: true, width_ratio: 0.24, valve_count: 2}
genera:
  Centaurium:
    tints: {pink: "#ec84b0"}
    stem: {radius: 3}
    habit:
      shoots: [[0, 650]]
      node_count: 4
      leaf_size: 95
      basal_leaf_count: 7
      basal_leaf_size: 130
      leaf_inclination: 35
    inflorescence: {type: corymb, flower_count: 20, length: 230}
    flower: {tube_length: 0.8, petal_width: 0.55, stamen_length: 0.16}
    fruit: {calyx_ratio: 0.65, sepal_width: 0.12}
  Gentiana:
    views: {fruit: [fruit, fruiting_branch, leaf]}
    fruit: {calyx_tube_width: 1.3, calyx_ratio: 0.45}
species:
  Centaurium erythraea:
    inflorescence: {flower_size: 49}
  Gentiana acaulis:
    tints: {blue: "#2440c0"}
    stem: {radius: 6}
    views: {insets: [flower_front, flower_side], fruit: [fruit, seed, leaf]}
    habit:
      shoots: [[0, 230]]
      node_count: 1
      leaf_range: [0.7, 0.7]
      leaf_size: 75
      basal_leaf_count: 9
      basal_leaf_size: 185
      basal_spread: 80
    leaf: {width_ratio: 0.5}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 50
      flower_inclination: 8
      frontality: 0.55
      pedicel_ratio: 0.05
      flower_size: 195
    flower:
      type: assembled
      display_direction: [0.2, 1, 0.8]
      parts:
        - form: cup
          count: 5
          notch: 0.2
          apex: 1.1
          path: [[0, 0.05], [0.22, 0.11], [0.55, 0.18], [0.82, 0.22], [0.98, 0.42]]
          base_color: "#506c84"
        - count: 5
          origin: [0.55, 0.13]
          length: 0.33
          width: 0.3
          inclination: 9
          color: "#7c9440"
          spot_count: 8
          mark_color: "#2c4020"
        - form: cup
          count: 5
          notch: 0.1
          path: [[-0.02, 0.04], [0.08, 0.11], [0.26, 0.145]]
          color: stem
        - count: 5
          origin: [0.24, 0.15]
          length: 0.17
          width: 0.6
          widest_at: 0.4
          apex: 1.1
          inclination: 36
          color: stem
  Gentiana campestris:
    tints: {purple: "#9468c8"}
    stem: {color: "#849060"}
    views: {insets: [flower_front, flower_side]}
    habit:
      shoots: [[0, 610]]
      node_count: 3
      leaf_size: 115
      branch_count: 2
      basal_leaf_count: 4
      basal_leaf_size: 110
    inflorescence:
      type: bracteate_raceme
      flower_count: 5
      length: 150
      flower_inclination: 30
      pedicel_ratio: 0.6
      frontality: 0.9
      bud_share: 0
      flower_size: 83
    flower:
      type: assembled
      display_direction: [0.3, 0.8, 0.9]
      parts:
        - form: cup
          count: 5
          notch: 0.4
          apex: 1.4
          path: [[0, 0.03], [0.12, 0.11], [0.5, 0.13]]
          color: stem
        - {form: shell, path: [[0.25, 0], [0.8, 0]], radii: [0.08, 0.1, 0.11], color: light}
        - form: stamens
          origin: [0.8, 0]
          count: 26
          length: 0.18
          inclination: 42
          width: 0.2
          color: pale
          base_color: pale
        - count: 4
          origin: [0.78, 0.08]
          length: 0.38
          width: 0.7
          widest_at: 0.45
          apex: 0.7
          inclination: 72
        - azimuths: [90, 270]
          origin: [0, 0.1]
          length: 0.62
          width: 0.55
          widest_at: 0.35
          apex: 1.1
          inclination: 8
          cup: 1.5
          color: stem
    fruit: {seed_form: round}
  Gentiana clusii:
    tints: {blue: "#2440c0"}
    stem: {radius: 6}
    views: {insets: [flower_front, flower_side], fruit: [fruit, seed, leaf]}
    habit:
      shoots: [[0, 230]]
      node_count: 1
      leaf_range: [0.7, 0.7]
      leaf_size: 75
      basal_leaf_count: 9
      basal_leaf_size: 210
      basal_spread: 80
    leaf: {width_ratio: 0.3, color: "#4c8048"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 50
      flower_inclination: 8
      frontality: 0.55
      pedicel_ratio: 0.05
      flower_size: 195
    flower:
      profile: [[0, 0.05], [0.22, 0.11], [0.55, 0.18], [0.82, 0.22], [0.98, 0.42]]
      lobe_depth: 0.2
      display_direction: [0.25, 1, 0.62]
      stamen_length: 0.55
      anther_color: "#f0ecd0"
      base_color: "#5c7484"
      sepal_length: 0.55
      sepal_width: 0.2
  Gentiana germanica:
    tints: {purple: "#a458bc"}
    stem: {color: "#8c8460"}
    views: {insets: [flower_front, flower_side]}
    habit: {shoots: [[0, 640]], node_count: 4, leaf_size: 120, branch_count: 2, basal_leaf_count: 0}
    inflorescence:
      type: bracteate_raceme
      flower_count: 6
      length: 160
      flower_inclination: 30
      pedicel_ratio: 0.6
      frontality: 0.9
      bud_share: 0
      flower_size: 94
    flower:
      type: assembled
      display_direction: [0.3, 0.8, 0.9]
      parts:
        - form: cup
          count: 5
          notch: 0.4
          apex: 1.4
          path: [[0, 0.03], [0.12, 0.11], [0.5, 0.13]]
          color: stem
        - {form: shell, path: [[0.25, 0], [0.8, 0]], radii: [0.08, 0.1, 0.11], color: light}
        - form: stamens
          origin: [0.8, 0]
          count: 26
          length: 0.18
          inclination: 42
          width: 0.2
          color: pale
          base_color: pale
        - count: 5
          origin: [0.78, 0.08]
          length: 0.42
          width: 0.5
          widest_at: 0.4
          apex: 1.1
          inclination: 72
    fruit: {seed_form: round}
  Gentiana lutea:
    tints: {yellow: "#f6c81c"}
    stem: {radius: 8}
    habit:
      shoots: [[0, 700]]
      node_count: 2
      leaf_range: [0.35, 0.7]
      leaf_size: 220
      upper_leaf_scale: 0.8
      basal_leaf_count: 4
      basal_leaf_size: 260
      basal_spread: 60
    leaf: {width_ratio: 0.55, color: "#7ca88c"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 21
      flowers_per_node: 7
      length: 300
      pedicel_ratio: 0.9
      flower_inclination: 52
      frontality: 0.4
      bud_share: 0
      bract_sizes: [135, 62]
      has_leafy_bracts: true
      bract_inclination: 85
      crowding: 1.1
      flower_size: 87
    flower: {petal_width: 0.24, petal_inclination: 62, stamen_length: 0.32, ovary_size: 0.2}
    fruit: {seed_form: winged, calyx_ratio: 0.3}
  Gentiana punctata:
    tints: {yellow: "#f0e084"}
    stem: {radius: 6}
    habit:
      shoots: [[0, 610]]
      node_count: 3
      leaf_size: 190
      upper_leaf_scale: 0.8
      basal_leaf_count: 4
      basal_leaf_size: 220
    inflorescence:
      type: bracteate_raceme
      flower_count: 7
      flowers_per_node: 4
      length: 150
      flower_inclination: 26
      bud_share: 0
      bract_sizes: [135, 110]
      has_leafy_bracts: true
      flower_size: 112
    flower:
      profile: [[0, 0.05], [0.2, 0.15], [0.55, 0.23], [0.85, 0.27], [1, 0.31]]
      lobe_depth: 0.2
      lobe_exponent: 0.55
      sepal_length: 0.3
      spot_count: 80
    fruit: {seed_form: winged, calyx_ratio: 0.3}
  Gentiana purpurea:
    tints: {purple: "#8c2c48"}
    stem: {radius: 6}
    habit:
      shoots: [[0, 610]]
      node_count: 3
      leaf_size: 190
      upper_leaf_scale: 0.8
      basal_leaf_count: 4
      basal_leaf_size: 220
    leaf: {width_ratio: 0.32}
    inflorescence:
      type: bracteate_raceme
      flower_count: 7
      flowers_per_node: 4
      length: 150
      flower_inclination: 26
      bud_share: 0
      bract_sizes: [135, 110]
      has_leafy_bracts: true
      flower_size: 112
    flower:
      profile: [[0, 0.05], [0.2, 0.15], [0.55, 0.23], [0.85, 0.27], [1, 0.31]]
      lobe_depth: 0.2
      lobe_exponent: 0.55
      sepal_length: 0.3
      base_color: "#d8b854"
      spot_count: 30
    fruit: {seed_form: winged, calyx_ratio: 0.3}
  Gentiana verna:
    tints: {blue: "#1c54e0"}
    views: {insets: [flower, flower_side], fruit: [fruit, seed, leaf]}
    habit:
      shoots: [[0, 460], [-110, 370], [110, 310]]
      node_count: 2
      leaf_range: [0.3, 0.75]
      leaf_size: 48
      basal_leaf_count: 12
      basal_leaf_size: 145
      basal_spread: 82
    inflorescence: {type: solitary, length: 70, flower_size: 84}
    flower:
      tube_length: 0.9
      sepal_length: 0.66
      center_color: "#ffffff"
      anther_color: "#ffffff"
      petal_width: 0.62
      petal_widest_at: 0.5
    leaf: {width_ratio: 0.36}
