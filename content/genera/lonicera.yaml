scientific_name: Lonicera
family: Caprifoliaceae
common_names:
  de: Heckenkirschen und Geißblätter
  en: Honeysuckles
intro:
  de: >-
    Die aufrechten Sträucher mit Blütenpaaren heißen Heckenkirschen, die windenden mit Blütenquirlen
    Geißblätter. Die Beeren der heimischen Arten gelten als giftig. Der Name ehrt den Frankfurter
    Arzt und Botaniker Adam Lonitzer.
  en: >-
    The genus comprises upright shrubs with paired flowers and twining climbers with whorled ones.
    The berries of the native species are regarded as poisonous. The name honours Adam Lonitzer,
    a physician and botanist of Frankfurt.
features:
  - organ: leaf
    de: Gehölze mit gegenständigen, ungeteilten, ganzrandigen Blättern
    en: Woody plants with opposite, undivided, entire leaves
  - organ: flower
    de: Krone meist zweilippig, Oberlippe vierzipflig
    en: Corolla usually two-lipped, upper lip four-lobed
  - organ: fruit
    de: Beeren in Paaren oder Köpfen
    en: Berries in pairs or heads
