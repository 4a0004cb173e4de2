genera:
  Ranunculus:
    tints: {yellow: "#f9d21c"}
    flower: {petal_gloss: 0.55, petal_inclination: 70, petal_bend: -12, petal_width: 0.95}
    views: {insets: [flower_side, leaf]}
species:
  Ranunculus acris:
    views: {insets: [flower, basal_leaf]}
    leaf: {segment_count: 3, spread: 55, segment_width: 0.12}
    basal_leaf: {segment_count: 5, spread: 116, segment_width: 0.17}
    inflorescence: {flower_count: 5}
