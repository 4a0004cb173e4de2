scientific_name: Asperula
family: Rubiaceae
common_names:
  de: Meier
  en: Woodruffs
intro:
  de: >-
    Die meist zierlichen Kräuter trockener Standorte unterscheiden sich von den Labkräutern durch
    die längere Kronröhre. Die Grenze ist künstlich und wird immer wieder verschoben; auch der
    Waldmeister stand lange in dieser Gattung.
  en: >-
    These mostly slender herbs of dry places differ from the bedstraws in their longer corolla
    tube. The boundary is artificial and keeps being redrawn; the woodland Woodruff, too, was
    long placed in this genus.
features:
  - organ: flower
    de: Blüten trichterförmig, Röhre mindestens so lang wie die Zipfel
    en: Flowers funnel-shaped, tube at least as long as the lobes
  - organ: fruit
    de: Früchte ohne Hakenborsten und ohne Kelchzähne
    en: Fruits without hooked bristles or calyx teeth
