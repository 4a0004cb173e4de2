scientific_name: Oxalis
family: Oxalidaceae
common_names:
  de: Sauerklee
  en: Wood-sorrels
intro:
  de: >-
    Mehrere hundert Arten, vor allem in Südamerika und Südafrika, nach denen die Oxalsäure benannt
    ist. Neben der weiß blühenden Waldart wachsen bei uns eingeschleppte gelb blühende Gartenunkräuter.
  en: >-
    Several hundred species, chiefly in South America and South Africa, which gave oxalic acid
    its name. Besides the white-flowered woodland species, introduced yellow-flowered ones grow
    here as garden weeds.
features:
  - organ: leaf
    de: Drei verkehrt herzförmige Blättchen mit Schlafbewegung
    en: Three heart-shaped leaflets that fold at night
  - organ: fruit
    de: Kapsel, die ihre Samen ausschleudert
    en: Capsule that shoots out its seeds
