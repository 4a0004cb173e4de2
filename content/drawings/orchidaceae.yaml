family:
  stem: {radius: 5.5, tuber_form: paired}
  views:
    insets: [sessile_flower, leaf]
    fruit: [fruit, fruiting_branch]
    leaf: [leaf, stem_node, underground_organ]
  habit:
    type: clump
    shoots: [[0, 690]]
    node_count: 4
    leaf_size: 230
    upper_leaf_scale: 0.45
    leaf_inclination: 30
    basal_leaf_count: 0
    branch_count: 0
    leaf_range: [0.1, 0.8]
  leaf: {petiole_ratio: 0}
  basal_leaf: {petiole_ratio: 0}
  inflorescence:
    type: bracteate_raceme
    frontality: 0.55
    pedicel_ratio: 0.1
    bud_share: 0.14
    crowding: 1.15
  fruit:
    width_ratio: 0.36
    opening: closed
    calyx_ratio: 0.3
    color: "#a4a05c"
    valve_count: 3
    beak_ratio: 0
    seed_form: spindle
    parts:
      - {count: 5, origin: [0.95, 0.01], length: 0.3, width: 0.3, apex: 1.1, inclination: 28, bend: -35, twist: 70, color: "#8c6844", min_size: 26}
genera:
  Cephalanthera:
    tints: {white: "#fbf6dc"}
    stem: {radius: 4}
    habit:
      node_count: 5
      leaf_size: 185
      leaf_inclination: 48
      upper_leaf_scale: 0.8
      leaf_range: [0.2, 0.95]
    inflorescence:
      flower_count: 6
      length: 250
      flower_inclination: 26
      frontality: 0
      bud_share: 0
      bract_sizes: [130, 45]
    flower:
      display_direction: [0.5, 1, 0.4]
      sepal_inclination: 24
      hood_inclination: 26
      sepal_azimuth: 115
      sepal_length: 0.66
      petal_length: 0.58
      petal_azimuth: 55
      lip_inclination: 2
      lip_length: 0.45
      lobe_spread: 12
      lip_color: "#f2d460"
  Coeloglossum:
    stem: {tuber_form: palmate}
    tints: {green: "#b4c068"}
    habit: {leaf_size: 190, leaf_inclination: 38}
    inflorescence: {flower_count: 18, length: 290, bract_sizes: [68, 32]}
    flower:
      sepal_inclination: 40
      hood_inclination: 38
      sepal_azimuth: 45
      sepal_color: "#9c9458"
      sepal_length: 0.38
      petal_length: 0.28
      lip_length: 0.66
      lip_width: 0.22
      lobe_spread: 8
      side_lobe_scale: 1.15
      lip_inclination: 85
      lip_base_color: "#a06c44"
      spur_length: 0.14
  Cypripedium:
    views: {flower: [flower, flower_side], fruit: [fruit]}
    habit:
      shoots: [[0, 640]]
      node_count: 4
      leaf_size: 250
      leaf_inclination: 42
      upper_leaf_scale: 0.75
      leaf_range: [0.18, 0.85]
    leaf: {width_ratio: 0.55, color: "#74a450"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 130
      flower_inclination: 88
      frontality: 1.5
      pedicel_ratio: 0.2
      is_secund: true
    flower:
      display_direction: [-0.45, 0, 1]
      lip_length: 0
      sepal_color: "#6c2428"
      petal_color: "#6c2428"
      sepal_azimuth: 178
      sepal_inclination: 98
      sepal_length: 0.55
      sepal_width: 0.36
      hood_inclination: 82
      petal_azimuth: 102
      petal_length: 0.66
      petal_width: 0.14
      petal_twist: 330
      parts:
        - form: shell
          path: [[0.36, -0.04], [0.55, -0.2], [0.74, -0.36]]
          radii: [0.05, 0.13, 0.185, 0.17, 0]
          gloss: 0.4
        - form: shell
          path: [[0.6, -0.03], [0.7, -0.11]]
          radii: [0, 0.06, 0.07, 0.05, 0]
          color: "#a87c18"
  Dactylorhiza:
    stem: {tuber_form: palmate}
    leaf: {spot_color: "#3c2c30"}
    inflorescence: {pedicel_ratio: 0.22}
    flower:
      sepal_azimuth: 58
      spur_radius: 0.07
      spur_length: 0.45
      spot_count: 30
      ovary_color: "#94787c"
  Epipactis:
    stem: {radius: 4.2}
    habit:
      node_count: 6
      leaf_size: 200
      leaf_inclination: 56
      upper_leaf_scale: 0.6
      leaf_range: [0.15, 0.95]
    inflorescence: {flower_count: 16, length: 320, flower_inclination: 98, bract_sizes: [66, 22]}
    flower:
      sepal_azimuth: 108
      hood_inclination: 68
      petal_azimuth: 58
      petal_color: "#dcb4bc"
      sepal_width: 0.55
      lip_length: 0.42
      lip_apex: 1
      lip_width: 0.75
      lip_color: "#e4b0c4"
      lip_inclination: 50
      parts:
        - form: shell
          path: [[0.4, -0.04], [0.58, -0.14]]
          radii: [0.02, 0.08, 0.09, 0.05, 0]
          color: "#54281e"
          gloss: 0.5
  Gymnadenia:
    tints: {pink: "#dc8cc8"}
    stem: {tuber_form: palmate, radius: 4.2}
    habit: {node_count: 5, leaf_size: 300, leaf_inclination: 18, upper_leaf_scale: 0.3}
    inflorescence: {flower_count: 46, length: 300, frontality: 0.25, pedicel_ratio: 0.2}
    flower:
      sepal_azimuth: 95
      sepal_length: 0.38
      lip_length: 0.38
      spur_length: 1.25
      spur_radius: 0.022
      spur_curve: 0.7
      display_direction: [-0.9, 0.1, 0.8]
  Listera:
    tints: {green: "#b0c464"}
    stem: {radius: 4}
    views: {leaf: [leaf, leaf_underside]}
    habit: {node_count: 1, leaf_range: [0.42, 0.42], leaf_size: 240, leaf_inclination: 52}
    leaf: {width_ratio: 0.68}
    inflorescence: {flower_count: 28, length: 380, pedicel_ratio: 0.3}
    flower:
      sepal_length: 0.28
      petal_length: 0.25
      sepal_color: "#84a454"
      sepal_inclination: 55
      lip_length: 0.75
      lip_width: 0.2
      lobe_spread: 9
      side_lobe_scale: 1
      lip_inclination: 85
  Neottia:
    tints: {brown: "#c49c60"}
    stem: {radius: 8, color: "#c8a46c"}
    habit:
      shoots: [[0, 630], [-130, 450]]
      node_count: 4
      leaf_size: 230
      leaf_inclination: 8
      upper_leaf_scale: 0.9
    leaf: {color: "#b89058"}
    inflorescence: {flower_count: 28, length: 270}
    flower:
      sepal_length: 0.32
      petal_length: 0.3
      sepal_inclination: 48
      lip_length: 0.6
      lip_width: 0.32
      lobe_spread: 24
      side_lobe_scale: 1
      lip_color: "#ac8048"
    fruit: {color: "#9c7848"}
  Nigritella:
    stem: {tuber_form: palmate}
    tints: {red: "#741428"}
    views: {insets: [flower_cluster, sessile_flower]}
    habit:
      shoots: [[0, 560]]
      node_count: 5
      leaf_size: 150
      leaf_inclination: 16
      basal_leaf_count: 8
      basal_leaf_size: 290
      basal_spread: 40
    inflorescence:
      type: dense_head
      flower_count: 60
      width: 50
      height: 72
      sweep: 0.1
      length: 80
      core_color: "#40101c"
      taper: 0.6
    flower:
      lip_azimuth: 0
      lip_apex: 1.3
      lip_width: 0.55
      sepal_azimuth: 110
      sepal_width: 0.28
      petal_azimuth: 155
      petal_width: 0.25
      sepal_color: flower
      ovary_color: dark
      spur_length: 0
  Ophrys:
    tints: {brown: "#54281e"}
    stem: {radius: 3.8}
    habit:
      node_count: 2
      leaf_size: 170
      leaf_inclination: 16
      leaf_range: [0.15, 0.5]
      basal_leaf_count: 3
      basal_leaf_size: 230
      basal_spread: 45
    inflorescence:
      flower_count: 5
      length: 340
      bud_share: 0.1
      bract_sizes: [60, 35]
      frontality: 0.9
    flower:
      display_direction: [0.25, 0.05, 1]
      lip_length: 0
      sepal_color: "#b4cc74"
      sepal_azimuth: 88
      sepal_length: 0.36
      hood_inclination: 78
      petal_width: 0.12
      petal_length: 0.3
      petal_color: "#3c2018"
      parts:
        - {origin: [0.4, 0], azimuths: [180], length: 0.7, width: 0.42, base_width: 0.4, widest_at: 0.75, notch: 0.24, inclination: 82, cup: -0.8}
        - {origin: [0.39, 0.05], azimuths: [-146, 146], length: 0.42, width: 0.26, base_width: 0.5, inclination: 88}
        - {origin: [0.45, 0.19], azimuths: [180], length: 0.14, width: 1.35, base_width: 0.85, apex: 0.3, inclination: 82, cup: -0.2, color: "#98a8cc", gloss: 0.5}
        - {form: shell, azimuths: [-125, 125], origin: [0.45, 0.03], path: [[0, 0], [0, 0.05]], radii: [0, 0.022, 0.022, 0], color: "#201414", gloss: 0.8}
      petal_azimuth: 38
  Traunsteinera:
    tints: {pink: "#e8a4cc"}
    stem: {radius: 4}
    views: {insets: [flower_cluster, sessile_flower]}
    habit: {node_count: 4, leaf_size: 210, leaf_inclination: 18, leaf_range: [0.15, 0.8]}
    leaf: {color: "#7ca488"}
    inflorescence:
      type: dense_head
      flower_count: 64
      width: 52
      height: 66
      sweep: 0.1
      length: 80
      taper: 0.4
    flower:
      sepal_width: 0.24
      sepal_length: 0.58
      lip_width: 0.36
      lip_length: 0.44
      spot_count: 10
species:
  Cephalanthera damasonium:
    inflorescence: {flower_size: 96}
  Coeloglossum viride:
    inflorescence: {flower_size: 50}
  Cypripedium calceolus:
    inflorescence: {flower_size: 223}
  Dactylorhiza maculata:
    tints: {pink: "#ecc8e8"}
    stem: {radius: 4.2}
    habit:
      node_count: 6
      leaf_size: 250
      upper_leaf_scale: 0.2
      leaf_range: [0.08, 0.88]
      leaf_inclination: 34
    leaf: {width_ratio: 0.2}
    inflorescence: {flower_count: 32, length: 165, bract_sizes: [28, 18], flower_size: 56}
    flower:
      mark_color: "#982c8c"
      sepal_azimuth: 80
      side_lobe_scale: 1
      lip_width: 0.62
      lip_apex: 0.75
  Dactylorhiza majalis:
    tints: {purple: "#b83498"}
    stem: {radius: 8}
    habit:
      shoots: [[0, 640]]
      node_count: 5
      leaf_size: 230
      upper_leaf_scale: 0.62
      leaf_inclination: 44
      leaf_range: [0.12, 0.95]
    leaf: {width_ratio: 0.36}
    inflorescence:
      flower_count: 28
      length: 200
      bract_sizes: [78, 40]
      bract_color: "#7c4458"
      flower_size: 57
    flower: {lip_base_color: pale, sepal_azimuth: 42}
  Epipactis helleborine:
    inflorescence: {flower_size: 74}
  Gymnadenia conopsea:
    inflorescence: {flower_size: 44}
  Listera ovata:
    inflorescence: {flower_size: 52}
  Neottia nidus-avis:
    inflorescence: {flower_size: 52}
  Nigritella rhellicani aggr.:
    inflorescence: {flower_size: 40}
  Ophrys insectifera:
    inflorescence: {flower_size: 97}
  Orchis mascula:
    tints: {purple: "#b444a8"}
    stem: {color: "#84705c"}
    habit:
      node_count: 2
      leaf_size: 150
      leaf_inclination: 10
      leaf_range: [0.15, 0.45]
      basal_leaf_count: 5
      basal_leaf_size: 250
      basal_spread: 62
    leaf: {spot_color: "#3c2834", width_ratio: 0.24}
    inflorescence:
      flower_count: 22
      length: 270
      bract_sizes: [36, 22]
      bract_color: "#8c4878"
      frontality: 0.3
      flower_size: 64
    flower:
      sepal_azimuth: 34
      sepal_inclination: 95
      lip_base_color: "#fbf0f8"
      spur_curve: -0.45
      spur_length: 0.62
      ovary_color: "#84486c"
      display_direction: [-0.9, 0.1, 0.8]
  Orchis ustulata:
    habit:
      shoots: [[0, 630]]
      node_count: 2
      leaf_size: 170
      leaf_inclination: 12
      leaf_range: [0.15, 0.5]
      basal_leaf_count: 4
      basal_leaf_size: 210
      basal_spread: 48
    inflorescence:
      type: dense_head
      flower_count: 64
      width: 28
      height: 170
      length: 180
      coverage: 165
      sweep: 0
      open_range: [0.3, 1]
      bud_color: "#40101e"
      core_color: "#54202c"
      flower_size: 42
    flower:
      sepal_color: "#6c1c34"
      petal_color: "#6c1c34"
      sepal_inclination: 36
      hood_inclination: 36
      sepal_azimuth: 45
      sepal_length: 0.32
      sepal_width: 0.7
      petal_length: 0.2
      lip_length: 0.62
      lip_width: 0.34
      lip_notch: 0.22
      lobe_spread: 52
      side_lobe_scale: 0.66
      mark_color: "#a82050"
      spot_count: 9
      spur_length: 0.14
  Traunsteinera globosa:
    inflorescence: {flower_size: 44}
