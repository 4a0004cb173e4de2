genera:
  Sambucus:
    habit: {twig_color: "#a09478", fruit_count: 26, fruit_size: 17, leaf_size: 290}
    leaf: {pair_count: 2, tooth_count: 18, tooth_depth: 0.03, leaflet_ratio: 0.48}
    flower: {petal_inclination: 82, anther_color: "#e9dc8c", stamen_length: 0.3, stamen_spread: 65}
    views: {fruit: [fruiting_twig, fruit, seed]}
    fruit: {chamber_count: 3}
  Viburnum:
    views: {fruit: [fruiting_twig, fruit, seed], flower: [inflorescence, flower, leaf]}
species:
  Adoxa moschatellina:
    habit: {height: 600, node_count: 1, leaf_range: [0.62, 0.62], leaf_scale: 0.9, basal_leaf_count: 3, basal_leaf_scale: 2.2, basal_spread: 42}
    leaf: {division: trifoliate, leaflet_lobe_count: 1, petiole_ratio: 0.25, terminal_stalk: 0.2}
    basal_leaf: {division: multiply_divided, pair_counts: [1, 1], lobe_count: 1, lobe_exponent: 0.5, lobe_depth: 0.5, segment_width: 0.85, petiole_ratio: 0.52}
    inflorescence: {flower_count: 5, flower_size: 40, bract_ratio: 0}
    flower: {petal_inclination: 84, petal_width: 0.9}
    views: {insets: [inflorescence, basal_leaf]}
    fruit: {chamber_count: 5}
  Sambucus nigra:
    tints: {white: "#fcf8e2"}
    inflorescence: {flower_count: 95, flower_size: 33, dome: 0.1, length: 130}
    leaf: {width_ratio: 0.52, apex_exponent: 1.15, tooth_depth: 0.045}
  Sambucus racemosa:
    tints: {yellow: "#dcdc8c"}
    leaf: {width_ratio: 0.32}
    inflorescence: {flower_count: 85, flower_size: 24, length: 190, width_ratio: 0.65}
  Viburnum lantana:
    habit: {twig_color: "#a59470", fruit_count: 10, fruit_size: 24, leaf_size: 235}
    leaf: {width_ratio: 0.64, vein_count: 9, tooth_count: 40, tooth_depth: 0.012, petiole_ratio: 0.12}
    inflorescence: {flower_count: 60, flower_size: 30, dome: 0.55, length: 140}
    fruit: {width_ratio: 0.75}
    views: {insets: [winter_twig, leaf_underside]}
  Viburnum opulus:
    habit: {fruit_count: 9, fruit_size: 27, leaf_size: 235, leaf_spacing: 0.8}
    leaf: {type: traced, petiole_ratio: 0.2, tooth_count: 11, tooth_depth: 0.055, tooth_start: 0.15, vein_tips: [5], outline: [[0, 0], [0.2, -0.02], [0.38, 0.1], [0.48, 0.3], [0.55, 0.52], [0.59, 0.78], [0.39, 0.67], [0.2, 0.54], [0.23, 0.7], [0.14, 0.87], [0, 1.06]]}
    inflorescence: {type: radiant_corymb, flower_count: 44, flower_size: 25, length: 160, dome: 0.1}
