family:
  habit: {type: clump, shoots: [[0, 760]], node_count: 5, leaf_size: 160, basal_leaf_size: 170, branch_count: 2}
  stem: {radius: 3}
  inflorescence: {type: crucifer_raceme, length: 290, flower_count: 28, flower_size: 36}
  flower: {petal_width: 0.72, petal_widest_at: 0.7, sepal_length: 0.24, claw_length: 0.26, petal_inclination: 76}
  views: {insets: [fruit, leaf], flower: [inflorescence, flower, flower_side]}
genera:
  Cardamine:
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Lunaria:
    fruit: {seed_form: flat}
  Sinapis:
    fruit: {seed_form: round}
species:
  Alliaria petiolata:
    habit: {node_count: 6, leaf_size: 190, branch_count: 0, upper_leaf_scale: 0.6, basal_leaf_count: 2, basal_leaf_size: 210}
    leaf: {tooth_count: 10, tooth_depth: 0.06, petiole_ratio: 0.3, base_lobe: 0.6, width_ratio: 1, apex_exponent: 0.9}
    inflorescence: {length: 170, flower_count: 20, flower_size: 44, fruit_share: 0.35, fruit_pedicel_length: 10, fruit_angle: 42}
    fruit: {size_ratio: 2.6}
  Arabidopsis thaliana:
    habit: {node_count: 2, leaf_size: 60, basal_leaf_count: 12, basal_leaf_size: 125, basal_spread: 88, leaf_range: [0.3, 0.8]}
    leaf: {shape: lanceolate}
    basal_leaf: {shape: obovate, petiole_ratio: 0.2, width_ratio: 0.42, tooth_count: 4}
    stem: {radius: 1.8}
    inflorescence: {length: 380, flower_count: 28, flower_size: 20, fruit_share: 0.62, cluster_share: 0.05, pedicel_angle: 62, fruit_angle: 42}
    fruit: {size_ratio: 1.9, width_ratio: 0.05}
  Arabis alpina:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], branch_count: 0, node_count: 5, leaf_size: 88, upper_leaf_scale: 0.8, basal_leaf_count: 10, basal_leaf_size: 125, shoot_curve: 2.5}
    leaf: {tooth_count: 5, tooth_depth: 0.09, base_lobe: 0.15, width_ratio: 0.45, color: "#7f9f74"}
    basal_leaf: {shape: obovate, base_lobe: 0}
    inflorescence: {length: 170, flower_count: 14, flower_size: 49, fruit_share: 0.3, pedicel_angle: 60, fruit_angle: 58}
  Barbarea vulgaris:
    habit: {branch_count: 4, basal_leaf_count: 3, basal_leaf_size: 220, node_count: 4}
    leaf: {width_ratio: 0.55, lobe_count: 3, terminal_lobe: 0.5, lobe_exponent: 0.5, lobe_depth: 0.9, lobe_gap: 0.35, color: "#437a40", margin: entire, tooth_count: 0}
    stem: {radius: 4}
    inflorescence: {length: 210, flower_count: 48, flower_size: 37, fruit_share: 0.35, cluster_share: 0.35, fruit_pedicel_length: 12, fruit_angle: 28}
    views: {insets: [fruit, basal_leaf]}
  Biscutella laevigata:
    habit: {node_count: 2, leaf_size: 70, basal_leaf_count: 9, basal_leaf_size: 190}
    leaf: {width_ratio: 0.2, tooth_count: 5, tooth_depth: 0.06}
    stem: {radius: 2.3}
    inflorescence: {length: 200, flower_count: 24, flower_size: 34, fruit_share: 0.42}
    fruit: {type: winged_disc, is_paired: true, width_ratio: 1, notch: 0, visible_seed_count: 1, seed_color: "#8c7440", color: "#b9c66e", style_ratio: 0.9, size_ratio: 0.65, seed_form: flat}
  Capsella bursa-pastoris:
    habit: {node_count: 3, leaf_size: 90, basal_leaf_count: 10, basal_leaf_size: 180, basal_spread: 86}
    leaf: {division: simple, base_lobe: 0.2, width_ratio: 0.2}
    basal_leaf: {division: pinnately_lobed, width_ratio: 0.3, lobe_count: 6, lobe_depth: 0.78, lobe_angle: 78, lobe_gap: 0.25, base_lobe: 0}
    stem: {radius: 2.3}
    inflorescence: {length: 400, flower_count: 36, flower_size: 21, fruit_share: 0.62, cluster_share: 0.04, pedicel_angle: 72, fruit_angle: 58, fruit_pedicel_length: 36}
    fruit: {size_ratio: 1.15}
  Cardamine amara:
    habit: {shoots: [[-45, 760], [115, 590]], branch_count: 0, node_count: 6, leaf_size: 140, upper_leaf_scale: 0.8, shoot_curve: 2.5, runner_leaf_size: 60}
    leaf: {pair_count: 3, width_ratio: 0.6, terminal_scale: 1.3, petiole_ratio: 0.05}
    inflorescence: {length: 150, flower_count: 14, flower_size: 54, fruit_share: 0.2}
    flower: {anther_color: "#73306e", stamen_length: 0.26}
    views: {insets: [flower, leaf]}
  Cardamine heptaphylla:
    habit: {branch_count: 0, node_count: 3, leaf_size: 260, upper_leaf_scale: 0.8, leaf_range: [0.55, 0.95], leaf_inclination: 66, basal_leaf_count: 0, shoots: [[0, 600]]}
    leaf: {pair_count: 3, width_ratio: 0.26, leaflet_ratio: 0.48, leaflet_angle: 52}
    inflorescence: {length: 180, flower_count: 11, flower_size: 82, fruit_share: 0, cluster_share: 0.4}
    views: {insets: [flower, leaf]}
  Cardamine hirsuta:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], branch_count: 0, node_count: 2, leaf_size: 90, basal_leaf_count: 11, basal_leaf_size: 170, basal_spread: 86}
    leaf: {pair_count: 3, shape: obovate}
    basal_leaf: {shape: round, terminal_scale: 1.6, pair_count: 4}
    stem: {radius: 2.1}
    inflorescence: {length: 170, flower_count: 15, flower_size: 21, fruit_share: 0.55, cluster_share: 0.04, pedicel_angle: 25, fruit_angle: 9, fruit_pedicel_length: 20}
    fruit: {size_ratio: 3.2, width_ratio: 0.045}
  Cardamine pratensis:
    habit: {branch_count: 0, node_count: 3, leaf_size: 170, upper_leaf_scale: 0.7, basal_leaf_count: 5, basal_leaf_size: 240}
    leaf: {shape: linear, pair_count: 5, leaflet_ratio: 0.3, leaflet_angle: 48, width_ratio: 0.13}
    basal_leaf: {shape: round, pair_count: 4, terminal_scale: 1.7, leaflet_ratio: 0.15, width_ratio: 0.95, leaflet_angle: 75}
    inflorescence: {length: 170, flower_count: 14, flower_size: 78, fruit_share: 0.15, cluster_share: 0.3}
    flower: {vein_color: "#a870b4", petal_width: 0.85}
    tints: {pink: "#ecd0ee"}
    views: {insets: [stem_leaf, basal_leaf]}
  Cardamine resedifolia:
    habit: {shoots: [[0, 500], [-125, 410], [130, 350]], branch_count: 0, node_count: 3, leaf_size: 105, upper_leaf_scale: 0.85, basal_leaf_count: 9, basal_leaf_size: 130}
    leaf: {width_ratio: 0.6, lobe_count: 2, lobe_depth: 0.94, lobe_gap: 0.45, lobe_exponent: 0.5, terminal_lobe: 0.36, lobe_angle: 58}
    basal_leaf: {division: simple, petiole_ratio: 0.55, width_ratio: 0.6, widest_at: 0.55, base_exponent: 0.7}
    stem: {radius: 2.2}
    inflorescence: {length: 120, flower_count: 11, flower_size: 29, fruit_share: 0.35, fruit_angle: 16, fruit_pedicel_length: 16}
    views: {insets: [fruit, stem_leaf], fruit: [fruit, fruiting_branch, stem_leaf]}
  Draba aizoides:
    habit: {type: tight_rosettes, shoots: [[0, 500], [-125, 410], [130, 350]], branch_count: 0, node_count: 0, basal_leaf_count: 34, basal_leaf_size: 105, basal_spread: 78, offset_count: 2}
    leaf: {width_ratio: 0.13, long_hair_ratio: 0.09, color: "#4f8444"}
    inflorescence: {length: 110, flower_count: 12, flower_size: 34, fruit_share: 0.25, cluster_share: 0.3}
    fruit: {width_ratio: 0.42, style_ratio: 0.3, size_ratio: 0.6}
    views: {insets: [flower, tight_rosette]}
  Draba verna:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], branch_count: 0, node_count: 0, basal_leaf_count: 14, basal_leaf_size: 105, basal_spread: 88}
    leaf: {width_ratio: 0.3}
    stem: {radius: 1.5, color: "#94805c"}
    inflorescence: {length: 220, flower_count: 9, flower_size: 28, fruit_share: 0.55, fruit_pedicel_length: 48, cluster_share: 0.08}
    flower: {petal_notch: 0.55, claw_length: 0}
    fruit: {width_ratio: 0.45, notch: 0, style_ratio: 0.03}
    views: {insets: [flower, fruit]}
  Kernera saxatilis:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 4, leaf_size: 56, branch_count: 1, basal_leaf_count: 14, basal_leaf_size: 120, basal_spread: 86}
    leaf: {width_ratio: 0.26}
    basal_leaf: {petiole_ratio: 0.2, width_ratio: 0.36}
    stem: {radius: 1.9}
    inflorescence: {length: 230, flower_count: 18, flower_size: 27, fruit_share: 0.5, fruit_pedicel_length: 34, pedicel_angle: 62, fruit_angle: 55}
    fruit: {type: capsule, opening: closed, width_ratio: 0.95, valve_count: 2, calyx_ratio: 0, color: "#a8b866", size_ratio: 0.42}
  Lepidium draba:
    habit: {node_count: 9, leaf_size: 135, upper_leaf_scale: 0.7, branch_count: 0}
    leaf: {base_lobe: 0.2, width_ratio: 0.36, color: "#86a68c", tooth_count: 7, tooth_depth: 0.025}
    inflorescence: {type: corymb, flower_count: 120, flower_size: 23, length: 170, dome: 0.45}
    flower: {type: small}
    fruit: {width_ratio: 1.05, notch: 0, style_ratio: 0.3, type: winged_disc, widest_at: 0.28, apex_exponent: 0.85, body_ratio: 0, duct_count: 1, duct_length: 0.8, seed_color: "#8c7440", color: "#a8b866", wing_color: "#b9c478"}
  Lunaria annua:
    habit: {node_count: 5, leaf_size: 190, branch_count: 0, branch_reach: 170, leaf_range: [0.12, 0.8]}
    leaf: {tooth_count: 12, tooth_depth: 0.06}
    inflorescence: {length: 280, flower_count: 14, flower_size: 76, fruit_share: 0.3, fruit_pedicel_length: 36, pedicel_angle: 62, fruit_angle: 55, cluster_share: 0.25}
    tints: {purple: "#ad4aac"}
    fruit: {type: winged_disc, width_ratio: 0.8, notch: 0, body_ratio: 0.95, color: "#c8d29c", visible_seed_count: 5, style_ratio: 0.2, size_ratio: 1.25, seed_color: "#9a8a55"}
    flower: {claw_length: 0.4, sepal_color: "#8a5a78"}
  Nasturtium officinale:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], branch_count: 0, node_count: 4, leaf_size: 145, upper_leaf_scale: 0.8, shoot_curve: 5, runner_leaf_size: 70}
    leaf: {pair_count: 3, width_ratio: 0.75, terminal_scale: 1.6, apex_exponent: 0.5, color: "#437d42"}
    stem: {radius: 4.2}
    inflorescence: {length: 130, flower_count: 20, flower_size: 35, fruit_share: 0.4, pedicel_angle: 80, fruit_angle: 55}
    fruit: {width_ratio: 0.13, size_ratio: 1.2, curvature: 25}
  Pritzelago alpina:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], branch_count: 0, node_count: 0, basal_leaf_count: 18, basal_leaf_size: 125, basal_spread: 86, shoot_curve: 1.4}
    leaf: {pair_count: 4, petiole_ratio: 0.3, color: "#4a8046"}
    stem: {radius: 1.9}
    inflorescence: {length: 90, flower_count: 13, flower_size: 27, fruit_share: 0.2, cluster_share: 0.3}
    fruit: {width_ratio: 0.45, notch: 0, size_ratio: 0.55}
  Raphanus raphanistrum:
    habit: {node_count: 4, basal_leaf_count: 3, basal_leaf_size: 230}
    leaf: {width_ratio: 0.55, lobe_count: 3, terminal_lobe: 0.42, lobe_exponent: 0.55, lobe_depth: 0.92}
    inflorescence: {length: 260, flower_count: 13, flower_size: 71, fruit_share: 0.42}
    flower: {vein_color: "#9a86a8", petal_width: 0.58, petal_inclination: 82, claw_length: 0.42}
    fruit: {constriction: 0.62, seed_count: 5, width_ratio: 0.11, beak_ratio: 0.35, size_ratio: 1.25}
    views: {insets: [fruit, flower]}
  Rorippa palustris:
    habit: {branch_count: 4}
    leaf: {width_ratio: 0.42, lobe_count: 4, terminal_lobe: 0.34, lobe_depth: 0.88, lobe_exponent: 0.7}
    inflorescence: {length: 220, flower_count: 36, flower_size: 19, fruit_share: 0.62, pedicel_angle: 85, fruit_angle: 60, fruit_pedicel_length: 17, cluster_share: 0.07}
    flower: {petal_length: 0.4, sepal_length: 0.42, claw_length: 0}
    fruit: {width_ratio: 0.32, size_ratio: 1.2, curvature: 28, seed_count: 5, constriction: 0}
  Rorippa sylvestris:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], branch_count: 0, leaf_size: 170, shoot_curve: 2.5}
    leaf: {width_ratio: 0.42, lobe_count: 5, terminal_lobe: 0.1, lobe_depth: 0.94, lobe_gap: 0.35, tooth_depth: 0.07}
    stem: {radius: 2.4}
    inflorescence: {length: 190, flower_count: 26, flower_size: 31, fruit_share: 0.42, pedicel_angle: 70, fruit_angle: 42, fruit_pedicel_length: 22}
    fruit: {size_ratio: 1.25}
  Sinapis arvensis:
    habit: {basal_leaf_count: 2, basal_leaf_size: 230, leaf_size: 175}
    leaf: {tooth_count: 9, tooth_depth: 0.07, width_ratio: 0.5}
    basal_leaf: {division: pinnately_lobed, shape: obovate, lobe_count: 2, terminal_lobe: 0.58, lobe_exponent: 0.6}
    inflorescence: {length: 250, flower_count: 20, flower_size: 60, fruit_share: 0.42, fruit_pedicel_length: 12, fruit_angle: 38}
    flower: {sepal_length: 0.32, sepal_width: 0.2, sepal_color: "#bcc050", claw_length: 0}
    fruit: {beak_ratio: 0.42, width_ratio: 0.1, constriction: 0.25, size_ratio: 1.1, seed_count: 6}
  Sisymbrium officinale:
    habit: {branch_count: 0, node_count: 4, leaf_size: 210, basal_leaf_count: 2, basal_leaf_size: 210}
    leaf: {width_ratio: 0.62, widest_at: 0.3, lobe_count: 2, terminal_lobe: 0.45, lobe_depth: 0.9, lobe_gap: 0.35, lobe_angle: 92}
    inflorescence: {type: crucifer_raceme, length: 420, flower_count: 34, flower_size: 21, fruit_share: 0.68, fruit_pedicel_length: 7, pedicel_angle: 25, fruit_angle: 9, cluster_share: 0.03, side_branch_count: 4}
    fruit: {size_ratio: 1.7, width_ratio: 0.1, curvature: 0}
    views: {insets: [fruit, leaf]}
  Thlaspi arvense:
    habit: {node_count: 6, leaf_size: 125, branch_count: 2, branch_reach: 160}
    leaf: {base_lobe: 0.18, width_ratio: 0.28, tooth_count: 6, color: "#82ac58"}
    inflorescence: {length: 320, flower_count: 26, flower_size: 24, fruit_share: 0.58, pedicel_angle: 70, fruit_angle: 38, cluster_share: 0.06}
    fruit: {type: winged_disc, width_ratio: 0.92, notch: 0.3, body_ratio: 0.42, color: "#a3b85c", wing_color: "#d3d890", size_ratio: 1.6, style_ratio: 0.02, widest_at: 0.55}
  Thlaspi rotundifolium:
    habit: {shoots: [[5, 380], [-80, 335], [90, 310], [-165, 230], [170, 200], [-205, 110]], branch_count: 0, node_count: 4, leaf_size: 52, upper_leaf_scale: 0.9, basal_leaf_count: 10, basal_leaf_size: 85, shoot_curve: 5}
    leaf: {color: "#5f8f74", width_ratio: 0.8}
    basal_leaf: {petiole_ratio: 0.4}
    inflorescence: {type: corymb, flower_count: 16, flower_size: 25, length: 70, dome: 0.7}
    tints: {purple: "#c9a0dc"}
    fruit: {width_ratio: 0.5, notch: 0}
    views: {insets: [flower, leaf]}
