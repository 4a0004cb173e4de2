family:
  stem: {color: "#86a55c", radius: 3.6}
  views: {insets: [flower_detail, inflorescence]}
genera:
  Carex:
    views: {insets: [female_spike, flower_detail]}
  Eriophorum:
    habit: {culm_count: 3, culm_leaf_length: 90, leaf_arch: 25, height: 740}
    views: {insets: [sessile_fruit, leaf_sheath]}
species:
  Carex acuta:
    habit: {basal_leaf_length: 520, basal_leaf_count: 10, leaf_arch: 95, basal_spread: 16, culm_count: 1, culm_angularity: 1, sheath_color: "#96704c"}
    inflorescence: {length: 350, male_count: 3, male_length: 105, spike_length: 140, spike_width: 15, bract_length: 420, droop: 35, peduncle_length: 26, glume_ratio: 1, nod: 24}
    leaf: {section: pleated}
  Carex acutiformis:
    leaf: {width: 16, section: pleated, sheath_base: netted}
    habit: {basal_leaf_length: 540, basal_leaf_count: 10, basal_spread: 16, culm_count: 1, sheath_color: "#9a5a48", culm_angularity: 1}
    inflorescence: {male_count: 3, male_width: 17, spike_length: 108, spike_width: 22, bract_length: 300, glume_ratio: 0.95}
    fruit: {color: "#93a57a", vein_count: 12, beak_ratio: 0.18}
    flower: {awn_length: 0.12}
  Carex atrata:
    habit: {basal_leaf_length: 260, leaf_arch: 40, sheath_color: "#5f4038", culm_count: 3}
    inflorescence: {length: 120, male_count: 0, spike_count: 4, spike_range: [0, 1], spike_length: 60, spike_width: 27, peduncle_length: 48, droop: 105, nod: 50, glume_ratio: 1.1, bract_length: 110, bract_count: 1}
    fruit: {color: "#8a7a48"}
  Carex brizoides:
    views: {insets: [inflorescence, flower_detail]}
    stem: {radius: 2.4}
    leaf: {width: 5}
    habit: {basal_leaf_length: 600, basal_leaf_count: 14, leaf_arch: 135, basal_spread: 12, culm_count: 3, culm_arch: 26}
    inflorescence: {length: 105, spike_width: 14, spike_length: 40, spike_angle: 40, droop: 90, flower_angle: 20}
    fruit: {color: "#c5cc8c", width_ratio: 0.3, wing_width: 0.04}
  Carex caryophyllea:
    views: {insets: [inflorescence, flower_detail]}
    habit: {height: 620, basal_leaf_length: 190, basal_leaf_count: 14, basal_spread: 45, culm_count: 3, culm_leaf_count: 0, culm_angularity: 0.2, sheath_color: "#8a6a48"}
    inflorescence: {length: 135, male_length: 66, male_width: 18, spike_count: 2, spike_length: 46, spike_range: [0.1, 0.75], peduncle_length: 3, bract_length: 45, flower_count: 22}
    fruit: {color: "#a5a558"}
    leaf: {sheath_base: fibrous}
    flower: {awn_length: 0.12}
  Carex curvula:
    views: {insets: [inflorescence, flower_detail]}
    leaf: {color: "#b0a555", width: 3, section: channelled, sheath_base: fibrous}
    habit: {height: 600, is_curled: true, leaf_arch: 200, basal_leaf_length: 330, culm_arch: 38, culm_count: 4, culm_leaf_count: 0, dead_leaf_count: 24, base_width: 34, culm_angularity: 0.2}
    inflorescence: {length: 80, spike_angle: 16, glume_ratio: 1.1, flower_angle: 22, spike_width: 25, flower_count: 9}
    fruit: {color: "#9a7a48"}
  Carex davalliana:
    stem: {radius: 2.3}
    habit: {culm_count: 6, culm_leaf_count: 0, sheath_color: "#6a4a38", height: 700}
    inflorescence: {length: 85, spike_length: 82, spike_width: 30, flower_count: 16, flower_angle: 118, glume_ratio: 0.5}
    fruit: {color: "#8a6238", width_ratio: 0.26, beak_curve: 22}
  Carex digitata:
    views: {insets: [inflorescence, flower_detail]}
    habit: {height: 640, culm_count: 4, culm_spread: 1.4, culm_leaf_count: 0, basal_leaf_length: 290, basal_spread: 48, sheath_color: "#9c3f3a"}
    inflorescence: {length: 125, male_length: 48, male_width: 8, spike_length: 92, spike_width: 17, flower_count: 8, spike_range: [0, 0.8], peduncle_length: 34, spike_angle: 24, bract_count: 0, flower_angle: 24, glume_ratio: 0.95}
    fruit: {width_ratio: 0.42}
    flower: {margin_pallor: 0.9, bluntness: 0.8}
  Carex disticha:
    views: {insets: [inflorescence, flower_detail]}
    habit: {culm_leaf_count: 3, leaf_arch: 30, culm_leaf_length: 250, basal_leaf_count: 4}
    inflorescence: {length: 180, spike_count: 16, spike_length: 38, spike_width: 19, upper_spike_scale: 0.6, spike_angle: 28, glume_ratio: 1, flower_count: 12, flower_angle: 24}
    fruit: {color: "#ad8a52", vein_count: 10, wing_width: 0.04}
  Carex echinata:
    views: {insets: [inflorescence, flower_detail]}
    stem: {radius: 2.6}
    habit: {culm_count: 4, basal_leaf_count: 26, leaf_arch: 30, height: 700, culm_angularity: 0.2, sheath_color: "#cdbd8c"}
    inflorescence: {length: 115, spike_count: 4, spike_length: 22, spike_width: 30, flower_count: 10, flower_angle: 115, glume_ratio: 0.5, spike_angle: 20}
    leaf: {section: channelled}
  Carex elata:
    habit: {basal_leaf_count: 44, basal_leaf_length: 520, base_width: 50, basal_spread: 16, leaf_arch: 30, dead_leaf_count: 22, sheath_color: "#c2a45e", culm_angularity: 1}
    inflorescence: {length: 270, male_count: 2, spike_count: 2, spike_length: 100, spike_width: 18, peduncle_length: 2, spike_angle: 12, bract_length: 85, bract_count: 1}
    fruit: {color: "#96b584", vein_count: 8}
    leaf: {section: pleated, sheath_base: netted}
    flower: {bluntness: 0.8}
  Carex ferruginea:
    stem: {radius: 2.4}
    habit: {basal_leaf_count: 30, basal_leaf_length: 470, leaf_arch: 125, culm_arch: 18, sheath_color: "#9c4632"}
    inflorescence: {spike_length: 72, spike_width: 16, male_width: 9, glume_ratio: 1, bract_length: 110}
    fruit: {color: "#8a7a44"}
  Carex firma:
    leaf: {width: 11, color: "#5a8a48", is_glossy: true}
    habit: {height: 560, basal_leaf_count: 56, basal_leaf_length: 125, basal_spread: 78, base_width: 85, leaf_arch: 8, culm_count: 4, culm_leaf_count: 0, dead_leaf_count: 14, culm_angularity: 0.2, sheath_color: "#8a6a48"}
    inflorescence: {length: 125, male_length: 44, male_width: 14, spike_count: 2, spike_length: 38, flower_count: 9, bract_length: 30}
    fruit: {color: "#a08a4c"}
  Carex flacca:
    habit: {leaf_arch: 55, sheath_color: "#946048", culm_angularity: 0.2}
    inflorescence: {length: 280, male_count: 2, spike_length: 88, spike_width: 17, peduncle_length: 66, droop: 100, bract_length: 230, flower_count: 66}
    fruit: {color: "#969a62", width_ratio: 0.66, beak_ratio: 0.04}
  Carex flava:
    leaf: {color: "#93b04e"}
    habit: {culm_count: 3, leaf_arch: 35, height: 720, sheath_color: "#cdbd8c"}
    inflorescence: {length: 115, male_length: 58, spike_range: [0.1, 0.85], spike_length: 32, spike_width: 32, flower_count: 36, flower_angle: 120, spike_angle: 62, peduncle_length: 15, glume_ratio: 0, bract_length: 170, bract_angle: 98}
    fruit: {color: "#cfc44e", beak_curve: 38, beak_ratio: 0.42, vein_count: 10}
  Carex hirta:
    habit: {culm_leaf_count: 3, leaf_arch: 40, culm_count: 2, culm_angularity: 0.2, sheath_color: "#a5745a"}
    inflorescence: {length: 370, male_count: 2, male_length: 62, spike_range: [0, 0.56], spike_length: 74, spike_width: 28, bract_length: 270, bract_count: 3, flower_count: 28, glume_ratio: 0.5}
    fruit: {color: "#b0bd7c", vein_count: 12}
    leaf: {has_hairy_sheath: true}
    flower: {awn_length: 0.35}
  Carex leporina:
    views: {insets: [inflorescence, flower_detail]}
    habit: {culm_count: 4, basal_leaf_length: 280, leaf_arch: 35, has_hollow_culm: true}
    inflorescence: {length: 92, spike_count: 5, spike_length: 44, spike_width: 26, flower_count: 26, flower_angle: 26, glume_ratio: 1}
    fruit: {color: "#bca56c", width_ratio: 0.45, wing_width: 0.09, vein_count: 8}
    leaf: {sheath_base: fibrous}
  Carex muricata aggr.:
    views: {insets: [inflorescence, flower_detail]}
    habit: {culm_count: 4, leaf_arch: 50}
    inflorescence: {length: 125, spike_count: 7, spike_length: 27, spike_width: 26, flower_count: 10, flower_angle: 74, spike_angle: 48, glume_ratio: 0.65}
  Carex nigra:
    leaf: {width: 6}
    habit: {leaf_arch: 25, basal_leaf_count: 12, basal_leaf_length: 400, culm_count: 3, height: 730, culm_angularity: 1, sheath_color: "#96704c"}
    inflorescence: {length: 200, spike_length: 66, spike_width: 19, flower_count: 44, peduncle_length: 2, spike_angle: 14, bract_length: 170, bract_count: 1, glume_ratio: 0.8}
    fruit: {color: "#9cc06c", width_ratio: 0.66}
    flower: {bluntness: 0.8}
  Carex pallescens:
    habit: {culm_count: 3, leaf_arch: 40, culm_angularity: 1, sheath_color: "#a5745a"}
    inflorescence: {length: 140, male_length: 50, male_width: 8, spike_length: 54, spike_width: 21, flower_count: 40, peduncle_length: 38, droop: 35, bract_length: 200, glume_ratio: 0.4}
    fruit: {color: "#a9c870", beak_ratio: 0}
    leaf: {has_hairy_sheath: true}
    flower: {awn_length: 0.12}
  Carex panicea:
    habit: {basal_leaf_length: 260, leaf_arch: 35, basal_leaf_count: 10, height: 730, culm_angularity: 0.2}
    inflorescence: {length: 260, spike_count: 2, spike_range: [0, 0.55], spike_length: 74, spike_width: 24, flower_count: 12, flower_angle: 48, peduncle_length: 32, spike_angle: 13, bract_length: 100, glume_ratio: 0.6}
    fruit: {color: "#b5bd6c", width_ratio: 0.72}
  Carex paniculata:
    habit: {basal_leaf_count: 40, basal_leaf_length: 520, base_width: 52, basal_spread: 18, dead_leaf_count: 20, sheath_color: "#5c4030", culm_angularity: 1}
    inflorescence: {length: 230, spike_count: 11, spike_length: 78, spike_width: 17, upper_spike_scale: 0.4, spike_angle: 30, flower_count: 24, flower_angle: 52, glume_ratio: 0.9, nod: 16}
    fruit: {color: "#a5854e", width_ratio: 0.5}
    views: {insets: [inflorescence, flower_detail]}
    flower: {margin_pallor: 0.9}
  Carex parviflora:
    views: {insets: [inflorescence, flower_detail]}
    habit: {height: 560, basal_leaf_length: 230, leaf_arch: 35, culm_count: 4, sheath_color: "#8a6a48"}
    inflorescence: {length: 52, male_count: 0, spike_count: 4, spike_range: [0, 1], spike_length: 34, spike_width: 23, peduncle_length: 2, spike_angle: 48, bract_length: 55, bract_angle: 50, bract_count: 1, glume_ratio: 1}
    fruit: {color: "#4a3c38"}
  Carex pendula:
    stem: {radius: 4.6}
    leaf: {color: "#4c7f48", section: pleated, is_glossy: true}
    habit: {culm_count: 1, basal_leaf_length: 330, basal_leaf_count: 10, leaf_arch: 100, culm_leaf_count: 1, sheath_color: "#964c40", height: 860}
    inflorescence: {length: 430, male_length: 120, spike_count: 4, spike_range: [0.1, 0.86], spike_length: 190, spike_width: 15, flower_count: 110, peduncle_length: 80, droop: 150, nod: 36, bract_length: 250, bract_count: 3, glume_ratio: 0.6}
    flower: {awn_length: 0.12}
  Carex pilulifera:
    views: {insets: [inflorescence, flower_detail]}
    stem: {radius: 2.5}
    habit: {height: 660, culm_count: 5, culm_arch: 48, culm_spread: 0.8, basal_leaf_count: 34, basal_leaf_length: 260, basal_spread: 42, sheath_color: "#a06a48"}
    inflorescence: {length: 95, male_length: 44, male_width: 8, spike_length: 26, spike_width: 22, flower_count: 12, flower_angle: 62, peduncle_length: 2, spike_angle: 42, spike_range: [0, 0.9], bract_length: 70, bract_count: 1}
    fruit: {width_ratio: 0.7}
    leaf: {sheath_base: fibrous}
  Carex remota:
    views: {insets: [inflorescence, flower_detail]}
    stem: {radius: 2.4}
    habit: {culm_count: 3, culm_arch: 20, basal_leaf_count: 36, basal_leaf_length: 450, leaf_arch: 120, sheath_color: "#cdbd8c"}
    inflorescence: {length: 320, spike_count: 7, spike_length: 27, spike_width: 16, upper_spike_scale: 0.7, flower_count: 12, bract_count: 3, bract_length: 400, nod: 26, spike_angle: 22}
  Carex rostrata:
    leaf: {width: 6.5, section: channelled}
    habit: {basal_leaf_length: 660, basal_leaf_count: 9, leaf_arch: 22, basal_spread: 15, culm_count: 1, culm_angularity: 0, sheath_color: "#a5745a"}
    inflorescence: {length: 360, male_count: 3, male_width: 8, spike_length: 112, spike_width: 26, flower_count: 96, flower_angle: 69, spike_range: [0, 0.56], bract_length: 390, glume_ratio: 0}
    fruit: {color: "#c2bd5c", width_ratio: 0.55, vein_count: 10}
  Carex sempervirens:
    leaf: {width: 5.5, sheath_base: fibrous, is_glossy: true}
    habit: {basal_leaf_count: 38, base_width: 28, dead_leaf_count: 12, sheath_color: "#77604a", culm_count: 3, culm_leaf_count: 0, culm_angularity: 0}
    inflorescence: {length: 220, male_length: 56, male_width: 13, spike_count: 2, spike_length: 58, peduncle_length: 46, spike_angle: 13, bract_length: 80, flower_angle: 26, glume_ratio: 0.85}
    fruit: {color: "#9a9450", width_ratio: 0.3}
    flower: {margin_pallor: 0.9}
  Carex sylvatica:
    habit: {basal_leaf_length: 320, leaf_arch: 100, culm_count: 2}
    inflorescence: {length: 380, spike_count: 4, spike_length: 100, spike_width: 21, flower_count: 19, flower_angle: 26, peduncle_length: 125, male_width: 8, bract_count: 3, bract_length: 190, glume_ratio: 0.6}
    fruit: {beak_ratio: 0.48, width_ratio: 0.3, color: "#93b558"}
    leaf: {section: pleated, is_glossy: true}
  Carex vesicaria:
    leaf: {color: "#7ba64c", section: pleated, sheath_base: netted}
    habit: {basal_leaf_length: 520, basal_leaf_count: 9, leaf_arch: 50, basal_spread: 16, culm_count: 1, sheath_color: "#a5524a", culm_angularity: 1}
    inflorescence: {length: 350, male_count: 3, male_width: 8, spike_length: 104, spike_width: 36, flower_count: 36, flower_angle: 36, spike_range: [0, 0.56], peduncle_length: 30, droop: 25, bract_length: 350, glume_ratio: 0.4}
    fruit: {color: "#c5c868", width_ratio: 0.42, vein_count: 12, beak_ratio: 0.28}
  Eleocharis palustris:
    leaf: {width: 4.5}
    stem: {radius: 4.6, color: "#5f9050"}
    habit: {culm_count: 7, culm_spread: 0.7, basal_leaf_count: 5, basal_leaf_length: 480, sheath_color: "#9c523e", culm_arch: 1}
    inflorescence: {spike_length: 66, spike_width: 16, flower_angle: 22, flower_count: 30}
    fruit: {bristle_count: 4, style_radius: 0.13, color: "#bd9c48"}
    views: {leaf: [leaf_sheath, blade_section, shoot_base], fruit: [female_spike, sessile_fruit]}
  Elyna myosuroides:
    stem: {radius: 2.2}
    leaf: {color: "#96a050"}
    habit: {height: 620, culm_count: 6, culm_spread: 0.7, culm_leaf_count: 0, basal_leaf_length: 480, basal_spread: 17, leaf_arch: 10, base_width: 36, sheath_color: "#96643c", dead_leaf_count: 20}
    inflorescence: {length: 95, spike_length: 92, spike_width: 12, flower_count: 16, flower_angle: 22}
    fruit: {bristle_count: 0}
    views: {fruit: [female_spike, sessile_fruit]}
  Eriophorum angustifolium:
    habit: {culm_count: 2, culm_leaf_count: 2, culm_leaf_length: 170, sheath_color: "#b07868"}
    leaf: {width: 6.5, section: channelled}
    inflorescence: {head_count: 4, head_size: 92, spread: 24, length: 110}
  Eriophorum latifolium:
    habit: {culm_count: 2, culm_leaf_count: 3, basal_leaf_length: 220, sheath_color: "#5f4a3c", culm_angularity: 0.2}
    inflorescence: {head_count: 9, head_size: 54, spread: 32, length: 115}
  Eriophorum scheuchzeri:
    stem: {radius: 4.6}
    habit: {height: 620, basal_leaf_count: 6, basal_leaf_length: 220, culm_spread: 1.3}
    inflorescence: {head_size: 120, spread: 160}
  Eriophorum vaginatum:
    habit: {basal_leaf_count: 90, basal_leaf_length: 400, base_width: 44, dead_leaf_count: 26, culm_count: 5, culm_leaf_count: 0, has_inflated_sheaths: true}
    inflorescence: {head_size: 88, spread: 55, length: 90}
    leaf: {sheath_base: fibrous}
  Schoenus nigricans:
    stem: {radius: 2.8}
    habit: {culm_count: 6, culm_spread: 0.8, culm_leaf_count: 0, basal_leaf_length: 430, basal_spread: 18, leaf_arch: 10, sheath_color: "#3d2e2a", base_width: 32}
    inflorescence: {length: 48, spike_count: 7, spike_length: 42, spike_width: 12, flower_count: 6, flower_angle: 12, spike_angle: 26, bract_count: 1, bract_length: 115, bract_angle: 24}
    fruit: {color: "#f0ece0", bristle_count: 3}
    leaf: {is_sheath_closed: false}
  Scirpus sylvaticus:
    stem: {radius: 5.2}
    habit: {culm_count: 1, culm_leaf_count: 3, culm_leaf_length: 290, culm_leaf_range: [0.2, 0.7], basal_leaf_length: 400, culm_angularity: 0.2, has_hollow_culm: true}
    inflorescence: {type: anthela, length: 220, ray_count: 10, ray_length: 135, spread: 82, fork_depth: 2, fork_angle: 48, flowers_per_head: 3, flower_size: 9, bract_count: 3, bract_length: 230, bract_angle: 42}
    views: {insets: [flower_detail, blade_section]}
    leaf: {section: pleated}
  Trichophorum cespitosum:
    stem: {radius: 2.5}
    leaf: {width: 2.4, spur_length: 5}
    habit: {height: 620, culm_count: 7, basal_leaf_count: 50, basal_leaf_length: 500, basal_spread: 27, base_width: 44, dead_leaf_count: 12, sheath_color: "#c2a468"}
    inflorescence: {length: 30, spike_length: 28, spike_width: 13, flower_count: 6, flower_angle: 18}
    views: {leaf: [leaf_sheath, blade_section, shoot_base], fruit: [female_spike, sessile_fruit]}
