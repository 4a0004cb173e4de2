family:
  habit: {type: clump, shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 3, leaf_size: 150, upper_leaf_scale: 0.7, leaf_range: [0.3, 0.88], branch_count: 0, basal_leaf_count: 3, basal_leaf_size: 240, basal_spread: 66, shoot_curve: 2}
  stem: {radius: 2.6}
  inflorescence: {type: cyme, flower_count: 5, length: 130, fruit_count: 1}
  flower: {petal_width: 0.8, sepal_length: 0.3, anther_color: "#7f6aa8"}
  views: {insets: [flower, leaf], fruit: [fruit, fruiting_branch]}
genera:
  Geranium:
    views: {fruit: [fruit, fruiting_branch, leaf]}
species:
  Erodium cicutarium:
    habit: {node_count: 2, leaf_size: 130, basal_leaf_count: 8, basal_leaf_size: 220, basal_spread: 84}
    leaf: {pair_count: 6, leaflet_lobe_count: 4, width_ratio: 0.62, leaflet_ratio: 0.17, petiole_ratio: 0.12}
    stem: {color: "#a07c68"}
    inflorescence: {type: umbel, flower_count: 5, flower_size: 46, length: 140}
    flower: {petal_width: 0.55}
    tints: {pink: "#e285c4"}
    fruit: {beak_ratio: 6, size_ratio: 1.8}
    views: {insets: [fruit, leaf]}
  Geranium dissectum:
    leaf: {segment_count: 5, segment_width: 0.09, cleft_angle: 25, lobe_count: 1, lobe_depth: 0.7, spread: 135}
    inflorescence: {flower_size: 40, length: 80}
    flower: {sepal_length: 0.48, petal_notch: 0.18}
    tints: {purple: "#d04a9f"}
    habit: {leaf_size: 125, basal_leaf_size: 210, basal_leaf_count: 2}
    fruit: {surface: bristly}
  Geranium molle:
    leaf: {type: palmately_lobed, lobe_count: 7, lobe_depth: 0.55, lobe_exponent: 0.5, spread: 172, tooth_count: 21, tooth_depth: 0.055, color: "#82a470"}
    habit: {leaf_size: 115, basal_leaf_size: 215}
    stem: {hair_scale: 1.6}
    inflorescence: {flower_size: 51, length: 100}
    flower: {petal_notch: 0.3}
    tints: {pink: "#e478bc"}
    fruit: {surface: wrinkled}
  Geranium pratense:
    habit: {shoots: [[0, 760]], branch_count: 2, node_count: 2, leaf_size: 175, basal_leaf_count: 2, basal_leaf_size: 310, basal_spread: 50, leaf_range: [0.4, 0.8], branch_reach: 160}
    leaf: {segment_count: 7, segment_width: 0.15, cleft_angle: 0, lobe_count: 3, lobe_depth: 0.7, spread: 135, color: "#5a8a4c"}
    stem: {radius: 3.6}
    inflorescence: {flower_size: 136, length: 170, flower_count: 4}
    flower: {petal_width: 0.95, vein_color: "#d8d4f4", anther_color: "#3f3560"}
    tints: {blue: "#8484e0"}
    fruit: {surface: bristly}
  Geranium pusillum:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], leaf_size: 105, basal_leaf_size: 200}
    leaf: {segment_count: 7, segment_width: 0.26, cleft_angle: 0, lobe_count: 1, lobe_depth: 0.55, lobe_exponent: 0.6, spread: 140}
    inflorescence: {flower_size: 31, length: 80, flower_count: 6}
    flower: {petal_notch: 0.18, petal_width: 0.5, sepal_length: 0.42}
    tints: {purple: "#cbaade"}
    fruit: {surface: bristly}
  Geranium pyrenaicum:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], leaf_size: 130, basal_leaf_size: 260}
    leaf: {type: palmately_lobed, lobe_count: 7, lobe_depth: 0.52, lobe_exponent: 0.5, spread: 168, tooth_count: 21, tooth_depth: 0.05}
    inflorescence: {flower_size: 76, length: 190, flower_count: 5}
    flower: {petal_notch: 0.3, sepal_length: 0.24}
    tints: {purple: "#b866cc"}
  Geranium robertianum:
    leaf: {type: multiply_divided, pair_counts: [1, 2], lobe_count: 3, lobe_depth: 0.6, lobe_exponent: 0.6, segment_width: 0.62, petiole_ratio: 0.3, color: "#5c8a48"}
    habit: {leaf_size: 175, basal_leaf_count: 2, node_count: 2}
    stem: {color: "#b04e4a", hair_scale: 1.3}
    inflorescence: {flower_size: 63, flower_count: 4}
    flower: {petal_width: 0.58, petal_widest_at: 0.72, vein_color: "#fbe4f0", anther_color: "#e07a3a", sepal_color: "#96584c"}
    tints: {pink: "#e474b0"}
    fruit: {surface: wrinkled}
  Geranium rotundifolium:
    leaf: {lobe_count: 7, lobe_depth: 0.3, lobe_exponent: 0.5, spread: 168, tooth_depth: 0.07}
    habit: {leaf_size: 130}
    inflorescence: {flower_size: 40, length: 90}
    flower: {petal_width: 0.58, petal_notch: 0, center_color: "#fbf0f4"}
    tints: {pink: "#ea9cc8"}
    fruit: {surface: bristly}
  Geranium sanguineum:
    habit: {node_count: 3, leaf_size: 115, upper_leaf_scale: 0.9, basal_leaf_count: 0}
    leaf: {segment_count: 5, segment_width: 0.12, cleft_angle: 24, lobe_count: 0, spread: 135, color: "#4a7f48"}
    stem: {hair_scale: 1.4}
    inflorescence: {type: solitary, flower_size: 122, length: 130}
    flower: {petal_width: 1, petal_notch: 0.08}
    tints: {purple: "#d03590"}
    views: {fruit: [fruit, leaf]}
  Geranium sylvaticum:
    habit: {shoots: [[0, 760]], branch_count: 2, leaf_size: 190, basal_leaf_count: 2, basal_leaf_size: 300, basal_spread: 50, node_count: 2, leaf_range: [0.4, 0.8], branch_reach: 160}
    leaf: {type: palmately_lobed, lobe_count: 7, lobe_depth: 0.72, lobe_exponent: 0.9, spread: 165, tooth_count: 28, tooth_depth: 0.13}
    stem: {radius: 3.6}
    inflorescence: {flower_size: 86, flower_count: 8, length: 180}
    flower: {petal_width: 0.9, center_color: "#f8f0f8"}
    tints: {purple: "#ae5cc6"}
    fruit: {surface: bristly}
