family:
  habit: {type: clump, shoots: [[0, 760]], branch_count: 0, node_count: 6, leaf_size: 155, upper_leaf_scale: 0.7}
  views: {insets: [flower, leaf]}
genera:
  Epilobium:
    fruit: {type: plumed_capsule}
    flower: {inferior_ovary_length: 0.9, petal_notch: 0.22, petal_width: 0.72, ovary_size: 0.05, style_length: 0.16, anther_color: "#efe6c4", sepal_color: "#a07c70", sepal_width: 0.28, petal_inclination: 56}
    inflorescence: {type: raceme, fruit_share: 0.35, pedicel_ratio: 0.3, bract_ratio: 1, length: 230}
    views: {fruit: [fruit, fruiting_branch, leaf]}
species:
  Circaea lutetiana:
    habit: {node_count: 3, leaf_size: 195, leaf_inclination: 68, shoots: [[-45, 760], [115, 590]], side_shoot_scale: 0.6}
    leaf: {petiole_ratio: 0.2, apex_exponent: 1.4, tooth_depth: 0.015, width_ratio: 0.55}
    stem: {radius: 2.6}
    inflorescence: {type: crucifer_raceme, length: 340, flower_count: 20, flower_size: 48, fruit_share: 0.45, cluster_share: 0.42, pedicel_angle: 112, fruit_angle: 135, fruit_pedicel_length: 24, side_branch_count: 0}
    flower: {petal_notch: 0.5, petal_width: 1.1, stamen_length: 0.5, inferior_ovary_length: 0.3, anther_color: "#f0e4d4"}
    fruit: {type: hooked_nut, size_ratio: 0.55}
    views: {insets: [fruit, leaf], fruit: [fruit, fruiting_branch]}
  Epilobium angustifolium:
    habit: {node_count: 17, leaf_size: 170, leaf_inclination: 60, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.14}
    stem: {color: "#a8705e"}
    inflorescence: {flower_count: 30, flower_size: 86, length: 370, fruit_share: 0.14, pedicel_ratio: 0.75, bract_ratio: 0.4}
    flower: {inferior_ovary_length: 0.45, petal_notch: 0.04, petal_inclination: 84, petal_width: 0.7, petal_widest_at: 0.72, sepal_length: 0.45, sepal_width: 0.16, sepal_color: "#9a3f6c", stamen_length: 0.36, stigma_lobe_count: 4, style_length: 0.3}
    tints: {pink: "#dd62b4"}
    views: {flower: [inflorescence, flower]}
  Epilobium hirsutum:
    habit: {branch_count: 2, node_count: 7}
    leaf: {width_ratio: 0.23, tooth_count: 22}
    stem: {radius: 4.4, hair_scale: 1.5}
    inflorescence: {flower_count: 8, flower_size: 117, length: 190, fruit_share: 0.25}
    flower: {stigma_lobe_count: 4, petal_width: 0.98, inferior_ovary_length: 0.7, petal_notch: 0.15}
    tints: {pink: "#d84c9f"}
  Epilobium montanum:
    habit: {node_count: 5, branch_count: 2, leaf_inclination: 62}
    leaf: {width_ratio: 0.48, petiole_ratio: 0.06, tooth_count: 18}
    stem: {radius: 2.7, color: "#a08466"}
    inflorescence: {flower_count: 7, flower_size: 62}
    flower: {stigma_lobe_count: 4, inferior_ovary_length: 1.3, petal_notch: 0.3}
    fruit: {size_ratio: 2.2}
    tints: {pink: "#eeb0d2"}
  Epilobium palustre:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 6, leaf_size: 115, leaf_inclination: 34}
    leaf: {width_ratio: 0.1}
    stem: {radius: 2.1}
    inflorescence: {flower_count: 4, flower_size: 55, length: 160, nod: 38}
    flower: {inferior_ovary_length: 1.4, petal_inclination: 44}
    fruit: {size_ratio: 2.2}
    tints: {pink: "#f3cfe2"}
  Epilobium parviflorum:
    habit: {node_count: 6, branch_count: 2, leaf_size: 140, leaf_inclination: 42}
    leaf: {width_ratio: 0.24, tooth_depth: 0.012, color: "#86a27a"}
    stem: {hair_scale: 1.4}
    inflorescence: {flower_count: 10, flower_size: 54}
    flower: {stigma_lobe_count: 4, inferior_ovary_length: 1.3}
    fruit: {size_ratio: 2.2}
    tints: {pink: "#e49ace"}
    views: {insets: [flower, stem_detail]}
  Oenothera biennis aggr.:
    habit: {node_count: 13, leaf_size: 170, basal_leaf_count: 5, basal_leaf_size: 210, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.24, tooth_depth: 0.012}
    stem: {radius: 5.5}
    inflorescence: {type: crucifer_raceme, flower_count: 19, flower_size: 174, length: 290, fruit_share: 0.66, fruit_pedicel_length: 3, fruit_angle: 20, pedicel_ratio: 0.4, cluster_share: 0.2}
    flower: {inferior_ovary_length: 0.5, petal_width: 1.2, petal_notch: 0.1, petal_inclination: 60, stamen_length: 0.26, ovary_size: 0.04, style_length: 0.22, stigma_lobe_count: 4, sepal_width: 0.2, sepal_length: 0.36, sepal_color: "#bcc068"}
    fruit: {size_ratio: 0.55, color: "#93a85e", opening: closed, calyx_ratio: 0, valve_count: 4}
    tints: {yellow: "#f8e23c"}
    views: {insets: [flower_side, fruit]}
