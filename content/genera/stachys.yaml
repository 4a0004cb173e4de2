scientific_name: Stachys
family: Lamiaceae
common_names:
  de: Zieste
  en: Woundworts
intro:
  de: >-
    Die artenreiche Gattung besiedelt Wälder, Ufer, Äcker und Trockenrasen. Griechisch stachys
    heißt Ähre, denn die Quirle rücken meist am Stängelende zusammen. Die Rosetten bildenden Betonien
    werden oft als Betonica abgetrennt.
  en: >-
    This large genus inhabits woods, banks, fields and dry grassland. Greek stachys means ear
    of corn, as the whorls usually close up at the top of the stem. The rosette-forming betonies
    are often split off as Betonica.
features:
  - organ: flower
    de: Scheinquirle zu einer endständigen Ähre vereint
    en: Whorls combined into a terminal spike
  - organ: flower
    de: Unterlippe mit drei stumpfen Lappen, ohne Höcker
    en: Lower lip with three blunt lobes and no humps
  - organ: fruit
    de: Teilfrüchte oben abgerundet
    en: Nutlets rounded at the top
