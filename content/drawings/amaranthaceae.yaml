family:
  habit: {type: clump, shoots: [[0, 760]], branch_count: 0, node_count: 6, leaf_size: 165, basal_leaf_count: 0}
  flower: {type: small, is_closed: true, lobe_count: 5}
  inflorescence: {type: branched_spikes, length: 330, flower_count: 300, flower_size: 12, leaf_size: 95}
  fruit: {type: enclosed_nutlet, color: "#2f2826", width_ratio: 0.95, tepal_ratio: 1.25}
  views: {insets: [leaf, inflorescence], flower: [inflorescence, flower]}
genera:
  Chenopodium:
    views: {fruit: [fruit, fruiting_branch, leaf]}
species:
  Amaranthus retroflexus:
    habit: {leaf_size: 210, upper_leaf_scale: 0.75}
    leaf: {petiole_ratio: 0.32}
    stem: {radius: 6, color: "#b0a878"}
    inflorescence: {length: 250, flower_count: 400, flower_size: 17, node_count: 10, branch_length: 85, top_branch_scale: 0.6, branch_angle: 32, bare_share: 0.05, thickness: 14, terminal_share: 0.45, node_range: [0, 0.6]}
    flower: {petal_width: 0.3}
    tints: {green: "#b4c678"}
    fruit: {tepal_ratio: 1.4, tepal_width: 0.28}
  Atriplex patula:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], shoot_curve: 4, node_count: 4, leaf_size: 130, leaf_inclination: 68}
    leaf: {type: hastate, width_ratio: 0.28, petiole_ratio: 0.14, lobe_angle: 55}
    inflorescence: {length: 260, flower_count: 100, node_count: 4, branch_length: 120, branch_angle: 58, cluster_spacing: 22, thickness: 5, leaf_size: 75, fruit_share: 0.4}
    fruit: {type: winged_disc, is_three_sided: false, body_ratio: 0.4, notch: 0, widest_at: 0.32, apex_exponent: 1.3, color: "#8fa868", wing_color: "#a3b87c", style_ratio: 0, size_ratio: 1.2, seed_form: round, seed_color: "#34282a"}
    views: {insets: [leaf, fruit]}
  Chenopodium album:
    habit: {branch_count: 2}
    leaf: {color: "#86a68a", tooth_count: 5, tooth_depth: 0.08, petiole_ratio: 0.3, width_ratio: 0.6}
    stem: {radius: 4.4}
    inflorescence: {node_count: 9, branch_length: 105, branch_angle: 28, cluster_spacing: 20, thickness: 8}
    tints: {green: "#bccbac"}
    flower: {base_color: "#93ad88"}
    fruit: {tepal_ratio: 1.3}
  Chenopodium bonus-henricus:
    habit: {node_count: 5, leaf_size: 205, upper_leaf_scale: 0.6, basal_leaf_count: 3, basal_leaf_size: 270, basal_spread: 58}
    leaf: {base_lobe: 0.36, width_ratio: 0.85, petiole_ratio: 0.36, color: "#4f8548"}
    stem: {radius: 5}
    inflorescence: {length: 260, node_count: 8, node_range: [0, 0.45], branch_length: 55, terminal_share: 0.6, thickness: 9, bare_share: 0.1, leaf_size: 0}
    tints: {green: "#b8b868"}
  Chenopodium polyspermum:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], shoot_curve: 4, node_count: 3, leaf_size: 125, upper_leaf_scale: 0.9}
    leaf: {petiole_ratio: 0.2, apex_exponent: 0.6}
    stem: {color: "#b0685a"}
    inflorescence: {length: 360, flower_count: 240, flower_size: 8, node_count: 8, node_range: [0, 0.85], branch_length: 60, branch_angle: 48, thickness: 9, leaf_size: 110, terminal_share: 0.15}
    flower: {base_color: "#8a6a4a"}
    fruit: {tepal_ratio: 0.6}
