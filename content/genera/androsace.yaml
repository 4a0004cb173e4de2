scientific_name: Androsace
family: Primulaceae
common_names:
  de: Mannsschild
  en: Rock-jasmines
intro:
  de: >-
    Die Gattung hat ihre größte Vielfalt in den Gebirgen Asiens. In den Alpen gibt es Rosettenpflanzen
    mit Dolden und dichte Polster mit Einzelblüten. Gestein und Haarform, am besten mit der Lupe
    geprüft, führen zur Art.
  en: >-
    The genus is most diverse in the mountains of Asia. The Alps have both rosette plants with
    umbels and dense cushions with solitary flowers. Rock type and hair shape, best checked with
    a lens, lead to the species.
features:
  - organ: flower
    de: Kronröhre kurz, am meist gelben Schlund verengt
    en: Corolla tube short, constricted at the usually yellow throat
  - organ: habit
    de: Kleine Rosetten oder Polster
    en: Small rosettes or cushions
