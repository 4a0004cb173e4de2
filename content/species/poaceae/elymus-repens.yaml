id: 253
scientific_name: Elymus repens
author: (L.) Gould
synonyms: [Agropyron repens, Elytrigia repens]
common_names:
  de: Gewöhnliche Quecke
  de_ch: Kriechende Quecke
  en: Common Couch
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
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
    de: Sitzende Ährchen mit der Breitseite zur Achse
    en: Stalkless spikelets set broadside to the axis
  - organ: habit
    de: Lange, weiße, spitze unterirdische Ausläufer
    en: Long, white, sharp-tipped rhizomes
morphology:
  de: >-
    Grünes oder bläulich bereiftes Gras mit weit kriechenden Rhizomen. Die flachen, oberseits
    oft zerstreut behaarten Blätter umfassen den Halm mit schmalen Öhrchen; das Blatthäutchen
    ist sehr kurz. In der aufrechten, zweizeiligen Ähre hat jedes Ährchen zwei Hüllspelzen und
    mehrere spitze oder kurz begrannte Deckspelzen.
  en: >-
    A green or bluish grass with far-creeping rhizomes. The flat leaves, often with scattered
    hairs above, clasp the culm with narrow auricles, and the ligule is very short. In the erect,
    two-rowed spike each spikelet has two glumes and several pointed or short-awned lemmas.
facts:
  de: >-
    Jedes Rhizomstück mit einem Knoten kann neu austreiben; der Name gehört zu quick, lebendig.
    Merkhilfe für die Stellung der Ährchen: Die Quecke steht quer, der Lolch längs.
  en: >-
    Any piece of rhizome with a node can sprout again, and the old name quitch is related to quick,
    meaning alive. Think of the spikelets as sitting with their backs flat against a couch.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [spike]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [none, short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse, hairless]
  leaf_color: [green, blue_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [very_short]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [ruderal, arable, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
