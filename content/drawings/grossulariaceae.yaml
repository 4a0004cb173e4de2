family:
  leaf: {lobe_count: 5, lobe_exponent: 0.9, spread: 150}
  views: {fruit: [fruiting_twig, fruit, seed]}
genera:
  Ribes:
    views: {fruit: [fruiting_twig, fruit]}
    fruit: {chamber_count: 1, seeds_per_chamber: 10}
species:
  Ribes rubrum:
    habit: {leaf_size: 245, flower_position: lateral, flower_inclination: 160, cluster_count: 1, fruit_size: 26, fruit_position: 0.42, leaf_spacing: 0.5}
    leaf: {lobe_depth: 0.36, lobe_exponent: 1.3, tooth_count: 22, tooth_depth: 0.045}
    inflorescence: {length: 170, flower_count: 11, flower_size: 44}
    flower: {petal_inclination: 86, petal_width: 1.1, stamen_length: 0.1}
    tints: {green: "#cfd57c"}
  Ribes uva-crispa:
    habit: {leaf_size: 165, thorn_length: 36, thorns_per_node: 3, twig_color: "#a5987c", fruit_count: 1, fruit_size: 58, fruit_stalk: 30, cluster_count: 2, flower_inclination: 110}
    leaf: {lobe_depth: 0.45, lobe_exponent: 0.6, tooth_count: 15, tooth_depth: 0.06}
    fruit: {width_ratio: 0.85, rib_count: 12}
    views: {insets: [flower, fruit], flower: [flower, flower_front]}
    flower:
      type: assembled
      display_direction: [0.3, -1, 0.3]
      parts:
        - {form: shell, path: [[0, 0], [0.36, 0]], radii: [0.02, 0.12, 0.14, 0.12, 0.06], color: stem, hair_count: 90}
        - {form: cup, count: 5, notch: 0.02, path: [[0.33, 0.06], [0.42, 0.17], [0.62, 0.21]], hair_count: 40}
        - {count: 5, origin: [0.61, 0.2], length: 0.36, width: 0.5, base_width: 0.8, inclination: 105, bend: 75, tip_color: "#b0645c"}
        - {count: 5, azimuths: [36], origin: [0.6, 0.18], length: 0.17, width: 0.8, inclination: 2, color: "#f4f2e0"}
        - {form: stamens, origin: [0.55, 0], count: 5, length: 0.32, width: 0.4, inclination: 20, color: "#e6d488", base_color: pale}
