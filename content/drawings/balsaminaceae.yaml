genera:
  Impatiens:
    stem: {radius: 6, color: "#a8bc78"}
    views: {insets: [sessile_flower, leaf], fruit: [fruit, fruiting_branch, leaf]}
    habit:
      type: leafy_shoots
      posture: erect
      node_count: 6
      leaf_size: 215
      upper_leaf_scale: 0.8
      flowering_range: [0.65, 1]
      stalk_length: 70
      stalk_inclination: 50
      leaf_start: 0.2
    flower: {type: assembled, display_direction: [1, 0, 0.5]}
    fruit: {width_ratio: 0.2, opening: closed, color: "#94b45c", calyx_ratio: 0, valve_count: 5, seeds_per_chamber: 1}
species:
  Impatiens glandulifera:
    tints: {pink: "#dc6cac"}
    stem: {color: "#a86c68", radius: 7}
    habit:
      node_count: 4
      leaves_per_whorl: 3
      stalk_length: 110
      stalk_inclination: 30
      flowering_range: [0.9, 1]
      is_paired: true
      leaf_start: 0.15
      leaf_size: 235
    inflorescence:
      type: bracteate_raceme
      flower_count: 3
      length: 90
      pedicel_ratio: 0.7
      bud_share: 0.1
      flower_inclination: 88
      flower_size: 156
    flower:
      accent_color: "#a02868"
      parts:
        - form: shell
          path: [[0.16, -0.02], [-0.15, -0.1], [-0.42, -0.16]]
          radii: [0.2, 0.21, 0.19, 0.12, 0.02]
          color: light
          spot_count: 14
        - form: shell
          path: [[-0.4, -0.16], [-0.5, -0.22], [-0.46, -0.33]]
          radii: [0.03, 0.022, 0.01]
          color: "#a8a050"
        - {origin: [0.12, 0.14], length: 0.3, width: 1.2, inclination: 50, bend: -30, cup: 1.5}
        - origin: [0.14, 0.08]
          azimuths: [-150, 150]
          length: 0.52
          width: 0.8
          inclination: 42
          bend: 40
          mark_color: accent
  Impatiens noli-tangere:
    views: {flower: [flower, flower_front], fruit: [fruit, seed, leaf]}
    habit:
      flowers_per_axil: 1
      flower_size: 112
      stalk_length: 105
      stalk_inclination: 105
      flowering_range: [0.45, 1]
    leaf: {tooth_count: 9, tooth_depth: 0.05, color: "#78a470"}
    flower:
      accent_color: "#b8381c"
      parts:
        - form: shell
          path: [[0.16, -0.02], [-0.2, -0.06], [-0.5, -0.12], [-0.62, -0.3], [-0.45, -0.42]]
          radii: [0.19, 0.13, 0.05, 0.022, 0.01]
          spot_count: 14
          mark_color: accent
        - {origin: [0.12, 0.14], length: 0.3, width: 1.2, inclination: 50, bend: -30, cup: 1.5}
        - origin: [0.14, 0.08]
          azimuths: [-150, 150]
          length: 0.52
          width: 0.8
          inclination: 42
          bend: 40
          mark_color: accent
          spot_count: 10
  Impatiens parviflora:
    tints: {yellow: "#f5eca0"}
    habit:
      flowering_range: [0.8, 1]
      stalk_length: 100
      stalk_inclination: 20
      is_paired: true
      leaf_size: 235
      upper_leaf_scale: 1
    leaf: {tooth_count: 24}
    inflorescence:
      type: bracteate_raceme
      flower_count: 4
      length: 70
      pedicel_ratio: 0.8
      fruit_share: 0.25
      flower_inclination: 65
      flower_size: 54
    flower:
      accent_color: "#d87c28"
      parts:
        - form: shell
          path: [[0.16, -0.02], [-0.2, -0.04], [-0.62, -0.06]]
          radii: [0.16, 0.1, 0.045, 0.01]
        - {origin: [0.12, 0.14], length: 0.3, width: 1.2, inclination: 50, bend: -30, cup: 1.5}
        - origin: [0.14, 0.08]
          azimuths: [-150, 150]
          length: 0.52
          width: 0.8
          inclination: 42
          bend: 40
          mark_color: accent
