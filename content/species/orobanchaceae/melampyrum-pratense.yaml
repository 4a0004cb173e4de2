id: 461
scientific_name: Melampyrum pratense
author: L.
synonyms: []
common_names:
  de: Wiesen-Wachtelweizen
  de_ch: Wiesen-Wachtelweizen
  en: Common Cow-wheat
levels: [L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten gelblich weiß bis gelb, 12–20 mm, Röhre gerade
    en: Flowers yellowish white to yellow, 12–20 mm, tube straight
  - organ: flower
    de: Blüten paarweise einseitswendig, Schlund fast geschlossen
    en: Flowers in pairs facing one way, throat almost closed
morphology:
  de: >-
    Das einjährige, locker verzweigte Kraut hat gegenständige, schmal lanzettliche, ganzrandige
    Blätter. Die grünen Tragblätter tragen im oberen Teil der Traube am Grund meist einige lange,
    spitze Zähne. Die waagrecht abstehende Krone ist etwa dreimal so lang wie der Kelch, dessen
    schmale Zähne nach vorn und oben weisen.
  en: >-
    This loosely branched annual has opposite, narrowly lanceolate, entire leaves. In the upper
    part of the raceme the green bracts usually bear a few long, pointed teeth at the base. The
    horizontal corolla is about three times as long as the calyx, whose narrow teeth point forwards
    and upwards.
facts:
  de: >-
    Der Name führt irre: Der Halbschmarotzer wächst kaum in Wiesen, sondern in sauren Wäldern,
    Heiden und Mooren. Seine Samen gleichen Weizenkörnern oder Ameisenpuppen und werden von Ameisen
    verschleppt.
  en: >-
    The name pratense misleads: this hemiparasite hardly grows in meadows, but in acid woods,
    heaths and bogs. Its seeds resemble wheat grains or ant pupae, and ants duly carry them away.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain, two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, square]
  stem_hairs: [hairless, in_lines]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg, flat]
  fruit_appendage: [none]
  habitat: [forest, forest_edge, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade]
