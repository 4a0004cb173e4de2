scientific_name: Rhododendron
family: Ericaceae
common_names:
  de: Alpenrosen
  en: Rhododendrons
intro:
  de: >-
    Die rund tausend, oft giftigen Arten haben ihr Zentrum im Himalaja und in Südwestchina. Die
    zwei Alpenrosen sind ein klassisches Paar von Bodenzeigern: die rostblättrige auf saurem,
    die bewimperte auf kalkreichem Grund.
  en: >-
    The thousand or so species, many of them poisonous, are centred on the Himalaya and south-west
    China. The two alpenroses are a classic pair of soil indicators: the rusty-leaved on acid
    ground, the hairy on limestone.
features:
  - organ: flower
    de: Blüten groß, trichterig, leicht zweiseitig, in endständigen Doldentrauben
    en: Flowers large, funnel-shaped, slightly bilateral, in terminal clusters
  - organ: fruit
    de: Holzige Kapsel mit staubfeinen Samen
    en: Woody capsule with dust-fine seeds
