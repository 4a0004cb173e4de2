scientific_name: Papaveraceae
synonyms: []
common_names:
  de: Mohngewächse
  en: Poppy family
intro:
  de: >-
    Die rund 800 Arten sind reich an Alkaloiden und meist giftig. Zwei ungleiche Gruppen gehören
    zusammen: die Mohnartigen mit Milchsaft, radiären Blüten und vielen Staubblättern sowie die
    früher als Fumariaceae abgetrennten Erdrauchartigen mit wässrigem Saft und gespornten Blüten.
    Beide verbindet der aus zweizähligen Kreisen aufgebaute Blütenplan.
  en: >-
    The roughly 800 species are rich in alkaloids and mostly poisonous. Two unlike groups belong
    together: the poppies, with latex, radial flowers and many stamens, and the fumitories, formerly
    separated as Fumariaceae, with watery sap and spurred flowers. Both share a floral plan built
    from whorls of two.
features:
  - organ: flower
    de: Zwei früh abfallende Kelchblätter, vier Kronblätter
    en: Two sepals that fall early, four petals
  - organ: stem
    de: Pflanzen mit Milchsaft, oder ohne ihn und Blüten gespornt
    en: Plants with latex, or without it and the flowers spurred
  - organ: leaf
    de: Blätter wechselständig, geteilt, oft blaugrün, ohne Nebenblätter
    en: Leaves alternate, divided, often blue-green, without stipules
