scientific_name: Rumex
family: Polygonaceae
common_names:
  de: Ampfer
  en: Docks and sorrels
intro:
  de: >-
    Windblütige Kräuter mit grünlichen bis roten Rispen. Die Sauerampfer haben spieß- oder pfeilförmige
    Blätter, die großen Ampfer nicht. Sicher bestimmt man sie an Zähnen und Schwielen der reifen
    Fruchtklappen.
  en: >-
    Wind-pollinated herbs with greenish to red panicles. Sorrels have spear- or arrow-shaped leaves,
    whereas the large docks do not. They are best identified by the teeth and warts of the ripe
    fruit valves.
features:
  - organ: flower
    de: Sechs Hüllblätter, drei pinselförmige Narben
    en: Six tepals, three brush-like stigmas
  - organ: fruit
    de: Drei innere Hüllblätter umschließen als Klappen die Nuss
    en: Three inner tepals enclose the nut as valves
