family:
  stem: {color: "#6f9a52", radius: 3.6}
  views: {insets: [flower_detail, pith]}
genera:
  Luzula:
    habit: {culm_leaf_count: 3, culm_leaf_length: 110, basal_spread: 48, basal_leaf_length: 250}
    views: {insets: [flower_detail, leaf_sheath]}
    leaf: {has_bearded_collar: true}
    fruit: {seed_width_ratio: 0.62, seed_rib_count: 0, seed_color: "#6a4630"}
    flower: {capsule_shape: mucronate, capsule_ratio: 0.9}
species:
  Juncus acutiflorus:
    leaf: {width: 6, ligule_length: 1.4, ligule_shape: two_lobed, is_sheath_closed: false}
    habit: {basal_leaf_count: 2, culm_leaf_count: 3, culm_leaf_length: 280, leaf_arch: 10, culm_leaf_angle: 16, culm_leaf_range: [0.15, 0.65], has_hollow_culm: true}
    inflorescence: {length: 170, ray_count: 7, ray_length: 95, fork_depth: 2, fork_count: 2, flower_size: 10, flowers_per_head: 4}
    flower: {capsule_ratio: 1.3, color: "#a5743f", capsule_shape: beaked, capsule_color: "#9a5c34"}
  Juncus alpinoarticulatus:
    leaf: {width: 5, ligule_length: 1.4, ligule_shape: two_lobed, is_sheath_closed: false}
    habit: {height: 720, culm_count: 3, basal_leaf_count: 4, culm_leaf_count: 2, leaf_arch: 10, culm_leaf_angle: 16, has_hollow_culm: true}
    inflorescence: {length: 160, ray_count: 4, ray_length: 110, spread: 16, fork_count: 2, fork_angle: 16, flower_size: 11, flowers_per_head: 4}
    flower: {bluntness: 1, capsule_ratio: 1.1, capsule_color: "#3d2c28", capsule_shape: mucronate}
  Juncus articulatus:
    leaf: {width: 6, ligule_length: 1.4, ligule_shape: two_lobed, is_sheath_closed: false}
    habit: {height: 690, culm_count: 3, basal_leaf_count: 4, basal_leaf_length: 220, culm_leaf_count: 3, leaf_arch: 30, culm_leaf_length: 170, has_hollow_culm: true}
    inflorescence: {length: 150, ray_count: 4, ray_length: 90, spread: 58, fork_count: 2, fork_angle: 52, flower_size: 14, flowers_per_head: 6}
    flower: {capsule_ratio: 1.25, capsule_color: "#4a3028", capsule_shape: mucronate}
  Juncus bufonius:
    stem: {radius: 2.3}
    habit: {height: 600, culm_count: 5, culm_spread: 1.5, basal_leaf_count: 14, basal_leaf_length: 200, base_width: 8, dead_leaf_count: 0}
    inflorescence: {length: 310, ray_count: 3, ray_length: 170, spread: 18, fork_count: 2, fork_depth: 2, fork_angle: 20, flower_size: 19, bract_length: 130}
    flower: {color: "#b9c88a", capsule_ratio: 0.7, capsule_shape: mucronate, capsule_color: "#a5784c"}
    views: {insets: [flower_detail, inflorescence]}
    leaf: {is_sheath_closed: false}
  Juncus conglomeratus:
    stem: {color: "#7d9c66", radius: 5}
    leaf: {color: "#7d9c66", width: 5.5, rib_count: 20}
    inflorescence: {length: 150, ray_count: 16, ray_length: 19, spread: 150, flower_size: 11}
    flower: {stamen_count: 3, bluntness: 0.3, color: "#96603a", capsule_shape: truncate, capsule_ratio: 0.92}
    habit: {sheath_color: "#a58a5c"}
  Juncus effusus:
    stem: {color: "#5a9644", radius: 5}
    leaf: {color: "#5a9644", width: 5.5}
    habit: {sheath_color: "#a5784c"}
    inflorescence: {length: 210, ray_count: 13, ray_length: 52, spread: 75, droop: 25}
    flower: {stamen_count: 3, color: "#b5a56a", capsule_shape: truncate, capsule_color: "#a58c50"}
  Juncus inflexus:
    stem: {color: "#7da496", radius: 4}
    leaf: {color: "#7da496", width: 4.2, rib_count: 14}
    habit: {sheath_color: "#40282a", has_chambered_pith: true}
    inflorescence: {length: 240, ray_count: 7, ray_length: 80, spread: 32, droop: -45, fork_angle: 22}
    flower: {capsule_ratio: 1, capsule_color: "#643c28"}
  Juncus tenuis:
    stem: {radius: 2.7}
    habit: {culm_count: 4, basal_leaf_count: 28, basal_leaf_length: 380, leaf_arch: 30, culm_leaf_count: 0, height: 720}
    inflorescence: {length: 140, ray_count: 4, ray_length: 75, spread: 26, fork_angle: 22, flower_size: 15, bract_count: 2, bract_length: 220, bract_angle: 12}
    flower: {color: "#b9bd7c", capsule_ratio: 0.7, capsule_shape: truncate, capsule_color: "#c2ac6c"}
    views: {insets: [flower_detail, inflorescence]}
    leaf: {ligule_length: 4, ligule_shape: two_lobed, is_sheath_closed: false}
  Juncus trifidus:
    stem: {radius: 2.3}
    habit: {height: 660, culm_count: 7, basal_leaf_count: 30, basal_leaf_length: 260, base_width: 40, culm_leaf_count: 0, dead_leaf_count: 16, sheath_color: "#bd9c58"}
    inflorescence: {length: 170, ray_count: 2, ray_length: 14, fork_depth: 0, flower_size: 21, bract_count: 3, bract_length: 210, bract_angle: 12}
    views: {insets: [flower_detail, inflorescence]}
    leaf: {ligule_length: 3.5, ligule_shape: torn, is_sheath_closed: false}
    flower: {capsule_shape: beaked, capsule_ratio: 1.2}
  Luzula campestris:
    habit: {height: 560, culm_count: 3, basal_leaf_length: 200, culm_leaf_count: 2}
    inflorescence: {length: 95, ray_count: 4, ray_length: 75, spread: 48, droop: 55, fork_depth: 0, flowers_per_head: 9, flower_size: 21, bract_length: 55}
    flower: {color: "#70452c"}
    leaf: {tip: blunt}
    fruit: {appendage_length: 0.45, seed_width_ratio: 0.85}
  Luzula lutea:
    leaf: {width: 12, has_bearded_collar: false}
    habit: {height: 620, culm_count: 3, basal_leaf_length: 180, leaf_arch: 25, culm_leaf_length: 90}
    inflorescence: {length: 110, ray_count: 5, ray_length: 68, spread: 42, fork_count: 2, flowers_per_head: 6, flower_size: 15, bract_length: 36}
    flower: {color: "#ecd257", bluntness: 0.7, capsule_ratio: 0.8}
  Luzula luzuloides:
    habit: {basal_leaf_length: 360, basal_spread: 28, culm_leaf_length: 220}
    inflorescence: {length: 170, ray_count: 7, ray_length: 105, spread: 48, droop: 25, flowers_per_head: 4, flower_size: 13, bract_length: 230, bract_angle: 12}
    flower: {color: "#efe8d4", capsule_color: "#5c3a2c"}
  Luzula pilosa:
    habit: {height: 660, culm_leaf_length: 75, basal_leaf_length: 260, sheath_color: "#96584a"}
    inflorescence: {length: 140, ray_count: 9, ray_length: 95, spread: 105, droop: 20, fork_count: 1, flower_size: 17, bract_length: 45}
    flower: {capsule_color: "#b5bd6c", capsule_ratio: 1.1, capsule_shape: pear_shaped}
    leaf: {tip: blunt, is_glossy: true}
    fruit: {appendage_length: 1, seed_width_ratio: 0.8}
  Luzula sylvatica:
    leaf: {width: 20, is_glossy: true}
    habit: {culm_count: 1, basal_leaf_count: 22, basal_leaf_length: 340, culm_leaf_length: 85}
    inflorescence: {length: 240, ray_count: 8, ray_length: 135, spread: 66, droop: 18, fork_depth: 2, fork_count: 2, fork_angle: 44, flowers_per_head: 3, flower_size: 12, bract_length: 60}
