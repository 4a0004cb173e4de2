id: 263
scientific_name: Equisetum fluviatile
author: L.
synonyms: [Equisetum limosum]
common_names:
  de: Teich-Schachtelhalm
  de_ch: Schlamm-Schachtelhalm
  en: Water Horsetail
levels: [SILVER]
height_cm: [30, 150]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Für Weidetiere giftig, besonders für Pferde.
  en: Poisonous to grazing animals, horses in particular.
key_features:
  - organ: stem
    de: Stängel glatt, dünnwandig, mit sehr weiter Mittelhöhle
    en: Stem smooth, thin-walled, with a very wide central hollow
  - organ: habitat
    de: Herden im flachen Wasser
    en: Stands in shallow water
morphology:
  de: >-
    Die grünen, bis acht Millimeter dicken Stängel sind glatt, nur fein gestreift und lassen sich
    leicht zusammendrücken, weil die Mittelhöhle etwa vier Fünftel des Durchmessers einnimmt.
    Äste fehlen oder stehen unregelmäßig in der Stängelmitte. Die eng anliegenden Scheiden haben
    fünfzehn bis zwanzig schwarze Zähne; die Sporenähre ist stumpf.
  en: >-
    The green stems, up to eight millimetres thick, are smooth, only finely striped and easily
    squashed, because the central hollow takes up about four fifths of the diameter. Branches
    are absent or irregular around the middle of the stem. The tight sheaths have fifteen to twenty
    black teeth, and the cone is blunt.
facts:
  de: >-
    Durch den hohlen Stängel gelangt Luft zu den Rhizomen im sauerstofffreien Schlamm. So kann
    er an Teichen und Bergseen eigene Röhrichte bilden und die Verlandung einleiten.
  en: >-
    Air passes down the hollow stem to the rhizomes in oxygen-free mud. This allows it to form
    swamps of its own in ponds and mountain lakes, beginning their conversion to land.
traits:
  plant_group: [horsetail]
  growth_form: [upright]
  leaf_arrangement: [whorled]
  leaf_persistence: [deciduous]
  horsetail_branches: [none, simple]
  horsetail_cone: [green_shoot]
  habitat: [water, wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral, acidic]
  light: [sun]
