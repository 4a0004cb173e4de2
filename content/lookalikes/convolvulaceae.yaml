- species: [Calystegia sepium, Convolvulus arvensis]
  differences:
    - character:
        de: Vorblätter
        en: Bracteoles
      first:
        de: groß, den Kelch umfassend
        en: large, enclosing the calyx
      second:
        de: winzig, weit unter dem Kelch
        en: tiny, far below the calyx
    - character:
        de: Krone
        en: Corolla
      first:
        de: 4–6 cm, reinweiß
        en: 4–6 cm, pure white
      second:
        de: 2–2,5 cm, oft rosa gestreift
        en: 2–2.5 cm, often pink-striped
