species:
  Dryopteris carthusiana:
    leaf: {color: "#7ba54c", segment_counts: [15, 9], segment_shape: pointed, segment_width: 0.48, edge: spiny, tooth_depth: 0.16, stalk_ratio: 0.42, width_ratio: 0.46, widest_at: 0.15, base_ratio: 0.92, pinna_width: 0.4, pinna_angle: 68, scale_color: "#d2b47c"}
    flower: {sorus_size: 0.09}
  Dryopteris dilatata:
    habit: {frond_count: 2}
    leaf: {color: "#467c42", segment_counts: [13, 10, 5], segment_shape: pointed, segment_width: 0.5, edge: spiny, tooth_depth: 0.12, stalk_ratio: 0.32, width_ratio: 0.66, pinna_width: 0.44, apex_exponent: 0.7, scale_color: "#40291c"}
    flower: {pair_count: 3, sorus_size: 0.1}
  Dryopteris filix-mas:
    leaf: {color: "#548c46", segment_counts: [24, 15], edge: serrate, tooth_depth: 0.02, stalk_ratio: 0.18, width_ratio: 0.34, pinna_width: 0.23, is_alternate: true}
    flower: {pair_count: 4, sorus_size: 0.14}
