family:
  fruit: {type: seed_catkin}
  habit: {fruit_size: 130, fruit_stalk: 14}
  views: {insets: [inflorescence_detail, leaf_underside]}
genera:
  Populus:
    habit: {leaf_size: 235, cluster_count: 3, bud_elongation: 2.4, crown: oval}
    inflorescence: {texture: silky, catkin_count: 1, length: 165, width: 32, anther_color: "#a5384a", scale_color: "#8a7068"}
    fruit: {is_pendent: true}
    views: {insets: [leaf, leaf_underside], flower: [flowering_twig, flower_detail, leaf]}
  Salix:
    habit: {flower_inclination: 34, leaf_inclination: 44, leaf_spacing: 0.24, cluster_count: 5, zigzag: 2}
    leaf: {petiole_ratio: 0.08, vein_count: 11, vein_angle: 52}
    inflorescence: {texture: silky, is_pendent: false, catkin_count: 1, length: 78, width: 42, anther_color: "#efcf3a", scale_color: "#6a5a44"}
    flower: {stamen_length: 0.95}
    views: {flower: [flowering_twig, flower_detail, leaf]}
species:
  Populus alba:
    habit: {twig_color: "#c9c9b8", crown: round}
    leaf: {type: traced, color: "#467548", tooth_count: 0, is_rounded: true, vein_tips: [2, 5], outline: [[0, 0], [0.2, -0.05], [0.44, 0.02], [0.39, 0.16], [0.5, 0.32], [0.56, 0.55], [0.38, 0.54], [0.24, 0.52], [0.25, 0.71], [0.12, 0.8], [0, 1.02]]}
  Populus nigra:
    habit: {twig_color: "#b59a5c"}
    leaf: {width_ratio: 0.86, widest_at: 0.3, apex_exponent: 1.45, petiole_ratio: 0.33, tooth_count: 26, tooth_depth: 0.018}
    inflorescence: {texture: scaly, width: 22, anther_color: "#b53a40", scale_color: "#8a2c38"}
  Populus tremula:
    habit: {leaf_size: 215}
    leaf: {width_ratio: 1.05, petiole_ratio: 0.46, tooth_count: 10, tooth_depth: 0.05, apex_exponent: 0.62}
  Salix alba:
    habit: {twig_color: "#a5904c", cluster_count: 3, leaf_spacing: 0.19, leaf_size: 225}
    leaf: {color: "#86a585", width_ratio: 0.18, widest_at: 0.48, apex_exponent: 1.25, tooth_count: 44, tooth_depth: 0.008}
    inflorescence: {length: 125, width: 24, scale_color: "#b5bd6c"}
  Salix appendiculata:
    habit: {leaf_size: 260, cluster_count: 2}
    leaf: {width_ratio: 0.36, widest_at: 0.68, vein_count: 14, stipule_ratio: 0.11, tooth_count: 20, tooth_depth: 0.018}
    inflorescence: {length: 62, width: 36}
  Salix aurita:
    habit: {leaf_size: 135, leaf_spacing: 0.36, twig_color: "#85503c", cluster_count: 7, leaf_inclination: 56}
    leaf: {width_ratio: 0.6, vein_count: 8, stipule_ratio: 0.17, petiole_ratio: 0.14, base_exponent: 1}
    inflorescence: {length: 48, width: 32}
  Salix caprea:
    habit: {leaf_size: 220, leaf_spacing: 0.34, leaf_inclination: 52}
    leaf: {width_ratio: 0.6, vein_count: 8, petiole_ratio: 0.14, stipule_ratio: 0.06}
    inflorescence: {length: 82, width: 62}
  Salix cinerea:
    habit: {leaf_size: 205, twig_color: "#7d786c", leaf_spacing: 0.28}
    leaf: {color: "#7d9670", width_ratio: 0.38, widest_at: 0.64, stipule_ratio: 0.1}
  Salix elaeagnos:
    habit: {leaf_size: 225, leaf_spacing: 0.12, leaf_inclination: 36, twig_color: "#96603f"}
    leaf: {width_ratio: 0.065, petiole_ratio: 0.03}
    inflorescence: {length: 72, width: 20, scale_color: "#b5b06c"}
  Salix fragilis:
    habit: {leaf_size: 285, twig_color: "#b09a58", cluster_count: 3, leaf_spacing: 0.2}
    leaf: {width_ratio: 0.21, widest_at: 0.33, apex_exponent: 1.6, tooth_count: 28, tooth_depth: 0.02}
    inflorescence: {length: 115, width: 28, scale_color: "#b5bd6c"}
    views: {insets: [inflorescence_detail, leaf]}
  Salix helvetica:
    habit: {leaf_size: 170, leaf_spacing: 0.3, cluster_count: 2, crown: mat}
    leaf: {color: "#5f8560", width_ratio: 0.4, widest_at: 0.56}
    inflorescence: {length: 95, width: 42, anther_color: "#e6dca5", scale_color: "#9a968c"}
  Salix herbacea:
    habit: {height: 300, leaf_size: 135, leaf_start: 0.8, leaf_spacing: 0.2, leaf_inclination: 68, flower_position: terminal}
    leaf: {color: "#62a048", vein_count: 5, petiole_ratio: 0.14, tooth_count: 15}
    inflorescence: {length: 40, width: 26, scale_color: "#a5b560"}
    views: {insets: [inflorescence_detail, leaf]}
  Salix purpurea:
    habit: {leaf_size: 190, twig_color: "#96384a", leaves_per_node: 2, leaf_spacing: 0.42, cluster_count: 7, leaf_inclination: 36}
    leaf: {width_ratio: 0.19, widest_at: 0.72, apex_exponent: 0.85, petiole_ratio: 0.04, tooth_depth: 0.01}
    inflorescence: {length: 78, width: 22, anther_color: "#b5384a", scale_color: "#4a3a3c"}
    flower: {has_fused_stamens: true}
  Salix reticulata:
    habit: {height: 460, leaf_size: 140, leaf_start: 0.55, leaf_spacing: 0.45, leaf_inclination: 62, flower_position: terminal}
    leaf: {width_ratio: 0.8, vein_count: 5, vein_angle: 36, petiole_ratio: 0.3, has_sunken_veins: true}
    inflorescence: {texture: scaly, length: 150, width: 17, stalk_ratio: 0.45, anther_color: "#a5504a", scale_color: "#8a4a44"}
  Salix retusa:
    habit: {height: 400, leaf_size: 88, leaf_start: 0.2, leaf_spacing: 0.36, flower_position: terminal}
    leaf: {width_ratio: 0.48, vein_count: 4, vein_angle: 25}
    inflorescence: {length: 54, width: 26, scale_color: "#a5b560"}
    views: {insets: [inflorescence_detail, leaf]}
  Salix viminalis:
    habit: {leaf_size: 330, leaf_spacing: 0.14, leaf_inclination: 32, twig_color: "#9a9a50", cluster_count: 7}
    leaf: {width_ratio: 0.1, widest_at: 0.3, apex_exponent: 1.1, petiole_ratio: 0.04, vein_count: 22}
    inflorescence: {length: 66, width: 34}
