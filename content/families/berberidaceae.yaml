scientific_name: Berberidaceae
synonyms: []
common_names:
  de: Berberitzengewächse
  en: Barberry family
intro:
  de: >-
    Die auch Sauerdorngewächse genannte Familie umfasst etwa 700 Sträucher und Stauden und steht
    den Hahnenfußgewächsen nahe. Das Alkaloid Berberin färbt bei vielen Holz und Wurzeln leuchtend
    gelb. Neben der heimischen Berberitze trifft man in Wäldern zunehmend die verwilderte, immergrüne
    Mahonie aus Nordamerika.
  en: >-
    The family comprises about 700 shrubs and perennials and is close to the buttercup family.
    In many of them the alkaloid berberine colours wood and roots bright yellow. Besides the native
    Barberry, the evergreen Oregon-grape from North America is increasingly found naturalised
    in woods.
features:
  - organ: flower
    de: Blütenhülle in dreizähligen Kreisen, meist sechs Staubblätter
    en: Perianth in whorls of three, usually six stamens
  - organ: flower
    de: Staubbeutel öffnen sich mit Klappen, ein Fruchtblatt
    en: Anthers opening by flaps, one carpel
  - organ: habit
    de: Meist Sträucher mit gelbem Holz, dornig oder stachelblättrig
    en: Mostly shrubs with yellow wood, spiny or prickly-leaved
