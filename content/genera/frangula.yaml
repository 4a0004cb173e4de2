scientific_name: Frangula
family: Rhamnaceae
common_names:
  de: Faulbaum
  en: Alder buckthorns
intro:
  de: >-
    Die dornenlosen Sträucher werden manchmal zum Kreuzdorn gestellt, unterscheiden sich aber
    durch Knospen und Blütenbau. Die einzige bei uns verbreitete Art blüht monatelang und trägt
    deshalb Blüten und Früchte nebeneinander.
  en: >-
    These thornless shrubs are sometimes included in Rhamnus but differ in buds and flower structure.
    The only species widespread here flowers for months and therefore carries blossom and fruit
    side by side.
features:
  - organ: stem
    de: Winterknospen nackt und behaart
    en: Winter buds naked and hairy
  - organ: flower
    de: Blüten fünfzählig, zwittrig, Griffel ungeteilt
    en: Flowers five-parted, bisexual, style undivided
