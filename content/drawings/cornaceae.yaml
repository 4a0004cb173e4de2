family:
  leaf: {vein_count: 4, vein_angle: 26, petiole_ratio: 0.1, widest_at: 0.42}
  flower: {petal_width: 0.4, petal_inclination: 86, stamen_length: 0.36}
  views: {fruit: [fruiting_twig, fruit, seed]}
species:
  Cornus mas:
    habit: {leaf_size: 205, fruit_count: 2, fruit_size: 50, fruit_pedicel: 25, fruit_stalk: 10, cluster_count: 5, flower_inclination: 60}
    leaf: {width_ratio: 0.5, apex_exponent: 1.3}
    inflorescence: {flower_count: 16, flower_size: 30, length: 44, spread: 110, bract_ratio: 0.5}
    fruit: {width_ratio: 0.58}
    views: {flower: [flowering_twig, flower, flower_side]}
  Cornus sanguinea:
    habit: {twig_color: "#a53a36", leaf_size: 220, fruit_count: 12, fruit_size: 22}
    inflorescence: {flower_count: 32, flower_size: 46, length: 150, dome: 0.15}
    flower: {anther_color: "#e9dc8c"}
