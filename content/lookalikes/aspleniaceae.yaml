- species: [Asplenium ruta-muraria, Cystopteris fragilis]
  differences:
    - character:
        de: Sori
        en: Sori
      first:
        de: strichförmig
        en: linear
      second:
        de: rund
        en: round
    - character:
        de: Wedel
        en: Frond
      first:
        de: derb, dreieckig, wintergrün
        en: firm, triangular, evergreen
      second:
        de: zart, lanzettlich, sommergrün
        en: delicate, lanceolate, deciduous
- species: [Asplenium trichomanes, Asplenium viride]
  differences:
    - character:
        de: Spindel
        en: Rachis
      first:
        de: bis oben schwarzbraun
        en: blackish brown to the tip
      second:
        de: grün
        en: green
