scientific_name: Crataegus
family: Rosaceae
common_names:
  de: Weißdorn
  en: Hawthorns
intro:
  de: >-
    Die dornigen Sträucher bilden das Gerüst vieler Hecken und ernähren zahlreiche Insekten und
    Vögel. Weil sich die Arten leicht kreuzen, prüft man Griffelzahl, Blattschnitt und Kelchblätter
    stets gemeinsam.
  en: >-
    These thorny shrubs form the framework of many hedges and feed numerous insects and birds.
    Because the species cross readily, always check style number, leaf lobing and sepals together.
features:
  - organ: leaf
    de: Gelappte Blätter an Zweigen mit Sprossdornen
    en: Lobed leaves on thorny twigs
  - organ: fruit
    de: Rote Apfelfrüchte mit ein bis drei Steinkernen
    en: Red pomes with one to three stones
