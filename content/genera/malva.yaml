scientific_name: Malva
family: Malvaceae
common_names:
  de: Malve
  en: Mallows
intro:
  de: >-
    Malven begleiten den Menschen seit Jahrtausenden an Wegen, Mauern und in Gärten. Ihre Blüten
    sind zuerst männlich und entfalten danach die Narben. Blattschnitt, Außenkelch und die Oberfläche
    der Teilfrüchte kennzeichnen die Arten.
  en: >-
    Mallows have accompanied people for millennia along paths, by walls and in gardens. Their
    flowers are male first and unfold the stigmas afterwards. Leaf cutting, epicalyx and the surface
    of the mericarps mark the species.
features:
  - organ: flower
    de: Staubblattsäule und meist drei freie Außenkelchblätter
    en: A stamen column and usually three free epicalyx segments
  - organ: fruit
    de: Scheibe aus vielen einsamigen Teilfrüchten
    en: Disc of many one-seeded mericarps
