- species: [Castanea sativa, Aesculus hippocastanum]
  is_dangerous: true
  differences:
    - character:
        de: Fruchthülle
        en: Husk
      first:
        de: dicht und lang bestachelt
        en: dense, long spines
      second:
        de: wenige kurze Stacheln
        en: few short spines
    - character:
        de: Blatt
        en: Leaf
      first:
        de: einfach, wechselständig
        en: simple, alternate
      second:
        de: gefingert, gegenständig
        en: digitate, opposite
- species: [Quercus petraea, Quercus pubescens]
  differences:
    - character:
        de: Junge Zweige
        en: Young twigs
      first:
        de: kahl
        en: hairless
      second:
        de: graufilzig
        en: grey-felted
- species: [Quercus petraea, Quercus robur]
  differences:
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: 1–3 cm, Grund keilig
        en: 1–3 cm, base wedge-shaped
      second:
        de: sehr kurz, Grund geöhrt
        en: very short, base eared
    - character:
        de: Eicheln
        en: Acorns
      first:
        de: fast sitzend
        en: almost sessile
      second:
        de: lang gestielt
        en: long-stalked
- species: [Quercus petraea, Quercus rubra]
  differences:
    - character:
        de: Blattlappen
        en: Leaf lobes
      first:
        de: abgerundet
        en: rounded
      second:
        de: spitz, mit Grannen
        en: pointed, with bristles
- species: [Quercus pubescens, Quercus robur]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gestielt, unterseits flaumig
        en: stalked, downy beneath
      second:
        de: fast sitzend, kahl
        en: almost sessile, hairless
- species: [Quercus robur, Quercus rubra]
  differences:
    - character:
        de: Blattlappen
        en: Leaf lobes
      first:
        de: abgerundet
        en: rounded
      second:
        de: spitz, mit Grannen
        en: pointed, with bristles
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: wenige Millimeter
        en: a few millimetres
      second:
        de: 2–5 cm
        en: 2–5 cm
