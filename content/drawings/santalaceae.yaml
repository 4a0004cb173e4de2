genera:
  Thesium:
    stem: {radius: 2.4}
    habit:
      type: clump
      shoots: [[0, 640], [-150, 500], [150, 410]]
      shoot_curve: 3.5
      node_count: 7
      leaf_size: 90
      upper_leaf_scale: 1
      leaf_inclination: 36
    inflorescence:
      type: bracteate_raceme
      flower_count: 13
      length: 250
      is_secund: true
      pedicel_ratio: 0.7
      flower_inclination: 55
      frontality: 0.7
      bract_sizes: [70, 36]
      has_leafy_bracts: true
      bud_share: 0.1
      fruit_share: 0.3
    flower: {base_color: "#a8bc6c", lobe_depth: 0.36, display_direction: [0.3, 0.7, 0.9]}
  Viscum:
    tints: {yellow: "#c8c850"}
    stem: {color: "#9ca848"}
    views: {insets: [fruit, leaf]}
    habit: {type: forked, segment_length: 140, leaf_size: 105}
    leaf: {color: "#9cac4c", width_ratio: 0.3}
    inflorescence: {flower_count: 3, length: 30}
    flower:
      type: assembled
      display_direction: [0.2, 0.6, 1]
      parts:
        - {count: 4, length: 0.45, width: 0.9, widest_at: 0.3, apex: 1, inclination: 45}
        - {form: shell, path: [[-0.2, 0], [0.12, 0]], radii: [0.08, 0.14, 0.1, 0], color: stem}
    fruit: {is_pendent: false, calyx_ratio: 0, chamber_count: 1, size_ratio: 0.6}
species:
  Thesium alpinum:
    inflorescence: {flower_size: 27}
  Viscum album:
    inflorescence: {flower_size: 58}
