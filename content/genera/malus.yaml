scientific_name: Malus
family: Rosaceae
common_names:
  de: Apfel
  en: Apples
intro:
  de: >-
    Die kleinen Bäume der nördlichen gemäßigten Zone sind in Mitteleuropa mit einer Wildart und
    dem häufig verwilderten Kultur-Apfel vertreten. Ihre Früchte entstehen, indem der Blütenbecher
    das pergamentartige Kerngehäuse umwächst.
  en: >-
    These small trees of the northern temperate zone are represented in central Europe by one
    wild species and the frequently escaped orchard apple. Their fruits form as the floral cup
    grows around the parchment-like core.
features:
  - organ: flower
    de: Staubbeutel gelb, Griffel am Grund verwachsen
    en: Anthers yellow, styles joined at the base
  - organ: fruit
    de: Frucht am Stiel eingesenkt, ohne Steinzellen
    en: Fruit sunken at the stalk, without grit cells
