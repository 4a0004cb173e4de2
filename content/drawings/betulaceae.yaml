family:
  views: {insets: [sessile_fruit, leaf]}
genera:
  Alnus:
    habit: {crown: oval, leaf_size: 220, fruit_count: 3, fruit_size: 44, fruit_pedicel: 22, fruit_stalk: 35, cluster_count: 2}
    inflorescence: {catkin_count: 3, scale_color: "#7d4a3a", anther_color: "#c2a04c", length: 165}
    fruit: {type: cone, color: "#5f4636", width_ratio: 0.68, row_count: 7, seed_wing: lateral}
    views: {fruit: [fruiting_twig, sessile_fruit, seed], flower: [flowering_twig, flower_detail, leaf]}
  Betula:
    habit: {crown: oval, twig_color: "#6a4a3a", fruit_count: 1, fruit_size: 85, fruit_stalk: 30, cluster_count: 1, leaf_size: 165}
    inflorescence: {width: 13, length: 170}
    fruit: {type: cone, color: "#a0a055", width_ratio: 0.26, taper: 0, row_count: 18, scale_form: pointed, seed_wing: lateral, is_pendent: true}
    views: {insets: [bark, leaf], fruit: [fruiting_twig, seed], flower: [flowering_twig, flower_detail, leaf]}
species:
  Alnus glutinosa:
    leaf: {color: "#467c40", width_ratio: 0.72, widest_at: 0.62, base_exponent: 0.85, apex_exponent: 0.4, vein_count: 6, tooth_depth: 0.04, tooth_count: 27}
  Alnus incana:
    habit: {twig_color: "#96907c", fruit_count: 4, fruit_pedicel: 0}
    leaf: {vein_count: 11, width_ratio: 0.64, tooth_count: 33, tooth_depth: 0.055, widest_at: 0.42}
    views: {insets: [sessile_fruit, leaf_underside]}
  Alnus viridis:
    habit: {crown: bush, leaf_size: 170, fruit_size: 36, fruit_pedicel: 40, cluster_count: 1}
    leaf: {width_ratio: 0.72, tooth_count: 39, tooth_depth: 0.035, vein_count: 7, widest_at: 0.42}
    fruit: {color: "#7d7a44"}
  Betula pendula:
    habit: {leaf_inclination: 85, crown: weeping}
    leaf: {petiole_ratio: 0.28, widest_at: 0.24, base_lobe: 0, base_exponent: 0.9, apex_exponent: 1.35, tooth_count: 27}
    fruit: {lateral_wing_ratio: 0.48}
  Betula pubescens:
    leaf: {width_ratio: 0.76, widest_at: 0.4, petiole_ratio: 0.24, tooth_count: 20}
    fruit: {lateral_wing_ratio: 0.3}
  Carpinus betulus:
    habit: {fruit_count: 8, fruit_size: 72, fruit_stalk: 30, cluster_count: 1, leaf_size: 225, zigzag: 7, fruit_position: 0.42, has_fruit_spike: true}
    leaf: {width_ratio: 0.54, widest_at: 0.42, vein_count: 13, tooth_count: 42, tooth_depth: 0.03, petiole_ratio: 0.1}
    inflorescence: {length: 115, width: 20, scale_color: "#a5683f", catkin_count: 1}
    fruit: {husk: wing, rib_count: 8, color: "#8a8a4c", is_pendent: true, husk_color: "#b5c26c"}
  Corylus avellana:
    habit: {fruit_count: 2, fruit_size: 54, fruit_stalk: 14, leaf_size: 225, cluster_count: 2, zigzag: 7}
    leaf: {width_ratio: 0.86, widest_at: 0.55, apex_exponent: 1.25, vein_count: 7, tooth_count: 36, petiole_ratio: 0.1, base_lobe: 0.22}
    inflorescence: {catkin_count: 3, length: 175, width: 18, anther_color: "#dcc95e", scale_color: "#b59a4c"}
    fruit: {husk: leafy, color: "#a5703a", width_ratio: 0.85}
  Ostrya carpinifolia:
    habit: {fruit_count: 1, fruit_size: 135, fruit_stalk: 45, cluster_count: 1, leaf_size: 225, fruit_position: 0.4}
    leaf: {width_ratio: 0.52, vein_count: 15, tooth_count: 42, tooth_depth: 0.04, petiole_ratio: 0.07, apex_exponent: 1.3}
    inflorescence: {catkin_count: 3, length: 200, width: 15}
    fruit: {type: cone, color: "#d5d6a0", width_ratio: 0.55, row_count: 6, column_count: 3, scale_form: pointed, is_pendent: true, seed_wing: none}
    views: {fruit: [fruiting_twig, seed]}
