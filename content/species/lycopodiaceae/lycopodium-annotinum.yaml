id: 445
scientific_name: Lycopodium annotinum
author: L.
synonyms: [Spinulum annotinum]
common_names:
  de: Sprossender Bärlapp
  de_ch: Wald-Bärlapp
  en: Interrupted Clubmoss
levels: [L2, L3]
height_cm: [10, 30]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das Kraut enthält Alkaloide und ist schwach giftig.
  en: The shoots contain alkaloids and are mildly poisonous.
key_features:
  - organ: fruit
    de: Sporenähren einzeln und ungestielt an den Astenden
    en: Cones solitary and stalkless at the branch tips
  - organ: leaf
    de: Blätter waagrecht abstehend, stechend spitz, ohne Haarspitze
    en: Leaves spreading horizontally, sharply pointed, without a hair tip
  - organ: habit
    de: Meterlang kriechend mit aufrechten Ästen
    en: Creeping for metres, with upright branches
morphology:
  de: >-
    Der Hauptspross kriecht über einen Meter weit auf dem Waldboden und treibt aufrechte, wenig
    gegabelte Äste. Die schmal lanzettlichen, fein gesägten Blätter stehen sparrig ab und enden
    ohne Glashaar. Einschnürungen markieren die Grenzen der Jahrestriebe. An den Astspitzen sitzt
    je eine gelbliche, ungestielte Sporenähre.
  en: >-
    The main stem creeps for over a metre across the forest floor and sends up erect, sparingly
    forked branches. The narrowly lanceolate, finely serrate leaves spread stiffly and end without
    a hair point. Constrictions mark the limits of each year's growth. One yellowish, stalkless
    cone sits at each fertile branch tip.
facts:
  de: >-
    Annotinum, «vorjährig», verweist auf die ablesbaren Jahrestriebe. Die Art zeigt Rohhumus in
    naturnahen Fichtenwäldern an. Bärlappsporen verpuffen in einer Flamme grell und dienten als
    Theaterblitz.
  en: >-
    Annotinum, 'of last year', refers to the visible annual increments. The species indicates
    raw humus in near-natural spruce forest. Clubmoss spores flare brightly in a flame and once
    provided stage lightning.
traits:
  plant_group: [clubmoss]
  growth_form: [creeping, ascending]
  leaf_arrangement: [alternate]
  leaf_shape: [needle, lanceolate]
  habitat: [forest, heath]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [shade, half_shade]
