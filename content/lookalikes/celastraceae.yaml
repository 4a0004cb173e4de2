- species: [Euonymus europaeus, Cornus sanguinea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fein gesägt, fiedernervig
        en: finely serrate, pinnately veined
      second:
        de: ganzrandig, bogennervig
        en: entire, arch-veined
    - character:
        de: Zweig
        en: Twig
      first:
        de: grün, vierkantig
        en: green, four-angled
      second:
        de: sonnseits rot, rund
        en: red on the sunny side, round
- species: [Euonymus europaeus, Ligustrum vulgare]
  differences:
    - character:
        de: Zweig
        en: Twig
      first:
        de: grün, vierkantig
        en: green, four-angled
      second:
        de: grau, rund
        en: grey, round
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: fein gesägt
        en: finely serrate
      second:
        de: ganzrandig
        en: entire
- species: [Parnassia palustris, Ranunculus alpestris]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: herzförmig, ganzrandig
        en: heart-shaped, entire
      second:
        de: gelappt, gekerbt
        en: lobed, crenate
    - character:
        de: Staubblätter
        en: Stamens
      first:
        de: fünf, dazu fünf gefranste Schuppen
        en: five, plus five fringed scales
      second:
        de: zahlreich
        en: numerous
