family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
genera:
  Dryopteris:
    leaf: {bundle_count: 5}
species:
  Dryopteris carthusiana:
    leaf: {color: "#7ba54c", segment_counts: [15, 9], segment_shape: pointed, segment_width: 0.48, edge: serrate, tooth_depth: 0.03, stalk_ratio: 0.42, width_ratio: 0.46, widest_at: 0.15, base_ratio: 0.92, pinna_width: 0.4, pinna_angle: 68, scale_color: "#d2b47c", lobe_count: 5, lobe_depth: 0.55, tooth_count: 16, has_bristle_tips: true, scale_count: 12}
    flower: {sorus_size: 0.09, sorus_offset: 0.34}
  Dryopteris dilatata:
    habit: {frond_count: 2}
    leaf: {color: "#467c42", segment_counts: [13, 10, 5], segment_shape: pointed, segment_width: 0.62, edge: serrate, tooth_depth: 0.08, stalk_ratio: 0.32, width_ratio: 0.66, pinna_width: 0.44, apex_exponent: 0.7, scale_color: "#c9a068", tooth_count: 6, has_bristle_tips: true, scale_stripe_color: "#33211a", scale_count: 44}
    flower: {pair_count: 3, sorus_size: 0.12, sorus_range: [0.2, 0.62]}
  Dryopteris filix-mas:
    leaf: {color: "#548c46", segment_counts: [24, 15], edge: serrate, tooth_depth: 0.025, stalk_ratio: 0.18, width_ratio: 0.34, pinna_width: 0.23, is_alternate: true, tooth_count: 14, segment_width: 0.48, bundle_count: 7, scale_color: "#c9a068"}
    flower: {pair_count: 4, sorus_size: 0.14, sorus_range: [0.12, 0.6]}
