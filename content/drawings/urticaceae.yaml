family:
  habit: {type: clump, branch_count: 0, basal_leaf_count: 0, upper_leaf_scale: 1}
  flower: {type: small, lobe_count: 4, is_closed: true}
  stem: {hair_scale: 1.3}
  inflorescence: {type: branched_spikes, branches_per_node: 4, terminal_share: 0, bare_share: 0.08, thickness: 4, flower_size: 9, node_range: [0, 0.95]}
  views: {insets: [stem_detail, leaf], flower: [inflorescence, flower]}
  fruit: {type: enclosed_nutlet, color: "#b09a62", tepal_count: 2, tepal_ratio: 1.15, tepal_width: 0.8}
genera:
  Urtica:
    views: {fruit: [fruit, fruiting_branch, leaf]}
species:
  Urtica dioica:
    habit: {shoots: [[0, 760]], node_count: 2, leaf_size: 200, leaf_inclination: 76, leaf_range: [0.35, 0.78]}
    leaf: {width_ratio: 0.5, base_lobe: 0.16, apex_exponent: 1.6, tooth_count: 14, tooth_depth: 0.075, petiole_ratio: 0.2, color: "#4a7a46", long_hair_ratio: 0.025}
    inflorescence: {length: 340, flower_count: 400, node_count: 4, branch_length: 135, top_branch_scale: 0.5, branch_angle: 80, branch_turn: 120, leaf_size: 185, top_leaf_scale: 0.5, leaf_inclination: 68, flower_size: 13, thickness: 7}
    tints: {green: "#cfd09a"}
    flower: {base_color: "#a9b478"}
  Urtica urens:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 2, leaf_size: 125, leaf_range: [0.35, 0.8]}
    leaf: {width_ratio: 0.72, apex_exponent: 0.8, tooth_count: 8, tooth_depth: 0.14, petiole_ratio: 0.38, color: "#639c4a", long_hair_ratio: 0.04}
    inflorescence: {length: 260, flower_count: 190, node_count: 4, branch_length: 48, top_branch_scale: 0.7, branch_angle: 62, branch_turn: 25, leaf_size: 125, top_leaf_scale: 0.55, flower_size: 10, thickness: 6}
    tints: {green: "#cfd69a"}
