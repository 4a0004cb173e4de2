genera:
  Malva:
    flower: {petal_width: 0.78, petal_widest_at: 0.8, stamen_spread: 12, stamen_length: 0.2, anther_color: "#f0dfe6", ovary_size: 0.05}
    fruit: {type: schizocarp, part_count: 12, width_ratio: 0.6, beak_ratio: 0, rib_count: 0}
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Tilia:
    habit: {crown: oval, zigzag: 8, flower_position: lateral, flower_inclination: 140, cluster_count: 2, fruit_count: 3, fruit_size: 24, fruit_stalk: 70, fruit_pedicel: 40, has_fruit_bract: true, fruit_position: 0.22}
    tints: {yellow: "#f0e48c"}
    leaf: {width_ratio: 0.98, widest_at: 0.34, apex_exponent: 1.3, tooth_count: 34, tooth_depth: 0.02, petiole_ratio: 0.27}
    inflorescence: {type: bracted_cyme, length: 190, flower_size: 74}
    flower: {petal_width: 0.36, stamen_length: 0.42, stamen_spread: 60, sepal_color: "#dcdca0", sepal_length: 0.36}
    fruit: {color: "#a5a578", width_ratio: 0.9, is_pendent: true}
    views: {insets: [inflorescence_detail, leaf_underside]}
species:
  Malva moschata:
    tints: {pink: "#f0b5d5"}
    leaf: {segment_count: 5, segment_width: 0.11, lobe_count: 2}
    inflorescence: {flower_count: 4, length: 190}
    flower: {petal_width: 0.95}
    fruit: {surface: bristly}
  Malva neglecta:
    tints: {pink: "#f3d5e6"}
    habit: {height: 480, leaf_scale: 1.5}
    leaf: {lobe_depth: 0.13, petiole_ratio: 0.55}
    inflorescence: {flower_count: 4, flower_size: 40, length: 150, leaf_ratio: 1.4}
    flower: {vein_color: "#b56aa0", petal_inclination: 50}
    views: {insets: [flower, fruit]}
  Malva sylvestris:
    tints: {purple: "#c974bd"}
    leaf: {lobe_count: 5, lobe_depth: 0.4, lobe_exponent: 0.7}
    inflorescence: {flower_count: 6}
    flower: {vein_color: "#6f2470", petal_width: 0.62}
    fruit: {surface: wrinkled}
  Tilia cordata:
    habit: {leaf_size: 205, twig_color: "#96583c", flower_inclination: 75, leaf_spacing: 0.48}
    leaf: {color: "#4c8046", axil_tuft_color: "#a5602c"}
    inflorescence: {flower_count: 7, flower_size: 60}
  Tilia platyphyllos:
    habit: {leaf_size: 260, leaf_spacing: 0.45}
    leaf: {axil_tuft_color: "#f6f4e6"}
    inflorescence: {flower_count: 3}
    fruit: {rib_count: 5, width_ratio: 0.85}
    views: {insets: [inflorescence_detail, leaf_underside]}
