scientific_name: Pyrus
family: Rosaceae
common_names:
  de: Birne
  en: Pears
intro:
  de: >-
    Birnbäume sind tief wurzelnde, wärmeliebende Gehölze Eurasiens, deren Wildformen Dornen tragen.
    Sie blühen etwas früher als Apfelbäume und bilden meist eine höhere, schmalere Krone mit würfelig
    gefelderter Borke am Stamm.
  en: >-
    Pears are deep-rooted, warmth-loving Eurasian trees whose wild forms bear thorns. They flower
    slightly earlier than apples and usually make a taller, narrower crown above a trunk with
    cube-patterned bark.
features:
  - organ: flower
    de: Staubbeutel rot, Griffel bis zum Grund frei
    en: Anthers red, styles free to the base
  - organ: fruit
    de: Fruchtfleisch mit körnigen Steinzellen
    en: Flesh with gritty stone cells
