genera:
  Lythrum:
    fruit: {calyx_tube_width: 1.2, calyx_ratio: 1.2, seed_form: spindle, width_ratio: 0.4, seeds_per_chamber: 7}
species:
  Lythrum salicaria:
    habit: {type: clump, shoots: [[0, 760]], node_count: 6, leaf_size: 150, upper_leaf_scale: 0.7, branch_count: 2}
    leaf: {width_ratio: 0.2, base_lobe: 0.06}
    stem: {radius: 4, color: "#93806a"}
    inflorescence: {type: branched_spikes, length: 340, flower_count: 80, flower_size: 51, node_count: 0, terminal_share: 1, thickness: 17, cluster_spacing: 30}
    flower: {petal_width: 0.36, petal_inclination: 76, sepal_length: 0.15, anther_color: "#a83890", ovary_color: "#a83890", stamen_length: 0.1, ovary_size: 0.08}
    tints: {purple: "#cc48ac"}
    views: {insets: [flower, stem_node], flower: [inflorescence, flower]}
