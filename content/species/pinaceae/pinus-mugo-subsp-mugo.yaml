id: 536
scientific_name: Pinus mugo subsp. mugo
author: Turra
synonyms: [Pinus pumilio, Pinus mughus]
common_names:
  de: Latschen-Kiefer
  de_ch: Leg-Föhre
  en: Dwarf Mountain-pine
levels: [L3]
height_cm: [100, 300]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig durch das terpenreiche Nadelöl.
  en: The terpene-rich needle oil is mildly poisonous.
key_features:
  - organ: habit
    de: Strauch mit niederliegenden, bogig aufsteigenden Ästen
    en: Shrub with prostrate branches curving upwards
  - organ: leaf
    de: Nadeln zu zweit, beidseits dunkelgrün
    en: Needles in pairs, dark green on both sides
  - organ: fruit
    de: Zapfen symmetrisch, fast sitzend, ohne Haken
    en: Cones symmetrical, almost stalkless, without hooks
morphology:
  de: >-
    Ein Hauptstamm fehlt; die biegsamen, grauschwarz berindeten Äste verflechten sich zu kaum
    durchdringlichen Dickichten. Die steifen, 3–6 cm langen Nadeln stehen dicht, sind oft sichelig
    gebogen und kaum gedreht. Die glänzenden, eiförmigen Zapfen werden 2–5 cm lang und haben ringsum
    gleich geformte, ziemlich flache Schuppenschilder.
  en: >-
    There is no main trunk; the flexible branches, with grey-black bark, interlace into almost
    impenetrable thickets. The stiff needles, 3–6 cm long, are crowded, often sickle-shaped and
    scarcely twisted. The glossy ovoid cones reach 2–5 cm and have rather flat scale tips of the
    same shape all round.
facts:
  de: >-
    Sie bildet den Krummholzgürtel der östlichen Kalkalpen und festigt Schutthalden. Die elastischen
    Äste legen sich unter der Schneelast nieder, sodass Lawinen über sie hinweggleiten, wo aufrechte
    Bäume brechen würden.
  en: >-
    It forms the krummholz belt of the eastern limestone Alps and stabilises scree. The springy
    branches lie down under the weight of snow, letting avalanches slide over them where upright
    trees would snap.
traits:
  plant_group: [conifer]
  growth_form: [shrub]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [dark_glossy, green]
  leaf_persistence: [evergreen]
  needle_grouping: [pairs]
  needle_stripes: [none]
  bark: [scaly]
  fruit_type: [cone]
  cone_posture: [spreading]
  habitat: [heath, scree]
  altitude: [subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
