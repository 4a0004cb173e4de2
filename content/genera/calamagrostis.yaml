scientific_name: Calamagrostis
family: Poaceae
common_names:
  de: Reitgräser
  en: Small-reeds
intro:
  de: >-
    Hohe, oft herdenbildende Gräser der Wälder, Schläge und Ufer. Der Name verbindet die Wörter
    für Rohr und Straußgras. Zur Bestimmung vergleicht man unter der Lupe Haarkranz und Granne
    mit der Deckspelze.
  en: >-
    Tall, often patch-forming grasses of woods, clearings and banks. The name joins the words
    for reed and bent grass. To identify them, compare the ring of hairs and the awn with the
    lemma under a lens.
features:
  - organ: flower
    de: Einblütige Ährchen mit Haarkranz am Grund der Deckspelze
    en: One-flowered spikelets with hairs ringing the lemma base
  - organ: habit
    de: Schilfartiger Wuchs, Blatthäutchen häutig
    en: Reed-like habit, ligule membranous
