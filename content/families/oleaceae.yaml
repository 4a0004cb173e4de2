scientific_name: Oleaceae
synonyms: []
common_names:
  de: Ölbaumgewächse
  en: Olive family
intro:
  de: >-
    Zu dieser Gehölzfamilie gehören neben Esche und Liguster auch Olive, Flieder, Forsythie und
    Jasmin. Die Früchte sind ausgesprochen vielgestaltig, der Blütenbau ist dagegen einheitlich
    und an der ungewöhnlichen Zahl von nur zwei Staubblättern zu erkennen. Viele Arten duften
    stark; windblütige haben Kelch und Krone verloren und können Heuschnupfen auslösen.
  en: >-
    Besides ash and privet, this woody family includes olive, lilac, forsythia and jasmine. The
    fruits are remarkably varied, whereas the floral plan is uniform and recognisable by the unusual
    number of just two stamens. Many species are strongly scented; wind-pollinated ones have lost
    calyx and corolla and can cause hay fever.
features:
  - organ: habit
    de: Bäume und Sträucher
    en: Trees and shrubs
  - organ: leaf
    de: Blätter gegenständig, einfach oder gefiedert, ohne Nebenblätter
    en: Leaves opposite, simple or pinnate, without stipules
  - organ: flower
    de: Blüten vierzählig oder ohne Hülle, meist in Rispen
    en: Flowers four-parted or without perianth, usually in panicles
  - organ: flower
    de: Nur zwei Staubblätter, Fruchtknoten oberständig
    en: Only two stamens, ovary superior
