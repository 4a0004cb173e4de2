- species: [Potamogeton natans, Persicaria amphibia]
  differences:
    - character:
        de: Blattnerven
        en: Leaf veins
      first:
        de: bogig längs verlaufend
        en: arching lengthways
      second:
        de: fiederig
        en: pinnate
    - character:
        de: Ähre
        en: Spike
      first:
        de: grünlich
        en: greenish
      second:
        de: rosa
        en: pink
