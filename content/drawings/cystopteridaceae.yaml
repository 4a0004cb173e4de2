family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
species:
  Cystopteris fragilis:
    habit: {frond_count: 3}
    leaf: {color: "#7dab58", segment_counts: [12, 6], segment_shape: pointed, segment_width: 0.58, edge: serrate, tooth_depth: 0.03, stalk_ratio: 0.36, width_ratio: 0.42, widest_at: 0.3, base_ratio: 0.72, pinna_width: 0.42, pinna_angle: 70, stalk_color: "#85583a", lobe_count: 4, lobe_depth: 0.48, tooth_count: 14, scale_count: 2, rachis_color: "#a9b268"}
    flower: {pair_count: 4, sorus_size: 0.08, color: "#54402c", has_hooded_indusium: true, sorus_offset: 0.42}
  Gymnocarpium dryopteris:
    habit: {frond_count: 2}
    leaf: {color: "#7db250", segment_counts: [8, 7, 7], stalk_ratio: 0.52, width_ratio: 1.3, pinna_width: 0.6, pinna_angle: 70, apex_exponent: 1.0, basal_pinna_gap: 0.25, stalk_color: "#4a3a2c", edge: crenate, tooth_depth: 0.018, scale_count: 4, scale_color: "#d2b47c", segment_width: 0.5}
    flower: {sorus_size: 0.08, sorus_offset: 0.68}
