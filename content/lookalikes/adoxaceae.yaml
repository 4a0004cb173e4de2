- species: [Sambucus nigra, Sambucus racemosa]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: flach, weiß, Früchte schwarz
        en: flat, white, fruits black
      second:
        de: eiförmig, gelbgrün, Früchte rot
        en: egg-shaped, yellow-green, fruits red
    - character:
        de: Mark
        en: Pith
      first:
        de: weiß
        en: white
      second:
        de: zimtbraun
        en: cinnamon brown
- species: [Viburnum lantana, Viburnum opulus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, unterseits filzig
        en: undivided, felted beneath
      second:
        de: dreilappig, ohne Filz
        en: three-lobed, not felted
    - character:
        de: Randblüten
        en: Outer flowers
      first:
        de: nicht vergrößert
        en: not enlarged
      second:
        de: groß, steril
        en: large, sterile
