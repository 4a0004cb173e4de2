id: 763
scientific_name: Trisetum flavescens
author: (L.) P. Beauv.
synonyms: [Avena flavescens]
common_names:
  de: Gold-Grannenhafer
  de_ch: Wiesen-Goldhafer
  en: Yellow Oat-grass
levels: [L1, L2, L3, SILVER]
height_cm: [30, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Goldgelb glänzende Rispe mit vielen kleinen Ährchen
    en: Glistening golden panicle of many small spikelets
  - organ: flower
    de: Zwei bis drei gekniete Grannen je Ährchen
    en: Two or three bent awns per spikelet
morphology:
  de: >-
    Lockeres Horstgras, dessen Blätter und untere Scheiden weich behaart sind; auch unter den
    Knoten stehen oft Haare. Das Blatthäutchen misst 1–2 mm. Die reichblütige, feinästige Rispe
    ist erst gelbgrün, dann golden. Die 5–8 mm langen, meist dreiblütigen Ährchen haben zweispitzige
    Deckspelzen mit geknieter Rückengranne.
  en: >-
    A loosely tufted grass with softly hairy leaves and lower sheaths, often with hairs below
    the nodes too. The ligule measures 1–2 mm. The many-flowered, finely branched panicle is yellowish
    green, then golden. The mostly three-flowered spikelets, 5–8 mm long, have two-pointed lemmas
    with a bent awn on the back.
facts:
  de: >-
    In den Fettwiesen der Bergstufe löst der Goldhafer den Glatthafer ab. Er enthält eine Vitamin-D-artige
    Substanz, die bei Rindern in großer Menge Gefäßverkalkung, die Kalzinose, verursacht.
  en: >-
    In the hay meadows of the montane belt it takes over from False Oat-grass. It contains a substance
    akin to vitamin D that in large amounts causes calcinosis, a hardening of tissues, in cattle.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [yellow, green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [bent]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
