- species: [Fraxinus excelsior, Fraxinus ornus]
  differences:
    - character:
        de: Knospen
        en: Buds
      first:
        de: schwarz
        en: black
      second:
        de: grau
        en: grey
    - character:
        de: Blüten
        en: Flowers
      first:
        de: ohne Krone, vor dem Laub
        en: without petals, before the leaves
      second:
        de: weiß, mit dem Laub
        en: white, with the leaves
- species: [Ligustrum vulgare, Cornus sanguinea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: lanzettlich, ledrig, kahl
        en: lanceolate, leathery, hairless
      second:
        de: breit elliptisch, bogennervig, behaart
        en: broadly elliptic, arch-veined, hairy
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: kegelförmige Rispe
        en: conical panicle
      second:
        de: flacher Schirm
        en: flat-topped cluster
