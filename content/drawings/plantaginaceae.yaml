family:
  views: {insets: [sessile_flower, leaf]}
  fruit: {valve_count: 2}
genera:
  Chaenorrhinum:
    tints: {purple: "#c0a0dc"}
    stem: {radius: 2.6}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 8
      leaf_size: 80
      flowering_range: [0.35, 1]
      flowers_per_axil: 1
      flower_size: 42
      stalk_length: 62
      fruit_count: 2
    flower:
      accent_color: "#f6f0c4"
      lip_color: pale
      calyx_teeth: 0.75
      calyx_length: 0.5
      calyx_hair_count: 70
      hood_length: 0.24
      lip_length: 0.28
      tube_radius: 0.12
    fruit: {seeds_per_chamber: 7}
  Cymbalaria:
    tints: {purple: "#b498dc"}
    stem: {radius: 2.2, color: "#94706c"}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 5
      leaf_size: 150
      flowering_range: [0.25, 1]
      flowers_per_axil: 1
      flower_size: 58
      stalk_length: 90
      is_rooting: true
    leaf: {lobe_count: 5, lobe_depth: 0.25, lobe_exponent: 0.7, petiole_ratio: 0.5, spread: 160}
    flower:
      accent_color: "#f6dc58"
      tube_length: 0.4
      tube_radius: 0.12
      calyx_length: 0.24
      display_direction: [0.8, 0.1, 0.8]
  Digitalis:
    stem: {radius: 5.5}
    views: {insets: [flower, leaf], fruit: [fruit, fruiting_branch, leaf]}
    habit:
      type: clump
      shoots: [[0, 700]]
      node_count: 5
      leaf_size: 190
      basal_leaf_count: 5
      basal_leaf_size: 235
      branch_count: 0
    inflorescence:
      type: bracteate_raceme
      is_secund: true
      flower_inclination: 122
      length: 390
      bud_share: 0.28
      bract_sizes: [42, 20]
      pedicel_ratio: 0.25
      frontality: 0.25
    flower: {type: assembled, display_direction: [-1, -0.25, 0.8]}
    fruit: {seeds_per_chamber: 7}
  Globularia:
    tints: {blue: "#8c90dc"}
    views: {insets: [flower_cluster, leaf]}
    inflorescence:
      type: dense_head
      flower_count: 90
      width: 62
      height: 44
      sweep: 0.2
      coverage: 115
      length: 70
    flower:
      hood_length: 0.3
      lip_length: 0.5
      lip_width: 0.2
      side_lobe_scale: 1
      tube_radius: 0.05
      stamen_length: 0.5
      lip_notch: 0
    fruit:
      type: assembled
      size_ratio: 0.8
      parts:
        - {form: cup, count: 5, notch: 0.55, apex: 1.5, path: [[0, 0.03], [0.15, 0.15], [0.5, 0.17], [1, 0.24]], color: "#988860", hair_count: 200}
  Linaria:
    leaf: {color: "#84a894"}
    flower:
      accent_color: "#f08c1c"
      tube_length: 0.42
      tube_radius: 0.12
      calyx_length: 0.22
      calyx_teeth: 0.7
      hood_length: 0.4
      hood_angle: 62
      lip_length: 0.3
    views: {leaf: [stem_node, leaf, leaf_underside]}
    fruit: {seed_form: winged, seed_color: "#34282a"}
  Plantago:
    stem: {radius: 3.4}
    views: {insets: [flower_cluster, leaf], flower: [flower_cluster, flower], fruit: [fruiting_branch, fruit, leaf]}
    habit:
      type: clump
      shoots: [[0, 630], [-140, 500], [140, 440]]
      node_count: 0
      basal_leaf_count: 9
      side_shoot_scale: 0.85
    inflorescence: {type: dense_head, coverage: 172, sweep: 0.15, view_tilt: 0}
    flower: {type: assembled, display_direction: [0.2, 1, 0.3]}
    fruit: {opening: lid, seeds_per_chamber: 1}
  Veronica:
    stem: {radius: 2.8}
    views: {insets: [flower, leaf], flower: [flower, inflorescence, leaf]}
    flower: {type: speedwell}
    fruit:
      type: assembled
      size_ratio: 0.55
      parts:
        - form: shell
          azimuths: [-90, 90]
          path: [[0, 0], [0.45, 0.2], [0.9, 0.28]]
          radii: [0.02, 0.2, 0.27, 0.22, 0]
          flattening: 0.4
          color: "#b4b468"
        - {form: shell, path: [[0.6, 0], [1.05, 0]], radii: [0.008, 0.008], color: "#8a6c44"}
        - count: 4
          azimuths: [45]
          length: 0.55
          width: 0.35
          inclination: 50
          apex: 1
          color: stem
species:
  Chaenorrhinum minus:
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
  Cymbalaria muralis:
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
  Digitalis grandiflora:
    tints: {yellow: "#f5e88c"}
    habit: {basal_leaf_count: 3}
    leaf: {width_ratio: 0.24}
    inflorescence:
      flower_count: 10
      pedicel_ratio: 0.35
      flower_inclination: 112
      flower_size: 109
    flower:
      accent_color: "#8a5c24"
      parts:
        - form: cup
          count: 5
          notch: 0.1
          path: [[0, 0.06], [0.15, 0.1], [0.35, 0.2], [0.75, 0.22], [0.95, 0.28]]
          base_color: light
        - count: 5
          length: 0.26
          width: 0.5
          inclination: 48
          widest_at: 0.4
          apex: 0.9
          color: stem
          origin: [-0.02, 0.05]
        - origin: [0.78, 0.2]
          azimuths: [180]
          length: 0.36
          width: 1
          inclination: 22
          bend: 25
          apex: 0.9
          vein_opacity: 0.9
          mark_color: accent
          spot_count: 16
  Digitalis purpurea:
    tints: {purple: "#cc5ca8"}
    habit: {shoots: [[0, 770]]}
    leaf: {color: "#749868", tooth_count: 24, tooth_depth: 0.018, width_ratio: 0.42}
    inflorescence: {flower_count: 15, pedicel_ratio: 0.4, flower_inclination: 112, flower_size: 107}
    flower:
      parts:
        - form: cup
          count: 5
          notch: 0.1
          path: [[0, 0.06], [0.15, 0.1], [0.35, 0.2], [0.75, 0.22], [0.95, 0.28]]
          base_color: light
        - count: 5
          length: 0.26
          width: 0.5
          inclination: 48
          widest_at: 0.4
          apex: 0.9
          color: stem
          origin: [-0.02, 0.05]
        - origin: [0.78, 0.2]
          azimuths: [180]
          length: 0.36
          width: 1.15
          inclination: 22
          bend: 25
          base_color: "#fbeef6"
          mark_color: "#5c1440"
          spot_count: 22
  Globularia cordifolia:
    stem: {color: "#86684c"}
    habit:
      type: clump
      shoots: [[0, 480], [-130, 380], [130, 330]]
      shoot_curve: 3
      node_count: 0
      basal_leaf_count: 12
      basal_leaf_size: 135
      runner_leaf_size: 85
    leaf: {petiole_ratio: 0.35}
    inflorescence: {width: 48, height: 34, flower_count: 70, flower_size: 23}
  Globularia nudicaulis:
    habit:
      type: clump
      shoots: [[0, 560], [-120, 450]]
      node_count: 2
      leaf_size: 24
      leaf_inclination: 15
      basal_leaf_count: 10
      basal_leaf_size: 250
    inflorescence: {flower_size: 23}
  Linaria alpina:
    tints: {purple: "#8050c4"}
    stem: {radius: 2.6}
    habit:
      type: clump
      shoots: [[0, 520], [-110, 430], [115, 380], [-180, 230], [180, 200]]
      shoot_curve: 5
      node_count: 5
      leaves_per_whorl: 4
      leaf_size: 58
      upper_leaf_scale: 0.9
    inflorescence:
      type: bracteate_raceme
      flower_count: 6
      length: 50
      bud_share: 0
      flower_inclination: 55
      pedicel_ratio: 0.35
      flower_size: 44
  Linaria vulgaris:
    tints: {yellow: "#f7e670"}
    habit:
      type: clump
      shoots: [[30, 650], [-140, 490]]
      node_count: 30
      leaf_size: 110
      leaf_inclination: 42
      upper_leaf_scale: 0.75
    inflorescence:
      type: bracteate_raceme
      flower_count: 16
      length: 200
      flower_inclination: 48
      pedicel_ratio: 0.4
      bud_share: 0.25
      flower_size: 62
  Plantago alpina:
    habit:
      shoots: [[0, 620], [-120, 540], [130, 470]]
      basal_leaf_count: 14
      basal_leaf_size: 300
      basal_spread: 55
    inflorescence:
      flower_count: 80
      width: 16
      height: 120
      length: 130
      open_range: [0.3, 0.8]
      bud_color: "#7c8450"
      core_color: "#6c7444"
      flower_size: 26
    flower:
      accent_color: "#8a9058"
      parts:
        - form: cup
          count: 4
          notch: 0.5
          path: [[0, 0.05], [0.2, 0.17], [0.45, 0.12]]
          color: accent
        - origin: [0.42, 0.05]
          count: 4
          length: 0.2
          width: 0.6
          apex: 1
          color: "#d8c8a0"
          min_size: 40
        - form: stamens
          origin: [0.3, 0]
          count: 4
          length: 0.65
          inclination: 24
          width: 1.1
          color: "#f0d440"
          base_color: "#f4f0d8"
  Plantago atrata:
    habit: {shoots: [[0, 540], [-150, 450], [150, 400]], shoot_curve: 2.5, basal_leaf_size: 270}
    leaf: {width_ratio: 0.14}
    inflorescence:
      flower_count: 50
      width: 34
      height: 50
      length: 60
      open_range: [0.45, 0.85]
      bud_color: "#33261e"
      core_color: "#2c221c"
      flower_size: 32
    flower:
      accent_color: "#3c2c22"
      parts:
        - form: cup
          count: 4
          notch: 0.5
          path: [[0, 0.05], [0.2, 0.17], [0.45, 0.12]]
          color: accent
        - origin: [0.42, 0.05]
          count: 4
          length: 0.2
          width: 0.6
          apex: 1
          color: "#d8c8a0"
          min_size: 40
        - form: stamens
          origin: [0.3, 0]
          count: 4
          length: 0.8
          inclination: 24
          width: 1.1
          color: "#f6eeb4"
          base_color: "#f4f0d8"
  Plantago lanceolata:
    habit:
      shoots: [[0, 750], [-110, 660], [120, 570]]
      basal_leaf_size: 400
      basal_spread: 42
      basal_leaf_count: 8
    leaf: {width_ratio: 0.17}
    inflorescence:
      flower_count: 80
      width: 24
      height: 100
      length: 90
      open_range: [0.5, 0.75]
      bud_color: "#74583c"
      core_color: "#4c3c2c"
      flower_size: 28
    flower:
      accent_color: "#6c5438"
      parts:
        - form: cup
          count: 4
          notch: 0.5
          path: [[0, 0.05], [0.2, 0.17], [0.45, 0.12]]
          color: accent
        - form: stamens
          origin: [0.3, 0]
          count: 4
          length: 1.05
          inclination: 24
          width: 1.5
          color: "#e8d898"
          base_color: "#d8d0b0"
  Plantago major:
    habit:
      shoots: [[0, 640], [-100, 560], [105, 490]]
      basal_leaf_size: 280
      basal_leaf_count: 7
      basal_spread: 66
    basal_leaf: {petiole_ratio: 0.38, width_ratio: 0.7}
    inflorescence:
      flower_count: 170
      width: 15
      height: 340
      length: 350
      open_range: [0.3, 0.55]
      bud_color: "#8ca458"
      core_color: "#708c48"
      flower_size: 19
    flower:
      accent_color: "#8ca458"
      parts:
        - form: cup
          count: 4
          notch: 0.5
          path: [[0, 0.05], [0.2, 0.17], [0.45, 0.12]]
          color: accent
        - origin: [0.42, 0.05]
          count: 4
          length: 0.2
          width: 0.6
          apex: 1
          color: "#d8c8a0"
          min_size: 40
        - form: stamens
          origin: [0.3, 0]
          count: 4
          length: 0.45
          inclination: 24
          color: "#94688c"
          base_color: "#f4f0d8"
    fruit: {seeds_per_chamber: 4}
  Plantago media:
    habit:
      shoots: [[0, 660], [-110, 550]]
      basal_leaf_size: 220
      basal_spread: 86
      basal_leaf_count: 8
    leaf: {color: "#7c9c6c"}
    basal_leaf: {petiole_ratio: 0.06, width_ratio: 0.6}
    inflorescence:
      flower_count: 110
      width: 20
      height: 140
      length: 150
      open_range: [0.2, 1]
      bud_color: "#a8b484"
      core_color: "#c4bca8"
      flower_size: 30
    flower:
      accent_color: "#dcdcc4"
      parts:
        - form: cup
          count: 4
          notch: 0.5
          path: [[0, 0.05], [0.2, 0.17], [0.45, 0.12]]
          color: accent
        - origin: [0.42, 0.05]
          count: 4
          length: 0.2
          width: 0.6
          apex: 1
          color: "#d8c8a0"
          min_size: 40
        - form: stamens
          origin: [0.3, 0]
          count: 4
          length: 0.95
          inclination: 26
          width: 1
          color: "#f8ecf4"
          base_color: "#d890c8"
    fruit: {seeds_per_chamber: 2}
  Veronica arvensis:
    tints: {blue: "#5c88e4"}
    habit:
      type: clump
      shoots: [[0, 640], [-150, 500], [150, 410]]
      shoot_curve: 2.5
      node_count: 3
      leaf_size: 78
      upper_leaf_scale: 0.9
    inflorescence:
      type: bracteate_raceme
      frontality: 2.5
      pedicel_ratio: 0.4
      bract_sizes: [52, 30]
      flower_count: 14
      length: 270
      has_leafy_bracts: true
      fruit_share: 0.45
      flower_size: 25
    flower: {sepal_length: 0.6}
    fruit: {seed_form: flat, seed_color: "#b8945c"}
  Veronica beccabunga:
    tints: {blue: "#486cdc"}
    stem: {radius: 5.5, color: "#98a064"}
    habit:
      type: leafy_shoots
      posture: ascending
      node_count: 5
      leaf_size: 120
      flowering_range: [0.6, 0.9]
      is_paired: true
      stalk_length: 50
      stalk_inclination: 48
      is_rooting: true
    leaf: {width_ratio: 0.65}
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.5
      bract_sizes: [16, 10]
      flower_count: 10
      length: 95
      flower_size: 31
    fruit:
      type: capsule
      width_ratio: 0.95
      opening: closed
      valve_count: 2
      color: "#b4b468"
      beak_ratio: 0.4
      calyx_ratio: 0.8
  Veronica bellidioides:
    tints: {blue: "#5c58b8"}
    habit:
      type: clump
      shoots: [[0, 660], [-130, 520]]
      node_count: 2
      leaf_range: [0.35, 0.75]
      leaf_size: 75
      basal_leaf_count: 9
      basal_leaf_size: 160
    leaf: {color: "#7c9870"}
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.35
      bract_sizes: [16, 10]
      flower_count: 7
      length: 50
      bud_share: 0
      flower_size: 39
    flower: {eye_color: light}
    fruit: {type: capsule, width_ratio: 0.72, opening: closed, valve_count: 2, color: "#a4a468", beak_ratio: 0.4, seed_form: flat, seed_color: "#b8945c"}
  Veronica chamaedrys:
    tints: {blue: "#4c7ce8"}
    views: {insets: [flower, stem_node]}
    habit:
      type: leafy_shoots
      posture: erect
      node_count: 5
      leaf_size: 125
      upper_leaf_scale: 0.8
      flowering_range: [0.7, 0.9]
      is_paired: true
      stalk_length: 110
      stalk_inclination: 36
    leaf: {tooth_count: 8, tooth_depth: 0.07, petiole_ratio: 0}
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.5
      bract_sizes: [16, 10]
      flower_count: 8
      length: 180
      flower_size: 51
    fruit: {seed_form: flat, seed_color: "#b8945c"}
  Veronica filiformis:
    tints: {blue: "#98a8ec"}
    stem: {radius: 1.7}
    views: {flower: [flower, flower_oblique, leaf], fruit: [fruit, seed]}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 9
      leaf_size: 52
      upper_leaf_scale: 0.9
      flowering_range: [0.3, 0.9]
      flowers_per_axil: 1
      flower_size: 58
      stalk_length: 130
      stalk_inclination: 24
      is_rooting: true
    leaf: {tooth_count: 5, petiole_ratio: 0.2}
    flower: {lower_color: pale}
    fruit: {seed_form: flat, seed_color: "#b8945c"}
  Veronica fruticans:
    tints: {blue: "#3450d0"}
    stem: {color: "#8a7858"}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 6
      leaf_size: 62
      upper_leaf_scale: 1
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.5
      bract_sizes: [16, 10]
      flower_count: 4
      length: 70
      bud_share: 0.1
      flower_size: 58
    flower:
      parts:
        - origin: [0.2, 0.055]
          count: 8
          length: 0.09
          width: 1.2
          inclination: 78
          color: "#b8245c"
    fruit: {type: capsule, width_ratio: 0.6, valve_count: 2, calyx_ratio: 0.75, seed_form: flat, seed_color: "#b8945c"}
  Veronica hederifolia:
    tints: {purple: "#c4b4e8"}
    views: {flower: [flower, flower_oblique, leaf], fruit: [fruit, seed]}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 6
      leaf_size: 110
      flowering_range: [0.3, 1]
      flowers_per_axil: 1
      flower_size: 40
      stalk_length: 60
    leaf: {lobe_count: 5, lobe_depth: 0.32, lobe_exponent: 0.55, spread: 125, petiole_ratio: 0.35}
    flower: {sepal_length: 0.58, sepal_width: 0.55}
    fruit: {type: capsule, width_ratio: 1.2, opening: closed, valve_count: 2, color: "#b4b468", calyx_ratio: 1.1, seeds_per_chamber: 2, seed_form: round}
  Veronica officinalis:
    tints: {purple: "#bca8e4"}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 5
      leaf_size: 110
      flowering_range: [0.7, 0.9]
      stalk_length: 60
      stalk_inclination: 12
      is_rooting: true
    leaf: {color: "#789a6c"}
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.25
      bract_sizes: [16, 10]
      flower_count: 20
      length: 170
      bud_share: 0.3
      flower_size: 25
    fruit: {seed_form: flat, seed_color: "#b8945c"}
  Veronica persica:
    tints: {blue: "#6490ec"}
    views: {insets: [flower, fruit], flower: [flower, flower_oblique, leaf], fruit: [fruit, seed]}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 7
      leaf_size: 88
      flowering_range: [0.3, 1]
      flowers_per_axil: 1
      flower_size: 60
      stalk_length: 88
      fruit_count: 2
    leaf: {tooth_count: 7, tooth_depth: 0.06, width_ratio: 0.8, petiole_ratio: 0.14}
    flower: {lower_color: pale}
    fruit:
      size_ratio: 0.6
      parts:
        - form: shell
          azimuths: [-90, 90]
          path: [[0, 0], [0.35, 0.25], [0.68, 0.55]]
          radii: [0.02, 0.2, 0.26, 0.18, 0]
          flattening: 0.4
          color: "#b4b468"
        - {form: shell, path: [[0.4, 0], [0.95, 0]], radii: [0.008, 0.008], color: "#8a6c44"}
        - count: 4
          azimuths: [45]
          length: 0.7
          width: 0.35
          inclination: 68
          apex: 1
          color: stem
  Veronica serpyllifolia:
    tints: {white: "#f0f0fc"}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 4
      leaf_size: 66
      upper_leaf_scale: 0.9
      runner_leaf_size: 45
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.5
      bract_sizes: [32, 16]
      flower_count: 12
      length: 210
      has_leafy_bracts: true
      fruit_share: 0.25
      flower_size: 30
    flower: {vein_color: "#4c48b8"}
    fruit: {seed_form: flat, seed_color: "#b8945c"}
  Veronica urticifolia:
    tints: {pink: "#ecc4dc"}
    habit:
      type: leafy_shoots
      posture: erect
      node_count: 5
      leaf_size: 205
      upper_leaf_scale: 0.65
      flowering_range: [0.7, 1]
      is_paired: true
      stalk_length: 70
      stalk_inclination: 34
    leaf: {petiole_ratio: 0, tooth_count: 15, tooth_depth: 0.05}
    inflorescence:
      type: bracteate_raceme
      frontality: 1.5
      pedicel_ratio: 0.8
      bract_sizes: [16, 10]
      flower_count: 11
      length: 150
      flower_size: 33
    fruit: {seed_form: flat, seed_color: "#b8945c"}
