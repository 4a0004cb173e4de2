id: 555
scientific_name: Polygonatum verticillatum
author: (L.) All.
synonyms: []
common_names:
  de: Quirl-Weißwurz
  de_ch: Quirlblättriges Salomonssiegel
  en: Whorled Solomon's-seal
levels: [L3]
height_cm: [30, 90]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die roten Beeren und alle übrigen Teile enthalten giftige Saponine.
  en: The red berries and all other parts contain poisonous saponins.
key_features:
  - organ: leaf
    de: Schmale Blätter zu drei bis sieben in Quirlen
    en: Narrow leaves in whorls of three to seven
  - organ: flower
    de: Kleine, grünlich weiße Röhrenblüten unter den Quirlen hängend
    en: Small, greenish-white tubular flowers hanging below the whorls
morphology:
  de: >-
    Der kantige, kahle Stängel steht straff aufrecht und trägt mehrere Stockwerke lineal-lanzettlicher,
    unterseits bläulich grüner Blätter. Aus den Achseln hängen dünne Stiele mit je ein bis vier
    nur 7–10 mm langen, weißen Blüten mit grünen Zipfeln. Die Beeren sind zuerst rot punktiert,
    später rot bis dunkel purpurn.
  en: >-
    The angular, hairless stem stands stiffly upright and carries several tiers of linear-lanceolate
    leaves, bluish green beneath. From the axils hang thin stalks, each with one to four white,
    green-tipped flowers only 7–10 mm long. The berries are dotted with red at first, later red
    to dark purple.
facts:
  de: >-
    In kühlen Bergwäldern und Hochstaudenfluren löst sie ihre Verwandten des Tieflands ab. Quirlständige
    Blätter, lateinisch verticillatus, sind bei Einkeimblättrigen selten; die parallelen Nerven
    verraten dennoch die Zugehörigkeit.
  en: >-
    In cool mountain woods and tall-herb stands it takes over from its lowland relatives. Whorled
    leaves, verticillatus in Latin, are rare among monocots, but the parallel veins still show
    where it belongs.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [tube]
  petal_count: [six]
  flower_size: [5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [shade, half_shade]
