genera:
  Vinca:
    tints: {blue: "#8484e0"}
    stem: {radius: 2.6}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 5
      leaf_size: 105
      upper_leaf_scale: 0.9
      flowering_range: [0.55, 0.85]
      flowers_per_axil: 1
      flower_size: 112
      stalk_length: 80
      is_rooting: true
    flower:
      type: assembled
      display_direction: [0.3, 0.35, 1]
      parts:
        - form: cup
          count: 5
          notch: 0.02
          path: [[0, 0.03], [0.25, 0.05], [0.45, 0.1]]
          base_color: pale
        - count: 5
          origin: [0.45, 0.06]
          length: 0.46
          width: 0.82
          widest_at: 0.86
          apex: 0.3
          inclination: 84
          twist: 28
          base_color: pale
        - {count: 5, length: 0.18, width: 0.3, inclination: 15, origin: [0, 0.04], color: stem}
    fruit: {follicle_count: 2, thickness: 0.45, spread: 30}
  Vincetoxicum:
    tints: {white: "#faf6d8"}
    views: {insets: [flower, fruit]}
    habit:
      type: leafy_shoots
      posture: erect
      node_count: 6
      leaf_size: 185
      flowering_range: [0.6, 1]
      stalk_length: 45
      is_paired: true
    inflorescence: {type: cyme, flower_count: 7, length: 60}
    flower: {petal_width: 0.5, ovary_size: 0.22, stamen_length: 0}
    fruit: {follicle_count: 1, thickness: 0.7, spread: 28, size_ratio: 2.5, seed_form: flat}
species:
  Vinca minor:
    views: {flower: [flower, flower_oblique], fruit: [fruit, seed]}
  Vincetoxicum hirundinaria:
    inflorescence: {flower_size: 38}
