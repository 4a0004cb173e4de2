species:
  Botrychium lunaria:
    leaf: {color: "#7dab58", segment_counts: [6], segment_shape: fan, segment_width: 1.15, width_ratio: 0.4, base_ratio: 0.9, apex_exponent: 0.22, stalk_ratio: 0.14, pinna_angle: 72, stalk_color: "#93b060", scale_count: 0}
    views: {leaf: [frond, pinna], fruit: [sori, sessile_fruit, seed]}
