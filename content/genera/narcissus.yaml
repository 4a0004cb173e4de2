scientific_name: Narcissus
family: Amaryllidaceae
common_names:
  de: Narzissen
  en: Daffodils
intro:
  de: >-
    Giftige Zwiebelpflanzen mit Schwerpunkt auf der Iberischen Halbinsel und Tausenden von Gartensorten.
    Wilde Bestände prägen bei uns einzelne Bergwiesengebiete. In der Sage trägt die Blume den
    Namen eines selbstverliebten Jünglings.
  en: >-
    Poisonous bulbous plants centred on the Iberian Peninsula, with thousands of garden varieties.
    Wild populations dominate a few districts of upland meadow here. In myth the flower bears
    the name of a youth in love with himself.
features:
  - organ: flower
    de: Schüssel- bis trompetenförmige Nebenkrone
    en: Bowl- to trumpet-shaped corona
  - organ: flower
    de: Perigon unten röhrig, Fruchtknoten unterständig
    en: Perianth tubular below, ovary inferior
