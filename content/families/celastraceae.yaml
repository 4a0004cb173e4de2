scientific_name: Celastraceae
synonyms: []
common_names:
  de: Spindelbaumgewächse
  en: Spindle family
intro:
  de: >-
    Die Familie besteht überwiegend aus tropischen Gehölzen und Lianen mit kleinen, grünlichen
    Blüten und auffällig ummantelten Samen. Heimisch sind die giftigen Pfaffenhütchen. Überraschend
    gehört nach DNA-Befunden auch das krautige Herzblatt hierher, das früher bei den Saxifragaceae
    oder als Parnassiaceae geführt wurde und äußerlich kaum etwas mit den Sträuchern gemein hat.
  en: >-
    The family consists mainly of tropical trees, shrubs and lianas with small greenish flowers
    and conspicuously coated seeds. The poisonous spindles are native here. Surprisingly, DNA
    evidence also places the herbaceous Grass-of-Parnassus in it, a plant formerly listed under
    Saxifragaceae or as Parnassiaceae that outwardly has little in common with the shrubs.
features:
  - organ: habit
    de: Meist Sträucher mit ungeteilten, gegenständigen Blättern
    en: Mostly shrubs with undivided, opposite leaves
  - organ: flower
    de: Vier oder fünf freie, grünliche oder weiße Kronblätter
    en: Four or five free, greenish or white petals
  - organ: flower
    de: Blüten mit breiter Nektarscheibe oder gefransten Nektarschuppen
    en: Flowers with a broad nectar disc or fringed nectar scales
  - organ: fruit
    de: Kapsel, Samen oft mit leuchtend gefärbtem Mantel
    en: Capsule, seeds often with a brightly coloured aril
