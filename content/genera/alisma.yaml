scientific_name: Alisma
family: Alismataceae
common_names:
  de: Froschlöffel
  en: Water-plantains
intro:
  de: >-
    Rosettenpflanzen schlammiger Ufer und Gräben, deren Blattform sich mit der Wassertiefe ändert.
    Die drei heimischen Arten trennt man nach Spreitengrund, Griffelform und der Tageszeit, zu
    der sie blühen.
  en: >-
    Rosette plants of muddy shores and ditches whose leaf shape changes with water depth. The
    three native species are separated by the leaf base, the shape of the style and the time of
    day at which they flower.
features:
  - organ: flower
    de: Zwittrige Blüten mit sechs Staubblättern in quirliger Rispe
    en: Bisexual flowers with six stamens in a whorled panicle
  - organ: fruit
    de: Flache Nüsschen in einem Ring
    en: Flat nutlets in a ring
