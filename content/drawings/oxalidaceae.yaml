genera:
  Oxalis:
    fruit: {seeds_per_chamber: 1, opening: closed, color: "#b0bc78", beak_ratio: 0.25}
species:
  Oxalis acetosella:
    habit: {type: clump, shoots: [[-50, 540], [120, 420]], branch_count: 0, node_count: 0, basal_leaf_count: 5, basal_leaf_size: 380, basal_spread: 44}
    leaf: {type: obcordate, color: "#82b554", petiole_ratio: 0.72}
    stem: {radius: 1.9, color: "#b8907c"}
    inflorescence: {flower_size: 116}
    flower: {petal_inclination: 52, petal_width: 0.72, vein_color: "#b060a8", center_color: "#f0d860", anther_color: "#f6f0dc"}
    views: {insets: [flower, leaf], fruit: [fruit, seed, leaf]}
