scientific_name: Stipa
family: Poaceae
common_names:
  de: Federgräser, Pfriemengräser
  en: Feather grasses
intro:
  de: >-
    Horstgräser, welche die Steppen Eurasiens prägen und Mitteleuropa nur in Trockeninseln erreichen.
    Ihre Grannen sind die längsten unserer Flora, bei den Federgräsern behaart, beim Haar-Pfriemengras
    kahl.
  en: >-
    Tussock grasses that shape the Eurasian steppes and reach central Europe only in dry enclaves.
    Their awns are the longest in our flora, plumed in most species but naked in Stipa capillata.
features:
  - organ: flower
    de: Einblütige Ährchen mit über 10 cm langer Granne
    en: One-flowered spikelets with an awn over 10 cm long
  - organ: leaf
    de: Blätter derb, meist eingerollt
    en: Leaves tough, usually inrolled
