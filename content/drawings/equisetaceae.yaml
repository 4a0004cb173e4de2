family:
  stem: {color: "#7fa85c", radius: 6.5}
  flower: {color: "#c2a06a"}
  views: {fruit: [horsetail_cone, sessile_fruit, seed], flower: [strobilus_shoot, flower_detail, horsetail_node]}
species:
  Equisetum arvense:
    habit: {branch_length: 200, branch_angle: 52, first_internode_ratio: 1.45}
    leaf: {cavity_ratio: 0.25}
    flower: {width_ratio: 0.28}
  Equisetum fluviatile:
    stem: {radius: 9}
    habit: {shoot_count: 3, node_count: 13, branch_count: 6, branch_length: 75, branch_range: [0.4, 0.65], first_internode_ratio: 0.8}
    leaf: {tooth_count: 20, tooth_ratio: 0.28, cavity_ratio: 0.84, color: "#a5ab5e"}
    flower: {color: "#7d7048", width_ratio: 0.45}
  Equisetum hyemale:
    stem: {color: "#467858", radius: 8}
    habit: {shoot_count: 5, node_count: 8, branch_count: 0}
    leaf: {tooth_count: 20, tooth_ratio: 0.1, has_dark_band: true, color: "#d5d2bd", tooth_color: "#2b2624", cavity_ratio: 0.66}
    flower: {color: "#6f6540", width_ratio: 0.45, has_apical_point: true}
  Equisetum palustre:
    stem: {radius: 5.5}
    habit: {shoot_count: 3, node_count: 9, branch_count: 6, branch_length: 135, branch_angle: 42, branch_turn: -32, branch_range: [0.2, 0.7], first_internode_ratio: 0.45}
    leaf: {tooth_count: 7, cavity_ratio: 0.15, tooth_color: "#2b2624", tooth_margin_color: "#fbf9ec"}
    flower: {color: "#6f6040", width_ratio: 0.3}
  Equisetum sylvaticum:
    habit: {node_count: 9, branch_count: 11, branch_length: 205, branch_angle: 62, branch_turn: 70, branch_range: [0.3, 0.95], branch_color: "#74ab48"}
    leaf: {tooth_count: 4, tooth_color: "#a5643a", tooth_ratio: 0.6, cavity_ratio: 0.42, ridge_count: 12}
  Equisetum telmateia:
    stem: {color: "#ece9cf", radius: 12}
    habit: {node_count: 16, branch_count: 26, branch_length: 185, branch_angle: 72, branch_turn: -18, branch_range: [0.18, 0.97], first_internode_ratio: 0.5}
    leaf: {tooth_count: 28, color: "#c9d0a0", tooth_ratio: 0.5, cavity_ratio: 0.66}
