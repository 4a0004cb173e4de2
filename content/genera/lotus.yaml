scientific_name: Lotus
family: Fabaceae
common_names:
  de: Hornklee
  en: Bird's-foot-trefoils
intro:
  de: >-
    Die gelb blühenden Wiesenstauden sind wichtige Futterpflanzen für Wildbienen, Bläulinge und
    Widderchen. Ihr Blatt wirkt dreizählig, besitzt aber am Grund ein weiteres Fiederpaar. Mit
    der Lotosblume haben sie nur den Namen gemein.
  en: >-
    These yellow-flowered meadow perennials are important to wild bees, blues and burnet moths.
    The leaf looks trifoliate but has a further pair of leaflets at its base. They share only
    their name with the sacred lotus.
features:
  - organ: leaf
    de: Fünf ganzrandige Blättchen, zwei davon nebenblattartig
    en: Five entire leaflets, two of them stipule-like
  - organ: flower
    de: Dolden, Schiffchen hornförmig geschnäbelt
    en: Umbels, keel with a horn-like beak
