genera:
  Dipsacus:
    tints: {purple: "#c8a0dc"}
    stem: {radius: 6}
    views: {insets: [flower_cluster, stem_node], flower: [flower_cluster, flower]}
    habit:
      type: clump
      shoots: [[0, 690]]
      node_count: 3
      leaf_size: 220
      branch_count: 2
      basal_leaf_count: 0
      leaf_inclination: 48
    inflorescence:
      type: dense_head
      flower_count: 190
      width: 74
      height: 128
      coverage: 160
      sweep: 0.25
      length: 150
      open_range: [0.36, 0.62]
      bud_color: "#94a468"
      core_color: "#84945c"
      bract_count: 8
      bract_length: 165
      bract_width: 0.05
      bract_inclination: 100
      bract_bend: -105
      view_tilt: 0
    fruit: {rib_count: 4, beak_ratio: 0, width_ratio: 0.32}
  Knautia:
    views:
      insets: [flower_cluster, stem_leaf]
      flower: [flower_cluster, flower, flower_front]
      fruit: [fruit, fruiting_branch, stem_leaf]
    habit:
      type: clump
      shoots: [[0, 670]]
      node_count: 3
      leaf_range: [0.15, 0.75]
      leaf_size: 190
      branch_count: 2
    inflorescence: {type: dense_head, flower_count: 48, width: 104, height: 16, coverage: 88, sweep: 0.25, view_tilt: 26, marginal_scale: 1.45, bract_count: 10, bract_length: 66, length: 150}
    flower:
      profile: [[0, 0.05], [0.3, 0.1], [0.5, 0.2], [0.66, 0.44]]
      lobe_depth: 0.42
      lobe_exponent: 0.55
      sepal_length: 0.15
      stamen_length: 0.6
      style_length: 0.5
      anther_color: "#d8a0cc"
    fruit:
      type: assembled
      size_ratio: 0.8
      parts:
        - form: shell
          path: [[0, 0], [0.75, 0]]
          radii: [0.04, 0.16, 0.18, 0.16, 0.09]
          color: "#a4a464"
          hair_count: 160
        - form: shell
          count: 8
          path: [[0.74, 0.06], [1.05, 0.2]]
          radii: [0.012, 0.004]
          color: "#c4b890"
  Lonicera:
    views: {insets: [sessile_flower, fruit], flower: [flower, inflorescence, leaf]}
    habit: {flower_position: lateral, cluster_count: 5, fruit_count: 2, flower_inclination: 50}
    inflorescence:
      type: bracteate_raceme
      flower_count: 2
      flowers_per_node: 2
      bud_share: 0
      flower_inclination: 48
      pedicel_ratio: 0.05
      length: 50
    flower:
      tube_length: 0.45
      tube_radius: 0.09
      calyx_length: 0.16
      calyx_teeth: 0.2
      hood_length: 0.5
      upper_lobe_count: 4
      hood_angle: 48
      lip_length: 0.55
      lip_width: 0.28
      lip_lobe_count: 1
      lip_notch: 0
      lip_angle: 50
      stamen_length: 0.55
  Scabiosa:
    tints: {purple: "#a8a0e4"}
    stem: {radius: 2.6}
    views:
      insets: [flower_cluster, stem_leaf]
      flower: [flower_cluster, flower, flower_front]
      fruit: [fruit, fruiting_branch]
    habit:
      type: clump
      shoots: [[0, 670]]
      node_count: 3
      leaf_range: [0.2, 0.7]
      leaf_size: 150
      branch_count: 2
      basal_leaf_count: 5
      basal_leaf_size: 170
    leaf:
      division: multiply_divided
      pair_counts: [4, 1]
      segment_width: 0.12
      lobe_count: 0
      outline_width: 0.6
    basal_leaf: {type: pinnately_lobed, terminal_lobe: 0.45, lobe_count: 3}
    inflorescence:
      type: dense_head
      flower_count: 44
      width: 88
      height: 16
      coverage: 100
      sweep: 0.15
      view_tilt: 26
      marginal_scale: 1.7
      bract_count: 10
      bract_length: 66
      length: 150
      core_color: "#4c3c58"
      bract_width: 0.14
    flower:
      profile: [[0, 0.05], [0.3, 0.1], [0.5, 0.2], [0.66, 0.44]]
      lobe_depth: 0.42
      lobe_exponent: 0.55
      sepal_length: 0.15
      stamen_length: 0.6
      style_length: 0.5
      anther_color: "#d8a0cc"
    fruit:
      type: assembled
      size_ratio: 0.8
      parts:
        - form: shell
          path: [[0, 0], [0.5, 0]]
          radii: [0.03, 0.13, 0.15, 0.14]
          color: "#b49c6c"
          hair_count: 60
        - form: cup
          count: 20
          notch: 0.05
          path: [[0.48, 0.13], [0.58, 0.24], [0.68, 0.36]]
          color: "#ece4cc"
        - form: shell
          count: 5
          path: [[0.5, 0], [0.75, 0.1], [1.1, 0.4]]
          radii: [0.012, 0.004]
          color: "#302428"
  Succisa:
    tints: {blue: "#7470d4"}
    stem: {radius: 3}
    views: {insets: [flower_cluster, leaf], flower: [flower_cluster, flower, flower_front]}
    habit:
      type: clump
      shoots: [[0, 680]]
      node_count: 2
      leaf_range: [0.25, 0.65]
      leaf_size: 140
      branch_count: 2
      basal_leaf_count: 5
      basal_leaf_size: 230
    inflorescence:
      type: dense_head
      flower_count: 64
      width: 64
      height: 54
      coverage: 120
      sweep: 0.1
      bract_count: 8
      bract_length: 42
      length: 150
    flower:
      profile: [[0, 0.04], [0.35, 0.07], [0.6, 0.14], [0.8, 0.36]]
      lobe_depth: 0.42
      lobe_exponent: 0.55
      sepal_length: 0.15
      stamen_length: 0.95
      style_length: 0.9
      anther_color: "#9c84d4"
    fruit:
      type: assembled
      size_ratio: 0.8
      seed_form: spindle
      parts:
        - {form: shell, path: [[0, 0], [0.75, 0]], radii: [0.04, 0.13, 0.15, 0.14, 0.11], color: "#a89c64", hair_count: 200}
        - {form: cup, count: 4, notch: 0.7, path: [[0.73, 0.11], [0.86, 0.15]], color: "#98905c"}
        - {form: shell, count: 5, path: [[0.74, 0.04], [1.05, 0.14]], radii: [0.009, 0.002], color: "#342828"}
  Valeriana:
    tints: {pink: "#f2ccd8"}
    views:
      insets: [stem_leaf, basal_leaf]
      flower: [inflorescence, flower, stem_leaf]
      fruit: [fruit, fruiting_branch, stem_leaf]
    habit:
      type: clump
      shoots: [[0, 670]]
      branch_count: 0
      node_count: 3
      leaf_range: [0.2, 0.85]
    inflorescence: {type: corymb, flower_count: 70, length: 150, dome: 0.55}
    flower:
      stamen_length: 0.75
      sepal_length: 0
      lobe_depth: 0.3
      lobe_exponent: 0.55
      anther_color: "#f4e8e8"
      profile: [[0, 0.06], [0.3, 0.1], [0.5, 0.22], [0.6, 0.62]]
      display_direction: [0.2, 0.6, 1]
    fruit:
      type: assembled
      size_ratio: 1
      parts:
        - form: shell
          path: [[0, 0], [0.55, 0]]
          radii: [0.02, 0.12, 0.11, 0.06, 0.03]
          color: "#b49460"
        - form: shell
          count: 12
          path: [[0.55, 0.02], [0.78, 0.16], [0.92, 0.42]]
          radii: [0.005, 0.003]
          color: "#c8c0a8"
          hair_count: 26
  Valerianella:
    tints: {blue: "#c8d4f4"}
    views: {insets: [flower_cluster, leaf]}
    habit:
      type: clump
      shoots: [[0, 640]]
      node_count: 2
      leaf_range: [0.35, 0.92]
      leaf_size: 130
      basal_leaf_count: 7
      basal_leaf_size: 190
      branch_count: 4
    leaf: {petiole_ratio: 0, color: "#84b058"}
    inflorescence:
      type: dense_head
      flower_count: 22
      width: 38
      height: 16
      coverage: 90
      view_tilt: 40
      bract_count: 7
      bract_length: 48
      bract_width: 0.36
      length: 110
species:
  Dipsacus fullonum:
    inflorescence: {flower_size: 26}
  Knautia arvensis:
    tints: {purple: "#b898dc"}
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    habit: {basal_leaf_count: 4, basal_leaf_size: 200}
    leaf: {lobe_count: 4, lobe_depth: 0.88, terminal_lobe: 0.3, color: "#809c74"}
    basal_leaf: {division: simple}
    inflorescence: {flower_size: 28}
  Knautia dipsacifolia:
    tints: {purple: "#b068c0"}
    habit: {node_count: 4, leaf_size: 215, leaf_range: [0.15, 0.88], basal_leaf_count: 0}
    leaf: {width_ratio: 0.36}
    inflorescence: {flower_size: 28}
  Lonicera alpigena:
    tints: {red: "#a84434"}
    habit: {leaf_size: 250, fruit_stalk: 110, fruit_count: 1}
    inflorescence: {length: 105, flower_size: 86}
    flower: {tube_color: "#c4b058"}
    fruit:
      type: assembled
      is_pendent: true
      accent_color: "#c41c24"
      parts:
        - {form: shell, azimuths: [-90, 90], path: [[0, 0.1], [0.8, 0.17]], radii: [0, 0.3, 0.39, 0.3, 0], color: accent, gloss: 0.7}
      seed_form: flat
      seed_color: "#a88454"
    views: {fruit: [fruiting_twig, fruit, seed]}
  Lonicera caerulea:
    tints: {yellow: "#f2ecb4"}
    views: {insets: [flower, fruit]}
    habit: {fruit_count: 1, fruit_stalk: 20}
    inflorescence: {length: 24, flower_inclination: 135, flower_size: 75}
    fruit: {width_ratio: 0.7, calyx_ratio: 0, seeds_per_chamber: 2}
  Lonicera nigra:
    tints: {pink: "#f2d0d8"}
    habit: {fruit_stalk: 110, fruit_count: 1}
    inflorescence: {length: 115, flower_size: 72}
    fruit:
      type: assembled
      is_pendent: true
      accent_color: "#282434"
      parts:
        - {form: shell, azimuths: [-90, 90], path: [[0, 0.02], [0.56, 0.5]], radii: [0, 0.29, 0.35, 0.29, 0], color: accent, gloss: 0.7}
      seed_form: flat
      seed_color: "#a88454"
    views: {flower: [inflorescence, flower, leaf], fruit: [fruiting_twig, fruit, seed]}
  Lonicera periclymenum:
    tints: {yellow: "#f8ecb4"}
    stem: {color: "#94705c"}
    views: {insets: [sessile_flower, leaf]}
    habit:
      type: leafy_shoots
      posture: twining
      node_count: 6
      leaf_size: 150
      flowering_range: [0.7, 1]
      stalk_length: 95
      stalk_inclination: 55
      fruit_count: 0
    inflorescence:
      type: dense_head
      flower_count: 11
      width: 14
      height: 12
      coverage: 95
      sweep: 0.2
      length: 30
      flower_size: 88
    flower:
      tube_length: 0.85
      tube_radius: 0.045
      tube_color: "#e4a494"
      hood_length: 0.34
      lip_length: 0.38
      stamen_length: 0.45
      calyx_length: 0.1
      calyx_radius: 0.05
    fruit: {seeds_per_chamber: 2}
  Lonicera xylosteum:
    tints: {white: "#fbf4d4"}
    habit: {fruit_count: 1}
    inflorescence: {flower_size: 86}
    fruit:
      type: assembled
      is_pendent: true
      accent_color: "#d42428"
      parts:
        - {form: shell, azimuths: [-90, 90], path: [[0, 0.02], [0.56, 0.5]], radii: [0, 0.29, 0.35, 0.29, 0], color: accent, gloss: 0.7}
      seed_form: flat
      seed_color: "#a88454"
    views: {fruit: [fruiting_twig, fruit, seed]}
  Scabiosa columbaria:
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    inflorescence: {flower_size: 26}
  Succisa pratensis:
    inflorescence: {flower_size: 25}
  Valeriana dioica:
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    habit:
      shoots: [[0, 610]]
      node_count: 2
      leaf_range: [0.4, 0.78]
      leaf_size: 135
      basal_leaf_count: 4
      basal_leaf_size: 170
      runner_leaf_size: 55
    leaf: {lobe_count: 3, lobe_depth: 0.93, terminal_lobe: 0.42, width_ratio: 0.5, lobe_gap: 0.4}
    basal_leaf: {type: simple, division: simple, petiole_ratio: 0.55, width_ratio: 0.75}
    inflorescence: {flower_count: 50, length: 90, flower_size: 21}
  Valeriana montana:
    tints: {pink: "#eebcd0"}
    habit:
      shoots: [[0, 610], [-140, 450]]
      leaf_size: 130
      basal_leaf_count: 4
      basal_leaf_size: 200
    leaf: {petiole_ratio: 0.05, width_ratio: 0.48}
    basal_leaf: {petiole_ratio: 0.5, width_ratio: 0.8}
    inflorescence: {flower_size: 24}
  Valeriana officinalis:
    stem: {radius: 5}
    views: {insets: [flower, leaf]}
    habit: {leaf_size: 250, branch_count: 2}
    leaf: {pair_count: 7}
    inflorescence: {flower_size: 33}
  Valeriana tripteris:
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    habit:
      shoots: [[0, 610], [-140, 450]]
      node_count: 2
      leaf_range: [0.4, 0.78]
      leaf_size: 140
      basal_leaf_count: 4
      basal_leaf_size: 200
    leaf:
      petiole_ratio: 0.08
      spread: 62
      width_ratio: 0.3
      terminal_stalk: 0.08
      color: "#7ca080"
      stipule_ratio: 0
    basal_leaf:
      type: simple
      division: simple
      shape: heart
      petiole_ratio: 0.52
      width_ratio: 0.85
      tooth_count: 8
      tooth_depth: 0.06
    inflorescence: {flower_size: 23}
  Valerianella locusta:
    inflorescence: {flower_size: 19}
