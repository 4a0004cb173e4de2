scientific_name: Symphytum
family: Boraginaceae
common_names:
  de: Beinwell, Wallwurz
  en: Comfreys
intro:
  de: >-
    Die kräftigen, rauhaarigen Stauden Europas und Westasiens treiben selbst aus kleinen Wurzelstücken
    wieder aus. Neben den heimischen Arten verwildern Garten- und Futtersippen. Alle enthalten
    Pyrrolizidinalkaloide, und ihre Blätter ähneln denen des giftigen Fingerhuts.
  en: >-
    These robust, roughly hairy perennials of Europe and western Asia regrow even from small pieces
    of root. Garden and fodder forms run wild alongside the native species. All contain pyrrolizidine
    alkaloids, and their leaves resemble those of the poisonous Foxglove.
features:
  - organ: flower
    de: Blüten nickend, walzig-glockig, mit sehr kurzen Zipfeln
    en: Flowers nodding, tubular to bell-shaped, with very short lobes
  - organ: flower
    de: Lange, spitze Schlundschuppen neigen kegelig zusammen
    en: Long, pointed throat scales meet in a cone
