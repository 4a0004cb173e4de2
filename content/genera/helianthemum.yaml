scientific_name: Helianthemum
family: Cistaceae
common_names:
  de: Sonnenröschen
  en: Rock-roses
intro:
  de: >-
    Lichthungrige Zwergsträucher trockener, meist kalkreicher Rasen mit Zentrum im Mittelmeergebiet.
    Der griechische Name bedeutet Sonnenblüte. Ob Nebenblätter vorhanden sind und wie die Blattunterseite
    behaart ist, trennt die heimischen Sippen.
  en: >-
    Light-demanding dwarf shrubs of dry, mostly lime-rich turf, centred on the Mediterranean.
    The Greek name means sun flower. The presence of stipules and the hairiness of the leaf underside
    separate the native forms.
features:
  - organ: leaf
    de: Blätter gegenständig, klein, ganzrandig
    en: Leaves opposite, small, entire
  - organ: flower
    de: Blüten meist gelb, kurzlebig, mit deutlichem Griffel
    en: Flowers usually yellow, short-lived, with a distinct style
  - organ: fruit
    de: Dreiklappige Kapsel
    en: Three-valved capsule
