family:
  habit: {type: clump, shoots: [[10, 520], [-90, 450], [105, 420], [-185, 290], [190, 250]], branch_count: 0, basal_leaf_count: 0, node_count: 18, leaf_size: 38, upper_leaf_scale: 0.95, leaf_range: [0.04, 0.98], shoot_curve: 6, runner_leaf_size: 34}
  leaf: {type: succulent}
  inflorescence: {type: cyme, length: 80, fork_angle: 42}
  flower: {petal_width: 0.32, petal_widest_at: 0.35, petal_inclination: 82, stamen_length: 0.34, stamen_spread: 62, ovary_size: 0.2}
  views: {insets: [flower, stem_node]}
genera:
  Sedum:
    habit: {shoots: [[5, 380], [-80, 335], [90, 310], [-165, 230], [170, 200], [-205, 110]]}
    views: {leaf: [stem_node, leaf]}
    fruit: {seed_form: spindle}
  Sempervivum:
    habit: {type: tight_rosettes, shoots: [[0, 500]], node_count: 22, leaf_size: 62, upper_leaf_scale: 0.9, leaf_inclination: 24, basal_leaf_count: 40, basal_leaf_size: 112, basal_spread: 68, leaf_divergence: 137.5}
    leaf: {is_flat: true, width_ratio: 0.4, taper: -0.2}
    stem: {radius: 8, color: "#b08a70"}
    inflorescence: {flower_count: 7, flower_size: 67, length: 110}
    flower: {many_petal_count: 11, petal_width: 0.24, stamen_length: 0.22, anther_color: "#e2c050", vein_color: "#8f2458"}
    views: {insets: [flower, tight_rosette], leaf: [tight_rosette, leaf]}
    fruit: {seed_form: spindle}
species:
  Sedum acre:
    habit: {node_count: 26, leaf_inclination: 32, leaf_size: 32, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.6, taper: 0.4, color: "#93b850"}
    inflorescence: {flower_count: 4, flower_size: 40, length: 60}
    flower: {ovary_color: "#e6cf3a"}
  Sedum album:
    habit: {shoots: [[0, 620], [-140, 500], [145, 420]], node_count: 13, leaf_size: 48, leaf_inclination: 72, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.3, color: "#7fa060", tip_color: "#b0705c"}
    stem: {color: "#ac7c68"}
    inflorescence: {type: corymb, flower_count: 24, flower_size: 28, length: 130}
    flower: {petal_width: 0.42, anther_color: "#d9a8b0", ovary_color: "#f2dcdc"}
  Sedum atratum:
    habit: {shoots: [[0, 500], [-125, 410], [130, 350]], node_count: 12, leaf_size: 60, leaf_inclination: 40, shoot_curve: 2, runner_leaf_size: 0, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.38, taper: -0.3, color: "#9a7c5a", tip_color: "#8f3a40"}
    stem: {color: "#964a48", radius: 4}
    inflorescence: {type: corymb, flower_count: 7, flower_size: 25, length: 55}
    flower: {petal_inclination: 42, petal_width: 0.5, sepal_color: "#7f3038", sepal_length: 0.36, ovary_color: "#8f3038"}
    tints: {white: "#f4dcd6"}
  Sedum sexangulare:
    habit: {node_count: 32, leaf_inclination: 50, leaf_size: 36, leaf_divergence: 137.5}
    leaf: {width_ratio: 0.22, color: "#7fae4e"}
    inflorescence: {flower_count: 8, flower_size: 31, length: 80}
    flower: {ovary_color: "#e6cf3a", petal_width: 0.25}
  Sempervivum arachnoideum:
    habit: {has_cobweb: true, basal_leaf_size: 104, basal_spread: 52, offset_count: 4}
    leaf: {color: "#94ac68", tip_color: "#b8585a"}
    flower: {many_petal_count: 9, petal_width: 0.34}
    tints: {pink: "#e8508a"}
  Sempervivum montanum:
    leaf: {color: "#82ab5c", tip_color: "#94a060"}
    inflorescence: {flower_count: 4, flower_size: 84}
    flower: {many_petal_count: 13, petal_width: 0.17}
    tints: {purple: "#b0508f"}
