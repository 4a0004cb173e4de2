family:
  fruit: {is_unilocular: true, valve_count: 5}
genera:
  Anagallis:
    tints: {red: "#ec5430"}
    stem: {radius: 2.4}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 6
      leaf_size: 72
      flowering_range: [0.35, 1]
      flowers_per_axil: 1
      flower_size: 60
      stalk_length: 85
      fruit_count: 1
    flower: {center_color: "#8c2470", petal_width: 0.9}
    fruit: {opening: lid, is_pendent: true, size_ratio: 0.35}
  Androsace:
    flower:
      tube_length: 0.25
      sepal_length: 0.3
      center_color: "#f4cc30"
      petal_width: 0.9
      stamen_length: 0
    views: {flower: [flower, flower_side, leaf]}
    fruit: {calyx_tube_width: 1.18, calyx_ratio: 0.7}
  Lysimachia:
    views: {fruit: [fruit, seed, leaf]}
  Primula:
    stem: {radius: 4.4, color: "#a8bc80"}
    views: {insets: [flower_side, flower_front]}
    habit:
      type: clump
      shoots: [[0, 540]]
      node_count: 0
      basal_leaf_count: 8
      basal_leaf_size: 250
    flower: {stamen_length: 0, petal_width: 0.92}
    fruit: {opening: teeth, calyx_tube_width: 1.2, calyx_ratio: 0.8}
  Soldanella:
    stem: {radius: 2.8, color: "#8c6458"}
    habit: {type: clump, node_count: 0, basal_leaf_count: 5}
    basal_leaf: {petiole_ratio: 0.58}
    flower: {lobe_count: 26, lobe_exponent: 1.3, sepal_length: 0.22}
species:
  Anagallis arvensis:
    views: {flower: [flower, flower_side], fruit: [fruit, seed]}
  Androsace alpina:
    tints: {pink: "#f2b4d0"}
    views: {fruit: [fruit, seed], leaf: [leaf, tight_rosette]}
    habit: {stalk_length: 30, shoot_count: 12, node_count: 0, rosette_count: 40}
    inflorescence: {length: 30, flower_size: 39}
  Androsace chamaejasme:
    stem: {radius: 2.6}
    habit:
      type: clump
      shoots: [[0, 480], [-130, 370]]
      node_count: 0
      basal_leaf_count: 14
      basal_leaf_size: 115
      runner_leaf_size: 40
    inflorescence: {flower_count: 5, pedicel_ratio: 0.35, flower_size: 48}
    flower: {center_color: "#ec9c38"}
    views: {flower: [flower, inflorescence, leaf]}
  Androsace helvetica:
    views: {fruit: [fruit, seed], leaf: [leaf, tight_rosette]}
    habit: {stalk_length: 0, shoot_count: 12, node_count: 0, rosette_count: 110, leaf_scale: 0.6}
    leaf: {color: "#94a88c"}
    inflorescence: {length: 14, flower_size: 31}
  Androsace obtusifolia:
    stem: {radius: 2.2}
    habit:
      type: clump
      shoots: [[0, 560], [-120, 450], [120, 400]]
      node_count: 0
      basal_leaf_count: 14
      basal_leaf_size: 135
    leaf: {shape: obovate, width_ratio: 0.28}
    inflorescence: {flower_count: 5, pedicel_ratio: 0.75, flower_size: 40}
    views: {flower: [flower, inflorescence, leaf]}
  Lysimachia nemorum:
    stem: {radius: 2.2}
    views: {flower: [flower, flower_side]}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 5
      leaf_size: 100
      flowering_range: [0.45, 1]
      flowers_per_axil: 1
      flower_size: 60
      stalk_length: 115
      is_rooting: true
    flower: {sepal_width: 0.12, petal_width: 0.7}
  Lysimachia nummularia:
    stem: {radius: 2.6}
    views: {insets: [flower_side, leaf], flower: [flower, flower_side]}
    habit:
      type: leafy_shoots
      posture: trailing
      node_count: 8
      leaf_size: 72
      upper_leaf_scale: 0.85
      leaf_inclination: 78
      flowering_range: [0.35, 0.8]
      flowers_per_axil: 1
      flower_size: 84
      stalk_length: 55
      is_rooting: true
    flower: {sepal_width: 0.85, sepal_length: 0.3, petal_inclination: 52, petal_width: 0.66}
  Lysimachia vulgaris:
    stem: {radius: 4.6}
    habit:
      type: clump
      shoots: [[0, 690]]
      node_count: 4
      leaves_per_whorl: 3
      leaf_size: 195
      upper_leaf_scale: 0.8
      branch_count: 0
    inflorescence: {flower_count: 26, length: 250, flower_size: 75}
    flower: {petal_inclination: 56, petal_width: 0.7, sepal_color: "#a08048"}
    views: {fruit: [fruit, fruiting_branch, leaf]}
  Primula auricula:
    views: {insets: [flower, leaf]}
    habit: {shoots: [[0, 500]], basal_leaf_size: 215}
    leaf: {color: "#94b49c", width_ratio: 0.58, petiole_ratio: 0}
    inflorescence: {flower_count: 7, pedicel_ratio: 0.42, flower_size: 73}
    flower: {center_color: "#fffdf0", sepal_length: 0.24}
    fruit: {calyx_ratio: 0.6}
  Primula elatior:
    tints: {yellow: "#f8eea0"}
    habit: {shoots: [[-40, 600]]}
    inflorescence:
      flower_count: 7
      is_secund: true
      pedicel_ratio: 0.7
      type: bracteate_raceme
      length: 30
      flower_inclination: 72
      frontality: 0.45
      bud_share: 0
      flowers_per_node: 7
      fan_angle: 130
      flower_size: 89
    flower:
      type: assembled
      display_direction: [-0.9, 0.1, 0.9]
      parts:
        - form: cup
          count: 5
          notch: 0.28
          apex: 1.4
          path: [[0, 0.03], [0.1, 0.075], [0.58, 0.085]]
          color: "#94b064"
        - {form: shell, path: [[0.4, 0], [0.85, 0]], radii: [0.05, 0.055]}
        - count: 5
          origin: [0.85, 0.02]
          length: 0.44
          width: 0.92
          widest_at: 0.68
          notch: 0.14
          inclination: 80
          base_color: "#f2d450"
  Primula farinosa:
    tints: {pink: "#dc94d4"}
    stem: {radius: 3, color: "#b8c8a4"}
    views: {insets: [flower, leaf_underside]}
    habit: {basal_leaf_size: 160, basal_leaf_count: 10}
    inflorescence: {flower_count: 11, pedicel_ratio: 0.45, flower_size: 51}
    flower: {center_color: "#f6d430", petal_width: 0.75}
  Primula hirsuta:
    tints: {pink: "#d8489c"}
    views: {insets: [flower, leaf]}
    habit: {shoots: [[0, 440], [-120, 370]], basal_leaf_size: 200}
    leaf: {width_ratio: 0.68, tooth_count: 8, tooth_depth: 0.06}
    inflorescence: {flower_count: 3, pedicel_ratio: 0.35, length: 100, flower_size: 75}
    flower: {center_color: "#ffffff", sepal_length: 0.28}
  Primula veris:
    tints: {yellow: "#f8c818"}
    habit: {shoots: [[-40, 600]]}
    inflorescence:
      flower_count: 8
      is_secund: true
      pedicel_ratio: 0.7
      type: bracteate_raceme
      length: 30
      flower_inclination: 95
      frontality: 0.3
      bud_share: 0
      flowers_per_node: 8
      fan_angle: 130
      flower_size: 84
    flower:
      type: assembled
      display_direction: [-0.9, 0.1, 0.9]
      parts:
        - form: cup
          count: 5
          notch: 0.2
          apex: 1.1
          path: [[0, 0.03], [0.12, 0.13], [0.42, 0.175], [0.7, 0.15]]
          color: "#ccd898"
        - {form: shell, path: [[0.5, 0], [0.82, 0]], radii: [0.05, 0.06]}
        - count: 5
          origin: [0.8, 0.03]
          length: 0.3
          width: 1
          widest_at: 0.68
          notch: 0.14
          inclination: 58
          bend: -25
        - count: 5
          origin: [0.86, 0.04]
          length: 0.11
          width: 0.6
          inclination: 50
          color: "#e8701c"
    fruit: {calyx_tube_width: 1.6, calyx_ratio: 1.3}
  Soldanella alpina:
    tints: {purple: "#9474d4"}
    habit: {shoots: [[-30, 680], [130, 520]], basal_leaf_size: 230}
    inflorescence: {flower_count: 3, pedicel_ratio: 0.4, spread: 100, flower_size: 70}
    flower:
      profile: [[0, 0.05], [0.15, 0.18], [0.45, 0.3], [0.8, 0.5]]
      lobe_depth: 0.52
      style_length: 0.95
  Soldanella pusilla:
    tints: {purple: "#c898d4"}
    views: {fruit: [fruit, seed]}
    habit: {shoots: [[0, 500], [-120, 410], [120, 350]], basal_leaf_size: 140, basal_leaf_count: 7}
    inflorescence: {flower_size: 72}
    flower:
      profile: [[0, 0.05], [0.12, 0.15], [0.5, 0.2], [1, 0.27]]
      lobe_depth: 0.22
      style_length: 0.4
