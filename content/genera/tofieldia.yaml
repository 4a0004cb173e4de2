scientific_name: Tofieldia
family: Tofieldiaceae
common_names:
  de: Simsenlilien
  en: False asphodels
intro:
  de: >-
    Kleine Stauden der Moore und Gebirgsrasen, benannt nach dem englischen Botaniker Thomas Tofield.
    Neben der verbreiteten Kelch-Simsenlilie wächst in den Alpen eine zwergige Art ohne Außenkelch.
  en: >-
    Small perennials of fens and mountain turf, named after the English botanist Thomas Tofield.
    Besides the widespread German Asphodel, the Alps have a dwarf species without the cup beneath
    the flower.
features:
  - organ: leaf
    de: Schwertförmige, zweizeilig reitende Grundblätter
    en: Sword-shaped basal leaves overlapping in two rows
  - organ: flower
    de: Kleine gelbliche Blüten mit drei Griffeln
    en: Small yellowish flowers with three styles
