id: 37
scientific_name: Alopecurus geniculatus
author: L.
synonyms: []
common_names:
  de: Knick-Fuchsschwanz
  de_ch: Geknieter Fuchsschwanz
  en: Marsh Foxtail
levels: [SILVER]
height_cm: [15, 45]
flowering_months: [5, 8]
red_list:
  ch: VU
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Halme liegend, an den Knoten knieförmig aufsteigend
    en: Culms prostrate, bent sharply upwards at the nodes
  - organ: flower
    de: Schlanke, weiche Ährenrispe mit herausragenden Grannen
    en: Slender, soft spike-like panicle with protruding awns
morphology:
  de: >-
    Graugrünes, niedriges Gras, dessen Halme am Grund liegen, wurzeln und mehrfach geknickt aufsteigen.
    Die oberste Blattscheide ist etwas aufgeblasen. Die walzliche Ährenrispe wird 2–5 cm lang
    und etwa 5 mm dick. Aus den 2–3 mm langen Ährchen ragt je eine Granne; die Staubbeutel sind
    gelblich oder violett, später braun.
  en: >-
    A low, grey-green grass whose culms lie on the ground, take root and rise in several bends.
    The top sheath is slightly inflated. The cylindrical panicle is 2–5 cm long and about 5 mm
    thick. One awn projects from each 2–3 mm spikelet; the anthers are yellowish or purple, later
    brown.
facts:
  de: >-
    Die Art kennzeichnet Flutrasen in zeitweise überschwemmten, nährstoffreichen Senken von Weiden
    und Auen. Bei hohem Wasserstand können die Triebe schwimmen. Geniculatus, gekniet, beschreibt
    den Wuchs.
  en: >-
    It marks periodically flooded, nutrient-rich hollows in pastures and flood plains. When the
    water stands high the shoots can float. Geniculatus, meaning kneed, describes the way it grows.
traits:
  plant_group: [grass]
  growth_form: [ascending, creeping]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [above_ground]
  flower_color: [green, purple]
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
  leaf_color: [blue_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [wetland, water, meadow]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun]
