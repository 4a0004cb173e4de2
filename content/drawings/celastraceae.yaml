genera:
  Euonymus:
    habit: {twig_color: "#5f8f48", leaf_size: 200, flower_position: lateral, flower_inclination: 48, cluster_count: 2, fruit_count: 3, fruit_size: 46, fruit_pedicel: 48}
    leaf: {tooth_count: 34, tooth_depth: 0.01, petiole_ratio: 0.08, width_ratio: 0.4}
    inflorescence: {length: 130, flower_count: 5, flower_size: 46}
    tints: {green: "#d2dca0"}
    flower: {petal_width: 0.38, petal_inclination: 85, ovary_size: 0.26}
    fruit: {type: lobed_capsule}
    views: {insets: [flower, fruit], fruit: [fruiting_twig, fruit, seed]}
  Parnassia:
    fruit: {is_unilocular: true}
species:
  Parnassia palustris:
    habit: {height: 640, node_count: 1, leaf_range: [0.4, 0.4], leaf_scale: 1.0, basal_leaf_count: 6, basal_leaf_scale: 0.9, basal_spread: 60}
    leaf: {petiole_ratio: 0, width_ratio: 0.85, apex_exponent: 0.75, base_lobe: 0.4, widest_at: 0.33}
    basal_leaf: {petiole_ratio: 0.55}
    inflorescence: {flower_size: 125}
    flower: {petal_width: 0.8, petal_widest_at: 0.52, vein_color: "#8a9a80", ovary_size: 0.2, stamen_length: 0.24, stamen_spread: 70, anther_color: "#dcd570", style_length: 0.02}
    fruit: {valve_count: 4}
    views: {insets: [flower, basal_leaf], fruit: [fruit, seed]}
