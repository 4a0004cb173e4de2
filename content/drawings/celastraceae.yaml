family:
  habit: {twig_color: "#5f8f48", leaf_size: 200, flower_position: lateral, flower_inclination: 48, cluster_count: 2, fruit_count: 3, fruit_size: 46, fruit_pedicel: 48}
  leaf: {tooth_count: 34, tooth_depth: 0.01, petiole_ratio: 0.08, width_ratio: 0.4}
  inflorescence: {length: 130, flower_count: 5, flower_size: 46}
  tints: {green: "#d2dca0"}
  flower: {petal_width: 0.38, petal_inclination: 85, ovary_size: 0.26}
  fruit: {type: lobed_capsule}
  views: {insets: [flower, fruit], fruit: [fruiting_twig, fruit, seed]}
