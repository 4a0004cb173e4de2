family:
  views: {fruit: [fruiting_twig, fruit, seed]}
  habit: {fruit_size: 29, fruit_stalk: 4, fruit_pedicel: 32, leaf_size: 195}
  inflorescence: {flower_size: 28, pedicel_ratio: 1, flower_count: 5}
species:
  Frangula alnus:
    habit: {twig_color: "#6a5048", fruit_position: 0.5}
    leaf: {width_ratio: 0.62, widest_at: 0.56, vein_count: 8, vein_angle: 58, petiole_ratio: 0.14, apex_exponent: 0.62}
    flower: {petal_inclination: 40, petal_width: 0.6}
    fruit: {chamber_count: 3}
    views: {flower: [flower, flower_side, flowering_twig]}
  Rhamnus cathartica:
    habit: {fruit_count: 7, thorn_length: 56, leaf_size: 170}
    leaf: {width_ratio: 0.66, widest_at: 0.45, vein_count: 3, vein_angle: 25, tooth_count: 32, tooth_depth: 0.02, petiole_ratio: 0.24}
    flower: {petal_width: 0.42, petal_inclination: 80}
    fruit: {chamber_count: 4}
    views: {flower: [flower, flower_side, flowering_twig]}
