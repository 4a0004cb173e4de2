- species: [Nuphar lutea, Nymphaea alba]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: gelb, 4–6 cm
        en: yellow, 4–6 cm
      second:
        de: weiß, 9–15 cm
        en: white, 9–15 cm
    - character:
        de: Blattnerven
        en: Leaf veins
      first:
        de: am Rand nicht verbunden
        en: not joined at the margin
      second:
        de: am Rand vernetzt
        en: netted at the margin
