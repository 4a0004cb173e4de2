- species: [Huperzia selago, Lycopodium annotinum]
  differences:
    - character:
        de: Sporangien
        en: Sporangia
      first:
        de: in Blattachseln, keine Ähre
        en: in leaf axils, no cone
      second:
        de: in endständiger Ähre
        en: in a terminal cone
    - character:
        de: Wuchs
        en: Habit
      first:
        de: büschelig aufrecht
        en: in upright tufts
      second:
        de: weit kriechend
        en: far-creeping
