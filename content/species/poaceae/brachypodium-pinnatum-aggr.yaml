id: 102
scientific_name: Brachypodium pinnatum aggr.
author: null
synonyms: []
common_names:
  de: Fieder-Zwenke
  de_ch: Fieder-Zwenke
  en: Heath False-brome
levels: [L2, L3, SILVER]
height_cm: [40, 100]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Aufrechte Traube langer, kurz begrannter Ährchen
    en: Upright raceme of long, short-awned spikelets
  - organ: habit
    de: Gelbgrüne Herden durch unterirdische Ausläufer
    en: Yellowish-green patches spreading by rhizomes
morphology:
  de: >-
    Ausläufer treibendes Gras mit steifen, hell gelbgrünen Blättern und behaarten Halmknoten.
    Die 2–4 cm langen, vielblütigen, fast stielrunden Ährchen stehen auf sehr kurzen Stielen zweizeilig
    in einer aufrechten Traube und spreizen zur Blütezeit ab. Alle Grannen bleiben kürzer als
    ihre Deckspelze.
  en: >-
    A rhizomatous grass with stiff, light yellowish-green leaves and hairy culm nodes. The many-flowered,
    almost cylindrical spikelets, 2–4 cm long, sit on very short stalks in two rows along an upright
    raceme and spread at flowering time. All awns are shorter than their lemma.
facts:
  de: >-
    Vom Vieh gemieden, breitet sich das Gras in brachgefallenen oder abgebrannten Kalkmagerrasen
    aus und erstickt kleinere Arten im Streufilz. Zur Artengruppe gehört auch die kahlere Felsen-Zwenke,
    Brachypodium rupestre.
  en: >-
    Avoided by livestock, it spreads in abandoned or burnt limestone grassland and smothers smaller
    species under its litter. The aggregate also includes the less hairy Tor-grass, Brachypodium
    rupestre.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [raceme]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse, hairless]
  leaf_color: [yellow_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless, hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
