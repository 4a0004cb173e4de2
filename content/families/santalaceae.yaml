scientific_name: Santalaceae
synonyms: []
common_names:
  de: Sandelholzgewächse
  en: Sandalwood family
intro:
  de: >-
    Die etwa tausend Arten sind Halbschmarotzer: Sie haben Blattgrün, zapfen aber mit Saugorganen
    die Wasserleitbahnen anderer Pflanzen an. Das krautige Leinblatt tut dies unterirdisch an
    Wurzeln, die Mistel auf Ästen. Letztere stand früher bei den Viscaceae oder Loranthaceae.
    Den Namen gab der tropische Sandelholzbaum mit seinem duftenden Holz.
  en: >-
    The thousand or so species are hemiparasites: they have chlorophyll but tap the water-conducting
    tissue of other plants with suckers. The herbaceous bastard-toadflaxes do so underground on
    roots, Mistletoe on branches. The latter was formerly placed in Viscaceae or Loranthaceae.
    The family is named after the tropical sandalwood tree with its fragrant timber.
features:
  - organ: habit
    de: Gelblich grüne Halbschmarotzer auf Wurzeln oder Ästen
    en: Yellowish-green hemiparasites on roots or branches
  - organ: leaf
    de: Blätter ungeteilt, ganzrandig, ohne Nebenblätter
    en: Leaves undivided, entire, without stipules
  - organ: flower
    de: Blüten klein, mit einfacher, vier- bis fünfzähliger Hülle
    en: Flowers small, with a single four- or five-parted perianth
  - organ: fruit
    de: Unterständige, meist einsamige Nuss oder Beere
    en: Inferior, usually one-seeded nut or berry
