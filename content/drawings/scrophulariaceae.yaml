family:
  fruit: {valve_count: 2}
genera:
  Buddleja:
    tints: {purple: "#a878d4"}
    views: {insets: [flower, leaf_underside]}
    habit: {flower_inclination: 25, cluster_count: 2}
    inflorescence:
      type: dense_head
      flower_count: 170
      width: 60
      height: 300
      length: 310
      coverage: 150
      sweep: 0.1
      open_range: [0.12, 1]
      taper: 1.2
    flower: {center_color: "#f08c24", tube_length: 0.8}
    fruit: {seed_form: spindle}
  Scrophularia:
    tints: {brown: "#7c3428"}
    stem: {radius: 5, color: "#7c7c50"}
    views: {insets: [sessile_flower, leaf]}
    habit:
      type: clump
      shoots: [[0, 690]]
      node_count: 3
      leaf_size: 200
      upper_leaf_scale: 0.75
      branch_count: 0
      basal_leaf_count: 0
    inflorescence: {type: panicle, flower_count: 26, length: 300, width_ratio: 0.6}
    flower:
      tube_radius: 0.25
      tube_length: 0.55
      tube_rise: 0
      tube_color: "#a4ac5c"
      hood_length: 0.34
      hood_angle: 8
      lip_length: 0.16
      lip_color: "#a8b464"
      calyx_length: 0.26
      calyx_radius: 0.2
    fruit: {seeds_per_chamber: 7}
  Verbascum:
    stem: {radius: 6}
    views: {insets: [flower, leaf], flower: [flower, flower_oblique, inflorescence], fruit: [fruit, fruiting_branch, leaf]}
    habit:
      type: clump
      shoots: [[0, 700]]
      node_count: 5
      leaf_size: 190
      basal_leaf_count: 6
      basal_leaf_size: 250
      branch_count: 0
      leaf_inclination: 38
    flower:
      type: assembled
      display_direction: [0.2, 0.2, 1]
      bud_elongation: 1.1
      parts:
        - {count: 5, length: 0.5, width: 1, inclination: 72}
        - form: stamens
          origin: [0.12, 0]
          count: 5
          length: 0.22
          inclination: 42
          color: "#ec8424"
          base_color: accent
        - form: shell
          origin: [0.14, 0]
          count: 5
          path: [[0, 0.02], [0.12, 0.13]]
          radii: [0.015, 0.045, 0.04, 0.01]
          color: accent
          hair_count: 30
species:
  Buddleja davidii:
    inflorescence: {flower_size: 25}
  Scrophularia nodosa:
    inflorescence: {flower_size: 46}
  Verbascum lychnitis:
    tints: {yellow: "#f7ea90"}
    stem: {color: "#a4b48c", radius: 5}
    views: {insets: [flower, leaf_underside]}
    habit: {branch_count: 3, shoots: [[0, 770]], node_count: 4, leaf_size: 150, basal_leaf_count: 4}
    inflorescence:
      type: bracteate_raceme
      flower_count: 40
      length: 290
      frontality: 0.8
      pedicel_ratio: 0.45
      flower_size: 48
    flower: {accent_color: "#fffdf2"}
  Verbascum nigrum:
    stem: {color: "#84644c", radius: 4.6}
    views: {insets: [flower, basal_leaf], leaf: [basal_leaf, stem_leaf, stem_node]}
    leaf: {color: "#4c7c44"}
    basal_leaf: {shape: heart, petiole_ratio: 0.35, width_ratio: 0.55}
    inflorescence:
      type: bracteate_raceme
      flower_count: 40
      length: 390
      frontality: 0.8
      pedicel_ratio: 0.7
      flower_size: 59
    flower: {accent_color: "#8c34a0"}
  Verbascum thapsus:
    stem: {radius: 9, color: "#b4c0a0"}
    habit:
      node_count: 6
      leaf_size: 230
      leaf_inclination: 26
      leaf_range: [0.2, 0.8]
      upper_leaf_scale: 0.45
    leaf: {color: "#a8bc9c", tooth_depth: 0.012}
    inflorescence:
      type: dense_head
      flower_count: 90
      width: 40
      height: 310
      length: 300
      coverage: 170
      sweep: 0
      open_range: [0.25, 0.8]
      bud_color: "#b4c090"
      core_color: "#a4b484"
      flower_size: 50
    flower: {accent_color: "#fffdf2"}
