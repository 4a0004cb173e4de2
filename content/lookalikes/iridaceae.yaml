- species: [Iris pseudacorus, Iris sibirica]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: gelb
        en: yellow
      second:
        de: blauviolett
        en: blue-violet
    - character:
        de: Blattbreite
        en: Leaf width
      first:
        de: 1–3 cm
        en: 1–3 cm
      second:
        de: 2–6 mm
        en: 2–6 mm
- species: [Iris pseudacorus, Sparganium erectum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: flach, schwertförmig reitend
        en: flat, sword-shaped, in fans
      second:
        de: gekielt, unten dreikantig
        en: keeled, three-sided below
- species: [Iris pseudacorus, Typha latifolia]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: reitend, spitz, mit Mittelrippe
        en: in fans, pointed, with midrib
      second:
        de: bandförmig, stumpflich, ohne Mittelrippe
        en: strap-shaped, bluntish, without midrib
