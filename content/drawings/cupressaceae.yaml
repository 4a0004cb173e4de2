family:
  tints: {blue: "#5c6c96"}
  fruit: {gloss: 0.1, calyx_ratio: 0}
  flower: {width_ratio: 0.65}
  views: {insets: [needle_shoot, needle], fruit: [berry_shoot, seed]}
genera:
  Juniperus:
    fruit: {chamber_count: 1, seeds_per_chamber: 3}
species:
  Juniperus communis subsp. alpina:
    habit: {crown: mat, is_opposite: false, branch_count: 7, cone_size: 28, cone_count: 10, branch_angle: 55}
    leaf: {length: 23, width: 5.4, spacing: 9, rank_count: 3, angle: 34, curve: 18}
  Juniperus communis subsp. communis:
    habit: {crown: columnar, is_opposite: false, branch_count: 6, cone_size: 27, cone_count: 9, branch_angle: 42}
    leaf: {length: 38, width: 4.4, spacing: 19, rank_count: 3, angle: 80}
  Juniperus sabina:
    views: {insets: [berry_shoot, needle]}
    habit: {crown: mat, is_opposite: false, branch_count: 12, twig_count: 7, branch_angle: 38, branch_length: 290, cone_size: 21, cone_count: 12}
    leaf: {color: "#4a7d54", length: 14, width: 5, spacing: 9, rank_count: 2, angle: 16, shoot_color: "#5c7a48"}
