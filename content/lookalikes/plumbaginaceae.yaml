- species: [Armeria maritima, Allium schoenoprasum]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: fünfzählig, mit häutigem Kelch
        en: five-parted, with papery calyx
      second:
        de: sechszählig, ohne Kelch
        en: six-parted, without calyx
    - character:
        de: Blätter
        en: Leaves
      first:
        de: flach, geruchlos
        en: flat, scentless
      second:
        de: röhrig, mit Lauchgeruch
        en: tubular, onion-scented
