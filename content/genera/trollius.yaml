scientific_name: Trollius
family: Ranunculaceae
common_names:
  de: Trollblume
  en: Globeflowers
intro:
  de: >-
    Stauden kühler, feuchter Wiesen, deren meiste Arten in Asien leben und offene Blüten haben.
    Bei der mitteleuropäischen bleibt die Blüte geschlossen; ihr Name geht wohl auf ein altes
    Wort für kugelrund zurück.
  en: >-
    Perennials of cool, damp meadows, most of which live in Asia and have open flowers. In the
    Central European species the flower stays closed; the name probably comes from an old German
    word for round.
features:
  - organ: flower
    de: Viele gelbe, kugelig zusammenneigende Perigonblätter
    en: Many yellow tepals curving into a globe
  - organ: fruit
    de: Zahlreiche Bälge
    en: Numerous follicles
  - organ: leaf
    de: Blätter handförmig geteilt
    en: Leaves palmately divided
