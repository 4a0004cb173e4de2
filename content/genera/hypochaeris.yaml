scientific_name: Hypochaeris
family: Asteraceae
common_names:
  de: Ferkelkräuter
  en: Cat's-ears
intro:
  de: >-
    Löwenzahnähnliche Rosettenpflanzen magerer Rasen, die in Südamerika besonders artenreich sind.
    Unter den heimischen gelben Korbblütlern mit Milchsaft besitzen praktisch nur sie Spreublätter.
    Schweine sollen gern nach den Wurzeln wühlen.
  en: >-
    Dandelion-like rosette plants of poor turf, especially rich in species in South America. Among
    our yellow composites with milky sap they are practically alone in having receptacle scales.
    Pigs are said to relish the roots.
features:
  - organ: flower
    de: Gelbe Zungenblüten mit langen Spreublättern dazwischen
    en: Yellow strap florets with long scales between them
  - organ: fruit
    de: Früchte meist geschnäbelt, Pappus gefiedert
    en: Fruits usually beaked, pappus feathery
