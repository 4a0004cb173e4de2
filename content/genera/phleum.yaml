scientific_name: Phleum
family: Poaceae
common_names:
  de: Lieschgräser
  en: Cat's-tails
intro:
  de: >-
    Gräser der Wiesen, Trockenrasen und Alpweiden mit dichten, walzlichen Ährenrispen. Biegt man
    den Blütenstand um, bleibt er bei manchen Arten geschlossen und zerfällt bei anderen in Lappen.
  en: >-
    Grasses of meadows, dry turf and alpine pastures with dense, cylindrical heads. When the head
    is bent over, it stays compact in some species and separates into lobes in others.
features:
  - organ: flower
    de: Einblütige Ährchen mit zwei Spitzen wie ein Stiefelknecht
    en: One-flowered spikelets with two points like a bootjack
  - organ: flower
    de: Hüllspelzen frei, Deckspelze unbegrannt
    en: Glumes free, lemma awnless
