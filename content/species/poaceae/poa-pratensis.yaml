id: 549
scientific_name: Poa pratensis
author: L.
synonyms: []
common_names:
  de: Wiesen-Rispengras
  de_ch: Wiesen-Rispengras
  en: Smooth Meadow-grass
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blatthäutchen kurz und gestutzt, Scheiden glatt
    en: Ligule short and truncate, sheaths smooth
  - organ: leaf
    de: Spreite mit Doppelrille und Kahnspitze
    en: Blade with double groove and boat-shaped tip
  - organ: habit
    de: Lange unterirdische Ausläufer
    en: Long rhizomes
morphology:
  de: >-
    Rasenbildendes, sattgrünes bis bläuliches Gras mit glatten Halmen. Die parallelrandigen, 2–5
    mm breiten Blätter enden in einer Kapuze, das Blatthäutchen misst etwa 1 mm. Die pyramidenförmige
    Rispe hat unten drei bis fünf Äste. Ihre eiförmigen, grannenlosen Ährchen sind oft violett
    überlaufen, die gekielten Deckspelzen am Grund wollig.
  en: >-
    A turf-forming, deep green to bluish grass with smooth culms. The parallel-sided leaves, 2–5
    mm wide, end in a hood, and the ligule measures about 1 mm. The pyramidal panicle has three
    to five lowest branches. Its ovate, awnless spikelets are often tinged purple, the keeled
    lemmas woolly at the base.
facts:
  de: >-
    Seine Ausläufer verweben Weiden und Sportrasen zu einer belastbaren Narbe; in Amerika heißt
    es Kentucky Bluegrass. Samen entstehen meist ohne Befruchtung. Die Doppelrille des Blattes
    merkt man sich als Skispur.
  en: >-
    Its rhizomes knit pastures and sports turf into a hard-wearing sward; Americans call it Kentucky
    Bluegrass. Seed mostly forms without fertilisation. Remember the double groove on the leaf
    as tramlines.
traits:
  plant_group: [grass]
  growth_form: [upright, tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three, four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [very_short, medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
