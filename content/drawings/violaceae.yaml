genera:
  Viola:
    stem: {radius: 2.6}
    views: {insets: [flower, leaf], fruit: [fruit, seed, leaf], flower: [flower, flower_oblique, leaf]}
    inflorescence: {type: solitary, flower_count: 1, length: 130}
    flower: {type: violet}
    fruit: {type: open_valves, size_ratio: 0.6, seed_color: "#8c6840", color: "#ccb878"}
species:
  Viola arvensis:
    tints: {white: "#fcf7dc"}
    views: {insets: [flower_front, leaf]}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 5
      leaf_size: 115
      flowering_range: [0.7, 1]
      flowers_per_axil: 1
      stalk_length: 120
      stalk_inclination: 22
      flower_size: 66
    leaf:
      stipule_ratio: 0.55
      stipule_lobe_count: 3
      width_ratio: 0.4
      tooth_count: 5
      tooth_depth: 0.06
      petiole_ratio: 0.34
    inflorescence: {flower_size: 92}
    flower:
      lateral_azimuth: 72
      petal_width: 0.75
      throat_color: "#f4cc28"
      sepal_length: 0.66
      spur_color: "#b8a8d0"
  Viola biflora:
    habit:
      type: leafy_shoots
      posture: ascending
      node_count: 4
      leaf_size: 140
      flowering_range: [0.55, 1]
      flowers_per_axil: 1
      flower_size: 82
      stalk_length: 100
      stalk_inclination: 26
      basal_leaf_count: 3
    inflorescence: {flower_size: 79}
    flower: {lateral_azimuth: 62, petal_width: 0.5, throat_color: flower, spur_length: 0.22}
  Viola calcarata:
    tints: {purple: "#7c58c8"}
    views: {insets: [flower, flower_oblique]}
    habit:
      type: clump
      shoots: [[0, 520], [-140, 380], [140, 300]]
      node_count: 2
      leaf_range: [0.08, 0.25]
      leaf_size: 90
      basal_leaf_count: 9
      basal_leaf_size: 130
    leaf: {tooth_count: 4, petiole_ratio: 0.35}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 110
      flower_inclination: 88
      frontality: 1.2
      pedicel_ratio: 0.15
      flower_size: 103
    flower:
      lateral_azimuth: 80
      petal_width: 1
      throat_color: "#f6d848"
      spur_length: 0.8
      spur_radius: 0.03
  Viola hirta:
    tints: {purple: "#9480d8"}
    habit:
      type: clump
      shoots: [[-20, 580], [-160, 450], [150, 490]]
      node_count: 0
      basal_leaf_count: 6
      basal_leaf_size: 300
      basal_spread: 58
    basal_leaf: {width_ratio: 0.66, petiole_ratio: 0.55, base_lobe: 0.42}
    inflorescence: {flower_size: 88}
    flower: {spur_color: "#b070b8"}
    fruit:
      type: capsule
      width_ratio: 1
      opening: closed
      valve_count: 3
      is_unilocular: true
      color: "#a4a868"
      is_pendent: true
  Viola odorata:
    tints: {purple: "#5c30a0"}
    habit:
      type: clump
      shoots: [[-20, 560], [-130, 430], [110, 470]]
      node_count: 0
      basal_leaf_count: 7
      basal_leaf_size: 215
      basal_spread: 58
      runner_leaf_size: 60
    basal_leaf: {width_ratio: 1.05, petiole_ratio: 0.6, base_lobe: 0.55}
    inflorescence: {flower_size: 88}
    flower: {petal_width: 0.72}
    fruit:
      type: capsule
      width_ratio: 1
      opening: closed
      valve_count: 3
      is_unilocular: true
      color: "#9c8c78"
      is_pendent: true
  Viola reichenbachiana:
    tints: {purple: "#9468cc"}
    views: {insets: [flower_oblique, leaf]}
    habit:
      type: leafy_shoots
      posture: ascending
      node_count: 4
      leaf_size: 140
      flowering_range: [0.55, 1]
      flowers_per_axil: 1
      flower_size: 104
      stalk_length: 140
      stalk_inclination: 26
      basal_leaf_count: 3
    inflorescence: {flower_size: 84}
    flower:
      petal_width: 0.44
      spur_color: "#54288c"
      spur_radius: 0.042
      spur_length: 0.48
      throat_color: dark
  Viola riviniana:
    tints: {purple: "#9488e0"}
    views: {insets: [flower_oblique, leaf]}
    habit:
      type: leafy_shoots
      posture: ascending
      node_count: 4
      leaf_size: 140
      flowering_range: [0.55, 1]
      flowers_per_axil: 1
      flower_size: 118
      stalk_length: 140
      stalk_inclination: 26
      basal_leaf_count: 3
    inflorescence: {flower_size: 88}
    flower: {petal_width: 0.8, spur_color: "#f8f4e4", spur_radius: 0.085, spur_length: 0.42}
  Viola tricolor:
    tints: {purple: "#6c3cac"}
    views: {insets: [flower_front, leaf]}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 5
      leaf_size: 115
      flowering_range: [0.7, 1]
      flowers_per_axil: 1
      stalk_length: 120
      stalk_inclination: 22
      flower_size: 108
    leaf:
      stipule_ratio: 0.55
      stipule_lobe_count: 3
      width_ratio: 0.4
      tooth_count: 5
      tooth_depth: 0.06
      petiole_ratio: 0.34
    inflorescence: {flower_size: 99}
    flower:
      lateral_azimuth: 76
      petal_width: 0.95
      lateral_color: "#ece4f4"
      lower_color: "#f8ec9c"
      throat_color: "#f4bc1c"
