scientific_name: Tofieldiaceae
synonyms: []
common_names:
  de: Simsenliliengewächse
  en: False asphodel family
intro:
  de: >-
    Die etwa dreißig Arten wachsen vor allem in Mooren und Gebirgen der Nordhalbkugel. Lange galten
    sie als Liliengewächse, doch nach Erbgutvergleichen gehören sie in die Verwandtschaft von
    Froschlöffel und Aronstab. Dazu passen ihre nur unvollständig verwachsenen Fruchtblätter.
    In Mitteleuropa kommt allein die Gattung Tofieldia vor.
  en: >-
    The thirty or so species grow mainly in mires and mountains of the northern hemisphere. They
    were long regarded as lilies, but DNA comparisons place them near the water-plantains and
    arums. Their incompletely fused carpels fit this position. Only the genus Tofieldia occurs
    in central Europe.
features:
  - organ: leaf
    de: Kleine, schwertförmige Blätter zweizeilig reitend
    en: Small sword-shaped leaves overlapping in two rows
  - organ: flower
    de: Kleine gelbliche, sechszählige Blüten in Traube, oft mit Außenkelch
    en: Small yellowish six-parted flowers in a raceme, often with an epicalyx
  - organ: flower
    de: Sechs Staubblätter, drei freie Griffel, Fruchtknoten oberständig
    en: Six stamens, three free styles, ovary superior
