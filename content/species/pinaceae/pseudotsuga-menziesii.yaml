id: 586
scientific_name: Pseudotsuga menziesii
author: (Mirb.) Franco
synonyms: [Pseudotsuga taxifolia, Pseudotsuga douglasii]
common_names:
  de: Gewöhnliche Douglasie
  de_ch: Douglasie
  en: Douglas Fir
levels: [SILVER]
height_cm: [3000, 6000]
flowering_months: [4, 5]
red_list:
  ch: null
  de: null
origin:
  ch: N
  de: null
is_toxic: false
key_features:
  - organ: fruit
    de: Zapfen hängend, mit herausragenden dreispitzigen Deckschuppen
    en: Cones hanging, with protruding three-pronged bracts
  - organ: leaf
    de: Nadeln weich, zerrieben nach Orange duftend
    en: Needles soft, smelling of orange when crushed
morphology:
  de: >-
    Die Rinde junger Stämme ist glatt und voller Harzblasen, im Alter wird sie dick, korkig und
    tief gefurcht. Die flachen, 2–3,5 cm langen Nadeln sitzen auf schiefen Stielchen und haben
    unterseits zwei graugrüne bis weißliche Streifen. Auffällig sind die spindelförmigen, spitzen,
    glänzend rotbraunen Knospen.
  en: >-
    The bark of young trunks is smooth and full of resin blisters, becoming thick, corky and deeply
    furrowed with age. The flat needles, 2–3.5 cm long, sit on small slanting stalks and have
    two grey-green to whitish stripes beneath. The spindle-shaped, pointed, glossy red-brown buds
    are distinctive.
facts:
  de: >-
    Der raschwüchsige Forstbaum stammt aus dem westlichen Nordamerika, von wo David Douglas 1827
    Samen nach Europa brachte. Die Deckschuppen sehen aus wie Hinterbeine und Schwanz einer Maus,
    die im Zapfen verschwindet.
  en: >-
    This fast-growing timber tree comes from western North America, whence David Douglas brought
    seed to Europe in 1827. Each bract looks like the hind legs and tail of a mouse diving into
    the cone.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [aromatic]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [rounded, pointed]
  leaf_color: [green]
  leaf_persistence: [evergreen]
  needle_grouping: [single]
  needle_stripes: [below]
  bark: [furrowed, smooth]
  fruit_type: [cone]
  cone_posture: [hanging]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [half_shade]
