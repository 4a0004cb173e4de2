scientific_name: Euphorbiaceae
synonyms: []
common_names:
  de: Wolfsmilchgewächse
  en: Spurge family
intro:
  de: >-
    Die große, vorwiegend tropische Familie umfasst Kautschukbaum, Rizinus und kaktusähnliche
    Sukkulenten. Bei uns wachsen nur Kräuter mit stark vereinfachten, eingeschlechtigen Blüten.
    Die Wolfsmilch-Arten fassen sie zu Scheinblüten zusammen und führen ätzenden Milchsaft; die
    windblütigen Bingelkräuter haben weder das eine noch das andere. Alle heimischen Vertreter
    sind giftig.
  en: >-
    This large, mainly tropical family includes the rubber tree, castor-oil plant and cactus-like
    succulents. Here it consists only of herbs with greatly simplified, unisexual flowers. Spurges
    group these into false flowers and contain caustic latex; the wind-pollinated mercuries do
    neither. All the native members are poisonous.
features:
  - organ: flower
    de: Blüten eingeschlechtig, grünlich, ohne Krone, oft in Scheinblüten
    en: Flowers unisexual, greenish, petalless, often in false flowers
  - organ: fruit
    de: Drei- oder zweiknöpfige, aufspringende Kapsel
    en: Three- or two-lobed, bursting capsule
  - organ: stem
    de: Stängel häufig mit weißem Milchsaft
    en: Stem frequently with white latex
