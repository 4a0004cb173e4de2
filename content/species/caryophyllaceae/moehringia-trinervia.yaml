id: 477
scientific_name: Moehringia trinervia
author: (L.) Clairv.
synonyms: []
common_names:
  de: Dreinervige Nabelmiere
  de_ch: Dreinervige Nabelmiere
  en: Three-nerved Sandwort
levels: [BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter spitz eiförmig mit drei bogigen Längsnerven
    en: Leaves pointed ovate with three arching veins
  - organ: flower
    de: Kronblätter ungeteilt, kürzer als der Kelch
    en: Petals undivided, shorter than the sepals
morphology:
  de: >-
    Schlaffes, ästiges Waldkraut mit ringsum kurz behaartem Stängel. Die gestielten, spitz eiförmigen
    Blätter zeigen im Gegenlicht drei, seltener fünf bogige Längsnerven. Die kleinen Blüten stehen
    auf langen, dünnen Stielen; ihre ganzrandigen weißen Kronblätter bleiben deutlich kürzer als
    die zugespitzten, hautrandigen Kelchblätter. Die Samen glänzen schwarz.
  en: >-
    A weak, branching woodland herb whose stem is shortly hairy all round. Held to the light,
    the stalked, pointed ovate leaves show three, sometimes five, arching veins. Small flowers
    stand on long, thin stalks; their entire white petals are clearly shorter than the tapering,
    papery-edged sepals. The seeds are glossy black.
facts:
  de: >-
    Am Nabel des Samens sitzt ein weißes, ölreiches Anhängsel, dessentwegen Ameisen ihn verschleppen.
    Im Wald zeigt die Art Stellen an, wo sich Streu rasch zersetzt und Stickstoff frei wird.
  en: >-
    Each seed bears a white, oily appendage at its scar, for which ants carry it away. In woods
    the species shows where litter is breaking down quickly and releasing nitrogen.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme, axillary]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [parallel]
  leaf_hairs: [sparse, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
