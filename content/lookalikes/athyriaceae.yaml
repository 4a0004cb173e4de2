- species: [Athyrium filix-femina, Dryopteris carthusiana]
  differences:
    - character:
        de: Sori
        en: Sori
      first:
        de: kommaförmig
        en: comma-shaped
      second:
        de: rund
        en: round
    - character:
        de: Spreite
        en: Blade
      first:
        de: nach unten verschmälert
        en: narrowed towards the base
      second:
        de: unten kaum verschmälert
        en: hardly narrowed at the base
- species: [Athyrium filix-femina, Dryopteris dilatata]
  differences:
    - character:
        de: Sori
        en: Sori
      first:
        de: kommaförmig
        en: comma-shaped
      second:
        de: rund, Schleier nierenförmig
        en: round, indusium kidney-shaped
    - character:
        de: Spreite
        en: Blade
      first:
        de: lanzettlich, nach unten verschmälert
        en: lanceolate, narrowed towards the base
      second:
        de: dreieckig, unten am breitesten
        en: triangular, widest at the base
