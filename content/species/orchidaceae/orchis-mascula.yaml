id: 497
scientific_name: Orchis mascula
author: (L.) L.
synonyms: []
common_names:
  de: Stattliches Knabenkraut
  de_ch: Stattliche Orchis
  en: Early-purple Orchid
levels: [L2, L3, SILVER]
height_cm: [20, 50]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Sporn waagrecht bis aufwärts gerichtet
    en: Spur horizontal or pointing upwards
  - organ: flower
    de: Purpurne Blüten mit häutigen, gefärbten Tragblättern
    en: Purple flowers with membranous, coloured bracts
  - organ: leaf
    de: Glänzende, oft gefleckte Blätter in Rosette
    en: Glossy, often spotted leaves in a rosette
morphology:
  de: >-
    Aus einer Rosette länglicher, häufig dunkel gefleckter oder gesprenkelter Blätter steigt der
    oben purpurne, nur von Scheiden umhüllte Stängel. Die walzliche Ähre ist ziemlich locker.
    Die beiden seitlichen Perigonblätter sind aufgerichtet; die dreilappige Lippe hat eine helle,
    punktierte Mitte. Der Sporn ist etwa so lang wie der Fruchtknoten.
  en: >-
    From a rosette of oblong leaves, often blotched or speckled dark, rises a stem that is purple
    above and clad only in sheaths. The cylindrical spike is fairly loose. The two lateral tepals
    stand erect, and the three-lobed lip has a pale, dotted centre. The spur is about as long
    as the ovary.
facts:
  de: >-
    Als eine der ersten Orchideen des Jahres täuscht sie frisch erwachte Hummelköniginnen, denn
    ihr Sporn ist leer. Orchis heißt Hoden und meint wie der Name Knabenkraut die beiden rundlichen
    Knollen.
  en: >-
    One of the year's first orchids, it deceives newly woken bumblebee queens, for its spur is
    empty. Orchis is Greek for testicle and, like mascula, alludes to the pair of rounded tubers.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [orchid]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [spotted]
  spur: [long]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [spotted, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, dry_grassland, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
