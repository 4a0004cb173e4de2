genera:
  Linum:
    fruit: {seeds_per_chamber: 2}
species:
  Linum catharticum:
    habit: {type: clump, shoots: [[0, 760], [-105, 670], [110, 590]], branch_count: 0, node_count: 6, leaf_size: 44, upper_leaf_scale: 0.85, leaf_inclination: 26}
    leaf: {width_ratio: 0.3, color: "#7aa484"}
    stem: {radius: 1.5}
    inflorescence: {flower_count: 9, flower_size: 30, length: 270}
    flower: {petal_width: 0.6, center_color: "#eed650"}
    views: {insets: [flower, stem_node]}
