genera:
  Verbena:
    tints: {purple: "#ccb0e4"}
    stem: {radius: 3}
    habit:
      type: clump
      shoots: [[0, 700]]
      node_count: 3
      leaf_size: 165
      branch_count: 4
      basal_leaf_count: 0
    leaf: {lobe_count: 2, terminal_lobe: 0.4, lobe_depth: 0.7}
    inflorescence:
      type: bracteate_raceme
      flower_count: 30
      length: 300
      fruit_share: 0.55
      bud_share: 0.2
      frontality: 0.5
      flower_inclination: 55
      pedicel_ratio: 0.05
    fruit: {size_ratio: 0.5}
species:
  Verbena officinalis:
    inflorescence: {flower_size: 24}
