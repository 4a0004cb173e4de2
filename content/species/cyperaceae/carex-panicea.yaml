id: 156
scientific_name: Carex panicea
author: L.
synonyms: []
common_names:
  de: Hirse-Segge
  de_ch: Hirsen-Segge
  en: Carnation Sedge
levels: [L2, L3, SILVER]
height_cm: [15, 45]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Wenige, locker stehende, kugelig aufgeblasene Schläuche
    en: Few, loosely spaced, inflated roundish utricles
  - organ: leaf
    de: Blätter beiderseits graugrün
    en: Leaves grey-green on both sides
  - organ: flower
    de: Nur eine männliche Ähre
    en: Only one male spike
morphology:
  de: >-
    Ausläufer treibende Segge mit glattem Stängel und 2–4 mm breiten Blättern, die in eine dreikantige
    Spitze auslaufen. Die ein bis drei weiblichen Ähren stehen entfernt und aufrecht; ihr kurzes
    Hüllblatt hat eine lange Scheide. Die gelbgrünen, kurz geschnäbelten Schläuche überragen die
    dunkelbraunen Spelzen deutlich.
  en: >-
    A rhizomatous sedge with a smooth stem and leaves 2–4 mm wide that end in a three-sided tip.
    The one to three female spikes are distant and upright; their short bract has a long sheath.
    The yellowish-green, short-beaked utricles clearly exceed the dark brown glumes.
facts:
  de: >-
    Die konkurrenzschwache Art zeigt magere Nasswiesen und Flachmoore an und ist auf Mahd oder
    Beweidung angewiesen. Ihre prallen Schläuche erinnern an Körner der Hirse, lateinisch panicum.
  en: >-
    A weak competitor, it indicates poor wet meadows and fens and depends on mowing or grazing.
    Its plump utricles recall grains of millet, panicum in Latin, and its foliage that of a carnation.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [loose]
  glume_color: [brown, blackish]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
