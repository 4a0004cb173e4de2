scientific_name: Thlaspi
family: Brassicaceae
common_names:
  de: Hellerkraut, Täschelkraut
  en: Penny-cresses
intro:
  de: >-
    Kahle Kreuzblütler mit flachen Früchten, von Äckern bis in den Alpenschutt. Die früher weit
    gefasste Gattung wird heute meist aufgeteilt; die ausdauernden Gebirgsarten heißen dann Noccaea.
  en: >-
    Hairless crucifers with flat fruits, found from arable fields to alpine scree. Once broadly
    defined, the genus is now usually divided, and the perennial mountain species are then called
    Noccaea.
features:
  - organ: fruit
    de: Geflügeltes oder gekieltes Schötchen, Fächer mehrsamig
    en: Winged or keeled fruit, cells with several seeds
  - organ: leaf
    de: Blätter ungeteilt, kahl, geöhrt stängelumfassend
    en: Leaves undivided, hairless, clasping with auricles
