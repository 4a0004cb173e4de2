- species: [Pinguicula alpina, Pinguicula vulgaris]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: weiß mit gelbem Fleck
        en: white with a yellow spot
      second:
        de: violett mit weißem Fleck
        en: violet with a white patch
    - character:
        de: Sporn
        en: Spur
      first:
        de: kurz, kegelig
        en: short, conical
      second:
        de: schlank, pfriemlich
        en: slender, awl-shaped
