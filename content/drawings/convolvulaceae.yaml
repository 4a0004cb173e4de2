family:
  fruit: {valve_count: 2}
genera:
  Calystegia:
    stem: {radius: 2.8}
    views: {insets: [flower_side, leaf]}
    habit:
      type: leafy_shoots
      posture: twining
      node_count: 7
      leaf_size: 190
      leaf_inclination: 85
      flowering_range: [0.4, 0.9]
      flowers_per_axil: 1
      flower_size: 150
      stalk_length: 85
      stalk_inclination: 58
    leaf: {width_ratio: 0.7}
    flower:
      type: assembled
      display_direction: [0.6, 0.55, 0.75]
      bud_elongation: 3
      parts:
        - form: cup
          count: 5
          notch: 0.03
          path: [[0, 0.05], [0.25, 0.1], [0.52, 0.2], [0.72, 0.36], [0.8, 0.54]]
          base_color: "#eef2d4"
        - azimuths: [90, 270]
          origin: [-0.02, 0.09]
          length: 0.38
          width: 0.8
          widest_at: 0.3
          apex: 1
          inclination: 12
          cup: 1.6
          color: "#94b060"
        - form: stamens
          origin: [0.3, 0]
          count: 5
          length: 0.25
          inclination: 8
          color: "#f4f0d0"
    fruit:
      seeds_per_chamber: 2
      seed_color: "#34282a"
      calyx_ratio: 0
      sepal_width: 0.6
      opening: closed
      parts:
        - {count: 2, azimuths: [75], length: 1.6, width: 0.6, widest_at: 0.35, apex: 1.1, inclination: 85, bend: -110, cup: 1, color: "#a8a060"}
  Convolvulus:
    tints: {white: "#fdf2f4"}
    stem: {radius: 2.2}
    views: {insets: [flower_side, leaf]}
    habit:
      type: leafy_shoots
      posture: twining
      node_count: 10
      leaf_size: 120
      leaf_inclination: 80
      flowering_range: [0.3, 0.95]
      flowers_per_axil: 1
      flower_size: 92
      stalk_length: 100
      stalk_inclination: 58
    leaf: {width_ratio: 0.5}
    flower:
      type: assembled
      display_direction: [0.5, 0.6, 0.85]
      bud_elongation: 3
      parts:
        - form: cup
          count: 5
          notch: 0.03
          path: [[0, 0.05], [0.25, 0.1], [0.52, 0.2], [0.72, 0.36], [0.8, 0.54]]
          base_color: "#f4ecc0"
        - form: shell
          count: 5
          path: [[0.4, 0.145], [0.68, 0.31], [0.79, 0.51]]
          radii: [0.004, 0.014, 0.016, 0.004]
          flattening: 3
          color: "#f0acc8"
        - form: cup
          count: 5
          notch: 0.4
          path: [[0, 0.03], [0.06, 0.07], [0.17, 0.09]]
          color: stem
    fruit: {width_ratio: 0.8, opening: closed, seeds_per_chamber: 2, seed_color: "#34282a", calyx_ratio: 0.4, sepal_width: 0.8}
  Cuscuta:
    tints: {pink: "#f4d0dc"}
    stem: {radius: 2, color: "#c44450"}
    views: {insets: [flower_cluster, flower]}
    habit:
      type: leafy_shoots
      posture: twining
      node_count: 9
      leaf_size: 14
      flowering_range: [0.1, 1]
      stalk_length: 8
      stalk_inclination: 80
      tendril_length: 150
      is_rootless: true
    leaf: {color: "#c46c60"}
    inflorescence:
      type: dense_head
      flower_count: 18
      width: 26
      height: 26
      coverage: 170
      sweep: 0
      length: 16
    flower: {sepal_length: 0.4, lobe_depth: 0.42, stamen_length: 0.8}
    fruit: {opening: lid, seeds_per_chamber: 2, seed_form: round}
species:
  Calystegia sepium:
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
  Convolvulus arvensis:
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
  Cuscuta epithymum:
    inflorescence: {flower_size: 26}
