scientific_name: Papaver
family: Papaveraceae
common_names:
  de: Mohn
  en: Poppies
intro:
  de: >-
    Alkaloidhaltige Kräuter mit großen, kurzlebigen Pollenblumen. Die roten Arten begleiten den
    Ackerbau, weiße und gelbe leben im Alpenschutt. Form und Behaarung der Kapsel sind die wichtigsten
    Artmerkmale.
  en: >-
    Alkaloid-bearing herbs with large, short-lived pollen flowers. The red species accompany arable
    farming, while white and yellow ones live on alpine scree. The shape and hairiness of the
    capsule are the main specific characters.
features:
  - organ: fruit
    de: Porenkapsel mit strahliger Narbenscheibe
    en: Capsule with pores beneath a rayed stigma disc
  - organ: flower
    de: Blüten einzeln, Knospe nickend, Kronblätter zerknittert
    en: Flowers solitary, nodding in bud, petals crumpled
