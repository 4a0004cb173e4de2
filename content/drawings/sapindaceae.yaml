genera:
  Acer:
    habit: {leaf_size: 300, leaf_spacing: 0.72, flower_position: terminal, fruit_count: 1, fruit_size: 120, fruit_stalk: 70, fruit_position: 0.24}
    leaf: {petiole_ratio: 0.33}
    inflorescence: {length: 120, flower_size: 40, flower_count: 16}
    flower: {type: radial, petal_width: 0.5, petal_inclination: 72, ovary_size: 0.2, sepal_length: 0.42, stamen_length: 0.28, sepal_color: "#b5c260"}
    fruit: {form: paired}
    views: {insets: [sessile_fruit, leaf]}
species:
  Acer campestre:
    habit: {leaf_size: 235}
    leaf: {type: traced, is_rounded: true, vein_tips: [3, 8], outline: [[0, 0], [0.12, -0.1], [0.32, -0.13], [0.5, -0.05], [0.46, 0.06], [0.34, 0.12], [0.6, 0.24], [0.65, 0.35], [0.76, 0.55], [0.58, 0.55], [0.44, 0.52], [0.18, 0.33], [0.23, 0.56], [0.25, 0.75], [0.14, 0.81], [0.08, 0.95], [0, 1.02]]}
    inflorescence: {flower_count: 10}
    fruit: {wing_angle: 180, tip_color: "#cf9a7c"}
  Acer opalus:
    habit: {flower_position: lateral, flower_inclination: 160, cluster_count: 1, leaf_size: 255, leaf_spacing: 1.4}
    tints: {yellow: "#e3dc62"}
    leaf: {type: traced, tooth_count: 17, tooth_depth: 0.035, vein_tips: [3, 6], outline: [[0, 0], [0.14, -0.13], [0.36, -0.16], [0.57, -0.04], [0.55, 0.13], [0.68, 0.32], [0.74, 0.62], [0.52, 0.66], [0.32, 0.64], [0.22, 0.86], [0, 1.02]]}
    flower: {petal_inclination: 30}
    fruit: {wing_angle: 62}
    inflorescence: {length: 170, flower_size: 52, flower_count: 12}
  Acer platanoides:
    tints: {yellow: "#d2d95a"}
    leaf: {type: traced, tooth_count: 0, vein_tips: [5, 12], outline: [[0, 0], [0.12, -0.1], [0.3, -0.12], [0.4, -0.155], [0.42, -0.08], [0.62, -0.03], [0.47, 0.05], [0.43, 0.14], [0.52, 0.21], [0.72, 0.3], [0.66, 0.35], [0.72, 0.46], [0.89, 0.64], [0.66, 0.57], [0.55, 0.58], [0.53, 0.71], [0.39, 0.55], [0.27, 0.44], [0.21, 0.45], [0.22, 0.58], [0.3, 0.84], [0.16, 0.79], [0.07, 0.87], [0, 1.08]]}
    inflorescence: {flower_count: 24}
    fruit: {wing_angle: 150}
    habit: {leaf_size: 275, leaf_spacing: 0.9}
  Acer pseudoplatanus:
    habit: {flower_position: lateral, flower_inclination: 172, cluster_count: 1, leaf_spacing: 1.3, leaf_size: 290}
    leaf: {color: "#4c8046", lobe_depth: 0.5, lobe_exponent: 1.25, tooth_count: 28, tooth_depth: 0.035, spread: 150}
    inflorescence: {length: 240, flower_count: 46, flower_size: 38, width_ratio: 0.3}
    fruit: {wing_angle: 80, tip_color: "#cfa078"}
    tints: {green: "#c5cf62"}
  Aesculus hippocastanum:
    habit: {leaf_size: 310, leaf_spacing: 0.9, leaf_inclination: 62, fruit_count: 1, fruit_size: 80, fruit_stalk: 40, fruit_position: 0.2}
    leaf: {leaflet_count: 7, spread: 125, vein_count: 16, tooth_count: 36, tooth_depth: 0.02, widest_at: 0.75, apex_exponent: 1.1, petiole_ratio: 0.42}
    inflorescence: {length: 300, flower_count: 40, flower_size: 56, width_ratio: 0.5}
    flower: {type: radial, petal_width: 0.85, center_color: "#e8707c", stamen_length: 0.4, stamen_spread: 20, anther_color: "#c9703a"}
    fruit: {type: nut, husk: spiny, width_ratio: 1, spine_count: 46, spine_length: 0.13, color: "#74381c", is_pendent: true}
    views: {insets: [flower, sessile_fruit]}
