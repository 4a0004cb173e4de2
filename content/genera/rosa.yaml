scientific_name: Rosa
family: Rosaceae
common_names:
  de: Rose
  en: Roses
intro:
  de: >-
    Wildrosen sind lichtliebende Sträucher der Hecken und Weiden. Wegen ihrer ungewöhnlichen Vererbung
    sind sie sehr formenreich. Man bestimmt sie am besten im Spätsommer nach Hagebutten, Kelchblättern,
    Stacheln und Blattdrüsen.
  en: >-
    Wild roses are light-loving shrubs of hedges and pastures. Their unusual inheritance makes
    them very variable. They are best identified in late summer from hips, sepals, prickles and
    leaf glands.
features:
  - organ: fruit
    de: 'Hagebutte: Nüsschen in fleischigem Blütenbecher'
    en: 'Hip: achenes inside a fleshy floral cup'
  - organ: leaf
    de: Blätter unpaarig gefiedert, Nebenblätter am Stiel angewachsen
    en: Leaves odd-pinnate, stipules joined to the stalk
  - organ: stem
    de: Zweige meist mit Stacheln
    en: Stems usually with prickles
