scientific_name: Aquifoliaceae
synonyms: []
common_names:
  de: Stechpalmengewächse
  en: Holly family
intro:
  de: >-
    Die Familie besteht allein aus der Gattung Ilex mit über 500 meist immergrünen Gehölzen, vor
    allem in Ostasien und Südamerika. Die einzige mitteleuropäische Art erinnert an die Lorbeerwälder,
    die vor den Eiszeiten hier wuchsen. Männliche und weibliche Blüten stehen auf verschiedenen
    Pflanzen, tragen aber jeweils Reste des anderen Geschlechts.
  en: >-
    The family consists solely of the genus Ilex, with over 500 mostly evergreen trees and shrubs,
    chiefly in East Asia and South America. The one Central European species is a reminder of
    the laurel forests that grew here before the ice ages. Male and female flowers are on different
    plants, but each keeps vestiges of the other sex.
features:
  - organ: leaf
    de: Blätter immergrün, wechselständig, ledrig, oft stachelrandig
    en: Leaves evergreen, alternate, leathery, often spiny-edged
  - organ: flower
    de: Blüten klein, weiß, vierzählig, zweihäusig, in den Blattachseln
    en: Flowers small, white, four-parted, dioecious, in the leaf axils
  - organ: fruit
    de: Rote Steinfrucht mit mehreren Kernen
    en: Red drupe with several stones
