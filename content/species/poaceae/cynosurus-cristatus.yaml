id: 222
scientific_name: Cynosurus cristatus
author: L.
synonyms: []
common_names:
  de: Weide-Kammgras
  de_ch: Wiesen-Kammgras
  en: Crested Dog's-tail
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Schmale, einseitswendige Ährenrispe mit sichtbarer Zickzackachse
    en: Narrow, one-sided head showing its zigzag axis
  - organ: flower
    de: Kammförmige sterile Ährchen neben den fruchtbaren
    en: Comb-like sterile spikelets beside the fertile ones
morphology:
  de: >-
    Kleine Horste mit drahtigen Halmen und kahlen, 2–3 mm breiten Blättern. Die linealische, dichte
    Ährenrispe ist einseitswendig, sodass auf der Rückseite die geschlängelte Achse frei liegt.
    Vor jedem fruchtbaren, wenigblütigen Ährchen steht ein unfruchtbares, dessen leere Spelzen
    wie Zinken angeordnet sind.
  en: >-
    Small tufts with wiry culms and hairless leaves 2–3 mm wide. The dense, linear spike-like
    panicle faces one way, leaving the wavy axis exposed at the back. In front of each fertile,
    few-flowered spikelet stands a sterile one whose empty scales are arranged like the teeth
    of a comb.
facts:
  de: >-
    Das trittfeste Gras gibt der Kammgrasweide, dem Cynosurion, den Namen. Das Vieh lässt die
    zähen Halme stehen, die so ungestört aussamen. Cynosurus ist griechisch für Hundeschwanz.
  en: >-
    Resistant to trampling, it gives its name to the pasture type Cynosurion. Livestock leave
    the tough culms standing, so they seed undisturbed. Cynosurus is Greek for dog's tail.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [two_or_three, four_or_more]
  spikelet_length: [under_4_mm, 4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
