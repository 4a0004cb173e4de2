family:
  fruit: {is_unilocular: true}
genera:
  Drosera:
    stem: {radius: 2.4, color: "#b8604c"}
    views: {insets: [leaf, flower]}
    habit:
      type: clump
      shoots: [[0, 680], [-90, 540]]
      node_count: 0
      basal_leaf_count: 11
      basal_leaf_size: 215
      basal_spread: 84
    leaf: {type: sundew, color: "#b4bc5c", stipule_ratio: 0}
    basal_leaf: {petiole_ratio: 0.64}
    inflorescence:
      type: bracteate_raceme
      flower_count: 8
      length: 160
      is_secund: true
      nod: 55
      flower_inclination: 50
      frontality: 0.8
      bud_share: 0.5
    fruit: {seed_form: spindle}
species:
  Drosera rotundifolia:
    inflorescence: {flower_size: 30}
