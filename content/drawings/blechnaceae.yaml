family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
species:
  Blechnum spicant:
    habit: {frond_count: 9, has_fertile_fronds: true}
    leaf: {color: "#437a42", segment_counts: [32], segment_shape: strap, segment_width: 0.3, width_ratio: 0.2, base_ratio: 0.2, widest_at: 0.5, stalk_ratio: 0.08, stalk_color: "#5c3a2c", wing_width: 0.1, bundle_count: 3, scale_color: "#7a5030"}
    flower: {pair_count: 1, sorus_size: 0.7, sorus_angle: 0, segment_width: 0.16, sorus_range: [0.41, 0.41], sorus_offset: 0.38}
