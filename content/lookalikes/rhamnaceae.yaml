- species: [Frangula alnus, Prunus padus]
  is_dangerous: true
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: ganzrandig
        en: entire
      second:
        de: fein gesägt
        en: finely serrate
    - character:
        de: Früchte
        en: Fruits
      first:
        de: achselständig, 2–3 Kerne
        en: axillary, 2–3 stones
      second:
        de: in Trauben, ein Stein
        en: in racemes, one stone
- species: [Frangula alnus, Rhamnus cathartica]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig, ganzrandig
        en: alternate, entire
      second:
        de: fast gegenständig, gesägt
        en: nearly opposite, serrate
    - character:
        de: Zweige
        en: Twigs
      first:
        de: dornenlos, Knospen nackt
        en: thornless, buds naked
      second:
        de: dornig, Knospen beschuppt
        en: thorny, buds with scales
- species: [Rhamnus cathartica, Cornus sanguinea]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: fein gesägt
        en: finely serrate
      second:
        de: ganzrandig
        en: entire
    - character:
        de: Zweige
        en: Twigs
      first:
        de: grau, oft mit Enddorn
        en: grey, often thorn-tipped
      second:
        de: rot, dornenlos
        en: red, thornless
