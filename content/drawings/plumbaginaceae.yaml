genera:
  Armeria:
    fruit:
      type: assembled
      size_ratio: 0.8
      seed_form: spindle
      parts:
        - {form: shell, path: [[0, 0], [0.56, 0]], radii: [0.02, 0.09, 0.11, 0.11], color: "#a8845c", hair_count: 120}
        - {form: cup, count: 5, notch: 0.2, path: [[0.54, 0.11], [0.75, 0.22], [0.95, 0.42]], color: "#eee4d0"}
species:
  Armeria maritima:
    habit: {type: clump, shoots: [[0, 620], [-140, 500], [145, 420]], branch_count: 0, node_count: 0, basal_leaf_count: 34, basal_leaf_size: 180, basal_spread: 57}
    leaf: {width_ratio: 0.045, color: "#548560"}
    stem: {radius: 2.6}
    inflorescence: {type: head, flower_count: 36, flower_size: 46, length: 60, bract_ratio: 0.5, coverage: 105}
    flower: {type: radial, tube_length: 0, petal_width: 0.7, sepal_length: 0}
    tints: {pink: "#eea0c8"}
    views: {insets: [inflorescence, flower], flower: [inflorescence, flower]}
