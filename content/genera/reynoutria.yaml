scientific_name: Reynoutria
family: Polygonaceae
common_names:
  de: Staudenknöterich
  en: Giant knotweeds
intro:
  de: >-
    Riesige Rhizomstauden aus Ostasien, die in Europa zu den problematischsten invasiven Neophyten
    zählen. Zwei Arten und ihr Bastard unterscheiden sich in Blattgröße, Blattgrund und der Behaarung
    der Unterseite.
  en: >-
    Huge rhizomatous perennials from East Asia that rank among Europe's most troublesome invasive
    plants. Two species and their hybrid differ in leaf size, leaf base and the hairs on the underside.
features:
  - organ: stem
    de: Stängel aufrecht, hohl, zwei bis vier Meter hoch
    en: Stem upright, hollow, two to four metres tall
  - organ: flower
    de: Blüten weißlich, in achselständigen Rispen, Fruchthülle geflügelt
    en: Flowers whitish, in axillary panicles, perianth winged in fruit
