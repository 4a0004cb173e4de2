species:
  Athyrium filix-femina:
    leaf: {color: "#79a84e", segment_counts: [24, 17], segment_shape: pointed, segment_width: 0.36, edge: serrate, tooth_depth: 0.13, base_ratio: 0.3, widest_at: 0.45, width_ratio: 0.4, pinna_width: 0.23, is_alternate: true, scale_color: "#6a4a30"}
    flower: {pair_count: 5, sorus_size: 0.075, sorus_angle: 25}
