genera:
  Fraxinus:
    habit: {twig_color: "#96987f", leaf_size: 320, leaf_inclination: 45, bud_elongation: 1.2, fruit_count: 4, fruit_size: 92, fruit_pedicel: 30, fruit_stalk: 30}
    fruit: {width_ratio: 0.2, seed_position: 0.2}
    views: {fruit: [fruit, fruiting_twig, leaf]}
  Ligustrum:
    fruit: {chamber_count: 2}
species:
  Fraxinus excelsior:
    habit: {cluster_count: 1, flower_inclination: 50, crown: oval, flower_position: lateral, fruit_count: 7, has_fruit_spike: true, fruit_position: 0.25, leaf_spacing: 0.7, flower_scale: 0.8}
    tints: {purple: "#5f3558"}
    leaf: {pair_count: 5, width_ratio: 0.3, tooth_count: 16, tooth_depth: 0.03}
    inflorescence: {length: 75, flower_count: 40, flower_size: 30, width_ratio: 0.9}
    flower: {type: catkin_flower, has_bract: false, anther_color: "#5f3050"}
    views: {insets: [winter_twig, leaf]}
  Fraxinus ornus:
    leaf: {pair_count: 3, width_ratio: 0.45, tooth_count: 16, tooth_depth: 0.025}
    inflorescence: {length: 240, flower_count: 70, flower_size: 60, width_ratio: 0.85}
    flower: {petal_width: 0.22, stamen_length: 0.34, sepal_length: 0}
  Ligustrum vulgare:
    habit: {leaf_size: 150, fruit_count: 12, fruit_size: 23, twig_color: "#8a8570"}
    leaf: {width_ratio: 0.3, widest_at: 0.48, petiole_ratio: 0.07}
    inflorescence: {length: 190, flower_count: 50, flower_size: 32, width_ratio: 0.55}
    flower: {lobe_depth: 0.42, sepal_length: 0.14, stamen_length: 0.85}
    fruit: {is_pendent: false, calyx_ratio: 0}
    views: {fruit: [fruiting_twig, fruit, seed]}
