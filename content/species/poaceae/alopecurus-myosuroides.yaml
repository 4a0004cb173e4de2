id: 38
scientific_name: Alopecurus myosuroides
author: Huds.
synonyms: [Alopecurus agrestis]
common_names:
  de: Acker-Fuchsschwanz
  de_ch: Acker-Fuchsschwanz
  en: Black-grass
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ährenrispe sehr schlank, an beiden Enden verschmälert
    en: Spike-like panicle very slender, tapering at both ends
  - organ: habitat
    de: Einjährig in Wintergetreide
    en: Annual in winter cereals
morphology:
  de: >-
    Büschelig wachsendes Ackergras mit aufrechten, oben etwas rauen Halmen und kahlen, flachen
    Blättern. Die oft rötlich überlaufene Ährenrispe ist bis 10 cm lang, aber nur 3–6 mm dick.
    Die einblütigen Ährchen tragen eine lange Granne; ihre fast kahlen Hüllspelzen sind etwa bis
    zur Mitte verwachsen.
  en: >-
    A tufted arable grass with upright culms, slightly rough at the top, and flat, hairless leaves.
    The spike-like panicle, often tinged red, is up to 10 cm long but only 3–6 mm thick. Each
    one-flowered spikelet has a long awn, and its almost hairless glumes are joined to about halfway.
facts:
  de: >-
    Das Gras keimt vor allem im Herbst und ist auf schweren Böden ein gefürchteter Begleiter des
    Winterweizens; viele Bestände sind herbizidresistent. Myosuroides, mäuseschwanzartig, passt
    zum dünnen Blütenstand.
  en: >-
    Germinating mainly in autumn, it is a dreaded weed of winter wheat on heavy soils, and many
    populations resist herbicides. Myosuroides, like a mouse's tail, suits the thin flower head.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [long]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
