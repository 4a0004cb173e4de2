family:
  flower: {anther_color: "#8a5238"}
genera:
  Erica:
    habit: {leaf_inclination: 78, leaf_size: 36}
    leaf: {width_ratio: 0.12}
    views: {insets: [flower, leafy_twig], leaf: [leafy_twig, leaf, leaf_underside]}
    fruit:
      valve_count: 4
      calyx_ratio: 0
      opening: closed
      parts:
        - {form: cup, count: 4, notch: 0.1, path: [[-0.04, 0.05], [0.12, 0.42], [0.5, 0.55], [1, 0.36], [1.2, 0.22]], color: "#b88c6c"}
      seeds_per_chamber: 2
  Loiseleuria:
    fruit: {seeds_per_chamber: 7}
  Rhododendron:
    habit: {type: dwarf_shrub, shoot_count: 3, height: 640, leaf_size: 135, leaf_spacing: 0.26, leaf_start: 0.45}
    leaf: {petiole_ratio: 0.08}
    inflorescence: {flower_count: 8, flower_size: 80, length: 36, bract_ratio: 0, spread: 70}
    flower: {lobe_depth: 0.36, sepal_length: 0.1, stamen_length: 0.5, profile: [[0, 0.06], [0.25, 0.11], [0.5, 0.15], [0.68, 0.3], [0.78, 0.52]], lobe_exponent: 0.7, anther_color: "#dcb58c"}
    fruit: {valve_count: 5, color: "#96643c", seed_form: spindle}
    views: {insets: [flower, leaf_underside], fruit: [fruit, fruiting_branch, leaf_underside]}
  Vaccinium:
    habit: {fruit_count: 1, fruit_size: 40, fruit_stalk: 16}
    leaf: {petiole_ratio: 0.07}
    flower: {sepal_length: 0.14}
    fruit: {gloss: 0.15, chamber_count: 5, seeds_per_chamber: 3}
    views: {insets: [flower, leaf], fruit: [fruiting_twig, fruit, seed]}
species:
  Arctostaphylos uva-ursi:
    habit: {height: 540, leaf_size: 92, leaf_spacing: 0.3, twig_color: "#8a4f3a", fruit_count: 2, fruit_size: 34, fruit_stalk: 14}
    leaf: {petiole_ratio: 0.1}
    inflorescence: {length: 60, flower_count: 6, flower_size: 34, nod: 70}
    flower: {sepal_length: 0.12, base_color: "#f0d5d5"}
    fruit: {calyx_ratio: 0, chamber_count: 5}
    views: {fruit: [fruiting_twig, fruit, seed]}
  Calluna vulgaris:
    habit: {leaf_size: 17, leaf_spacing: 0.7, leaf_inclination: 26, twig_count: 7, leaf_start: 0.35}
    tints: {pink: "#d591c2"}
    inflorescence: {length: 230, flower_count: 26, flower_size: 27, pedicel_ratio: 0.6, is_secund: false}
    flower: {lobe_depth: 0.55, style_length: 1.1, sepal_length: 0.2}
    views: {insets: [flower, leafy_twig], leaf: [leafy_twig, leaf]}
    fruit:
      valve_count: 4
      calyx_ratio: 0
      opening: closed
      parts:
        - {count: 4, azimuths: [45], length: 1.55, width: 0.5, inclination: 88, bend: -140, cup: 1, color: "#c8a898"}
      seeds_per_chamber: 2
  Empetrum nigrum subsp. hermaphroditum:
    habit: {height: 560, is_prostrate: true, leaves_per_node: 3, leaf_size: 34, leaf_spacing: 0.42, leaf_inclination: 66, leaf_start: 0.12, twig_count: 2, fruit_count: 2, fruit_size: 34, fruit_stalk: 2, cluster_count: 1}
    leaf: {width_ratio: 0.12, color: "#4f8544"}
    inflorescence: {flower_count: 1, flower_size: 14}
    views: {insets: [fruit, leafy_twig], fruit: [fruit, seed], flower: [flower, flower_side], leaf: [leafy_twig, leaf]}
    fruit: {chamber_count: 8}
    flower: {type: petaloid_calyx, sepal_count: 3, stamen_length: 0.6}
    tints: {red: "#a5485c"}
  Erica carnea:
    habit: {height: 700, leaf_spacing: 0.62, twig_count: 1}
    tints: {pink: "#e07fae"}
    inflorescence: {length: 190, flower_count: 16, flower_size: 34, is_secund: false, pedicel_ratio: 0.6}
    flower: {profile: [[0, 0.05], [0.15, 0.18], [0.5, 0.22], [0.85, 0.15], [1, 0.13]], stamen_length: 0.98, style_length: 1.2, anther_color: "#6a3a40", sepal_length: 0.45}
  Erica tetralix:
    habit: {leaf_size: 32, leaf_spacing: 0.85, leaf_start: 0.12}
    tints: {pink: "#eba5c2"}
    inflorescence: {length: 26, flower_count: 9, flower_size: 40, spread: 100, bract_ratio: 0}
    flower: {profile: [[0, 0.05], [0.14, 0.24], [0.48, 0.3], [0.85, 0.14], [0.95, 0.15]], sepal_length: 0.22}
  Loiseleuria procumbens:
    habit: {height: 360, leaf_size: 44, leaf_spacing: 0.6, leaf_start: 0.15, twig_count: 2}
    leaf: {petiole_ratio: 0.1}
    inflorescence: {length: 30, flower_count: 4, flower_size: 28, bract_ratio: 0}
    flower: {type: radial, petal_inclination: 52, petal_width: 0.66, petal_widest_at: 0.45, sepal_color: "#a53f4a"}
    views: {insets: [flower, leafy_twig]}
  Rhododendron ferrugineum:
    tints: {pink: "#dc4a7c"}
    leaf: {width_ratio: 0.32}
  Rhododendron hirsutum:
    tints: {pink: "#ec7fae"}
    habit: {leaf_size: 110}
    leaf: {width_ratio: 0.5}
    flower: {sepal_length: 0.24}
  Vaccinium myrtillus:
    habit: {twig_color: "#5f9648", leaf_size: 88, cluster_count: 2, flower_inclination: 70}
    leaf: {color: "#7dab50", tooth_count: 20, tooth_depth: 0.025}
    tints: {pink: "#d5908c"}
    flower: {profile: [[0, 0.06], [0.12, 0.34], [0.42, 0.45], [0.72, 0.26], [0.78, 0.16], [0.82, 0.21]], base_color: "#b5c27c"}
    views: {flower: [flower, flower_front]}
    fruit: {calyx_ratio: 0.12}
  Vaccinium uliginosum aggr.:
    habit: {twig_color: "#85604a", leaf_size: 88, leaf_spacing: 0.42, cluster_count: 1}
    tints: {blue: "#6f82b0"}
    leaf: {width_ratio: 0.62, base_exponent: 0.9}
    inflorescence: {flower_count: 3, flower_size: 32}
  Vaccinium vitis-idaea:
    habit: {height: 620, leaf_size: 90, leaf_spacing: 0.38, fruit_count: 4, fruit_size: 32}
    leaf: {width_ratio: 0.56, widest_at: 0.58, base_exponent: 0.8}
    inflorescence: {length: 75, flower_count: 6, flower_size: 36, nod: 80}
    flower: {style_length: 1.15, base_color: "#f0d0d5"}
    fruit: {gloss: 0.7, chamber_count: 4}
    views: {insets: [flower, leaf_underside]}
