family:
  habit: {type: clump, shoots: [[0, 760]], branch_count: 0, basal_leaf_count: 0}
  fruit: {part_count: 3, width_ratio: 0.85, color: "#9ab062", type: schizocarp}
  views: {insets: [flower, leaf], flower: [inflorescence, flower]}
genera:
  Euphorbia:
    inflorescence: {type: spurge_umbel}
    flower: {type: cyathium}
    fruit: {type: schizocarp, width_ratio: 0.72, beak_ratio: 0.2}
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Mercurialis:
    flower: {type: small, lobe_count: 3, is_closed: true}
    fruit: {part_count: 2, surface: bristly}
    inflorescence: {type: branched_spikes, flower_size: 11, branches_per_node: 2, bare_share: 0.42, thickness: 4, cluster_spacing: 16, terminal_share: 0, branch_angle: 26, branch_turn: 14, top_branch_scale: 0.9, top_leaf_scale: 0.75}
species:
  Euphorbia amygdaloides:
    habit: {node_count: 15, leaf_size: 165, upper_leaf_scale: 0.65, leaf_range: [0.42, 0.75], leaf_inclination: 76, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.26, color: "#3f6f44"}
    stem: {color: "#a8665a", radius: 4.4}
    inflorescence: {flower_count: 6, flower_size: 60, length: 300, ray_length: 105, lateral_ray_count: 6, whorl_leaf_size: 60}
    flower: {horn_length: 0.08, bract_width: 1.75}
    tints: {green: "#bfd058"}
  Euphorbia cyparissias:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 40, leaf_size: 72, upper_leaf_scale: 1, leaf_inclination: 62, leaf_range: [0.15, 0.98], leaf_divergence: 137.5}
    leaf: {width_ratio: 0.06, color: "#7aa680"}
    inflorescence: {flower_count: 12, flower_size: 33, length: 130, ray_length: 90, lateral_ray_count: 2, whorl_leaf_size: 55}
    flower: {horn_length: 0.06, gland_color: "#dba428"}
    tints: {yellow: "#dcd840"}
    fruit: {surface: granular}
  Euphorbia helioscopia:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 5, leaf_size: 85, upper_leaf_scale: 1.3, leaf_range: [0.4, 0.9]}
    leaf: {width_ratio: 0.6, widest_at: 0.76, apex_exponent: 0.5, tooth_start: 0.55, tooth_depth: 0.02, color: "#86ad54"}
    stem: {color: "#a3a468", radius: 4}
    inflorescence: {flower_count: 5, flower_size: 51, length: 120, ray_length: 105, spread: 64, fork_count: 3, whorl_leaf_size: 115}
    flower: {gland_color: "#a9b838"}
    tints: {green: "#c4d25a"}
  Euphorbia peplus:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 6, leaf_size: 68, upper_leaf_scale: 1.1, leaf_range: [0.25, 0.9]}
    leaf: {width_ratio: 0.66, petiole_ratio: 0.22, color: "#78ab58"}
    stem: {radius: 2.5}
    inflorescence: {flower_count: 3, flower_size: 51, length: 120, ray_length: 85, fork_count: 3, whorl_leaf_size: 72}
    flower: {horn_length: 0.13, bract_width: 0.85, gland_color: "#bcc850"}
    tints: {green: "#8dba5e"}
  Mercurialis annua:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 3, leaf_size: 115, upper_leaf_scale: 1}
    leaf: {width_ratio: 0.44, petiole_ratio: 0.16, tooth_count: 10, color: "#7dac52"}
    inflorescence: {length: 170, flower_count: 90, node_count: 3, node_range: [0, 0.9], branch_length: 105, leaf_size: 110, flower_size: 14}
    tints: {green: "#d0d468"}
    views: {insets: [fruit, leaf]}
  Mercurialis perennis:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 1, leaf_size: 110, leaf_range: [0.9, 0.9]}
    leaf: {width_ratio: 0.4, petiole_ratio: 0.1, tooth_count: 20, color: "#3f7444"}
    inflorescence: {length: 150, flower_count: 90, node_count: 3, node_range: [0, 0.9], branch_length: 150, leaf_size: 180, flower_size: 13}
    tints: {green: "#bcc862"}
    views: {insets: [fruit, leaf]}
