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
    de: Frucht aus zwei flachen, runden, einsamigen Scheiben
    en: Fruit of two flat, round, one-seeded discs
  - organ: leaf
    de: Blätter ungeteilt, meist rau, überwiegend grundständig
    en: Leaves undivided, mostly rough, largely basal
