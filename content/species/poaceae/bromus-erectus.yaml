id: 105
scientific_name: Bromus erectus
author: Huds.
synonyms: [Bromopsis erecta]
common_names:
  de: Aufrechte Trespe
  de_ch: Aufrechte Trespe
  en: Upright Brome
levels: [L1, L2, L3, SILVER]
height_cm: [40, 100]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blattrand mit regelmäßig abstehenden Wimpern
    en: Leaf edge with evenly spaced, spreading hairs
  - organ: flower
    de: Aufrechte Rispe mit langen, kurz begrannten Ährchen
    en: Erect panicle of long, short-awned spikelets
morphology:
  de: >-
    Dichtes Horstgras mit schmalen, oft gefalteten Grundblättern, deren Rand entfernt bewimpert
    ist; die Halmblätter sind flach und breiter. Die Rispenäste stehen steif aufrecht und tragen
    nur ein bis drei lanzettliche, 2–4 cm lange Ährchen. Die Grannen sind etwa halb so lang wie
    die Deckspelzen, die Staubbeutel orangegelb.
  en: >-
    A densely tufted grass with narrow, often folded basal leaves edged with well-spaced hairs;
    the culm leaves are flat and wider. The panicle branches stand stiffly erect, each with only
    one to three lanceolate spikelets 2–4 cm long. The awns are about half as long as the lemmas,
    the anthers orange-yellow.
facts:
  de: >-
    Nach dieser Art heißt der gemähte, oft orchideenreiche Halbtrockenrasen Mesobromion. Auch
    ohne Blüten ist sie zu erkennen: Im Gegenlicht sehen die Blattwimpern aus wie Fischgräten.
  en: >-
    The mown, often orchid-rich semi-dry grassland called Mesobromion is named after this species.
    It can be told without flowers, since against the light the leaf hairs look like fish bones.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  blade_form: [keeled, flat]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy, hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
