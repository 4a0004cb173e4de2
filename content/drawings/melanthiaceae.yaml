family:
  fruit: {valve_count: 3}
genera:
  Paris:
    views: {insets: [flower, fruit], leaf: [leaf, leaf_underside, underground_organ]}
    habit:
      type: clump
      shoots: [[0, 640]]
      node_count: 0
      leaves_per_whorl: 4
      leaf_range: [0.98, 0.98]
      leaf_size: 250
      leaf_inclination: 66
      basal_leaf_count: 0
      branch_count: 0
    leaf: {petiole_ratio: 0, width_ratio: 0.55}
    inflorescence:
      type: bracteate_raceme
      flower_count: 1
      length: 240
      flower_inclination: 10
      frontality: 1
      pedicel_ratio: 0.1
      involucre_count: 4
      involucre_size: 270
    flower:
      type: assembled
      display_direction: [0.1, 0.9, 0.9]
      parts:
        - count: 4
          length: 0.55
          width: 0.24
          widest_at: 0.35
          apex: 1.2
          inclination: 88
          color: "#94b858"
        - {count: 4, azimuths: [45], length: 0.45, width: 0.06, inclination: 84, color: "#c0c860"}
        - form: stamens
          count: 8
          length: 0.28
          inclination: 52
          width: 0.7
          color: "#e4cc40"
          base_color: "#b4c468"
        - form: shell
          path: [[0.02, 0], [0.22, 0]]
          radii: [0, 0.085, 0.1, 0.075, 0]
          color: "#3c2448"
          gloss: 0.6
    fruit: {is_pendent: false, calyx_ratio: 1.5, chamber_count: 4, seeds_per_chamber: 3}
  Veratrum:
    tints: {white: "#eef2d0"}
    stem: {radius: 8}
    habit:
      type: clump
      shoots: [[0, 700]]
      node_count: 7
      leaf_size: 250
      upper_leaf_scale: 0.55
      leaf_inclination: 40
      basal_leaf_count: 0
      branch_count: 0
    leaf: {petiole_ratio: 0, width_ratio: 0.55, vein_count: 12}
    inflorescence: {flower_count: 90, length: 310, width_ratio: 0.62, pedicel_ratio: 0.25}
    flower: {petal_width: 0.45, center_color: "#94b45c"}
    fruit: {seed_form: winged, seeds_per_chamber: 2, seed_color: "#b08c54"}
species:
  Paris quadrifolia:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 178}
  Veratrum album:
    inflorescence: {flower_size: 44}
