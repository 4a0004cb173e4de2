id: 752
scientific_name: Trifolium alpinum
author: L.
synonyms: []
common_names:
  de: Westalpen-Klee
  de_ch: Alpen-Klee
  en: Alpine Clover
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: flower
    de: Wenige, zwei Zentimeter lange, rosapurpurne, duftende Blüten
    en: Few scented, rose-purple flowers two centimetres long
  - organ: leaf
    de: Blätter grundständig, mit drei schmal lanzettlichen Blättchen
    en: Leaves basal, with three narrowly lanceolate leaflets
morphology:
  de: >-
    Die kahle Pflanze entspringt einer mächtigen, oben faserschopfigen Pfahlwurzel. Alle Blätter
    sind grundständig und haben drei lineal-lanzettliche, fast ganzrandige Blättchen. Der blattlose
    Schaft trägt einen lockeren Kopf aus nur drei bis zwölf gestielten Blüten. Diese sind fleischrosa
    bis purpurn, rund zwei Zentimeter lang und duften stark.
  en: >-
    This hairless plant springs from a massive taproot topped with fibres. All leaves are basal
    and have three linear-lanceolate, almost entire leaflets. The leafless stalk carries a loose
    head of only three to twelve stalked flowers. These are flesh-pink to purple, about two centimetres
    long and strongly scented.
facts:
  de: >-
    Er hat die größten Einzelblüten aller heimischen Kleearten und verrät sich oft schon durch
    den Duft. In Borstgras- und Krummseggenrasen zeigt er sauren Boden an; Gämsen und Murmeltiere
    suchen ihn gezielt auf.
  en: >-
    It has the largest single flowers of any native clover and often gives itself away by scent.
    In Mat-grass and Carex curvula turf it indicates acid soil; chamois and marmots seek it out.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [head, umbel]
  inflorescence_outline: [ball]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate, linear]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
