family:
  views: {leaf: [leaf, leaf_underside, underground_organ]}
  fruit: {valve_count: 3}
genera:
  Crocus:
    stem: {tuber_form: corm, radius: 6, color: "#e8e4d8"}
    habit:
      type: clump
      shoots: [[10, 330], [-130, 230]]
      node_count: 0
      basal_leaf_count: 4
      basal_leaf_size: 430
      basal_spread: 20
      branch_count: 0
      side_shoot_scale: 0.8
    leaf: {type: marked, width_ratio: 0.045, color: "#48784a", stripe_color: "#eaefd2"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 60
      flower_inclination: 6
      frontality: 0.35
      pedicel_ratio: 0.05
    flower:
      type: assembled
      display_direction: [0.12, 1, 0.4]
      parts:
        - {form: shell, path: [[0, 0], [0.3, 0]], radii: [0.022, 0.025, 0.04], color: "#c4b0dc"}
        - count: 6
          origin: [0.27, 0.02]
          length: 0.72
          width: 0.36
          inclination: 34
          bend: -36
          cup: 1.6
          base_color: "#a488cc"
        - form: stamens
          origin: [0.4, 0]
          count: 3
          length: 0.3
          inclination: 10
          width: 0.8
          color: "#f4b418"
    fruit: {seeds_per_chamber: 2}
  Iris:
    views: {insets: [flower, fruit], fruit: [fruit, seed, leaf]}
    habit:
      type: clump
      shoots: [[-30, 640], [120, 490]]
      node_count: 2
      leaf_range: [0.25, 0.6]
      leaf_size: 260
      leaf_inclination: 14
      basal_leaf_count: 6
      basal_spread: 17
      basal_droop: 12
      branch_count: 0
    basal_leaf: {petiole_ratio: 0}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 120
      flower_inclination: 6
      pedicel_ratio: 0.2
      bud_share: 0
      bract_sizes: [100, 100]
      bract_inclination: 20
      frontality: 0.45
    flower: {type: assembled, display_direction: [0.1, 1, 0.5], bud_elongation: 2.6}
    fruit: {width_ratio: 0.36, seed_form: flat, seeds_per_chamber: 2, seed_color: "#a87444"}
species:
  Crocus albiflorus:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 169}
  Iris pseudacorus:
    stem: {radius: 6}
    habit: {basal_leaf_size: 560}
    leaf: {width_ratio: 0.075}
    inflorescence: {flower_size: 272}
    flower:
      parts:
        - {form: shell, path: [[0, 0], [0.28, 0]], radii: [0.025, 0.05, 0.04], color: stem}
        - count: 3
          azimuths: [60]
          origin: [0.33, 0.04]
          length: 0.36
          width: 0.36
          inclination: 52
          bend: 30
          notch: 0.2
          color: light
        - count: 3
          azimuths: [60]
          origin: [0.26, 0.02]
          length: 0.78
          width: 0.52
          widest_at: 0.72
          inclination: 48
          bend: 125
          vein_opacity: 0.45
          mark_color: "#8c5c1c"
          cup: -0.3
        - {count: 3, origin: [0.28, 0.02], length: 0.28, width: 0.26, inclination: 22}
    fruit: {color: "#9cac58", opening: closed, beak_ratio: 0.1, seed_color: "#a87444"}
  Iris sibirica:
    tints: {blue: "#5c58c8"}
    habit: {basal_leaf_size: 470, basal_leaf_count: 9}
    leaf: {width_ratio: 0.045}
    inflorescence: {flower_size: 262}
    flower:
      parts:
        - {form: shell, path: [[0, 0], [0.28, 0]], radii: [0.025, 0.05, 0.04], color: stem}
        - count: 3
          azimuths: [60]
          origin: [0.33, 0.04]
          length: 0.36
          width: 0.36
          inclination: 52
          bend: 30
          notch: 0.2
          color: light
        - count: 3
          azimuths: [60]
          origin: [0.26, 0.02]
          length: 0.72
          width: 0.46
          widest_at: 0.74
          inclination: 50
          bend: 125
          vein_opacity: 0.8
          base_color: "#f4ecc0"
          cup: -0.3
        - {count: 3, origin: [0.28, 0.02], length: 0.58, width: 0.36, inclination: 20, bend: -14}
    fruit: {width_ratio: 0.44, color: "#80583a", beak_ratio: 0}
