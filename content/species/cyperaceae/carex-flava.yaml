id: 150
scientific_name: Carex flava
author: L.
synonyms: []
common_names:
  de: Gelb-Segge
  de_ch: Gelbe Segge
  en: Large Yellow-sedge
levels: [L1, L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Kugelige, gelbe Ähren, Schnäbel abwärts gekrümmt
    en: Globular yellow spikes, beaks bent downwards
  - organ: flower
    de: Lange Hüllblätter abstehend oder zurückgeschlagen
    en: Long bracts spreading or turned back
morphology:
  de: >-
    Gelbgrüne Horste mit flachen, 3–6 mm breiten Blättern. Dicht unter der fast sitzenden männlichen
    Ähre drängen sich zwei bis drei kugelig eiförmige weibliche, die von laubigen Hüllblättern
    weit überragt werden. Die aufgeblasenen, 5–6 mm langen Schläuche reifen goldgelb und enden
    in einem langen, gebogenen Schnabel.
  en: >-
    Yellowish-green tufts with flat leaves 3–6 mm wide. Just below the almost stalkless male spike
    crowd two or three globular to ovoid female ones, far exceeded by leafy bracts. The inflated
    utricles, 5–6 mm long, ripen golden yellow and end in a long, curved beak.
facts:
  de: >-
    Die Segge basenreicher Flachmoore und Quellsümpfe gibt einer schwierigen Artengruppe den Namen,
    deren Glieder leicht bastardieren. Sie hat darin die größten Schläuche. Flava heißt gelb.
  en: >-
    This sedge of base-rich fens and spring flushes lends its name to a difficult group whose
    members hybridise readily. It has the largest utricles of them all. Flava means yellow.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [yellow, green]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [globose]
  glume_color: [brown]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
