scientific_name: Verbenaceae
synonyms: []
common_names:
  de: Eisenkrautgewächse
  en: Vervain family
intro:
  de: >-
    Die Familie ist mit Kräutern, Sträuchern und Bäumen vor allem im warmen Amerika verbreitet;
    Wandelröschen und Zitronenstrauch sind bekannte Kübelpflanzen. In Mitteleuropa ist nur eine
    Art alteingesessen. Mit den Lippenblütlern teilt sie Stängelform, Blattstellung und Teilfrüchte,
    doch stehen ihre Blüten einzeln an Ähren, und der Griffel entspringt der Spitze des Fruchtknotens.
  en: >-
    The family's herbs, shrubs and trees occur mainly in the warm parts of the Americas; lantana
    and lemon verbena are familiar tub plants. Only one species is long established in Central
    Europe. It shares stem shape, leaf arrangement and nutlets with the labiates, but its flowers
    stand singly along spikes and the style arises from the top of the ovary.
features:
  - organ: stem
    de: Stängel vierkantig, mit gegenständigen, oft eingeschnittenen Blättern
    en: Stem square, with opposite, often deeply cut leaves
  - organ: flower
    de: Blüten klein, fünflappig, nur schwach zweilippig
    en: Flowers small, five-lobed, only faintly two-lipped
  - organ: flower
    de: Blüten in Ähren, nicht in Scheinquirlen; Griffel endständig
    en: Flowers in spikes, not whorls; style terminal
  - organ: fruit
    de: Frucht zerfällt erst reif in vier Teile
    en: Fruit splits into four parts only when ripe
