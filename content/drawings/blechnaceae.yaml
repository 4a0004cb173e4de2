species:
  Blechnum spicant:
    habit: {frond_count: 9, has_fertile_fronds: true}
    leaf: {color: "#437a42", segment_counts: [32], segment_shape: strap, segment_width: 0.3, width_ratio: 0.2, base_ratio: 0.2, widest_at: 0.5, stalk_ratio: 0.08, stalk_color: "#5c3a2c"}
    flower: {pair_count: 1, sorus_size: 0.75, sorus_angle: 0}
