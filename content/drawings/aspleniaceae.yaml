species:
  Asplenium ruta-muraria:
    habit: {frond_count: 5}
    leaf: {color: "#5f8a5c", segment_counts: [3, 2], segment_shape: fan, segment_width: 0.68, edge: crenate, stalk_ratio: 0.56, width_ratio: 0.85, pinna_width: 1.0, pinna_angle: 55, apex_exponent: 0.2, is_alternate: true, stalk_color: "#7d9450"}
    flower: {pair_count: 2, sorus_size: 0.36, sorus_angle: 16}
  Asplenium trichomanes:
    habit: {frond_count: 9}
    leaf: {color: "#4f8545", segment_counts: [22], segment_shape: round, edge: crenate, tooth_depth: 0.04, width_ratio: 0.105, stalk_ratio: 0.12, apex_exponent: 0.35, stalk_color: "#33221e", rachis_color: "#3d2620"}
    flower: {pair_count: 3, sorus_size: 0.26}
  Asplenium viride:
    habit: {frond_count: 7}
    leaf: {color: "#74a84c", segment_counts: [15], segment_shape: round, segment_width: 0.9, edge: crenate, tooth_depth: 0.11, width_ratio: 0.125, stalk_ratio: 0.24, apex_exponent: 0.35, is_alternate: true, stalk_color: "#6a4630", rachis_color: "#7dab50"}
    flower: {pair_count: 3, sorus_size: 0.22}
  Phyllitis scolopendrium:
    habit: {frond_count: 5}
    leaf: {color: "#58984a", segment_shape: tongue, stalk_ratio: 0.2, stalk_color: "#6f5638"}
    flower: {pair_count: 13, sorus_size: 0.075, sorus_angle: 70}
    views: {insets: [sori, crozier], flower: [sori], leaf: [frond, crozier]}
