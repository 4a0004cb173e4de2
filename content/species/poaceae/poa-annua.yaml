id: 545
scientific_name: Poa annua
author: L.
synonyms: [Ochlopoa annua]
common_names:
  de: Einjähriges Rispengras
  de_ch: Einjähriges Rispengras
  en: Annual Meadow-grass
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [1, 12]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Niedrige, hellgrüne Büschel, fast ganzjährig blühend
    en: Low, light green tufts, flowering almost all year
  - organ: flower
    de: Lockere Rispe, unten mit ein bis zwei Ästen
    en: Open panicle with one or two lowest branches
  - organ: leaf
    de: Blätter weich, oft quer gewellt, mit Kahnspitze
    en: Leaves soft, often crinkled, with boat-shaped tip
morphology:
  de: >-
    Kleines, flach wurzelndes Gras mit etwas zusammengedrückten, knickig aufsteigenden Trieben.
    Die weichen Spreiten zeigen eine Doppelrille und oft Querrunzeln, das milchweiße Blatthäutchen
    ist 2–4 mm lang. Die dreieckige, etwas einseitige Rispe hat glatte, waagrecht abstehende Äste
    mit grünen, drei- bis siebenblütigen, grannenlosen Ährchen.
  en: >-
    A small, shallow-rooted grass with somewhat flattened shoots that bend upwards. The soft blades
    show a double groove and often cross-wrinkles; the milky ligule is 2–4 mm long. The triangular,
    rather one-sided panicle has smooth, horizontal branches with green, awnless spikelets of
    three to seven florets.
facts:
  de: >-
    Die Trittpflanze braucht vom Keimen bis zur Samenreife nur etwa zwei Monate. Dem Menschen
    ist sie in Pflasterfugen rund um die Welt und sogar bis in die Antarktis gefolgt.
  en: >-
    This plant of trodden ground needs only about two months from germination to ripe seed. It
    has followed people into pavement cracks around the world and even to Antarctica.
traits:
  plant_group: [grass]
  growth_form: [tuft, ascending]
  graminoid_habit: [low_tuft]
  life_span: [annual]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more, two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [flattened, round]
  fruit_type: [grain]
  habitat: [ruderal, arable, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
