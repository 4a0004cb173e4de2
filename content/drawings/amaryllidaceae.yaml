family:
  stem: {radius: 4.4}
  views: {leaf: [leaf, leaf_underside, underground_organ]}
  habit:
    type: clump
    shoots: [[0, 640]]
    node_count: 0
    branch_count: 0
    basal_spread: 18
    basal_droop: 20
  basal_leaf: {petiole_ratio: 0}
  fruit: {valve_count: 3}
genera:
  Allium:
    fruit: {seeds_per_chamber: 2, seed_color: "#2c2828"}
  Galanthus:
    habit: {shoots: [[-40, 600]], basal_leaf_count: 2, basal_leaf_size: 470, basal_spread: 15}
    leaf: {width_ratio: 0.07}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 260
      is_secund: true
      nod: 75
      flower_inclination: 176
      pedicel_ratio: 0.25
      frontality: 0.2
    flower:
      type: assembled
      display_direction: [0.15, -1, 0.25]
      parts:
        - form: shell
          path: [[0, 0], [0.2, 0]]
          radii: [0.02, 0.07, 0.075, 0.05]
          color: "#7ca454"
        - count: 3
          origin: [0.2, 0.04]
          length: 0.38
          width: 0.62
          inclination: 10
          notch: 0.14
          cup: 1.6
          tip_color: "#4c9440"
        - count: 3
          azimuths: [60]
          origin: [0.19, 0.04]
          length: 0.74
          width: 0.44
          inclination: 42
          bend: -34
          cup: 1.6
          widest_at: 0.58
          apex: 0.65
    fruit: {opening: closed, color: "#a4b868", is_pendent: true, width_ratio: 0.75, seed_color: "#b8a070", seeds_per_chamber: 2}
  Leucojum:
    habit: {shoots: [[-40, 690]], basal_leaf_count: 4, basal_leaf_size: 400, basal_spread: 17}
    leaf: {width_ratio: 0.09}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 240
      is_secund: true
      nod: 75
      flower_inclination: 172
      pedicel_ratio: 0.25
      frontality: 0.25
    flower:
      type: assembled
      display_direction: [0.15, -1, 0.3]
      parts:
        - {form: shell, path: [[0, 0], [0.2, 0]], radii: [0.02, 0.08, 0.09, 0.06], color: "#649448"}
        - count: 6
          origin: [0.18, 0.04]
          length: 0.72
          width: 0.58
          inclination: 62
          bend: -68
          cup: 1.2
          widest_at: 0.55
          apex: 1.1
        - count: 6
          origin: [0.62, 0.355]
          length: 0.13
          width: 0.75
          inclination: 3
          color: "#b4c434"
        - form: stamens
          origin: [0.25, 0]
          count: 6
          length: 0.3
          inclination: 16
          color: "#f0a828"
    fruit: {opening: closed, color: "#88a858", is_pendent: true, width_ratio: 0.68, seed_color: "#b8a070"}
  Narcissus:
    views: {insets: [flower, flower_side], flower: [flower, flower_side]}
    habit: {basal_leaf_count: 4, basal_leaf_size: 540, basal_spread: 15}
    leaf: {width_ratio: 0.055}
    inflorescence: {type: solitary, length: 110}
species:
  Allium schoenoprasum:
    tints: {purple: "#c484cc"}
    views: {insets: [flower_cluster, flower], flower: [flower_cluster, flower]}
    habit:
      shoots: [[0, 640], [-110, 540], [115, 490]]
      basal_leaf_count: 8
      basal_leaf_size: 560
      basal_spread: 17
      basal_droop: 8
    leaf: {width_ratio: 0.045, color: "#649870"}
    inflorescence:
      type: dense_head
      flower_count: 50
      width: 36
      height: 32
      sweep: 0.3
      bract_count: 2
      bract_length: 40
      bract_width: 0.8
      flower_size: 46
    flower:
      type: assembled
      display_direction: [0.3, 1, 0.5]
      parts:
        - count: 6
          length: 0.95
          width: 0.27
          widest_at: 0.4
          apex: 1.2
          inclination: 20
          bend: 6
          vein_opacity: 0.6
    fruit: {seed_color: "#2c2828"}
  Allium ursinum:
    habit: {basal_leaf_count: 2, basal_leaf_size: 520, basal_spread: 24}
    basal_leaf: {petiole_ratio: 0.32, width_ratio: 0.33}
    inflorescence: {flower_count: 14, spread: 80, pedicel_ratio: 0.5, length: 150, flower_size: 69}
    flower: {petal_width: 0.36, anther_color: "#f4f0d0"}
    fruit: {width_ratio: 1.15, color: "#98b060", opening: closed, seed_color: "#2c2828", seeds_per_chamber: 1, seed_form: round}
  Allium vineale:
    stem: {radius: 3.4, color: "#88a888"}
    views: {insets: [flower_cluster, underground_organ], flower: [flower_cluster, flower]}
    habit:
      shoots: [[0, 700]]
      node_count: 3
      leaf_range: [0.12, 0.5]
      leaf_size: 330
      leaf_inclination: 16
      upper_leaf_scale: 0.8
      basal_leaf_count: 0
    leaf: {width_ratio: 0.045}
    inflorescence:
      type: dense_head
      flower_count: 46
      width: 44
      height: 44
      sweep: 0.3
      open_range: [0, 0.12]
      bud_color: "#94485c"
      bract_count: 1
      bract_length: 70
      bract_inclination: 130
      core_color: "#744450"
      flower_size: 44
    flower:
      type: assembled
      display_direction: [0.3, 1, 0.4]
      parts:
        - {form: shell, path: [[0, 0], [1.1, 0]], radii: [0.015, 0.015], color: "#a87c84"}
        - count: 6
          origin: [1.1, 0.02]
          length: 0.42
          width: 0.42
          inclination: 24
          bend: -25
          apex: 0.9
        - form: stamens
          origin: [1.1, 0]
          count: 6
          length: 0.55
          inclination: 12
          width: 0.4
          color: "#8c5070"
  Galanthus nivalis:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 155}
  Leucojum vernum:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 158}
  Narcissus poeticus aggr.:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 215}
    flower:
      type: assembled
      display_direction: [0.4, 0.1, 1]
      parts:
        - form: shell
          path: [[0, 0], [0.15, 0], [0.42, 0]]
          radii: [0.02, 0.055, 0.03, 0.035, 0.05]
          color: "#9cb864"
        - {origin: [-0.05, 0.03], length: 0.3, width: 0.3, inclination: 25, color: "#c8b488"}
        - count: 6
          origin: [0.42, 0.02]
          length: 0.5
          width: 0.66
          inclination: 84
          widest_at: 0.55
          apex: 0.75
        - form: cup
          count: 14
          notch: 0.08
          path: [[0.46, 0.01], [0.52, 0.08], [0.56, 0.11]]
          color: "#f4d430"
        - {form: shell, path: [[0.56, 0], [0.585, 0]], radii: [0.105, 0.13], color: "#d82c1c"}
  Narcissus pseudonarcissus:
    tints: {yellow: "#f8c814"}
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
    inflorescence: {flower_size: 201}
    flower:
      type: assembled
      display_direction: [-1, 0.05, 0.75]
      parts:
        - form: shell
          path: [[0, 0], [0.15, 0], [0.42, 0]]
          radii: [0.02, 0.055, 0.03, 0.035, 0.05]
          color: "#9cb864"
        - {origin: [-0.05, 0.03], length: 0.3, width: 0.3, inclination: 25, color: "#c8b488"}
        - count: 6
          origin: [0.4, 0.05]
          length: 0.48
          width: 0.52
          inclination: 70
          widest_at: 0.42
          apex: 0.95
          color: "#f9efa4"
        - form: cup
          count: 12
          notch: 0.08
          path: [[0.38, 0.08], [0.55, 0.12], [0.8, 0.14], [0.92, 0.21]]
    leaf: {width_ratio: 0.075, apex_exponent: 0.3}
