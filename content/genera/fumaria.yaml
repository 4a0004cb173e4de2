scientific_name: Fumaria
family: Papaveraceae
common_names:
  de: Erdrauch
  en: Fumitories
intro:
  de: >-
    Zarte, graugrüne Einjährige der Äcker und Weinberge, die mit dem Ackerbau aus dem Mittelmeerraum
    kamen. Die ähnlichen Arten trennt man nach Blütenlänge, Kelchblattgröße und der Form der Frucht.
  en: >-
    Delicate, grey-green annuals of fields and vineyards that arrived from the Mediterranean with
    farming. The similar species are separated by flower length, sepal size and the shape of the
    fruit.
features:
  - organ: flower
    de: Blüten klein, kurz gespornt, mit dunkler Spitze
    en: Flowers small, short-spurred, dark-tipped
  - organ: fruit
    de: Kugeliges, einsamiges Nüsschen
    en: Globose, one-seeded nutlet
