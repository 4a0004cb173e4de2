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
    fruit:
      type: assembled
      parts:
        - form: shell
          count: 18
          path: [[0, 0.12], [0.16, 0.32], [0.3, 0.3]]
          radii: [0, 0.1, 0.12, 0]
          flattening: 0.45
          color: "#b0b064"
        - {count: 3, length: 0.42, width: 0.7, inclination: 100, color: stem, origin: [-0.04, 0]}
species:
  Alisma plantago-aquatica:
    inflorescence: {flower_size: 40}
