id: 103
scientific_name: Brachypodium sylvaticum
author: (Huds.) P. Beauv.
synonyms: []
common_names:
  de: Wald-Zwenke
  de_ch: Wald-Zwenke
  en: False Brome
levels: [L2, L3, BRONZE, SILVER]
height_cm: [50, 120]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Überhängende Traube lang begrannter Ährchen
    en: Nodding raceme of long-awned spikelets
  - organ: leaf
    de: Blätter schlaff, behaart, unterseits mit hellem Mittelnerv
    en: Leaves limp, hairy, with pale midrib beneath
morphology:
  de: >-
    Horstgras ohne Ausläufer mit bogig überhängenden, 6–12 mm breiten, weich behaarten Blättern.
    Auch Knoten und untere Scheiden sind abstehend behaart. Die nickende Traube besteht aus fast
    sitzenden, schmalen, vielblütigen Ährchen. An den oberen Blüten ist die Granne mindestens
    so lang wie die Deckspelze.
  en: >-
    A tufted grass without runners, with arching, softly hairy leaves 6–12 mm wide. The nodes
    and lower sheaths also bear spreading hairs. The nodding raceme is made up of narrow, many-flowered,
    almost stalkless spikelets. On the upper florets the awn is at least as long as the lemma.
facts:
  de: >-
    Der Lehmzeiger wächst in Auen- und Laubmischwäldern und säumt dort die Wege. Seine Blätter
    bleiben bis weit in den Winter grün. Merkhilfe: Im Wald hängt die Zwenke, auf der Weide steht
    sie.
  en: >-
    An indicator of loam, it lines the paths of riverside and mixed broadleaved woods, staying
    green well into winter. Remember that the woodland species droops, while its grassland relative
    stands upright.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [raceme]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [long]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
