- species: [Colchicum autumnale, Crocus albiflorus]
  is_dangerous: true
  differences:
    - character:
        de: Staubblätter
        en: Stamens
      first:
        de: sechs
        en: six
      second:
        de: drei
        en: three
    - character:
        de: Blätter
        en: Leaves
      first:
        de: breit, zur Blüte im Herbst fehlend
        en: broad, absent at autumn flowering
      second:
        de: grasartig, zur Blüte im Frühling vorhanden
        en: grass-like, present at spring flowering
