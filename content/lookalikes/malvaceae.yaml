- species: [Malva moschata, Malva sylvestris]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: bis zum Grund zerteilt
        en: cut to the base
      second:
        de: nur gelappt
        en: merely lobed
    - character:
        de: Blüten
        en: Flowers
      first:
        de: hellrosa, einzeln in den Achseln
        en: light pink, single in the axils
      second:
        de: dunkel gestreift, in Büscheln
        en: dark-striped, in clusters
- species: [Malva neglecta, Malva sylvestris]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: blassrosa, 8–14 mm
        en: pale pink, 8–14 mm
      second:
        de: purpurn gestreift, 20–30 mm
        en: striped purple, 20–30 mm
    - character:
        de: Teilfrüchte
        en: Mericarps
      first:
        de: glatt
        en: smooth
      second:
        de: netzig grubig
        en: netted and pitted
- species: [Tilia cordata, Tilia platyphyllos]
  differences:
    - character:
        de: Achselbärte
        en: Vein tufts
      first:
        de: rostbraun, Blatt sonst kahl
        en: rusty, leaf otherwise hairless
      second:
        de: weißlich, Blatt weich behaart
        en: whitish, leaf softly hairy
    - character:
        de: Frucht
        en: Fruit
      first:
        de: zerdrückbar, kaum gerippt
        en: crushable, scarcely ribbed
      second:
        de: hart, fünfrippig
        en: hard, five-ribbed
