family:
  habit: {zigzag: 8, cluster_count: 5, flower_inclination: 60, fruit_count: 5, fruit_size: 56, fruit_stalk: 4}
  leaf: {asymmetry: 0.55, tooth_count: 39}
  inflorescence: {type: fascicle, flower_count: 11, flower_size: 28, pedicel_ratio: 0.3, spread: 120, length: 50}
  flower: {type: tubular, stamen_length: 1.3, anther_color: "#5f3048", sepal_length: 0}
  fruit: {form: disc, width_ratio: 0.8, color: "#c5d088", tip_color: "#cfc88a"}
  views: {insets: [sessile_fruit, leaf], flower: [flowering_twig, flower]}
genera:
  Ulmus:
    tints: {red: "#964a50"}
    views: {fruit: [fruit, fruiting_twig, leaf]}
species:
  Ulmus glabra:
    habit: {leaf_size: 250}
    leaf: {width_ratio: 0.62, widest_at: 0.62, vein_count: 15, petiole_ratio: 0.025, apex_exponent: 1.45}
    fruit: {seed_position: 0.48}
  Ulmus minor:
    habit: {leaf_size: 175, fruit_size: 46}
    leaf: {width_ratio: 0.56, vein_count: 10, petiole_ratio: 0.12}
    fruit: {seed_position: 0.68}
