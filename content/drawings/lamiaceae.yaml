family:
  stem: {radius: 4}
  views: {insets: [sessile_flower, leaf]}
  habit:
    type: clump
    shoots: [[0, 680]]
    node_count: 3
    leaf_size: 185
    upper_leaf_scale: 0.85
    leaf_inclination: 58
    basal_leaf_count: 0
    branch_count: 0
    leaf_range: [0.2, 0.7]
  inflorescence:
    type: bracteate_raceme
    flower_count: 24
    flowers_per_node: 6
    length: 300
    bract_sizes: [150, 70]
    has_leafy_bracts: true
    bud_share: 0
    crowding: 1.1
    bract_inclination: 88
    flower_inclination: 66
genera:
  Acinos:
    tints: {purple: "#9450bc"}
    stem: {radius: 2.8}
    habit:
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 4
      leaf_size: 62
    inflorescence: {flower_count: 12, flowers_per_node: 4, length: 130, bract_sizes: [58, 40]}
    flower:
      tube_length: 0.75
      hood_length: 0.2
      lip_length: 0.3
      calyx_length: 0.45
      calyx_radius: 0.085
      calyx_color: "#84705c"
      calyx_hair_count: 70
      throat_color: "#ffffff"
    fruit: {is_two_lipped: true}
  Ajuga:
    flower: {vein_opacity: 0.6, throat_color: "#eef0fa", calyx_hair_count: 60, lip_notch: 0.15}
  Ballota:
    tints: {purple: "#b672b4"}
    habit: {leaf_size: 160}
    leaf: {color: "#4a7444"}
    inflorescence:
      flower_count: 32
      flowers_per_node: 8
      length: 360
      bract_sizes: [150, 80]
      pedicel_ratio: 0.3
    flower:
      calyx_length: 0.55
      calyx_flare: 1.8
      calyx_teeth: 0.25
      calyx_hair_count: 70
      hood_length: 0.33
      hood_curve: 40
      hood_hair_count: 60
      mark_color: "#ffffff"
      vein_opacity: 0.8
  Clinopodium:
    tints: {pink: "#d864ac"}
    habit: {shoots: [[30, 650], [-140, 490]], leaf_size: 125, node_count: 4}
    inflorescence: {flower_count: 33, flowers_per_node: 11, length: 230, bract_sizes: [100, 65]}
    flower:
      tube_length: 0.8
      hood_length: 0.2
      lip_length: 0.28
      calyx_length: 0.6
      calyx_radius: 0.08
      calyx_teeth: 0.5
      calyx_flare: 2
      calyx_hair_count: 260
      calyx_color: "#8a8468"
    fruit: {is_two_lipped: true}
  Galeopsis:
    tints: {pink: "#e6a8cc"}
    stem: {radius: 5}
    views: {insets: [flower_front, stem_node]}
    habit:
      node_count: 2
      branch_count: 0
      leaf_range: [0.3, 0.62]
      leaf_size: 190
      shoots: [[0, 660], [-150, 450]]
    inflorescence: {flower_count: 24, flowers_per_node: 8, length: 240, bract_sizes: [150, 85]}
    flower:
      calyx_length: 0.68
      calyx_teeth: 0.6
      calyx_flare: 1.9
      calyx_hair_count: 60
      hood_length: 0.3
      hood_hair_count: 50
      lip_length: 0.32
      lip_notch: 0
      throat_color: "#f2d860"
      spot_count: 14
      mark_color: "#8a2c74"
      tube_length: 0.7
  Glechoma:
    tints: {purple: "#8878d4"}
    stem: {radius: 3}
    habit:
      shoots: [[0, 620], [-150, 460]]
      shoot_curve: 3
      node_count: 2
      leaf_size: 135
      runner_leaf_size: 85
    leaf: {petiole_ratio: 0.45}
    inflorescence: {flower_count: 9, flowers_per_node: 3, length: 210, bract_sizes: [125, 85]}
    flower: {tube_length: 0.7, hood_length: 0.22, spot_count: 9, mark_color: "#6a2484"}
  Lamium:
    habit: {node_count: 2, leaf_range: [0.25, 0.62], leaf_size: 200}
    inflorescence: {flower_count: 15, flowers_per_node: 5, length: 310, bract_sizes: [175, 100]}
    flower:
      tube_rise: 0.2
      hood_length: 0.55
      hood_radius: 0.125
      hood_angle: 62
      hood_curve: 100
      hood_hair_count: 70
      side_lobe_scale: 0.3
      lip_notch: 0.25
      lip_width: 1.15
      lip_length: 0.4
      lip_angle: 38
      calyx_teeth: 0.62
      calyx_flare: 1.8
    views: {fruit: [fruit, seed, leaf]}
  Lycopus:
    views: {insets: [flower, leaf]}
    habit: {node_count: 2, leaf_size: 215, leaf_range: [0.25, 0.62]}
    leaf: {tooth_count: 8, tooth_depth: 0.11, width_ratio: 0.32}
    inflorescence:
      flower_count: 70
      flowers_per_node: 14
      length: 400
      bract_sizes: [205, 90]
      pedicel_ratio: 0.6
    flower:
      spot_count: 0
      spot_color: "#b03060"
      stamen_length: 0.95
      sepal_length: 0.7
      lobe_depth: 0.3
  Melittis:
    habit: {node_count: 2, leaf_size: 215, leaf_range: [0.35, 0.75]}
    inflorescence:
      flower_count: 6
      flowers_per_node: 2
      length: 250
      bract_sizes: [200, 130]
      frontality: 0.4
    flower:
      calyx_length: 0.45
      calyx_radius: 0.14
      calyx_flare: 1.4
      calyx_teeth: 0.2
      calyx_color: "#a8bc78"
      tube_length: 0.72
      hood_length: 0.26
      upper_lobe_count: 1
      lip_color: "#d468a8"
      lip_notch: 0
    fruit: {is_two_lipped: true}
  Mentha:
    tints: {purple: "#c4a0dc"}
    views: {insets: [flower, leaf]}
    flower:
      stamen_length: 1.1
      style_length: 1.2
      lobe_depth: 0.32
      sepal_length: 0.55
      anther_color: "#9a5a9a"
  Origanum:
    tints: {pink: "#e4a4cc"}
    stem: {color: "#966a5c", radius: 3.2}
    habit: {node_count: 5, branch_count: 2, leaf_size: 115, leaf_range: [0.12, 0.92]}
    inflorescence: {type: corymb, flower_count: 80, length: 150, dome: 0.5}
    flower:
      calyx_color: "#944468"
      calyx_length: 0.5
      calyx_radius: 0.16
      hood_length: 0.36
      lip_length: 0.45
      stamen_length: 0
  Prunella:
    tints: {purple: "#7c54c0"}
    habit:
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 2
      leaf_size: 135
    inflorescence:
      type: dense_head
      flower_count: 30
      width: 44
      height: 110
      sweep: 0.1
      length: 75
      leaf_size: 115
      core_color: "#845c54"
      open_range: [0.15, 0.8]
      bud_color: "#8c5860"
      coverage: 150
    flower:
      calyx_color: "#70444c"
      calyx_length: 0.45
      hood_length: 0.36
      hood_radius: 0.13
      hood_angle: 30
      lip_length: 0.28
    fruit: {is_two_lipped: true}
  Salvia:
    flower:
      hood_length: 0.85
      hood_radius: 0.095
      hood_angle: 62
      hood_curve: 125
      hood_flattening: 0.45
      tube_length: 0.45
      tube_rise: 0
      side_lobe_scale: 0.45
      calyx_hair_count: 70
      lip_angle: 25
      parts:
        - form: shell
          path: [[1, 0.26], [1.15, 0.15], [1.2, -0.02]]
          radii: [0.006, 0.006]
          color: dark
    fruit: {is_two_lipped: true}
  Scutellaria:
    tints: {blue: "#7474d8"}
    stem: {radius: 3}
    habit: {shoots: [[30, 650], [-140, 490]], node_count: 3, leaf_size: 135}
    inflorescence:
      flower_count: 8
      flowers_per_node: 2
      length: 290
      bract_sizes: [125, 70]
      is_secund: true
    flower:
      tube_length: 0.82
      tube_rise: 0.24
      hood_length: 0.24
      lip_length: 0.27
      calyx_length: 0.24
      calyx_teeth: 0.05
      throat_color: "#ffffff"
      side_lobe_scale: 0.5
      parts: [{length: 0.13, width: 1, origin: [0.1, 0.1], inclination: 85, color: stem}]
    fruit: {is_two_lipped: true}
  Stachys:
    inflorescence:
      flower_count: 42
      length: 300
      bract_sizes: [60, 18]
      bud_share: 0.12
      flower_inclination: 78
    flower:
      hood_length: 0.34
      hood_curve: 55
      calyx_teeth: 0.5
      calyx_flare: 1.5
      calyx_hair_count: 60
      lip_notch: 0
      lip_length: 0.44
      side_lobe_scale: 0.55
    views: {fruit: [fruit, seed, leaf]}
  Teucrium:
    flower:
      lip_length: 0.62
      lip_width: 0.55
      lip_notch: 0
      lip_lobe_count: 5
      side_lobe_scale: 0.42
      tube_length: 0.48
      stamen_length: 0.42
  Thymus:
    tints: {pink: "#d884c0"}
    stem: {radius: 2.4, color: "#94685a"}
    habit: {type: creeping, height: 470, shoot_count: 5, node_count: 5, leaf_scale: 0.62}
    inflorescence:
      type: dense_head
      flower_count: 30
      width: 32
      height: 42
      sweep: 0.2
      length: 50
    flower:
      hood_length: 0.24
      lip_length: 0.32
      stamen_length: 0.35
      calyx_color: "#80505c"
      upper_lobe_count: 1
    fruit: {is_two_lipped: true}
species:
  Acinos alpinus:
    inflorescence: {flower_size: 63}
  Ajuga pyramidalis:
    tints: {blue: "#9a9ce0"}
    stem: {radius: 6}
    habit:
      shoots: [[0, 600]]
      node_count: 1
      leaf_range: [0.55, 0.55]
      leaf_size: 200
      basal_leaf_count: 7
      basal_leaf_size: 240
    inflorescence:
      flower_count: 36
      flowers_per_node: 4
      length: 390
      bract_sizes: [180, 50]
      bract_color: "#8a5478"
      flower_size: 33
  Ajuga reptans:
    tints: {blue: "#5566cc"}
    habit:
      shoots: [[0, 630]]
      node_count: 1
      leaf_range: [0.6, 0.6]
      leaf_size: 120
      basal_leaf_count: 6
      basal_leaf_size: 185
      runner_leaf_size: 62
    inflorescence:
      flower_count: 42
      length: 380
      bract_sizes: [100, 36]
      bract_color: "#566274"
      flower_size: 43
  Ballota nigra:
    inflorescence: {flower_size: 59}
  Clinopodium vulgare:
    inflorescence: {flower_size: 54}
  Galeopsis tetrahit:
    inflorescence: {flower_size: 60}
  Glechoma hederacea:
    inflorescence: {flower_size: 58}
  Lamium album:
    inflorescence: {flower_size: 76}
    flower: {throat_color: "#e2dc98"}
  Lamium amplexicaule:
    tints: {pink: "#d4549c"}
    stem: {radius: 3}
    habit:
      shoots: [[0, 640], [-150, 500], [150, 410]]
      shoot_curve: 3
      node_count: 1
      leaf_range: [0.4, 0.4]
      leaf_size: 120
    leaf: {petiole_ratio: 0, tooth_count: 6, tooth_depth: 0.09}
    basal_leaf: {petiole_ratio: 0.5}
    inflorescence:
      flower_count: 12
      flowers_per_node: 4
      length: 240
      bract_sizes: [88, 70]
      flower_inclination: 28
      flower_size: 58
    flower:
      tube_length: 0.95
      tube_radius: 0.055
      tube_rise: 0
      hood_length: 0.26
      hood_radius: 0.085
      lip_length: 0.24
      calyx_length: 0.28
      calyx_hair_count: 90
  Lamium galeobdolon:
    habit: {runner_leaf_size: 70}
    inflorescence: {flower_count: 18, flowers_per_node: 6, flower_size: 70}
    flower:
      side_lobe_scale: 0.85
      lip_width: 0.45
      lip_notch: 0
      lip_length: 0.4
      vein_opacity: 0.9
      mark_color: "#a8481a"
      spot_count: 10
  Lamium maculatum:
    tints: {purple: "#c450a0"}
    inflorescence: {flower_size: 79}
    flower: {lip_color: "#f2d4e8", spot_count: 22, mark_color: "#9a2478", tube_rise: 0.26}
  Lamium purpureum:
    tints: {purple: "#cc70ac"}
    habit:
      shoots: [[0, 660], [-150, 520], [150, 450]]
      shoot_curve: 3.5
      node_count: 1
      leaf_range: [0.35, 0.35]
      leaf_size: 135
    leaf: {petiole_ratio: 0.3}
    inflorescence:
      flower_count: 16
      flowers_per_node: 4
      length: 130
      bract_sizes: [120, 55]
      bract_color: "#7c5468"
      bract_inclination: 112
      flower_inclination: 52
      flower_size: 38
    flower: {tube_rise: 0.05, tube_length: 0.72, hood_length: 0.36}
  Lycopus europaeus:
    inflorescence: {flower_size: 35}
  Melittis melissophyllum:
    inflorescence: {flower_size: 118}
  Mentha aquatica:
    stem: {color: "#8c6a62"}
    habit: {node_count: 4, branch_count: 2, leaf_size: 150, leaf_range: [0.15, 0.95]}
    inflorescence:
      type: dense_head
      flower_count: 90
      width: 66
      height: 72
      sweep: 0.1
      length: 110
      leaf_size: 70
      flower_size: 28
  Mentha arvensis:
    habit: {shoots: [[30, 650], [-140, 490]], node_count: 2, leaf_size: 135, shoot_curve: 2.5}
    inflorescence:
      flower_count: 70
      flowers_per_node: 14
      length: 380
      bract_sizes: [135, 85]
      pedicel_ratio: 0.7
      bud_share: 0.1
      flower_size: 29
  Mentha longifolia:
    views: {insets: [flower_cluster, leaf_underside]}
    habit:
      node_count: 5
      branch_count: 2
      leaf_size: 190
      leaf_range: [0.15, 0.95]
      upper_leaf_scale: 0.7
    leaf: {color: "#8aa688"}
    inflorescence:
      type: dense_head
      flower_count: 150
      width: 24
      height: 190
      coverage: 170
      sweep: 0.1
      length: 200
      open_range: [0.2, 1]
      flower_size: 19
  Origanum vulgare:
    inflorescence: {flower_size: 28}
  Prunella vulgaris:
    inflorescence: {flower_size: 42}
  Salvia glutinosa:
    tints: {yellow: "#f3e484"}
    habit: {node_count: 2, leaf_size: 245, leaf_range: [0.3, 0.8]}
    leaf: {width_ratio: 0.75}
    inflorescence:
      flower_count: 12
      flowers_per_node: 4
      length: 280
      bract_sizes: [40, 22]
      has_leafy_bracts: false
      bud_share: 0
      flower_inclination: 78
      flower_size: 94
    flower: {spot_count: 16, mark_color: "#8a4c24"}
  Salvia pratensis:
    tints: {blue: "#6458c8"}
    habit:
      node_count: 2
      leaf_size: 130
      upper_leaf_scale: 0.6
      leaf_range: [0.4, 0.85]
      basal_leaf_count: 6
      basal_leaf_size: 235
      branch_count: 0
    leaf: {petiole_ratio: 0.05}
    basal_leaf: {petiole_ratio: 0.28}
    inflorescence:
      flower_count: 30
      flowers_per_node: 5
      length: 360
      bract_sizes: [26, 16]
      has_leafy_bracts: false
      bud_share: 0
      flower_inclination: 80
      flower_size: 56
    flower: {calyx_color: "#7c8464"}
  Scutellaria galericulata:
    inflorescence: {flower_size: 67}
  Stachys officinalis:
    tints: {purple: "#c4449c"}
    views: {insets: [sessile_flower, basal_leaf]}
    habit:
      node_count: 2
      leaf_range: [0.35, 0.8]
      leaf_size: 130
      upper_leaf_scale: 0.7
      basal_leaf_count: 5
      basal_leaf_size: 250
    leaf: {width_ratio: 0.34, tooth_count: 16, tooth_depth: 0.045, base_lobe: 0.1}
    basal_leaf: {petiole_ratio: 0.42}
    inflorescence:
      flower_count: 42
      flowers_per_node: 7
      length: 110
      bract_sizes: [75, 15]
      flower_size: 51
    flower: {tube_length: 0.75, upper_lobe_count: 1}
  Stachys palustris:
    tints: {pink: "#d488c4"}
    habit: {node_count: 4, leaf_size: 200, leaf_range: [0.15, 0.92]}
    leaf: {petiole_ratio: 0}
    inflorescence: {length: 250, bract_sizes: [95, 20], flower_size: 52}
    flower: {spot_count: 20, mark_color: "#ffffff"}
  Stachys recta:
    tints: {yellow: "#f5efbc"}
    habit: {shoots: [[30, 650], [-140, 490]], node_count: 4, leaf_size: 125}
    leaf: {petiole_ratio: 0}
    inflorescence: {flower_size: 46}
    flower: {spot_count: 14, mark_color: "#8a3c54"}
  Stachys sylvatica:
    tints: {purple: "#8e2450"}
    habit: {node_count: 3, leaf_size: 235, leaf_range: [0.2, 0.92], upper_leaf_scale: 0.7}
    leaf: {petiole_ratio: 0.34}
    inflorescence: {flower_count: 36, bract_sizes: [36, 14], flower_size: 52}
    flower: {spot_count: 20, mark_color: "#ffffff", calyx_color: "#6c6448"}
  Teucrium chamaedrys:
    tints: {pink: "#d874ac"}
    stem: {radius: 2.8}
    habit:
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 5
      leaf_size: 78
    leaf: {tooth_count: 5, tooth_depth: 0.11, color: "#4a7c44"}
    inflorescence:
      flower_count: 20
      flowers_per_node: 4
      length: 170
      bract_sizes: [62, 32]
      bract_color: "#7c5c58"
      flower_size: 44
    flower: {calyx_color: "#845458"}
  Teucrium montanum:
    tints: {yellow: "#f6f0c0"}
    stem: {radius: 2.6, color: "#a8ac90"}
    views: {insets: [sessile_flower, leaf_underside]}
    habit:
      shoots: [[0, 520], [-100, 440], [110, 400], [-175, 240], [180, 210]]
      shoot_curve: 5
      node_count: 7
      leaf_size: 70
      leaf_range: [0.2, 0.95]
    inflorescence:
      type: dense_head
      flower_count: 16
      width: 40
      height: 18
      coverage: 95
      length: 30
      bract_count: 8
      bract_length: 55
      bract_width: 0.16
      flower_size: 50
  Teucrium scorodonia:
    tints: {yellow: "#e4e4a0"}
    habit: {node_count: 4, branch_count: 2, leaf_size: 135, leaf_range: [0.15, 0.8]}
    inflorescence:
      flower_count: 22
      flowers_per_node: 1
      is_secund: true
      length: 260
      bract_sizes: [18, 10]
      has_leafy_bracts: false
      bud_share: 0.15
      pedicel_ratio: 0.25
      flower_size: 45
    fruit: {is_two_lipped: true}
  Thymus serpyllum aggr.:
    inflorescence: {flower_size: 27}
