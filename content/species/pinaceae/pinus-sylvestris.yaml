id: 538
scientific_name: Pinus sylvestris
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Kiefer
  de_ch: Wald-Föhre
  en: Scots Pine
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1500, 4000]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Ihr Terpentin ist schwach giftig und reizt Haut und Schleimhäute.
  en: Its turpentine is mildly poisonous and irritates skin and mucous membranes.
key_features:
  - organ: stem
    de: Rinde im oberen Stammteil fuchsrot, dünn abblätternd
    en: Bark of the upper trunk fox-red, flaking thinly
  - organ: leaf
    de: Nadeln zu zweit, blaugrün, gedreht
    en: Needles in pairs, blue-green, twisted
  - organ: fruit
    de: Zapfen matt, an deutlichem Stiel herabgebogen
    en: Cones dull, bent down on a distinct stalk
morphology:
  de: >-
    Alte Bäume tragen eine lockere, oft schirmförmige Krone auf hohem, astfreiem Stamm, der unten
    von graubrauner Plattenborke bedeckt ist. Die spitzen Nadeln werden 4–7 cm lang. Gelbe männliche
    Blüten häufen sich am Grund der jungen Triebe. Die eikegelförmigen, graubraunen Zapfen entlassen
    geflügelte Samen.
  en: >-
    Old trees carry an open, often flat-topped crown on a tall, clean trunk, covered below in
    grey-brown plates of bark. The pointed needles are 4–7 cm long. Yellow male cones cluster
    at the base of the young shoots. The conical, grey-brown seed cones release winged seeds.
facts:
  de: >-
    Die genügsame Lichtbaumart hält sich von Natur aus dort, wo es der Buche zu trocken, zu nass
    oder zu arm ist. Ihr massenhaft verwehter Pollen färbt im Mai als Schwefelregen die Pfützen
    gelb.
  en: >-
    Undemanding but hungry for light, it naturally persists wherever the ground is too dry, too
    wet or too poor for beech. In May its wind-blown pollen turns puddles yellow, an effect known
    as sulphur rain.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [blue_green]
  leaf_persistence: [evergreen]
  needle_grouping: [pairs]
  needle_stripes: [none]
  bark: [scaly, peeling]
  fruit_type: [cone]
  cone_posture: [hanging]
  habitat: [forest, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic, calcareous]
  light: [sun]
