species:
  Reseda lutea:
    habit: {type: clump, shoots: [[0, 760], [-105, 670], [110, 590]], node_count: 5, leaf_size: 135, upper_leaf_scale: 0.8, branch_count: 0, basal_leaf_count: 4, basal_leaf_size: 150}
    leaf: {width_ratio: 0.16, pair_counts: [2], outline_width: 0.75, outline_widest_at: 0.4, segment_width: 0.2, lobe_count: 0, branch_angle: 32, type: multiply_divided}
    inflorescence: {type: branched_spikes, length: 230, flower_count: 80, flower_size: 24, node_count: 0, terminal_share: 1, thickness: 24, tip_thickness: 0.2}
    flower: {type: small, lobe_count: 6, petal_notch: 0.5, petal_width: 0.55, anther_color: "#d8b050", stamen_length: 0.18, outer_petal_scale: 1.6}
    tints: {yellow: "#e6e08a"}
    fruit: {opening: teeth, color: "#a9b868", is_unilocular: true, width_ratio: 0.4, size_ratio: 0.9}
    views: {insets: [flower, leaf], flower: [inflorescence, flower]}
