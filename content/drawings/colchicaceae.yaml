family:
  fruit: {valve_count: 3}
genera:
  Colchicum:
    tints: {pink: "#dca0d4"}
    stem: {tuber_form: corm, radius: 6, color: "#f0e8e4"}
    views: {insets: [leaf, fruit], leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      type: clump
      shoots: [[0, 440], [-120, 320], [125, 250]]
      node_count: 0
      basal_leaf_count: 0
      branch_count: 0
      side_shoot_scale: 0.85
    leaf: {petiole_ratio: 0, width_ratio: 0.22}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 60
      flower_inclination: 8
      frontality: 0.45
      pedicel_ratio: 0.05
    flower:
      type: assembled
      display_direction: [0.12, 1, 0.55]
      parts:
        - {form: shell, path: [[0, 0], [0.3, 0]], radii: [0.024, 0.024, 0.04], color: pale}
        - count: 6
          origin: [0.27, 0.02]
          length: 0.72
          width: 0.34
          inclination: 40
          bend: -26
          cup: 1.4
          base_color: pale
          apex: 0.65
        - form: stamens
          origin: [0.36, 0]
          count: 6
          length: 0.32
          inclination: 20
          width: 0.55
          color: "#f0a820"
    fruit: {seed_form: round}
species:
  Colchicum autumnale:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 189}
