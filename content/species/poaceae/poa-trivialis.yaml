id: 550
scientific_name: Poa trivialis
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Rispengras
  de_ch: Gemeines Rispengras
  en: Rough Meadow-grass
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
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
    de: Blatthäutchen lang und spitz, Scheiden rau
    en: Ligule long and pointed, sheaths rough
  - organ: habit
    de: Oberirdische Kriechtriebe
    en: Creeping shoots above ground
morphology:
  de: >-
    Lockerrasiges Gras mit dünnen oberirdischen Ausläufern und aufsteigenden Halmen. Die unterseits
    glänzenden Blätter verschmälern sich allmählich; die oberen Scheiden fühlen sich rau an und
    tragen ein 4–10 mm langes Blatthäutchen. Die ausgebreitete Rispe hat viele kleine, zwei- bis
    vierblütige Ährchen mit deutlich genervten, grannenlosen Deckspelzen.
  en: >-
    A loosely matted grass with thin surface runners and ascending culms. The leaves, glossy beneath,
    taper gradually; the upper sheaths feel rough and bear a ligule 4–10 mm long. The spreading
    panicle has many small spikelets of two to four florets with distinctly veined, awnless lemmas.
facts:
  de: >-
    Der Feuchte- und Nährstoffzeiger füllt Lücken im Grünland mit einem muffigen Filz, der sich
    leicht ausreißen lässt. Trivialis heißt alltäglich, wörtlich: an jeder Weggabelung zu finden.
  en: >-
    An indicator of moisture and nutrients that fills gaps in grassland with a musty mat, easily
    pulled up. Trivialis means commonplace, or literally to be found at every fork in the road.
traits:
  plant_group: [grass]
  growth_form: [ascending, tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [above_ground]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three, four_or_more]
  spikelet_length: [under_4_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, wetland, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
