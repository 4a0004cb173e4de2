scientific_name: Ulmus
family: Ulmaceae
common_names:
  de: Ulme
  en: Elms
intro:
  de: >-
    Ulmen oder Rüstern brauchen nährstoffreiche, gut mit Wasser versorgte Böden. Seit dem 20.
    Jahrhundert hat eine eingeschleppte Pilzkrankheit die meisten Altbäume getötet. Blattstiel,
    Blattoberfläche und Frucht kennzeichnen die Arten.
  en: >-
    Elms need fertile soils well supplied with water. Since the twentieth century an introduced
    fungal disease has killed most of the old trees. Leaf stalk, leaf surface and fruit mark the
    species.
features:
  - organ: leaf
    de: Spreitenhälften setzen ungleich hoch am Stiel an
    en: The two halves of the blade join the stalk unevenly
  - organ: fruit
    de: Scheibenförmige Flügelnuss, schon im Frühling reif
    en: Disc-shaped samara, ripe in spring
