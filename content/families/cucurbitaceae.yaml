scientific_name: Cucurbitaceae
synonyms: []
common_names:
  de: Kürbisgewächse
  en: Gourd family
intro:
  de: >-
    Fast tausend Arten rasch wachsender, frostempfindlicher Kletterpflanzen bilden diese vorwiegend
    tropische Familie, zu der Gurke, Melone und Kürbis gehören. Wildformen schützen sich mit bitteren,
    giftigen Cucurbitacinen. In Mitteleuropa sind nur die Zaunrüben alteingesessen, die den Winter
    als unterirdische Rübe überdauern.
  en: >-
    Nearly a thousand species of fast-growing, frost-tender climbers make up this mainly tropical
    family, which includes cucumber, melon and pumpkin. Wild forms defend themselves with bitter,
    poisonous cucurbitacins. In Central Europe only the bryonies are long established, surviving
    the winter as an underground root.
features:
  - organ: habit
    de: Krautige Kletterer mit Spiralranken neben den Blättern
    en: Herbaceous climbers with coiled tendrils beside the leaves
  - organ: leaf
    de: Blätter wechselständig, handförmig gelappt, rau
    en: Leaves alternate, palmately lobed, rough
  - organ: flower
    de: Blüten eingeschlechtig, fünfzipfelig, Fruchtknoten unterständig
    en: Flowers unisexual, five-lobed, ovary inferior
  - organ: fruit
    de: Beere, oft mit harter Schale
    en: Berry, often with a hard rind
