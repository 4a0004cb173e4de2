id: 443
scientific_name: Luzula pilosa
author: (L.) Willd.
synonyms: []
common_names:
  de: Haar-Hainsimse
  de_ch: Behaarte Hainsimse
  en: Hairy Wood-rush
levels: [L2, L3, BRONZE, SILVER]
height_cm: [15, 35]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einzeln an langen, später zurückgeschlagenen Ästen
    en: Flowers single on long branches that later bend back
  - organ: leaf
    de: Grundblätter 5–10 mm breit, lang weiß bewimpert
    en: Basal leaves 5–10 mm wide, with long white hairs
morphology:
  de: >-
    Kleine, wintergrüne Horste mit flachen, glänzenden, dicht bewimperten Grundblättern; die Stängelblätter
    sind viel kürzer und schmaler. Die doldenähnliche Spirre trägt an dünnen, ungleich langen
    Ästen meist nur je eine braune, weiß gerandete Blüte. Die birnenförmige, gelbgrüne Kapsel
    enthält drei Samen mit langem, sichelförmigem Anhängsel.
  en: >-
    Small evergreen tufts with flat, glossy, densely fringed basal leaves; the stem leaves are
    much shorter and narrower. The thin, unequal branches of the umbel-like inflorescence mostly
    bear just one brown, white-edged flower each. The pear-shaped, yellowish-green capsule contains
    three seeds with a long, sickle-shaped appendage.
facts:
  de: >-
    Die Art gehört zu den ersten Frühblühern mäßig saurer Laub- und Nadelwälder. Ameisen tragen
    ihre Samen ein, verzehren das Anhängsel und lassen den Rest keimfähig liegen. Pilosa heißt
    behaart.
  en: >-
    It is among the first plants to flower in mildly acid broadleaved and conifer woods. Ants
    gather its seeds, consume the appendage and leave the rest ready to germinate. Pilosa means
    hairy.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown]
  rush_inflorescence: [loose]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [ciliate]
  leaf_color: [green, dark_glossy]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
