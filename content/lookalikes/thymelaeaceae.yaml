- species: [Daphne mezereum, Daphne striata]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: seitlich am kahlen Zweig
        en: along the bare twig
      second:
        de: endständig über den Blättern
        en: terminal, above the leaves
    - character:
        de: Wuchs
        en: Habit
      first:
        de: aufrecht, sommergrün
        en: upright, deciduous
      second:
        de: niederliegend, immergrün
        en: prostrate, evergreen
