family:
  flower: {petal_width: 1.15, petal_widest_at: 0.72, petal_inclination: 78}
  fruit: {width_ratio: 0.8}
  views: {insets: [flower, stem_node]}
genera:
  Helianthemum:
    fruit: {is_unilocular: true}
species:
  Helianthemum alpestre:
    habit: {height: 470, is_prostrate: true, leaf_size: 64, leaf_spacing: 0.6, leaf_start: 0.15}
    leaf: {petiole_ratio: 0.1}
    inflorescence: {flower_count: 3, length: 120, flower_size: 52, pedicel_ratio: 0.7}
    flower: {petal_width: 0.95}
  Helianthemum nummularium:
    habit: {leaf_size: 92, leaf_spacing: 0.95}
    leaf: {stipule_ratio: 0.3, width_ratio: 0.32, petiole_ratio: 0.1}
    inflorescence: {flower_count: 3, length: 190, flower_size: 88, is_secund: true, nod: 35, pedicel_ratio: 0.8}
