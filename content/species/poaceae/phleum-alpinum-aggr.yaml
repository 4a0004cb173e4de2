id: 521
scientific_name: Phleum alpinum aggr.
author: null
synonyms: []
common_names:
  de: Alpen-Lieschgras
  de_ch: Alpen-Lieschgras
  en: Alpine Cat's-tail
levels: [L3]
height_cm: [15, 50]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kurze, dicke, trübviolette Walze mit zweihörnigen Ährchen
    en: Short, thick, dull purple cylinder of two-horned spikelets
  - organ: leaf
    de: Oberste Blattscheide aufgeblasen
    en: Top leaf sheath inflated
morphology:
  de: >-
    Lockerrasiges Gebirgsgras mit kahlen, flachen Blättern, kurzem Blatthäutchen und bauchiger
    oberster Scheide. Die eiförmige bis kurz walzliche Ährenrispe ist 1–5 cm lang und meist dunkel
    violett. Die beiden am Kiel steif bewimperten Hüllspelzen laufen in Grannen aus, die etwa
    ihre halbe bis ganze Länge erreichen.
  en: >-
    A loosely tufted mountain grass with flat, hairless leaves, a short ligule and a swollen top
    sheath. The ovoid to shortly cylindrical head is 1–5 cm long and usually dark purple. Both
    glumes are stiffly fringed on the keel and run out into awns half to fully their own length.
facts:
  de: >-
    Auf fetten Alpweiden und Viehlägern zählt es zu den besten Futtergräsern. Die häufigere Kleinart
    Phleum rhaeticum hat bewimperte Grannen, bei Phleum alpinum im engen Sinn sind sie kahl.
  en: >-
    On rich alpine pastures and cattle resting places it ranks among the best fodder grasses.
    The commoner segregate, Phleum rhaeticum, has fringed awns; in Phleum alpinum proper they
    are hairless.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [purple, green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm, 4_to_10_mm]
  awn: [short]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [very_short, medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [alpine_grassland, meadow]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
