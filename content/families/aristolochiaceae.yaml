scientific_name: Aristolochiaceae
synonyms: []
common_names:
  de: Osterluzeigewächse
  en: Birthwort family
intro:
  de: >-
    Die überwiegend tropischen Stauden und Lianen gehören zu einem alten Zweig der Blütenpflanzen
    nahe den Magnolien und Pfeffergewächsen. Viele fangen bestäubende Fliegen vorübergehend in
    Kesselfallen. Bei uns wachsen Haselwurz und Osterluzei. Die Familie enthält nierenschädigende
    und krebserregende Stoffe und ist durchweg als giftig anzusehen.
  en: >-
    These mainly tropical perennials and lianas belong to an old branch of flowering plants close
    to the magnolias and peppers. Many hold pollinating flies captive for a time in trap flowers.
    Asarabacca and Birthwort grow here. The family contains substances that damage the kidneys
    and cause cancer, and should all be regarded as poisonous.
features:
  - organ: flower
    de: Blütenhülle einfach, verwachsen, dreizipfelig oder röhrig
    en: Perianth single, fused, three-lobed or tubular
  - organ: flower
    de: Fruchtknoten unterständig, sechs oder zwölf Staubblätter
    en: Ovary inferior, six or twelve stamens
  - organ: leaf
    de: Blätter herz- bis nierenförmig, ganzrandig, gestielt
    en: Leaves heart- to kidney-shaped, entire, stalked
