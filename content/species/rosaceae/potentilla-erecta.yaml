id: 569
scientific_name: Potentilla erecta
author: (L.) Raeusch.
synonyms: [Potentilla tormentilla, Tormentilla erecta]
common_names:
  de: Blutwurz
  de_ch: Blutwurz
  en: Tormentil
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gelbe Blüten mit nur vier Kronblättern
    en: Yellow flowers with only four petals
  - organ: leaf
    de: Blätter sitzend, dreizählig, mit zwei großen Nebenblättern
    en: Leaves sessile, trifoliate, with two large stipules
morphology:
  de: >-
    Dem knollig verdickten Rhizom entspringen dünne, aufsteigende Stängel, die nie wurzeln. Die
    dreizähligen, grob gesägten Stängelblätter sitzen und erscheinen durch die großen, eingeschnittenen
    Nebenblätter fünfzählig. Die Grundblätter sind zur Blütezeit meist verwelkt. Etwa zentimeterbreite,
    gelbe, vierzählige Blüten stehen einzeln auf langen, fadendünnen Stielen.
  en: >-
    Thin, ascending stems that never root spring from the tuberous rhizome. The trifoliate, coarsely
    serrate stem leaves are sessile and appear five-fingered because of the large, cut stipules.
    The basal leaves have usually withered by flowering time. Yellow, four-parted flowers about
    a centimetre wide stand singly on long, thread-like stalks.
facts:
  de: >-
    Das gerbstoffreiche Rhizom läuft an Schnittflächen blutrot an und diente zum Gerben und Färben.
    Als Magerkeitszeiger wächst die Art in Borstgrasrasen, Heiden und Streuwiesen, gleich ob trocken
    oder nass.
  en: >-
    The tannin-rich rhizome turns blood-red where cut and was used for tanning and dyeing. An
    indicator of poor soil, the species grows in Mat-grass swards, heaths and litter meadows,
    whether dry or wet.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [solitary, cyme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [trifoliate]
  foliage_type: [hand_like, clover_like]
  leaf_margin: [serrate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [heath, wetland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun, half_shade]
