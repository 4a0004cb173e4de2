family:
  habit: {type: clump, shoots: [[0, 760]], branch_count: 0, leaf_size: 170, basal_leaf_size: 210}
  views: {insets: [involucre, leaf]}
genera:
  Achillea:
    flower: {ray_count: 8, ray_width: 0.3, involucre_form: cylinder, involucre_height: 0.34, involucre_radius: 0.17, disc_color: "#e6dcab", phyllary_edge_color: "#4a3d2c"}
    inflorescence: {type: corymb}
    views: {insets: [flower, leaf], flower: [inflorescence, involucre, leaf]}
    fruit: {color: "#a39c88", rib_count: 2}
  Adenostyles:
    habit: {node_count: 3, leaf_size: 235, upper_leaf_scale: 0.45, leaf_range: [0.25, 0.9], basal_leaf_count: 2, basal_leaf_size: 290, basal_spread: 60}
    inflorescence: {type: corymb, flower_count: 60, flower_size: 45, length: 190}
    flower: {involucre_form: cylinder, involucre_height: 0.62, involucre_radius: 0.13, phyllary_count: 5, involucre_color: "#9a6482", tuft_length: 0.4, tuft_spread: 55}
    tints: {pink: "#dd8dbd"}
    stem: {color: "#95807a"}
    views: {flower: [inflorescence, flower, leaf]}
  Antennaria:
    views: {flower: [inflorescence, flower, head_floret]}
  Arctium:
    habit: {node_count: 3, leaf_size: 235, upper_leaf_scale: 0.5, leaf_range: [0.25, 0.75], basal_leaf_count: 2, basal_leaf_size: 310, basal_spread: 50, branch_count: 2, branch_reach: 160}
    leaf: {width_ratio: 0.92, base_lobe: 0.6, apex_exponent: 0.85}
    stem: {radius: 5.5}
    flower: {involucre_height: 0.62, involucre_radius: 0.34, tuft_length: 0.24, tuft_spread: 22, phyllary_row_count: 7, spine_length: 0.2}
    fruit: {pappus_ratio: 0.35, pappus: simple_hairs, pappus_spread: 22, head_spread: 18, color: "#6f6050"}
    views: {flower: [flower, inflorescence, head_floret]}
  Artemisia:
    inflorescence: {type: branched_spikes, length: 400, node_count: 12, branch_angle: 28}
    flower: {involucre_form: globe, involucre_height: 0.7, involucre_radius: 0.3, tuft_length: 0.22, tuft_spread: 25, phyllary_row_count: 3, involucre_color: "#aab39a"}
    views: {insets: [leaf, flower], flower: [inflorescence, flower, head_floret]}
    habit: {node_count: 6, leaf_size: 160}
    fruit: {rib_count: 0}
  Aster:
    views: {flower: [flower, involucre, leaf]}
  Bellis:
    fruit: {rib_count: 2, width_ratio: 0.55, color: "#b5a070"}
    views: {flower: [flower, involucre, leaf]}
  Carduus:
    leaf: {type: thistle, width_ratio: 0.42, lobe_count: 6, lobe_depth: 0.62, lobe_gap: 0.12, lobe_angle: 70, lobe_exponent: 1.2, lobe_tooth_depth: 0.06}
    stem: {spiny_wing_width: 6}
    tints: {purple: "#bb4a9e"}
    habit: {node_count: 7, leaf_size: 180}
    views: {insets: [flower, stem_detail], flower: [flower, inflorescence, head_floret]}
    fruit: {rib_count: 0, pappus_ratio: 3.2, width_ratio: 0.36, color: "#ab9670"}
  Carlina:
    leaf: {type: thistle, lobe_exponent: 1.3, lobe_angle: 70, spine_ratio: 0.055}
    flower: {form: radiate, ray_count: 44, ray_width: 0.04, ray_row_count: 2, involucre_form: bowl, involucre_height: 0.2, involucre_radius: 0.27, disc_height: 0.15, spine_length: 0.08}
    views: {insets: [flower, leaf], flower: [flower, involucre]}
    fruit: {rib_count: 0}
  Centaurea:
    flower: {ray_count: 11, ray_length: 0.52, ray_inclination: 62, involucre_height: 0.42, involucre_radius: 0.2, tuft_length: 0.26, tuft_spread: 30, phyllary_count: 11, phyllary_row_count: 5}
    inflorescence: {type: solitary}
    fruit: {pappus_ratio: 0.6, width_ratio: 0.42}
    views: {insets: [involucre, leaf]}
  Cirsium:
    leaf: {type: thistle, width_ratio: 0.42, lobe_count: 5, lobe_depth: 0.65, lobe_gap: 0.15, lobe_angle: 70, lobe_exponent: 1.3, lobe_tooth_depth: 0.06}
    habit: {node_count: 7, leaf_size: 185}
    views: {insets: [flower, leaf], flower: [flower, inflorescence, head_floret]}
    fruit: {rib_count: 0, pappus_ratio: 3.4, width_ratio: 0.34, color: "#ab9670"}
  Crepis:
    leaf: {width_ratio: 0.3, lobe_count: 6, lobe_skew: 0.65, lobe_angle: 100, lobe_exponent: 1.8, lobe_gap: 0.1, terminal_lobe: 0.22, lobe_depth: 0.65, margin: entire}
    views: {flower: [involucre, flower, inflorescence], fruit: [seed, fruit, leaf]}
    fruit: {apex: tapered, width_ratio: 0.2, pappus_color: "#e4e8ea", pappus_ratio: 1.1}
  Doronicum:
    inflorescence: {flower_size: 193}
    flower: {ray_count: 26, ray_width: 0.07, involucre_radius: 0.15, involucre_height: 0.13, disc_color: "#eaae1c"}
    views: {insets: [involucre, basal_leaf], fruit: [fruit, seed, basal_leaf], flower: [flower, involucre, basal_leaf]}
  Erigeron:
    flower: {ray_count: 60, ray_width: 0.028, ray_row_count: 2, involucre_radius: 0.22, involucre_height: 0.26, phyllary_count: 20}
    fruit: {rib_count: 2, pappus_ratio: 2.2, color: "#b8a47c"}
  Eupatorium:
    views: {flower: [inflorescence, flower, head_floret]}
    fruit: {color: "#3a332c", rib_count: 5}
  Gnaphalium:
    leaf: {color: "#9db096"}
    stem: {color: "#b9c2ae"}
    flower: {involucre_form: flask, involucre_height: 0.8, involucre_radius: 0.25, tuft_length: 0.16, tuft_spread: 15, involucre_color: "#aaa67c", phyllary_tip_color: "#6a4a30", phyllary_row_count: 3}
    tints: {brown: "#b79a62"}
    views: {insets: [flower, leaf], flower: [inflorescence, flower, head_floret]}
    fruit: {rib_count: 0, pappus_ratio: 2.4}
  Hieracium:
    flower: {ray_count: 20, involucre_color: "#5f7448", involucre_radius: 0.115, phyllary_count: 18, phyllary_row_count: 3}
    fruit: {pappus_color: "#dcbc80", head_spread: 80, color: "#3d3029", apex: truncate, width_ratio: 0.22, pappus_ratio: 1.6}
    views: {flower: [involucre, flower, inflorescence], fruit: [seed, fruit, leaf]}
  Lactuca:
    fruit: {color: "#857c68", width_ratio: 0.34, head_spread: 90, beak_color: "#e8e6d8", pappus_color: "#e4e8ea"}
    views: {flower: [involucre, flower, inflorescence], fruit: [seed, fruit, leaf]}
  Lapsana:
    fruit: {width_ratio: 0.24, color: "#c0a874", rib_count: 18, curvature: 18}
    views: {flower: [involucre, flower, inflorescence], fruit: [seed, fruit, basal_leaf]}
    flower: {outer_row_ratio: 0.18}
  Leontodon:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 0, basal_leaf_count: 10, basal_leaf_size: 220}
    inflorescence: {flower_size: 115}
    fruit: {pappus_color: "#dcc490", apex: tapered, surface: cross_wrinkled, width_ratio: 0.15, pappus_ratio: 1.25}
    views: {flower: [involucre, flower, leaf], fruit: [seed, fruit, leaf]}
  Leucanthemum:
    flower: {ray_count: 23, ray_width: 0.1, involucre_radius: 0.165, involucre_height: 0.13, disc_height: 0.3}
    fruit: {color: "#4a4038"}
    views: {flower: [flower, involucre, stem_leaf]}
  Matricaria:
    leaf: {pair_counts: [7, 2], outline_width: 0.5, outline_widest_at: 0.5, segment_width: 0.06, lobe_count: 0}
    fruit: {color: "#ab9c7c", rib_count: 5}
  Mycelis:
    fruit: {color: "#3a302a", beak_ratio: 0.3, head_spread: 50, pappus_color: "#e4e8ea"}
    views: {flower: [flower, involucre, inflorescence], fruit: [seed, fruit, leaf]}
    flower: {outer_row_ratio: 0.2}
  Petasites:
    habit: {shoots: [[0, 600]], node_count: 7, leaf_size: 105, upper_leaf_scale: 0.8, leaf_inclination: 24, basal_leaf_count: 2, basal_leaf_size: 320, basal_spread: 48}
    stem: {radius: 9}
    basal_leaf: {type: simple, width_ratio: 1.3, base_lobe: 0.95, petiole_ratio: 0.45}
    flower: {involucre_form: cylinder, involucre_height: 0.5, involucre_radius: 0.2, tuft_length: 0.36, tuft_spread: 48}
    views: {insets: [flower, basal_leaf], flower: [inflorescence, flower, head_floret], fruit: [fruit, seed, basal_leaf]}
    fruit: {pappus_ratio: 3}
  Prenanthes:
    fruit: {head_spread: 40}
  Senecio:
    flower: {ray_count: 13, ray_width: 0.11, involucre_form: cylinder, involucre_height: 0.26, involucre_radius: 0.14, disc_color: "#e8ac1e", phyllary_count: 16, outer_row_ratio: 0.3}
    inflorescence: {type: corymb}
    views: {flower: [involucre, flower, inflorescence], fruit: [seed, fruit, leaf]}
    fruit: {apex: truncate, pappus_ratio: 1.9, pappus_color: "#e4e8ea"}
  Solidago:
    habit: {node_count: 17, leaf_size: 150, upper_leaf_scale: 0.7, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.17}
    flower: {ray_count: 12, ray_width: 0.09, involucre_form: cylinder, involucre_height: 0.5, involucre_radius: 0.16, ray_inclination: 50, involucre_color: "#b3ba5c"}
    views: {insets: [stem_detail, leaf], flower: [inflorescence, flower, head_floret], fruit: [fruit, stem_detail, leaf], leaf: [leaf, stem_detail, stem_node]}
    inflorescence: {thickness: 11}
    fruit: {pappus_ratio: 2.2}
  Sonchus:
    habit: {node_count: 6, leaf_size: 200, upper_leaf_scale: 0.6}
    stem: {radius: 4.6}
    flower: {involucre_form: flask, involucre_radius: 0.17, involucre_height: 0.42, ray_count: 30, ray_width: 0.06}
    views: {insets: [involucre, stem_leaf], flower: [involucre, flower, inflorescence], fruit: [seed, fruit, leaf]}
    fruit: {width_ratio: 0.36, pappus_ratio: 2, pappus_color: "#e4e8ea"}
  Tanacetum:
    views: {flower: [inflorescence, flower, head_floret]}
    fruit: {rib_count: 5}
  Tripleurospermum:
    fruit: {color: "#4a3c30", rib_count: 3, width_ratio: 0.48}
    views: {flower: [flower, involucre, leaf]}
  Tussilago:
    fruit: {head_spread: 150, pappus_ratio: 3, width_ratio: 0.14}
species:
  Achillea atrata:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 7, leaf_size: 125, upper_leaf_scale: 0.7, basal_leaf_count: 4, basal_leaf_size: 140}
    leaf: {type: multiply_divided, pair_counts: [7, 1], outline_width: 0.42, outline_widest_at: 0.5, segment_width: 0.18, lobe_count: 0}
    inflorescence: {flower_count: 7, flower_size: 46, length: 130}
    flower: {ray_count: 10, ray_width: 0.24, phyllary_edge_color: "#211d1a", phyllary_tip_color: "#211d1a"}
    views: {insets: [involucre, leaf]}
  Achillea erba-rotta subsp. moschata:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 6, leaf_size: 95, upper_leaf_scale: 0.7, basal_leaf_count: 6, basal_leaf_size: 120}
    leaf: {width_ratio: 0.42, lobe_count: 7, lobe_depth: 0.88, lobe_gap: 0.55, lobe_exponent: 0.6, lobe_angle: 68}
    inflorescence: {flower_count: 7, flower_size: 37, length: 120}
    flower: {ray_count: 7, phyllary_edge_color: "#6b4c30"}
  Achillea macrophylla:
    habit: {node_count: 6, leaf_size: 225, upper_leaf_scale: 0.6}
    leaf: {type: multiply_divided, pair_counts: [4], outline_width: 0.8, outline_widest_at: 0.25, segment_width: 0.32, lobe_count: 5, lobe_depth: 0.4, branch_angle: 52}
    inflorescence: {flower_count: 22, flower_size: 48, length: 180}
    flower: {ray_count: 6}
  Achillea millefolium:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 7, leaf_size: 175, basal_leaf_count: 4, basal_leaf_size: 240, basal_spread: 52}
    leaf: {pair_counts: [22, 3], outline_width: 0.2, outline_widest_at: 0.5, branch_angle: 68, color: "#5f8a52", segment_width: 0.3, lobe_count: 2, lobe_depth: 0.85}
    inflorescence: {flower_count: 48, flower_size: 29, length: 150, dome: 0.15}
    flower: {ray_count: 5, ray_width: 0.42, phyllary_edge_color: "#8a7050"}
  Achillea ptarmica:
    habit: {node_count: 13, leaf_size: 150, upper_leaf_scale: 0.7, leaf_inclination: 42, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.11, tooth_count: 30, tooth_depth: 0.035, color: "#4f8347"}
    inflorescence: {flower_count: 12, flower_size: 66, length: 200}
    flower: {ray_count: 10, ray_width: 0.24, involucre_form: bowl, involucre_height: 0.2, involucre_radius: 0.22, disc_color: "#d9d5b4", phyllary_edge_color: "#8a7050"}
  Adenostyles alliariae:
    leaf: {tooth_count: 15, tooth_depth: 0.085, apex_exponent: 0.75, stipule_ratio: 0.16, petiole_ratio: 0.25, width_ratio: 1.25, base_lobe: 0.7}
    basal_leaf: {stipule_ratio: 0, petiole_ratio: 0.45}
    views: {insets: [stem_node, leaf_underside]}
    habit: {leaf_size: 215}
  Adenostyles alpina:
    leaf: {tooth_count: 22, tooth_depth: 0.035, apex_exponent: 0.5, stipule_ratio: 0, color: "#55864a"}
    views: {insets: [stem_node, leaf_underside]}
  Antennaria dioica:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 8, leaf_size: 70, upper_leaf_scale: 0.8, leaf_inclination: 20, basal_leaf_count: 14, basal_leaf_size: 100, runner_leaf_size: 55}
    leaf: {shape: linear, color: "#a3b39a"}
    basal_leaf: {shape: obovate, width_ratio: 0.36, widest_at: 0.78, color: "#819c78"}
    inflorescence: {type: corymb, flower_count: 6, flower_size: 37, length: 70}
    flower: {involucre_form: bowl, involucre_height: 0.55, involucre_radius: 0.3, involucre_color: "#d8cfc0", phyllary_tip_color: "#e58fb0", tuft_length: 0.25, tuft_spread: 30, phyllary_row_count: 4}
    views: {insets: [flower, leaf_underside]}
  Anthemis arvensis:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 6, leaf_size: 125, upper_leaf_scale: 0.7}
    leaf: {pair_counts: [5, 2], outline_width: 0.6, outline_widest_at: 0.45, segment_width: 0.26, lobe_count: 0, color: "#7d9c72"}
    inflorescence: {type: solitary, flower_size: 110, length: 130}
    flower: {ray_count: 14, ray_width: 0.15, involucre_radius: 0.19, disc_height: 0.6, has_receptacle_scales: true}
    views: {insets: [involucre, leaf], flower: [flower, head_floret, leaf]}
  Arctium lappa:
    inflorescence: {type: corymb, flower_count: 6, flower_size: 108, length: 190}
    flower: {involucre_color: "#86ab58", phyllary_tip_color: "#9ab35a"}
    tints: {purple: "#a8489c"}
    views: {insets: [flower, basal_leaf]}
  Arctium minus:
    habit: {branch_count: 4}
    inflorescence: {type: raceme, flower_count: 9, flower_size: 65, length: 270, pedicel_ratio: 0.45}
    flower: {phyllary_tip_color: "#8f5a78", tuft_length: 0.32}
    tints: {purple: "#b45aa8"}
    views: {insets: [flower, basal_leaf]}
  Arnica montana:
    habit: {node_count: 2, leaf_size: 105, upper_leaf_scale: 0.55, leaf_range: [0.3, 0.58], basal_leaf_count: 6, basal_leaf_size: 190, basal_spread: 82, branch_count: 2, branch_reach: 160}
    leaf: {width_ratio: 0.36}
    basal_leaf: {width_ratio: 0.46, widest_at: 0.58}
    inflorescence: {flower_size: 192}
    flower: {ray_count: 15, ray_width: 0.095, involucre_radius: 0.14, involucre_height: 0.2, disc_color: "#e79c1c", ray_inclination: 86}
    tints: {yellow: "#f6b81c"}
    views: {flower: [flower, involucre, stem_node]}
  Artemisia absinthium:
    leaf: {pair_counts: [3, 2], outline_width: 1, segment_width: 0.3, lobe_count: 0, lobe_exponent: 0.5, color: "#a9b8a4"}
    stem: {color: "#b0baa4"}
    inflorescence: {flower_count: 150, flower_size: 19, branch_length: 170, branch_angle: 36, thickness: 10, leaf_size: 75}
    flower: {form: discoid, involucre_form: bowl, involucre_height: 0.4, involucre_radius: 0.44}
    tints: {yellow: "#e6cf52"}
  Artemisia campestris:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], shoot_curve: 3, node_count: 6, leaf_size: 105, basal_leaf_count: 4, basal_leaf_size: 120}
    leaf: {pair_counts: [3, 2], segment_width: 0.06, lobe_count: 0, color: "#5f8a58"}
    stem: {color: "#9a5a48", radius: 2.8}
    inflorescence: {flower_count: 130, flower_size: 11, branch_length: 100, thickness: 5}
    flower: {involucre_color: "#93a35e"}
    tints: {brown: "#a8683f"}
  Artemisia vulgaris:
    leaf: {type: multiply_divided, pair_counts: [3], outline_width: 0.95, outline_widest_at: 0.3, segment_width: 0.36, lobe_count: 2, lobe_depth: 0.7, branch_angle: 46, color: "#44703f"}
    habit: {leaf_size: 185}
    stem: {color: "#8c5a50"}
    inflorescence: {flower_count: 260, flower_size: 17, branch_length: 150, thickness: 6, leaf_size: 85}
    flower: {involucre_color: "#b9bda8"}
    tints: {brown: "#a0694c"}
    views: {insets: [leaf_underside, flower]}
  Aster alpinus:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 4, leaf_size: 85, leaf_inclination: 30, basal_leaf_count: 9, basal_leaf_size: 160}
    leaf: {shape: lanceolate}
    basal_leaf: {shape: obovate, width_ratio: 0.26}
    inflorescence: {flower_size: 131}
    flower: {ray_count: 32, ray_width: 0.065, involucre_radius: 0.16}
    tints: {purple: "#a184d6"}
  Aster bellidiastrum:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 0, basal_leaf_count: 8, basal_leaf_size: 215}
    leaf: {width_ratio: 0.46, widest_at: 0.58, tooth_count: 6, tooth_depth: 0.06, tooth_start: 0.4, petiole_ratio: 0.33}
    inflorescence: {flower_size: 120}
    flower: {ray_count: 40, ray_width: 0.045, involucre_radius: 0.15}
    views: {insets: [seed, leaf]}
  Bellis perennis:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 0, basal_leaf_count: 13, basal_leaf_size: 175, basal_spread: 82}
    leaf: {width_ratio: 0.66, widest_at: 0.7, tooth_count: 6, petiole_ratio: 0.36, tooth_start: 0.4}
    inflorescence: {flower_size: 94}
    flower: {ray_count: 32, ray_row_count: 2, ray_width: 0.065, involucre_radius: 0.17, disc_height: 0.7, ray_back_color: "#e27fa4", phyllary_count: 13, involucre_color: "#5f8a4a"}
  Bidens tripartita:
    habit: {node_count: 4, leaf_size: 185, upper_leaf_scale: 0.7, branch_count: 2}
    leaf: {type: digitate, spread: 52, petiole_ratio: 0.22, tooth_depth: 0.055, tooth_count: 9, leaflet_count: 3}
    stem: {color: "#8f5f55"}
    inflorescence: {type: cyme, flower_count: 3, flower_size: 80, length: 130}
    flower: {form: discoid, disc_color: "#c99a30", phyllary_edge_color: "#5a4428", outer_bract_count: 6, outer_bract_length: 1.05, outer_bract_width: 0.26, involucre_color: "#6a9048", is_seen_from_side: false, involucre_form: bowl, involucre_height: 0.36, involucre_radius: 0.42, phyllary_count: 9}
    fruit: {pappus: awns, width_ratio: 0.4, color: "#6a5238", rib_count: 3}
    views: {insets: [flower, seed]}
  Carduus crispus:
    habit: {branch_count: 3}
    inflorescence: {type: bracted_cluster, flower_count: 4, flower_size: 83, bract_count: 0, view_tilt: 0, divergence: 1.1, packing: 0.2}
    flower: {spine_length: 0.1}
    views: {insets: [flower, leaf_underside]}
  Carduus defloratus:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 7, leaf_range: [0.05, 0.5], leaf_size: 170, upper_leaf_scale: 0.6}
    leaf: {width_ratio: 0.24, lobe_depth: 0.3, lobe_count: 9, lobe_tooth_depth: 0, color: "#5f8f6a"}
    stem: {spiny_wing_width: 0}
    inflorescence: {flower_size: 138, length: 160, nod: 40}
    flower: {involucre_form: bowl, involucre_height: 0.42, involucre_radius: 0.25, spine_length: 0.07, tuft_spread: 58}
    views: {insets: [flower, leaf]}
  Carduus nutans:
    habit: {shoots: [[10, 760], [-150, 540]], node_count: 7, leaf_size: 185, leaf_range: [0.08, 0.82]}
    leaf: {lobe_depth: 0.75, spine_ratio: 0.06}
    stem: {spiny_wing_width: 8}
    inflorescence: {flower_size: 178, nod: 35}
    flower: {involucre_form: bowl, involucre_height: 0.36, involucre_radius: 0.3, phyllary_tip: recurved, spine_length: 0.19, phyllary_tip_color: "#8a5a72", tuft_length: 0.33, tuft_spread: 70, phyllary_row_count: 4, phyllary_count: 11}
    tints: {purple: "#b83c90"}
  Carduus personata:
    habit: {node_count: 6, leaf_size: 200, branch_count: 2}
    leaf: {width_ratio: 0.48, lobe_depth: 0.08, lobe_count: 12, lobe_tooth_depth: 0, spine_ratio: 0.02}
    basal_leaf: {lobe_depth: 0.7, lobe_count: 4}
    stem: {spiny_wing_width: 3}
    inflorescence: {type: bracted_cluster, flower_count: 4, flower_size: 102, bract_count: 0, view_tilt: 0, divergence: 1.1, packing: 0.2}
    flower: {spine_length: 0.17, phyllary_tip_color: "#5f4a58"}
    views: {insets: [flower, stem_leaf]}
  Carlina acaulis:
    habit: {shoots: [[0, 90]], node_count: 0, basal_leaf_count: 12, basal_leaf_size: 290, basal_spread: 92}
    leaf: {width_ratio: 0.44, lobe_count: 7, lobe_depth: 0.72, lobe_gap: 0.15, lobe_tooth_depth: 0.08, petiole_ratio: 0.1}
    inflorescence: {flower_size: 227, length: 60}
    flower: {disc_color: "#cdb68c"}
    tints: {white: "#f7f5ec"}
  Carlina vulgaris:
    habit: {node_count: 10, leaf_size: 115, upper_leaf_scale: 0.7, shoots: [[0, 600]]}
    leaf: {width_ratio: 0.3, lobe_count: 6, lobe_depth: 0.35, lobe_tooth_depth: 0}
    stem: {color: "#9a7a62"}
    inflorescence: {type: corymb, flower_count: 3, flower_size: 112, length: 220}
    flower: {disc_color: "#a8804a", involucre_radius: 0.3, outer_bract_count: 12, outer_bract_length: 0.6, outer_bract_width: 0.16}
    tints: {yellow: "#e3cd8a"}
  Centaurea cyanus:
    habit: {node_count: 8, leaf_size: 140, leaf_inclination: 32, branch_count: 3}
    leaf: {color: "#8aa584"}
    stem: {radius: 2.6, color: "#9bb08a"}
    inflorescence: {flower_size: 155}
    flower: {ray_count: 8, ray_lobe_ratio: 0.3, disc_color: "#6a48a8", involucre_radius: 0.15, phyllary_tip_color: "#5a4636"}
    tints: {blue: "#3f6fe0"}
    fruit: {pappus: simple_hairs, pappus_ratio: 0.75, pappus_spread: 20, pappus_color: "#c09a6a", color: "#b5aa98", rib_count: 0, head_spread: 25}
  Centaurea jacea:
    habit: {node_count: 7, leaf_size: 135, branch_count: 2, basal_leaf_count: 3}
    leaf: {width_ratio: 0.2}
    inflorescence: {flower_size: 141}
    flower: {ray_count: 14, involucre_color: "#a58a58", phyllary_tip_color: "#7d5634", phyllary_edge_color: "#c9ab7a"}
    tints: {purple: "#cb62b4"}
    fruit: {rib_count: 0, color: "#b0a080"}
  Centaurea montana:
    habit: {shoots: [[0, 600]], node_count: 8, leaf_size: 205, upper_leaf_scale: 0.6, leaf_inclination: 40}
    leaf: {width_ratio: 0.3, color: "#75996c"}
    inflorescence: {flower_size: 213}
    flower: {ray_count: 10, ray_lobe_ratio: 0.55, disc_color: "#9a3f94", involucre_radius: 0.14, involucre_height: 0.32, tuft_length: 0.2, phyllary_edge_color: "#1f1b1a", phyllary_tip_color: "#2a2422", ray_inclination: 76}
    tints: {blue: "#5560d8"}
    fruit: {pappus: simple_hairs, pappus_ratio: 0.25, pappus_spread: 20, color: "#c2b590", rib_count: 0, head_spread: 25}
  Centaurea scabiosa:
    habit: {node_count: 4, leaf_size: 190, leaf_range: [0.15, 0.75], branch_count: 2, basal_leaf_count: 3, basal_leaf_size: 250}
    leaf: {width_ratio: 0.58, lobe_count: 5, lobe_depth: 0.93, lobe_gap: 0.45, lobe_exponent: 0.6, lobe_angle: 50, color: "#4f7f48", terminal_lobe: 0.16}
    inflorescence: {flower_size: 186, length: 150}
    flower: {ray_count: 14, involucre_radius: 0.22, phyllary_tip_color: "#2a221e"}
    tints: {purple: "#b8449f"}
    fruit: {pappus: simple_hairs, pappus_ratio: 0.95, pappus_spread: 24, pappus_color: "#a89880", rib_count: 0, head_spread: 30}
  Cicerbita alpina:
    habit: {node_count: 5, leaf_size: 240, upper_leaf_scale: 0.45}
    leaf: {shape: obovate, width_ratio: 0.6, widest_at: 0.66, lobe_count: 2, terminal_lobe: 0.48, lobe_depth: 0.82, lobe_gap: 0.3, lobe_skew: 0.6, lobe_angle: 100, apex_exponent: 1.2}
    stem: {color: "#8a6660", radius: 4.5}
    inflorescence: {type: raceme, flower_count: 15, flower_size: 86, length: 270}
    flower: {ray_count: 14, ray_row_count: 2, ray_width: 0.13, involucre_color: "#6f5a62"}
    tints: {blue: "#7674d6"}
  Cichorium intybus:
    habit: {node_count: 3, leaf_size: 95, basal_leaf_count: 6, basal_leaf_size: 210, basal_spread: 82}
    leaf: {division: simple}
    basal_leaf: {division: pinnately_lobed, width_ratio: 0.3, lobe_count: 5, lobe_skew: 0.7, lobe_angle: 105, lobe_exponent: 1.8, lobe_gap: 0.1, terminal_lobe: 0.2}
    inflorescence: {type: branched_spikes, length: 500, flower_count: 12, flower_size: 109, node_count: 4, branch_length: 230, branch_angle: 45, bare_share: 0.1, thickness: 8, terminal_share: 0.4, node_range: [0, 0.55], top_branch_scale: 0.5, leaf_size: 45}
    flower: {ray_count: 15, ray_row_count: 2, ray_width: 0.14, involucre_radius: 0.08}
    tints: {blue: "#7fa2ec"}
    views: {insets: [flower, basal_leaf]}
  Cirsium arvense:
    leaf: {width_ratio: 0.36, lobe_depth: 0.5}
    inflorescence: {type: corymb, flower_count: 10, flower_size: 76, length: 220}
    flower: {involucre_form: flask, involucre_height: 0.68, involucre_radius: 0.21, tuft_length: 0.36, tuft_spread: 55, spine_length: 0.03, phyllary_tip_color: "#7a5a7c"}
    tints: {purple: "#c592cf"}
    habit: {branch_count: 2}
    fruit: {pappus_color: "#cdbb9a"}
  Cirsium oleraceum:
    leaf: {width_ratio: 0.56, lobe_depth: 0.55, lobe_count: 4, lobe_tooth_depth: 0, spine_ratio: 0.018, color: "#86ad5c"}
    habit: {node_count: 5, leaf_size: 225, upper_leaf_scale: 0.55, branch_count: 2, basal_leaf_count: 0, leaf_range: [0.12, 0.85], branch_reach: 155}
    inflorescence: {type: bracted_cluster, flower_count: 4, flower_size: 110, packing: 0.22, view_tilt: 10, bract_count: 5, bract_length: 140, bract_width: 0.62, bract_inclination: 44, bract_color: "#c8d68c"}
    flower: {involucre_form: flask, involucre_color: "#b3c47c", phyllary_tip_color: "#b3b878"}
    tints: {yellow: "#eee6ac"}
  Cirsium palustre:
    habit: {node_count: 9, leaf_size: 175, upper_leaf_scale: 0.4, basal_leaf_count: 6, basal_leaf_size: 200, branch_count: 2}
    leaf: {width_ratio: 0.32, lobe_count: 7, lobe_depth: 0.62, color: "#4f7548"}
    stem: {spiny_wing_width: 8, color: "#857862"}
    inflorescence: {type: bracted_cluster, flower_count: 8, flower_size: 64, bract_count: 0, view_tilt: 0, packing: 0.3, divergence: 1.2}
    flower: {spine_length: 0.03, phyllary_tip_color: "#5a3552", involucre_radius: 0.22, involucre_height: 0.62}
    tints: {purple: "#9c3590"}
    views: {insets: [flower, stem_detail]}
  Cirsium spinosissimum:
    habit: {shoots: [[0, 600]], node_count: 12, leaf_size: 190, upper_leaf_scale: 0.85, leaf_range: [0.05, 0.95], leaf_divergence: 137.5}
    leaf: {width_ratio: 0.34, lobe_count: 7, lobe_depth: 0.78, spine_ratio: 0.07, lobe_tooth_depth: 0.12, color: "#86a858"}
    stem: {radius: 6}
    inflorescence: {type: bracted_cluster, flower_count: 6, flower_size: 77, packing: 0.26, view_tilt: 32, bract_count: 11, bract_length: 170, bract_inclination: 62, leaf_tint: "#d9de9a"}
    flower: {involucre_color: "#bcc580", spine_length: 0.16}
    tints: {yellow: "#ebe3ae"}
  Cirsium vulgare:
    habit: {branch_count: 2, leaf_size: 215, branch_reach: 150}
    leaf: {width_ratio: 0.42, lobe_count: 4, lobe_depth: 0.68, lobe_gap: 0.12, terminal_lobe: 0.22, spine_ratio: 0.085, lobe_tooth_depth: 0.09, lobe_exponent: 1.6, color: "#557f4f"}
    stem: {spiny_wing_width: 8}
    inflorescence: {type: solitary, flower_size: 188, length: 70}
    flower: {involucre_height: 0.58, involucre_radius: 0.26, spine_length: 0.15, phyllary_row_count: 8, tuft_length: 0.36, tuft_spread: 52}
    tints: {purple: "#bf58b2"}
  Crepis aurea:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 0, basal_leaf_count: 10, basal_leaf_size: 190, basal_spread: 80}
    leaf: {lobe_depth: 0.5, petiole_ratio: 0.1}
    inflorescence: {flower_size: 111}
    flower: {involucre_color: "#45503a", ray_back_color: "#c8482a", involucre_hair_color: "#24221e", involucre_hair_scale: 1.6}
    tints: {orange: "#f07f22"}
    views: {flower: [involucre, flower, head_floret]}
    fruit: {rib_count: 18, width_ratio: 0.15, color: "#a98a58"}
  Crepis biennis:
    habit: {node_count: 6, leaf_size: 195, basal_leaf_count: 3, basal_leaf_size: 230, branch_count: 2}
    leaf: {lobe_depth: 0.75}
    inflorescence: {flower_count: 8, flower_size: 101, length: 210}
    flower: {involucre_color: "#5a7044", phyllary_row_count: 1, outer_bract_count: 9, outer_bract_length: 0.25, outer_bract_width: 0.16, outer_bract_inclination: 62, outer_bract_position: 0.02}
    fruit: {rib_count: 14, color: "#b99654"}
  Crepis capillaris:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 4, leaf_size: 120, basal_leaf_count: 7, basal_leaf_size: 180}
    leaf: {division: simple, width_ratio: 0.16, base_lobe: 0.14, tooth_depth: 0.03}
    basal_leaf: {division: pinnately_lobed, width_ratio: 0.26, base_lobe: 0}
    stem: {radius: 2.4}
    inflorescence: {type: cyme, flower_count: 10, flower_size: 53, length: 220}
    flower: {ray_back_color: "#dd8040", involucre_form: flask, outer_row_ratio: 0.36, involucre_hair_scale: 0.7}
    views: {insets: [involucre, stem_leaf], leaf: [stem_leaf, basal_leaf, stem_node], fruit: [seed, fruit, stem_leaf]}
    fruit: {width_ratio: 0.3, pappus_ratio: 1.8, color: "#b39a6c"}
  Crepis paludosa:
    habit: {node_count: 6, leaf_size: 205, basal_leaf_count: 0}
    leaf: {width_ratio: 0.42, base_lobe: 0.2, apex_exponent: 1.5, tooth_count: 9, tooth_depth: 0.07}
    inflorescence: {flower_count: 6, flower_size: 93, length: 220}
    flower: {involucre_color: "#48583c", outer_row_ratio: 0.3, involucre_hair_color: "#1f1f1c", involucre_hair_scale: 1.2}
    views: {insets: [involucre, stem_leaf]}
    fruit: {apex: truncate, color: "#cbb46c", pappus_color: "#e0c47c", pappus_ratio: 1.3}
  Doronicum clusii:
    habit: {shoots: [[0, 600]], node_count: 4, leaf_size: 160, upper_leaf_scale: 0.65, leaf_inclination: 36, basal_leaf_count: 4, basal_leaf_size: 190}
    leaf: {width_ratio: 0.26, tooth_count: 5}
    basal_leaf: {petiole_ratio: 0.25, width_ratio: 0.3}
  Doronicum grandiflorum:
    habit: {node_count: 4, leaf_size: 175, upper_leaf_scale: 0.6, basal_leaf_count: 4, basal_leaf_size: 240}
    leaf: {base_lobe: 0.18, tooth_count: 9, tooth_depth: 0.06}
    basal_leaf: {petiole_ratio: 0.45, width_ratio: 0.8, base_lobe: 0.14}
  Erigeron alpinus:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 5, leaf_size: 95, leaf_inclination: 28, basal_leaf_count: 8, basal_leaf_size: 150, branch_count: 1}
    leaf: {width_ratio: 0.16}
    basal_leaf: {shape: obovate, width_ratio: 0.24}
    stem: {color: "#94786a"}
    inflorescence: {flower_size: 86}
    flower: {disc_color: "#d9bb62", phyllary_tip_color: "#8a5a6a", ray_inclination: 68}
    tints: {pink: "#d68cc4"}
    views: {flower: [flower, flower_side, head_floret]}
  Erigeron annuus:
    habit: {node_count: 9, leaf_size: 160, branch_count: 2}
    leaf: {width_ratio: 0.3, tooth_count: 5, tooth_depth: 0.07}
    inflorescence: {flower_count: 13, flower_size: 77, length: 200}
    flower: {ray_row_count: 1, ray_count: 64, involucre_radius: 0.17, involucre_height: 0.15}
    views: {insets: [flower, leaf]}
  Erigeron canadensis:
    habit: {node_count: 24, leaf_size: 125, leaf_inclination: 48, upper_leaf_scale: 0.7, leaf_divergence: 137.5}
    inflorescence: {type: branched_spikes, length: 380, flower_count: 190, flower_size: 16, node_count: 16, node_range: [0, 0.85], branch_length: 105, branch_angle: 38, thickness: 14, leaf_size: 55}
    flower: {involucre_form: flask, involucre_height: 0.7, involucre_radius: 0.24, ray_length: 0.16, ray_inclination: 12, ray_count: 24, ray_width: 0.05, ray_row_count: 1, is_seen_from_side: true, involucre_color: "#9db46e"}
    views: {flower: [inflorescence, flower, head_floret]}
  Erigeron uniflorus:
    habit: {shoots: [[0, 500]], node_count: 3, leaf_size: 85, leaf_inclination: 28, basal_leaf_count: 10, basal_leaf_size: 135}
    leaf: {shape: lanceolate, width_ratio: 0.18}
    basal_leaf: {shape: obovate, width_ratio: 0.28}
    inflorescence: {flower_size: 76}
    flower: {involucre_color: "#96788c", involucre_radius: 0.25, involucre_hairs: woolly}
    tints: {white: "#f8ecf6"}
  Eupatorium cannabinum:
    habit: {node_count: 4, leaf_size: 190, upper_leaf_scale: 0.7, branch_count: 2}
    leaf: {type: digitate, spread: 48, petiole_ratio: 0.08, leaflet_count: 3}
    stem: {color: "#9a6660"}
    inflorescence: {flower_count: 90, flower_size: 36, length: 160}
    flower: {involucre_form: cylinder, involucre_height: 0.5, involucre_radius: 0.1, phyllary_count: 5, phyllary_row_count: 3, involucre_color: "#c9a0a8", tuft_length: 0.5, tuft_spread: 40}
    tints: {pink: "#e0a0bc"}
  Galinsoga quadriradiata:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 3, leaf_size: 135, upper_leaf_scale: 0.7}
    leaf: {tooth_count: 7, tooth_depth: 0.06}
    inflorescence: {flower_count: 7, flower_size: 42, length: 150}
    flower: {ray_count: 5, ray_width: 0.24, ray_length: 0.24, involucre_radius: 0.29, involucre_height: 0.32, disc_height: 0.7, phyllary_count: 6}
    views: {insets: [flower, leaf]}
    fruit: {pappus_ratio: 6, color: "#3a332c"}
  Gnaphalium supinum:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 5, leaf_size: 75, upper_leaf_scale: 0.8, leaf_inclination: 35, basal_leaf_count: 18, basal_leaf_size: 100, shoot_curve: 2.5}
    stem: {radius: 2.2}
    inflorescence: {type: raceme, flower_count: 4, flower_size: 27, length: 70, pedicel_ratio: 0.2}
  Gnaphalium sylvaticum:
    habit: {node_count: 12, leaf_size: 150, leaf_inclination: 35, upper_leaf_scale: 0.7, basal_leaf_count: 8, basal_leaf_size: 170, leaf_divergence: 137.5}
    inflorescence: {type: branched_spikes, length: 380, flower_count: 60, flower_size: 24, node_count: 13, node_range: [0, 0.9], branch_length: 26, branch_angle: 25, thickness: 7, terminal_share: 0.15, leaf_size: 105, leaf_inclination: 35}
    leaf: {color: "#6f9858"}
  Gnaphalium uliginosum:
    habit: {shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], node_count: 7, leaf_size: 90, upper_leaf_scale: 0.9, shoot_curve: 2.5}
    inflorescence: {type: bracted_cluster, flower_count: 8, flower_size: 19, bract_count: 6, bract_length: 85, view_tilt: 35}
    leaf: {widest_at: 0.72, width_ratio: 0.13, base_exponent: 1.3}
  Hieracium lachenalii:
    habit: {node_count: 4, leaf_size: 195, upper_leaf_scale: 0.5, leaf_range: [0.2, 0.9], basal_leaf_count: 3, basal_leaf_size: 240}
    leaf: {width_ratio: 0.32, tooth_count: 5, tooth_depth: 0.09, petiole_ratio: 0.12}
    basal_leaf: {petiole_ratio: 0.26}
    inflorescence: {type: cyme, flower_count: 7, flower_size: 88, length: 220}
    flower: {involucre_hair_color: "#33322a"}
    views: {flower: [involucre, inflorescence, basal_leaf]}
  Hieracium murorum aggr.:
    habit: {node_count: 1, leaf_size: 110, leaf_range: [0.45, 0.45], basal_leaf_count: 7, basal_leaf_size: 230}
    leaf: {width_ratio: 0.55, tooth_count: 6, tooth_depth: 0.07}
    basal_leaf: {petiole_ratio: 0.38, base_lobe: 0.14}
    inflorescence: {type: cyme, flower_count: 6, flower_size: 85, length: 230, fork_angle: 30}
    flower: {involucre_hair_color: "#1f1f1c", involucre_hair_scale: 1.15, involucre_radius: 0.1, involucre_color: "#52663f"}
    views: {flower: [involucre, inflorescence, basal_leaf]}
  Hieracium pilosella:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 0, basal_leaf_count: 9, basal_leaf_size: 150, basal_spread: 84, runner_leaf_size: 70}
    leaf: {width_ratio: 0.34, petiole_ratio: 0.08, color: "#7b9a70"}
    inflorescence: {flower_size: 107}
    flower: {ray_back_color: "#d0563c", involucre_color: "#869874", involucre_hair_color: "#45463c", involucre_radius: 0.135, involucre_height: 0.28, phyllary_count: 20}
    tints: {yellow: "#f6e04a"}
    views: {insets: [involucre, leaf_underside], flower: [involucre, flower, leaf_underside], fruit: [seed, fruit, leaf_underside]}
    fruit: {width_ratio: 0.27, pappus_ratio: 2.5, color: "#392c34"}
  Hieracium umbellatum:
    habit: {node_count: 22, leaf_size: 130, upper_leaf_scale: 0.6, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.12, tooth_count: 3}
    inflorescence: {type: umbel, flower_count: 7, flower_size: 94, length: 170, spread: 50, bract_ratio: 0.2}
    flower: {spine_length: 0.05, involucre_color: "#4f6440", phyllary_count: 12, phyllary_row_count: 4}
    fruit: {color: "#46302a"}
  Hieracium villosum:
    habit: {shoots: [[0, 600]], node_count: 5, leaf_size: 140, upper_leaf_scale: 0.55, basal_leaf_count: 6, basal_leaf_size: 190, branch_count: 1, leaf_range: [0.2, 0.7], branch_reach: 160}
    leaf: {width_ratio: 0.36, color: "#88a890", long_hair_ratio: 0.11}
    basal_leaf: {width_ratio: 0.24}
    inflorescence: {flower_size: 141}
    flower: {involucre_hairs: woolly, involucre_radius: 0.16, involucre_color: "#8fa082", involucre_hair_scale: 1.9, outer_bract_count: 7, outer_bract_length: 0.32, outer_bract_width: 0.36, outer_bract_position: 0.02}
    stem: {hair_scale: 2.6}
    views: {flower: [involucre, flower, stem_leaf]}
    fruit: {color: "#58402e"}
  Homogyne alpina:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 2, leaf_size: 55, leaf_inclination: 14, leaf_range: [0.3, 0.7], basal_leaf_count: 4, basal_leaf_size: 215}
    leaf: {type: scale_leaf, color: "#8a7c66"}
    basal_leaf: {type: simple, tooth_count: 11}
    stem: {color: "#96706c"}
    inflorescence: {flower_size: 107}
    flower: {involucre_form: cylinder, involucre_height: 0.62, involucre_radius: 0.2, involucre_color: "#7f4f5c", tuft_length: 0.28, tuft_spread: 35}
    tints: {purple: "#c892bd"}
    views: {insets: [flower, basal_leaf]}
  Hypochaeris radicata:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 0, basal_leaf_count: 11, basal_leaf_size: 190, basal_spread: 88}
    leaf: {width_ratio: 0.3, lobe_count: 5, lobe_depth: 0.5, lobe_exponent: 0.5, lobe_gap: 0.1, terminal_lobe: 0.18, lobe_angle: 80, margin: entire}
    stem: {color: "#83a382", radius: 2.8}
    inflorescence: {type: cyme, flower_count: 3, flower_size: 109, length: 330, fork_angle: 14}
    flower: {ray_back_color: "#98a08a", involucre_height: 0.4, peduncle_scale_count: 2, has_receptacle_scales: true, phyllary_row_count: 5, phyllary_tip_color: "#6a6658"}
    views: {flower: [involucre, flower, head_floret], fruit: [seed, fruit, leaf]}
    fruit: {apex: tapered, surface: cross_wrinkled, width_ratio: 0.17, beak_ratio: 1.5, pappus_ratio: 1.6, color: "#ad7440"}
  Lactuca serriola:
    habit: {node_count: 7, leaf_size: 200, upper_leaf_scale: 0.6}
    leaf: {type: thistle, width_ratio: 0.5, lobe_count: 3, lobe_depth: 0.7, lobe_gap: 0.3, lobe_skew: 0.6, lobe_angle: 108, terminal_lobe: 0.22, lobe_tooth_depth: 0, spine_ratio: 0.015, base_lobe: 0.2, color: "#78a08c"}
    stem: {color: "#c2c79c"}
    inflorescence: {flower_count: 40, flower_size: 40, length: 320, width_ratio: 1}
    flower: {ray_count: 12, ray_row_count: 1, ray_width: 0.17, involucre_height: 0.6, involucre_radius: 0.1, involucre_form: flask}
    tints: {yellow: "#f4e577"}
    views: {insets: [leaf, seed]}
  Lapsana communis:
    habit: {node_count: 4, leaf_size: 175, basal_leaf_count: 2, basal_leaf_size: 260, basal_spread: 58}
    leaf: {tooth_count: 8}
    basal_leaf: {division: pinnately_lobed, shape: obovate, width_ratio: 0.62, widest_at: 0.68, lobe_count: 2, terminal_lobe: 0.6, lobe_depth: 0.93, lobe_gap: 0.5, lobe_angle: 85, lobe_exponent: 0.6}
    stem: {radius: 2.8}
    inflorescence: {type: cyme, flower_count: 14, flower_size: 52, length: 280}
    flower: {ray_count: 11, ray_row_count: 1, ray_width: 0.19, involucre_height: 0.42, phyllary_count: 8}
    tints: {yellow: "#f6e255"}
    views: {insets: [flower, basal_leaf]}
  Leontodon autumnalis:
    habit: {shoot_curve: 2.5}
    leaf: {width_ratio: 0.36, lobe_count: 5, lobe_depth: 0.88, lobe_gap: 0.62, lobe_angle: 75, lobe_exponent: 1.2, terminal_lobe: 0.26, margin: entire, petiole_ratio: 0.1}
    stem: {radius: 2.5}
    inflorescence: {type: cyme, flower_count: 3, flower_size: 86, length: 330, fork_angle: 17}
    flower: {ray_back_color: "#d0603c", involucre_form: bowl, peduncle_scale_count: 5, involucre_hair_scale: 0.6, involucre_radius: 0.135}
    views: {flower: [involucre, flower, inflorescence]}
    fruit: {color: "#96603c"}
  Leontodon helveticus:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 4, leaf_size: 24, leaf_inclination: 10, leaf_range: [0.5, 0.98], basal_leaf_size: 190}
    leaf: {type: scale_leaf, color: "#4a5a3c"}
    basal_leaf: {type: simple, width_ratio: 0.24, tooth_count: 5, tooth_depth: 0.06, petiole_ratio: 0.25}
    flower: {involucre_color: "#3f4a36", peduncle_scale_count: 3, involucre_hair_color: "#24221e", involucre_hair_scale: 1.2}
    tints: {yellow: "#f6c21e"}
    fruit: {color: "#a48858", pappus_color: "#e4cc84"}
  Leontodon hispidus:
    leaf: {width_ratio: 0.24, lobe_count: 6, lobe_depth: 0.5, lobe_exponent: 1.5, lobe_gap: 0.1, lobe_angle: 85, margin: entire, petiole_ratio: 0.08, long_hair_ratio: 0.03}
    flower: {involucre_hair_color: "#b9bca4", involucre_hair_scale: 1.3, involucre_color: "#6f8a50", involucre_height: 0.36}
  Leontopodium alpinum:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 7, leaf_size: 115, upper_leaf_scale: 0.8, leaf_inclination: 30, basal_leaf_count: 9, basal_leaf_size: 150}
    leaf: {width_ratio: 0.15, color: "#a6b6a0"}
    stem: {color: "#c5ccba"}
    inflorescence: {type: bracted_cluster, flower_count: 6, flower_size: 27, packing: 0.42, view_tilt: 62, bract_count: 10, bract_length: 112, bract_width: 0.3, bract_inclination: 86, bract_color: "#f3f4ec"}
    flower: {form: discoid, disc_color: "#d5cc88", involucre_color: "#dfe0d2", involucre_form: bowl, involucre_height: 0.4, involucre_radius: 0.42, phyllary_tip_color: "#5a4a3c"}
    views: {insets: [inflorescence, leaf], flower: [inflorescence, flower, head_floret]}
  Leucanthemopsis alpina:
    habit: {shoots: [[0, 500], [-125, 410], [130, 350]], node_count: 2, leaf_size: 60, leaf_range: [0.15, 0.45], leaf_inclination: 25, basal_leaf_count: 9, basal_leaf_size: 165, shoot_curve: 2}
    leaf: {type: scale_leaf, width_ratio: 0.1}
    basal_leaf: {type: pinnately_lobed, width_ratio: 0.62, lobe_count: 3, lobe_depth: 0.85, lobe_gap: 0.45, lobe_exponent: 0.6, lobe_angle: 48, terminal_lobe: 0.1, petiole_ratio: 0.42}
    inflorescence: {flower_size: 99}
    flower: {ray_count: 18, ray_width: 0.12, phyllary_edge_color: "#2f2820"}
    views: {flower: [flower, involucre, leaf]}
  Leucanthemum adustum:
    habit: {node_count: 8, leaf_size: 135, leaf_range: [0.1, 0.72], leaf_inclination: 36, basal_leaf_count: 4, basal_leaf_size: 170}
    leaf: {width_ratio: 0.17, tooth_count: 13, tooth_depth: 0.05, color: "#4f8248"}
    basal_leaf: {shape: obovate, petiole_ratio: 0.3, width_ratio: 0.3}
    inflorescence: {flower_size: 197}
    flower: {phyllary_edge_color: "#241d18", phyllary_tip_color: "#241d18"}
    views: {insets: [involucre, stem_leaf]}
  Leucanthemum vulgare:
    habit: {shoots: [[-45, 760], [115, 590]], node_count: 7, leaf_size: 115, basal_leaf_count: 7, basal_leaf_size: 170}
    leaf: {width_ratio: 0.25, tooth_count: 8, tooth_depth: 0.085, base_lobe: 0.1}
    basal_leaf: {petiole_ratio: 0.45, width_ratio: 0.62, margin: crenate, base_lobe: 0}
    inflorescence: {flower_size: 166}
    flower: {phyllary_edge_color: "#8f6f48", phyllary_tip_color: "#93a064"}
    views: {insets: [involucre, stem_leaf]}
  Matricaria chamomilla:
    habit: {shoots: [[0, 760], [-135, 620], [140, 520]], node_count: 5, leaf_size: 120, upper_leaf_scale: 0.7}
    stem: {radius: 2.5}
    inflorescence: {type: cyme, flower_count: 4, flower_size: 74, length: 190}
    flower: {ray_count: 14, ray_width: 0.14, ray_inclination: 118, disc_height: 1.5, involucre_radius: 0.17, involucre_height: 0.1, ray_length: 0.4, is_seen_from_side: true}
    views: {insets: [flower, leaf]}
  Matricaria discoidea:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 8, leaf_size: 125, upper_leaf_scale: 0.85}
    leaf: {segment_width: 0.13}
    inflorescence: {type: cyme, flower_count: 4, flower_size: 35, length: 90}
    flower: {form: discoid, involucre_form: bowl, involucre_height: 0.3, involucre_radius: 0.44, disc_height: 1.5, phyllary_row_count: 3, phyllary_edge_color: "#e2e2c4"}
    tints: {green: "#c2c84e"}
    views: {insets: [flower, leaf]}
  Mycelis muralis:
    habit: {node_count: 4, leaf_size: 225, upper_leaf_scale: 0.45}
    leaf: {shape: obovate, width_ratio: 0.62, widest_at: 0.66, lobe_count: 2, terminal_lobe: 0.42, lobe_depth: 0.92, lobe_gap: 0.35, lobe_skew: 0.4, lobe_angle: 95, apex_exponent: 1.2, tooth_count: 14, tooth_depth: 0.09}
    stem: {color: "#8c7268", radius: 2.8}
    inflorescence: {flower_count: 26, flower_size: 43, length: 320, width_ratio: 1.15, pedicel_ratio: 0.9}
    flower: {ray_count: 5, ray_row_count: 1, ray_width: 0.24, involucre_height: 0.55, involucre_radius: 0.06, phyllary_count: 5}
    tints: {yellow: "#f5e355"}
    views: {insets: [flower, leaf]}
  Petasites albus:
    leaf: {type: scale_leaf, color: "#bccb84", width_ratio: 0.34}
    basal_leaf: {tooth_count: 17, tooth_depth: 0.075}
    stem: {color: "#bcc894"}
    inflorescence: {type: raceme, flower_count: 24, flower_size: 60, length: 150, pedicel_ratio: 1.2}
    flower: {involucre_color: "#bccb84"}
    tints: {white: "#fbf8e2"}
  Petasites hybridus:
    habit: {shoots: [[0, 760]]}
    leaf: {type: scale_leaf, color: "#a37c80"}
    basal_leaf: {tooth_count: 26, tooth_depth: 0.025}
    stem: {color: "#b08f8a"}
    inflorescence: {type: raceme, flower_count: 50, flower_size: 48, length: 300, pedicel_ratio: 0.8}
    flower: {involucre_color: "#935a6c", tuft_length: 0.26}
    tints: {pink: "#dfa0b8"}
  Picris hieracioides:
    habit: {node_count: 8, leaf_size: 170, branch_count: 2}
    leaf: {width_ratio: 0.2, tooth_count: 7, long_hair_ratio: 0.035}
    stem: {hair_scale: 1.3}
    inflorescence: {flower_count: 7, flower_size: 88, length: 210}
    flower: {involucre_color: "#55704a", spine_length: 0, ray_back_color: "#dc8a48", involucre_hair_scale: 1.2, phyllary_row_count: 3, outer_bract_count: 14, outer_bract_length: 0.22, outer_bract_width: 0.16, outer_bract_inclination: 88, outer_bract_position: 0.06, involucre_hair_color: "#a9ad94"}
    views: {insets: [involucre, stem_detail], flower: [involucre, flower, inflorescence], fruit: [seed, fruit, leaf]}
    fruit: {surface: cross_wrinkled, curvature: 34, pappus_ratio: 1.6, color: "#94502e"}
  Prenanthes purpurea:
    habit: {node_count: 7, leaf_size: 190, leaf_inclination: 66}
    leaf: {width_ratio: 0.27, base_lobe: 0.16, widest_at: 0.55, tooth_count: 6, tooth_depth: 0.02, color: "#6f9c7c"}
    stem: {radius: 2.8}
    inflorescence: {flower_count: 22, flower_size: 69, length: 310, width_ratio: 1.1}
    flower: {ray_count: 5, ray_row_count: 1, ray_width: 0.17, involucre_height: 0.5, involucre_radius: 0.055, phyllary_count: 5, involucre_color: "#7d7a78", ray_inclination: 92}
    tints: {purple: "#ad4a9c"}
    views: {insets: [flower, leaf]}
  Senecio alpinus:
    habit: {node_count: 6, leaf_size: 205, upper_leaf_scale: 0.6}
    leaf: {width_ratio: 0.8, tooth_count: 15, tooth_depth: 0.05}
    inflorescence: {flower_count: 9, flower_size: 99, length: 180}
    flower: {ray_count: 15, ray_width: 0.1, involucre_form: bowl, involucre_height: 0.18, involucre_radius: 0.17}
    views: {flower: [flower, involucre, inflorescence]}
  Senecio doronicum:
    habit: {node_count: 4, leaf_size: 135, leaf_inclination: 30, upper_leaf_scale: 0.5, basal_leaf_count: 5, basal_leaf_size: 230, basal_spread: 58, branch_count: 1, leaf_range: [0.25, 0.7], branch_reach: 160}
    leaf: {width_ratio: 0.26, color: "#6f9068", tooth_count: 16, tooth_depth: 0.02}
    basal_leaf: {petiole_ratio: 0.25, width_ratio: 0.38}
    inflorescence: {type: solitary, flower_size: 175}
    flower: {ray_count: 17, ray_width: 0.085, involucre_radius: 0.16, involucre_hairs: woolly, disc_color: "#e39418", outer_row_ratio: 0.9}
    tints: {yellow: "#f6b41a"}
    views: {flower: [flower, involucre, leaf]}
    fruit: {pappus_ratio: 1.5}
  Senecio inaequidens:
    habit: {shoots: [[35, 720], [-85, 640], [160, 520], [-175, 420]], node_count: 13, leaf_size: 105, upper_leaf_scale: 0.7, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.06}
    stem: {radius: 2.6}
    inflorescence: {type: cyme, flower_count: 5, flower_size: 76, length: 150}
    flower: {ray_width: 0.14, phyllary_count: 21}
    views: {flower: [flower, involucre, stem_node]}
    fruit: {surface: hairy}
  Senecio incanus:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 2, leaf_size: 90, basal_leaf_count: 10, basal_leaf_size: 170}
    leaf: {width_ratio: 0.55, lobe_count: 4, lobe_depth: 0.68, lobe_exponent: 0.5, lobe_gap: 0.2, lobe_angle: 50, terminal_lobe: 0.12, color: "#b7c2b2"}
    stem: {color: "#c3cbb8"}
    inflorescence: {flower_count: 9, flower_size: 35, length: 90}
    flower: {ray_count: 5, ray_width: 0.22, involucre_height: 0.42, involucre_radius: 0.18, involucre_color: "#b3bca4", phyllary_count: 8}
    tints: {yellow: "#f5bc20"}
    views: {flower: [flower, involucre, inflorescence]}
    fruit: {pappus_color: "#e0d0a0"}
  Senecio jacobaea:
    habit: {node_count: 6, leaf_size: 190, upper_leaf_scale: 0.65, basal_leaf_count: 2}
    leaf: {type: multiply_divided, pair_counts: [5], outline_width: 0.6, outline_widest_at: 0.55, segment_width: 0.5, lobe_count: 2, lobe_depth: 0.55, lobe_exponent: 0.6, branch_angle: 72, rachis_wing_width: 0.11}
    stem: {color: "#8c8258"}
    inflorescence: {flower_count: 30, flower_size: 59, length: 190, dome: 0.15}
    views: {flower: [flower, involucre, inflorescence]}
    flower: {phyllary_count: 13}
    fruit: {surface: hairy, width_ratio: 0.3, color: "#a88c5c"}
  Senecio ovatus:
    habit: {node_count: 10, leaf_size: 205, upper_leaf_scale: 0.6, leaf_inclination: 62}
    leaf: {width_ratio: 0.25, tooth_count: 26, tooth_depth: 0.022, petiole_ratio: 0.06}
    stem: {color: "#8c6a5c"}
    inflorescence: {flower_count: 28, flower_size: 71, length: 190}
    flower: {ray_count: 5, ray_width: 0.12, involucre_height: 0.36, involucre_radius: 0.075, phyllary_count: 8}
    views: {flower: [flower, involucre, inflorescence]}
    fruit: {width_ratio: 0.17, color: "#b09c6c"}
  Senecio sylvaticus:
    habit: {node_count: 7, leaf_size: 160, branch_count: 2}
    leaf: {width_ratio: 0.44, lobe_count: 6, lobe_depth: 0.8, lobe_gap: 0.42, lobe_angle: 70, tooth_depth: 0.06}
    inflorescence: {flower_count: 22, flower_size: 38, length: 190}
    flower: {involucre_form: flask, involucre_height: 0.8, involucre_radius: 0.17, ray_length: 0.15, ray_inclination: 125, ray_width: 0.08, is_seen_from_side: true, outer_row_ratio: 0.15, phyllary_count: 13}
    views: {insets: [flower, leaf], flower: [flower, inflorescence, head_floret]}
    fruit: {surface: hairy, color: "#5a5240"}
  Senecio viscosus:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 5, leaf_size: 145}
    leaf: {width_ratio: 0.52, lobe_count: 5, lobe_depth: 0.8, lobe_gap: 0.32, lobe_angle: 68, tooth_depth: 0.06, color: "#7f9a6c"}
    stem: {hair_scale: 1.3}
    inflorescence: {type: cyme, flower_count: 6, flower_size: 51, length: 150}
    flower: {involucre_form: flask, involucre_height: 0.7, involucre_radius: 0.24, ray_length: 0.22, ray_inclination: 115, ray_width: 0.1, is_seen_from_side: true, involucre_hairs: glandular, outer_row_ratio: 0.45, involucre_hair_color: "#8c8c54", phyllary_count: 20}
    views: {insets: [flower, stem_detail], flower: [flower, inflorescence, head_floret]}
    fruit: {width_ratio: 0.2, color: "#6c4c34"}
  Senecio vulgaris:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 5, leaf_size: 145, upper_leaf_scale: 0.7}
    leaf: {width_ratio: 0.4, lobe_count: 4, lobe_depth: 0.62, lobe_exponent: 0.6, lobe_gap: 0.4, lobe_angle: 78, tooth_depth: 0.05, terminal_lobe: 0.1}
    inflorescence: {flower_count: 7, flower_size: 42, length: 90}
    flower: {involucre_form: flask, involucre_height: 0.8, involucre_radius: 0.21, tuft_length: 0.16, tuft_spread: 14, phyllary_tip_color: "#22221c", phyllary_count: 18, ray_count: 0, outer_row_ratio: 0.26, disc_color: "#f2cf34"}
    views: {flower: [flower, inflorescence, head_floret]}
    fruit: {surface: hairy, color: "#9c8058", pappus_ratio: 2.2}
  Solidago canadensis:
    inflorescence: {type: branched_spikes, length: 300, flower_count: 380, flower_size: 18, node_count: 13, node_range: [0, 0.85], branch_length: 200, top_branch_scale: 0.2, branch_angle: 42, branch_turn: 70, bare_share: 0.12, thickness: 11, is_secund: true, nod: 16}
    flower: {ray_length: 0.25}
  Solidago gigantea:
    stem: {color: "#a58490"}
    leaf: {color: "#5a8a62"}
    inflorescence: {type: branched_spikes, length: 240, flower_count: 280, flower_size: 21, node_count: 11, node_range: [0, 0.8], branch_length: 165, top_branch_scale: 0.35, branch_angle: 32, branch_turn: 70, bare_share: 0.15, thickness: 13, is_secund: true}
  Solidago virgaurea:
    habit: {node_count: 7, leaf_size: 170, basal_leaf_count: 3}
    leaf: {width_ratio: 0.3, petiole_ratio: 0.12}
    stem: {color: "#8c7660"}
    inflorescence: {type: branched_spikes, length: 350, flower_count: 44, flower_size: 48, node_count: 9, branch_length: 75, branch_angle: 28, thickness: 14, leaf_size: 70, top_branch_scale: 0.6}
    flower: {ray_count: 8, ray_width: 0.12, involucre_radius: 0.11, involucre_height: 0.36, ray_inclination: 72}
    views: {insets: [flower, leaf]}
  Sonchus arvensis:
    habit: {leaf_range: [0.08, 0.75], leaf_size: 235}
    leaf: {type: thistle, width_ratio: 0.34, lobe_count: 4, lobe_depth: 0.55, lobe_skew: 0.6, lobe_angle: 100, lobe_gap: 0.25, terminal_lobe: 0.28, lobe_tooth_depth: 0, spine_ratio: 0.012, base_lobe: 0.15}
    inflorescence: {flower_count: 4, flower_size: 158, length: 200}
    flower: {involucre_hairs: glandular, involucre_radius: 0.13, involucre_height: 0.32, involucre_hair_color: "#c8a424", involucre_hair_scale: 1.5, involucre_color: "#688648"}
    tints: {yellow: "#f7c620"}
    fruit: {surface: cross_wrinkled, color: "#6c4630", pappus_ratio: 2.6}
  Sonchus asper:
    habit: {branch_count: 2}
    leaf: {type: thistle, width_ratio: 0.42, lobe_count: 10, lobe_depth: 0.24, lobe_gap: 0, lobe_exponent: 1.6, lobe_angle: 75, terminal_lobe: 0, lobe_tooth_depth: 0, spine_ratio: 0.04, base_lobe: 0.45, color: "#447548"}
    inflorescence: {flower_count: 7, flower_size: 67, length: 130}
    flower: {involucre_color: "#66925a"}
    fruit: {width_ratio: 0.46, rib_count: 6, color: "#b08c54"}
    views: {flower: [involucre, inflorescence, stem_leaf]}
  Sonchus oleraceus:
    habit: {branch_count: 2}
    leaf: {width_ratio: 0.55, lobe_count: 3, lobe_depth: 0.75, lobe_skew: 0.5, lobe_angle: 98, lobe_gap: 0.15, terminal_lobe: 0.36, apex_exponent: 1.1, base_lobe: 0.35, color: "#7ba488"}
    inflorescence: {flower_count: 7, flower_size: 67, length: 140}
    tints: {yellow: "#f6e470"}
    flower: {involucre_color: "#8aac88"}
    fruit: {surface: cross_wrinkled, width_ratio: 0.3, color: "#a87848"}
    views: {flower: [involucre, inflorescence, stem_leaf]}
  Tanacetum vulgare:
    habit: {node_count: 7, leaf_size: 195, upper_leaf_scale: 0.65}
    leaf: {pair_count: 9, leaflet_lobe_count: 6, leaflet_ratio: 0.25, width_ratio: 0.28, color: "#4c8044"}
    stem: {color: "#8a7a56"}
    inflorescence: {flower_count: 34, flower_size: 39, length: 170, dome: 0.1}
    flower: {form: discoid, involucre_form: bowl, involucre_height: 0.36, involucre_radius: 0.48, disc_height: 0.3}
    tints: {yellow: "#f5c51c"}
    views: {insets: [flower, leaf]}
  Taraxacum officinale aggr.:
    habit: {shoots: [[-60, 620], [110, 470]], node_count: 0, basal_leaf_count: 8, basal_leaf_size: 290, basal_spread: 62}
    leaf: {width_ratio: 0.3, lobe_count: 5, lobe_skew: 0.7, lobe_angle: 108, lobe_exponent: 2, lobe_gap: 0.05, terminal_lobe: 0.2, lobe_depth: 0.74, margin: entire, petiole_ratio: 0.08}
    stem: {color: "#b9b884", radius: 5}
    inflorescence: {flower_size: 146}
    flower: {ray_count: 36, ray_row_count: 4, ray_width: 0.055, involucre_height: 0.28, spine_length: 0.15}
    fruit: {head_spread: 170, beak_ratio: 2.6, pappus_spread: 82, pappus_ratio: 1.5, size_ratio: 1.2, surface: spiny_apex, beak_color: "#dcd6bc"}
    views: {insets: [fruit, involucre], flower: [flower, involucre, leaf]}
  Tragopogon pratensis:
    habit: {node_count: 6, leaf_size: 250, leaf_inclination: 24, upper_leaf_scale: 0.65, branch_count: 0, basal_leaf_count: 4, basal_leaf_size: 280, basal_spread: 30, leaf_range: [0.15, 0.72], branch_reach: 165, shoots: [[-45, 760], [115, 590]]}
    leaf: {width_ratio: 0.06, widest_at: 0.08, apex_exponent: 1.3, color: "#7ba47c"}
    inflorescence: {flower_size: 177}
    flower: {ray_count: 18, ray_row_count: 2, outer_bract_count: 8, outer_bract_length: 0.62, outer_bract_width: 0.12, involucre_form: flask, involucre_height: 0.2, phyllary_count: 8}
    fruit: {head_spread: 165, pappus_spread: 84, pappus_ratio: 1.1, pappus_color: "#cfc0a0", size_ratio: 1.2}
    views: {insets: [flower, seed]}
  Tripleurospermum inodorum:
    habit: {node_count: 8, leaf_size: 150, upper_leaf_scale: 0.7, branch_count: 2, branch_reach: 160}
    leaf: {pair_counts: [8, 3], outline_width: 0.55, outline_widest_at: 0.5, segment_width: 0.05, lobe_count: 0, color: "#4f8546"}
    inflorescence: {type: cyme, flower_count: 3, flower_size: 124, length: 190}
    flower: {ray_count: 21, ray_width: 0.1, involucre_radius: 0.19, involucre_height: 0.12, disc_height: 0.55, ray_inclination: 86, phyllary_edge_color: "#8a6c48"}
  Tussilago farfara:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 9, leaf_size: 58, upper_leaf_scale: 0.85, leaf_inclination: 14, leaf_range: [0.05, 0.98], basal_leaf_count: 1, basal_leaf_size: 230, basal_spread: 56}
    leaf: {type: scale_leaf, color: "#a08470", tip_color: "#8f5560", width_ratio: 0.32}
    basal_leaf: {type: simple, width_ratio: 1.15, tooth_count: 9, tooth_depth: 0.06, base_lobe: 0.8, petiole_ratio: 0.4, apex_exponent: 0.7}
    stem: {color: "#bfc0a4", radius: 5}
    inflorescence: {flower_size: 99, length: 50}
    flower: {ray_count: 50, ray_row_count: 3, ray_width: 0.028, involucre_form: cylinder, involucre_height: 0.36, involucre_radius: 0.15, involucre_color: "#98906a"}
    views: {insets: [flower, basal_leaf]}
