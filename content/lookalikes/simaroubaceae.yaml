- species: [Ailanthus altissima, Fraxinus excelsior]
  differences:
    - character:
        de: Blattstellung
        en: Leaf arrangement
      first:
        de: wechselständig
        en: alternate
      second:
        de: gegenständig
        en: opposite
    - character:
        de: Fiederrand
        en: Leaflet margin
      first:
        de: nur am Grund gezähnt
        en: toothed only at the base
      second:
        de: durchgehend gesägt
        en: serrate throughout
- species: [Ailanthus altissima, Juglans regia]
  differences:
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: meist über 12, mit Drüsenzähnen
        en: usually over 12, with gland teeth
      second:
        de: 5–9, ganzrandig
        en: 5–9, entire
    - character:
        de: Geruch
        en: Smell
      first:
        de: unangenehm
        en: unpleasant
      second:
        de: würzig
        en: spicy
