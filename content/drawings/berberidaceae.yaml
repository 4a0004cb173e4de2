family:
  habit: {twig_color: "#b0a07c", leaf_size: 135, thorns_per_node: 3, thorn_length: 40, flower_position: lateral, flower_inclination: 155, cluster_count: 2, fruit_count: 8, fruit_size: 30, fruit_stalk: 35}
  leaf: {tooth_count: 22, tooth_depth: 0.025, petiole_ratio: 0.1}
  inflorescence: {length: 170, flower_count: 13, flower_size: 40}
  flower: {type: radial, petal_inclination: 42, petal_bend: -40, petal_width: 0.85, sepal_color: "#e9cf4a"}
  fruit: {width_ratio: 0.42, calyx_ratio: 0}
  views: {fruit: [fruiting_twig, fruit, seed]}
genera:
  Berberis:
    fruit: {chamber_count: 1, seeds_per_chamber: 2, calyx_ratio: 0}
species:
  Berberis vulgaris:
    inflorescence: {flower_size: 58, pedicel_ratio: 0.5, flower_count: 12, length: 190}
    flower: {petal_inclination: 55}
    fruit: {chamber_count: 1}
    views: {flower: [flowering_twig, flower]}
