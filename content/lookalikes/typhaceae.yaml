- species: [Sparganium erectum, Typha latifolia]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Kugeln an Ästen
        en: globes on branches
      second:
        de: endständige Walze
        en: terminal cylinder
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gekielt, unten dreikantig
        en: keeled, three-sided below
      second:
        de: flach, ungekielt
        en: flat, not keeled
