family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
genera:
  Asplenium:
    leaf: {scale_count: 0, bundle_count: 1}
species:
  Asplenium ruta-muraria:
    habit: {frond_count: 5}
    leaf: {color: "#5f8a5c", segment_counts: [3, 2], segment_shape: fan, segment_width: 0.68, edge: crenate, stalk_ratio: 0.56, width_ratio: 0.85, pinna_width: 1.0, pinna_angle: 55, apex_exponent: 0.2, is_alternate: true, stalk_color: "#7d9450", tooth_count: 12, tooth_depth: 0.04}
    flower: {pair_count: 2, sorus_size: 0.42, sorus_angle: 17, sorus_range: [0.55, 0.55], ripe_scale: 3.2}
  Asplenium trichomanes:
    habit: {frond_count: 9}
    leaf: {color: "#4f8545", segment_counts: [22], segment_shape: round, edge: crenate, tooth_depth: 0.025, width_ratio: 0.105, stalk_ratio: 0.12, apex_exponent: 0.35, stalk_color: "#33221e", rachis_color: "#3d2620"}
    flower: {pair_count: 3, sorus_size: 0.26, sorus_range: [0.28, 0.68], ripe_scale: 2.2}
  Asplenium viride:
    habit: {frond_count: 7}
    leaf: {color: "#74a84c", segment_counts: [15], segment_shape: round, segment_width: 0.9, edge: crenate, tooth_depth: 0.075, width_ratio: 0.125, stalk_ratio: 0.24, apex_exponent: 0.35, is_alternate: true, stalk_color: "#6a4630", rachis_color: "#7dab50", tooth_count: 6}
    flower: {pair_count: 3, sorus_size: 0.22, sorus_offset: 0.26, sorus_angle: 30, sorus_range: [0.25, 0.6], ripe_scale: 2.2}
  Phyllitis scolopendrium:
    habit: {frond_count: 5}
    leaf: {color: "#58984a", segment_shape: tongue, stalk_ratio: 0.2, stalk_color: "#6f5638"}
    flower: {pair_count: 13, sorus_size: 0.07, sorus_angle: 70, is_paired: true, sorus_range: [0.18, 0.74], sorus_offset: 0.52, ripe_scale: 1.7}
    views: {insets: [sori, crozier], flower: [sori], leaf: [frond, stipe, crozier]}
