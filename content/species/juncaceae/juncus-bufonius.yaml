id: 384
scientific_name: Juncus bufonius
author: L.
synonyms: []
common_names:
  de: Kröten-Binse
  de_ch: Kröten-Binse
  en: Toad Rush
levels: [SILVER]
height_cm: [5, 30]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Zart, einjährig, vom Grund an büschelig verzweigt
    en: Delicate annual, branching in a tuft from the base
  - organ: flower
    de: Bleiche Blüten einzeln an langen, gabeligen Ästen
    en: Pale flowers set singly along long, forked branches
morphology:
  de: >-
    Kleine, leicht ausziehbare Binse mit fadendünnen, beblätterten Stängeln und rinnigen Blättern
    ohne Öhrchen. Der lockere, gabelig verzweigte Blütenstand nimmt oft mehr als die halbe Pflanze
    ein. Die Blüten sitzen einzeln und entfernt; ihre lang zugespitzten, grünen, weißhäutig gerandeten
    Perigonblätter überragen die längliche Kapsel.
  en: >-
    A small, easily uprooted rush with thread-thin, leafy stems and channelled leaves without
    auricles. The loose, forking inflorescence often takes up more than half the plant. The flowers
    sit singly and well apart; their long-pointed green tepals, edged with white, exceed the oblong
    capsule.
facts:
  de: >-
    Wie die Kröte, lateinisch bufo, findet man sie an Pfützen, in Fahrspuren und auf vernässten
    Äckern. Ihre staubfeinen Samen verschleimen bei Nässe und haften an Füßen und Reifen.
  en: >-
    Like the toad, bufo in Latin, it is found by puddles, in ruts and on waterlogged fields. Its
    dust-fine seeds turn slimy when wet and stick to feet and tyres.
traits:
  plant_group: [rush]
  growth_form: [tuft, ascending]
  graminoid_habit: [low_tuft]
  life_span: [annual]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [pale]
  rush_inflorescence: [loose]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [thread, linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [bristle, keeled]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [ruderal, arable, water]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
