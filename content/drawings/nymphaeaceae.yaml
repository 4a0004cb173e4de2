family:
  stem: {radius: 5}
  views: {leaf: [leaf, leaf_underside, underground_organ]}
  leaf: {stipule_ratio: 0}
genera:
  Nuphar:
    views: {insets: [flower, fruit]}
    habit: {leaf_size: 180, flower_count: 2}
    leaf: {width_ratio: 0.85, base_lobe: 0.5}
    inflorescence: {type: solitary, length: 190}
    flower:
      type: assembled
      display_direction: [0.15, 1, 0.85]
      parts:
        - count: 5
          length: 0.62
          width: 1.05
          inclination: 85
          bend: -85
          cup: 0.9
          base_color: "#b8c040"
        - form: stamens
          origin: [0.12, 0]
          count: 40
          length: 0.24
          inclination: 85
          width: 0.4
          color: "#f0b818"
        - form: shell
          path: [[0.1, 0], [0.36, 0]]
          radii: [0.1, 0.1, 0.08, 0.14, 0]
          color: "#d8c840"
    fruit:
      type: assembled
      parts:
        - form: shell
          path: [[0, 0], [1, 0]]
          radii: [0.05, 0.3, 0.36, 0.26, 0.1, 0.2]
          color: "#84a450"
  Nymphaea:
    habit: {leaf_size: 150}
    leaf: {width_ratio: 1.25, base_lobe: 0.9, widest_at: 0.3}
    inflorescence: {type: solitary, length: 30}
    flower:
      type: assembled
      display_direction: [0.05, 1, 0.8]
      parts:
        - count: 4
          length: 0.52
          width: 0.4
          inclination: 92
          apex: 0.8
          widest_at: 0.45
          color: "#a8b880"
        - count: 9
          origin: [0.02, 0]
          length: 0.52
          width: 0.38
          inclination: 76
          bend: -14
          widest_at: 0.48
          apex: 0.8
          cup: 1.2
        - count: 8
          azimuths: [20]
          origin: [0.05, 0]
          length: 0.46
          width: 0.38
          inclination: 56
          bend: -16
          widest_at: 0.48
          apex: 0.8
          cup: 1.2
        - count: 6
          origin: [0.08, 0]
          length: 0.36
          width: 0.38
          inclination: 40
          bend: -16
          apex: 0.8
          cup: 1.2
        - form: stamens
          origin: [0.14, 0]
          count: 36
          length: 0.16
          inclination: 48
          width: 0.35
          color: "#f4bc18"
          base_color: "#f4d040"
    fruit: {width_ratio: 1, opening: closed, color: "#84985c", chamber_count: 10, seeds_per_chamber: 2}
species:
  Nuphar lutea:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 181}
  Nymphaea alba:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 347}
