id: 22
scientific_name: Agrostis capillaris
author: L.
synonyms: [Agrostis tenuis, Agrostis vulgaris]
common_names:
  de: Rotes Straußgras
  de_ch: Haar-Straussgras
  en: Common Bent
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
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
    de: Zarte rötliche Rispe, auch nach der Blüte ausgebreitet
    en: Delicate reddish panicle, staying open after flowering
  - organ: leaf
    de: Blatthäutchen kurz und gestutzt
    en: Ligule short and truncate
morphology:
  de: >-
    Lockerrasiges Gras mit kurzen unterirdischen Ausläufern und dünnen, glatten Halmen. Die flachen,
    kahlen Spreiten sind 2–4 mm breit, das gestutzte Blatthäutchen misst meist nur etwa 1 mm.
    An haarfeinen, gespreizten Rispenästen sitzen einblütige, rotviolette, in der Regel unbegrannte
    Ährchen von gut 2 mm Länge.
  en: >-
    A loosely tufted grass with short rhizomes and thin, smooth culms. The flat, hairless blades
    are 2–4 mm wide, and the truncate ligule usually measures only about 1 mm. Hair-fine, spreading
    panicle branches carry one-flowered, reddish-purple, normally awnless spikelets just over
    2 mm long.
facts:
  de: >-
    Der Magerkeits- und Säurezeiger legt im Hochsommer einen rötlichen Schleier über Bergwiesen,
    wo er oft mit dem Rot-Schwingel wächst. Capillaris bedeutet haarfein und meint die Rispenäste.
  en: >-
    This indicator of poor, acid soil casts a reddish haze over upland meadows in high summer,
    often together with Red Fescue. Capillaris means hair-like and refers to the panicle branches.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [purple, green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, heath, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
