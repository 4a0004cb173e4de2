id: 429
scientific_name: Lolium multiflorum
author: Lam.
synonyms: [Lolium italicum]
common_names:
  de: Vielblütiger Lolch
  de_ch: Italienisches Raygras
  en: Italian Rye-grass
levels: [L1, L2, L3, SILVER]
height_cm: [30, 100]
flowering_months: [6, 8]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Begrannte Ährchen mit der Schmalseite zur Achse
    en: Awned spikelets set edgeways to the axis
  - organ: leaf
    de: Jüngstes Blatt gerollt, Öhrchen lang
    en: Youngest leaf rolled, auricles long
morphology:
  de: >-
    Kurzlebiges, hellgrünes Horstgras mit unterseits stark glänzenden, bis 10 mm breiten Blättern
    und übergreifenden Öhrchen. Der Halm ist oben rau. Die bis 30 cm lange Ähre trägt zweizeilig
    flache Ährchen mit 10–20 begrannten Blüten. Die einzige Hüllspelze erreicht höchstens die
    halbe Ährchenlänge.
  en: >-
    A short-lived, light green tufted grass with overlapping auricles and leaves up to 10 mm wide,
    very glossy beneath. The culm is rough at the top. The spike, up to 30 cm long, bears two
    rows of flat spikelets with 10–20 awned florets. The single glume reaches at most half their
    length.
facts:
  de: >-
    Das auch Welsches Weidelgras genannte Futtergras stammt aus Südeuropa. In stark gedüngten
    Ansaatwiesen liefert es fünf und mehr Schnitte im Jahr, leidet aber unter harten Wintern.
  en: >-
    This fodder grass comes from southern Europe. In heavily manured sown meadows it yields five
    or more cuts a year, but it suffers in hard winters and under long snow cover.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual, biennial, perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [spike]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [short, long]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
