species:
  Reseda lutea:
    habit: {type: clump, shoots: [[0, 760], [-105, 670], [110, 590]], node_count: 5, leaf_size: 135, upper_leaf_scale: 0.8, branch_count: 0, basal_leaf_count: 4, basal_leaf_size: 150}
    leaf: {width_ratio: 0.16, pair_counts: [2], outline_width: 0.75, outline_widest_at: 0.4, segment_width: 0.2, lobe_count: 0, branch_angle: 32, type: multiply_divided}
    inflorescence: {type: branched_spikes, length: 230, flower_count: 80, flower_size: 24, node_count: 0, terminal_share: 1, thickness: 24, tip_thickness: 0.2}
    flower:
      type: assembled
      display_direction: [0.45, 0.1, 1]
      bud_elongation: 1.1
      parts:
        - {count: 6, azimuths: [30], length: 0.36, width: 0.2, inclination: 92, color: stem, min_size: 40}
        - {azimuths: [-32, 32], origin: [0.04, 0.06], length: 0.56, width: 0.2, inclination: 76, lobe_count: 3, lobe_spread: 19, lobe_scale: 1.05}
        - {azimuths: [-98, 98], origin: [0.04, 0.06], length: 0.36, width: 0.2, inclination: 78, lobe_count: 2, lobe_spread: 18, lobe_scale: 1, min_size: 40}
        - {azimuths: [-155, 155], origin: [0.04, 0.06], length: 0.32, width: 0.2, inclination: 80}
        - {form: stamens, origin: [0.05, -0.07], count: 16, length: 0.24, width: 0.42, inclination: 62, color: "#d8b050", base_color: pale, min_size: 40}
        - {form: shell, path: [[0, 0], [0.34, -0.03]], radii: [0.04, 0.07, 0.06, 0.03], color: "#a9b868"}
    tints: {yellow: "#e6e08a"}
    fruit: {opening: teeth, color: "#a9b868", is_unilocular: true, width_ratio: 0.4, size_ratio: 0.9}
    views: {insets: [flower, leaf], flower: [inflorescence, flower]}
