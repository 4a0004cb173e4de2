genera:
  Potamogeton:
    tints: {green: "#a4a860"}
    stem: {color: "#94905c"}
    views: {insets: [flower_cluster, leaf]}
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
species:
  Potamogeton natans:
    inflorescence: {flower_size: 18}
