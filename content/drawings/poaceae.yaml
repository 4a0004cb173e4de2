family:
  stem: {color: "#93ab62", radius: 3.4}
genera:
  Agrostis:
    flower: {width_ratio: 0.32}
  Alopecurus:
    flower: {width_ratio: 0.42, is_hairy: true, anther_color: "#c9803f"}
  Brachypodium:
    habit: {has_hairy_nodes: true}
    flower: {floret_count: 11, width_ratio: 0.13, glume_length: 0.24}
  Bromus:
    flower: {floret_count: 7}
  Calamagrostis:
    flower: {width_ratio: 0.24, has_callus_hairs: true}
  Festuca:
    inflorescence: {branches_per_node: 2}
  Glyceria:
    leaf: {has_hooded_tip: true}
    flower: {bluntness: 0.9, glume_length: 0.2}
  Holcus:
    flower: {floret_count: 2, width_ratio: 0.46, is_hairy: true}
  Lolium:
    habit: {culm_count: 3, sheath_color: "#b06a6a"}
    flower: {glume_count: 1, floret_count: 8, width_ratio: 0.32}
    views: {insets: [spike_detail, leaf_sheath]}
  Melica:
    habit: {basal_leaf_count: 2, culm_leaf_count: 4, culm_leaf_angle: 35, sheath_color: "#96626e"}
    tints: {purple: "#7b4660"}
    flower: {width_ratio: 0.55, bluntness: 0.8, glume_length: 0.85, base_color: "#7d5560"}
  Phleum:
    flower: {width_ratio: 0.42, bluntness: 0.9, awn_length: 0, is_hairy: true, anther_color: "#a98bb5"}
  Poa:
    leaf: {has_hooded_tip: true}
    flower: {width_ratio: 0.48, floret_count: 4, glume_length: 0.5}
species:
  Agrostis capillaris:
    tints: {purple: "#8a5670"}
    habit: {basal_leaf_length: 220, culm_leaf_length: 150}
    inflorescence: {branches_per_node: 5, branch_angle: 70, spikelet_size: 8, pedicel_ratio: 1.7, spikelets_per_branch: 8, branch_ratio: 0.34, nod: 2}
  Agrostis stolonifera:
    habit: {basal_leaf_length: 170, culm_leaf_length: 140, culm_count: 3}
    inflorescence: {branches_per_node: 5, node_count: 8, spikelet_size: 9, branch_ratio: 0.24, branch_angle: 28, bare_share: 0.1, pedicel_ratio: 0.5}
  Alopecurus geniculatus:
    habit: {culm_count: 3, height: 640, basal_leaf_count: 3, basal_leaf_length: 150, culm_leaf_length: 130, culm_leaf_angle: 45}
    inflorescence: {length: 125, width: 17, spikelet_size: 10, anther_count: 34}
    flower: {awn_length: 0.7}
  Alopecurus myosuroides:
    habit: {culm_count: 3, basal_leaf_count: 5, basal_leaf_length: 210}
    inflorescence: {length: 260, width: 15, outline: tapering, spikelet_size: 16, spikelet_angle: 18}
  Alopecurus pratensis:
    inflorescence: {length: 185, width: 28, spikelet_size: 16, spikelet_angle: 28, anther_count: 44}
    flower: {awn_length: 1.1}
  Anthoxanthum odoratum:
    tints: {green: "#c2bd62"}
    habit: {culm_count: 3, basal_leaf_length: 190, culm_leaf_count: 2, culm_leaf_length: 95, culm_leaf_range: [0.25, 0.55]}
    inflorescence: {length: 135, width: 32, outline: tapering, spikelet_size: 28, spikelet_angle: 42, anther_count: 14}
    flower: {width_ratio: 0.22, anther_color: "#b79ab5", stamen_count: 2}
  Apera spica-venti:
    habit: {culm_count: 1, basal_leaf_count: 4}
    inflorescence: {length: 410, node_count: 9, branches_per_node: 5, spikelet_size: 8, spikelets_per_branch: 10, pedicel_ratio: 1, nod: 22, branch_angle: 48}
    flower: {awn_length: 3, width_ratio: 0.28}
  Arrhenatherum elatius:
    tints: {green: "#c9cca4"}
    habit: {basal_leaf_count: 7}
    inflorescence: {branch_angle: 34, branch_ratio: 0.27, branches_per_node: 4, spikelets_per_branch: 3, spikelet_size: 23, nod: 24, node_count: 8}
    flower: {floret_count: 2, awn_count: 1, width_ratio: 0.3}
  Avena fatua:
    habit: {culm_count: 1, basal_leaf_count: 3, culm_leaf_length: 270}
    inflorescence: {length: 400, node_count: 5, branch_angle: 66, spikelet_size: 56, has_pendent_spikelets: true, pedicel_ratio: 0.55, branch_ratio: 0.36, branch_droop: 25}
    flower: {width_ratio: 0.4, glume_length: 1.08, awn_count: 2, awn_length: 1.15, is_hairy: true}
  Avenella flexuosa:
    stem: {color: "#a8806a", radius: 2.6}
    tints: {brown: "#b08c80"}
    leaf: {color: "#4f8044"}
    habit: {culm_count: 2, leaf_arch: 85}
    inflorescence: {length: 290, node_count: 5, branches_per_node: 2, spikelets_per_branch: 5, spikelet_size: 16, pedicel_ratio: 1.5, bare_share: 0.55, branch_droop: -30, branch_angle: 72, is_wavy: true}
    flower: {floret_count: 2, awn_length: 0.6, base_color: "#b5a08a"}
  Brachypodium pinnatum aggr.:
    leaf: {color: "#93b04e"}
    habit: {leaf_arch: 20}
    inflorescence: {spikelet_count: 8, spikelet_size: 82, spikelet_angle: 25, pedicel_ratio: 0.04}
    flower: {awn_length: 0.08}
  Brachypodium sylvaticum:
    habit: {leaf_arch: 125, culm_arch: 16, culm_count: 1}
    inflorescence: {spikelet_count: 7, spikelet_size: 76, spikelet_angle: 14, nod: 85, length: 320, pedicel_ratio: 0.04}
    flower: {awn_length: 0.42}
  Briza media:
    habit: {basal_leaf_length: 200, culm_leaf_count: 2, culm_leaf_length: 120, culm_count: 1}
    inflorescence: {length: 360, node_count: 6, branches_per_node: 2, branch_angle: 68, spikelets_per_branch: 3, spikelet_size: 27, pedicel_ratio: 1.4, has_pendent_spikelets: true}
    flower: {width_ratio: 1.05, bluntness: 1, floret_count: 7, glume_length: 0.52}
    tints: {purple: "#96608c"}
  Bromus erectus:
    leaf: {width: 5}
    habit: {basal_leaf_count: 24, culm_leaf_count: 2, leaf_arch: 40}
    inflorescence: {node_count: 5, spikelet_size: 56, spikelets_per_branch: 1, branch_angle: 20, nod: 2}
    flower: {width_ratio: 0.17, awn_length: 0.14, anther_color: "#e39a3a"}
  Bromus hordeaceus:
    habit: {basal_leaf_count: 4, basal_leaf_length: 190, culm_count: 3}
    inflorescence: {length: 180, node_count: 4, spikelet_size: 46, spikelets_per_branch: 1, branch_angle: 30}
    flower: {width_ratio: 0.36, bluntness: 0.7, is_hairy: true, awn_length: 0.3}
  Bromus inermis:
    habit: {culm_leaf_count: 5, basal_leaf_count: 3, leaf_arch: 40}
    inflorescence: {length: 290, node_count: 5, branches_per_node: 5, branch_angle: 42, branch_ratio: 0.3, spikelet_size: 50, pedicel_ratio: 0.2}
    flower: {width_ratio: 0.16, bluntness: 0.4}
  Bromus sterilis:
    habit: {basal_leaf_count: 4, culm_count: 1}
    inflorescence: {length: 370, node_count: 5, branch_angle: 56, branch_droop: 88, branch_ratio: 0.46, spikelets_per_branch: 1, spikelet_size: 54, nod: 45, pedicel_ratio: 0.2}
    flower: {awn_length: 0.95, width_ratio: 0.24, floret_count: 6}
  Bromus tectorum:
    tints: {green: "#bcb890"}
    habit: {basal_leaf_count: 5, basal_leaf_length: 200, culm_leaf_length: 150, culm_count: 1}
    inflorescence: {length: 320, node_count: 6, is_secund: true, nod: 105, branch_angle: 35, branch_droop: 80, branch_ratio: 0.36, spikelets_per_branch: 4, spikelet_size: 34, pedicel_ratio: 0.3}
    flower: {awn_length: 0.8, is_hairy: true}
  Calamagrostis epigejos:
    tints: {purple: "#9a7480"}
    habit: {basal_leaf_length: 430, basal_leaf_count: 10}
    inflorescence: {length: 310, node_count: 9, branches_per_node: 3, branch_angle: 22, branch_ratio: 0.26, spikelet_size: 17, spikelets_per_branch: 18, nod: 0}
    flower: {base_color: "#a3967a"}
  Calamagrostis varia:
    tints: {green: "#c9c28c"}
    inflorescence: {length: 290, node_count: 9, branches_per_node: 4, spikelets_per_branch: 8, spikelet_size: 14, branch_ratio: 0.22, nod: 18}
    flower: {awn_length: 0.7, awn_count: 1}
  Cynosurus cristatus:
    habit: {culm_count: 3, basal_leaf_length: 180, culm_leaf_length: 110}
    inflorescence: {length: 190, width: 20, is_secund: true, spikelet_size: 19, spikelet_angle: 62}
    flower: {floret_count: 9, width_ratio: 0.6, glume_count: 0, awn_length: 0.08, anther_color: "#a98bb5"}
    views: {insets: [inflorescence, flower_detail]}
  Dactylis glomerata:
    leaf: {color: "#7aa07a"}
    inflorescence: {node_count: 7, branches_per_node: 1, branch_angle: 42, branch_ratio: 0.36, bare_share: 0.45, spikelets_per_branch: 22, spikelet_size: 27, length: 215, pedicel_ratio: 0.3}
    flower: {floret_count: 4, awn_length: 0.1, glume_length: 0.6}
  Danthonia decumbens:
    habit: {culm_count: 4, culm_spread: 1.8, height: 640, basal_leaf_length: 190, culm_leaf_length: 120, leaf_arch: 25}
    inflorescence: {length: 130, node_count: 5, branches_per_node: 1, spikelets_per_branch: 1, spikelet_size: 32, branch_ratio: 0.2}
    flower: {width_ratio: 0.42, bluntness: 0.7, floret_count: 4}
  Deschampsia cespitosa:
    tints: {green: "#c4c0a0"}
    leaf: {color: "#4a7a48", width: 6}
    habit: {basal_leaf_count: 46, base_width: 34, culm_count: 1, culm_leaf_count: 2, dead_leaf_count: 7}
    inflorescence: {length: 400, node_count: 8, branches_per_node: 5, branch_angle: 70, spikelet_size: 12, spikelets_per_branch: 10, branch_droop: 25, branch_ratio: 0.44}
    flower: {floret_count: 2}
  Echinochloa crus-galli:
    stem: {radius: 5}
    leaf: {midrib_color: "#e3ead0"}
    habit: {basal_leaf_count: 2, is_geniculate: true, sheath_color: "#a8605e", culm_leaf_angle: 40}
    inflorescence: {length: 230, node_count: 9, branches_per_node: 1, branch_angle: 42, branch_ratio: 0.42, bare_share: 0.04, spikelet_size: 13, spikelets_per_branch: 30}
    flower: {width_ratio: 0.6, bluntness: 0.6, is_hairy: true, awn_length: 0.9}
  Elymus repens:
    views: {insets: [spike_detail, leaf_sheath]}
    habit: {basal_leaf_count: 3, culm_leaf_count: 4}
    inflorescence: {length: 260, spikelet_count: 19, spikelet_size: 40, spikelet_angle: 13, is_broadside: true, nod: 1}
    flower: {floret_count: 5, width_ratio: 0.4, glume_length: 0.7}
  Festuca arundinacea:
    stem: {radius: 4.2}
    leaf: {color: "#56854c"}
    habit: {basal_leaf_count: 22, base_width: 26, basal_leaf_length: 430, leaf_arch: 40}
    inflorescence: {length: 340, nod: 36, spikelets_per_branch: 7, spikelet_size: 27, branch_angle: 38, pedicel_ratio: 0.2, bare_share: 0.3}
  Festuca gigantea:
    habit: {basal_leaf_count: 7, leaf_arch: 120, culm_count: 1, culm_leaf_length: 290, sheath_color: "#8f5a62"}
    inflorescence: {length: 400, nod: 55, node_count: 6, branch_droop: 55, spikelets_per_branch: 6, spikelet_size: 26, pedicel_ratio: 0.3}
    flower: {awn_length: 1.3, floret_count: 5}
  Festuca ovina aggr.:
    stem: {radius: 2.4}
    habit: {basal_leaf_count: 90, basal_leaf_length: 210, basal_spread: 42, culm_count: 4}
    inflorescence: {length: 150, node_count: 6, branches_per_node: 1, spikelets_per_branch: 4, branch_ratio: 0.32}
    flower: {floret_count: 5, awn_length: 0.14}
  Festuca pratensis:
    inflorescence: {length: 300, is_secund: true, branch_angle: 30, branch_ratio: 0.28, spikelets_per_branch: 3, spikelet_size: 33, pedicel_ratio: 0.2, nod: 22}
    flower: {floret_count: 8, glume_length: 0.28}
  Festuca rubra:
    stem: {radius: 2.7}
    tints: {green: "#b0ab80"}
    habit: {basal_leaf_count: 32, basal_leaf_length: 320, leaf_arch: 55, sheath_color: "#a55f4c", culm_count: 2, culm_leaf_count: 2}
    inflorescence: {length: 230, node_count: 6, branch_angle: 38, branch_ratio: 0.34, spikelets_per_branch: 4, spikelet_size: 25, pedicel_ratio: 0.25}
    flower: {awn_length: 0.16, width_ratio: 0.3}
  Festuca valesiaca:
    stem: {radius: 2.3, color: "#9ab8a4"}
    leaf: {color: "#8db2a8", width: 1.7}
    tints: {green: "#b4c8ac"}
    habit: {basal_leaf_count: 110, basal_leaf_length: 280, basal_spread: 36, culm_count: 4, sheath_color: "#d2c59a"}
    inflorescence: {length: 170, branches_per_node: 1, spikelet_size: 17, branch_angle: 15}
    flower: {floret_count: 4, base_color: "#9ab8a0"}
  Glyceria fluitans:
    habit: {leaf_arch: 95, basal_spread: 55}
    inflorescence: {length: 400, branches_per_node: 2, is_secund: true, branch_angle: 30, branch_ratio: 0.16, spikelet_size: 54, spikelets_per_branch: 2, pedicel_ratio: 0.1}
    flower: {floret_count: 12, width_ratio: 0.12}
  Glyceria maxima:
    stem: {radius: 6}
    habit: {culm_count: 1, culm_leaf_count: 5, culm_leaf_length: 300, leaf_arch: 18, basal_leaf_count: 4, basal_leaf_length: 420}
    inflorescence: {length: 340, node_count: 8, branches_per_node: 6, branch_angle: 48, spikelets_per_branch: 9, spikelet_size: 17, bare_share: 0.25}
    flower: {width_ratio: 0.34}
  Helictotrichon pubescens:
    tints: {green: "#cbcbb2"}
    habit: {culm_leaf_count: 2, culm_leaf_length: 120}
    inflorescence: {length: 270, node_count: 6, branch_angle: 27, branch_ratio: 0.22, spikelet_size: 36, pedicel_ratio: 0.25}
    flower: {width_ratio: 0.3, has_callus_hairs: true, base_color: "#a39a8c"}
  Holcus lanatus:
    stem: {color: "#a5b78e"}
    habit: {basal_leaf_length: 230, sheath_color: "#c592a0", culm_leaf_length: 160}
    inflorescence: {length: 240, branches_per_node: 4, branch_angle: 44, branch_ratio: 0.32, spikelets_per_branch: 11, spikelet_size: 14, bare_share: 0.15, pedicel_ratio: 0.4}
    flower: {base_color: "#cfc8b4"}
  Holcus mollis:
    tints: {green: "#d2d4aa"}
    habit: {has_hairy_nodes: true, basal_leaf_count: 3, culm_leaf_count: 4, culm_leaf_length: 160}
    inflorescence: {length: 220, branch_angle: 32, branch_ratio: 0.3, spikelets_per_branch: 7, spikelet_size: 16, bare_share: 0.2, pedicel_ratio: 0.4}
    flower: {awn_count: 1, awn_length: 0.7}
  Hordeum murinum:
    habit: {culm_count: 3, is_geniculate: true, basal_leaf_count: 5, basal_leaf_length: 190, culm_leaf_range: [0.3, 0.92], culm_leaf_length: 150, height: 700}
    inflorescence: {length: 185, spikelet_count: 30, spikelet_size: 34, spikelet_angle: 21, nod: 16}
    flower: {floret_count: 3, awn_length: 2.2, glume_awn_length: 1.4}
  Lolium multiflorum:
    inflorescence: {length: 380, spikelet_count: 19, spikelet_size: 40, spikelet_angle: 30, nod: 22}
    flower: {floret_count: 12, awn_length: 0.36, glume_length: 0.36}
  Lolium perenne:
    leaf: {color: "#4f8544"}
    habit: {basal_leaf_count: 22, basal_leaf_length: 240}
    inflorescence: {length: 310, spikelet_count: 14, spikelet_size: 38, spikelet_angle: 19}
    flower: {glume_length: 0.68}
  Melica nutans:
    inflorescence: {length: 270, spikelet_count: 9, spikelet_size: 27, is_secund: true, has_pendent_spikelets: true, pedicel_ratio: 0.8, nod: 48}
    flower: {floret_count: 3}
  Melica uniflora:
    inflorescence: {node_count: 4, branches_per_node: 1, spikelets_per_branch: 3, spikelet_size: 22, pedicel_ratio: 1, bare_share: 0.55, branch_angle: 50, branch_droop: -15}
  Milium effusum:
    habit: {culm_count: 1, basal_leaf_count: 4, culm_leaf_count: 4, leaf_arch: 110, culm_leaf_length: 250}
    inflorescence: {length: 390, node_count: 6, branches_per_node: 5, branch_angle: 96, branch_droop: 28, bare_share: 0.55, spikelets_per_branch: 6, pedicel_ratio: 0.9, branch_ratio: 0.38}
    flower: {width_ratio: 0.52, bluntness: 0.7}
  Molinia caerulea:
    tints: {purple: "#5c4a7c"}
    habit: {culm_count: 3, culm_spread: 0.7, culm_leaf_count: 0, basal_leaf_count: 22, basal_leaf_length: 390, leaf_arch: 35, has_bulbous_base: true, sheath_color: "#d5c898", dead_leaf_count: 5}
    inflorescence: {length: 300, node_count: 8, branches_per_node: 2, branch_angle: 14, branch_ratio: 0.24, spikelet_size: 17, nod: 1}
    flower: {width_ratio: 0.28, base_color: "#6d7080", anther_color: "#6a3f7c"}
  Nardus stricta:
    stem: {radius: 2.4}
    tints: {purple: "#5f4f70"}
    habit: {culm_count: 5, height: 700, basal_leaf_count: 80, basal_spread: 46, leaf_arch: 12, base_width: 34, dead_leaf_count: 26, sheath_color: "#dccfa0", culm_leaf_count: 0}
    inflorescence: {length: 210, spikelet_count: 16, spikelet_size: 34, is_secund: true, spikelet_angle: 42}
    flower: {width_ratio: 0.13, glume_count: 0, base_color: "#707a78"}
    leaf: {color: "#86a575"}
  Phalaris arundinacea:
    stem: {radius: 5}
    tints: {green: "#ccc8a0"}
    habit: {basal_leaf_count: 2, culm_leaf_count: 5, culm_leaf_angle: 38, leaf_arch: 30, culm_leaf_length: 230}
    inflorescence: {length: 230, spikelet_size: 15, branch_ratio: 0.27, branch_angle: 27, spikelets_per_branch: 22, bare_share: 0.25}
  Phleum alpinum aggr.:
    tints: {purple: "#65486c"}
    habit: {height: 700, basal_leaf_length: 190, culm_leaf_length: 120, culm_count: 3}
    inflorescence: {length: 100, width: 38, spikelet_angle: 62, spikelet_size: 14}
    flower: {glume_awn_length: 0.7, base_color: "#77806c"}
  Phleum pratense aggr.:
    habit: {has_bulbous_base: true, base_width: 8}
    inflorescence: {length: 260, width: 22, spikelet_angle: 68, spikelet_size: 11, anther_count: 36}
    flower: {glume_awn_length: 0.3}
  Phragmites australis:
    stem: {radius: 6}
    tints: {brown: "#7d5a56"}
    leaf: {width: 25}
    habit: {culm_count: 1, basal_leaf_count: 0, dead_leaf_count: 0, culm_leaf_count: 7, culm_leaf_range: [0.15, 0.92], culm_leaf_angle: 44, leaf_arch: 42, culm_leaf_length: 260}
    inflorescence: {length: 290, node_count: 9, branches_per_node: 5, is_secund: true, nod: 50, branch_angle: 30, branch_droop: 55, spikelets_per_branch: 13, spikelet_size: 24, bare_share: 0.2}
    flower: {width_ratio: 0.2, floret_count: 4, has_callus_hairs: true, base_color: "#85706a"}
  Poa alpina:
    habit: {height: 660, basal_leaf_length: 150, basal_leaf_count: 20, basal_spread: 50, leaf_arch: 20, has_bulbous_base: true, sheath_color: "#d5c8a0", culm_leaf_count: 2, culm_leaf_length: 80}
    leaf: {width: 11}
    inflorescence: {length: 200, node_count: 5, branches_per_node: 2, branch_angle: 68, spikelet_size: 24, spikelets_per_branch: 4, pedicel_ratio: 0.2}
    flower: {width_ratio: 0.6, is_viviparous: true}
  Poa annua:
    habit: {height: 640, culm_count: 3, culm_spread: 0.8, is_geniculate: true, basal_leaf_length: 190, basal_spread: 50, culm_leaf_count: 2, culm_leaf_length: 120}
    leaf: {color: "#80ad52", width: 10}
    inflorescence: {length: 190, node_count: 5, branches_per_node: 1, branch_angle: 85, branch_ratio: 0.42, spikelet_size: 21, pedicel_ratio: 0.2}
  Poa bulbosa:
    leaf: {width: 3.2}
    habit: {has_bulbous_base: true, base_width: 26, sheath_color: "#b58a78", basal_leaf_length: 150, basal_leaf_count: 26, culm_leaf_length: 60, culm_count: 3, height: 720}
    inflorescence: {length: 140, node_count: 5, branch_angle: 35, spikelets_per_branch: 3}
    flower: {is_viviparous: true, base_color: "#8a7078"}
    views: {insets: [flower_detail, shoot_base]}
  Poa compressa:
    stem: {color: "#86a890", radius: 4.2}
    habit: {basal_leaf_count: 2, basal_leaf_length: 130, culm_count: 3, culm_leaf_count: 4, culm_leaf_length: 95, leaf_arch: 10}
    inflorescence: {length: 150, node_count: 6, branches_per_node: 2, branch_ratio: 0.24, spikelet_size: 18, bare_share: 0.1}
    flower: {floret_count: 6}
    views: {insets: [flower_detail, blade_section]}
  Poa nemoralis:
    stem: {radius: 2.5}
    leaf: {width: 5.5, has_hooded_tip: false}
    habit: {culm_count: 3, basal_leaf_count: 4, basal_leaf_length: 150, culm_leaf_count: 4, culm_leaf_angle: 76, leaf_arch: 6, culm_leaf_length: 135, culm_leaf_range: [0.3, 0.88]}
    inflorescence: {length: 230, node_count: 5, branch_angle: 38, nod: 26, spikelets_per_branch: 4, spikelet_size: 13}
    flower: {floret_count: 2}
  Poa pratensis:
    habit: {basal_leaf_count: 12, culm_leaf_count: 2, culm_leaf_length: 110, leaf_arch: 40}
    inflorescence: {length: 250, node_count: 6, branches_per_node: 5, branch_angle: 72, spikelet_size: 17, pedicel_ratio: 0.25, nod: 2}
  Poa trivialis:
    leaf: {has_hooded_tip: false}
    habit: {culm_leaf_length: 170, basal_leaf_length: 220}
    inflorescence: {length: 310, branches_per_node: 5, branch_angle: 64, spikelet_size: 11, pedicel_ratio: 0.3, branch_ratio: 0.36}
    flower: {floret_count: 3}
  Sesleria caerulea:
    leaf: {has_hooded_tip: true}
    habit: {culm_count: 4, basal_leaf_count: 24, basal_leaf_length: 260, leaf_arch: 35, culm_leaf_count: 1, culm_leaf_length: 42, dead_leaf_count: 6, height: 720}
    inflorescence: {length: 78, width: 32, outline: ovoid, spikelet_size: 21, anther_count: 10}
    flower: {width_ratio: 0.5, awn_length: 0.1, base_color: "#aab4b0"}
    tints: {blue: "#7482a5"}
  Setaria viridis:
    habit: {culm_count: 3, is_geniculate: true, basal_leaf_count: 3, basal_leaf_length: 170, culm_leaf_angle: 40, culm_leaf_length: 170, culm_arch: 14}
    inflorescence: {length: 165, width: 26, spikelet_size: 11, spikelet_angle: 62}
    flower: {width_ratio: 0.62, bluntness: 1, awn_length: 0, glume_awn_length: 0, bristle_length: 2.8}
  Stipa pennata aggr.:
    habit: {culm_count: 2, basal_leaf_length: 400, leaf_arch: 60, height: 620}
    inflorescence: {length: 150, node_count: 4, branches_per_node: 1, spikelets_per_branch: 1, spikelet_size: 42, branch_angle: 24}
    flower: {width_ratio: 0.13}
  Trisetum flavescens:
    habit: {basal_leaf_count: 8, basal_leaf_length: 220}
    inflorescence: {length: 280, branches_per_node: 5, branch_angle: 44, branch_ratio: 0.3, spikelets_per_branch: 6, spikelet_size: 15, bare_share: 0.25}
    flower: {glume_length: 0.75, base_color: "#c2b85e"}
