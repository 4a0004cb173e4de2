- species: [Ulmus glabra, Ulmus minor]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: rau, Stiel sehr kurz
        en: rough, stalk very short
      second:
        de: meist glatt, Stiel etwa 1 cm
        en: mostly smooth, stalk about 1 cm
    - character:
        de: Same
        en: Seed
      first:
        de: in der Flügelmitte
        en: in the centre of the wing
      second:
        de: nahe dem oberen Einschnitt
        en: close to the top notch
