- species: [Asarum europaeum, Hepatica nobilis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: nierenförmig, ungelappt
        en: kidney-shaped, unlobed
      second:
        de: dreilappig
        en: three-lobed
    - character:
        de: Blüte
        en: Flower
      first:
        de: braun, dreizipfelig, versteckt
        en: brown, three-lobed, hidden
      second:
        de: blau, auffällig
        en: blue, showy
