species:
  Huperzia selago:
    habit: {shoot_count: 3, fork_count: 2, cone_length: 0, height: 620}
    leaf: {color: "#568a42", length: 38, width: 8, angle: 36, spacing: 14, shoot_color: "#6f9448"}
    views: {insets: [strobilus_shoot, needle], flower: [strobilus_shoot], fruit: [sessile_fruit, strobilus_shoot, seed]}
  Lycopodium annotinum:
    leaf: {color: "#69a046", length: 30, width: 5.5, angle: 88, spacing: 11, edge: serrate, shoot_color: "#86a050"}
    flower: {width_ratio: 0.2}
    views: {insets: [flower_detail, needle]}
