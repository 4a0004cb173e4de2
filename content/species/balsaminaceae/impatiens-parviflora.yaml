id: 376
scientific_name: Impatiens parviflora
author: DC.
synonyms: []
common_names:
  de: Kleinblütiges Springkraut
  de_ch: Kleinblütiges Springkraut
  en: Small Balsam
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 100]
flowering_months: [6, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Blüten blassgelb, um 1 cm, aufrecht, Sporn gerade
    en: Flowers pale yellow, about 1 cm, upright, spur straight
  - organ: leaf
    de: Blätter wechselständig, zugespitzt, fein und scharf gesägt
    en: Leaves alternate, pointed, finely and sharply serrate
morphology:
  de: >-
    Das kahle, flach wurzelnde Kraut hat einen glasigen, hellgrünen Stängel. Seine elliptischen
    Blätter sind im oberen Teil am größten und laufen keilig in den Stiel aus. Über dem Laub stehen
    lockere Trauben aus vier bis zehn unscheinbaren Blüten. Die keuligen, bis 2 cm langen Kapseln
    springen elastisch auf.
  en: >-
    This hairless, shallow-rooted herb has a glassy, light green stem. Its elliptic leaves are
    largest towards the top and taper into their stalks. Loose racemes of four to ten modest flowers
    stand above the foliage. The club-shaped capsules, up to 2 cm long, spring open elastically.
facts:
  de: >-
    Die mittelasiatische Art entkam in den 1830er-Jahren aus botanischen Gärten wie Genf und Dresden.
    Als einer von wenigen Neophyten dringt sie in schattige Wälder ein; die Samen reisen im Schmutz
    von Forstfahrzeugen.
  en: >-
    This Central Asian species escaped in the 1830s from botanic gardens such as Geneva and Dresden.
    It is one of the few aliens to penetrate shady forest, its seeds travelling in the mud on
    forestry vehicles.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [irregular]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [spotted]
  spur: [short]
  calyx: [absent]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest, forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [shade, half_shade]
