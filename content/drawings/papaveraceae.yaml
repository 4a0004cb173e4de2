genera:
  Chelidonium:
    habit:
      type: clump
      shoots: [[30, 650], [-140, 490]]
      node_count: 3
      leaf_size: 230
      upper_leaf_scale: 0.8
      basal_leaf_count: 2
      basal_leaf_size: 230
      branch_count: 0
    leaf:
      pair_count: 2
      leaflet_lobe_count: 3
      width_ratio: 0.75
      terminal_scale: 1.4
      color: "#7ca470"
    inflorescence: {type: umbel, flower_count: 5}
    flower: {petal_width: 0.8, stamen_length: 0.22}
    fruit:
      type: pod
      width_ratio: 0.06
      constriction: 0.3
      size_ratio: 1.3
      seed_count: 12
      curvature: 6
  Corydalis:
    tints: {purple: "#b4549c"}
    views: {insets: [sessile_flower, leaf]}
    habit:
      type: clump
      shoots: [[0, 640]]
      node_count: 2
      leaf_range: [0.5, 0.82]
      leaf_size: 250
      upper_leaf_scale: 0.9
      basal_leaf_count: 0
    leaf:
      pair_counts: [1, 1]
      color: "#7ca88c"
      lobe_exponent: 0.6
      lobe_count: 1
      segment_width: 0.7
    inflorescence:
      type: bracteate_raceme
      flower_count: 12
      length: 250
      pedicel_ratio: 0.4
      bract_sizes: [44, 24]
      flower_inclination: 92
      bud_share: 0.1
    flower:
      type: assembled
      display_direction: [1, 0, 0.3]
      parts:
        - form: shell
          path: [[0.4, 0], [0, 0.06], [-0.4, 0.17], [-0.56, 0.1], [-0.58, 0]]
          radii: [0.085, 0.095, 0.08, 0.06, 0.03]
          tip_color: pale
        - origin: [0.34, 0.04]
          azimuths: [0, 180]
          length: 0.3
          width: 0.9
          inclination: 25
          bend: 70
          fold: -0.6
          notch: 0.12
        - {form: shell, path: [[0.35, 0], [0.58, 0]], radii: [0.05, 0.055, 0], color: "#f8eef2"}
    fruit: {type: pod, width_ratio: 0.2, seed_form: round}
  Fumaria:
    tints: {pink: "#dc84ac"}
    stem: {radius: 2.8}
    views: {insets: [sessile_flower, leaf]}
    habit:
      type: clump
      shoots: [[0, 640], [-150, 500], [150, 410]]
      shoot_curve: 2.5
      node_count: 3
      leaf_size: 170
      upper_leaf_scale: 0.85
    leaf: {pair_counts: [3, 2], color: "#8cb09c", segment_width: 0.25}
    inflorescence:
      type: bracteate_raceme
      flower_count: 20
      length: 170
      pedicel_ratio: 0.3
      fruit_share: 0.25
      flower_inclination: 70
    flower:
      type: assembled
      display_direction: [1, 0.2, 0.2]
      parts:
        - form: shell
          path: [[-0.25, 0.1], [-0.1, 0.06], [0.3, 0], [0.72, 0]]
          radii: [0.02, 0.11, 0.08, 0.065, 0.08, 0.03]
          tip_color: "#54102c"
        - origin: [0.55, 0.03]
          azimuths: [0, 180]
          length: 0.22
          width: 0.6
          inclination: 20
          bend: 40
          fold: -0.6
          color: "#6c1838"
        - origin: [0, 0.1]
          azimuths: [-90, 90]
          length: 0.26
          width: 0.55
          inclination: 0
          color: pale
    fruit: {size_ratio: 0.3, color: "#94ac64"}
  Papaver:
    stem: {radius: 3}
    views: {insets: [fruit, stem_node], flower: [flower, flower_side]}
    habit:
      type: clump
      shoots: [[10, 670], [-140, 510]]
      node_count: 3
      leaf_range: [0.12, 0.6]
      leaf_size: 185
      upper_leaf_scale: 0.75
      basal_leaf_count: 4
      basal_leaf_size: 210
      branch_count: 0
    leaf: {lobe_count: 5, lobe_depth: 0.85}
    inflorescence: {type: solitary, flower_count: 1, length: 120}
    flower: {type: assembled, display_direction: [0.15, 0.75, 1]}
    fruit: {seed_form: kidney, seed_color: "#4c4044"}
species:
  Chelidonium majus:
    inflorescence: {flower_size: 84}
  Corydalis cava:
    inflorescence: {flower_size: 74}
  Fumaria officinalis:
    inflorescence: {flower_size: 40}
  Papaver dubium:
    tints: {red: "#ec6440"}
    views: {fruit: [fruit, seed]}
    leaf: {color: "#80a484"}
    inflorescence: {flower_size: 161}
    flower:
      accent_color: "#e45434"
      parts:
        - azimuths: [45, 225]
          length: 0.55
          width: 1.4
          inclination: 66
          bend: -22
          cup: 0.6
          widest_at: 0.66
          base_color: accent
          vein_opacity: 0.25
        - origin: [0.04, 0]
          azimuths: [135, 315]
          length: 0.5
          width: 1.2
          inclination: 58
          bend: -25
          widest_at: 0.66
          base_color: accent
          vein_opacity: 0.25
        - form: stamens
          origin: [0.2, 0]
          count: 44
          length: 0.17
          inclination: 72
          width: 0.2
          color: "#383044"
          base_color: "#40283c"
        - form: shell
          path: [[0.18, 0], [0.36, 0]]
          radii: [0.02, 0.06, 0.07, 0.07, 0]
          color: "#a4b878"
    fruit:
      type: assembled
      parts:
        - form: shell
          path: [[0, 0], [0.95, 0]]
          radii: [0.03, 0.1, 0.15, 0.18, 0.17]
          color: "#a0b484"
        - form: cup
          count: 7
          notch: 0.2
          path: [[1, 0], [0.98, 0.1], [0.92, 0.19]]
          color: "#8c8458"
  Papaver rhoeas:
    tints: {red: "#e02820"}
    views: {fruit: [fruit, seed]}
    inflorescence: {flower_size: 221}
    flower:
      accent_color: "#3c1420"
      parts:
        - azimuths: [45, 225]
          length: 0.55
          width: 1.4
          inclination: 66
          bend: -22
          cup: 0.6
          widest_at: 0.66
          base_color: accent
          vein_opacity: 0.25
        - origin: [0.04, 0]
          azimuths: [135, 315]
          length: 0.5
          width: 1.2
          inclination: 58
          bend: -25
          widest_at: 0.66
          base_color: accent
          vein_opacity: 0.25
        - form: stamens
          origin: [0.2, 0]
          count: 44
          length: 0.17
          inclination: 72
          width: 0.2
          color: "#383044"
          base_color: "#40283c"
        - form: shell
          path: [[0.18, 0], [0.36, 0]]
          radii: [0.02, 0.06, 0.07, 0.07, 0]
          color: "#a4b878"
    fruit:
      type: assembled
      parts:
        - form: shell
          path: [[0, 0], [0.72, 0]]
          radii: [0.04, 0.27, 0.34, 0.35, 0.3]
          color: "#a0b484"
        - form: cup
          count: 11
          notch: 0.2
          path: [[0.82, 0], [0.79, 0.2], [0.69, 0.38]]
          color: "#7c7050"
