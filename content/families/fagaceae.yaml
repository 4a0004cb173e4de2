scientific_name: Fagaceae
synonyms: []
common_names:
  de: Buchengewächse
  en: Beech family
intro:
  de: >-
    Buche, Eichen und Kastanie prägen die Laubwälder Europas. Die langlebigen Bäume leben in enger
    Gemeinschaft mit Wurzelpilzen und fruchten in Mastjahren massenhaft. Ihre schweren, nährstoffreichen
    Nüsse werden von Hähern und Nagetieren versteckt und so verbreitet. Das gemeinsame Merkmal
    ist die Cupula, ein verholzender Becher, der die Früchte ganz oder teilweise umschließt.
  en: >-
    Beech, oaks and chestnut shape the broadleaved forests of Europe. These long-lived trees depend
    closely on root fungi and fruit in great quantity in mast years. Jays and rodents hide their
    heavy, nutritious nuts and so disperse them. The shared feature is the cupule, a woody cup
    that wholly or partly encloses the fruits.
features:
  - organ: fruit
    de: Nüsse in verholztem, schuppigem oder stacheligem Fruchtbecher
    en: Nuts in a woody, scaly or spiny cup
  - organ: flower
    de: Einhäusig, männliche Blüten in Kätzchen oder Büscheln
    en: Monoecious, male flowers in catkins or tassels
  - organ: leaf
    de: Bäume mit wechselständigen, einfachen oder gelappten Blättern
    en: Trees with alternate, simple or lobed leaves
