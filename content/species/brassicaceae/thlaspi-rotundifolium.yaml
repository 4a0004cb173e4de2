id: 743
scientific_name: Thlaspi rotundifolium
author: (L.) Gaudin
german_checklist_name: Noccaea rotundifolia
synonyms: [Noccaea rotundifolia, Thlaspi cepaeifolium subsp. rotundifolium]
common_names:
  de: Rundblättriges Hellerkraut
  de_ch: Rundblättriges Täschelkraut
  en: Round-leaved Penny-cress
levels: [L3]
height_cm: [5, 15]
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
    de: Blüten lila, duftend, in dichten, halbkugeligen Trauben
    en: Flowers lilac, scented, in dense, domed racemes
  - organ: leaf
    de: Blätter rundlich, fleischig, blaugrün
    en: Leaves rounded, fleshy, blue-green
  - organ: habitat
    de: Beweglicher Kalkschutt
    en: Mobile limestone scree
morphology:
  de: >-
    Lange, dünne Triebe kriechen durch das Geröll und enden in lockeren Rosetten. Die kahlen,
    dicklichen, bläulich grünen Blätter sind rundlich und meist ganzrandig; am Stängel sitzen
    sie mit Öhrchen. Die hellvioletten, dunkler geaderten Blüten bilden gedrängte Doldentrauben.
    Die verkehrt eiförmigen Schötchen sind gekielt, aber kaum geflügelt.
  en: >-
    Long, thin shoots creep through the rubble and end in loose rosettes. The hairless, thickish,
    bluish-green leaves are rounded and mostly entire; on the stem they clasp with auricles. Light
    violet, darker-veined flowers form crowded, flat-topped racemes. The obovate fruits are keeled
    but scarcely winged.
facts:
  de: >-
    Als Schuttwanderer verankert es sich mit tiefer Pfahlwurzel und lässt seine Triebe mit den
    Steinen talwärts rutschen. Nach ihm heißt die Täschelkrauthalde, die typische Pflanzengesellschaft
    alpiner Kalkschutthänge.
  en: >-
    A true scree wanderer, it anchors itself by a deep taproot and lets its shoots slide downhill
    with the stones. The typical plant community of alpine limestone scree is named after it.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb, raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, ovate]
  leaf_division: [simple]
  foliage_type: [tiny, rounded]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [silicle]
  fruit_shape: [egg, flat]
  fruit_appendage: [beak]
  habitat: [scree]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
