genera:
  Humulus:
    views: {insets: [fruit, leaf], fruit: [fruit, seed]}
    habit:
      type: leafy_shoots
      posture: twining
      node_count: 4
      leaf_size: 220
      leaf_inclination: 78
      flowering_range: [0.35, 1]
      flowers_per_axil: 3
      flower_size: 66
      stalk_length: 105
      stalk_inclination: 112
      is_paired: true
      fruit_count: 12
    leaf: {lobe_count: 5, lobe_depth: 0.6, lobe_exponent: 2, spread: 140, stipule_ratio: 0}
    fruit:
      type: assembled
      is_pendent: true
      size_ratio: 1
      parts:
        - count: 5
          origin: [0.62, 0.02]
          length: 0.42
          width: 0.7
          inclination: 16
          apex: 0.9
          color: "#c8d488"
        - count: 6
          azimuths: [30]
          origin: [0.42, 0.08]
          length: 0.45
          width: 0.75
          inclination: 26
          bend: -15
          apex: 0.9
          color: "#c0d080"
        - count: 6
          origin: [0.2, 0.1]
          length: 0.45
          width: 0.8
          inclination: 34
          bend: -22
          apex: 0.9
          color: "#b8c878"
        - count: 6
          azimuths: [30]
          origin: [0, 0.04]
          length: 0.48
          width: 0.8
          inclination: 50
          bend: -35
          apex: 0.9
          color: "#acc070"
