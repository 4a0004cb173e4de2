id: 109
scientific_name: Bromus tectorum
author: L.
synonyms: [Anisantha tectorum]
common_names:
  de: Dach-Trespe
  de_ch: Dach-Trespe
  en: Drooping Brome
levels: [L2, L3, SILVER]
height_cm: [10, 45]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dichte, glänzende Rispe nach einer Seite überhängend
    en: Dense, shining panicle drooping to one side
  - organ: stem
    de: Halm oben und Rispenäste weichhaarig
    en: Upper culm and panicle branches softly hairy
morphology:
  de: >-
    Niedriges, büscheliges Gras mit flaumigen Blättern und Scheiden. Die ziemlich dichte Rispe
    hängt einseitig über; ihre dünnen, weich behaarten Äste tragen jeweils mehrere Ährchen. Diese
    sind mit den 10–18 mm langen Grannen etwa 3 cm lang, glänzen silbrig und werden zur Reife
    rötlich.
  en: >-
    A low, tufted grass with downy leaves and sheaths. The fairly dense panicle hangs over to
    one side, each of its thin, softly hairy branches bearing several spikelets. With their 10–18
    mm awns these are about 3 cm long, shining silvery and turning reddish as they ripen.
facts:
  de: >-
    Tectorum heißt der Dächer; heute besiedelt die Art eher Bahnschotter und Sandplätze. Im Westen
    Nordamerikas eingeschleppt, bedeckt sie riesige Flächen und fördert dort verheerende Steppenbrände.
  en: >-
    Tectorum means of roofs, though today it favours railway ballast and sandy ground. Introduced
    to western North America, where it is called cheatgrass, it covers vast areas and fuels wildfires.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [tassel, spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [long]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
