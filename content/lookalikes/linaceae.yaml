- species: [Linum catharticum, Minuartia verna]
  differences:
    - character:
        de: Staubblätter
        en: Stamens
      first:
        de: fünf
        en: five
      second:
        de: zehn
        en: ten
    - character:
        de: Blätter
        en: Leaves
      first:
        de: länglich, stumpf, entfernt
        en: oblong, blunt, widely spaced
      second:
        de: pfriemlich, polsterig gedrängt
        en: awl-shaped, crowded in cushions
