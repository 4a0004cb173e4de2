family:
  views: {fruit: [fertile_pinna, sessile_fruit]}
species:
  Pteridium aquilinum:
    habit: {frond_count: 1}
    leaf: {segment_counts: [11, 11, 8], width_ratio: 0.98, stalk_ratio: 0.36, pinna_width: 0.42, pinna_angle: 72, segment_shape: oblong, segment_width: 0.38, stalk_color: "#6a5634", scale_count: 0, bundle_count: 15}
