family:
  habit: {type: clump, shoots: [[0, 760]], branch_count: 0, node_count: 5, leaf_size: 170}
  flower: {type: small, is_closed: true, lobe_count: 5, petal_width: 0.85, petal_inclination: 35}
  inflorescence: {type: branched_spikes}
  fruit: {type: enclosed_nutlet, tepal_ratio: 1.05, tepal_width: 0.6}
  views: {insets: [flower, leaf], flower: [inflorescence, flower]}
genera:
  Persicaria:
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Rumex:
    inflorescence: {length: 370, flower_count: 260, flower_size: 15, node_count: 7, branch_length: 140, branch_angle: 24, thickness: 8, cluster_spacing: 22, terminal_share: 0.4, node_range: [0, 0.6], fruit_share: 0.7}
    flower: {lobe_count: 6}
    fruit: {type: winged_disc, is_three_sided: true, body_ratio: 0, notch: 0, style_ratio: 0, widest_at: 0.35, apex_exponent: 0.8, width_ratio: 0.85, size_ratio: 1.05, color: "#a3ac5c", wing_color: "#b5764c", is_pendent: true}
    habit: {node_count: 3, basal_leaf_count: 4, basal_leaf_size: 290, basal_spread: 52}
    views: {insets: [fruit, basal_leaf]}
species:
  Fallopia convolvulus:
    habit: {type: leafy_shoots, posture: twining, node_count: 8, leaf_size: 150, flowering_range: [0.25, 1], stalk_length: 60}
    leaf: {apex_exponent: 1.4, width_ratio: 0.7}
    stem: {radius: 2, color: "#a08062"}
    inflorescence: {length: 100, flower_count: 11, flower_size: 23, node_count: 0, terminal_share: 0.8, thickness: 8, cluster_spacing: 25}
    tints: {green: "#cbd6a4"}
    fruit: {color: "#2f2824"}
    views: {insets: [flower, leaf], flower: [flower, inflorescence]}
  Oxyria digyna:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 0, basal_leaf_count: 8, basal_leaf_size: 220, basal_spread: 66}
    leaf: {petiole_ratio: 0.62}
    inflorescence: {length: 260, flower_count: 70, flower_size: 13, node_count: 3, node_range: [0, 0.3], branch_length: 110, branch_angle: 20, terminal_share: 0.65, thickness: 14, cluster_spacing: 28, fruit_share: 0.75}
    flower: {lobe_count: 4}
    fruit: {type: winged_disc, width_ratio: 1, notch: 0.12, body_ratio: 0.45, color: "#a9b060", wing_color: "#cc4f52", size_ratio: 1.2, is_pendent: true}
    views: {insets: [fruit, leaf]}
  Persicaria amphibia:
    habit: {type: floating, leaf_count: 5, depth: 330, flower_count: 2}
    leaf: {petiole_ratio: 0.35, width_ratio: 0.32}
    inflorescence: {length: 115, flower_count: 110, flower_size: 18, node_count: 0, terminal_share: 0.7, thickness: 15}
    tints: {pink: "#ee86ac"}
    views: {insets: [inflorescence, leaf]}
  Persicaria hydropiper:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], leaf_size: 140, upper_leaf_scale: 0.8}
    leaf: {width_ratio: 0.2, petiole_ratio: 0.05, color: "#7fa850"}
    stem: {color: "#b07a5c", radius: 2.7}
    inflorescence: {length: 220, flower_count: 36, flower_size: 14, node_count: 1, node_range: [0, 0], branch_length: 110, branch_turn: 70, terminal_share: 0.85, thickness: 4, nod: 85}
    flower: {base_color: "#a9bc74"}
    tints: {green: "#d6dcb4"}
    views: {insets: [inflorescence, stem_node]}
  Persicaria lapathifolia:
    habit: {branch_count: 3, leaf_size: 185, upper_leaf_scale: 0.75}
    leaf: {type: marked, blotch_color: "#3f4a38", width_ratio: 0.27, petiole_ratio: 0.08}
    stem: {radius: 4.4, color: "#a59a68"}
    inflorescence: {length: 150, flower_count: 190, flower_size: 14, node_count: 2, node_range: [0, 0.2], branch_length: 120, top_branch_scale: 0.9, bare_share: 0.4, branch_turn: 40, terminal_share: 0.62, thickness: 9, nod: 35}
    tints: {white: "#eef0dc"}
    views: {insets: [stem_node, leaf]}
  Polygonum aviculare aggr.:
    habit: {type: prostrate, node_count: 1, leaf_size: 70, stem_count: 10, branch_count: 0, leaf_range: [0.7, 0.7]}
    leaf: {width_ratio: 0.32, color: "#6a9672"}
    stem: {radius: 2.2}
    flower: {is_closed: false, base_color: "#8fb060"}
    tints: {green: "#e9e8d8"}
    views: {insets: [flower, stem_node]}
    inflorescence: {length: 340, flower_count: 18, flower_size: 18, node_count: 9, node_range: [0, 1], branch_length: 9, top_branch_scale: 1, terminal_share: 0, thickness: 4, leaf_size: 84, top_leaf_scale: 0.5}
  Polygonum bistorta:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 3, leaf_size: 140, upper_leaf_scale: 0.45, leaf_range: [0.2, 0.8], leaf_inclination: 32, basal_leaf_count: 4, basal_leaf_size: 290, basal_spread: 52}
    leaf: {width_ratio: 0.32, base_lobe: 0.12, petiole_ratio: 0}
    basal_leaf: {petiole_ratio: 0.4, width_ratio: 0.42}
    inflorescence: {length: 160, flower_count: 230, flower_size: 20, node_count: 0, terminal_share: 0.85, thickness: 24}
    flower: {base_color: "#e590b0"}
    tints: {pink: "#f3b4cc"}
    views: {insets: [flower, basal_leaf]}
  Polygonum persicaria:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], leaf_size: 145, upper_leaf_scale: 0.8, shoot_curve: 2}
    leaf: {type: marked, blotch_color: "#3a3434", width_ratio: 0.23, petiole_ratio: 0.04}
    stem: {color: "#b0705c", radius: 3.2}
    inflorescence: {length: 115, flower_count: 130, flower_size: 14, node_count: 1, node_range: [0, 0], branch_length: 80, bare_share: 0.45, terminal_share: 0.62, thickness: 10}
    flower: {base_color: "#d8789c"}
    tints: {pink: "#e88cb0"}
    views: {insets: [stem_node, leaf]}
  Polygonum viviparum:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 2, leaf_size: 125, leaf_inclination: 26, leaf_range: [0.25, 0.7], basal_leaf_count: 5, basal_leaf_size: 210, basal_spread: 52}
    leaf: {width_ratio: 0.14, color: "#4a7a4a", petiole_ratio: 0}
    basal_leaf: {petiole_ratio: 0.38, width_ratio: 0.24}
    stem: {radius: 2.6}
    inflorescence: {length: 210, flower_count: 80, flower_size: 17, node_count: 0, terminal_share: 0.95, thickness: 12, fruit_share: 0.45, has_basal_fruits: true}
    # The species rarely sets seed, so the fruit view shows its bulbils.
    fruit:
      type: assembled
      size_ratio: 1.1
      parts:
        - {form: shell, path: [[0, 0], [0.85, 0]], radii: [0.03, 0.24, 0.25, 0.13, 0.02], color: "#7f3a3c", tip_color: "#a8705c", gloss: 0.3}
        - {origin: [0.78, 0], azimuths: [90], length: 0.42, width: 0.35, apex: 1.1, inclination: 10, twist: 70, color: "#7fa850", min_size: 60}
    views: {insets: [inflorescence, leaf], fruit: [inflorescence, fruit]}
  Reynoutria japonica:
    habit: {node_count: 2, leaf_size: 215, upper_leaf_scale: 1, leaf_range: [0.4, 0.85], leaf_inclination: 70}
    leaf: {width_ratio: 0.82, widest_at: 0.2, base_exponent: 0.3, apex_exponent: 1.5, petiole_ratio: 0.16}
    stem: {radius: 6, spot_color: "#9a3f40", color: "#a9b070"}
    inflorescence: {length: 480, flower_count: 300, flower_size: 18, node_count: 6, branches_per_node: 3, node_range: [0.05, 0.95], branch_length: 135, top_branch_scale: 0.75, branch_angle: 36, branch_turn: 20, bare_share: 0.15, terminal_share: 0, thickness: 5, leaf_size: 205, top_leaf_scale: 0.6, leaf_inclination: 78, nod: 14}
    tints: {white: "#fbf9e6"}
    flower: {is_closed: false}
    fruit: {type: winged_disc, width_ratio: 0.62, widest_at: 0.66, notch: 0.1, body_ratio: 0.4, color: "#b5a070", wing_color: "#efe9cf", style_ratio: 0, is_pendent: true, seed_color: "#3a2c26"}
  Rumex acetosa:
    habit: {leaf_size: 140, leaf_inclination: 28, basal_leaf_size: 240, basal_leaf_count: 5}
    leaf: {width_ratio: 0.3, base_lobe: 0.3, petiole_ratio: 0, apex_exponent: 0.7}
    basal_leaf: {petiole_ratio: 0.45, width_ratio: 0.38, base_lobe: 0.34}
    inflorescence: {flower_count: 170, node_count: 6, branch_length: 135, branch_angle: 26}
    stem: {color: "#a08464"}
    fruit: {width_ratio: 1, widest_at: 0.48, apex_exponent: 0.5, color: "#c4a070", wing_color: "#d0705f", tubercle_ratio: 0.18}
    tints: {red: "#c4483f"}
  Rumex acetosella:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 2, leaf_size: 95, basal_leaf_count: 9, basal_leaf_size: 165, basal_spread: 66}
    leaf: {type: hastate, width_ratio: 0.2, petiole_ratio: 0.35}
    stem: {radius: 1.9, color: "#ab7058"}
    inflorescence: {length: 260, flower_count: 150, flower_size: 8, node_count: 5, branch_length: 100, thickness: 5, cluster_spacing: 16, fruit_share: 0, branch_angle: 32}
    flower: {base_color: "#c87840"}
    tints: {red: "#c0402f"}
    fruit: {type: enclosed_nutlet, color: "#9a6a3a", tepal_count: 3, tepal_ratio: 1.05, tepal_width: 0.8}
    views: {insets: [inflorescence, basal_leaf]}
  Rumex alpinus:
    habit: {leaf_size: 190, basal_leaf_count: 3, basal_leaf_size: 330, basal_spread: 54}
    leaf: {width_ratio: 0.55}
    basal_leaf: {width_ratio: 0.95, apex_exponent: 0.7, petiole_ratio: 0.4, base_lobe: 0.6}
    stem: {radius: 7, color: "#a08a60"}
    inflorescence: {flower_count: 400, flower_size: 20, node_count: 12, branch_length: 140, branch_angle: 25, cluster_spacing: 0, thickness: 9, bare_share: 0.1}
    fruit: {wing_color: "#a8844c"}
  Rumex conglomeratus:
    habit: {leaf_size: 150, basal_leaf_size: 240}
    leaf: {width_ratio: 0.28}
    inflorescence: {length: 450, flower_count: 230, flower_size: 12, node_count: 6, branch_length: 235, branch_angle: 46, branch_turn: -16, cluster_spacing: 38, thickness: 6, leaf_size: 85}
    fruit: {width_ratio: 0.48, tubercle_ratio: 0.68}
  Rumex crispus:
    habit: {node_count: 5, leaf_size: 215, leaf_inclination: 34, basal_leaf_size: 310, basal_spread: 42}
    leaf: {type: crisped, width_ratio: 0.17}
    stem: {radius: 4.6}
    inflorescence: {flower_count: 380, flower_size: 17, node_count: 9, branch_length: 160, branch_angle: 20, cluster_spacing: 15, thickness: 8, leaf_size: 90, leaf_inclination: 30}
    fruit: {width_ratio: 0.98, tubercle_ratio: 0.42, wing_color: "#a5683c"}
  Rumex obtusifolius:
    habit: {leaf_size: 190, basal_leaf_size: 320}
    leaf: {width_ratio: 0.36}
    basal_leaf: {width_ratio: 0.56, base_lobe: 0.2, apex_exponent: 0.6, petiole_ratio: 0.3}
    stem: {radius: 5, color: "#a08462"}
    inflorescence: {flower_count: 300, branch_length: 175, branch_angle: 30, cluster_spacing: 27}
    fruit: {width_ratio: 0.66, widest_at: 0.25, apex_exponent: 1, tooth_depth: 0.16, tubercle_ratio: 0.4, tubercle_color: "#c8604a"}
  Rumex scutatus:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 4, leaf_size: 115, upper_leaf_scale: 0.7, basal_leaf_count: 4, basal_leaf_size: 160, basal_spread: 75, shoot_curve: 4}
    leaf: {type: hastate, width_ratio: 0.6, petiole_ratio: 0.48, color: "#86ac9a", lobe_angle: 105, widest_at: 0.35}
    stem: {radius: 2.3}
    inflorescence: {length: 200, flower_count: 30, flower_size: 17, node_count: 3, branch_length: 100, cluster_spacing: 34}
    fruit: {width_ratio: 1.05, widest_at: 0.5, apex_exponent: 0.5, color: "#c2c088", wing_color: "#d8907c"}
