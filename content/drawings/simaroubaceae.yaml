family:
  habit: {leaf_size: 370, leaf_spacing: 0.3, leaf_inclination: 44, twig_color: "#a57c50", fruit_count: 4, fruit_size: 72, fruit_pedicel: 24, fruit_position: 0.22}
  leaf: {pair_count: 8, width_ratio: 0.33, widest_at: 0.25}
  inflorescence: {length: 220, flower_count: 70, flower_size: 26}
  fruit: {width_ratio: 0.27, seed_position: 0.5, color: "#cfb060", tip_color: "#d2764a"}
  views: {insets: [sessile_fruit, leaf]}
