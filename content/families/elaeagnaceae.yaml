scientific_name: Elaeagnaceae
synonyms: []
common_names:
  de: Ölweidengewächse
  en: Oleaster family
intro:
  de: >-
    Einziger heimischer Vertreter dieser kleinen Gehölzfamilie ist der Sanddorn; Ölweiden werden
    an Straßen gepflanzt und verwildern gelegentlich. Schildförmige Haare geben Blättern und Zweigen
    einen metallischen Glanz und mindern die Verdunstung. Dank stickstoffbindender Bakterien in
    den Wurzeln besiedeln die Sträucher Sand und Kies. Das Fruchtfleisch entsteht aus der Blütenröhre.
  en: >-
    Sea-buckthorn is the only native member of this small woody family; oleasters are planted
    along roads and occasionally escape. Shield-shaped hairs give leaves and twigs a metallic
    sheen and reduce water loss. Thanks to nitrogen-fixing bacteria in their roots, the shrubs
    colonise sand and gravel. The flesh of the fruit develops from the flower tube.
features:
  - organ: leaf
    de: Blätter ganzrandig, mit silbrigen oder rostigen Schildhaaren
    en: Leaves entire, with silvery or rusty scales
  - organ: flower
    de: Blüten ohne Krone, mit zwei oder vier Kelchzipfeln
    en: Flowers without petals, with two or four calyx lobes
  - organ: fruit
    de: Oft dornige Sträucher mit steinfruchtartigen Scheinfrüchten
    en: Often thorny shrubs with drupe-like false fruits
