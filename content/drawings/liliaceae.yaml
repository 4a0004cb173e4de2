family:
  habit: {type: clump, branch_count: 0}
  leaf: {petiole_ratio: 0}
  basal_leaf: {petiole_ratio: 0}
  fruit: {valve_count: 3}
genera:
  Gagea:
    views: {insets: [flower, flower_side], leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      shoots: [[0, 660]]
      node_count: 2
      leaf_range: [0.94, 0.99]
      leaf_size: 190
      upper_leaf_scale: 0.6
      leaf_inclination: 42
      basal_leaf_count: 1
      basal_leaf_size: 640
      basal_spread: 14
    leaf: {width_ratio: 0.1}
    basal_leaf: {width_ratio: 0.06}
    inflorescence: {flower_count: 5, spread: 50, length: 160, bract_ratio: 0}
    flower: {petal_width: 0.3, petal_inclination: 58, sepal_length: 0}
    fruit: {seeds_per_chamber: 2}
  Lilium:
    tints: {pink: "#d47ca8"}
    stem: {radius: 4.6, color: "#84805c"}
    habit:
      shoots: [[0, 700]]
      node_count: 2
      leaf_range: [0.4, 0.75]
      leaves_per_whorl: 7
      leaf_size: 175
      upper_leaf_scale: 0.85
      basal_leaf_count: 0
    inflorescence:
      type: bracteate_raceme
      flower_count: 5
      length: 290
      pedicel_ratio: 0.8
      flower_inclination: 160
      bud_share: 0.15
      frontality: 0.25
      bract_sizes: [40, 25]
    flower:
      type: assembled
      display_direction: [0.25, -1, 0.4]
      parts:
        - count: 6
          origin: [0.08, 0.03]
          length: 0.85
          width: 0.26
          widest_at: 0.45
          apex: 0.9
          inclination: 22
          bend: 250
          spot_count: 16
          mark_color: "#641c40"
          cup: 0
        - form: stamens
          origin: [0.15, 0]
          count: 6
          length: 0.55
          inclination: 22
          width: 0.8
          color: "#c8541c"
          base_color: "#dce0b0"
        - {form: shell, path: [[0, 0], [0.7, 0.04]], radii: [0.03, 0.012, 0.022], color: "#b8b078"}
    fruit: {seed_form: flat, seeds_per_chamber: 2, seed_color: "#a87444"}
  Lloydia:
    stem: {radius: 2.4}
    views: {leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      shoots: [[0, 640], [-120, 500]]
      node_count: 3
      leaf_size: 95
      leaf_inclination: 22
      basal_leaf_count: 3
      basal_leaf_size: 470
      basal_spread: 20
    inflorescence: {type: solitary}
    flower:
      type: assembled
      display_direction: [0.2, 0.8, 0.9]
      parts:
        - count: 6
          length: 0.62
          width: 0.48
          inclination: 42
          bend: 8
          base_color: "#ecd05c"
          vein_opacity: 0.7
          mark_color: "#a04c58"
        - form: stamens
          origin: [0.05, 0]
          count: 6
          length: 0.32
          inclination: 18
          color: "#ecc840"
    fruit: {seed_form: flat, seeds_per_chamber: 2, seed_color: "#a87444"}
  Tulipa:
    stem: {radius: 4.4}
    views: {leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      shoots: [[0, 660]]
      node_count: 3
      leaf_range: [0.08, 0.45]
      leaf_size: 370
      upper_leaf_scale: 0.7
      leaf_inclination: 20
      basal_leaf_count: 0
    leaf: {width_ratio: 0.13}
    inflorescence: {type: solitary}
    flower:
      type: assembled
      display_direction: [0.25, 1, 0.45]
      parts:
        - count: 3
          origin: [0, 0.03]
          length: 0.92
          width: 0.4
          widest_at: 0.42
          apex: 1.3
          inclination: 42
          bend: -14
          cup: 1.3
          base_color: "#c4c44c"
        - count: 3
          azimuths: [60]
          length: 0.92
          width: 0.46
          widest_at: 0.45
          apex: 1.2
          inclination: 42
          bend: -40
          cup: 1.3
        - form: stamens
          origin: [0.05, 0]
          count: 6
          length: 0.36
          inclination: 14
          width: 0.8
          color: "#e8a820"
    fruit: {width_ratio: 0.45, seed_form: flat, seeds_per_chamber: 2, seed_color: "#a87444"}
species:
  Gagea lutea:
    inflorescence: {flower_size: 79}
  Lilium martagon:
    inflorescence: {flower_size: 155}
    views: {fruit: [fruit, seed, stem_node]}
  Lloydia serotina:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 92}
  Tulipa sylvestris:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 186}
