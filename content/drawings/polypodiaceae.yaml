family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
species:
  Polypodium vulgare:
    leaf: {color: "#54894a", segment_counts: [17], segment_shape: strap, segment_width: 0.33, width_ratio: 0.36, widest_at: 0.25, base_ratio: 0.9, stalk_ratio: 0.32, apex_exponent: 0.7, is_alternate: true, scale_count: 0, bundle_count: 3, wing_width: 0.16}
    flower: {pair_count: 7, sorus_size: 0.085, color: "#d08a2c"}
