species:
  Selaginella selaginoides:
    habit: {shoot_count: 4, fork_count: 0, height: 330, cone_length: 0, fertile_zone: 0.5}
    leaf: {color: "#93b04e", length: 36, width: 12, angle: 52, spacing: 21, edge: spiny, shoot_color: "#a5b560"}
    views: {flower: [strobilus_shoot], fruit: [sessile_fruit, strobilus_shoot, seed]}
