family:
  views: {insets: [flowering_twig, leaf]}
genera:
  Quercus:
    habit: {fruit_count: 3, fruit_size: 56, fruit_stalk: 2, cluster_count: 1, leaf_size: 250, fruit_position: 0.5, leaf_spacing: 0.3}
    leaf: {lobe_exponent: 0.5, lobe_gap: 0.06, lobe_angle: 52, width_ratio: 0.62}
    inflorescence: {texture: beaded, catkin_count: 3, width: 14, length: 150, anther_color: "#bfc25c"}
    fruit: {husk: cupule, width_ratio: 0.64, color: "#a89a48"}
    views: {insets: [fruiting_twig, leaf], flower: [flowering_twig, flower_detail, leaf]}
species:
  Castanea sativa:
    habit: {leaf_size: 300, leaf_spacing: 0.26, flower_position: terminal, fruit_count: 1, fruit_size: 88, fruit_stalk: 20}
    leaf: {width_ratio: 0.32, widest_at: 0.45, vein_count: 17, vein_angle: 55, tooth_count: 18, tooth_depth: 0.035, petiole_ratio: 0.08}
    inflorescence: {texture: beaded, is_pendent: false, catkin_count: 4, length: 250, width: 18, anther_color: "#e3d680"}
    fruit: {husk: spiny, color: "#74401f", width_ratio: 1, spine_count: 420, spine_length: 0.24}
    views: {insets: [sessile_fruit, leaf]}
  Fagus sylvatica:
    habit: {leaf_size: 210, zigzag: 9, bud_elongation: 6, fruit_count: 1, fruit_size: 58, fruit_stalk: 40, cluster_count: 1}
    leaf: {width_ratio: 0.64, widest_at: 0.46, base_exponent: 0.8, vein_count: 7, petiole_ratio: 0.09, color: "#55904a", apex_exponent: 0.8}
    inflorescence: {texture: globose, length: 95, width: 36, anther_color: "#c9c26a"}
    fruit: {husk: spiny, husk_color: "#a5854c", color: "#8a5028", width_ratio: 0.62, rib_count: 3, spine_count: 130, spine_length: 0.16}
    views: {insets: [winter_twig, leaf]}
  Quercus petraea:
    leaf: {lobe_count: 5, lobe_depth: 0.4, petiole_ratio: 0.17, widest_at: 0.55, base_exponent: 1, base_lobe: 0, lobe_gap: 0.12}
    fruit: {width_ratio: 0.74}
  Quercus pubescens:
    habit: {leaf_size: 205, twig_color: "#a09a85", fruit_size: 46}
    leaf: {lobe_count: 5, lobe_depth: 0.52, petiole_ratio: 0.12, widest_at: 0.58}
    fruit: {husk_ratio: 0.48}
    views: {insets: [fruiting_twig, leaf_underside]}
  Quercus robur:
    habit: {fruit_count: 2, fruit_stalk: 105, fruit_position: 0.14, leaf_size: 235}
    leaf: {type: traced, petiole_ratio: 0.045, vein_angle: 48, is_rounded: true, vein_tips: [5, 8, 12, 16], outline: [[0, 0], [0.03, -0.03], [0.07, -0.01], [0.06, 0.06], [0.12, 0.12], [0.16, 0.21], [0.1, 0.24], [0.19, 0.32], [0.26, 0.43], [0.21, 0.47], [0.13, 0.46], [0.25, 0.57], [0.31, 0.69], [0.24, 0.72], [0.13, 0.68], [0.19, 0.79], [0.2, 0.88], [0.14, 0.89], [0.09, 0.86], [0.07, 0.96], [0, 1]]}
    fruit: {width_ratio: 0.56, husk_ratio: 0.3}
  Quercus rubra:
    habit: {leaf_size: 290, fruit_count: 2, twig_color: "#7d4a38"}
    leaf: {type: traced, petiole_ratio: 0.16, vein_angle: 50, tooth_count: 0, vein_tips: [3, 11, 19, 24], outline: [[0, 0], [0.12, 0.08], [0.2, 0.15], [0.31, 0.24], [0.24, 0.25], [0.26, 0.32], [0.15, 0.29], [0.13, 0.33], [0.24, 0.41], [0.38, 0.48], [0.34, 0.5], [0.43, 0.59], [0.31, 0.56], [0.29, 0.62], [0.15, 0.53], [0.12, 0.57], [0.19, 0.67], [0.29, 0.75], [0.25, 0.765], [0.3, 0.85], [0.2, 0.8], [0.17, 0.84], [0.09, 0.78], [0.07, 0.82], [0.13, 0.93], [0.05, 0.91], [0, 1.03]]}
    fruit: {width_ratio: 0.88, husk_ratio: 0.22, color: "#96582c"}
