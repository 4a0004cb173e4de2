genera:
  Potamogeton:
    tints: {green: "#a4a860"}
    stem: {color: "#94905c", has_free_stipules: true}
    views: {insets: [flower_cluster, leaf], flower: [flower_cluster, flower]}
    habit: {leaf_count: 6, leaf_size: 175, flower_count: 2}
    leaf: {color: "#74843c", width_ratio: 0.52, base_lobe: 0.05}
    inflorescence:
      type: dense_head
      flower_count: 60
      width: 16
      height: 100
      length: 210
      coverage: 170
      sweep: 0
      view_tilt: 0
    flower:
      type: assembled
      display_direction: [0.2, 0.5, 1]
      parts:
        - {count: 4, length: 0.5, width: 1, widest_at: 0.7, inclination: 75, bend: -60}
        - form: shell
          count: 4
          azimuths: [45]
          path: [[0, 0.07], [0.25, 0.09]]
          radii: [0, 0.07, 0.07, 0]
          color: "#c8c880"
    fruit:
      type: assembled
      seed_color: "#a9ad58"
      parts:
        - {form: shell, count: 4, azimuths: [30], path: [[0, 0.02], [0.4, 0.27], [0.85, 0.36]], radii: [0.04, 0.2, 0.23, 0.17, 0.02], color: "#a9ad58"}
species:
  Potamogeton natans:
    inflorescence: {flower_size: 18}
