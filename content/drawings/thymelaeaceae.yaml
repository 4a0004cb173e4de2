family:
  flower: {petal_width: 0.7, petal_widest_at: 0.4, sepal_length: 0}
  leaf: {widest_at: 0.68, petiole_ratio: 0.03}
  views: {fruit: [fruiting_twig, fruit, seed]}
species:
  Daphne mezereum:
    tints: {pink: "#dc6fae"}
    habit: {twig_color: "#a09478", leaf_size: 190, leaf_spacing: 0.2, leaf_inclination: 40, cluster_count: 11, flower_inclination: 70, fruit_count: 4, fruit_size: 34, fruit_stalk: 0, has_fruit_spike: false}
    inflorescence: {flower_count: 3, flower_size: 56, pedicel_ratio: 0.02, spread: 70}
    views: {flower: [flowering_twig, flower_front], insets: [flower_front, sessile_fruit], fruit: [fruiting_twig, sessile_fruit, seed]}
  Daphne striata:
    tints: {pink: "#eb9cc2"}
    habit: {height: 540, is_prostrate: true, leaf_size: 85, leaf_start: 0.62, leaf_spacing: 0.14}
    leaf: {width_ratio: 0.2}
    inflorescence: {type: umbel, flower_count: 10, flower_size: 38, length: 26, spread: 70, bract_ratio: 0}
    flower: {tube_length: 1.1}
    views: {insets: [flower_side, leaf]}
