scientific_name: Plantago
family: Plantaginaceae
common_names:
  de: Wegeriche
  en: Plantains
intro:
  de: >-
    Die weltweit verbreiteten Wegeriche sind zur Windbestäubung übergegangen und haben darum stark
    vereinfachte Blüten. Ihre längsnervigen Blätter täuschen Einkeimblättrige vor. Lateinisch
    planta, Fußsohle, passt zu Blattform und Wuchsort mehrerer Arten.
  en: >-
    Found worldwide, plantains have switched to wind pollination and so have greatly simplified
    flowers. Their parallel-veined leaves make them look like monocots. Latin planta, sole of
    the foot, suits both the leaf shape and the habitat of several species.
features:
  - organ: flower
    de: Dichte Blütenähren, Krone trockenhäutig, vier lange Staubblätter
    en: Dense flower spikes, papery corolla, four long stamens
  - organ: leaf
    de: Blätter meist grundständig, mit zähen Längsnerven
    en: Leaves usually basal, with tough lengthwise veins
  - organ: fruit
    de: Kapsel mit Deckel
    en: Capsule with a lid
