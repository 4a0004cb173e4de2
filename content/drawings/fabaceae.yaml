family:
  stem: {radius: 3.2}
  views: {insets: [sessile_flower, leaf], flower: [flower, flower_front, inflorescence]}
genera:
  Anthyllis:
    views: {insets: [sessile_flower, basal_leaf]}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 2
      leaf_range: [0.35, 0.7]
      leaf_size: 150
      basal_leaf_count: 4
      basal_leaf_size: 210
    leaf: {pair_count: 3, terminal_scale: 1.5, leaflet_ratio: 0.3, basal_scale: 0.6}
    basal_leaf: {pair_count: 2, terminal_scale: 3, leaflet_ratio: 0.22}
    inflorescence:
      type: dense_head
      flower_count: 34
      width: 50
      height: 30
      coverage: 105
      sweep: 0.3
      bract_count: 7
      bract_length: 62
    flower:
      calyx_length: 0.66
      calyx_radius: 0.17
      calyx_flare: 0.6
      calyx_teeth: 0.15
      calyx_color: "#ecead0"
      calyx_hair_count: 120
      standard_bend: 45
      standard_width: 0.55
    fruit:
      type: assembled
      size_ratio: 0.8
      parts:
        - {form: cup, count: 5, notch: 0.12, path: [[0, 0.03], [0.15, 0.22], [0.55, 0.28], [0.95, 0.14]], color: "#e0d4b0", hair_count: 200}
        - {form: shell, path: [[0.8, 0], [1.15, 0.04]], radii: [0.08, 0.07, 0], color: "#a87848"}
      seed_form: kidney
  Astragalus:
    habit:
      type: leafy_shoots
      posture: ascending
      node_count: 5
      leaf_size: 175
      flowering_range: [0.6, 1]
      stalk_length: 100
    inflorescence: {type: bracteate_raceme, flower_count: 10, length: 60, bud_share: 0.1}
    fruit: {is_pendent: true, width_ratio: 0.26, constriction: 0, seed_form: kidney}
  Cytisus:
    stem: {color: "#4f8046", radius: 4.6}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 10
      leaf_size: 48
      leaf_inclination: 35
      flowering_range: [0.35, 0.95]
      flowers_per_axil: 1
      flower_size: 76
      stalk_length: 26
      fruit_count: 1
    flower:
      calyx_length: 0.26
      calyx_teeth: 0.15
      standard_bend: 95
      standard_width: 1.05
      keel_depth: 0.15
      keel_color: flower
      parts:
        - form: shell
          path: [[0.7, -0.1], [0.95, 0.05], [0.9, 0.32], [0.72, 0.34], [0.72, 0.2], [0.82, 0.22]]
          radii: [0.008, 0.008]
          color: "#e8d9a0"
    fruit: {color: "#3d3a30", is_hairy: true, width_ratio: 0.22}
  Genista:
    stem: {color: "#648c48"}
    habit:
      type: clump
      shoots: [[0, 640], [-150, 500], [150, 410]]
      node_count: 14
      leaf_size: 85
      leaf_inclination: 35
      upper_leaf_scale: 0.8
    leaf: {color: "#4f8244"}
    inflorescence:
      type: bracteate_raceme
      flower_count: 14
      length: 150
      bract_sizes: [45, 25]
      has_leafy_bracts: true
    flower: {standard_width: 0.65, keel_depth: 0.13, keel_color: flower}
  Hedysarum:
    tints: {purple: "#b0388c"}
    views: {insets: [sessile_flower, fruit]}
    habit:
      type: clump
      shoots: [[30, 650], [-140, 490]]
      node_count: 3
      leaf_size: 220
      upper_leaf_scale: 0.85
    leaf: {pair_count: 7}
    inflorescence:
      type: bracteate_raceme
      flower_count: 13
      length: 190
      flower_inclination: 128
      is_secund: true
      pedicel_ratio: 0.3
    flower:
      standard_bend: 25
      standard_width: 0.5
      keel_length: 0.85
      keel_color: flower
      calyx_color: "#7d5a55"
      calyx_length: 0.28
    fruit: {constriction: 0.85, seed_count: 4, width_ratio: 0.27, thickness_ratio: 0.2, is_pendent: true, seed_form: kidney}
  Hippocrepis:
    views: {insets: [sessile_flower, fruit]}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 3
      leaf_range: [0.15, 0.7]
      leaf_size: 150
      upper_leaf_scale: 0.9
    leaf: {pair_count: 6}
    inflorescence:
      type: bracteate_raceme
      flower_count: 8
      flowers_per_node: 8
      length: 200
      flower_inclination: 82
      fan_angle: 50
      pedicel_ratio: 0.3
    flower: {calyx_length: 0.25, vein_opacity: 0.4, vein_color: "#9a5a20"}
    fruit:
      type: assembled
      size_ratio: 1.5
      parts:
        - {form: shell, path: [[0, 0], [0.1, 0], [0.16, 0.13], [0.26, 0.13], [0.28, 0], [0.38, 0], [0.42, 0.13], [0.52, 0.13], [0.54, 0], [0.64, 0], [0.68, 0.13], [0.78, 0.13], [0.8, 0], [1, -0.02]], radii: [0.02, 0.04, 0.04, 0.04, 0.04, 0.04, 0.005], azimuths: [90], color: "#a39a55"}
      seed_form: kidney
  Laburnum:
    habit: {flower_inclination: 175, cluster_count: 2, leaf_size: 230, flower_position: lateral}
    inflorescence:
      type: bracteate_raceme
      flower_count: 24
      length: 280
      pedicel_ratio: 0.45
      flower_inclination: 70
    fruit: {is_pendent: true, constriction: 0.35, seed_form: kidney}
  Lathyrus:
    habit:
      type: leafy_shoots
      node_count: 6
      leaf_size: 260
      flowering_range: [0.55, 1]
      stalk_length: 130
    leaf:
      pair_count: 1
      leaflet_ratio: 0.55
      leaflet_angle: 32
      petiole_ratio: 0.22
      stipule_ratio: 0.22
    flower: {standard_width: 1.05, calyx_length: 0.3}
    views: {fruit: [fruit, fruiting_branch, leaf]}
    fruit: {seed_form: round}
  Lotus:
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 4
      leaf_size: 105
      upper_leaf_scale: 0.85
    leaf:
      division: trifoliate
      petiole_ratio: 0.3
      stipule_ratio: 0.42
      width_ratio: 0.55
      color: "#6c9c68"
    inflorescence:
      type: dense_head
      flower_count: 5
      width: 16
      height: 10
      coverage: 95
      sweep: 0.2
      length: 150
      bract_count: 3
      bract_length: 30
      bract_width: 0.5
    flower: {standard_width: 1, keel_depth: 0.13}
    fruit: {width_ratio: 0.1, color: "#7a5a3a", curvature: 2, size_ratio: 1.6}
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Lupinus:
    tints: {blue: "#5f62cc"}
    stem: {radius: 5}
    habit:
      type: clump
      node_count: 3
      leaf_size: 240
      upper_leaf_scale: 0.8
      basal_leaf_count: 2
      basal_leaf_size: 270
      basal_spread: 60
    leaf: {leaflet_count: 13, spread: 160, width_ratio: 0.18, petiole_ratio: 0.52}
    inflorescence:
      type: bracteate_raceme
      flower_count: 54
      flowers_per_node: 6
      length: 400
      pedicel_ratio: 0.7
      bud_share: 0.25
    flower: {calyx_length: 0.2, standard_bend: 100, standard_length: 0.6}
    fruit: {is_hairy: true, color: "#6d6650", width_ratio: 0.22}
  Medicago:
    views: {insets: [sessile_flower, fruit], flower: [inflorescence, flower, leaf]}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 6
      leaf_size: 125
      flowering_range: [0.6, 1]
      stalk_length: 55
    leaf:
      terminal_stalk: 0.2
      width_ratio: 0.36
      stipule_ratio: 0.12
      petiole_ratio: 0.25
      tooth_count: 16
      tooth_depth: 0.022
    inflorescence:
      type: bracteate_raceme
      flower_count: 14
      length: 55
      flower_inclination: 55
      bud_share: 0.1
    flower: {standard_bend: 45, standard_width: 0.6}
    fruit: {seed_form: kidney}
  Melilotus:
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 5
      leaf_size: 135
      flowering_range: [0.5, 1]
      stalk_length: 30
      stalk_inclination: 22
    leaf: {terminal_stalk: 0.2, width_ratio: 0.4, petiole_ratio: 0.25, stipule_ratio: 0.1}
    inflorescence: {type: bracteate_raceme, flower_count: 34, length: 190, flower_inclination: 125}
    flower: {standard_bend: 45, standard_width: 0.65, calyx_length: 0.28}
    fruit: {width_ratio: 0.6, seed_count: 1, is_pendent: true, seed_form: kidney}
  Onobrychis:
    flower:
      vein_opacity: 0.9
      vein_color: "#a82858"
      wing_length: 0.25
      keel_length: 0.74
      keel_depth: 0.14
      keel_color: flower
      calyx_teeth: 0.6
      standard_bend: 55
    fruit:
      type: assembled
      size_ratio: 0.55
      seed_form: kidney
      parts:
        - {form: cup, count: 5, notch: 0.65, apex: 1.5, path: [[0, 0.03], [0.08, 0.12], [0.4, 0.24]], color: stem}
        - {form: shell, azimuths: [90], path: [[0.08, 0], [0.5, 0.06], [0.95, 0]], radii: [0.04, 0.26, 0.32, 0.26, 0], flattening: 0.35, color: "#a8a060", hair_count: 60}
        - {form: shell, azimuths: [90], path: [[0.28, 0.26], [0.23, 0.41]], radii: [0.045, 0], color: "#8c8048"}
        - {form: shell, azimuths: [90], path: [[0.42, 0.33], [0.41, 0.49]], radii: [0.045, 0], color: "#8c8048"}
        - {form: shell, azimuths: [90], path: [[0.57, 0.34], [0.6, 0.5]], radii: [0.045, 0], color: "#8c8048"}
        - {form: shell, azimuths: [90], path: [[0.72, 0.29], [0.79, 0.43]], radii: [0.045, 0], color: "#8c8048"}
        - {form: shell, azimuths: [90], path: [[0.84, 0.19], [0.95, 0.3]], radii: [0.045, 0], color: "#8c8048"}
  Ononis:
    habit:
      type: dwarf_shrub
      thorn_length: 52
      leaf_size: 64
      flower_position: lateral
      cluster_count: 4
      twig_color: "#8a5a48"
    inflorescence: {type: solitary, flower_count: 1, length: 16}
    flower:
      standard_width: 1.1
      vein_opacity: 0.5
      wing_color: pale
      calyx_hair_count: 60
      calyx_teeth: 0.6
    fruit: {width_ratio: 0.55, seed_count: 2, is_hairy: true, seed_form: kidney}
  Oxytropis:
    flower:
      standard_bend: 45
      standard_width: 0.6
      calyx_length: 0.45
      calyx_hair_count: 70
      calyx_teeth: 0.25
      parts:
        - {form: shell, path: [[0.86, -0.03], [0.98, 0.06]], radii: [0.02, 0.012, 0], color: dark}
    fruit: {width_ratio: 0.3, is_hairy: true, seed_count: 7, constriction: 0, seed_form: kidney}
  Robinia:
    habit:
      flower_inclination: 165
      thorn_length: 24
      thorns_per_node: 2
      leaf_size: 290
      cluster_count: 2
      flower_position: lateral
    leaf: {pair_count: 6, width_ratio: 0.55}
    inflorescence: {type: bracteate_raceme, flower_count: 20, length: 250, pedicel_ratio: 0.4}
    flower: {calyx_color: "#b09a68", calyx_teeth: 0.2, standard_width: 1.05}
    fruit: {is_pendent: true, color: "#8a5c3c", width_ratio: 0.18, thickness_ratio: 0.2, seed_form: kidney}
  Securigera:
    habit:
      type: leafy_shoots
      posture: scrambling
      node_count: 6
      leaf_size: 215
      flowering_range: [0.55, 1]
      stalk_length: 130
    leaf: {pair_count: 8, petiole_ratio: 0.04}
    inflorescence:
      type: dense_head
      flower_count: 15
      width: 34
      height: 16
      coverage: 120
      sweep: -0.1
      length: 30
      view_tilt: 25
    flower:
      calyx_length: 0.22
      standard_color: flower
      wing_color: "#fdf6f8"
      keel_color: "#fdf6f8"
      keel_tip_color: "#7c2c70"
    fruit: {width_ratio: 0.06, constriction: 0.4}
  Trifolium:
    views: {insets: [flower_cluster, leaf], flower: [flower_cluster, flower]}
    habit:
      type: clump
      shoots: [[0, 640], [-150, 500], [150, 410]]
      node_count: 3
      leaf_size: 150
      upper_leaf_scale: 0.8
    leaf: {stipule_ratio: 0.12, tooth_count: 22, tooth_depth: 0.016}
    inflorescence: {type: dense_head, flower_count: 64, width: 46, height: 52, sweep: 0.7}
    flower:
      standard_bend: 18
      standard_width: 0.4
      wing_length: 0.5
      keel_length: 0.45
      keel_depth: 0.06
      calyx_radius: 0.07
      calyx_teeth: 0.55
      calyx_color: "#c5cf9a"
    fruit:
      type: assembled
      size_ratio: 0.8
      parts:
        - {form: cup, count: 5, notch: 0.25, apex: 1.5, path: [[0, 0.03], [0.08, 0.1], [0.25, 0.125], [0.42, 0.125]], color: "#b4ac74"}
        - {form: shell, count: 5, path: [[0.37, 0.12], [0.72, 0.2]], radii: [0.022, 0.008, 0.002], color: "#b4ac74"}
        - {form: shell, azimuths: [90], path: [[0.25, 0], [0.7, 0.02], [1.1, 0.12]], radii: [0.08, 0.1, 0.13, 0.11, 0], wrap: 220, flattening: 0.6, color: "#a87848"}
        - {form: shell, azimuths: [90], path: [[0.3, -0.02], [0.6, -0.04], [0.88, -0.06]], radii: [0.05, 0.065, 0.06, 0], flattening: 0.5, color: "#c09868"}
      seed_form: kidney
      seed_color: "#b89450"
  Vicia:
    habit: {type: leafy_shoots, node_count: 7, leaf_size: 225, flowering_range: [0.45, 1]}
    leaf: {petiole_ratio: 0.04, stipule_ratio: 0.06}
    flower: {standard_bend: 50, standard_width: 0.7}
    fruit: {seed_form: round}
species:
  Anthyllis vulneraria:
    inflorescence: {flower_size: 62}
  Astragalus alpinus:
    habit: {flowering_range: [0.75, 1], stalk_length: 130, leaf_size: 200}
    leaf: {pair_count: 9}
    inflorescence: {flower_count: 8, length: 80, flower_size: 51}
    flower:
      standard_color: "#a9a0dc"
      wing_color: "#fbf9f6"
      keel_color: "#fbf9f6"
      keel_tip_color: "#6a48a8"
      calyx_color: "#6d7858"
    fruit: {is_hairy: true, color: "#6d6f4c"}
  Astragalus frigidus:
    tints: {white: "#f8f2c8"}
    habit: {posture: erect, node_count: 6, leaf_size: 230, flowering_range: [0.75, 1]}
    leaf: {pair_count: 5, stipule_ratio: 0.17, color: "#76a070"}
    inflorescence: {flower_inclination: 125, length: 90, flower_count: 12, flower_size: 56}
    flower:
      standard_bend: 35
      standard_width: 0.6
      calyx_length: 0.45
      calyx_teeth: 0.1
      calyx_color: "#c9c08a"
  Astragalus glycyphyllos:
    tints: {yellow: "#dedc92"}
    views: {insets: [sessile_flower, fruit]}
    habit:
      posture: scrambling
      node_count: 6
      leaf_size: 260
      flowering_range: [0.3, 0.9]
      stalk_length: 55
      fruit_count: 1
    leaf: {pair_count: 5, stipule_ratio: 0.09}
    inflorescence: {flower_count: 12, flower_size: 59}
    flower: {standard_bend: 40, standard_width: 0.6}
    fruit: {is_pendent: false, width_ratio: 0.13, curvature: 70, size_ratio: 1.6}
  Cytisus scoparius:
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
  Genista tinctoria:
    inflorescence: {flower_size: 66}
  Hedysarum hedysaroides:
    inflorescence: {flower_size: 56}
  Hippocrepis comosa:
    inflorescence: {flower_size: 50}
  Laburnum anagyroides:
    inflorescence: {flower_size: 78}
  Lathyrus pratensis:
    leaf: {stipule_ratio: 0.22}
    inflorescence:
      type: bracteate_raceme
      flower_count: 7
      length: 60
      bud_share: 0
      flower_size: 71
    fruit: {color: "#3f3c32"}
  Lathyrus tuberosus:
    tints: {pink: "#e2407e"}
    leaf: {stipule_ratio: 0.12}
    inflorescence:
      type: bracteate_raceme
      flower_count: 4
      length: 60
      bud_share: 0
      pedicel_ratio: 0.3
      flower_size: 95
    flower: {standard_width: 1.25, standard_color: flower}
    fruit: {color: "#a07c4c", width_ratio: 0.19, thickness_ratio: 0.95}
  Lathyrus vernus:
    tints: {purple: "#b04aa8"}
    habit:
      posture: erect
      node_count: 5
      leaf_size: 250
      leaf_start: 0.25
      flowering_range: [0.6, 1]
      stalk_length: 110
    leaf:
      pair_count: 3
      leaflet_ratio: 0.42
      leaflet_angle: 55
      petiole_ratio: 0.14
      stipule_ratio: 0.11
    inflorescence:
      type: bracteate_raceme
      flower_count: 5
      length: 80
      bud_share: 0
      flower_inclination: 100
      flower_size: 69
    flower: {standard_width: 0.85, wing_color: "#7a78cc", calyx_color: "#8a6070"}
    fruit: {color: "#845c3c", width_ratio: 0.11}
  Lotus corniculatus:
    inflorescence:
      type: bracteate_raceme
      flower_count: 5
      flowers_per_node: 5
      length: 60
      flower_inclination: 68
      fan_angle: 50
      pedicel_ratio: 0.22
      flower_size: 68
    flower: {vein_color: "#c8501e", vein_opacity: 0.4}
  Lotus pedunculatus:
    stem: {radius: 4.4}
    habit:
      shoots: [[10, 680], [-150, 540], [155, 450]]
      shoot_curve: 1.5
      leaf_size: 125
      node_count: 5
    inflorescence: {flower_count: 13, width: 26, coverage: 115, flower_size: 60}
    flower: {calyx_hair_count: 60, calyx_teeth: 0.55, calyx_flare: 1.9}
  Lupinus polyphyllus:
    inflorescence: {flower_size: 60}
  Medicago falcata:
    habit: {posture: ascending, node_count: 8, flowering_range: [0.5, 1]}
    inflorescence: {length: 35, flower_size: 44}
    fruit: {width_ratio: 0.2, curvature: 110}
  Medicago lupulina:
    views: {insets: [fruit, leaf]}
    habit:
      posture: trailing
      node_count: 6
      leaf_size: 105
      flowering_range: [0.35, 1]
      stalk_length: 75
      fruit_count: 1
    leaf: {width_ratio: 0.72}
    inflorescence:
      type: dense_head
      flower_count: 30
      width: 20
      height: 28
      length: 30
      flower_size: 19
    fruit: {type: coiled_pod, turn_count: 0.75, color: "#33302c", size_ratio: 0.8}
  Medicago sativa:
    tints: {purple: "#7e5cc0"}
    inflorescence: {length: 70, flower_size: 49}
    fruit: {type: coiled_pod, turn_count: 2.6}
  Melilotus albus:
    inflorescence: {flower_size: 33}
    flower: {wing_length: 0.58, keel_length: 0.58}
    fruit: {color: "#4c4636"}
  Melilotus officinalis:
    inflorescence: {flower_size: 31}
    flower: {wing_length: 0.78, keel_length: 0.55}
    fruit: {color: "#b09560", constriction: 0, seed_count: 1}
  Onobrychis montana:
    tints: {pink: "#de5c96"}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 2
      leaf_range: [0.15, 0.5]
      leaf_size: 170
      upper_leaf_scale: 0.9
    leaf: {pair_count: 6, width_ratio: 0.36}
    inflorescence:
      type: bracteate_raceme
      flower_count: 18
      length: 105
      bud_share: 0.25
      flower_size: 51
    flower: {standard_length: 0.62}
  Onobrychis viciifolia:
    tints: {pink: "#ee8cae"}
    habit:
      type: clump
      shoots: [[20, 690], [-130, 560]]
      node_count: 3
      leaf_range: [0.12, 0.7]
      leaf_size: 220
      upper_leaf_scale: 0.8
    leaf: {pair_count: 11, width_ratio: 0.26}
    inflorescence:
      type: bracteate_raceme
      flower_count: 32
      length: 190
      bud_share: 0.35
      crowding: 1.15
      flower_size: 53
  Ononis spinosa:
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 71}
  Oxytropis campestris:
    tints: {yellow: "#f3eaae"}
    habit:
      type: clump
      shoots: [[0, 640], [-130, 540], [140, 470]]
      node_count: 0
      basal_leaf_count: 7
      basal_leaf_size: 290
    leaf: {pair_count: 11, color: "#86a47c"}
    inflorescence:
      type: dense_head
      flower_count: 15
      width: 26
      height: 44
      sweep: 0.8
      coverage: 120
      flower_size: 66
  Oxytropis jacquinii:
    tints: {purple: "#8c4cb4"}
    stem: {color: "#9a7a5a"}
    habit:
      type: clump
      shoots: [[10, 620], [-160, 490], [165, 420]]
      shoot_curve: 4
      node_count: 1
      leaf_range: [0.2, 0.2]
      leaf_size: 170
      basal_leaf_count: 5
      basal_leaf_size: 240
    leaf: {pair_count: 15}
    inflorescence:
      type: bracteate_raceme
      flower_count: 8
      length: 85
      bud_share: 0
      flower_inclination: 65
      flower_size: 46
    flower: {calyx_color: "#7c5a60"}
  Robinia pseudoacacia:
    inflorescence: {flower_size: 83}
  Securigera varia:
    inflorescence: {flower_size: 52}
  Trifolium alpinum:
    tints: {pink: "#dc6ca8"}
    habit:
      shoots: [[0, 580], [-140, 480], [145, 420]]
      node_count: 0
      basal_leaf_count: 7
      basal_leaf_size: 280
    leaf: {width_ratio: 0.15, spread: 42}
    basal_leaf: {petiole_ratio: 0.45}
    inflorescence:
      flower_count: 9
      width: 14
      height: 14
      coverage: 90
      sweep: 0.5
      flower_size: 105
    fruit: {is_pendent: true}
  Trifolium arvense:
    tints: {pink: "#f0d0d8"}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 5
      leaf_size: 85
      flowering_range: [0.6, 1]
      stalk_length: 45
    leaf: {shape: linear, width_ratio: 0.15, petiole_ratio: 0.15, spread: 45, color: "#8aa47e"}
    inflorescence:
      flower_count: 56
      width: 24
      height: 62
      sweep: 0.5
      length: 50
      core_color: "#e8d4d0"
      flower_size: 24
    flower:
      calyx_length: 1.15
      calyx_radius: 0.1
      calyx_teeth: 0.75
      calyx_flare: 2.2
      calyx_color: "#f0d4d4"
      calyx_hair_count: 60
  Trifolium badium:
    tints: {yellow: "#f3c21e"}
    habit: {shoots: [[0, 640], [-150, 520], [150, 440]], shoot_curve: 3, leaf_size: 125}
    inflorescence:
      flower_count: 70
      width: 50
      height: 58
      sweep: -0.5
      withered_share: 0.42
      withered_color: "#8a4c24"
      core_color: "#d0a820"
      flower_size: 32
    flower: {standard_width: 0.75, standard_bend: 0, calyx_color: "#e4cc60"}
    fruit:
      is_pendent: true
      parts:
        - {form: cup, count: 5, notch: 0.55, apex: 1.5, path: [[0, 0.03], [0.08, 0.1], [0.3, 0.17]], color: "#b4ac74"}
        - {origin: [0.1, 0.02], length: 0.9, width: 0.7, inclination: 8, bend: -25, cup: 1, vein_opacity: 0.6, color: "#a87040", mark_color: "#6c4424"}
  Trifolium campestre:
    tints: {yellow: "#f6dc4a"}
    habit:
      type: leafy_shoots
      posture: bushy
      node_count: 5
      leaf_size: 90
      flowering_range: [0.45, 1]
      stalk_length: 50
    leaf: {terminal_stalk: 0.28, petiole_ratio: 0.22}
    inflorescence:
      flower_count: 54
      width: 26
      height: 36
      sweep: -0.8
      length: 40
      withered_share: 0.15
      withered_color: "#c9a260"
      coverage: 140
      core_color: "#e0c440"
      flower_size: 27
    flower: {standard_width: 0.85, standard_bend: -15, vein_opacity: 0.6, calyx_color: "#e4dc80"}
    fruit:
      is_pendent: true
      parts:
        - {form: cup, count: 5, notch: 0.55, apex: 1.5, path: [[0, 0.03], [0.08, 0.1], [0.3, 0.17]], color: "#b4ac74"}
        - {origin: [0.1, 0.02], length: 0.9, width: 0.7, inclination: 8, bend: -25, cup: 1, vein_opacity: 0.6, color: "#a87040", mark_color: "#6c4424"}
  Trifolium dubium:
    stem: {radius: 2.2}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 7
      leaf_size: 88
      flowering_range: [0.35, 1]
      stalk_length: 60
    leaf: {terminal_stalk: 0.18, petiole_ratio: 0.2}
    inflorescence:
      flower_count: 13
      width: 10
      height: 10
      sweep: 0.6
      length: 25
      flower_size: 24
    fruit:
      is_pendent: true
      parts:
        - {form: cup, count: 5, notch: 0.55, apex: 1.5, path: [[0, 0.03], [0.08, 0.1], [0.3, 0.17]], color: "#b4ac74"}
        - {origin: [0.1, 0.02], length: 0.9, width: 0.7, inclination: 8, bend: -25, cup: 1, vein_opacity: 0.6, color: "#a87040", mark_color: "#6c4424"}
  Trifolium hybridum:
    habit: {leaf_size: 165}
    leaf: {width_ratio: 0.66}
    inflorescence:
      sweep: 0.5
      withered_share: 0.42
      withered_color: "#e890ae"
      length: 170
      core_color: "#e0c4bc"
      coverage: 120
      flower_size: 38
    flower: {standard_width: 0.5}
  Trifolium medium:
    tints: {purple: "#c43c8c"}
    habit: {shoots: [[30, 650], [-140, 490]], leaf_size: 200}
    leaf: {width_ratio: 0.33, stipule_ratio: 0.17, color: "#54884a", spread: 70}
    inflorescence: {flower_count: 54, length: 150, flower_size: 52}
  Trifolium montanum:
    tints: {white: "#fdfaea"}
    stem: {color: "#a5b48c"}
    habit:
      shoots: [[0, 690], [-110, 590], [110, 520]]
      node_count: 2
      leaf_range: [0.3, 0.8]
      leaf_size: 140
      basal_leaf_count: 4
      basal_leaf_size: 270
      branch_count: 0
    leaf: {width_ratio: 0.28, spread: 60, tooth_count: 26, petiole_ratio: 0.15, tooth_depth: 0.025}
    basal_leaf: {petiole_ratio: 0.5}
    inflorescence:
      flower_count: 80
      width: 40
      height: 54
      length: 140
      sweep: 0.4
      flower_size: 30
  Trifolium pratense:
    tints: {purple: "#d0609e"}
    habit: {basal_leaf_count: 2, basal_leaf_size: 220, node_count: 2, leaf_range: [0.3, 0.7]}
    leaf: {has_chevron: true, width_ratio: 0.58}
    inflorescence:
      leaf_size: 95
      length: 70
      width: 54
      height: 62
      flower_count: 76
      flower_size: 42
  Trifolium repens:
    habit:
      type: creeping
      height: 620
      node_count: 0
      leaf_scale: 2
      basal_leaf_count: 3
      basal_leaf_scale: 2.2
      basal_spread: 40
    leaf: {has_chevron: true, width_ratio: 0.85, stipule_ratio: 0.05}
    basal_leaf: {petiole_ratio: 0.68}
    inflorescence: {sweep: 0.5, withered_share: 0.18, withered_color: "#c9a58a", flower_size: 42}
    flower: {standard_width: 0.5}
  Vicia cracca:
    tints: {purple: "#7660cc"}
    habit: {stalk_length: 80, flowering_range: [0.55, 1]}
    leaf: {pair_count: 10, width_ratio: 0.2}
    inflorescence:
      type: bracteate_raceme
      flower_count: 22
      length: 150
      is_secund: true
      flower_inclination: 100
      pedicel_ratio: 0.3
      flower_size: 57
    flower: {standard_width: 0.55, calyx_length: 0.26, calyx_color: "#7c7a98"}
    fruit: {width_ratio: 0.25}
  Vicia hirsuta:
    tints: {white: "#eeeefa"}
    stem: {radius: 2.2}
    views: {insets: [fruit, leaf]}
    habit: {stalk_length: 75, fruit_count: 2}
    leaf: {pair_count: 8, width_ratio: 0.15}
    inflorescence:
      type: bracteate_raceme
      flower_count: 5
      length: 24
      bud_share: 0
      flower_size: 33
    fruit:
      seed_count: 2
      width_ratio: 0.42
      is_hairy: true
      size_ratio: 1.5
      constriction: 0.2
      is_pendent: true
  Vicia sativa:
    tints: {purple: "#b8409c"}
    views: {flower: [flower, flower_front], fruit: [fruit, seed]}
    habit: {flowers_per_axil: 1, flower_size: 92, stalk_length: 14, fruit_count: 1}
    leaf: {pair_count: 6, width_ratio: 0.3}
    flower:
      standard_color: "#d884c4"
      wing_color: "#96247c"
      standard_width: 0.95
      calyx_length: 0.42
      calyx_teeth: 0.5
    fruit: {width_ratio: 0.13, seed_count: 9, size_ratio: 1.3, color: "#6c5838"}
  Vicia sepium:
    tints: {purple: "#8a6cac"}
    habit: {stalk_length: 14}
    leaf: {pair_count: 6, width_ratio: 0.5, basal_scale: 1.2}
    inflorescence:
      type: bracteate_raceme
      flower_count: 4
      length: 26
      bud_share: 0
      flower_inclination: 100
      flower_size: 69
    flower: {vein_opacity: 0.6, calyx_color: "#7c6660", calyx_teeth: 0.25}
    fruit: {width_ratio: 0.2, color: "#3c382e"}
  Vicia tetrasperma:
    tints: {purple: "#c4b4e4"}
    stem: {radius: 2.2}
    views: {insets: [seed, leaf], flower: [flower, flower_front], fruit: [fruit, seed]}
    habit: {leaf_size: 185, flowers_per_axil: 1, flower_size: 50, stalk_length: 95, fruit_count: 2}
    leaf: {pair_count: 4, width_ratio: 0.15, leaflet_ratio: 0.3}
    flower: {vein_opacity: 0.7}
    fruit: {seed_count: 4, width_ratio: 0.3, size_ratio: 1.4, constriction: 0.2, is_pendent: true}
