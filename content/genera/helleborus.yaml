scientific_name: Helleborus
family: Ranunculaceae
common_names:
  de: Nieswurz
  en: Hellebores
intro:
  de: >-
    Stark giftige, oft wintergrüne Stauden kalkreicher Wälder, die mitten im Winter oder im Vorfrühling
    blühen. Auch die Christrose gehört hierher. Der deutsche Name erinnert an den Niesreiz des
    Wurzelstaubs.
  en: >-
    Highly poisonous, often evergreen perennials of lime-rich woods that flower in midwinter or
    early spring. The Christmas Rose belongs here too. Their German name recalls the sneezing
    caused by the powdered root.
features:
  - organ: leaf
    de: Blätter fußförmig geteilt, derb
    en: Leaves pedately divided, tough
  - organ: flower
    de: Fünf bleibende Perigonblätter, tütenförmige Nektarblätter
    en: Five persistent tepals, cornet-shaped nectaries
