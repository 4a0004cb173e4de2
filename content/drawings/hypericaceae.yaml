family:
  habit: {type: clump, shoots: [[0, 760]], node_count: 7, leaf_size: 84, upper_leaf_scale: 0.85, branch_count: 4}
  leaf: {type: marked, rim_dot_color: "#22221c"}
  inflorescence: {type: corymb, flower_count: 12, flower_size: 70, length: 170}
  flower: {petal_width: 0.5, petal_widest_at: 0.5, petal_inclination: 80, stamen_length: 0.34, anther_color: "#e0a020", spot_color: "#2a2418"}
  views: {insets: [stem_detail, leaf]}
genera:
  Hypericum:
    habit: {branch_reach: 150}
    views: {fruit: [fruit, stem_detail, leaf]}
    fruit: {seed_form: spindle}
species:
  Hypericum maculatum:
    habit: {branch_count: 2, leaf_size: 98}
    leaf: {width_ratio: 0.58}
    stem: {ridge_count: 4}
    inflorescence: {flower_count: 9, flower_size: 75}
    flower: {petal_width: 0.58, sepal_width: 0.7}
    tints: {yellow: "#f7c81e"}
  Hypericum perforatum:
    leaf: {width_ratio: 0.34, dot_color: "#e6f0c0"}
    stem: {ridge_count: 2, color: "#a39a5c"}
    inflorescence: {flower_count: 16}
    flower: {sepal_width: 0.22}
    habit: {branch_count: 2}
  Hypericum tetrapterum:
    habit: {branch_count: 2, leaf_size: 98}
    leaf: {width_ratio: 0.64, dot_color: "#cfe0a8"}
    stem: {ridge_count: 4, color: "#ab8460", radius: 4.6}
    inflorescence: {flower_count: 22, flower_size: 44, length: 120}
    flower: {sepal_width: 0.22, petal_inclination: 62}
    tints: {yellow: "#f7e05a"}
