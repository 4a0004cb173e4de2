family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
species:
  Athyrium filix-femina:
    leaf: {color: "#79a84e", segment_counts: [24, 17], segment_shape: pointed, segment_width: 0.36, edge: serrate, tooth_depth: 0.018, base_ratio: 0.3, widest_at: 0.45, width_ratio: 0.4, pinna_width: 0.23, is_alternate: true, scale_color: "#6a4a30", lobe_count: 8, lobe_depth: 0.55, tooth_count: 26, scale_count: 14}
    flower: {pair_count: 6, sorus_size: 0.065, sorus_angle: 25, sorus_offset: 0.3, sorus_range: [0.1, 0.66]}
