family:
  habit: {type: clump, shoots: [[0, 760]], node_count: 3, leaf_size: 240, upper_leaf_scale: 0.6, leaf_range: [0.2, 0.68], basal_leaf_count: 2, basal_leaf_size: 300, basal_spread: 56, branch_count: 2, branch_reach: 165}
  inflorescence: {radius: 118}
  flower: {ovary_size: 0.17, ovary_color: "#dfe3ac", stamen_length: 0.36, stamen_spread: 62, anther_color: "#e8e0b8", sepal_length: 0, petal_widest_at: 0.62, petal_width: 0.85}
  views: {insets: [fruit, leaf], flower: [inflorescence, umbellet, flower], fruit: [fruit, seed, fruiting_umbel], leaf: [leaf, stem_detail]}
genera:
  Aethusa:
    fruit: {groove_depth: 0.32}
  Conium:
    fruit: {groove_depth: 0.3}
  Heracleum:
    fruit: {type: winged_disc, duct_count: 4}
    flower: {outer_petal_scale: 1.7}
  Laserpitium:
    habit: {node_count: 2, leaf_size: 190, basal_leaf_size: 310, branch_count: 1, leaf_range: [0.25, 0.6]}
    inflorescence: {radius: 140, ray_count: 30, length: 160, umbellet_ratio: 0.62, bract_inclination: 145, bract_length: 0.3}
    stem: {color: "#8fae8c", radius: 4.6}
    fruit: {type: schizocarp, width_ratio: 0.42, rib_count: 6, groove_depth: 0.62, color: "#b9b070"}
  Pimpinella:
    views: {fruit: [fruit, fruiting_umbel, leaf]}
species:
  Aegopodium podagraria:
    leaf: {pair_counts: [1, 1], lobe_count: 0, segment_width: 0.5, tooth_count: 14}
    inflorescence: {ray_count: 15, spread: 66, flatness: 0.3}
    fruit: {width_ratio: 0.3}
  Aethusa cynapium:
    leaf: {pair_counts: [3, 2], color: "#3f7442", lobe_count: 2}
    habit: {basal_leaf_count: 0, node_count: 4}
    inflorescence: {radius: 88, bracteole_length: 1.9, bracteole_width: 0.08, bracteole_inclination: 168, umbellet_ratio: 0.7}
    fruit: {width_ratio: 0.5}
    views: {insets: [umbellet, leaf]}
  Angelica sylvestris:
    leaf: {pair_counts: [3, 1], lobe_count: 0, segment_width: 0.5, tooth_count: 16, sheath_ratio: 0.2}
    stem: {radius: 6.5, color: "#96808a"}
    inflorescence: {radius: 122, ray_count: 26, spread: 100, flatness: 0, umbellet_ratio: 0.72, umbellet_spread: 100, bracteole_width: 0.06}
    tints: {white: "#fbf1f0"}
    fruit: {type: winged_disc, body_ratio: 0.5, duct_count: 3, duct_length: 0.72}
    views: {insets: [fruit, stem_leaf]}
  Anthriscus sylvestris:
    leaf: {pair_counts: [5, 3], lobe_count: 3, outline_width: 0.85, segment_width: 0.4, lobe_depth: 0.75}
    habit: {branch_count: 2}
    inflorescence: {radius: 92, ray_count: 10, umbellet_ratio: 0.62, bracteole_length: 0.65, bracteole_width: 0.36, bracteole_inclination: 135, outer_floret_scale: 1.3}
    fruit: {color: "#4a4630", width_ratio: 0.15, rib_count: 0, beak_ratio: 0.14}
  Astrantia major:
    leaf: {type: palmately_lobed, lobe_count: 5, lobe_depth: 0.76, lobe_exponent: 1.0, spread: 160, tooth_count: 36, tooth_depth: 0.09}
    habit: {node_count: 2, leaf_size: 140, basal_leaf_count: 3, basal_leaf_size: 360, basal_spread: 42, leaf_range: [0.3, 0.6]}
    inflorescence: {type: bracted_cluster, flower_count: 40, flower_size: 17, packing: 0.5, view_tilt: 52, bract_count: 15, bract_length: 84, bract_width: 0.3, bract_inclination: 78, bract_color: "#f6f0ea", bract_tip_color: "#c995a4", bract_variation: 0.03, divergence: 1, length: 70}
    flower: {type: small, base_color: "#d9a0b4"}
    views: {insets: [inflorescence, basal_leaf], flower: [inflorescence, flower], fruit: [fruit, seed]}
  Athamanta cretensis:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 2, leaf_size: 130, basal_leaf_count: 5, basal_leaf_size: 210, branch_count: 0}
    leaf: {pair_counts: [4, 2, 1], segment_width: 0.08, lobe_count: 0, color: "#86a080"}
    inflorescence: {radius: 98, ray_count: 10, bracteole_width: 0.28}
    fruit: {width_ratio: 0.17, color: "#b0b494", surface: bristly}
  Berula erecta:
    habit: {node_count: 4, leaf_size: 210, basal_leaf_size: 300, basal_spread: 38}
    leaf: {pair_count: 7, width_ratio: 0.5, tooth_depth: 0.09, tooth_count: 8}
    inflorescence: {radius: 76, ray_count: 13, bract_length: 0.6, bract_inclination: 118}
    views: {insets: [inflorescence, leaf]}
  Carum carvi:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], branch_count: 0, leaf_size: 185, basal_leaf_count: 4, basal_leaf_size: 260}
    leaf: {pair_counts: [8, 2], outline_width: 0.4, outline_widest_at: 0.3, segment_width: 0.13, lobe_count: 0, branch_angle: 75}
    inflorescence: {radius: 90, ray_count: 9, spread: 42, ray_variation: 0.2, umbellet_ratio: 0.62}
    fruit: {width_ratio: 0.25, color: "#96743f"}
    stem: {radius: 2.8}
  Chaerophyllum hirsutum:
    leaf: {pair_counts: [3, 3], outline_width: 1.3, lobe_count: 3, lobe_depth: 0.55}
    stem: {hair_scale: 1.3}
    inflorescence: {ray_count: 15, bracteole_width: 0.3, bracteole_inclination: 140, fruiting_spread: 22}
    fruit: {width_ratio: 0.12}
    tints: {white: "#fcedf2"}
    views: {insets: [umbellet, leaf]}
  Chaerophyllum temulum:
    leaf: {pair_counts: [3, 2], lobe_count: 2, lobe_depth: 0.48, lobe_exponent: 0.5, segment_width: 0.8, color: "#678a58"}
    stem: {spot_color: "#6f2f4a", hair_scale: 1.2}
    inflorescence: {radius: 88, ray_count: 9, umbellet_ratio: 0.66}
    fruit: {width_ratio: 0.16}
    views: {insets: [stem_detail, leaf]}
  Conium maculatum:
    habit: {branch_count: 3, node_count: 3}
    leaf: {pair_counts: [4, 3], lobe_count: 3, color: "#477a48", outline_width: 0.95, segment_width: 0.42, lobe_depth: 0.7}
    stem: {spot_color: "#8a2f4c", color: "#94b096", radius: 5.5}
    inflorescence: {radius: 84, ray_count: 14, bract_length: 0.22, bract_inclination: 135, bracteole_length: 0.6}
    fruit: {width_ratio: 0.52}
    views: {insets: [stem_detail, fruit]}
  Daucus carota:
    leaf: {pair_counts: [5, 3], outline_width: 0.72, lobe_count: 2, lobe_depth: 0.85, segment_width: 0.5}
    habit: {leaf_size: 215, basal_leaf_size: 270}
    inflorescence: {radius: 112, ray_count: 32, umbellet_ratio: 1.08, flatness: 0.8, bract_length: 0.8, bract_inclination: 112, center_floret_color: "#4a1830", outer_floret_scale: 1.25, fruiting_spread: 20, bracteole_width: 0.08}
    views: {insets: [fruit, fruiting_umbel]}
  Heracleum mantegazzianum:
    habit: {node_count: 2, leaf_size: 270, basal_leaf_size: 310, branch_count: 0, leaf_range: [0.4, 0.8]}
    leaf: {type: multiply_divided, pair_counts: [2], outline_width: 1.15, segment_width: 0.66, lobe_count: 4, lobe_depth: 0.55, lobe_exponent: 1.4, petiole_ratio: 0.22}
    stem: {radius: 10, spot_color: "#8a2f45"}
    inflorescence: {radius: 185, ray_count: 40, length: 190, umbellet_ratio: 0.72, spread: 66, flatness: 0.35}
    fruit: {width_ratio: 0.62, duct_length: 0.62}
    views: {insets: [stem_detail, fruit]}
  Heracleum sphondylium:
    leaf: {pair_count: 2, leaflet_lobe_count: 2, width_ratio: 0.85, leaflet_ratio: 0.42, terminal_scale: 1.2, sheath_ratio: 0.17, color: "#668c52"}
    stem: {radius: 6, hair_scale: 1.3}
    inflorescence: {radius: 130, ray_count: 20, outer_floret_scale: 1.8, flatness: 0.7}
    fruit: {width_ratio: 0.85}
    views: {insets: [umbellet, fruit]}
  Laserpitium latifolium:
    leaf: {pair_counts: [2, 1], lobe_count: 0, segment_width: 0.78, lobe_exponent: 0.6, tooth_count: 13, color: "#6f9c80", sheath_ratio: 0.14}
  Laserpitium siler:
    leaf: {pair_counts: [4, 2], lobe_count: 0, segment_width: 0.26, outline_width: 1.05, color: "#79a494"}
    fruit: {width_ratio: 0.5}
  Ligusticum mutellina:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 1, leaf_size: 100, leaf_range: [0.5, 0.5], basal_leaf_count: 5, basal_leaf_size: 220, branch_count: 0}
    leaf: {pair_counts: [5, 3], lobe_count: 2, lobe_depth: 0.88, segment_width: 0.4, outline_width: 0.8}
    inflorescence: {radius: 84, ray_count: 9, umbellet_ratio: 0.75, bracteole_width: 0.1}
    tints: {pink: "#eab0c6"}
    views: {insets: [umbellet, leaf]}
  Pastinaca sativa:
    leaf: {pair_count: 4, width_ratio: 0.62, leaflet_lobe_count: 1, color: "#7fa34c"}
    habit: {node_count: 4}
    inflorescence: {ray_count: 12, ray_variation: 0.12, umbellet_ratio: 0.62}
    tints: {yellow: "#e9d236"}
    flower: {anther_color: "#e2cc3a", ovary_color: "#d5cc48"}
    fruit: {type: winged_disc, duct_count: 4, duct_length: 0.7, body_ratio: 0.84}
  Peucedanum ostruthium:
    leaf: {type: digitate, spread: 80, leaflet_lobe_count: 1, width_ratio: 0.62, tooth_count: 18, sheath_ratio: 0.16, terminal_stalk: 0.18}
    stem: {radius: 5}
    inflorescence: {radius: 135, ray_count: 36, umbellet_ratio: 0.66, bracteole_width: 0.05}
    fruit: {type: winged_disc, width_ratio: 0.98, body_ratio: 0.45, duct_count: 3, duct_length: 0.6}
  Pimpinella major:
    leaf: {pair_count: 3, width_ratio: 0.52, tooth_count: 9, tooth_depth: 0.09}
    habit: {node_count: 4, basal_leaf_size: 290}
    stem: {radius: 4.4}
    inflorescence: {radius: 98, ray_count: 13}
    views: {insets: [stem_detail, basal_leaf]}
    fruit: {beak_ratio: 0.5}
  Pimpinella saxifraga:
    habit: {node_count: 2, leaf_size: 105, basal_leaf_count: 5, basal_leaf_size: 270, leaf_range: [0.3, 0.62]}
    leaf: {type: multiply_divided, pair_counts: [3, 1], segment_width: 0.12, lobe_count: 0}
    basal_leaf: {type: pinnate, pair_count: 4, width_ratio: 0.9, tooth_count: 6, tooth_depth: 0.14}
    stem: {radius: 2.5}
    inflorescence: {radius: 84, ray_count: 11}
    views: {insets: [stem_leaf, basal_leaf], fruit: [fruit, fruiting_umbel, basal_leaf]}
    fruit: {beak_ratio: 0.12}
  Sanicula europaea:
    habit: {node_count: 1, leaf_size: 70, leaf_range: [0.6, 0.6], basal_leaf_count: 4, basal_leaf_size: 400, basal_spread: 40, branch_count: 1}
    leaf: {type: palmately_lobed, lobe_count: 5, lobe_depth: 0.72, lobe_exponent: 0.8, spread: 165, tooth_count: 30, tooth_depth: 0.1, color: "#3f7442"}
    stem: {radius: 2.8}
    inflorescence: {radius: 120, ray_count: 4, length: 190, umbellet_ratio: 0.3, umbellet_spread: 150, floret_count: 18, ray_variation: 0.1, bract_count: 4, bracteole_length: 0.6, spread: 62, flatness: 0}
    views: {insets: [fruit, basal_leaf]}
  Torilis japonica:
    habit: {node_count: 4, basal_leaf_count: 0, branch_count: 4, leaf_size: 190}
    leaf: {pair_counts: [4, 3], outline_width: 0.72, lobe_count: 4, lobe_depth: 0.55, segment_width: 0.42, color: "#587f4c"}
    stem: {radius: 2.6}
    inflorescence: {radius: 72, ray_count: 8, umbellet_ratio: 0.62, bract_length: 0.42, bract_inclination: 80, bracteole_width: 0.08}
    tints: {white: "#fceef0"}
    fruit: {color: "#8f7a62"}
