scientific_name: Setaria
family: Poaceae
common_names:
  de: Borstenhirsen
  en: Bristle-grasses
intro:
  de: >-
    Wärmeliebende, bei uns einjährige Hirsegräser der Äcker, Gärten und Straßenränder, die im
    Hoch- und Spätsommer blühen. Die Arten unterscheiden sich in Zahl, Farbe und Zähnchenrichtung
    ihrer Borsten.
  en: >-
    Warmth-loving millet grasses of fields, gardens and roadsides, annual here and flowering in
    mid to late summer. The species differ in the number and colour of their bristles and the
    direction of the barbs.
features:
  - organ: flower
    de: Ährenrispe mit langen Borsten an den Ährchenstielen
    en: Spike-like panicle with long bristles on the spikelet stalks
  - organ: leaf
    de: Blatthäutchen in Haare aufgelöst
    en: Ligule divided into hairs
