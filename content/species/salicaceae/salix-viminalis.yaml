id: 650
scientific_name: Salix viminalis
author: L.
synonyms: []
common_names:
  de: Korb-Weide
  de_ch: Korb-Weide
  en: Osier
levels: [SILVER]
height_cm: [200, 800]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter sehr lang und schmal, unterseits silbrig schimmernd
    en: Leaves very long and narrow, shimmering silver beneath
  - organ: stem
    de: Lange, gerade, biegsame, gelbgrüne Ruten
    en: Long, straight, pliant, yellow-green rods
morphology:
  de: >-
    Der hohe Strauch treibt straff aufrechte, jung grau behaarte Ruten. Seine lineal-lanzettlichen
    Blätter werden bis zwanzig Zentimeter lang, ihr ungezähnter Rand ist wellig und umgerollt.
    Unterseits glänzen kurze Seidenhaare, die in Richtung der Seitennerven liegen. Die dicht gereihten,
    sitzenden Kätzchen blühen vor dem Laub und haben behaarte Fruchtknoten.
  en: >-
    This tall shrub sends up stiffly erect rods, grey-haired when young. Its linear-lanceolate
    leaves reach twenty centimetres, their untoothed margin wavy and rolled under. Short silky
    hairs gleam beneath, lying in the direction of the side veins. The closely ranked, sessile
    catkins flower before the foliage and have hairy ovaries.
facts:
  de: >-
    Auf den Stock gesetzt, bildet sie in einem Sommer über zwei Meter lange Ruten; vimen ist lateinisch
    für Flechtwerk. Durch den Anbau ist sie weit über die Flussufer des Tieflands hinaus verbreitet
    worden.
  en: >-
    When coppiced it makes rods over two metres long in one summer; vimen is Latin for wickerwork.
    Cultivation has carried it far beyond its home on lowland river banks.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [rolled, entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted, hairless]
  bark: [smooth]
  bud_color: [gray, green]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [water]
  altitude: [colline]
  soil_moisture: [wet, damp]
  soil_reaction: [calcareous, neutral]
  light: [sun]
