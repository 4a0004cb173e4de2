- species: [Impatiens glandulifera, Impatiens noli-tangere]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: purpurrosa
        en: purplish pink
      second:
        de: goldgelb
        en: golden yellow
    - character:
        de: Blätter
        en: Leaves
      first:
        de: gegenständig oder quirlig
        en: opposite or whorled
      second:
        de: wechselständig
        en: alternate
- species: [Impatiens noli-tangere, Impatiens parviflora]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: um 3 cm, hängend, Sporn gekrümmt
        en: about 3 cm, hanging, spur curved
      second:
        de: um 1 cm, aufrecht, Sporn gerade
        en: about 1 cm, upright, spur straight
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: grob und stumpf gezähnt
        en: coarsely and bluntly toothed
      second:
        de: fein und scharf gesägt
        en: finely and sharply serrate
