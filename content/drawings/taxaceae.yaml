species:
  Taxus baccata:
    habit: {crown: round, is_opposite: false, cone_size: 31, cone_count: 8, twig_count: 1, bark_color: "#8a5240"}
    leaf: {color: "#335f3a", length: 42, width: 5.6, spacing: 9, rank_count: 2, angle: 66, shoot_color: "#7d9a4a"}
    flower: {width_ratio: 0.85, color: "#dfd08a"}
    fruit: {type: cup_aril}
    views: {fruit: [berry_shoot, sessile_fruit, seed]}
