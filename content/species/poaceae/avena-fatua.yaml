id: 88
scientific_name: Avena fatua
author: L.
synonyms: []
common_names:
  de: Flug-Hafer
  de_ch: Flug-Hafer
  en: Wild-oat
levels: [SILVER]
height_cm: [50, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Hängende Ährchen über 2 cm mit geknieten Grannen
    en: Hanging spikelets over 2 cm, with bent awns
  - organ: fruit
    de: Deckspelzen unten lang braun behaart
    en: Lemmas with long brown hairs below
morphology:
  de: >-
    Kräftiges einjähriges Gras mit breiten, am Grund bewimperten Blättern ohne Öhrchen. Die allseitswendige,
    lockere Rispe trägt große, hängende Ährchen, deren Hüllspelzen die zwei bis drei Blüten umschließen.
    Jede Deckspelze ist steif behaart und hat eine dunkle, gekniete, bis 4 cm lange Rückengranne.
  en: >-
    A stout annual with broad leaves that are fringed at the base and lack auricles. The open
    panicle spreads on all sides and bears large hanging spikelets whose glumes enclose two or
    three florets. Every lemma is stiffly hairy and has a dark, bent awn up to 4 cm long on its
    back.
facts:
  de: >-
    Anders als beim Saat-Hafer fallen die Körner schon vor der Ernte aus. Ihre Grannen drehen
    sich bei wechselnder Feuchte und schieben sie in Bodenritzen, wo sie jahrelang keimfähig bleiben.
  en: >-
    Unlike those of the cultivated oat, its grains drop before harvest. Their awns twist as humidity
    changes and push them into cracks in the soil, where they stay viable for years.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [over_10_mm]
  awn: [bent]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm, over_10_mm]
  ligule: [medium, long]
  auricles: [absent]
  sheath_hairs: [hairless, hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
