family:
  habit: {type: clump, shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 4, leaf_size: 105, upper_leaf_scale: 0.7, branch_count: 0, basal_leaf_count: 0, basal_leaf_size: 130, shoot_curve: 2}
  stem: {radius: 2.5}
  flower: {sepal_length: 0.36, sepal_width: 0.36, anther_color: "#e6d488", stamen_length: 0.24}
  fruit: {opening: teeth, is_unilocular: true, calyx_ratio: 0.8, seed_form: kidney}
  views: {insets: [flower, stem_node]}
genera:
  Cerastium:
    flower: {petal_notch: 0.3, petal_width: 0.72, petal_inclination: 58, vein_color: "#9aa58a"}
    fruit: {width_ratio: 0.3, size_ratio: 0.7}
    views: {flower: [flower, inflorescence, leaf], fruit: [fruit, fruiting_branch, leaf]}
  Dianthus:
    flower: {type: clawed, tube_length: 0.6, calyx_radius: 0.075, calyx_mouth: 0.85, calyx_vein_count: 14, epicalyx_ratio: 0.35, petal_width: 0.85, petal_widest_at: 0.78, stamen_length: 0.1, anther_color: "#8f7ab0"}
    leaf: {width_ratio: 0.06, color: "#739c84"}
    habit: {leaf_inclination: 28, shoot_curve: 1}
    views: {insets: [flower_front, flower_side]}
    fruit: {seed_form: flat, seed_color: "#34282a", calyx_tube_width: 1.25, calyx_ratio: 0.85}
  Gypsophila:
    fruit: {calyx_tube_width: 1.18, calyx_ratio: 0.7}
  Minuartia:
    fruit: {opening: valves, valve_count: 3}
  Sagina:
    fruit: {opening: valves, valve_count: 4}
  Saponaria:
    flower: {type: clawed, tube_length: 0.75, calyx_radius: 0.1, petal_width: 0.55, petal_inclination: 82, stamen_length: 0.16, calyx_vein_count: 0}
    fruit: {calyx_tube_width: 1.18, calyx_ratio: 0.88}
  Silene:
    flower: {type: clawed, tube_length: 0.55, calyx_radius: 0.14, petal_width: 0.75, petal_inclination: 82, stamen_length: 0.1, anther_color: "#e6e0c0"}
    habit: {shoot_curve: 1}
    views: {insets: [flower_side, leaf]}
    fruit: {calyx_tube_width: 1.18, calyx_ratio: 0.88}
  Spergula:
    fruit: {opening: valves, valve_count: 5, seed_form: round, seed_color: "#34282a"}
  Spergularia:
    fruit: {opening: valves, valve_count: 3}
  Stellaria:
    flower: {petal_notch: 0.78, petal_width: 0.62, petal_inclination: 76, stamen_length: 0.17, ovary_size: 0.1}
species:
  Arenaria biflora:
    habit: {type: prostrate, node_count: 8, leaf_size: 38, upper_leaf_scale: 0.9, branch_count: 0, basal_leaf_count: 0}
    leaf: {petiole_ratio: 0.08}
    inflorescence: {type: cyme, flower_count: 2, flower_size: 39, length: 55}
    flower: {petal_width: 0.6}
    views: {insets: [flower, leaf]}
  Arenaria serpyllifolia:
    habit: {shoots: [[0, 680], [-105, 590], [110, 540], [-185, 380], [190, 330]], node_count: 6, leaf_size: 36}
    leaf: {color: "#82a070"}
    stem: {radius: 1.8}
    inflorescence: {flower_count: 9, flower_size: 28, length: 220}
    flower: {petal_length: 0.34, petal_width: 0.6, sepal_length: 0.52, sepal_width: 0.3}
  Cerastium arvense:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 6, leaf_size: 74, leaf_range: [0.05, 0.8]}
    leaf: {width_ratio: 0.14, color: "#7f9f74"}
    inflorescence: {flower_count: 4, flower_size: 68, length: 170}
    flower: {sepal_length: 0.26}
  Cerastium fontanum:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], leaf_size: 80}
    leaf: {width_ratio: 0.34, color: "#5a8650"}
    inflorescence: {flower_count: 6, flower_size: 49, length: 150, fruit_count: 2}
    flower: {sepal_length: 0.48, petal_width: 0.52, petal_inclination: 48}
  Cerastium glomeratum:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], leaf_size: 88, upper_leaf_scale: 0.9, shoot_curve: 1.2}
    leaf: {width_ratio: 0.62, apex_exponent: 0.55, color: "#9ab45c"}
    inflorescence: {type: bracted_cluster, flower_count: 11, flower_size: 31, bract_count: 2, bract_length: 55, packing: 0.3, divergence: 1.2}
    flower: {sepal_length: 0.5, petal_width: 0.42, petal_inclination: 36}
  Cerastium latifolium:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 4, leaf_size: 84, upper_leaf_scale: 0.95, shoot_curve: 4}
    leaf: {width_ratio: 0.52, color: "#7fa48c"}
    inflorescence: {flower_size: 73, length: 80}
    flower: {sepal_length: 0.24, petal_notch: 0.2}
    views: {flower: [flower, flower_side, leaf], fruit: [fruit, seed, leaf]}
  Cerastium uniflorum:
    habit: {shoots: [[5, 380], [-80, 335], [90, 310], [-165, 230], [170, 200], [-205, 110]], node_count: 5, leaf_size: 60, upper_leaf_scale: 0.95, shoot_curve: 4}
    leaf: {width_ratio: 0.36, color: "#6fa04e"}
    inflorescence: {flower_size: 56, length: 70}
    flower: {sepal_length: 0.24, petal_notch: 0.22}
    views: {flower: [flower, flower_side, leaf], fruit: [fruit, seed, leaf]}
  Dianthus carthusianorum:
    habit: {shoots: [[-45, 760], [115, 590]], leaf_size: 135, basal_leaf_count: 10, basal_leaf_size: 170, basal_spread: 45}
    inflorescence: {type: bracted_cluster, flower_count: 4, flower_size: 90, packing: 0.08, view_tilt: 25, divergence: 0.6, bract_count: 6, bract_length: 48, bract_inclination: 22, bract_color: "#7d5538"}
    flower: {sepal_color: "#5f2f3a", epicalyx_color: "#8a623f", epicalyx_ratio: 0.6}
    tints: {pink: "#d63c92"}
  Dianthus deltoides:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 6, leaf_size: 62, shoot_curve: 2, leaf_inclination: 38}
    leaf: {width_ratio: 0.12}
    stem: {radius: 1.9}
    inflorescence: {type: cyme, flower_count: 2, flower_size: 80, length: 120}
    flower: {ring_color: "#7d1440", spot_color: "#fff4f8", petal_width: 0.68, epicalyx_ratio: 0.5, center_color: "#ec86ac"}
    tints: {pink: "#e0407f"}
  Dianthus superbus:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 5, leaf_size: 140}
    leaf: {width_ratio: 0.08}
    inflorescence: {flower_count: 3, flower_size: 161, length: 200}
    flower: {segment_count: 11, segment_width: 0.04, segment_spread: 44, tube_length: 0.48, calyx_radius: 0.04, center_color: "#b5b880", sepal_color: "#8f7a88"}
    tints: {pink: "#e8b0dc"}
  Dianthus sylvestris:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 3, leaf_size: 66, basal_leaf_count: 22, basal_leaf_size: 170, basal_spread: 54}
    leaf: {width_ratio: 0.045}
    inflorescence: {flower_size: 114}
    flower: {epicalyx_ratio: 0.24, petal_width: 0.95, sepal_color: "#8c9488"}
    tints: {pink: "#f092bc"}
    views: {fruit: [fruit, seed, leaf]}
  Gypsophila repens:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 5, leaf_size: 66, shoot_curve: 6}
    leaf: {color: "#82a898", width_ratio: 0.11}
    stem: {radius: 1.9}
    inflorescence: {type: cyme, flower_count: 10, flower_size: 31, length: 150}
    flower: {petal_notch: 0.08, petal_width: 0.62, sepal_length: 0.22}
    tints: {white: "#fdeef4"}
  Herniaria glabra:
    habit: {type: prostrate, node_count: 0, stem_count: 9, branch_count: 0}
    leaf: {color: "#93b04e"}
    inflorescence: {type: branched_spikes, length: 370, flower_count: 170, flower_size: 5, node_count: 10, terminal_share: 0, thickness: 7, branches_per_node: 2, node_range: [0, 1], branch_length: 26, top_branch_scale: 0.7, branch_angle: 40, leaf_size: 36, top_leaf_scale: 0.7}
    flower: {type: small, is_closed: true}
    tints: {green: "#c2cc5a"}
    fruit: {type: enclosed_nutlet, width_ratio: 0.8}
    views: {flower: [inflorescence, flower]}
  Minuartia sedoides:
    habit: {type: cushion, rosette_count: 75, shoot_count: 1, sessile_flower_count: 26, flower_size: 29}
    flower: {petal_width: 0.42, petal_inclination: 65, stamen_length: 0.3}
    tints: {green: "#d3d868"}
    views: {fruit: [fruit, seed, tight_rosette], leaf: [leaf, tight_rosette]}
  Minuartia verna:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 5, leaf_size: 44, leaf_inclination: 32, basal_leaf_count: 26, basal_leaf_size: 85, shoot_curve: 2.5}
    leaf: {width_ratio: 0.07}
    stem: {radius: 1.6}
    inflorescence: {flower_count: 3, flower_size: 35, length: 150, fork_angle: 18}
    flower: {petal_width: 0.62, petal_widest_at: 0.5, anther_color: "#b5587a", sepal_length: 0.4}
  Moehringia trinervia:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 4, leaf_size: 98, upper_leaf_scale: 0.8, shoot_curve: 3}
    leaf: {petiole_ratio: 0.18, vein_count: 3}
    stem: {radius: 1.9}
    inflorescence: {flower_count: 3, flower_size: 36, length: 120}
    flower: {petal_length: 0.3, petal_width: 0.6, sepal_length: 0.54, sepal_width: 0.24}
    views: {insets: [flower, leaf]}
  Sagina procumbens:
    habit: {type: prostrate, node_count: 7, leaf_size: 44, branch_count: 0, basal_leaf_count: 14, stem_count: 9}
    leaf: {width_ratio: 0.07}
    stem: {radius: 1.6}
    inflorescence: {flower_size: 22, length: 70}
    flower: {type: small, lobe_count: 4, petal_width: 0.75, petal_inclination: 75, ovary_size: 0.34, stamen_length: 0.22}
    views: {fruit: [fruit, seed, stem_node]}
  Saponaria ocymoides:
    habit: {shoots: [[5, 380], [-80, 335], [90, 310], [-165, 230], [170, 200], [-205, 110]], node_count: 5, leaf_size: 62, shoot_curve: 6}
    leaf: {width_ratio: 0.42}
    stem: {color: "#96665a"}
    inflorescence: {flower_count: 7, flower_size: 43, length: 100}
    flower: {sepal_color: "#96485a"}
    tints: {pink: "#ea72b0"}
    views: {insets: [flower, flower_side]}
  Saponaria officinalis:
    habit: {shoots: [[0, 760]], node_count: 6, leaf_size: 165, branch_count: 2}
    leaf: {width_ratio: 0.33}
    stem: {radius: 4.2}
    inflorescence: {type: corymb, flower_count: 11, flower_size: 86, length: 140}
    flower: {sepal_color: "#a3b078", corona_color: "#f8e0ea", petal_notch: 0.05}
    tints: {pink: "#f5cfdf"}
    views: {insets: [flower_side, leaf]}
  Scleranthus annuus:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 5, leaf_size: 52, shoot_curve: 3}
    leaf: {width_ratio: 0.06}
    inflorescence: {flower_count: 22, flower_size: 18, length: 110}
    flower: {type: small, lobe_count: 5, petal_width: 0.34, petal_widest_at: 0.3, petal_inclination: 35, stamen_length: 0.2}
    fruit: {type: enclosed_nutlet, color: "#a9a868", tepal_ratio: 1.5, tepal_width: 0.25}
    views: {flower: [inflorescence, flower]}
  Silene acaulis:
    habit: {type: cushion, rosette_count: 75, shoot_count: 1, sessile_flower_count: 24, flower_size: 42}
    leaf: {color: "#6fa548"}
    flower: {sepal_color: "#94505c", petal_notch: 0.1, petal_width: 0.62, calyx_radius: 0.11}
    tints: {pink: "#e878b4"}
    views: {insets: [flower, flower_side], fruit: [fruit, seed, tight_rosette], leaf: [leaf, tight_rosette]}
  Silene dioica:
    habit: {shoots: [[0, 760]], node_count: 4, leaf_size: 160, branch_count: 2, basal_leaf_count: 4, basal_leaf_size: 190}
    leaf: {width_ratio: 0.48}
    stem: {radius: 3.4, color: "#8f7660"}
    inflorescence: {flower_count: 6, flower_size: 93, length: 190}
    flower: {sepal_color: "#84384a", calyx_vein_color: "#5a2434", petal_notch: 0.42, corona_color: "#fbe6ee"}
    tints: {pink: "#e5559a"}
    views: {insets: [flower_front, flower_side]}
  Silene flos-cuculi:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 4, leaf_size: 125, leaf_inclination: 30, basal_leaf_count: 6}
    leaf: {width_ratio: 0.14}
    stem: {color: "#8f7c62"}
    inflorescence: {flower_count: 6, flower_size: 113, length: 220}
    flower: {segment_count: 4, segment_width: 0.085, segment_spread: 30, tube_length: 0.32, calyx_radius: 0.09, sepal_color: "#a8707c", calyx_vein_color: "#6a2c40"}
    tints: {pink: "#ec84be"}
    views: {insets: [flower, stem_node]}
    fruit: {opening: valves, valve_count: 5}
  Silene nutans:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 3, leaf_size: 95, basal_leaf_count: 8, basal_leaf_size: 170}
    leaf: {shape: lanceolate, width_ratio: 0.16}
    basal_leaf: {shape: obovate, petiole_ratio: 0.35}
    inflorescence: {type: panicle, flower_count: 9, flower_size: 80, length: 320, width_ratio: 0.55, nod: 18}
    flower: {segment_count: 2, segment_width: 0.13, segment_spread: 13, calyx_radius: 0.085, stamen_length: 0.42, stamen_spread: 16, petal_inclination: 100, calyx_vein_color: "#6a4a48"}
    views: {insets: [flower, flower_side]}
  Silene pratensis:
    habit: {shoots: [[0, 760]], node_count: 4, leaf_size: 165, branch_count: 2, basal_leaf_count: 3, basal_leaf_size: 180, branch_reach: 160}
    leaf: {width_ratio: 0.3}
    stem: {radius: 3.4}
    inflorescence: {flower_count: 4, flower_size: 140, length: 190}
    flower: {petal_notch: 0.45, petal_width: 0.9, calyx_radius: 0.17, tube_length: 0.62, calyx_mouth: 0.55, calyx_vein_count: 20, sepal_color: "#a9b584", calyx_vein_color: "#6f5a48", corona_color: "#f4f2dc"}
    views: {insets: [flower_front, flower_side]}
  Silene rupestris:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 4, leaf_size: 66}
    leaf: {color: "#7fa898", width_ratio: 0.28}
    stem: {radius: 1.7}
    inflorescence: {flower_count: 8, flower_size: 43, length: 230}
    flower: {petal_notch: 0.16, petal_width: 0.55, tube_length: 0.36, calyx_radius: 0.13, calyx_mouth: 1.2, petal_inclination: 66}
    views: {insets: [flower, leaf]}
  Silene vulgaris:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 5, leaf_size: 130}
    leaf: {color: "#7ba590", width_ratio: 0.3}
    inflorescence: {flower_count: 5, flower_size: 93, length: 210, fork_angle: 32}
    flower: {segment_count: 2, segment_width: 0.24, segment_spread: 17, calyx_radius: 0.29, tube_length: 0.8, calyx_mouth: 0.52, calyx_vein_count: 20, sepal_color: "#dcd9bc", calyx_vein_color: "#9a6a72", stamen_length: 0.3, stamen_spread: 22, anther_color: "#6f5a70"}
    fruit: {calyx_tube_width: 1.5, calyx_ratio: 1.05}
  Spergula arvensis:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 4, leaf_size: 88, leaves_per_whorl: 12, upper_leaf_scale: 0.9, has_false_whorls: true}
    stem: {radius: 2}
    inflorescence: {flower_count: 8, flower_size: 36, length: 190, fork_angle: 36}
    flower: {petal_width: 0.75, sepal_length: 0.46}
  Spergularia rubra:
    habit: {type: prostrate, node_count: 5, leaf_size: 54, branch_count: 0, basal_leaf_count: 0, leaves_per_whorl: 4, has_false_whorls: true, stem_count: 9}
    leaf: {stipule_ratio: 0.07}
    stem: {radius: 1.8}
    inflorescence: {flower_count: 3, flower_size: 41, length: 110}
    flower: {petal_width: 0.6, petal_length: 0.44, petal_widest_at: 0.5, sepal_length: 0.52}
    tints: {pink: "#e3a0d2"}
  Stellaria alsine:
    habit: {shoots: [[0, 680], [-105, 590], [110, 540], [-185, 380], [190, 330]], node_count: 6, leaf_size: 62, shoot_curve: 3}
    leaf: {color: "#7ba88a", width_ratio: 0.34}
    stem: {radius: 1.9}
    inflorescence: {flower_count: 4, flower_size: 44, length: 90}
    flower: {petal_length: 0.36, sepal_length: 0.54, sepal_width: 0.26}
  Stellaria aquatica:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 4, leaf_size: 128, upper_leaf_scale: 0.75}
    leaf: {base_lobe: 0.14, petiole_ratio: 0}
    stem: {radius: 3}
    inflorescence: {flower_count: 5, flower_size: 88, length: 170, fork_angle: 32}
    flower: {anther_color: "#b0a8d0", sepal_length: 0.36}
  Stellaria graminea:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 5, leaf_size: 86, leaf_inclination: 62}
    leaf: {width_ratio: 0.1}
    stem: {radius: 1.7}
    inflorescence: {flower_count: 10, flower_size: 52, length: 290, fork_angle: 36}
    flower: {petal_width: 0.5, sepal_length: 0.44, sepal_width: 0.22, anther_color: "#c49a6a"}
  Stellaria holostea:
    habit: {shoots: [[0, 760], [-105, 670], [110, 590]], node_count: 5, leaf_size: 132, upper_leaf_scale: 0.9, leaf_inclination: 66}
    leaf: {width_ratio: 0.12, widest_at: 0.15, apex_exponent: 1.3, color: "#669a70"}
    inflorescence: {flower_count: 4, flower_size: 93, length: 190, fork_angle: 30}
    flower: {petal_notch: 0.48, petal_width: 0.62, sepal_length: 0.22, petal_inclination: 64, anther_color: "#eccb48"}
  Stellaria media:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 5, leaf_size: 76, upper_leaf_scale: 0.9, shoot_curve: 6}
    leaf: {petiole_ratio: 0.25, width_ratio: 0.68, color: "#7dae52"}
    stem: {radius: 2.1, has_single_hair_line: true, hair_scale: 1.4}
    inflorescence: {flower_count: 3, flower_size: 44, length: 80}
    flower: {petal_length: 0.45, sepal_length: 0.5, anther_color: "#c498a0"}
    views: {insets: [flower, stem_detail]}
  Stellaria nemorum:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 4, leaf_size: 170, upper_leaf_scale: 0.65}
    leaf: {petiole_ratio: 0.3, width_ratio: 0.62, apex_exponent: 1.4, color: "#7dac56"}
    inflorescence: {flower_count: 6, flower_size: 84, length: 200, fork_angle: 32}
    flower: {petal_width: 0.52, sepal_length: 0.22}
    views: {insets: [flower, leaf]}
