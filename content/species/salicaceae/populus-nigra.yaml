id: 562
scientific_name: Populus nigra
author: L.
synonyms: []
common_names:
  de: Schwarz-Pappel
  de_ch: Schwarz-Pappel
  en: Black-poplar
levels: [L3]
height_cm: [1500, 3000]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I/N
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rautenförmig bis dreieckig, lang zugespitzt, kahl
    en: Leaves diamond-shaped to triangular, long-pointed, hairless
  - organ: stem
    de: Tief netzig gefurchte Borke, oft mit Maserknollen
    en: Deeply furrowed, netted bark, often with burrs
morphology:
  de: >-
    Der mächtige, oft schiefe Stamm trägt eine dunkle, tiefrissige Borke und knollige Wucherungen.
    Die runden, gelblichen Zweige haben spitze, klebrige Knospen. Die beiderseits grünen, fein
    kerbig gesägten Blätter sitzen an seitlich abgeflachten Stielen und besitzen am Grund keine
    Drüsen. Männliche Kätzchen sind rot, weibliche gelbgrün.
  en: >-
    The massive, often leaning trunk carries dark, deeply fissured bark and knobbly burrs. The
    round, yellowish twigs have pointed, sticky buds. The leaves, green on both sides and finely
    round-toothed, sit on laterally flattened stalks and have no glands at the base. Male catkins
    are red, female ones yellow-green.
facts:
  de: >-
    Ihre kurzlebigen Samen keimen nur auf frischen Kies- und Sandbänken, die regulierten Flüssen
    fehlen. Die meisten ähnlichen Bäume sind gepflanzte Hybrid-Pappeln. Die säulenförmige Pyramiden-Pappel
    ist eine Kulturform dieser Art.
  en: >-
    Its short-lived seeds germinate only on fresh gravel and sand bars, which regulated rivers
    lack. Most similar trees are planted hybrid poplars. The columnar Lombardy Poplar is a cultivated
    form of this species.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [many]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [diamond, triangular]
  leaf_division: [simple]
  foliage_type: [nettle_like, oval]
  leaf_margin: [crenate, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [brown]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [forest, water]
  altitude: [colline]
  soil_moisture: [damp]
  soil_reaction: [calcareous, neutral]
  light: [sun]
