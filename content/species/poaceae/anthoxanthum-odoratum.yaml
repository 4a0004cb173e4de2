id: 53
scientific_name: Anthoxanthum odoratum
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Ruchgras
  de_ch: Duftendes Ruchgras
  en: Sweet Vernal-grass
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 50]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig durch Cumarin, das beim Welken frei wird.
  en: Mildly poisonous owing to coumarin, which is released on wilting.
key_features:
  - organ: leaf
    de: Haarbüschel am Spreitengrund, welk nach Heu duftend
    en: Hair tuft at blade base, hay-scented when wilting
  - organ: flower
    de: Lockere, gelbgrüne, zugespitzte Ährenrispe
    en: Loose, yellowish-green, pointed spike-like panicle
morphology:
  de: >-
    Kleine Horste mit kurzen, flachen Blättern, die am Übergang zur Scheide einen Haarbart tragen.
    Die länglich eiförmige Ährenrispe glänzt gelbgrün, später goldbraun. Jedes Ährchen enthält
    zwischen sehr ungleichen Hüllspelzen zwei braun behaarte, begrannte leere Spelzen und eine
    einzige fruchtbare Blüte mit nur zwei Staubblättern.
  en: >-
    Small tufts of short, flat leaves bearded where blade meets sheath. The oblong-ovoid, spike-like
    panicle is a shiny yellowish green, later golden brown. Between very unequal glumes each spikelet
    holds two brown-haired, awned empty lemmas and a single fertile floret with only two stamens.
facts:
  de: >-
    Diesem früh blühenden Magerkeitszeiger verdankt Heu seinen Duft; wie beim Waldmeister stammt
    er vom Cumarin. Ruch ist ein altes Wort für Geruch, Anthoxanthum bedeutet gelbe Blüte.
  en: >-
    Hay owes its scent to this early-flowering indicator of poor soil; as in Woodruff, the source
    is coumarin. Anthoxanthum means yellow flower, after the colour of the ripening heads.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, yellow]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [short]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse]
  leaf_color: [green, yellow_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless, hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
