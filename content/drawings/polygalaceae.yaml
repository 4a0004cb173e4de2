genera:
  Polygala:
    views: {insets: [sessile_flower, leaf]}
    flower: {type: assembled, display_direction: [1, 0.1, 0.3]}
    fruit: {valve_count: 2, opening: closed, color: "#a8b46c", calyx_ratio: 1, seeds_per_chamber: 1}
species:
  Polygala chamaebuxus:
    stem: {color: "#7c7048"}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 7
      leaf_size: 88
      upper_leaf_scale: 1.1
      leaf_range: [0.3, 0.98]
    inflorescence:
      type: bracteate_raceme
      flower_count: 3
      length: 40
      bud_share: 0
      pedicel_ratio: 0.3
      flower_inclination: 65
      flower_size: 73
    flower:
      parts:
        - form: shell
          path: [[0, 0], [0.45, 0], [0.8, 0.02]]
          radii: [0.05, 0.08, 0.1, 0.13, 0.03]
          base_color: "#fbf8e8"
          tip_color: "#ec9420"
        - origin: [0.08, 0.05]
          azimuths: [-38, 38]
          length: 0.66
          width: 0.55
          inclination: 58
          color: "#fefcf4"
        - {count: 3, length: 0.22, width: 0.6, inclination: 35, color: "#e4e8c4"}
  Polygala vulgaris:
    tints: {blue: "#5464d8"}
    stem: {radius: 2.5}
    habit:
      type: clump
      shoots: [[0, 640], [-150, 500], [150, 410]]
      shoot_curve: 3
      node_count: 9
      leaf_size: 62
      upper_leaf_scale: 1.5
      leaf_inclination: 36
    inflorescence:
      type: bracteate_raceme
      flower_count: 15
      length: 200
      pedicel_ratio: 0.25
      flower_size: 43
    flower:
      parts:
        - {form: shell, path: [[0, 0], [0.4, 0], [0.75, 0]], radii: [0.05, 0.07, 0.06]}
        - origin: [0.04, 0.07]
          azimuths: [-72, 72]
          length: 0.72
          width: 0.58
          inclination: 24
          widest_at: 0.5
          apex: 0.7
          vein_opacity: 0.5
        - form: stamens
          origin: [0.72, 0]
          count: 14
          length: 0.2
          inclination: 55
          width: 0.35
          color: "#ffffff"
          base_color: "#ffffff"
        - {count: 3, length: 0.25, width: 0.35, inclination: 45, color: stem}
