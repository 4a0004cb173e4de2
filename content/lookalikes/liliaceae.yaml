- species: [Gagea lutea, Tulipa sylvestris]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: mehrere, Perigonblätter um 1,5 cm
        en: several, tepals about 1.5 cm
      second:
        de: eine, Perigonblätter 4–6 cm
        en: one, tepals 4–6 cm
