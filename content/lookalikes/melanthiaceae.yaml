- species: [Paris quadrifolia, Vaccinium myrtillus]
  is_dangerous: true
  differences:
    - character:
        de: Beere
        en: Berry
      first:
        de: eine, endständig über einem Blattquirl
        en: one, terminal above a leaf whorl
      second:
        de: mehrere, blattachselständig an Zweigen
        en: several, in leaf axils on twigs
    - character:
        de: Wuchs
        en: Habit
      first:
        de: unverzweigtes Kraut
        en: unbranched herb
      second:
        de: verzweigter Zwergstrauch
        en: branched dwarf shrub
- species: [Veratrum album, Gentiana lutea]
  is_dangerous: true
  differences:
    - character:
        de: Blattstellung
        en: Leaf arrangement
      first:
        de: wechselständig, dreizeilig
        en: alternate, in three ranks
      second:
        de: kreuzweise gegenständig
        en: in opposite pairs
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: flaumig
        en: downy
      second:
        de: kahl
        en: hairless
