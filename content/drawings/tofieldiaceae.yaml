family:
  fruit: {valve_count: 3}
genera:
  Tofieldia:
    tints: {yellow: "#e8e494"}
    stem: {radius: 2.8}
    habit:
      type: clump
      shoots: [[0, 640], [-100, 490]]
      node_count: 2
      leaf_range: [0.15, 0.5]
      leaf_size: 85
      leaf_inclination: 14
      basal_leaf_count: 7
      basal_leaf_size: 290
      basal_spread: 34
      basal_droop: 5
      branch_count: 0
    leaf: {width_ratio: 0.075}
    inflorescence:
      type: bracteate_raceme
      flower_count: 32
      length: 160
      pedicel_ratio: 0.3
      frontality: 0.4
    flower: {petal_width: 0.36, petal_inclination: 48, stamen_length: 0.4, ovary_size: 0.24}
    fruit: {seed_form: spindle}
species:
  Tofieldia calyculata:
    inflorescence: {flower_size: 26}
