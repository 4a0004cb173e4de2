scientific_name: Lysimachia
family: Primulaceae
common_names:
  de: Gilbweideriche
  en: Loosestrifes
intro:
  de: >-
    Die heimischen Arten sind gelb blühende Stauden feuchter Standorte, teils hoch und aufrecht,
    teils kriechend. Mit ihren beblätterten Stängeln sehen sie den Primeln wenig ähnlich; die
    Stellung der Staubblätter vor den Kronzipfeln verrät die Verwandtschaft.
  en: >-
    The native species are yellow-flowered perennials of damp places, some tall and upright, others
    creeping. With their leafy stems they look little like primulas, but stamens set opposite
    the corolla lobes reveal the kinship.
features:
  - organ: flower
    de: Blüten gelb, radförmig, fast bis zum Grund geteilt
    en: Flowers yellow, wheel-shaped, divided almost to the base
  - organ: leaf
    de: Blätter ganzrandig, gegenständig oder quirlig
    en: Leaves entire, opposite or whorled
  - organ: fruit
    de: Kapsel mit Klappen aufspringend
    en: Capsule splitting into valves
