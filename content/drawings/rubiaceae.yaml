family:
  habit: {type: clump, shoots: [[0, 760], [-135, 620], [140, 520]], branch_count: 0, node_count: 5, leaf_size: 68, upper_leaf_scale: 0.8, shoot_curve: 2, leaves_per_whorl: 8}
  stem: {radius: 2.1}
  flower: {type: small, petal_width: 0.55, stamen_length: 0.26, sepal_length: 0, ovary_size: 0.08, petal_inclination: 80}
  inflorescence: {type: branched_spikes, length: 260, flower_count: 130, flower_size: 14, node_count: 4, branches_per_node: 2, branch_length: 105, branch_angle: 48, bare_share: 0.55, thickness: 20, terminal_share: 0.12, node_range: [0, 0.75], leaf_size: 45}
  views: {insets: [leaf_whorl, flower], flower: [inflorescence, flower, flower_side], leaf: [leaf_whorl, leaf_tip, stem_detail], fruit: [fruit, fruiting_branch, leaf_whorl]}
species:
  Asperula cynanchica:
    habit: {shoots: [[0, 680], [-105, 590], [110, 540], [-185, 380], [190, 330]], leaves_per_whorl: 4, node_count: 4, leaf_size: 66}
    leaf: {width_ratio: 0.05}
    stem: {radius: 1.6}
    inflorescence: {length: 170, flower_count: 34, flower_size: 20, node_count: 2, branch_length: 80, bare_share: 0.85, thickness: 16, leaf_size: 0}
    flower: {tube_length: 0.7, petal_inclination: 66}
    tints: {pink: "#f3c6d8"}
    views: {insets: [flower_side, leaf_whorl]}
    fruit: {surface: granular, color: "#8a6a50"}
  Cruciata laevipes:
    habit: {shoots: [[0, 760], [-105, 670], [110, 590]], leaves_per_whorl: 4, node_count: 3, leaf_size: 72, upper_leaf_scale: 1, shoot_curve: 1.3}
    leaf: {width_ratio: 0.5, color: "#9ab84e"}
    stem: {hair_scale: 1.5}
    inflorescence: {length: 400, flower_count: 150, flower_size: 14, node_count: 7, node_range: [0, 0.97], branch_length: 24, top_branch_scale: 0.8, branch_angle: 70, thickness: 11, terminal_share: 0, leaf_size: 74, top_leaf_scale: 0.6, leaf_inclination: 74}
    tints: {yellow: "#e6dc48"}
    views: {leaf: [leaf_whorl, leaf, stem_detail]}
    fruit: {color: "#55523c", width_ratio: 1}
  Galium anisophyllon:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 5, leaf_size: 50}
    leaf: {width_ratio: 0.15, widest_at: 0.7}
    stem: {radius: 1.6}
    inflorescence: {length: 120, flower_count: 34, flower_size: 16, node_count: 2, branch_length: 80, branch_angle: 32, bare_share: 0.8, leaf_size: 0}
    tints: {white: "#fdfae8"}
    views: {leaf: [leaf_whorl, leaf_tip_retrorse, stem_detail]}
    fruit: {color: "#77603f"}
  Galium aparine:
    habit: {shoots: [[0, 760]], node_count: 3, leaf_size: 105, upper_leaf_scale: 1, leaves_per_whorl: 7, branch_count: 2}
    leaf: {width_ratio: 0.14, widest_at: 0.72}
    stem: {radius: 2.6, hair_scale: 1.2, has_retrorse_prickles: true}
    inflorescence: {length: 380, flower_count: 34, flower_size: 20, node_count: 4, node_range: [0, 0.95], branch_length: 100, top_branch_scale: 0.6, branch_angle: 42, bare_share: 0.9, thickness: 12, terminal_share: 0, fruit_share: 0.6, leaf_size: 105, top_leaf_scale: 0.65}
    fruit: {size_ratio: 0.9, color: "#8fa060", width_ratio: 1}
    views: {insets: [leaf_whorl, fruit], leaf: [leaf_whorl, leaf_tip_retrorse, stem_detail]}
  Galium mollugo aggr.:
    habit: {shoots: [[-45, 760], [115, 590]], leaf_size: 68}
    leaf: {width_ratio: 0.25, widest_at: 0.66}
    stem: {radius: 2.8}
    inflorescence: {length: 400, flower_count: 340, node_count: 6, branch_length: 140, bare_share: 0.35, thickness: 22}
    views: {leaf: [leaf_whorl, leaf_tip_antrorse, stem_detail]}
    flower: {petal_awn_ratio: 0.35}
    fruit: {surface: wrinkled, color: "#75604a"}
  Galium odoratum:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 3, leaf_size: 112, upper_leaf_scale: 1.1, leaf_range: [0.3, 0.98], shoot_curve: 1}
    leaf: {width_ratio: 0.27, widest_at: 0.6, color: "#4a8544"}
    inflorescence: {length: 130, flower_count: 26, flower_size: 23, node_count: 1, node_range: [0.2, 0.2], branch_length: 100, branch_angle: 38, bare_share: 0.85, thickness: 20, leaf_size: 0}
    flower: {tube_length: 0.3, petal_inclination: 58, stamen_length: 0.12}
    views: {leaf: [leaf_whorl, leaf_tip_antrorse, stem_detail]}
    fruit: {color: "#8c8458"}
  Galium palustre:
    habit: {leaves_per_whorl: 4, leaf_size: 62}
    leaf: {width_ratio: 0.24, widest_at: 0.68, apex_exponent: 0.5}
    stem: {radius: 1.7, has_retrorse_prickles: true}
    inflorescence: {flower_count: 64, flower_size: 17, bare_share: 0.75, branch_angle: 58}
    flower: {anther_color: "#b03a3a"}
    fruit: {color: "#484038", width_ratio: 1}
  Galium saxatile:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], leaves_per_whorl: 6, node_count: 6, leaf_size: 40, shoot_curve: 6, runner_leaf_size: 34}
    leaf: {width_ratio: 0.38}
    stem: {radius: 1.6}
    inflorescence: {length: 130, flower_count: 44, flower_size: 14, node_count: 3, branch_length: 46, thickness: 13, leaf_size: 28}
    views: {leaf: [leaf_whorl, leaf_tip_antrorse, stem_detail]}
    fruit: {surface: warty, color: "#94824e"}
  Galium sylvaticum:
    habit: {shoots: [[0, 760]], node_count: 4, leaf_size: 112, upper_leaf_scale: 0.95}
    leaf: {width_ratio: 0.2, widest_at: 0.55, color: "#76a492"}
    stem: {radius: 3.2, color: "#94b09a"}
    inflorescence: {length: 380, flower_count: 190, flower_size: 16, node_count: 4, branch_length: 215, bare_share: 0.6, thickness: 32, leaf_size: 80}
    flower: {petal_inclination: 52, petal_width: 0.7}
    fruit: {color: "#76847c"}
  Galium uliginosum:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], leaves_per_whorl: 7, node_count: 7, leaf_size: 48}
    leaf: {width_ratio: 0.16, widest_at: 0.62, apex_exponent: 1.2}
    stem: {radius: 1.5, has_retrorse_prickles: true}
    inflorescence: {length: 170, flower_count: 40, flower_size: 16, node_count: 3, branch_length: 62, bare_share: 0.75, thickness: 14, leaf_size: 34}
    views: {insets: [leaf_whorl, flower], leaf: [leaf_whorl, leaf_tip_retrorse, stem_detail]}
    fruit: {surface: granular, color: "#6f553c"}
  Galium verum:
    habit: {shoots: [[0, 760], [-105, 670], [110, 590]], leaves_per_whorl: 10, node_count: 7, leaf_size: 62, shoot_curve: 1}
    leaf: {width_ratio: 0.05, color: "#3f7040"}
    inflorescence: {length: 280, flower_count: 330, flower_size: 14, node_count: 7, branch_length: 68, branch_angle: 40, bare_share: 0.2, thickness: 12}
    tints: {yellow: "#f5d020"}
    views: {leaf: [leaf_whorl, leaf_underside, stem_detail]}
    fruit: {color: "#4c4038", width_ratio: 0.78}
  Sherardia arvensis:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], leaves_per_whorl: 6, node_count: 4, leaf_size: 52, upper_leaf_scale: 1, shoot_curve: 5}
    leaf: {width_ratio: 0.3, apex_exponent: 1.3}
    inflorescence: {type: bracted_cluster, flower_count: 6, flower_size: 23, view_tilt: 48, bract_count: 8, bract_length: 56}
    flower: {tube_length: 0.6, petal_inclination: 66}
    tints: {purple: "#c8a0e0"}
    views: {insets: [inflorescence, leaf_whorl], leaf: [leaf_whorl, leaf_tip_antrorse, stem_detail]}
    fruit: {has_calyx_crown: true, width_ratio: 0.55, color: "#8c9058"}
