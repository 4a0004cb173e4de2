family:
  fruit: {is_unilocular: true, valve_count: 2}
genera:
  Pinguicula:
    stem: {radius: 2.8}
    views: {insets: [sessile_flower, leaf], flower: [flower, flower_front]}
    habit:
      type: clump
      shoots: [[-20, 520], [130, 420]]
      node_count: 0
      basal_leaf_count: 8
      basal_leaf_size: 200
      basal_spread: 86
    leaf: {color: "#b4c464"}
    inflorescence: {type: solitary}
    flower:
      tube_length: 0.36
      tube_radius: 0.13
      tube_rise: 0
      calyx_length: 0.16
      hood_length: 0.26
      lip_length: 0.44
      lip_width: 0.7
      side_lobe_scale: 0.85
      lip_notch: 0
      lip_angle: 25
      display_direction: [-1, 0, 0.75]
    fruit: {seed_form: spindle}
species:
  Pinguicula alpina:
    views: {fruit: [fruit, seed]}
    leaf: {color: "#b0b068"}
    inflorescence: {flower_size: 77}
    flower: {throat_color: "#f4cc20", spur_length: 0.3, tube_color: "#eee8a8"}
  Pinguicula vulgaris:
    tints: {purple: "#7c50c4"}
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 77}
    flower: {throat_color: "#ffffff", spur_length: 0.62}
