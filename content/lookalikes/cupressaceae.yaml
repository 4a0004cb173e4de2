- species: [Juniperus communis subsp. alpina, Juniperus communis subsp. communis]
  differences:
    - character:
        de: Nadeln
        en: Needles
      first:
        de: 4–10 mm, gekrümmt, dicht anliegend
        en: 4–10 mm, curved, closely set
      second:
        de: 10–20 mm, gerade, abstehend
        en: 10–20 mm, straight, spreading
    - character:
        de: Wuchs
        en: Habit
      first:
        de: niederliegender Teppich
        en: prostrate carpet
      second:
        de: aufrecht
        en: upright
- species: [Juniperus sabina, Juniperus communis subsp. alpina]
  is_dangerous: true
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: gegenständige Schuppen, 1–3 mm
        en: opposite scales, 1–3 mm
      second:
        de: quirlige Nadeln mit weißem Band
        en: whorled needles with a white band
- species: [Juniperus sabina, Juniperus communis subsp. communis]
  is_dangerous: true
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: anliegende Schuppen, widerlich riechend
        en: appressed scales, rank-smelling
      second:
        de: stechende Nadeln zu dritt
        en: prickly needles in threes
