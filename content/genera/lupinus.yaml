scientific_name: Lupinus
family: Fabaceae
common_names:
  de: Lupine
  en: Lupins
intro:
  de: >-
    Lupinen stammen aus Amerika und dem Mittelmeerraum und wurden bei uns als Zierpflanzen, Futter
    und Gründüngung eingeführt. Sie wurzeln tief, meiden meist Kalk und schützen sich mit bitteren,
    giftigen Alkaloiden.
  en: >-
    Lupins come from the Americas and the Mediterranean and were introduced here for ornament,
    fodder and green manure. They root deeply, mostly avoid lime and protect themselves with bitter,
    poisonous alkaloids.
features:
  - organ: leaf
    de: Blätter vielzählig gefingert
    en: Leaves digitate with many leaflets
  - organ: flower
    de: Aufrechte, endständige Trauben
    en: Upright, terminal racemes
