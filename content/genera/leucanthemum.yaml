scientific_name: Leucanthemum
family: Asteraceae
common_names:
  de: Margeriten
  en: Oxeye daisies
intro:
  de: >-
    Europäische Stauden mit großen weiß-gelben Köpfen, früher Teil von Chrysanthemum. Die Wiesen-Margeriten
    bilden eine Reihe ähnlicher Arten mit verschiedener Chromosomenzahl, die man vor allem am
    Grund der mittleren Stängelblätter unterscheidet.
  en: >-
    European perennials with large white and yellow heads, formerly part of Chrysanthemum. The
    meadow species form a series of similar plants with different chromosome numbers, told apart
    chiefly by the base of the middle stem leaves.
features:
  - organ: flower
    de: Große Einzelköpfe, flacher Boden ohne Spreublätter
    en: Large solitary heads, flat receptacle without scales
  - organ: leaf
    de: Blätter ungeteilt, gezähnt bis fiederlappig
    en: Leaves undivided, toothed to shallowly lobed
  - organ: fruit
    de: Früchte zehnrippig, ohne Haarpappus
    en: Fruits ten-ribbed, without a pappus of hairs
