- species: [Pteridium aquilinum, Dryopteris dilatata]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: Wedel einzeln
        en: fronds solitary
      second:
        de: Wedel in Trichtern
        en: fronds in shuttlecocks
    - character:
        de: Stiel
        en: Stalk
      first:
        de: ohne Schuppen
        en: without scales
      second:
        de: mit dunkel gestreiften Schuppen
        en: with dark-striped scales
