family:
  habit: {type: clump, shoots: [[0, 620], [-140, 500], [145, 420]], branch_count: 0, node_count: 3, leaf_size: 55}
  stem: {radius: 2.2}
  flower: {petal_width: 0.55, petal_widest_at: 0.55, ovary_size: 0.2, stamen_length: 0.27, stamen_spread: 58}
  fruit: {opening: closed, valve_count: 2}
genera:
  Chrysosplenium:
    fruit: {has_two_beaks: true, beak_ratio: 0.2, is_unilocular: true}
    views: {flower: [inflorescence, flower]}
  Saxifraga:
    fruit: {has_two_beaks: true, beak_ratio: 0.42, calyx_ratio: 0.4}
    views: {fruit: [fruit, fruiting_branch, leaf]}
species:
  Chrysosplenium alternifolium:
    habit: {shoots: [[0, 500], [-125, 410], [130, 350]], node_count: 1, leaf_size: 95, leaf_range: [0.55, 0.55], basal_leaf_count: 5, basal_leaf_size: 170}
    leaf: {tooth_count: 7, tooth_depth: 0.12}
    stem: {radius: 3, color: "#a9bc74"}
    inflorescence: {type: bracted_cluster, flower_count: 9, flower_size: 24, packing: 0.55, view_tilt: 55, bract_count: 6, bract_length: 88, bract_inclination: 88, leaf_tint: "#a9c24c", bract_variation: 0.2}
    flower: {type: small, lobe_count: 4, petal_width: 1, petal_inclination: 72, stamen_length: 0.16, ovary_size: 0.3}
    tints: {yellow: "#f0dc30"}
    views: {insets: [inflorescence, basal_leaf]}
  Saxifraga aizoides:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 13, leaf_size: 54, upper_leaf_scale: 0.8, shoot_curve: 4, leaf_range: [0.04, 0.95], leaf_divergence: 137.5}
    leaf: {type: succulent, width_ratio: 0.2, color: "#7aa54e"}
    inflorescence: {type: cyme, flower_count: 4, flower_size: 44, length: 100}
    flower: {petal_width: 0.36, sepal_length: 0.36, sepal_width: 0.6, spot_color: "#d8601c", anther_color: "#dd6a22", ovary_color: "#e0b038"}
    views: {insets: [flower, stem_node]}
  Saxifraga androsacea:
    habit: {type: tight_rosettes, shoots: [[0, 500], [-125, 410], [130, 350]], node_count: 1, leaf_range: [0.5, 0.5], basal_leaf_count: 16, basal_leaf_size: 100, basal_spread: 80, leaf_size: 55, branch_count: 0}
    leaf: {width_ratio: 0.32}
    inflorescence: {type: cyme, flower_count: 2, flower_size: 49, length: 70}
    flower: {petal_width: 0.68}
  Saxifraga bryoides:
    habit: {type: cushion, shoot_count: 5, stalk_length: 330, leaf_scale: 0.95, rosette_count: 70}
    leaf: {width_ratio: 0.15}
    stem: {color: "#a07860"}
    inflorescence: {flower_size: 74}
    flower: {spot_color: "#e8922a", center_color: "#f2dc70"}
    views: {insets: [flower, tight_rosette], fruit: [fruit, seed, tight_rosette], leaf: [leaf, tight_rosette]}
  Saxifraga caesia:
    habit: {type: cushion, shoot_count: 5, stalk_length: 420, leaf_scale: 0.85, rosette_count: 70}
    leaf: {color: "#94b0a8"}
    inflorescence: {flower_count: 8, flower_size: 49, length: 160}
    flower: {petal_width: 0.8}
    views: {insets: [flower, tight_rosette], leaf: [leaf, tight_rosette]}
  Saxifraga granulata:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 2, leaf_size: 95, basal_leaf_count: 5, basal_leaf_size: 200}
    leaf: {tooth_count: 5, tooth_depth: 0.17}
    stem: {radius: 2.8}
    inflorescence: {type: cyme, flower_count: 5, flower_size: 88, length: 190}
    flower: {petal_inclination: 48, petal_widest_at: 0.7, vein_color: "#8fa870", stamen_length: 0.18}
    views: {insets: [flower, basal_leaf]}
  Saxifraga oppositifolia:
    habit: {type: cushion, shoot_count: 1, sessile_flower_count: 12, flower_size: 66, leaf_scale: 0.85, rosette_count: 70, is_decussate: true}
    leaf: {color: "#557a5c"}
    flower: {petal_inclination: 52, petal_width: 0.66, anther_color: "#5a4468", ovary_color: "#a84a78"}
    tints: {pink: "#cf58ac"}
    views: {insets: [flower, decussate_shoot], fruit: [fruit, seed, decussate_shoot], leaf: [decussate_shoot, leaf], flower: [flower, flower_side, decussate_shoot]}
  Saxifraga paniculata:
    habit: {type: tight_rosettes, shoots: [[0, 760]], node_count: 5, leaf_size: 48, leaf_inclination: 25, basal_leaf_count: 30, basal_leaf_size: 118, basal_spread: 80, branch_count: 0}
    leaf: {width_ratio: 0.3, color: "#86a898", margin_color: "#f0f2ea", tooth_count: 14}
    stem: {color: "#a3846a", radius: 3}
    inflorescence: {flower_count: 15, flower_size: 53, length: 250}
    flower: {petal_width: 0.75, spot_color: "#b84a58"}
    views: {insets: [flower, tight_rosette], leaf: [tight_rosette, leaf]}
  Saxifraga rotundifolia:
    habit: {shoots: [[0, 760]], node_count: 2, leaf_size: 125, basal_leaf_count: 5, basal_leaf_size: 240, basal_spread: 62}
    leaf: {tooth_count: 10, tooth_depth: 0.09}
    stem: {radius: 3}
    inflorescence: {flower_count: 26, flower_size: 50, length: 320, pedicel_ratio: 0.9}
    flower: {petal_width: 0.36, spot_color: "#c83a4a", center_color: "#f2dc70", anther_color: "#f2ead8", ovary_color: "#eef0d8"}
  Saxifraga stellaris:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 0, basal_leaf_count: 12, basal_leaf_size: 135, basal_spread: 84}
    leaf: {tooth_count: 4, tooth_depth: 0.1, tooth_start: 0.55, width_ratio: 0.48, widest_at: 0.74}
    inflorescence: {type: cyme, flower_count: 7, flower_size: 52, length: 220}
    flower: {petal_width: 0.38, petal_widest_at: 0.4, center_color: "#ecd23c", anther_color: "#e08a70", ovary_color: "#e8b8b0", spot_color: "#fbf3c8"}
