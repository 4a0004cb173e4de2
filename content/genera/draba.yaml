scientific_name: Draba
family: Brassicaceae
common_names:
  de: Felsenblümchen, Hungerblümchen
  en: Whitlowgrasses
intro:
  de: >-
    Die artenreichste Gattung der Kreuzblütler besteht vor allem aus Zwergstauden der Gebirge
    und der Arktis. Die einjährigen Hungerblümchen mit gespaltenen Kronblättern werden in der
    Schweiz als Erophila geführt.
  en: >-
    The largest genus of crucifers consists mainly of dwarf perennials of mountains and the Arctic.
    The annual whitlowgrasses with cleft petals are listed in Switzerland under Erophila.
features:
  - organ: fruit
    de: Elliptisches Schötchen, parallel zur Scheidewand abgeflacht
    en: Elliptic fruit, flattened parallel to its partition
  - organ: habit
    de: Kleine Rosetten ungeteilter Blätter
    en: Small rosettes of undivided leaves
