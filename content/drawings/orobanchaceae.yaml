family:
  views: {insets: [sessile_flower, leaf]}
  habit:
    type: clump
    shoots: [[0, 660]]
    node_count: 4
    leaf_size: 120
    upper_leaf_scale: 0.95
    basal_leaf_count: 0
    branch_count: 0
    leaf_range: [0.15, 0.88]
  fruit: {valve_count: 2}
genera:
  Bartsia:
    tints: {purple: "#54286c"}
    habit: {shoots: [[30, 650], [-140, 490]], node_count: 5, leaf_size: 95}
    leaf: {color: "#587058"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 8
      flowers_per_node: 2
      length: 130
      bract_sizes: [92, 58]
      has_leafy_bracts: true
      bract_color: "#5c3c64"
      bud_share: 0
      flower_inclination: 50
    flower:
      tube_length: 0.8
      hood_length: 0.26
      hood_angle: 15
      hood_curve: 50
      lip_length: 0.15
      calyx_hair_count: 80
      hood_hair_count: 50
      calyx_color: "#4c3c50"
    fruit: {calyx_tube_width: 1.2, calyx_ratio: 0.7, width_ratio: 0.48}
  Euphrasia:
    stem: {radius: 2.6, color: "#8a6c58"}
    views: {insets: [flower_front, leaf], flower: [flower, flower_oblique, inflorescence]}
    leaf: {tooth_count: 4, tooth_depth: 0.16}
    flower:
      display_direction: [-0.45, 0.1, 1]
      hood_length: 0.26
      hood_flattening: 1.5
      hood_curve: 30
      lip_length: 0.52
      lip_width: 0.55
      lip_notch: 0.22
      side_lobe_scale: 0.88
      lip_angle: 55
      tube_length: 0.5
      vein_opacity: 0.8
      mark_color: "#6c3c98"
      throat_color: "#f4cc28"
    fruit: {width_ratio: 0.4, calyx_ratio: 0.7, calyx_tube_width: 1.2, seed_form: spindle}
  Melampyrum:
    stem: {radius: 2.8}
    habit: {branch_count: 2, node_count: 3, leaf_size: 170, leaf_inclination: 70}
    leaf: {width_ratio: 0.15}
    inflorescence:
      type: bracteate_raceme
      flower_count: 10
      flowers_per_node: 2
      is_secund: true
      length: 270
      bract_sizes: [140, 70]
      has_leafy_bracts: true
      bud_share: 0
      flower_inclination: 85
      bract_inclination: 85
    views: {fruit: [fruit, fruiting_branch, leaf]}
    fruit: {seeds_per_chamber: 2, seed_color: "#c8b488", sepal_width: 0.2}
  Odontites:
    tints: {pink: "#d4809c"}
    stem: {radius: 3, color: "#8c6058"}
    habit: {branch_count: 4, leaf_size: 95}
    inflorescence:
      type: bracteate_raceme
      flower_count: 20
      is_secund: true
      length: 260
      bract_sizes: [52, 26]
      has_leafy_bracts: true
      bract_color: "#7c6058"
    flower:
      hood_length: 0.42
      hood_angle: 20
      hood_curve: 40
      lip_length: 0.28
      hood_hair_count: 50
      calyx_color: "#84605c"
      calyx_hair_count: 60
      stamen_length: 0.42
    fruit: {width_ratio: 0.42, calyx_ratio: 0.7, calyx_tube_width: 1.2, seed_form: spindle}
  Orobanche:
    tints: {white: "#f4e2cc"}
    stem: {radius: 9, color: "#b8744c"}
    habit: {shoots: [[0, 640], [-140, 450]], node_count: 8, leaf_size: 170, leaf_inclination: 14}
    leaf: {color: "#9c5c3c"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 16
      length: 290
      bract_sizes: [56, 36]
      bract_color: "#94502e"
      flower_inclination: 62
    flower:
      tube_radius: 0.15
      tube_length: 0.7
      tube_rise: -0.04
      hood_length: 0.26
      hood_radius: 0.17
      hood_angle: 0
      hood_curve: 40
      lip_length: 0.25
      hood_color: "#d8988c"
      tube_color: "#e4b8a0"
      vein_opacity: 0.8
      mark_color: "#a03848"
      hood_hair_count: 70
      calyx_teeth: 0.7
      parts:
        - form: shell
          path: [[0.78, 0], [0.9, -0.02]]
          radii: [0, 0.05, 0.05, 0]
          color: "#7c1c2c"
          flattening: 1.6
    fruit: {is_unilocular: true, seeds_per_chamber: 7}
  Pedicularis:
    habit: {node_count: 2, leaf_size: 150, basal_leaf_count: 6, basal_leaf_size: 240}
    leaf: {type: pinnately_lobed, lobe_count: 13, lobe_depth: 0.9, width_ratio: 0.3, lobe_angle: 78}
    flower:
      hood_length: 0.55
      hood_radius: 0.105
      hood_angle: 55
      hood_curve: 95
      hood_flattening: 0.55
      tube_length: 0.5
      lip_length: 0.36
      side_lobe_scale: 0.95
      lip_notch: 0
      calyx_radius: 0.13
      calyx_teeth: 0.22
    fruit: {calyx_tube_width: 1.2, calyx_ratio: 0.7, width_ratio: 0.48}
  Rhinanthus:
    leaf: {tooth_count: 13, tooth_depth: 0.05}
    inflorescence:
      type: bracteate_raceme
      flower_count: 10
      flowers_per_node: 2
      length: 220
      has_leafy_bracts: true
      bud_share: 0
      flower_inclination: 62
    flower:
      calyx_length: 0.62
      calyx_radius: 0.25
      calyx_flare: 0.5
      calyx_teeth: 0.18
      calyx_flattening: 0.45
      tube_length: 0.68
      hood_length: 0.34
      hood_radius: 0.11
      hood_angle: 30
      hood_curve: 60
      hood_flattening: 0.55
      lip_length: 0.2
      lip_angle: 5
      display_direction: [-1, 0.15, 0.25]
    fruit:
      type: assembled
      size_ratio: 0.7
      parts:
        - {form: cup, count: 4, notch: 0.15, path: [[0, 0.04], [0.15, 0.32], [0.55, 0.42], [1, 0.18]], color: "#ccb884", flattening: 1.1}
        - {form: shell, path: [[0.7, 0], [1.03, 0]], radii: [0.15, 0.12, 0], color: "#8c6c40"}
      seed_form: winged
species:
  Bartsia alpina:
    inflorescence: {flower_size: 69}
  Euphrasia minima:
    habit: {shoots: [[0, 430]], node_count: 2, leaf_size: 80}
    leaf: {tooth_count: 3}
    inflorescence:
      type: bracteate_raceme
      flower_count: 8
      flowers_per_node: 2
      length: 170
      bract_sizes: [82, 55]
      has_leafy_bracts: true
      bud_share: 0
      frontality: 0.8
      flower_size: 35
    flower: {hood_color: "#b894d0", lip_length: 0.4}
  Euphrasia rostkoviana:
    habit: {branch_count: 2, leaf_size: 62, node_count: 5}
    inflorescence:
      type: bracteate_raceme
      flower_count: 10
      flowers_per_node: 2
      length: 230
      bract_sizes: [62, 42]
      has_leafy_bracts: true
      bud_share: 0
      frontality: 0.9
      flower_size: 58
    flower: {hood_color: "#e6daf2"}
  Melampyrum pratense:
    tints: {yellow: "#f5dc54"}
    inflorescence: {flower_size: 71}
    flower:
      tube_length: 0.88
      tube_rise: 0
      hood_length: 0.2
      hood_radius: 0.09
      hood_angle: 10
      hood_curve: 50
      lip_length: 0.16
      lip_angle: 0
      tube_color: "#faf4cc"
      calyx_length: 0.28
      calyx_teeth: 0.6
  Melampyrum sylvaticum:
    tints: {yellow: "#f2b818"}
    inflorescence: {flower_size: 38}
    flower:
      tube_length: 0.55
      tube_rise: 0.14
      tube_radius: 0.11
      hood_length: 0.3
      hood_radius: 0.13
      lip_length: 0.26
      calyx_length: 0.48
      calyx_teeth: 0.65
      calyx_flare: 2.6
  Odontites vulgaris:
    inflorescence: {flower_size: 44}
  Orobanche alba:
    inflorescence: {flower_size: 53}
  Pedicularis foliosa:
    tints: {yellow: "#f4ecaa"}
    stem: {radius: 6}
    habit:
      node_count: 3
      leaf_size: 200
      leaf_range: [0.35, 0.75]
      basal_leaf_count: 4
      basal_leaf_size: 280
    leaf: {type: multiply_divided, pair_counts: [9, 3], outline_width: 0.42, outline_widest_at: 0.4}
    inflorescence:
      type: bracteate_raceme
      flower_count: 22
      length: 220
      bract_sizes: [130, 45]
      has_leafy_bracts: true
      flower_inclination: 58
      bud_share: 0.1
      flower_size: 58
    flower: {hood_hair_count: 140, hood_curve: 65}
  Pedicularis tuberosa:
    tints: {yellow: "#f5eca0"}
    habit: {shoots: [[40, 660], [-140, 520]], shoot_curve: 3.5, leaf_size: 95}
    inflorescence:
      type: bracteate_raceme
      flower_count: 10
      length: 110
      bud_share: 0
      bract_sizes: [40, 30]
      has_leafy_bracts: true
      flower_size: 56
    flower: {hood_length: 0.85, hood_curve: 175, hood_angle: 70}
  Pedicularis verticillata:
    tints: {purple: "#c03c90"}
    habit:
      shoots: [[0, 660], [-140, 520], [140, 460]]
      leaves_per_whorl: 4
      leaf_size: 90
      basal_leaf_size: 170
      leaf_range: [0.45, 0.85]
    leaf: {lobe_count: 9}
    inflorescence:
      type: bracteate_raceme
      flower_count: 16
      flowers_per_node: 4
      length: 100
      bud_share: 0
      bract_sizes: [45, 25]
      has_leafy_bracts: true
      flower_size: 40
    flower: {calyx_color: "#84566c", calyx_hair_count: 60, hood_curve: 60}
  Rhinanthus alectorolophus:
    habit: {branch_count: 2, leaf_size: 160}
    leaf: {width_ratio: 0.32}
    inflorescence: {bract_sizes: [80, 50], bract_color: "#b4c47c", flower_size: 68}
    flower:
      calyx_color: "#c4d094"
      calyx_hair_count: 260
      tube_rise: 0.14
      parts:
        - form: shell
          path: [[0.93, 0.17], [1.08, 0.1]]
          radii: [0.03, 0.035, 0]
          color: "#6448b0"
    fruit:
      parts:
        - {form: cup, count: 4, notch: 0.15, path: [[0, 0.04], [0.15, 0.32], [0.55, 0.42], [1, 0.18]], color: "#b8a470", flattening: 1.1, hair_count: 300, hair_scale: 2.5}
        - {form: shell, path: [[0.7, 0], [1.03, 0]], radii: [0.15, 0.12, 0], color: "#8c6c40"}
  Rhinanthus minor:
    stem: {color: "#748048", radius: 3.2}
    habit: {leaf_size: 140}
    leaf: {width_ratio: 0.17, color: "#4c7840"}
    inflorescence: {bract_sizes: [75, 45], flower_size: 55}
    flower:
      calyx_color: "#94a45c"
      tube_rise: 0
      hood_length: 0.24
      hood_angle: 10
      tube_length: 0.64
      lip_length: 0.15
