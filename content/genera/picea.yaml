scientific_name: Picea
family: Pinaceae
common_names:
  de: Fichten
  en: Spruces
intro:
  de: >-
    Fichten prägen mit etwa 35 Arten den nördlichen Nadelwaldgürtel und viele Gebirge. Ihre schwer
    zersetzliche Streu versauert den Boden. Einheimisch ist eine Art; Stech-Fichte und Serbische
    Fichte stehen häufig in Gärten.
  en: >-
    With about 35 species, spruces dominate the northern conifer belt and many mountain ranges.
    Their slowly decaying litter acidifies the soil. One species is native; Colorado and Serbian
    Spruce are common in gardens.
features:
  - organ: leaf
    de: Nadeln einzeln auf holzigen, bleibenden Stielchen
    en: Needles borne singly on woody, persistent pegs
  - organ: fruit
    de: Hängende Zapfen ohne sichtbare Deckschuppen
    en: Hanging cones without visible bracts
