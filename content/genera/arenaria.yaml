scientific_name: Arenaria
family: Caryophyllaceae
common_names:
  de: Sandkraut
  en: Sandworts
intro:
  de: >-
    Niedrige Kräuter offener, sandiger oder steiniger Böden vom Tiefland bis zu den Gipfeln; arena
    ist lateinisch der Sand. Von den Mieren trennen sie breitere Blätter und die Zahl der Kapselzähne.
  en: >-
    Low herbs of open, sandy or stony ground from the lowlands to the summits; arena is Latin
    for sand. Broader leaves and the number of capsule teeth separate them from Minuartia.
features:
  - organ: flower
    de: Kronblätter ungeteilt, drei Griffel
    en: Petals undivided, three styles
  - organ: fruit
    de: Kapsel mit sechs Zähnen, Samen ohne Anhängsel
    en: Capsule with six teeth, seeds without an appendage
  - organ: leaf
    de: Blätter klein, eiförmig bis rundlich
    en: Leaves small, ovate to rounded
