scientific_name: Biscutella
family: Brassicaceae
common_names:
  de: Brillenschötchen
  en: Buckler-mustards
intro:
  de: >-
    Gelb blühende Kreuzblütler steiniger, sonniger Standorte mit Schwerpunkt im Mittelmeergebiet.
    An der einzigartigen Doppelfrucht ist die Gattung sofort zu erkennen, während die Abgrenzung
    ihrer Arten schwierig bleibt.
  en: >-
    Yellow-flowered crucifers of sunny, stony places, centred on the Mediterranean. The unique
    double fruit makes the genus instantly recognisable, although the limits of its species remain
    hard to define.
features:
  - organ: fruit
    de: Zwei flache, runde, einsamige Scheiben nebeneinander
    en: Two flat, round, one-seeded discs side by side
  - organ: leaf
    de: Ungeteilt, meist rau, überwiegend grundständig
    en: Undivided, mostly rough, largely basal
