scientific_name: Euonymus
family: Celastraceae
common_names:
  de: Pfaffenhütchen
  en: Spindles
intro:
  de: >-
    Die giftigen Sträucher sind in Ostasien besonders artenreich; bei uns wachsen eine häufige
    Heckenart und eine breitblättrige der Bergwälder. Im Frühling leicht zu übersehen, fallen
    sie im Herbst durch zweifarbige Früchte auf.
  en: >-
    These poisonous shrubs are especially diverse in East Asia; our area has a common hedgerow
    species and a broad-leaved one of mountain woods. Easily overlooked in spring, they stand
    out in autumn with their two-coloured fruits.
features:
  - organ: fruit
    de: Gelappte, rosarote Kapsel; Samenmantel orange
    en: Lobed, pinkish-red capsule; aril orange
  - organ: habit
    de: Gehölze mit gegenständigen Blättern und oft grünen Zweigen
    en: Woody plants with opposite leaves and often green twigs
