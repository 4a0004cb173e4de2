family:
  habit: {twig_color: "#85786a", leaf_size: 150, leaf_spacing: 0.19, leaf_inclination: 44, thorn_length: 62, flower_position: lateral, cluster_count: 1, fruit_count: 22, fruit_size: 24, fruit_stalk: 0, has_fruit_spike: true, fruit_position: 0.42}
  inflorescence: {flower_count: 4, flower_size: 18, pedicel_ratio: 0.3}
  fruit: {is_pendent: false, width_ratio: 0.85}
  views: {insets: [fruiting_twig, leaf_underside], flower: [flowering_twig, flower], fruit: [fruiting_twig, fruit, seed]}
species:
  Hippophae rhamnoides:
    flower: {type: petaloid_calyx, sepal_count: 2, petal_width: 0.9}
    views: {flower: [flower, flower_side]}
