id: 485
scientific_name: Nardus stricta
author: L.
synonyms: []
common_names:
  de: Borstgras
  de_ch: Borstgras
  en: Mat-grass
levels: [L2, L3, SILVER]
height_cm: [10, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dünne, einseitswendige, kammartige Ähre
    en: Thin, one-sided, comb-like spike
  - organ: habit
    de: Brettartig feste Horste aus steifen Borstenblättern
    en: Rock-hard tufts of stiff bristle leaves
morphology:
  de: >-
    Sehr dichte Horste, deren Triebe in Reihen stehen und am Grund von strohgelben Scheiden umhüllt
    sind. Die äußeren der graugrünen, stechenden Borstenblätter spreizen fast rechtwinklig ab.
    Die schmalen, einblütigen, oft violetten Ährchen sitzen in zwei Reihen auf einer Seite der
    Achse; Hüllspelzen fehlen praktisch.
  en: >-
    Very dense tufts whose shoots stand in rows, wrapped at the base in straw-coloured sheaths.
    The outer of the prickly, grey-green bristle leaves spread almost at right angles. The narrow,
    one-flowered, often purple spikelets sit in two rows on one side of the axis and have virtually
    no glumes.
facts:
  de: >-
    Auf sauren, mageren Weiden setzt sich die Art durch, weil das Vieh sie verschmäht; ausgerupfte
    Büschel bleichen dort als Borstgrasleichen. Ungewöhnlich für ein Gras ist die einzelne Narbe.
  en: >-
    It prevails on poor, acid pastures because livestock reject it, and tufts pulled up and spat
    out lie bleaching on the turf. Unusually for a grass, each floret has a single stigma.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [purple, green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [spike]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm, over_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  ligule: [medium, very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [alpine_grassland, heath]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun]
