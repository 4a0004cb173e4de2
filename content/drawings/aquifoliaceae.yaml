family:
  habit: {twig_color: "#6f9448", leaf_size: 225, fruit_count: 6, fruit_size: 26, fruit_stalk: 6, cluster_count: 2, crown: oval}
  leaf: {petiole_ratio: 0.08, width_ratio: 0.58, tooth_count: 6, tooth_depth: 0.13, vein_angle: 65}
  inflorescence: {flower_count: 6, flower_size: 40, spread: 100}
  views: {fruit: [fruiting_twig, fruit, seed]}
species:
  Ilex aquifolium:
    fruit: {chamber_count: 4}
    views: {flower: [flower, flower_side, flowering_twig]}
