scientific_name: Onobrychis
family: Fabaceae
common_names:
  de: Esparsette
  en: Sainfoins
intro:
  de: >-
    Esparsetten sind tief wurzelnde Stauden trockener Kalkrasen mit Schwerpunkt in Vorderasien.
    Unsere nah verwandten Arten unterscheidet man an der Wuchsform, der Zahl der Fiedern und der
    Länge von Fahne und Schiffchen.
  en: >-
    Sainfoins are deep-rooted perennials of dry limestone grassland, centred on western Asia.
    Our closely related species are told apart by habit, number of leaflets and the relative length
    of standard and keel.
features:
  - organ: flower
    de: Blüten rosa, gestreift, mit sehr kurzen Flügeln
    en: Flowers pink, striped, with very short wings
  - organ: fruit
    de: Einsamige, geschlossene Hülse mit gezähntem Kamm
    en: One-seeded, closed pod with a toothed crest
