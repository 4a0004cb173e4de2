scientific_name: Cannabaceae
synonyms: []
common_names:
  de: Hanfgewächse
  en: Hemp family
intro:
  de: >-
    Die den Brennnesseln nahestehende Familie enthält mit Hopfen und Hanf zwei alte Kulturpflanzen;
    neuerdings gehören auch die Zürgelbäume dazu. Die krautigen Vertreter sind zweihäusig, windblütig
    und rau behaart, besitzen aber keine Brennhaare. Ihre Stängel liefern zähe Fasern, und die
    Hochblätter der weiblichen Blüten sind dicht mit Harzdrüsen besetzt.
  en: >-
    This family, close to the nettles, contains two ancient crops, hop and hemp, and has recently
    gained the nettle-trees. Its herbaceous members are dioecious, wind-pollinated and roughly
    hairy, but have no stinging hairs. Their stems yield tough fibres, and the bracts of the female
    flowers are densely set with resin glands.
features:
  - organ: leaf
    de: Blätter rau, handförmig gelappt oder gefingert, mit Nebenblättern
    en: Leaves rough, palmately lobed or digitate, with stipules
  - organ: flower
    de: Zweihäusig, männliche Blüten fünfzählig in lockeren Rispen
    en: Dioecious, male flowers five-parted in loose panicles
  - organ: fruit
    de: Nüsschen zwischen harzdrüsigen Hochblättern
    en: Achenes among bracts with resin glands
