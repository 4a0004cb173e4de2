genera:
  Acer:
    habit: {leaf_size: 300, leaf_spacing: 0.72, flower_position: terminal, fruit_count: 1, fruit_size: 120, fruit_stalk: 70, fruit_position: 0.24}
    leaf: {lobe_count: 5, spread: 150, petiole_ratio: 0.33}
    inflorescence: {length: 120, flower_size: 40, flower_count: 16}
    flower: {type: radial, petal_width: 0.5, petal_inclination: 72, ovary_size: 0.2, sepal_length: 0.42, stamen_length: 0.28}
    fruit: {form: paired}
    views: {insets: [sessile_fruit, leaf]}
species:
  Acer campestre:
    habit: {leaf_size: 235}
    leaf: {lobe_depth: 0.52, lobe_exponent: 0.75, lobe_shoulder: 0.2}
    inflorescence: {flower_count: 10}
    fruit: {wing_angle: 180, tip_color: "#cf9a7c"}
  Acer opalus:
    habit: {flower_position: lateral, flower_inclination: 160, cluster_count: 1}
    tints: {yellow: "#e3dc62"}
    leaf: {lobe_depth: 0.26, lobe_exponent: 1.0, tooth_count: 19}
    flower: {petal_inclination: 30}
    fruit: {wing_angle: 62}
  Acer platanoides:
    tints: {yellow: "#d2d95a"}
    leaf: {lobe_depth: 0.42, lobe_exponent: 2.0, lobe_shoulder: 0.36, tooth_count: 0}
    inflorescence: {flower_count: 24}
    fruit: {wing_angle: 150}
  Acer pseudoplatanus:
    habit: {flower_position: lateral, flower_inclination: 172, cluster_count: 1}
    leaf: {color: "#4c8046", lobe_depth: 0.5, lobe_exponent: 1.25, tooth_count: 28, tooth_depth: 0.035}
    inflorescence: {length: 240, flower_count: 46, flower_size: 30, width_ratio: 0.3}
    fruit: {wing_angle: 80, tip_color: "#cfa078"}
  Aesculus hippocastanum:
    habit: {leaf_size: 310, leaf_spacing: 0.9, leaf_inclination: 62, fruit_count: 1, fruit_size: 80, fruit_stalk: 40, fruit_position: 0.2}
    leaf: {leaflet_count: 7, spread: 125, vein_count: 16, tooth_count: 36, tooth_depth: 0.02, widest_at: 0.75, apex_exponent: 1.1, petiole_ratio: 0.42}
    inflorescence: {length: 300, flower_count: 40, flower_size: 56, width_ratio: 0.5}
    flower: {type: radial, petal_width: 0.85, center_color: "#e8707c", stamen_length: 0.55, stamen_spread: 20, anther_color: "#c9703a"}
    fruit: {type: nut, husk: spiny, width_ratio: 1, spine_count: 46, spine_length: 0.13, color: "#74381c", is_pendent: true}
    views: {insets: [flower, sessile_fruit]}
