id: 430
scientific_name: Lolium perenne
author: L.
synonyms: []
common_names:
  de: Ausdauernder Lolch
  de_ch: Englisches Raygras
  en: Perennial Rye-grass
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 70]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The grass itself is not poisonous; only plants infected by endophytic fungi harm livestock.
key_features:
  - organ: flower
    de: Grannenlose Ährchen mit der Schmalseite zur Achse
    en: Awnless spikelets set edgeways to the axis
  - organ: leaf
    de: Jüngstes Blatt gefaltet, Unterseite stark glänzend
    en: Youngest leaf folded, underside very glossy
morphology:
  de: >-
    Dunkelgrünes, kahles Gras mit vielen Blatttrieben, die am Grund rot überlaufen sind. Die 2–4
    mm breiten Spreiten sind oberseits gerieft und haben kleine Öhrchen. Auf glattem Halm steht
    eine flache Ähre mit geschlängelter Achse. Die Hüllspelze ist mehr als halb so lang wie das
    sechs- bis zehnblütige Ährchen.
  en: >-
    A dark green, hairless grass with many leafy shoots flushed red at the base. The blades, 2–4
    mm wide, are ribbed above and have small auricles. A smooth culm carries a flat spike with
    a wavy axis. The glume is more than half as long as the spikelet of six to ten florets.
facts:
  de: >-
    Als Deutsches Weidelgras ist es das wichtigste Gras der Fettweiden und Fußballplätze: Tritt
    und häufiger Schnitt regen es nur zur Bestockung an. Glänzende Rasen verraten es schon von
    Weitem.
  en: >-
    The foremost grass of fertile pastures and football pitches, since trampling and frequent
    cutting only make it tiller more. A sward that glints in the sun gives it away from a distance.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [spike]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [very_short, medium]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
