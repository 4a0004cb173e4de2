- species: [Humulus lupulus, Bryonia dioica]
  is_dangerous: true
  differences:
    - character:
        de: Kletterweise
        en: Climbing
      first:
        de: windend, ohne Ranken
        en: twining, without tendrils
      second:
        de: mit Spiralranken
        en: with coiled tendrils
    - character:
        de: Blattstellung
        en: Leaf arrangement
      first:
        de: gegenständig
        en: opposite
      second:
        de: wechselständig
        en: alternate
