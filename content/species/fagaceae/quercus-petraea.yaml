id: 595
scientific_name: Quercus petraea
author: (Matt.) Liebl.
synonyms: [Quercus sessiliflora]
common_names:
  de: Trauben-Eiche
  de_ch: Trauben-Eiche
  en: Sessile Oak
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [2000, 3500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Eicheln und Laub sind durch Gerbstoffe schwach giftig, vor allem für Weidetiere.
  en: Acorns and foliage are mildly poisonous through tannins, above all to livestock.
key_features:
  - organ: leaf
    de: Blätter rund gelappt, Stiel 1–3 cm lang, Grund keilig
    en: Leaves round-lobed, stalk 1–3 cm long, base wedge-shaped
  - organ: fruit
    de: Eicheln fast ungestielt, zu mehreren gehäuft
    en: Acorns almost stalkless, several together
morphology:
  de: >-
    Der Stamm reicht meist bis in den Wipfel, die jungen Zweige sind kahl. Die gleichmäßig gelappten
    Blätter verschmälern sich ohne Öhrchen in einen ein bis drei Zentimeter langen Stiel. Ihre
    Seitennerven enden fast nur in den Lappen; unterseits sitzen winzige Sternhaare. Die gedrungenen
    Eicheln stehen zu mehreren dicht am Zweig.
  en: >-
    The trunk usually continues into the top of the crown, and young twigs are hairless. The evenly
    lobed leaves taper without auricles into a stalk one to three centimetres long. Their side
    veins end almost only in the lobes, and tiny star hairs sit beneath. The stubby acorns cluster
    close to the twig.
facts:
  de: >-
    Sie bevorzugt trockenere, steinige Hänge und meidet Staunässe. Ihr engringiges Holz ist für
    Furniere und Fässer begehrt. Merke: Bei beiden häufigen Eichen ist nur eines gestielt, hier
    das Blatt, bei der Stiel-Eiche die Frucht.
  en: >-
    It prefers drier, stony slopes and avoids waterlogging. Its close-ringed timber is sought
    for veneers and barrels. Each of the two common oaks has one thing stalked: here the leaf,
    in Pedunculate Oak the fruit.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [brown]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [half_shade, sun]
