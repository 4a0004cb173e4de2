scientific_name: Galium
family: Rubiaceae
common_names:
  de: Labkräuter
  en: Bedstraws
intro:
  de: >-
    Die große, weltweit verbreitete Gattung fehlt in kaum einem Lebensraum. Man bestimmt die Arten
    nach Blattzahl, Blattspitze, Rauigkeit des Stängels und Fruchtoberfläche. Der Name geht auf
    griechisch gala, Milch, zurück, die manche Arten gerinnen lassen sollen.
  en: >-
    This large, worldwide genus is missing from hardly any habitat. Species are identified by
    leaf number, leaf tip, stem roughness and fruit surface. The name goes back to Greek gala,
    milk, which some species are said to curdle.
features:
  - organ: leaf
    de: Blätter in Quirlen zu vier bis zwölf
    en: Leaves in whorls of four to twelve
  - organ: flower
    de: Blüten winzig, meist flach vierzipflig, ohne Kelch, in Rispen
    en: Flowers tiny, usually flat and four-lobed, without calyx, in panicles
