family:
  stem: {radius: 3.4}
  habit: {type: clump, shoots: [[0, 670]], branch_count: 0}
  fruit: {has_calyx: false}
genera:
  Aconitum:
    stem: {radius: 5}
    views: {insets: [flower_oblique, leaf]}
    habit:
      node_count: 4
      leaf_size: 210
      upper_leaf_scale: 0.7
      basal_leaf_count: 0
      leaf_range: [0.15, 0.85]
    inflorescence:
      type: bracteate_raceme
      flower_count: 13
      length: 320
      pedicel_ratio: 0.4
      flower_inclination: 88
      bud_share: 0.2
    flower: {type: assembled, display_direction: [1, 0.05, 0.45], bud_elongation: 1.4}
    fruit: {follicle_count: 3}
  Actaea:
    views: {insets: [fruiting_branch, flower], flower: [inflorescence, flower]}
    habit:
      shoots: [[0, 640]]
      node_count: 2
      leaf_range: [0.35, 0.7]
      leaf_size: 310
      upper_leaf_scale: 0.8
      basal_leaf_count: 0
    leaf:
      pair_counts: [1, 2]
      lobe_count: 0
      segment_width: 0.6
      tooth_count: 9
      tooth_depth: 0.05
    inflorescence:
      type: bracteate_raceme
      flower_count: 20
      length: 110
      pedicel_ratio: 0.7
      bud_share: 0
    flower:
      type: assembled
      display_direction: [0.2, 0.6, 1]
      parts:
        - {count: 4, length: 0.3, width: 0.5}
        - form: stamens
          count: 24
          length: 0.5
          inclination: 70
          color: "#fbf8e4"
          base_color: "#ffffff"
        - {form: shell, path: [[0, 0], [0.25, 0]], radii: [0.02, 0.08, 0.07, 0], color: "#dce4b4"}
    fruit: {is_pendent: false, size_ratio: 0.5, chamber_count: 1, seeds_per_chamber: 10}
  Anemone:
    stem: {radius: 2.8, color: "#94905c"}
    views: {leaf: [leaf, leaf_underside, underground_organ], fruit: [fruit, seed, leaf]}
    habit:
      shoots: [[-50, 620], [140, 400]]
      node_count: 0
      leaves_per_whorl: 3
      leaf_range: [0.92, 0.92]
      leaf_size: 200
      basal_leaf_count: 0
      side_shoot_scale: 0.85
    leaf: {segment_count: 3, spread: 52, segment_width: 0.2, lobe_count: 2, cleft_angle: 20}
    inflorescence: {type: solitary, length: 190}
    flower: {stamen_length: 0.17}
    fruit: {achene_count: 18, beak_ratio: 0.4}
  Aquilegia:
    tints: {blue: "#5450bc"}
    habit:
      node_count: 2
      leaf_range: [0.4, 0.85]
      leaf_size: 130
      basal_leaf_count: 3
      basal_leaf_size: 280
      basal_spread: 60
    leaf:
      pair_counts: [1, 1]
      lobe_count: 1
      lobe_exponent: 0.5
      segment_width: 0.95
      lobe_depth: 0.35
      color: "#7ca484"
    inflorescence: {type: cyme, flower_count: 3, length: 270}
    flower:
      type: assembled
      display_direction: [0.3, -1, 0.3]
      parts:
        - count: 5
          azimuths: [36]
          origin: [0.26, 0.06]
          length: 0.6
          width: 0.5
          widest_at: 0.4
          apex: 1.1
          inclination: 72
        - form: shell
          count: 5
          path: [[0.6, 0.17], [0.3, 0.14], [0, 0.17], [-0.18, 0.16], [-0.22, 0.08], [-0.14, 0.05]]
          radii: [0.115, 0.085, 0.045, 0.025, 0.02, 0.025]
          base_color: light
        - form: stamens
          origin: [0.45, 0]
          count: 12
          length: 0.28
          inclination: 12
          width: 0.3
          color: "#f0d860"
        - {form: shell, path: [[0, 0], [0.3, 0]], radii: [0.015, 0.015], color: stem}
  Caltha:
    tints: {yellow: "#f9c814"}
    stem: {radius: 5.5}
    views: {insets: [flower, fruit]}
    habit:
      shoots: [[30, 660], [-140, 500]]
      shoot_curve: 3
      node_count: 2
      leaf_range: [0.5, 0.95]
      leaf_size: 140
      upper_leaf_scale: 0.75
      basal_leaf_count: 3
      basal_leaf_size: 270
    leaf: {petiole_ratio: 0.15, tooth_count: 22, tooth_depth: 0.02}
    basal_leaf: {petiole_ratio: 0.5}
    inflorescence: {type: cyme, flower_count: 3, length: 150}
    flower: {petal_gloss: 0.5, petal_width: 0.88}
    fruit: {spread: 48}
  Clematis:
    tints: {white: "#fbf8e0"}
    stem: {color: "#8c7850"}
    views: {insets: [flower, fruit]}
    habit:
      type: leafy_shoots
      posture: twining
      node_count: 4
      leaf_size: 220
      flowering_range: [0.35, 1]
      stalk_length: 80
      stalk_inclination: 60
      fruit_count: 1
    leaf: {pair_count: 2, leaflet_ratio: 0.36, petiole_ratio: 0.25}
    inflorescence: {type: cyme, flower_count: 6, length: 100}
    flower:
      petal_width: 0.36
      stamen_length: 0.36
      stamen_spread: 60
      anther_color: "#f0e8b0"
      petal_inclination: 88
    fruit: {size_ratio: 1.3, color: "#b09c78"}
  Consolida:
    tints: {blue: "#5048c8"}
    stem: {radius: 2.6}
    views: {insets: [sessile_flower, leaf]}
    habit: {node_count: 5, leaf_size: 140, branch_count: 2, basal_leaf_count: 0}
    leaf: {pair_counts: [2, 1, 1]}
    inflorescence:
      type: bracteate_raceme
      flower_count: 5
      length: 200
      pedicel_ratio: 0.8
      frontality: 0.5
    flower:
      type: assembled
      display_direction: [-0.9, 0.05, 0.8]
      parts:
        - {count: 5, length: 0.44, width: 0.66, inclination: 66, apex: 0.7}
        - {origin: [0.08, 0], length: 0.26, lobe_count: 3, inclination: 35, color: pale}
        - form: shell
          path: [[0, 0.06], [-0.4, 0.15], [-0.8, 0.32]]
          radii: [0.065, 0.04, 0.025, 0.005]
          color: light
    fruit: {follicle_count: 1}
  Helleborus:
    tints: {green: "#bcd484"}
    stem: {radius: 7, color: "#a8c078"}
    habit:
      node_count: 4
      leaf_range: [0.35, 0.85]
      leaf_size: 260
      upper_leaf_scale: 0.9
      basal_leaf_count: 0
      leaf_inclination: 68
    leaf: {leaflet_count: 9, width_ratio: 0.14, spread: 125, color: "#345c3c", petiole_ratio: 0.42}
    inflorescence: {type: cyme, flower_count: 11, length: 240}
    flower:
      type: assembled
      display_direction: [0.3, -1, 0.45]
      parts:
        - form: cup
          count: 5
          notch: 0.05
          path: [[0, 0.03], [0.12, 0.24], [0.45, 0.38], [0.8, 0.34]]
        - {form: shell, path: [[0.74, 0], [0.8, 0]], radii: [0.365, 0.352], color: "#a04c58"}
        - form: stamens
          origin: [0.2, 0]
          count: 16
          length: 0.5
          inclination: 16
          width: 0.35
          color: "#f0e8b0"
    fruit: {follicle_count: 3}
  Hepatica:
    tints: {blue: "#7078dc"}
    stem: {radius: 2.4, color: "#8c6c5c"}
    habit:
      shoots: [[0, 620], [-140, 520], [140, 470]]
      node_count: 0
      basal_leaf_count: 4
      basal_leaf_size: 290
      basal_spread: 70
    leaf: {lobe_count: 3, lobe_depth: 0.5, lobe_exponent: 1.05, spread: 150, color: "#4c7848"}
    flower: {petal_width: 0.52, anther_color: "#fbf8f0"}
    fruit: {achene_count: 14}
  Pulsatilla:
    stem: {radius: 5}
    views: {insets: [flower, fruit], leaf: [basal_leaf, stem_leaf]}
    habit:
      shoots: [[0, 620]]
      node_count: 0
      leaves_per_whorl: 3
      leaf_range: [0.9, 0.9]
      leaf_size: 160
      basal_leaf_count: 3
      basal_leaf_size: 270
      basal_spread: 62
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 250
      flower_inclination: 18
      frontality: 0.9
      involucre_count: 3
      involucre_size: 170
    fruit: {color: "#b0a488", achene_count: 44, beak_ratio: 6}
  Ranunculus:
    tints: {yellow: "#f9d21c"}
    views: {insets: [flower_side, basal_leaf], flower: [flower, flower_side, leaf]}
    habit:
      node_count: 2
      leaf_range: [0.4, 0.85]
      leaf_size: 140
      upper_leaf_scale: 0.7
      basal_leaf_count: 4
      basal_leaf_size: 260
      basal_spread: 60
    inflorescence: {flower_count: 5, length: 260}
    flower: {petal_gloss: 0.55, petal_inclination: 70, petal_bend: -12, petal_width: 0.95}
  Thalictrum:
    tints: {purple: "#c49cdc"}
    stem: {radius: 4.6}
    views: {flower: [inflorescence, flower]}
    habit:
      node_count: 3
      leaf_size: 260
      upper_leaf_scale: 0.65
      basal_leaf_count: 0
      leaf_range: [0.15, 0.7]
    leaf:
      pair_counts: [2, 1]
      lobe_count: 1
      lobe_exponent: 0.5
      segment_width: 0.9
      lobe_depth: 0.3
    inflorescence: {type: corymb, flower_count: 34, length: 190, dome: 0.7}
    flower:
      type: assembled
      display_direction: [0.2, 1, 0.5]
      bud_elongation: 1.1
      parts:
        - form: stamens
          count: 34
          length: 0.55
          inclination: 85
          width: 0.9
          color: flower
          base_color: flower
    fruit: {achene_count: 7, is_pendent: true}
  Trollius:
    tints: {yellow: "#f8dc3c"}
    habit:
      shoots: [[10, 670], [-130, 500]]
      node_count: 2
      leaf_range: [0.35, 0.75]
      leaf_size: 130
      basal_leaf_count: 3
      basal_leaf_size: 270
      basal_spread: 58
    leaf: {segment_width: 0.26, lobe_count: 2, petiole_ratio: 0.05}
    basal_leaf: {petiole_ratio: 0.55}
    flower:
      type: assembled
      display_direction: [0.15, 1, 0.45]
      parts:
        - count: 5
          length: 0.95
          width: 0.72
          inclination: 100
          bend: -150
          cup: 1.3
          vein_opacity: 0.25
        - count: 5
          azimuths: [36]
          origin: [0.04, 0]
          length: 1
          width: 0.62
          inclination: 88
          bend: -178
          cup: 1.3
    fruit: {follicle_count: 14, spread: 24}
species:
  Aconitum lycoctonum:
    tints: {yellow: "#f3ecb0"}
    leaf: {segment_width: 0.3, lobe_count: 2, cleft_angle: 22}
    inflorescence: {flower_count: 10, pedicel_ratio: 0.6, flower_size: 97}
    flower:
      parts:
        - form: shell
          path: [[0.2, 0.1], [0.14, 0.45], [0.1, 0.85]]
          radii: [0.22, 0.13, 0.105, 0.115, 0.11, 0]
          flattening: 0.8
        - origin: [0.04, 0.1]
          azimuths: [-95, 95]
          length: 0.42
          width: 1
          inclination: 14
          bend: -20
          cup: 1.2
        - {origin: [0.04, 0.03], azimuths: [-160, 160], length: 0.38, width: 0.42, inclination: 48}
        - form: stamens
          origin: [0.15, 0]
          count: 14
          length: 0.22
          inclination: 25
          width: 0.25
          color: "#d8d0a0"
          min_size: 60
  Aconitum napellus:
    stem: {tuber_form: spindle}
    tints: {blue: "#5454c8"}
    leaf: {segment_width: 0.08, lobe_count: 1, segment_count: 5, color: "#48784a"}
    inflorescence: {flower_size: 105}
    flower:
      parts:
        - form: shell
          path: [[0.26, 0.1], [0.19, 0.3], [0.14, 0.55]]
          radii: [0.3, 0.25, 0.23, 0.16, 0]
          flattening: 0.7
        - {form: shell, path: [[0.3, 0.24], [0.62, 0.12]], radii: [0.1, 0.06, 0]}
        - origin: [0.04, 0.1]
          azimuths: [-95, 95]
          length: 0.42
          width: 1
          inclination: 14
          bend: -20
          cup: 1.2
        - {origin: [0.04, 0.03], azimuths: [-160, 160], length: 0.38, width: 0.42, inclination: 48}
        - form: stamens
          origin: [0.15, 0]
          count: 14
          length: 0.22
          inclination: 25
          width: 0.25
          color: "#d8d0a0"
          min_size: 60
  Actaea spicata:
    inflorescence: {flower_size: 51}
  Anemone nemorosa:
    leaf: {petiole_ratio: 0.25}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 230
      flower_inclination: 25
      frontality: 1.3
      involucre_count: 3
      involucre_size: 205
      flower_size: 136
    flower: {petal_width: 0.58}
  Anemone ranunculoides:
    leaf: {petiole_ratio: 0.03, segment_width: 0.2}
    inflorescence:
      type: bracteate_raceme
      flower_count: 2
      length: 50
      pedicel_ratio: 1.9
      flower_inclination: 5
      frontality: 1.3
      bud_share: 0
      involucre_count: 3
      involucre_size: 190
      flower_size: 95
    flower: {petal_width: 0.8}
  Aquilegia vulgaris:
    inflorescence: {flower_size: 153}
  Caltha palustris:
    inflorescence: {flower_size: 110}
  Clematis vitalba:
    inflorescence: {flower_size: 81}
  Consolida regalis:
    inflorescence: {flower_size: 84}
  Helleborus foetidus:
    inflorescence: {flower_size: 71}
  Hepatica nobilis:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 92}
  Pulsatilla alpina subsp. alpina:
    views: {fruit: [fruit, seed]}
    habit: {basal_leaf_count: 2}
    leaf: {pair_counts: [3, 2], petiole_ratio: 0.2}
    inflorescence: {flower_size: 195}
    flower: {petal_width: 0.66, petal_inclination: 58}
  Pulsatilla alpina subsp. apiifolia:
    tints: {yellow: "#f6e45c"}
    views: {fruit: [fruit, seed]}
    habit: {basal_leaf_count: 2}
    leaf: {pair_counts: [3, 2], petiole_ratio: 0.2}
    inflorescence: {flower_size: 195}
    flower: {petal_width: 0.66, petal_inclination: 58}
  Pulsatilla vernalis:
    stem: {color: "#a8945c"}
    views: {insets: [flower, basal_leaf], fruit: [fruit, seed]}
    habit:
      shoots: [[0, 440]]
      leaf_size: 100
      basal_leaf_size: 200
      basal_leaf_count: 5
      basal_spread: 82
      leaf_inclination: 25
    leaf:
      type: multiply_divided
      pair_counts: [3, 1]
      segment_width: 0.12
      lobe_count: 0
      color: "#a89458"
      petiole_ratio: 0
      branch_angle: 30
    basal_leaf:
      type: pinnate
      pair_count: 1
      leaflet_lobe_count: 2
      width_ratio: 0.8
      color: "#4c7844"
      petiole_ratio: 0.3
    inflorescence:
      length: 120
      flower_inclination: 60
      frontality: 0.5
      involucre_size: 90
      involucre_inclination: 38
      involucre_count: 3
      flower_size: 137
    flower:
      type: assembled
      display_direction: [0.8, 0.6, 0.55]
      parts:
        - count: 3
          origin: [0, 0.04]
          length: 0.82
          width: 0.55
          inclination: 48
          bend: -38
          cup: 1.2
          apex: 0.8
          widest_at: 0.5
          color: "#c8acd4"
          base_color: "#b09068"
          hair_count: 70
        - count: 3
          azimuths: [60]
          length: 0.8
          width: 0.55
          inclination: 40
          bend: -30
          cup: 1.2
          apex: 0.8
          widest_at: 0.5
        - form: stamens
          origin: [0.1, 0]
          count: 36
          length: 0.34
          inclination: 30
          width: 0.3
          color: "#f2c420"
  Pulsatilla vulgaris:
    tints: {purple: "#7c48b8"}
    views: {fruit: [fruit, seed]}
    habit:
      shoots: [[20, 560], [-140, 400]]
      leaf_size: 100
      basal_leaf_size: 220
      leaf_inclination: 25
    leaf: {pair_counts: [3, 2], segment_width: 0.1, color: "#84a078", petiole_ratio: 0}
    basal_leaf: {petiole_ratio: 0.3}
    inflorescence:
      length: 170
      frontality: 0.6
      involucre_size: 100
      involucre_inclination: 38
      involucre_count: 5
      flower_size: 144
    flower:
      type: assembled
      display_direction: [0.35, 0.9, 0.8]
      parts:
        - count: 6
          origin: [0, 0.03]
          length: 0.8
          width: 0.42
          inclination: 42
          bend: -12
          cup: 1.2
          apex: 0.95
          widest_at: 0.5
          hair_count: 50
        - form: stamens
          origin: [0.1, 0]
          count: 36
          length: 0.34
          inclination: 30
          width: 0.3
          color: "#f2c420"
  Ranunculus aconitifolius:
    habit: {node_count: 3, leaf_size: 190, basal_leaf_count: 2}
    leaf:
      segment_count: 5
      segment_width: 0.42
      cleft_angle: 0
      lobe_count: 0
      tooth_count: 11
      tooth_depth: 0.06
      petiole_ratio: 0.05
    basal_leaf: {petiole_ratio: 0.5}
    inflorescence: {flower_count: 7, flower_size: 82}
    flower: {petal_gloss: 0, petal_width: 0.8}
    fruit: {achene_count: 12}
  Ranunculus acris:
    leaf: {segment_count: 3, spread: 55, segment_width: 0.12}
    basal_leaf: {segment_count: 5, spread: 116, segment_width: 0.17}
    inflorescence: {flower_size: 102}
    fruit: {achene_count: 28, beak_ratio: 0.18}
  Ranunculus alpestris:
    views:
      insets: [flower, basal_leaf]
      fruit: [fruit, seed]
      leaf: [basal_leaf, stem_leaf, stem_node]
    habit:
      shoots: [[0, 560], [-140, 470], [140, 410]]
      node_count: 1
      leaf_range: [0.55, 0.55]
      leaf_size: 60
      basal_leaf_count: 6
      basal_leaf_size: 200
      basal_spread: 72
    leaf:
      division: palmately_divided
      segment_count: 3
      cleft_angle: 0
      lobe_count: 0
      spread: 30
      petiole_ratio: 0
      type: palmately_divided
    basal_leaf:
      type: palmately_lobed
      lobe_count: 5
      lobe_depth: 0.5
      lobe_exponent: 0.5
      petiole_ratio: 0.55
      tooth_count: 14
      tooth_depth: 0.06
      spread: 160
    inflorescence: {flower_count: 1, length: 110, flower_size: 84}
    flower: {petal_gloss: 0}
  Ranunculus auricomus aggr.:
    views: {insets: [basal_leaf, stem_leaf], leaf: [basal_leaf, stem_leaf, stem_node]}
    habit: {leaf_size: 150, basal_leaf_size: 240}
    leaf:
      type: palmately_divided
      segment_count: 7
      spread: 100
      segment_width: 0.09
      cleft_angle: 0
      lobe_count: 0
      petiole_ratio: 0
      margin: entire
      tooth_count: 0
    basal_leaf:
      type: palmately_lobed
      lobe_count: 3
      lobe_depth: 0.2
      lobe_exponent: 0.5
      spread: 165
      petiole_ratio: 0.6
      tooth_count: 26
      tooth_depth: 0.035
    inflorescence: {flower_count: 4, flower_size: 72}
    flower: {petal_width: 0.72}
    fruit: {achene_count: 20, beak_ratio: 0.5, beak_curve: 150}
  Ranunculus bulbosus:
    views: {insets: [flower_side, underground_organ]}
    habit: {basal_leaf_size: 220, leaf_size: 120, shoots: [[0, 610]]}
    leaf: {leaflet_lobe_count: 2, terminal_stalk: 0.25, width_ratio: 0.8}
    inflorescence: {flower_count: 3, flower_size: 93}
    flower: {sepal_length: 0.32}
    fruit: {achene_count: 26, beak_curve: 90}
  Ranunculus ficaria:
    stem: {tuber_form: clustered}
    views: {insets: [flower, leaf], fruit: [fruit, seed]}
    habit:
      shoots: [[0, 500], [-150, 410], [150, 370]]
      shoot_curve: 3
      node_count: 1
      leaf_range: [0.45, 0.45]
      leaf_size: 140
      basal_leaf_count: 5
      basal_leaf_size: 210
      basal_spread: 74
    leaf: {base_lobe: 0.45, width_ratio: 1.05, tooth_depth: 0.012}
    inflorescence: {flower_count: 1, length: 110, flower_size: 94}
    flower: {petal_width: 0.32, many_petal_count: 9, petal_inclination: 78}
    fruit: {achene_count: 13, beak_ratio: 0.05}
  Ranunculus flammula:
    views: {insets: [flower, leaf]}
    habit:
      shoots: [[30, 650], [-140, 490]]
      shoot_curve: 3.5
      node_count: 4
      leaf_range: [0.15, 0.95]
      leaf_size: 190
      leaf_inclination: 34
      basal_leaf_count: 0
    leaf: {width_ratio: 0.15}
    inflorescence: {flower_count: 4, length: 190, flower_size: 59}
    fruit: {achene_count: 36, beak_ratio: 0.08}
  Ranunculus glacialis:
    tints: {white: "#fdf0f0"}
    stem: {color: "#8c6c58", radius: 4.4}
    views: {fruit: [fruit, seed]}
    habit:
      shoots: [[0, 460], [-140, 370], [140, 320]]
      shoot_curve: 3
      node_count: 1
      leaf_range: [0.6, 0.6]
      leaf_size: 90
      basal_leaf_size: 220
      basal_spread: 76
    leaf: {segment_count: 3, spread: 75, segment_width: 0.3, lobe_exponent: 0.55, color: "#547c54"}
    inflorescence: {flower_count: 1, length: 100, flower_size: 101}
    flower: {sepal_color: "#743c2c", sepal_length: 0.36, petal_gloss: 0, petal_width: 1.1}
    fruit: {has_calyx: true, beak_ratio: 0.45, beak_curve: 5, color: "#a89860"}
  Ranunculus kuepferi:
    views: {insets: [flower, leaf], fruit: [fruit, seed]}
    habit:
      shoots: [[0, 680], [-120, 540]]
      node_count: 1
      leaf_range: [0.4, 0.4]
      leaf_size: 150
      leaf_inclination: 20
      basal_leaf_count: 4
      basal_leaf_size: 340
      basal_spread: 32
    leaf: {width_ratio: 0.13}
    inflorescence: {flower_count: 1, length: 110, flower_size: 95}
    flower: {petal_gloss: 0}
    fruit: {elongation: 1.5}
  Ranunculus montanus aggr.:
    tints: {yellow: "#f9c410"}
    views: {insets: [stem_leaf, basal_leaf], fruit: [fruit, seed]}
    habit:
      shoots: [[0, 660], [-130, 520]]
      node_count: 1
      leaf_range: [0.6, 0.6]
      leaf_size: 110
      basal_leaf_size: 220
    leaf:
      segment_count: 5
      spread: 70
      segment_width: 0.13
      cleft_angle: 0
      lobe_count: 0
      petiole_ratio: 0
      tooth_count: 0
    basal_leaf:
      segment_count: 3
      spread: 88
      segment_width: 0.34
      cleft_angle: 27
      lobe_count: 1
      petiole_ratio: 0.55
    inflorescence: {flower_count: 1, length: 120, flower_size: 99}
    fruit: {achene_count: 30, beak_curve: 130}
  Ranunculus platanifolius:
    views: {leaf: [basal_leaf, stem_leaf, stem_node]}
    habit:
      node_count: 3
      leaf_size: 180
      basal_leaf_count: 2
      shoots: [[0, 700]]
      basal_leaf_size: 290
    leaf:
      segment_count: 3
      spread: 50
      segment_width: 0.16
      cleft_angle: 0
      lobe_count: 0
      petiole_ratio: 0
    basal_leaf:
      type: palmately_lobed
      lobe_count: 5
      lobe_depth: 0.72
      lobe_exponent: 1.5
      tooth_count: 34
      tooth_depth: 0.045
      petiole_ratio: 0.5
      spread: 145
    inflorescence: {flower_count: 8, length: 330, flower_size: 93}
    flower: {petal_gloss: 0, petal_width: 0.7}
    fruit: {achene_count: 8, beak_ratio: 0.45, beak_curve: 110}
  Ranunculus repens:
    habit:
      shoots: [[-20, 660]]
      runner_leaf_size: 90
      basal_leaf_size: 250
      basal_leaf_count: 3
      leaf_size: 150
    leaf: {leaflet_lobe_count: 2, terminal_stalk: 0.32, width_ratio: 0.9}
    inflorescence: {flower_count: 3, length: 210, flower_size: 96}
    fruit: {achene_count: 32, beak_ratio: 0.4, beak_curve: 20}
  Ranunculus sceleratus:
    tints: {yellow: "#f6e460"}
    stem: {radius: 7, color: "#9cb86c"}
    views: {insets: [flower, fruit]}
    habit: {node_count: 3, branch_count: 2, basal_leaf_count: 3, basal_leaf_size: 210}
    leaf: {segment_count: 3, spread: 62, segment_width: 0.2, lobe_exponent: 0.55, color: "#84b058"}
    basal_leaf: {segment_width: 0.42, spread: 80}
    inflorescence: {flower_count: 9, length: 190, flower_size: 53}
    flower: {ovary_size: 0.33, petal_width: 0.6, petal_inclination: 85, stamen_length: 0.12}
    fruit: {elongation: 2.2, achene_count: 130, beak_ratio: 0}
  Thalictrum aquilegiifolium:
    inflorescence: {flower_size: 68}
    fruit:
      type: assembled
      is_pendent: true
      size_ratio: 0.9
      seed_form: spindle
      parts:
        - {form: shell, count: 5, path: [[0, 0], [0.25, 0.17], [0.55, 0.27]], radii: [0.006, 0.006], color: stem}
        - {count: 5, origin: [0.5, 0.26], length: 0.55, width: 0.48, widest_at: 0.62, apex: 0.8, inclination: 10, cup: 0, fold: 0.8, color: "#a8a868"}
  Trollius europaeus:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 145}
