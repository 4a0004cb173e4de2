scientific_name: Sparganium
family: Typhaceae
common_names:
  de: Igelkolben
  en: Bur-reeds
intro:
  de: >-
    Ufer- und Wasserpflanzen mit aufrechten oder flutenden Bandblättern, früher als eigene Familie
    Sparganiaceae geführt. Zur Bestimmung achtet man auf die Verzweigung des Blütenstands und
    die Form reifer Früchte.
  en: >-
    Waterside and aquatic plants with upright or floating strap leaves, formerly treated as a
    family of their own, Sparganiaceae. For identification, note the branching of the inflorescence
    and the shape of the ripe fruits.
features:
  - organ: flower
    de: Kugelige Köpfe, oben männlich, unten weiblich
    en: Globular heads, male above and female below
  - organ: fruit
    de: Geschnäbelte Früchte ohne Flughaare
    en: Beaked fruits without hairs
