genera:
  Alisma:
    tints: {white: "#fcf2f6"}
    habit:
      type: clump
      shoots: [[0, 700]]
      node_count: 0
      basal_leaf_count: 5
      basal_leaf_size: 400
      basal_spread: 36
      branch_count: 0
    basal_leaf: {petiole_ratio: 0.5, width_ratio: 0.5}
    inflorescence:
      type: panicle
      flower_count: 40
      length: 400
      width_ratio: 1
      pedicel_ratio: 1.3
    flower: {center_color: "#f0d450", petal_width: 1.1}
    fruit: {elongation: 0.5, beak_ratio: 0, achene_count: 20}
species:
  Alisma plantago-aquatica:
    inflorescence: {flower_size: 40}
