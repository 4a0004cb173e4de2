- species: [Blechnum spicant, Polypodium vulgare]
  differences:
    - character:
        de: Wedel
        en: Fronds
      first:
        de: in Rosetten, unten stark verschmälert
        en: in rosettes, strongly tapering below
      second:
        de: einzeln, unten kaum verschmälert
        en: solitary, hardly tapering below
    - character:
        de: Sori
        en: Sori
      first:
        de: linealisch, auf eigenen Wedeln
        en: linear, on separate fronds
      second:
        de: rund, auf gewöhnlichen Wedeln
        en: round, on ordinary fronds
