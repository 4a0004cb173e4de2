scientific_name: Pulsatilla
family: Ranunculaceae
common_names:
  de: Küchenschelle, Kuhschelle
  en: Pasqueflowers
intro:
  de: >-
    Zottig behaarte, giftige Frühblüher der Trocken- und Gebirgsrasen. In der Schweiz heißen die
    Alpenarten Anemonen. Nach der Blüte streckt sich der Stängel und hält die Federfrüchte in
    den Wind.
  en: >-
    Shaggy, poisonous early flowers of dry and mountain grassland. In Switzerland the alpine species
    are known as anemones. After flowering the stem lengthens and holds the plumed fruits up to
    the wind.
features:
  - organ: fruit
    de: Nüsschen mit langem, fedrigem Griffel
    en: Achenes with a long, feathery style
  - organ: flower
    de: Blüten einzeln, groß, sechs außen behaarte Perigonblätter
    en: Flowers solitary, large, six tepals hairy outside
  - organ: leaf
    de: Hochblattquirl am sonst blattlosen Stängel
    en: Whorl of bracts on an otherwise leafless stem
