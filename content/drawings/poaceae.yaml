family:
  stem: {color: "#93ab62", radius: 3.4}
genera:
  Agrostis:
    flower: {width_ratio: 0.32, lemma_length: 0.68, lemma_width_ratio: 0.36, lower_glume_ratio: 1}
    leaf: {rib_count: 12}
    fruit: {width_ratio: 0.38}
  Alopecurus:
    flower: {width_ratio: 0.42, anther_color: "#c9803f", has_fringed_keels: true, awn_origin: 0.2, lower_glume_ratio: 1, lemma_width_ratio: 0.4, vein_count: 3}
    fruit: {width_ratio: 0.48, color: "#cfae68"}
    habit: {has_inflated_sheaths: true}
  Brachypodium:
    habit: {has_hairy_nodes: true}
    flower: {floret_count: 11, width_ratio: 0.13, glume_length: 0.24, vein_count: 5, lower_glume_ratio: 0.75}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.22}
  Bromus:
    flower: {floret_count: 7, vein_count: 3, lower_glume_ratio: 0.72, lemma_tooth_count: 2}
    leaf: {is_sheath_closed: true, ligule_shape: torn}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.2, color: "#96603f"}
  Calamagrostis:
    flower: {width_ratio: 0.24, lower_glume_ratio: 0.97}
    fruit: {width_ratio: 0.3, is_panicle_contracted: true}
  Festuca:
    inflorescence: {branches_per_node: 2}
    flower: {lower_glume_ratio: 0.72, lemma_width_ratio: 0.3}
    fruit: {hilum_length: 0.8, width_ratio: 0.28, color: "#a87848"}
  Glyceria:
    leaf: {tip: hooded, is_sheath_closed: true, is_folded_in_bud: true, has_double_groove: true}
    flower: {bluntness: 0.9, glume_length: 0.2, vein_count: 7, lower_glume_ratio: 0.7, margin_pallor: 0.7}
    fruit: {hilum_length: 0.8, width_ratio: 0.45, color: "#6a4630"}
  Holcus:
    flower: {floret_count: 2, width_ratio: 0.46, has_fringed_keels: true, lower_glume_ratio: 0.94, lemma_length: 0.48, lemma_width_ratio: 0.42}
    fruit: {is_panicle_contracted: true, chaff_color: "#dccba8", width_ratio: 0.4}
  Lolium:
    habit: {culm_count: 3, sheath_color: "#b06a6a"}
    flower: {glume_count: 1, floret_count: 8, width_ratio: 0.32, vein_count: 3, lemma_width_ratio: 0.28}
    views: {insets: [spike_detail, leaf_sheath], flower: [flower_detail, inflorescence, spike_detail]}
    leaf: {rib_count: 12, is_glossy: true, sheath_base: plain}
    fruit: {hilum_length: 0.8, width_ratio: 0.3}
  Melica:
    habit: {basal_leaf_count: 2, culm_leaf_count: 4, culm_leaf_angle: 35, sheath_color: "#96626e"}
    tints: {purple: "#7b4660"}
    flower: {width_ratio: 0.55, bluntness: 0.8, glume_length: 0.85, base_color: "#7d5560", vein_count: 5}
    leaf: {is_sheath_closed: true, ligule_length: 0.3, sheath_base: plain}
    fruit: {hilum_length: 0.8, width_ratio: 0.45, color: "#8a5a38", chaff_color: "#b08c78"}
  Phleum:
    flower: {width_ratio: 0.42, bluntness: 0.9, awn_length: 0, anther_color: "#a98bb5", has_fringed_keels: true, lower_glume_ratio: 1, glume_widest_at: 0.7, lemma_length: 0.62, lemma_width_ratio: 0.45, margin_pallor: 0.7}
    fruit: {width_ratio: 0.6}
  Poa:
    leaf: {tip: hooded, has_double_groove: true, is_folded_in_bud: true}
    flower: {width_ratio: 0.48, floret_count: 4, glume_length: 0.5, vein_count: 3, margin_pallor: 0.7, lemma_width_ratio: 0.4}
    fruit: {width_ratio: 0.34}
species:
  Agrostis capillaris:
    tints: {purple: "#8a5670"}
    habit: {basal_leaf_length: 220, culm_leaf_length: 150}
    inflorescence: {branches_per_node: 5, branch_angle: 70, spikelet_size: 8, pedicel_ratio: 1.7, spikelets_per_branch: 8, branch_ratio: 0.34, nod: 2}
    leaf: {ligule_length: 0.9}
    fruit: {chaff_color: "#b48c68"}
  Agrostis stolonifera:
    habit: {basal_leaf_length: 170, culm_leaf_length: 140, culm_count: 3}
    inflorescence: {branches_per_node: 5, node_count: 8, spikelet_size: 9, branch_ratio: 0.24, branch_angle: 28, bare_share: 0.1, pedicel_ratio: 0.5}
    leaf: {ligule_length: 4, ligule_shape: rounded}
    fruit: {is_panicle_contracted: true}
  Alopecurus geniculatus:
    habit: {culm_count: 3, height: 640, basal_leaf_count: 3, basal_leaf_length: 150, culm_leaf_length: 130, culm_leaf_angle: 45, node_color: "#7a5048"}
    inflorescence: {length: 125, width: 17, spikelet_size: 10, anther_count: 34}
    flower: {awn_length: 0.7, bluntness: 0.7}
    leaf: {ligule_length: 3.6, ligule_shape: rounded, rib_count: 8}
  Alopecurus myosuroides:
    habit: {culm_count: 3, basal_leaf_count: 5, basal_leaf_length: 210}
    inflorescence: {length: 260, width: 15, outline: tapering, spikelet_size: 16, spikelet_angle: 18}
    leaf: {ligule_length: 3.4, ligule_shape: rounded}
    flower: {has_fringed_keels: false, width_ratio: 0.32}
    fruit: {chaff_color: "#bf9a78"}
  Alopecurus pratensis:
    inflorescence: {length: 185, width: 28, spikelet_size: 16, spikelet_angle: 28, anther_count: 44}
    flower: {awn_length: 1.1}
    leaf: {ligule_length: 1.8}
    fruit: {chaff_color: "#cfc4a0"}
  Anthoxanthum odoratum:
    tints: {green: "#c2bd62"}
    habit: {culm_count: 3, basal_leaf_length: 190, culm_leaf_count: 2, culm_leaf_length: 95, culm_leaf_range: [0.25, 0.55]}
    inflorescence: {length: 135, width: 32, outline: tapering, spikelet_size: 22, spikelet_angle: 42, anther_count: 14}
    flower: {width_ratio: 0.36, anther_color: "#b79ab5", stamen_count: 2, lower_glume_ratio: 0.5, glume_length: 1, lemma_length: 0.45, lemma_width_ratio: 0.36, awn_origin: 0.25, awn_length: 0.6, callus_hair_length: 0.7, callus_hair_color: "#8a5a30"}
    leaf: {has_bearded_collar: true, ligule_length: 2.4}
    fruit: {chaff_color: "#c79a48", color: "#96603a", width_ratio: 0.42}
  Apera spica-venti:
    habit: {culm_count: 1, basal_leaf_count: 4}
    inflorescence: {length: 410, node_count: 9, branches_per_node: 5, spikelet_size: 8, spikelets_per_branch: 10, pedicel_ratio: 1, nod: 22, branch_angle: 48}
    flower: {awn_length: 3, width_ratio: 0.28, lower_glume_ratio: 0.75, lemma_width_ratio: 0.26, callus_hair_length: 0.15}
    leaf: {ligule_shape: torn}
    fruit: {width_ratio: 0.3, chaff_color: "#c9a070"}
    views: {flower: [inflorescence, flower_detail]}
  Arrhenatherum elatius:
    tints: {green: "#c9cca4"}
    habit: {basal_leaf_count: 7}
    inflorescence: {branch_angle: 34, branch_ratio: 0.27, branches_per_node: 4, spikelets_per_branch: 3, spikelet_size: 23, nod: 24, node_count: 8}
    flower: {floret_count: 2, awn_count: 1, width_ratio: 0.3, lower_glume_ratio: 0.6, awn_origin: 0.3, awn_length: 0.85, callus_hair_length: 0.2, lemma_length: 0.85, vein_count: 3, margin_pallor: 0.8}
    leaf: {ligule_length: 1.8}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.3, chaff_color: "#d8c89c", is_panicle_contracted: true}
  Avena fatua:
    habit: {culm_count: 1, basal_leaf_count: 3, culm_leaf_length: 270}
    inflorescence: {length: 400, node_count: 5, branch_angle: 66, spikelet_size: 56, has_pendent_spikelets: true, pedicel_ratio: 0.55, branch_ratio: 0.36, branch_droop: 25}
    flower: {width_ratio: 0.4, glume_length: 1.08, awn_count: 2, awn_length: 0.95, vein_count: 7, lower_glume_ratio: 0.96, callus_hair_length: 0.5, callus_hair_color: "#7a4c28", lemma_tooth_count: 2, lemma_length: 0.7, lemma_width_ratio: 0.24}
    leaf: {ligule_length: 4, ligule_shape: rounded}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.28}
  Avenella flexuosa:
    stem: {color: "#a8806a", radius: 2.6}
    tints: {brown: "#b08c80"}
    leaf: {color: "#4f8044", ligule_length: 2, ligule_shape: rounded, is_glossy: true}
    habit: {culm_count: 2, leaf_arch: 85}
    inflorescence: {length: 290, node_count: 5, branches_per_node: 2, spikelets_per_branch: 5, spikelet_size: 16, pedicel_ratio: 1.5, bare_share: 0.55, branch_droop: -30, branch_angle: 72, is_wavy: true}
    flower: {floret_count: 2, awn_length: 0.45, base_color: "#b5a08a", awn_origin: 0.15, callus_hair_length: 0.2, margin_pallor: 0.9, lemma_length: 0.8}
    fruit: {chaff_color: "#c4a488", width_ratio: 0.3}
  Brachypodium pinnatum aggr.:
    leaf: {color: "#93b04e", ligule_length: 1.6}
    habit: {leaf_arch: 20}
    inflorescence: {spikelet_count: 8, spikelet_size: 82, spikelet_angle: 25, pedicel_ratio: 0.04}
    flower: {awn_length: 0.08}
  Brachypodium sylvaticum:
    habit: {leaf_arch: 125, culm_arch: 16, culm_count: 1}
    inflorescence: {spikelet_count: 7, spikelet_size: 76, spikelet_angle: 14, nod: 85, length: 320, pedicel_ratio: 0.04}
    flower: {awn_length: 0.42, hairy_bracts: all}
    leaf: {ligule_length: 3, ligule_shape: rounded}
  Briza media:
    habit: {basal_leaf_length: 200, culm_leaf_count: 2, culm_leaf_length: 120, culm_count: 1}
    inflorescence: {length: 360, node_count: 6, branches_per_node: 2, branch_angle: 68, spikelets_per_branch: 3, spikelet_size: 27, pedicel_ratio: 1.4, has_pendent_spikelets: true}
    flower: {width_ratio: 1.05, bluntness: 1, floret_count: 7, glume_length: 0.52, margin_pallor: 1, lemma_width_ratio: 0.62, lower_glume_ratio: 0.95}
    tints: {purple: "#96608c"}
    leaf: {ligule_length: 1}
    fruit: {width_ratio: 0.62, chaff_color: "#cfb48c", hilum_length: 0.28}
  Bromus erectus:
    leaf: {width: 5, ligule_length: 1.6, is_folded_in_bud: true}
    habit: {basal_leaf_count: 24, culm_leaf_count: 2, leaf_arch: 40}
    inflorescence: {node_count: 5, spikelet_size: 56, spikelets_per_branch: 1, branch_angle: 20, nod: 2}
    flower: {width_ratio: 0.17, awn_length: 0.18, anther_color: "#e39a3a", glume_length: 0.36}
    fruit: {chaff_color: "#bd9a6c"}
  Bromus hordeaceus:
    habit: {basal_leaf_count: 4, basal_leaf_length: 190, culm_count: 3}
    inflorescence: {length: 180, node_count: 4, spikelet_size: 46, spikelets_per_branch: 1, branch_angle: 30}
    flower: {width_ratio: 0.36, bluntness: 0.7, hairy_bracts: all, awn_length: 0.38, vein_count: 5, margin_pallor: 0.9, lemma_length: 0.48, lemma_width_ratio: 0.45}
    leaf: {ligule_length: 1.8}
    fruit: {width_ratio: 0.32, is_panicle_contracted: true}
  Bromus inermis:
    habit: {culm_leaf_count: 5, basal_leaf_count: 3, leaf_arch: 40}
    inflorescence: {length: 290, node_count: 5, branches_per_node: 5, branch_angle: 42, branch_ratio: 0.3, spikelet_size: 50, pedicel_ratio: 0.2}
    flower: {width_ratio: 0.16, bluntness: 0.4, glume_length: 0.3, lemma_tooth_count: 0}
    leaf: {crimp: w_shaped, ligule_length: 1.4, ligule_shape: truncate}
    fruit: {chaff_color: "#b08a5c"}
  Bromus sterilis:
    habit: {basal_leaf_count: 4, culm_count: 1}
    inflorescence: {length: 370, node_count: 5, branch_angle: 56, branch_droop: 88, branch_ratio: 0.46, spikelets_per_branch: 1, spikelet_size: 54, nod: 45, pedicel_ratio: 0.2}
    flower: {awn_length: 0.8, width_ratio: 0.32, floret_count: 6, lemma_length: 0.58, lemma_width_ratio: 0.13, glume_length: 0.55, lower_glume_ratio: 0.6}
    leaf: {ligule_length: 3.4}
    fruit: {chaff_color: "#9c7070", width_ratio: 0.12}
  Bromus tectorum:
    tints: {green: "#bcb890"}
    habit: {basal_leaf_count: 5, basal_leaf_length: 200, culm_leaf_length: 150, culm_count: 1}
    inflorescence: {length: 320, node_count: 6, is_secund: true, nod: 105, branch_angle: 35, branch_droop: 80, branch_ratio: 0.36, spikelets_per_branch: 4, spikelet_size: 34, pedicel_ratio: 0.3}
    flower: {awn_length: 0.8, hairy_bracts: all, lemma_length: 0.58, lemma_width_ratio: 0.17, glume_length: 0.55, margin_pallor: 0.9}
    leaf: {ligule_length: 2.6}
    fruit: {chaff_color: "#b8806c", width_ratio: 0.15}
  Calamagrostis epigejos:
    tints: {purple: "#9a7480"}
    habit: {basal_leaf_length: 430, basal_leaf_count: 10}
    inflorescence: {length: 310, node_count: 9, branches_per_node: 3, branch_angle: 22, branch_ratio: 0.26, spikelet_size: 17, spikelets_per_branch: 18, nod: 0}
    flower: {base_color: "#a3967a", callus_hair_length: 1.8, lemma_length: 0.48}
    leaf: {ligule_length: 8, ligule_shape: torn, rib_count: 14}
    fruit: {chaff_color: "#c4a070"}
  Calamagrostis varia:
    tints: {green: "#c9c28c"}
    inflorescence: {length: 290, node_count: 9, branches_per_node: 4, spikelets_per_branch: 8, spikelet_size: 14, branch_ratio: 0.22, nod: 18}
    flower: {awn_length: 0.22, callus_hair_length: 0.9, lemma_length: 0.75, awn_origin: 0.2, width_ratio: 0.3}
    leaf: {ligule_length: 3.2, ligule_shape: rounded}
  Cynosurus cristatus:
    habit: {culm_count: 3, basal_leaf_length: 180, culm_leaf_length: 110}
    inflorescence: {length: 190, width: 20, is_secund: true, spikelet_size: 19, spikelet_angle: 62}
    flower: {floret_count: 12, width_ratio: 0.7, glume_count: 0, awn_length: 0.08, anther_color: "#a98bb5", lemma_width_ratio: 0.32, lemma_length: 0.45}
    views: {insets: [inflorescence, flower_detail]}
    leaf: {ligule_length: 1, rib_count: 8, is_folded_in_bud: true, is_glossy: true}
    fruit: {chaff_color: "#c4a058", hilum_length: 0.28}
  Dactylis glomerata:
    leaf: {color: "#7aa07a", is_folded_in_bud: true, ligule_length: 7}
    inflorescence: {node_count: 7, branches_per_node: 1, branch_angle: 42, branch_ratio: 0.36, bare_share: 0.45, spikelets_per_branch: 22, spikelet_size: 27, length: 215, pedicel_ratio: 0.3}
    flower: {floret_count: 4, awn_length: 0.1, glume_length: 0.6, has_fringed_keels: true, lower_glume_ratio: 0.8, vein_count: 3, lemma_length: 0.68, lemma_width_ratio: 0.3}
    fruit: {width_ratio: 0.33}
  Danthonia decumbens:
    habit: {culm_count: 4, culm_spread: 1.8, height: 640, basal_leaf_length: 190, culm_leaf_length: 120, leaf_arch: 25}
    inflorescence: {length: 130, node_count: 5, branches_per_node: 1, spikelets_per_branch: 1, spikelet_size: 32, branch_ratio: 0.2}
    flower: {width_ratio: 0.42, bluntness: 0.7, floret_count: 4, lower_glume_ratio: 1, lemma_tooth_count: 3, callus_hair_length: 0.3, vein_count: 3}
    leaf: {has_bearded_collar: true, tip: blunt, is_folded_in_bud: true}
    fruit: {width_ratio: 0.58, hilum_length: 0.28}
  Deschampsia cespitosa:
    tints: {green: "#c4c0a0"}
    leaf: {color: "#4a7a48", width: 6, rib_count: 7, ligule_length: 8, is_folded_in_bud: true}
    habit: {basal_leaf_count: 46, base_width: 34, culm_count: 1, culm_leaf_count: 2, dead_leaf_count: 7}
    inflorescence: {length: 400, node_count: 8, branches_per_node: 5, branch_angle: 70, spikelet_size: 12, spikelets_per_branch: 10, branch_droop: 25, branch_ratio: 0.44}
    flower: {floret_count: 2, margin_pallor: 0.9, callus_hair_length: 0.3, lemma_tooth_count: 4, lemma_length: 0.72}
    fruit: {chaff_color: "#cdb888"}
  Echinochloa crus-galli:
    stem: {radius: 5}
    leaf: {midrib_color: "#e3ead0", ligule_length: 0, sheath_base: plain}
    habit: {basal_leaf_count: 2, is_geniculate: true, sheath_color: "#a8605e", culm_leaf_angle: 40}
    inflorescence: {length: 230, node_count: 9, branches_per_node: 1, branch_angle: 42, branch_ratio: 0.42, bare_share: 0.04, spikelet_size: 13, spikelets_per_branch: 30}
    flower: {width_ratio: 0.6, bluntness: 0.6, hairy_bracts: all, awn_length: 0.9, lower_glume_ratio: 0.4, lemma_width_ratio: 0.55, vein_count: 3, has_fringed_keels: true}
    fruit: {width_ratio: 0.78, color: "#cdb888", chaff_color: "#a88c6c"}
  Elymus repens:
    views: {insets: [spike_detail, leaf_sheath], flower: [flower_detail, inflorescence, spike_detail]}
    habit: {basal_leaf_count: 3, culm_leaf_count: 4}
    inflorescence: {length: 260, spikelet_count: 19, spikelet_size: 40, spikelet_angle: 13, is_broadside: true, nod: 1}
    flower: {floret_count: 5, width_ratio: 0.4, glume_length: 0.7, vein_count: 5, lower_glume_ratio: 0.96, lemma_length: 0.65, lemma_width_ratio: 0.24}
    leaf: {ligule_length: 0.5, auricle_size: 0.95}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.26}
  Festuca arundinacea:
    stem: {radius: 4.2}
    leaf: {color: "#56854c", rib_count: 14, has_fringed_auricles: true, ligule_length: 1}
    habit: {basal_leaf_count: 22, base_width: 26, basal_leaf_length: 430, leaf_arch: 40}
    inflorescence: {length: 340, nod: 36, spikelets_per_branch: 7, spikelet_size: 27, branch_angle: 38, pedicel_ratio: 0.2, bare_share: 0.3}
    flower: {vein_count: 3, width_ratio: 0.28}
  Festuca gigantea:
    habit: {basal_leaf_count: 7, leaf_arch: 120, culm_count: 1, culm_leaf_length: 290, sheath_color: "#8f5a62", node_color: "#6a2f40"}
    inflorescence: {length: 400, nod: 55, node_count: 6, branch_droop: 55, spikelets_per_branch: 6, spikelet_size: 26, pedicel_ratio: 0.3}
    flower: {awn_length: 1.3, floret_count: 5, has_wavy_awns: true, margin_pallor: 0.7, lemma_width_ratio: 0.24}
    leaf: {auricle_size: 1.25, auricle_color: "#b0706c", is_glossy: true, ligule_length: 1}
  Festuca ovina aggr.:
    stem: {radius: 2.4}
    habit: {basal_leaf_count: 90, basal_leaf_length: 210, basal_spread: 42, culm_count: 4}
    inflorescence: {length: 150, node_count: 6, branches_per_node: 1, spikelets_per_branch: 4, branch_ratio: 0.32}
    flower: {floret_count: 5, awn_length: 0.14}
    leaf: {ligule_shape: two_lobed, sheath_base: plain}
    fruit: {is_panicle_contracted: true}
  Festuca pratensis:
    inflorescence: {length: 300, is_secund: true, branch_angle: 30, branch_ratio: 0.28, spikelets_per_branch: 3, spikelet_size: 33, pedicel_ratio: 0.2, nod: 22}
    flower: {floret_count: 8, glume_length: 0.28, margin_pallor: 0.7}
    leaf: {rib_count: 12, auricle_size: 0.7, is_glossy: true, sheath_base: plain}
    habit: {sheath_color: "#a5685a"}
    fruit: {is_panicle_contracted: true, width_ratio: 0.34}
  Festuca rubra:
    stem: {radius: 2.7}
    tints: {green: "#b0ab80"}
    habit: {basal_leaf_count: 32, basal_leaf_length: 320, leaf_arch: 55, sheath_color: "#a55f4c", culm_count: 2, culm_leaf_count: 2}
    inflorescence: {length: 230, node_count: 6, branch_angle: 38, branch_ratio: 0.34, spikelets_per_branch: 4, spikelet_size: 25, pedicel_ratio: 0.25}
    flower: {awn_length: 0.16, width_ratio: 0.3}
    leaf: {is_sheath_closed: true, sheath_base: plain, ligule_length: 0.4, rib_count: 5}
    fruit: {chaff_color: "#c09670"}
  Festuca valesiaca:
    stem: {radius: 2.3, color: "#9ab8a4"}
    leaf: {color: "#8db2a8", width: 1.7, ligule_shape: two_lobed, sheath_base: plain}
    tints: {green: "#b4c8ac"}
    habit: {basal_leaf_count: 110, basal_leaf_length: 280, basal_spread: 36, culm_count: 4, sheath_color: "#d2c59a"}
    inflorescence: {length: 170, branches_per_node: 1, spikelet_size: 17, branch_angle: 15}
    flower: {floret_count: 4, base_color: "#9ab8a0"}
  Glyceria fluitans:
    habit: {leaf_arch: 95, basal_spread: 55}
    inflorescence: {length: 400, branches_per_node: 2, is_secund: true, branch_angle: 30, branch_ratio: 0.16, spikelet_size: 54, spikelets_per_branch: 2, pedicel_ratio: 0.1}
    flower: {floret_count: 12, width_ratio: 0.12, bluntness: 0.5, lemma_width_ratio: 0.3, glume_length: 0.16}
    leaf: {ligule_length: 9}
    fruit: {is_panicle_contracted: true}
  Glyceria maxima:
    stem: {radius: 6}
    habit: {culm_count: 1, culm_leaf_count: 5, culm_leaf_length: 300, leaf_arch: 18, basal_leaf_count: 4, basal_leaf_length: 420}
    inflorescence: {length: 340, node_count: 8, branches_per_node: 6, branch_angle: 48, spikelets_per_branch: 9, spikelet_size: 17, bare_share: 0.25}
    flower: {width_ratio: 0.34, glume_length: 0.34}
    leaf: {ligule_length: 3.8, ligule_shape: mucronate}
    fruit: {chaff_color: "#b4925c"}
  Helictotrichon pubescens:
    tints: {green: "#cbcbb2"}
    habit: {culm_leaf_count: 2, culm_leaf_length: 120}
    inflorescence: {length: 270, node_count: 6, branch_angle: 27, branch_ratio: 0.22, spikelet_size: 36, pedicel_ratio: 0.25}
    flower: {width_ratio: 0.3, base_color: "#a39a8c", callus_hair_length: 0.45, margin_pallor: 1, lower_glume_ratio: 0.72, lemma_tooth_count: 2, awn_origin: 0.5}
    leaf: {tip: hooded, has_double_groove: true, is_folded_in_bud: true, ligule_length: 5}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.24, chaff_color: "#d2c4a0"}
  Holcus lanatus:
    stem: {color: "#a5b78e"}
    habit: {basal_leaf_length: 230, sheath_color: "#c592a0", culm_leaf_length: 160, has_hairy_nodes: true}
    inflorescence: {length: 240, branches_per_node: 4, branch_angle: 44, branch_ratio: 0.32, spikelets_per_branch: 11, spikelet_size: 14, bare_share: 0.15, pedicel_ratio: 0.4}
    flower: {base_color: "#cfc8b4", bluntness: 0.5, hairy_bracts: glumes}
    leaf: {sheath_base: striped}
  Holcus mollis:
    tints: {green: "#d2d4aa"}
    habit: {has_hairy_nodes: true, basal_leaf_count: 3, culm_leaf_count: 4, culm_leaf_length: 160}
    inflorescence: {length: 220, branch_angle: 32, branch_ratio: 0.3, spikelets_per_branch: 7, spikelet_size: 16, bare_share: 0.2, pedicel_ratio: 0.4}
    flower: {awn_count: 1, awn_length: 0.9, awn_origin: 0.8, callus_hair_length: 0.35}
    leaf: {ligule_length: 3, ligule_shape: rounded}
  Hordeum murinum:
    habit: {culm_count: 3, is_geniculate: true, basal_leaf_count: 5, basal_leaf_length: 190, culm_leaf_range: [0.3, 0.92], culm_leaf_length: 150, height: 700, has_inflated_sheaths: true}
    inflorescence: {length: 185, spikelet_count: 30, spikelet_size: 34, spikelet_angle: 21, nod: 16}
    flower: {floret_count: 3, awn_length: 2.2, glume_awn_length: 1.4, has_fringed_keels: true, lower_glume_ratio: 1, lemma_length: 0.88, lemma_width_ratio: 0.2}
    leaf: {auricle_size: 1.3}
    fruit: {hilum_length: 0.8, has_hairy_apex: true, width_ratio: 0.3}
  Lolium multiflorum:
    inflorescence: {length: 380, spikelet_count: 19, spikelet_size: 40, spikelet_angle: 30, nod: 22}
    flower: {floret_count: 12, awn_length: 0.36, glume_length: 0.36}
    leaf: {auricle_size: 1.15, ligule_length: 1.6}
  Lolium perenne:
    leaf: {color: "#4f8544", auricle_size: 0.5, is_folded_in_bud: true, ligule_length: 1, rib_count: 9}
    habit: {basal_leaf_count: 22, basal_leaf_length: 240}
    inflorescence: {length: 310, spikelet_count: 14, spikelet_size: 38, spikelet_angle: 19}
    flower: {glume_length: 0.68}
  Melica nutans:
    inflorescence: {length: 270, spikelet_count: 9, spikelet_size: 27, is_secund: true, has_pendent_spikelets: true, pedicel_ratio: 0.8, nod: 48}
    flower: {floret_count: 3, margin_pallor: 1}
  Melica uniflora:
    inflorescence: {node_count: 4, branches_per_node: 1, spikelets_per_branch: 3, spikelet_size: 22, pedicel_ratio: 1, bare_share: 0.55, branch_angle: 50, branch_droop: -15}
    leaf: {spur_length: 3.5}
    flower: {margin_pallor: 0.15, lemma_width_ratio: 0.45}
  Milium effusum:
    habit: {culm_count: 1, basal_leaf_count: 4, culm_leaf_count: 4, leaf_arch: 110, culm_leaf_length: 250}
    inflorescence: {length: 390, node_count: 6, branches_per_node: 5, branch_angle: 96, branch_droop: 28, bare_share: 0.55, spikelets_per_branch: 6, pedicel_ratio: 0.9, branch_ratio: 0.38}
    flower: {width_ratio: 0.46, bluntness: 0.4, lower_glume_ratio: 1, lemma_width_ratio: 0.48, vein_count: 0}
    leaf: {ligule_shape: rounded, ligule_length: 6.5}
    fruit: {width_ratio: 0.52, hilum_length: 0.28}
  Molinia caerulea:
    tints: {purple: "#5c4a7c"}
    habit: {culm_count: 3, culm_spread: 0.7, culm_leaf_count: 0, basal_leaf_count: 22, basal_leaf_length: 390, leaf_arch: 35, has_bulbous_base: true, sheath_color: "#d5c898", dead_leaf_count: 5}
    inflorescence: {length: 300, node_count: 8, branches_per_node: 2, branch_angle: 14, branch_ratio: 0.24, spikelet_size: 17, nod: 1}
    flower: {width_ratio: 0.28, base_color: "#6d7080", anther_color: "#6a3f7c", vein_count: 3, lower_glume_ratio: 0.8}
    leaf: {sheath_base: plain, has_bearded_collar: true}
    fruit: {hilum_length: 0.5, width_ratio: 0.42, color: "#8a5a38", chaff_color: "#b09470"}
  Nardus stricta:
    stem: {radius: 2.4}
    tints: {purple: "#5f4f70"}
    habit: {culm_count: 5, height: 700, basal_leaf_count: 80, basal_spread: 46, leaf_arch: 12, base_width: 34, dead_leaf_count: 26, sheath_color: "#dccfa0", culm_leaf_count: 0}
    inflorescence: {length: 210, spikelet_count: 16, spikelet_size: 34, is_secund: true, spikelet_angle: 42}
    flower: {width_ratio: 0.13, glume_count: 0, base_color: "#707a78", lemma_width_ratio: 0.13, lemma_length: 1}
    leaf: {color: "#86a575", sheath_base: plain, ligule_length: 1.3, ligule_shape: rounded, rib_count: 5}
    fruit: {hilum_length: 0.8, width_ratio: 0.16, chaff_color: "#d5c8a4"}
    views: {flower: [inflorescence, flower_detail]}
  Phalaris arundinacea:
    stem: {radius: 5}
    tints: {green: "#ccc8a0"}
    habit: {basal_leaf_count: 2, culm_leaf_count: 5, culm_leaf_angle: 38, leaf_arch: 30, culm_leaf_length: 230}
    inflorescence: {length: 230, spikelet_size: 15, branch_ratio: 0.27, branch_angle: 27, spikelets_per_branch: 22, bare_share: 0.25}
    leaf: {ligule_shape: rounded, ligule_length: 5.5}
    flower: {lower_glume_ratio: 1, vein_count: 3, lemma_length: 0.66, lemma_width_ratio: 0.38, callus_hair_length: 0.3}
    fruit: {is_panicle_contracted: true, width_ratio: 0.46, color: "#8f7350", hilum_length: 0.28}
  Phleum alpinum aggr.:
    tints: {purple: "#65486c"}
    habit: {height: 700, basal_leaf_length: 190, culm_leaf_length: 120, culm_count: 3, has_inflated_sheaths: true}
    inflorescence: {length: 100, width: 38, spikelet_angle: 62, spikelet_size: 14}
    flower: {glume_awn_length: 0.7, base_color: "#77806c"}
    leaf: {ligule_length: 1}
    fruit: {chaff_color: "#9a8078"}
  Phleum pratense aggr.:
    habit: {has_bulbous_base: true, base_width: 8}
    inflorescence: {length: 260, width: 22, spikelet_angle: 68, spikelet_size: 11, anther_count: 36}
    flower: {glume_awn_length: 0.3}
    leaf: {ligule_length: 3.6, ligule_shape: side_toothed}
    fruit: {chaff_color: "#c4b488"}
  Phragmites australis:
    stem: {radius: 6}
    tints: {brown: "#7d5a56"}
    leaf: {width: 25, has_bearded_collar: true}
    habit: {culm_count: 1, basal_leaf_count: 0, dead_leaf_count: 0, culm_leaf_count: 7, culm_leaf_range: [0.15, 0.92], culm_leaf_angle: 44, leaf_arch: 42, culm_leaf_length: 260}
    inflorescence: {length: 290, node_count: 9, branches_per_node: 5, is_secund: true, nod: 50, branch_angle: 30, branch_droop: 55, spikelets_per_branch: 13, spikelet_size: 24, bare_share: 0.2}
    flower: {width_ratio: 0.28, floret_count: 4, base_color: "#85706a", callus_hair_length: 0.85, lemma_length: 0.7, lemma_width_ratio: 0.12, lower_glume_ratio: 0.55}
    fruit: {chaff_color: "#a8927c"}
  Poa alpina:
    habit: {height: 660, basal_leaf_length: 150, basal_leaf_count: 20, basal_spread: 50, leaf_arch: 20, has_bulbous_base: true, sheath_color: "#d5c8a0", culm_leaf_count: 2, culm_leaf_length: 80}
    leaf: {width: 11, ligule_length: 3.8, ligule_shape: rounded, sheath_base: fibrous}
    inflorescence: {length: 200, node_count: 5, branches_per_node: 2, branch_angle: 68, spikelet_size: 24, spikelets_per_branch: 4, pedicel_ratio: 0.2}
    flower: {width_ratio: 0.6, is_viviparous: true}
    fruit: {chaff_color: "#b09484"}
  Poa annua:
    habit: {height: 640, culm_count: 3, culm_spread: 0.8, is_geniculate: true, basal_leaf_length: 190, basal_spread: 50, culm_leaf_count: 2, culm_leaf_length: 120}
    leaf: {color: "#80ad52", width: 10, crimp: wrinkles, ligule_length: 3, ligule_shape: rounded}
    inflorescence: {length: 190, node_count: 5, branches_per_node: 1, branch_angle: 85, branch_ratio: 0.42, spikelet_size: 21, pedicel_ratio: 0.2}
    flower: {margin_pallor: 1, lower_glume_ratio: 0.75, glume_length: 0.42}
    fruit: {chaff_color: "#c8c48c"}
  Poa bulbosa:
    leaf: {width: 3.2, ligule_length: 3.2, ligule_shape: pointed, sheath_base: plain}
    habit: {has_bulbous_base: true, base_width: 26, sheath_color: "#b58a78", basal_leaf_length: 150, basal_leaf_count: 26, culm_leaf_length: 60, culm_count: 3, height: 720}
    inflorescence: {length: 140, node_count: 5, branch_angle: 35, spikelets_per_branch: 3}
    flower: {is_viviparous: true, base_color: "#8a7078"}
    views: {insets: [flower_detail, shoot_base]}
    fruit: {chaff_color: "#a88478"}
  Poa compressa:
    stem: {color: "#86a890", radius: 4.2}
    habit: {basal_leaf_count: 2, basal_leaf_length: 130, culm_count: 3, culm_leaf_count: 4, culm_leaf_length: 95, leaf_arch: 10}
    inflorescence: {length: 150, node_count: 6, branches_per_node: 2, branch_ratio: 0.24, spikelet_size: 18, bare_share: 0.1}
    flower: {floret_count: 6, bluntness: 0.5}
    views: {insets: [flower_detail, blade_section]}
    leaf: {ligule_length: 1}
  Poa nemoralis:
    stem: {radius: 2.5}
    leaf: {width: 5.5, tip: tapering, ligule_length: 0.25}
    habit: {culm_count: 3, basal_leaf_count: 4, basal_leaf_length: 150, culm_leaf_count: 4, culm_leaf_angle: 76, leaf_arch: 6, culm_leaf_length: 135, culm_leaf_range: [0.3, 0.88], node_color: "#443430"}
    inflorescence: {length: 230, node_count: 5, branch_angle: 38, nod: 26, spikelets_per_branch: 4, spikelet_size: 13}
    flower: {floret_count: 2, glume_length: 0.66, lemma_width_ratio: 0.3}
  Poa pratensis:
    habit: {basal_leaf_count: 12, culm_leaf_count: 2, culm_leaf_length: 110, leaf_arch: 40}
    inflorescence: {length: 250, node_count: 6, branches_per_node: 5, branch_angle: 72, spikelet_size: 17, pedicel_ratio: 0.25, nod: 2}
    leaf: {ligule_length: 1}
    flower: {callus_hair_length: 0.5}
    fruit: {chaff_color: "#c0a074"}
  Poa trivialis:
    leaf: {tip: tapering, ligule_length: 7, is_glossy: true}
    habit: {culm_leaf_length: 170, basal_leaf_length: 220}
    inflorescence: {length: 310, branches_per_node: 5, branch_angle: 64, spikelet_size: 11, pedicel_ratio: 0.3, branch_ratio: 0.36}
    flower: {floret_count: 3, callus_hair_length: 0.35, vein_count: 5, lemma_width_ratio: 0.32}
  Sesleria caerulea:
    leaf: {tip: hooded, margin_color: "#dfe8d0", has_double_groove: true, is_folded_in_bud: true, is_sheath_closed: true, ligule_length: 0.4, sheath_base: plain}
    habit: {culm_count: 4, basal_leaf_count: 24, basal_leaf_length: 260, leaf_arch: 35, culm_leaf_count: 1, culm_leaf_length: 42, dead_leaf_count: 6, height: 720}
    inflorescence: {length: 78, width: 32, outline: ovoid, spikelet_size: 21, anther_count: 10}
    flower: {width_ratio: 0.5, awn_length: 0.1, base_color: "#aab4b0", lemma_tooth_count: 4, margin_pallor: 0.7, lower_glume_ratio: 1, lemma_length: 0.75}
    tints: {blue: "#7482a5"}
    fruit: {has_hairy_apex: true, width_ratio: 0.45, chaff_color: "#c4bca0"}
  Setaria viridis:
    habit: {culm_count: 3, is_geniculate: true, basal_leaf_count: 3, basal_leaf_length: 170, culm_leaf_angle: 40, culm_leaf_length: 170, culm_arch: 14}
    inflorescence: {length: 165, width: 26, spikelet_size: 11, spikelet_angle: 62}
    flower: {width_ratio: 0.62, bluntness: 1, awn_length: 0, bristle_length: 2.8, lower_glume_ratio: 0.36, lemma_width_ratio: 0.58, vein_count: 3}
    leaf: {has_bearded_collar: true}
    fruit: {width_ratio: 0.7, color: "#c4bc8c", chaff_color: "#bdb474"}
  Stipa pennata aggr.:
    habit: {culm_count: 2, basal_leaf_length: 400, leaf_arch: 60, height: 620}
    inflorescence: {length: 150, node_count: 4, branches_per_node: 1, spikelets_per_branch: 1, spikelet_size: 42, branch_angle: 24}
    flower: {width_ratio: 0.13, lower_glume_ratio: 1, glume_awn_length: 0.6, callus_hair_length: 0.25}
    leaf: {ligule_shape: rounded, rib_count: 7}
    fruit: {hilum_length: 0.8, width_ratio: 0.12}
    views: {flower: [inflorescence, flower_detail]}
  Trisetum flavescens:
    habit: {basal_leaf_count: 8, basal_leaf_length: 220}
    inflorescence: {length: 280, branches_per_node: 5, branch_angle: 44, branch_ratio: 0.3, spikelets_per_branch: 6, spikelet_size: 15, bare_share: 0.25}
    flower: {glume_length: 0.75, base_color: "#c2b85e", lower_glume_ratio: 0.62, lemma_tooth_count: 2, awn_origin: 0.6, callus_hair_length: 0.18, margin_pallor: 0.7}
    leaf: {ligule_length: 1.3}
    fruit: {chaff_color: "#d2a840", width_ratio: 0.24}
