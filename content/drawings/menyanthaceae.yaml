family:
  fruit: {is_unilocular: true}
genera:
  Menyanthes:
    stem: {radius: 5}
    views: {flower: [flower, flower_oblique, inflorescence]}
    habit:
      type: clump
      shoots: [[20, 630]]
      node_count: 0
      basal_leaf_count: 3
      basal_leaf_size: 430
      basal_spread: 38
      branch_count: 0
    basal_leaf: {petiole_ratio: 0.58, width_ratio: 0.55}
    inflorescence:
      type: bracteate_raceme
      flower_count: 12
      length: 220
      pedicel_ratio: 0.35
      frontality: 0.8
      bud_share: 0.3
    flower:
      type: assembled
      display_direction: [0.2, 0.4, 1]
      parts:
        - count: 5
          origin: [0.15, 0.03]
          length: 0.48
          width: 0.42
          widest_at: 0.4
          apex: 1
          inclination: 55
          bend: 55
          tip_color: "#f4c8d4"
          hair_count: 60
        - form: stamens
          origin: [0.2, 0]
          count: 50
          length: 0.36
          inclination: 80
          width: 0.12
          color: "#ffffff"
          base_color: "#ffffff"
        - form: stamens
          origin: [0.2, 0]
          count: 5
          length: 0.22
          inclination: 20
          color: "#8c4430"
        - form: cup
          count: 5
          notch: 0.5
          path: [[0, 0.03], [0.08, 0.08], [0.2, 0.1]]
          color: stem
    fruit: {valve_count: 2}
species:
  Menyanthes trifoliata:
    inflorescence: {flower_size: 65}
