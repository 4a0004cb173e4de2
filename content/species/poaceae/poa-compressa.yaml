id: 547
scientific_name: Poa compressa
author: L.
synonyms: []
common_names:
  de: Platthalm-Rispengras
  de_ch: Platthalm-Rispengras
  en: Flattened Meadow-grass
levels: [SILVER]
height_cm: [20, 50]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Halm zweischneidig flach, knickig aufsteigend
    en: Culm flat and two-edged, bent at the base
  - organ: flower
    de: Kurze, schmale Rispe mit grannenlosen Ährchen
    en: Short, narrow panicle of awnless spikelets
morphology:
  de: >-
    Blaugrünes, lockerrasiges Gras mit unterirdischen Ausläufern. Die drahtigen Halme sind bis
    oben stark zusammengedrückt und tragen mehrere kurze, steife Blätter mit Kahnspitze und kurzem,
    gestutztem Blatthäutchen. Die gedrängte, oft einseitige Rispe ist nur 3–8 cm lang; ihre kurzen,
    rauen Äste sind fast vom Grund an mit Ährchen besetzt.
  en: >-
    A blue-green, loosely spreading grass with rhizomes. The wiry culms are strongly flattened
    right to the top and bear several short, stiff leaves with a boat-shaped tip and a short,
    truncate ligule. The compact, often one-sided panicle is only 3–8 cm long, its short, rough
    branches carrying spikelets almost from the base.
facts:
  de: >-
    Der Pionier wächst auf Mauerkronen, Kiesdächern und Bahnschotter. Eine einfache Probe bestätigt
    die Bestimmung: Der platte Halm lässt sich nicht zwischen Daumen und Zeigefinger rollen.
  en: >-
    A pioneer of wall tops, gravel roofs and railway ballast. A simple test confirms the identification:
    the flat culm will not roll between your thumb and forefinger.
traits:
  plant_group: [grass]
  growth_form: [ascending]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [four_or_more, two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [very_short, medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [flattened]
  fruit_type: [grain]
  habitat: [ruderal, rock, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
