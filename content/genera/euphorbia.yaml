scientific_name: Euphorbia
family: Euphorbiaceae
common_names:
  de: Wolfsmilch
  en: Spurges
intro:
  de: >-
    Was wie eine Blüte aussieht, ist ein Cyathium: ein Becher mit mehreren männlichen Blüten aus
    je einem Staubblatt und einer gestielten weiblichen. Drüsenform, Strahlenzahl und Kapseloberfläche
    trennen die durchweg giftigen Arten.
  en: >-
    What looks like a flower is a cyathium: a cup holding several male flowers of one stamen each
    and one stalked female. Gland shape, ray number and capsule surface separate the species,
    all of them poisonous.
features:
  - organ: stem
    de: Weißer, ätzender Milchsaft
    en: White, caustic latex
  - organ: flower
    de: Scheinblüten mit Nektardrüsen in gelbgrünen Dolden
    en: False flowers with nectar glands in yellow-green umbels
  - organ: fruit
    de: Dreiteilige, heraushängende Kapsel
    en: Three-lobed capsule hanging out of the cup
