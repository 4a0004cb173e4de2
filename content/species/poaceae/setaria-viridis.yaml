id: 693
scientific_name: Setaria viridis
author: (L.) P. Beauv.
synonyms: [Panicum viride]
common_names:
  de: Grüne Borstenhirse
  de_ch: Grüne Borstenhirse
  en: Green Bristle-grass
levels: [SILVER]
height_cm: [10, 60]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Walze mit langen grünen Borsten unter den Ährchen
    en: Cylinder with long green bristles beneath the spikelets
  - organ: leaf
    de: Haarkranz statt Blatthäutchen, Scheidenrand bewimpert
    en: Ligule a ring of hairs, sheath edge fringed
morphology:
  de: >-
    Einjähriges, am Grund verzweigtes Gras mit kahlen, bis 1 cm breiten Spreiten. Die dichte Ährenrispe
    ist 2–8 cm lang. Unter jedem der etwa 2 mm langen, eiförmigen Ährchen entspringen ein bis
    drei grüne oder violette Borsten, die wie Grannen wirken; ihre Zähnchen weisen nach vorn,
    sodass sie nicht kletten.
  en: >-
    An annual, branched at the base, with hairless blades up to 1 cm wide. The dense spike-like
    panicle is 2–8 cm long. Beneath each ovoid spikelet, about 2 mm long, arise one to three green
    or purple bristles that look like awns; their barbs point forwards, so they do not cling.
facts:
  de: >-
    Die wärmeliebende Stammform der Kolbenhirse wächst in Maisäckern, Weinbergen und Pflasterfugen.
    Ihre Borsten, lateinisch setae, sind umgewandelte Rispenäste und bleiben stehen, wenn die
    Ährchen abfallen.
  en: >-
    The warmth-loving ancestor of Foxtail Millet grows in maize fields, vineyards and pavement
    cracks. Its bristles, setae in Latin, are modified panicle branches and remain when the spikelets
    fall.
traits:
  plant_group: [grass]
  growth_form: [tuft, ascending]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [long]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [hairs]
  auricles: [absent]
  sheath_hairs: [hairless, hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
