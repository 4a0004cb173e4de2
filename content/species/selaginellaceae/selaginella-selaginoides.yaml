id: 680
scientific_name: Selaginella selaginoides
author: (L.) Schrank & Mart.
synonyms: [Selaginella spinulosa]
common_names:
  de: Dorniger Moosfarn
  de_ch: Dorniger Moosfarn
  en: Lesser Clubmoss
levels: [L3]
height_cm: [3, 10]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter winzig, schraubig gestellt, am Rand fransig gezähnt
    en: Leaves tiny, spirally arranged, fringed with fine teeth
  - organ: habit
    de: Moosartig, mit aufrechten, gelblichen Ähren
    en: Moss-like, with upright, yellowish cones
morphology:
  de: >-
    Die fadendünnen Sprosse kriechen nur wenige Zentimeter weit und sind allseitig mit lanzettlichen,
    zwei bis drei Millimeter langen Blättchen besetzt, die einige wimperartige Zähne tragen. Aufrechte,
    gelbgrüne Äste enden in einer undeutlich abgesetzten Ähre. Deren untere Sporangien enthalten
    je vier Großsporen, die oberen zahlreiche Kleinsporen.
  en: >-
    The thread-thin shoots creep for just a few centimetres and are clothed all round in lanceolate
    leaves two to three millimetres long, each with a few hair-like teeth. Upright, yellow-green
    branches end in an ill-defined cone. Its lower sporangia each contain four megaspores, the
    upper ones numerous microspores.
facts:
  de: >-
    Mit getrennten weiblichen und männlichen Sporen zeigt er ein Prinzip, das auch der Samenbildung
    zugrunde liegt. In feuchten Alpenrasen und Kalkflachmooren entdeckt man ihn meist erst auf
    den Knien.
  en: >-
    With separate female and male spores it shows a principle that also underlies the seed. In
    damp alpine turf and calcareous fens it is seldom spotted except on hands and knees.
traits:
  plant_group: [clubmoss]
  growth_form: [creeping, ascending]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, scale]
  habitat: [alpine_grassland, wetland]
  altitude: [subalpine, alpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [calcareous]
  light: [sun]
