- species: [Hippophae rhamnoides, Salix elaeagnos]
  differences:
    - character:
        de: Zweige
        en: Twigs
      first:
        de: dornig
        en: thorny
      second:
        de: dornenlos
        en: thornless
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: silbern beschuppt
        en: silver-scaled
      second:
        de: weißfilzig
        en: white-felted
