- species: [Cystopteris fragilis, Athyrium filix-femina]
  differences:
    - character:
        de: Sori
        en: Sori
      first:
        de: rund
        en: round
      second:
        de: kommaförmig
        en: comma-shaped
    - character:
        de: Wedel
        en: Frond
      first:
        de: bis 40 cm, Stiel fadendünn
        en: to 40 cm, stalk very thin
      second:
        de: bis 120 cm, Stiel kräftig
        en: to 120 cm, stalk stout
- species: [Gymnocarpium dryopteris, Pteridium aquilinum]
  differences:
    - character:
        de: Wedel
        en: Frond
      first:
        de: zart, bis 40 cm
        en: delicate, to 40 cm
      second:
        de: derb, bis 2 m
        en: tough, to 2 m
    - character:
        de: Sori
        en: Sori
      first:
        de: rund, auf der Fläche
        en: round, on the surface
      second:
        de: als Linie am umgerollten Rand
        en: lining the rolled margin
