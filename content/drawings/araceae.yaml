genera:
  Arum:
    tints: {green: "#ccdca0"}
    stem: {radius: 7}
    views:
      insets: [fruit, leaf]
      flower: [flower]
      fruit: [fruit, seed]
      leaf: [leaf, leaf_underside, underground_organ]
    habit:
      type: clump
      shoots: [[0, 400]]
      node_count: 0
      basal_leaf_count: 3
      basal_leaf_size: 420
      basal_spread: 36
      branch_count: 0
    leaf: {spot_color: "#38283c", width_ratio: 0.62}
    basal_leaf: {petiole_ratio: 0.52}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 60
      flower_inclination: 2
      pedicel_ratio: 0.05
      frontality: 0.3
    flower:
      type: assembled
      display_direction: [0.05, 1, 0.1]
      parts:
        - form: shell
          path: [[0, 0], [0.3, 0]]
          radii: [0.025, 0.085, 0.09, 0.05, 0.055]
          color: "#b4cc88"
        - azimuths: [0]
          origin: [0.27, 0.05]
          length: 0.95
          width: 0.44
          widest_at: 0.36
          apex: 1.35
          inclination: 6
          bend: -14
          cup: 1.6
          tip_color: "#b8b890"
        - form: shell
          path: [[0.28, -0.02], [0.75, -0.05]]
          radii: [0.012, 0.014, 0.03, 0.034, 0]
          color: "#6c2c4c"
    fruit:
      type: assembled
      parts:
        - {form: shell, path: [[0, 0], [0.9, 0]], radii: [0.03, 0.03], color: stem}
        - {form: shell, count: 5, path: [[0.3, 0.1], [0.5, 0.12]], radii: [0, 0.08, 0.1, 0.08, 0], color: "#e04420", gloss: 0.6}
        - {form: shell, count: 5, azimuths: [36], path: [[0.47, 0.11], [0.67, 0.12]], radii: [0, 0.08, 0.1, 0.08, 0], color: "#e04420", gloss: 0.6}
        - {form: shell, count: 5, path: [[0.64, 0.1], [0.84, 0.11]], radii: [0, 0.08, 0.1, 0.08, 0], color: "#e45c20", gloss: 0.6}
        - {form: shell, count: 3, path: [[0.8, 0.05], [1, 0.06]], radii: [0, 0.08, 0.1, 0.08, 0], color: "#e45c20", gloss: 0.6}
      seed_form: round
  Lemna:
    views:
      insets: [leaf, leaf_underside]
      leaf: [leaf, leaf_underside]
      flower: [flower_side]
      fruit: [seed]
    habit: {depth: 0, leaf_count: 12, leaf_size: 62}
    leaf: {petiole_ratio: 0, color: "#84b848", width_ratio: 0.75}
    flower:
      type: assembled
      display_direction: [0.1, 1, 0.4]
      parts:
        - form: cup
          count: 2
          notch: 0.2
          path: [[0, 0.05], [0.15, 0.25], [0.45, 0.3]]
          color: pale
        - {form: stamens, count: 2, length: 0.65, inclination: 22, width: 1, color: "#ece084"}
        - {form: shell, path: [[0, 0], [0.6, 0]], radii: [0.05, 0.13, 0.06, 0.04]}
species:
  Arum maculatum:
    inflorescence: {flower_size: 280}
