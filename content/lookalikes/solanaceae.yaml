- species: [Atropa bella-donna, Solanum nigrum]
  is_dangerous: true
  differences:
    - character:
        de: Beere
        en: Berry
      first:
        de: einzeln, kirschgroß, auf großem Kelch
        en: solitary, cherry-sized, on large calyx
      second:
        de: büschelig, erbsengroß, Kelch klein
        en: clustered, pea-sized, calyx small
    - character:
        de: Blüte
        en: Flower
      first:
        de: braunviolette Glocke
        en: brownish-purple bell
      second:
        de: weißer Stern
        en: white star
- species: [Solanum dulcamara, Solanum nigrum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: violett
        en: violet
      second:
        de: weiß
        en: white
    - character:
        de: Reife Beere
        en: Ripe berry
      first:
        de: rot, eiförmig
        en: red, egg-shaped
      second:
        de: schwarz, kugelig
        en: black, globular
