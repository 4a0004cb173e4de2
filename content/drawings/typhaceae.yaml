family:
  stem: {color: "#86a55c", radius: 6.5}
  views: {insets: [inflorescence, sessile_fruit], flower: [inflorescence], fruit: [sessile_fruit, seed]}
species:
  Sparganium erectum:
    habit: {type: graminoid, culm_count: 1, basal_leaf_count: 8, basal_leaf_length: 760, basal_spread: 17, leaf_arch: 12, culm_leaf_count: 1, culm_leaf_length: 300, height: 690}
    leaf: {type: grass_blade, width: 19, section: keeled}
    inflorescence: {type: bur_heads}
    fruit: {type: achene, color: "#9aa558", width_ratio: 0.55, beak_ratio: 0.35, rib_count: 5}
  Typha latifolia:
    tints: {brown: "#553826"}
    habit: {type: graminoid, culm_count: 2, culm_spread: 0.7, basal_leaf_count: 9, basal_leaf_length: 820, basal_spread: 12, leaf_arch: 22, culm_leaf_count: 0}
    leaf: {type: grass_blade, width: 19, tip: blunt}
    inflorescence: {type: bulrush_spike}
    fruit: {type: bristled_nutlet, bristle_count: 50, nutlet_ratio: 0.25}
