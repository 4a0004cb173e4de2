- species: [Ribes rubrum, Ribes uva-crispa]
  differences:
    - character:
        de: Zweige
        en: Twigs
      first:
        de: stachellos
        en: unarmed
      second:
        de: bestachelt
        en: spiny
    - character:
        de: Blüten
        en: Flowers
      first:
        de: in vielblütigen Trauben
        en: in many-flowered racemes
      second:
        de: zu eins bis drei
        en: one to three together
- species: [Ribes rubrum, Viburnum opulus]
  is_dangerous: true
  differences:
    - character:
        de: Blattstellung
        en: Leaf arrangement
      first:
        de: wechselständig
        en: alternate
      second:
        de: gegenständig
        en: opposite
    - character:
        de: Früchte
        en: Fruits
      first:
        de: in Trauben, mehrsamig
        en: in racemes, several-seeded
      second:
        de: in Schirmrispen, ein flacher Kern
        en: in corymbs, one flat stone
