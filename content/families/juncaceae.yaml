scientific_name: Juncaceae
synonyms: []
common_names:
  de: Binsengewächse
  en: Rush family
intro:
  de: >-
    Binsengewächse sehen aus wie Gräser, doch unter der Lupe zeigt sich eine vollständige Blüte
    wie bei einer winzigen Lilie. Die etwa 450 Arten sind meist windblütig und leben in kühlen
    Klimaten. Bei uns gibt es die kahlen Binsen, überwiegend an nassen Orten, und die bewimperten
    Hainsimsen der Wälder und Magerrasen.
  en: >-
    These plants look like grasses, but a lens reveals a complete flower like that of a tiny lily.
    The roughly 450 species are mostly wind-pollinated and live in cool climates. Our flora has
    the hairless rushes, found mainly in wet places, and the fringed wood-rushes of forests and
    poor grassland.
features:
  - organ: flower
    de: Sechs trockenhäutige, meist braune oder grünliche Perigonblätter
    en: Six dry, chaffy tepals, usually brown or greenish
  - organ: stem
    de: Grasartiger Wuchs, Stängel rund und ohne verdickte Knoten
    en: Grass-like habit, stem round and without swollen nodes
  - organ: flower
    de: Blüten in Spirren oder Köpfchen, mit drei Narben
    en: Flowers in branched clusters or heads, with three stigmas
  - organ: fruit
    de: Drei- bis vielsamige Kapsel
    en: Capsule with three to many seeds
