family:
  habit: {leaf_size: 345, leaf_spacing: 0.42, leaf_inclination: 42, cluster_count: 1, fruit_count: 2, fruit_size: 66, fruit_stalk: 14}
  leaf: {pair_count: 3, terminal_scale: 1.4, basal_scale: 0.6, width_ratio: 0.5, vein_count: 10}
  inflorescence: {width: 26, length: 170, anther_color: "#8aa54c", scale_color: "#5c7038"}
  fruit: {color: "#86a84e", kernel_color: "#b58c58", width_ratio: 0.88}
  views: {insets: [seed, leaf]}
species:
  Juglans regia:
    fruit: {is_wrinkled: true}
