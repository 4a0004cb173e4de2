genera:
  Alchemilla:
    tints: {green: "#bfcf5c"}
    flower: {type: petaloid_calyx, petal_inclination: 80, petal_width: 0.8, petal_widest_at: 0.4, stamen_length: 0.16, sepal_length: 0.3}
    views: {insets: [flower, basal_leaf], fruit: [fruit, fruiting_branch, leaf]}
    basal_leaf: {stipule_ratio: 0}
    fruit:
      type: assembled
      seed_color: "#b89c60"
      parts:
        - {form: shell, path: [[0, 0], [0.68, 0]], radii: [0.03, 0.2, 0.26, 0.24, 0.18], color: "#a8ac5c"}
        - {count: 4, azimuths: [45], origin: [0.66, 0.16], length: 0.38, width: 0.85, base_width: 0.8, widest_at: 0.3, apex: 1.1, inclination: 28, color: "#b4b464"}
  Aphanes:
    fruit:
      type: assembled
      seed_color: "#b89c60"
      parts:
        - {form: shell, path: [[0, 0], [0.68, 0]], radii: [0.03, 0.2, 0.26, 0.24, 0.18], color: "#a8ac5c"}
        - {count: 4, azimuths: [45], origin: [0.66, 0.16], length: 0.38, width: 0.85, base_width: 0.8, widest_at: 0.3, apex: 1.1, inclination: 28, color: "#b4b464"}
  Crataegus:
    habit: {leaf_size: 150, thorn_length: 46, fruit_count: 4, fruit_size: 29, fruit_pedicel: 40, fruit_stalk: 20}
    leaf: {petiole_ratio: 0.24, lobe_gap: 0.03, lobe_angle: 42, stipule_ratio: 0.12}
    inflorescence: {flower_count: 11, flower_size: 66, length: 120}
    flower: {petal_width: 1.05, petal_inclination: 76, anther_color: "#c9506a", stamen_length: 0.26, style_length: 0.2}
    fruit: {width_ratio: 0.85}
    views: {fruit: [fruiting_twig, fruit, seed]}
  Geum:
    leaf: {type: digitate, leaflet_count: 3, leaflet_lobe_count: 1, petiole_ratio: 0.2, spread: 62, tooth_depth: 0.06}
    basal_leaf: {pair_count: 3, terminal_scale: 2.6, basal_scale: 0.45, leaflet_ratio: 0.17, has_intercalary_leaflets: true, leaflet_lobe_count: 0, petiole_ratio: 0.18, type: pinnate, stipule_ratio: 0, width_ratio: 0.85, tooth_depth: 0.08}
    fruit: {beak_ratio: 1.3, beak_curve: 25, achene_count: 60, size_ratio: 0.6}
    views: {insets: [fruit, basal_leaf]}
  Malus:
    fruit: {seeds_per_chamber: 2}
  Potentilla:
    flower: {petal_width: 1.0, petal_widest_at: 0.7, petal_inclination: 78, sepal_length: 0.36}
    fruit: {beak_ratio: 0.1, is_enclosed: true, color: "#b09a5c"}
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Prunus:
    habit: {twig_color: "#6f4a3c"}
    flower: {stamen_length: 0.3, stamen_spread: 55, ovary_size: 0.08, style_length: 0.25, petal_inclination: 76}
    leaf: {tooth_count: 32, tooth_depth: 0.016, petiole_ratio: 0.14, vein_count: 9}
    views: {fruit: [fruiting_twig, fruit, seed]}
  Pyrus:
    fruit: {seeds_per_chamber: 2}
  Rosa:
    habit: {leaf_size: 245, leaf_spacing: 0.42, fruit_count: 2, fruit_size: 58, fruit_pedicel: 30}
    leaf: {stipule_ratio: 0.1, petiole_ratio: 0.2}
    inflorescence: {flower_size: 235, length: 130}
    flower: {petal_width: 1.02, petal_widest_at: 0.72, petal_inclination: 76, center_color: "#fbf0e6", stamen_length: 0.17, stamen_spread: 75, sepal_length: 0.42, sepal_width: 0.25}
    views: {insets: [fruit, leaf], fruit: [fruiting_twig, fruit]}
    fruit: {chamber_count: 1, seeds_per_chamber: 10}
  Rubus:
    habit: {leaf_size: 265, leaf_spacing: 0.5, fruit_count: 3, fruit_size: 48, fruit_pedicel: 50, crown: mat}
    leaf: {tooth_count: 24, tooth_depth: 0.04}
    inflorescence: {length: 170}
    flower: {stamen_length: 0.24, stamen_spread: 60, sepal_length: 0.34}
    views: {insets: [fruit, leaf], fruit: [fruiting_twig, fruit, seed]}
  Sanguisorba:
    habit: {node_count: 2, leaf_range: [0.3, 0.62], basal_leaf_count: 4, basal_spread: 46, branch_count: 2, height: 720, basal_leaf_scale: 1.8, leaf_scale: 1.15}
    leaf: {pair_count: 4, tooth_count: 8, tooth_depth: 0.1, leaflet_angle: 78, stipule_ratio: 0.07}
    inflorescence: {type: burnet_head}
    flower: {type: petaloid_calyx, petal_inclination: 66, petal_width: 0.75, sepal_length: 0}
    views: {insets: [inflorescence, basal_leaf], fruit: [fruit, seed, leaf]}
    fruit: {rib_count: 4, beak_ratio: 0}
  Sorbus:
    inflorescence: {flower_count: 40, flower_size: 42, length: 140}
    flower: {petal_width: 0.95, stamen_length: 0.36, anther_color: "#e9dca0", petal_inclination: 78}
    fruit: {calyx_ratio: 0.18, chamber_count: 3}
    views: {fruit: [fruiting_twig, fruit, seed], flower: [inflorescence, flower, leaf]}
species:
  Agrimonia eupatoria:
    habit: {height: 780, node_count: 4, leaf_range: [0.18, 0.88], leaf_scale: 1.5, branch_count: 0, leaf_inclination: 60, basal_leaf_count: 0}
    leaf: {has_intercalary_leaflets: true, pair_count: 3, basal_scale: 0.55, tooth_count: 8, tooth_depth: 0.1, stipule_ratio: 0.09}
    inflorescence: {type: raceme, length: 400, flower_count: 28, flower_size: 46, pedicel_ratio: 0.35, fruit_share: 0.3}
    flower: {petal_width: 0.6}
    fruit: {type: hooked_bur}
    views: {insets: [fruit, leaf]}
  Alchemilla pentaphyllea:
    habit: {height: 300, leaf_scale: 1.5}
    leaf: {type: digitate, leaflet_count: 5, shape: round, width_ratio: 0.55, widest_at: 0.75, base_exponent: 1.3, tooth_count: 7, tooth_depth: 0.22, stipule_ratio: 0, tooth_start: 0.45}
    inflorescence: {flower_count: 6, flower_size: 18, length: 70}
  Alchemilla vulgaris aggr.:
    habit: {basal_leaf_count: 4, basal_leaf_scale: 2.2, leaf_scale: 0.8, node_count: 2, basal_spread: 42, height: 580, branch_count: 1}
    leaf: {lobe_count: 9, lobe_depth: 0.26, spread: 172, tooth_count: 52, tooth_depth: 0.028, lobe_exponent: 0.6, stipule_ratio: 0.1}
    inflorescence: {type: corymb, flower_count: 50, flower_size: 18, length: 110, dome: 0.7}
    basal_leaf: {petiole_ratio: 0.45}
  Amelanchier ovalis:
    habit: {leaf_size: 150, fruit_count: 3, fruit_size: 29, fruit_pedicel: 34}
    leaf: {width_ratio: 0.72, petiole_ratio: 0.27, tooth_count: 22, vein_count: 9}
    inflorescence: {flower_count: 5, flower_size: 125, length: 120}
    flower: {petal_width: 0.26, stamen_length: 0.12, sepal_length: 0.16}
    fruit: {gloss: 0.2, calyx_ratio: 0.5}
    views: {fruit: [fruiting_twig, fruit, seed]}
  Aphanes arvensis:
    habit: {height: 520, node_count: 7, shoot_count: 4}
    leaf: {segment_count: 3, spread: 44, segment_width: 0.3, lobe_count: 1, petiole_ratio: 0.3, stipule_ratio: 0.2, color: "#86a578"}
    inflorescence: {flower_size: 9, pedicel_ratio: 0.3, leaf_ratio: 1, length: 200}
    views: {insets: [stem_node, leaf]}
    flower: {type: petaloid_calyx}
  Comarum palustre:
    tints: {red: "#8a2c40"}
    stem: {color: "#96685a"}
    habit: {shoot_count: 2, node_count: 3, leaf_scale: 1.6, upper_leaf_scale: 0.7, height: 640}
    leaf: {pair_count: 2, leaflet_ratio: 0.62, width_ratio: 0.32, leaflet_angle: 62, petiole_ratio: 0.35, stipule_ratio: 0.08}
    inflorescence: {flower_count: 3}
    flower: {petal_width: 0.5, petal_widest_at: 0.3, petal_inclination: 78, sepal_color: "#7d4048", anther_color: "#452030", ovary_size: 0.22}
    fruit: {is_enclosed: true, color: "#b09a5c"}
  Cotoneaster integerrimus:
    habit: {leaf_size: 135, flower_position: lateral, flower_inclination: 125, fruit_count: 2, fruit_size: 28, fruit_stalk: 14, fruit_pedicel: 14, twig_color: "#74483a"}
    leaf: {width_ratio: 0.72, petiole_ratio: 0.1, widest_at: 0.42}
    tints: {pink: "#f0c5cc"}
    inflorescence: {type: fascicle, flower_count: 2, flower_size: 32, length: 50, spread: 25}
    views: {insets: [flower_side, leaf_underside], fruit: [fruiting_twig, fruit, seed], flower: [flower_side, flowering_twig]}
    fruit: {chamber_count: 3}
    flower: {type: radial, petal_inclination: 32, petal_bend: -25, petal_width: 0.95, stamen_spread: 18}
  Crataegus laevigata:
    leaf: {type: traced, petiole_ratio: 0.22, stipule_ratio: 0.1, vein_angle: 38, is_rounded: true, tooth_count: 24, tooth_depth: 0.025, tooth_start: 0.25, vein_tips: [3, 6], outline: [[0, 0], [0.16, 0.16], [0.33, 0.4], [0.42, 0.63], [0.36, 0.73], [0.21, 0.66], [0.23, 0.85], [0.13, 0.97], [0, 1.02]]}
    fruit: {chamber_count: 2}
  Crataegus monogyna:
    leaf: {type: traced, petiole_ratio: 0.25, stipule_ratio: 0.1, vein_angle: 42, tooth_count: 0, vein_tips: [4, 11], outline: [[0, 0], [0.2, 0.12], [0.37, 0.27], [0.46, 0.4], [0.51, 0.52], [0.42, 0.49], [0.38, 0.52], [0.24, 0.45], [0.1, 0.35], [0.26, 0.55], [0.33, 0.68], [0.35, 0.8], [0.22, 0.74], [0.08, 0.63], [0.15, 0.82], [0.14, 0.92], [0.07, 0.91], [0, 1.02]]}
    fruit: {chamber_count: 1}
    habit: {leaf_size: 170}
  Dryas octopetala:
    habit: {height: 500, leaf_size: 92, leaf_spacing: 0.2, leaf_start: 0.15}
    leaf: {tooth_count: 7, tooth_depth: 0.085, vein_count: 7, petiole_ratio: 0.25, vein_angle: 62}
    inflorescence: {length: 260, flower_size: 82}
    flower: {many_petal_count: 8, petal_width: 0.6, stamen_spread: 60}
    fruit: {type: plumed_head}
    views: {insets: [fruit, leaf_underside], fruit: [fruit, seed]}
  Filipendula ulmaria:
    tints: {white: "#fbf6dc"}
    stem: {color: "#a59468", radius: 3}
    habit: {height: 780, node_count: 4, branch_count: 0, basal_leaf_count: 0, leaf_range: [0.15, 0.85], leaf_scale: 1.6, upper_leaf_scale: 0.7}
    leaf: {pair_count: 3, has_intercalary_leaflets: true, terminal_scale: 1.35, tooth_count: 21, stipule_ratio: 0.1}
    inflorescence: {flower_count: 105, flower_size: 38, length: 190, type: panicle, width_ratio: 0.95}
    flower: {stamen_length: 0.5, anther_color: "#e9dc9a"}
    fruit:
      type: assembled
      seed_form: spindle
      parts:
        - {count: 5, length: 0.3, width: 0.6, apex: 1, inclination: 130, color: stem}
        - {form: shell, count: 7, path: [[0, 0.06], [0.4, 0.26], [0.8, 0.1]], radii: [0.04, 0.12, 0.13, 0.09, 0.015], color: "#a4a858"}
      twist: 170
  Fragaria vesca:
    habit: {type: clump, shoots: [[0, 540]], node_count: 0, branch_count: 0, basal_leaf_count: 5, basal_leaf_size: 300, basal_spread: 42, runner_leaf_size: 70}
    leaf: {tooth_count: 10, tooth_depth: 0.08, vein_count: 9, width_ratio: 0.68, spread: 95}
    inflorescence: {type: cyme, flower_count: 5, fruit_count: 2, length: 170, fork_angle: 32}
    flower: {petal_width: 1.05, ovary_size: 0.2, petal_inclination: 80}
    fruit: {size_ratio: 0.7, width_ratio: 0.85}
    views: {insets: [fruit, leaf]}
  Geum montanum:
    habit: {height: 520, shoot_count: 2, basal_leaf_count: 6, leaf_scale: 0.4}
    flower: {petal_width: 1.05, petal_inclination: 72}
    fruit: {type: plumed_head, color: "#b5786a"}
    views: {fruit: [fruit, seed]}
  Geum rivale:
    stem: {color: "#8a5a50"}
    tints: {red: "#dc9482"}
    habit: {height: 720, node_count: 2, leaf_scale: 0.75, basal_spread: 50, basal_leaf_scale: 1.5}
    inflorescence: {flower_count: 3, flower_size: 100}
    flower: {type: radial, petal_inclination: 20, petal_bend: -10, petal_width: 0.9, sepal_color: "#74343c", sepal_length: 0.46, sepal_width: 0.6, stamen_spread: 14, stamen_length: 0.42}
    views: {insets: [flower_side, basal_leaf], flower: [flower_side, inflorescence]}
  Geum urbanum:
    habit: {height: 740, node_count: 3, leaf_scale: 1.05, basal_spread: 55}
    leaf: {stipule_ratio: 0.24, petiole_ratio: 0.32, spread: 75, width_ratio: 0.5}
    inflorescence: {type: cyme, flower_count: 4, flower_size: 62, fruit_count: 1, length: 220}
    flower: {petal_width: 0.7, petal_inclination: 84, sepal_length: 0.44, ovary_size: 0.22}
    basal_leaf: {stipule_ratio: 0}
  Malus sylvestris:
    habit: {leaf_size: 205, fruit_count: 1, fruit_size: 84, fruit_stalk: 32, thorn_length: 0}
    tints: {white: "#fceef0", green: "#bfc85c"}
    leaf: {width_ratio: 0.66, widest_at: 0.44, petiole_ratio: 0.26, vein_count: 4, tooth_count: 28, tooth_depth: 0.018}
    inflorescence: {flower_count: 5, flower_size: 112, length: 95, bract_ratio: 0}
    flower: {petal_width: 0.75, vein_color: "#e07f9c"}
    fruit: {width_ratio: 1.12, calyx_ratio: 0.15, gloss: 0.4}
    views: {insets: [flower, seed], fruit: [fruiting_twig, fruit, seed]}
  Potentilla anserina:
    habit: {type: stoloniferous, leaf_size: 330}
    leaf: {pair_count: 7, has_intercalary_leaflets: true, basal_scale: 0.45, tooth_count: 8, tooth_depth: 0.14, petiole_ratio: 0.1, stipule_ratio: 0}
    stem: {color: "#b5604a"}
    views: {insets: [flower, leaf_underside], fruit: [fruit, seed, leaf]}
  Potentilla argentea:
    stem: {color: "#b5bda5"}
    leaf: {width_ratio: 0.36, tooth_count: 5, tooth_depth: 0.2, widest_at: 0.75, color: "#4f7d4a"}
    inflorescence: {flower_size: 42, flower_count: 9}
    flower: {petal_width: 0.8, sepal_length: 0.44}
    views: {insets: [flower, leaf_underside]}
  Potentilla aurea:
    habit: {height: 500, basal_leaf_count: 6, node_count: 2}
    tints: {yellow: "#f9c81c"}
    leaf: {width_ratio: 0.36, tooth_count: 8, tooth_depth: 0.05, tooth_start: 0.7, margin_color: "#eef0e6"}
    flower: {center_color: "#f0961c", petal_width: 1.12}
    views: {insets: [flower, basal_leaf]}
  Potentilla crantzii:
    habit: {height: 540, basal_leaf_count: 6, node_count: 2}
    leaf: {width_ratio: 0.5, tooth_count: 6, tooth_depth: 0.14, tooth_start: 0.45}
    flower: {center_color: "#f0961c"}
    views: {insets: [flower, basal_leaf]}
  Potentilla erecta:
    habit: {basal_leaf_count: 0, node_count: 5, leaf_scale: 1.35, upper_leaf_scale: 0.7}
    leaf: {petiole_ratio: 0, stipule_ratio: 0.5, width_ratio: 0.3, spread: 52, tooth_count: 7, tooth_depth: 0.12, tooth_start: 0.45}
    inflorescence: {type: cyme, flower_count: 3, flower_size: 54, length: 150}
    fruit: {achene_count: 10}
  Potentilla reptans:
    habit: {type: stoloniferous, leaf_size: 290}
    leaf: {tooth_count: 10, tooth_depth: 0.06, stipule_ratio: 0}
    basal_leaf: {petiole_ratio: 0.62}
    stem: {color: "#a57a54"}
    views: {fruit: [fruit, seed, leaf]}
  Potentilla sterilis:
    habit: {height: 400, basal_leaf_count: 6, shoot_count: 2, basal_leaf_scale: 1.4}
    leaf: {width_ratio: 0.72, tooth_count: 7, tooth_depth: 0.08, tooth_start: 0.35}
    inflorescence: {flower_count: 2, flower_size: 50, length: 130}
    flower: {petal_width: 0.68, sepal_length: 0.46, sepal_width: 0.36}
  Potentilla verna:
    habit: {height: 380, leaf_scale: 1.2}
    leaf: {width_ratio: 0.46, tooth_count: 7, tooth_depth: 0.1, tooth_start: 0.55}
    inflorescence: {flower_count: 3, length: 120, flower_size: 50}
  Prunus avium:
    habit: {fruit_count: 2, fruit_size: 44, fruit_stalk: 2, fruit_pedicel: 105, crown: oval}
    tints: {red: "#a51f2c"}
    leaf: {width_ratio: 0.5, widest_at: 0.58, tooth_depth: 0.025, petiole_ratio: 0.2, has_petiole_glands: true, base_exponent: 0.75, apex_exponent: 1.25}
    inflorescence: {flower_count: 6, flower_size: 125, length: 115, bract_ratio: 0.15}
  Prunus mahaleb:
    habit: {leaf_size: 155, fruit_count: 4, fruit_size: 22, fruit_pedicel: 32}
    leaf: {width_ratio: 0.82, widest_at: 0.42, apex_exponent: 1.1, petiole_ratio: 0.24, vein_count: 6}
    inflorescence: {flower_count: 8, flower_size: 66, length: 110}
    flower: {petal_width: 0.65}
  Prunus padus:
    habit: {flower_position: lateral, flower_inclination: 138, cluster_count: 2, fruit_count: 7, fruit_size: 21, fruit_stalk: 25, leaf_size: 235}
    leaf: {width_ratio: 0.5, has_petiole_glands: true, has_sunken_veins: true}
    inflorescence: {length: 250, flower_count: 22, flower_size: 54}
    flower: {petal_width: 0.68, stamen_length: 0.2}
  Prunus serotina:
    habit: {fruit_count: 9, fruit_size: 23, fruit_stalk: 25, leaf_size: 235}
    leaf: {width_ratio: 0.35, vein_count: 16, tooth_depth: 0.01, petiole_ratio: 0.1}
    inflorescence: {length: 250, flower_count: 34, flower_size: 40, nod: 28, pedicel_ratio: 0.8}
    fruit: {calyx_ratio: 0.3}
  Prunus spinosa:
    habit: {twig_color: "#4f403c", leaf_size: 125, thorn_length: 72, cluster_count: 7, flower_inclination: 65, fruit_count: 2, fruit_size: 40, fruit_stalk: 8}
    tints: {blue: "#4a5888"}
    leaf: {tooth_count: 20, tooth_depth: 0.022, vein_count: 6, widest_at: 0.58}
    inflorescence: {type: fascicle, flower_count: 2, flower_size: 70, length: 50, pedicel_ratio: 0.4}
    flower: {petal_width: 0.62, anther_color: "#e39a3a"}
    fruit: {gloss: 0.1}
    views: {flower: [flowering_twig, flower, flower_side]}
  Pyrus pyraster:
    habit: {leaf_size: 185, fruit_count: 1, fruit_size: 78, fruit_stalk: 65, crown: oval}
    leaf: {width_ratio: 0.84, petiole_ratio: 0.44, apex_exponent: 0.9, widest_at: 0.42, tooth_count: 36, tooth_depth: 0.01}
    inflorescence: {flower_count: 7, flower_size: 95, length: 110}
    flower: {anther_color: "#962c44", stamen_length: 0.24}
    fruit: {taper: -0.45, width_ratio: 0.85, gloss: 0.25, calyx_ratio: 0.2}
    views: {fruit: [fruiting_twig, fruit, seed]}
  Rosa canina aggr.:
    tints: {pink: "#f5c2d2"}
    habit: {twig_color: "#7d9450"}
    leaf: {pair_count: 2, width_ratio: 0.62}
    fruit: {width_ratio: 0.62, calyx_ratio: 0}
  Rosa pendulina:
    tints: {pink: "#d9508f"}
    habit: {twig_color: "#96584a", fruit_count: 1, fruit_size: 70}
    leaf: {pair_count: 4, width_ratio: 0.5}
    fruit: {width_ratio: 0.42, taper: 0.35, calyx_ratio: 0.9}
  Rubus caesius:
    habit: {twig_color: "#96ab9c", leaf_size: 240}
    tints: {blue: "#5c6c9c"}
    leaf: {terminal_stalk: 0.16, width_ratio: 0.75}
    inflorescence: {flower_count: 4, length: 120, flower_size: 105}
    fruit: {drupelet_count: 9, gloss: 0.05}
  Rubus fruticosus aggr.:
    habit: {twig_color: "#85484a"}
    leaf: {terminal_stalk: 0.24, leaflet_count: 5, spread: 140, width_ratio: 0.5}
    inflorescence: {flower_count: 8, flower_size: 110, length: 190}
    flower: {petal_width: 0.7}
  Rubus idaeus:
    habit: {twig_color: "#a5a06c", crown: bush}
    tints: {red: "#d9405c"}
    leaf: {pair_count: 2, terminal_scale: 1.3, basal_scale: 1.1}
    inflorescence: {flower_count: 5, flower_size: 58, length: 120, nod: 50}
    flower: {petal_width: 0.34, petal_inclination: 35, sepal_length: 0.55}
    fruit: {gloss: 0.15}
    views: {insets: [fruit, leaf_underside]}
  Sanguisorba minor:
    basal_leaf: {pair_count: 7, petiole_ratio: 0.12}
    leaf: {tooth_count: 6, tooth_depth: 0.15}
    inflorescence: {length: 52, width: 48, color: "#93ab58", tip_color: "#b5505c", has_long_stamens: true}
    fruit: {width_ratio: 0.62, color: "#a8935c", rib_count: 4, beak_ratio: 0}
  Sanguisorba officinalis:
    tints: {red: "#74202f"}
    basal_leaf: {pair_count: 5}
    leaf: {width_ratio: 0.5, base_lobe: 0.2, tooth_count: 12}
    inflorescence: {length: 74, width: 40, color: "#6a1c2c", tip_color: "#8a2c40"}
    fruit: {color: "#7c5440", rib_count: 4, width_ratio: 0.62, beak_ratio: 0}
  Sibbaldia procumbens:
    habit: {height: 300, leaf_scale: 1.7}
    leaf: {width_ratio: 0.55, widest_at: 0.8, apex_exponent: 0.35, tooth_count: 7, tooth_depth: 0.13, tooth_start: 0.7}
    inflorescence: {flower_count: 5, flower_size: 26, length: 60}
    tints: {yellow: "#d9d95c"}
    flower: {petal_width: 0.3, sepal_length: 0.62, sepal_width: 0.55}
    fruit: {achene_count: 8, is_enclosed: true, color: "#b09a5c"}
  Sorbus aria:
    habit: {fruit_count: 7, fruit_size: 31, leaf_size: 235}
    leaf: {width_ratio: 0.66, vein_count: 11, tooth_count: 39, tooth_depth: 0.032, petiole_ratio: 0.11}
    views: {insets: [flower, leaf_underside]}
    fruit: {chamber_count: 2}
  Sorbus aucuparia:
    tints: {red: "#e0482a"}
    habit: {fruit_count: 22, fruit_size: 21, leaf_size: 300, crown: oval}
    leaf: {pair_count: 6, width_ratio: 0.32, widest_at: 0.5, terminal_scale: 0.9, leaflet_angle: 72}
    inflorescence: {flower_count: 64, flower_size: 34}
  Sorbus torminalis:
    habit: {fruit_count: 6, fruit_size: 31, leaf_size: 245}
    leaf: {type: traced, vein_angle: 58, tooth_count: 40, tooth_depth: 0.014, vein_tips: [3, 7, 9, 11], outline: [[0, 0], [0.2, 0], [0.38, 0.08], [0.57, 0.22], [0.38, 0.28], [0.22, 0.29], [0.36, 0.41], [0.46, 0.56], [0.24, 0.55], [0.3, 0.74], [0.16, 0.72], [0.17, 0.87], [0.08, 0.87], [0, 1.02]]}
    fruit: {color: "#96683c", width_ratio: 0.8, gloss: 0.15, chamber_count: 2}
