id: 544
scientific_name: Poa alpina
author: L.
synonyms: []
common_names:
  de: Alpen-Rispengras
  de_ch: Alpen-Rispengras
  en: Alpine Meadow-grass
levels: [L3]
height_cm: [10, 40]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ährchen oft zu kleinen Pflänzchen auswachsend
    en: Spikelets often sprouting into plantlets
  - organ: leaf
    de: Kurze, breite Blätter mit Kahnspitze
    en: Short, broad leaves with a boat-shaped tip
  - organ: stem
    de: Triebgrund durch alte Scheiden walzlich verdickt
    en: Shoot base thickened into a cylinder by old sheaths
morphology:
  de: >-
    Feste kleine Horste ohne Ausläufer, am Grund von bleibenden Scheiden umhüllt. Die flachen,
    2–5 mm breiten Blätter enden plötzlich in einer Kapuze; das obere Blatthäutchen ist 3–5 mm
    lang. Die pyramidenförmige Rispe trägt breit eiförmige, violett gescheckte Ährchen oder an
    ihrer Stelle beblätterte Brutknospen.
  en: >-
    Firm little tufts without runners, wrapped at the base in persistent sheaths. The flat leaves,
    2–5 mm wide, end abruptly in a hood; the upper ligule is 3–5 mm long. The pyramidal panicle
    bears broadly ovate, purple-mottled spikelets, or leafy bulbils in their place.
facts:
  de: >-
    Mit Brutpflänzchen umgeht dieses wertvolle Gras der Alpweiden die unsichere Samenreife im
    kurzen Bergsommer. Unter ihrer Last neigt sich der Halm zu Boden, wo sie sogleich wurzeln.
  en: >-
    By producing plantlets this valuable grass of alpine pastures avoids the gamble of ripening
    seed in a short summer. Their weight bows the culm to the ground, where they root at once.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [purple, green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [alpine_grassland, meadow, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
