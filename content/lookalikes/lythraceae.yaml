- species: [Lythrum salicaria, Stachys palustris]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: radiär, sechs freie Kronblätter
        en: radial, six free petals
      second:
        de: zweilippig
        en: two-lipped
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: ganzrandig
        en: entire
      second:
        de: gekerbt gesägt
        en: crenate-serrate
