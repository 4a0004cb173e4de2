id: 481
scientific_name: Myosotis arvensis
author: (L.) Hill
synonyms: [Myosotis intermedia]
common_names:
  de: Acker-Vergissmeinnicht
  de_ch: Acker-Vergissmeinnicht
  en: Field Forget-me-not
levels: [L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Kann lebergiftige Pyrrolizidinalkaloide enthalten.
  en: May contain pyrrolizidine alkaloids, which are toxic to the liver.
key_features:
  - organ: flower
    de: Blüten hellblau, nur 2–4 mm, Saum trichterig vertieft
    en: Flowers pale blue, only 2–4 mm, limb cupped
  - organ: fruit
    de: Fruchtkelch geschlossen, hakig behaart; Stiel doppelt so lang
    en: Fruiting calyx closed, with hooked hairs; stalk twice its length
morphology:
  de: >-
    Das graugrüne, dicht behaarte Kraut verzweigt sich meist schon am Grund. Die Rosettenblätter
    sind spatelig, die sitzenden Stängelblätter länglich lanzettlich. Die blattlosen Wickel tragen
    an der eingerollten Spitze wenige offene Blüten mit gelbem Schlund und strecken sich später
    stark, wobei die Fruchtstiele schräg aufwärts abstehen.
  en: >-
    This grey-green, densely hairy herb usually branches right from the base. The rosette leaves
    are spoon-shaped, the sessile stem leaves oblong-lanceolate. The leafless cymes carry a few
    open, yellow-throated flowers at their coiled tips and later lengthen greatly, with the fruit
    stalks slanting upwards.
facts:
  de: >-
    Es wächst ein- bis zweijährig auf Äckern, Brachen und Waldschlägen. Die Fruchtkelche haften
    als kleine Kletten an Fell und Socken. Myosotis bedeutet Mäuseohr, nach den weich behaarten,
    gerundeten Blättern.
  en: >-
    It grows as an annual or biennial in fields, fallows and clearings. The fruiting calyces cling
    to fur and socks as tiny burs. Myosotis means mouse ear, after the softly hairy, rounded leaves.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [coiled_cyme]
  inflorescence_outline: [bunch, spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft, rough]
  leaf_color: [gray, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [hooks]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
