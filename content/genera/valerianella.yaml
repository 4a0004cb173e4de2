scientific_name: Valerianella
family: Caprifoliaceae
common_names:
  de: Feldsalate
  en: Cornsalads
intro:
  de: >-
    Kleine Einjährige der Äcker, Rebberge und lückigen Trockenrasen, überwiegend mediterraner
    Herkunft. Der Name bedeutet kleiner Baldrian. Die Arten sehen einander äußerst ähnlich und
    werden nach dem Querschnitt der Frucht bestimmt.
  en: >-
    Small annuals of fields, vineyards and open dry turf, mostly of Mediterranean origin. The
    name means little valerian. The species look extremely alike and are identified from a cross-section
    of the fruit.
features:
  - organ: stem
    de: Regelmäßig gabelig verzweigt
    en: Regularly forked
  - organ: flower
    de: Blüten winzig, bläulich weiß, in Knäueln
    en: Flowers tiny, bluish white, in clusters
  - organ: fruit
    de: Früchte ohne Haarkranz
    en: Fruits without a tuft of hairs
