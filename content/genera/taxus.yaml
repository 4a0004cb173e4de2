scientific_name: Taxus
family: Taxaceae
common_names:
  de: Eiben
  en: Yews
intro:
  de: >-
    Eiben sind langlebige, sehr giftige Schattengehölze der Nordhalbkugel mit nur einer europäischen
    Art. Anders als die meisten Nadelbäume schlagen sie aus altem Holz wieder aus und eignen sich
    daher für geschnittene Hecken.
  en: >-
    Yews are long-lived, highly poisonous shade trees of the northern hemisphere, with only one
    European species. Unlike most conifers they resprout from old wood and so lend themselves
    to clipped hedges.
features:
  - organ: fruit
    de: Samen von einem roten, oben offenen Mantel umgeben
    en: Seed surrounded by a red aril, open at the top
  - organ: leaf
    de: Flache, spitze Nadeln, am grünen Zweig herablaufend
    en: Flat, pointed needles running down the green twig
