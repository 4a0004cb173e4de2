scientific_name: Botrychium
family: Ophioglossaceae
common_names:
  de: Mondraute, Rautenfarn
  en: Moonworts
intro:
  de: >-
    Kleine, urtümliche Farne magerer Rasen, die eng mit Bodenpilzen zusammenleben. Der Name kommt
    vom griechischen botrys, Traube. Bis auf die Echte Mondraute sind alle heimischen Arten sehr
    selten.
  en: >-
    Small, ancient ferns of poor turf that live in close association with soil fungi. The name
    comes from Greek botrys, a bunch of grapes. All native species except Moonwort itself are
    very rare.
features:
  - organ: fruit
    de: Sporangien in verzweigter Rispe
    en: Sporangia in a branched panicle
  - organ: leaf
    de: Unfruchtbarer Blattteil gefiedert
    en: Sterile part of the leaf pinnate
