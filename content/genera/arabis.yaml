scientific_name: Arabis
family: Brassicaceae
common_names:
  de: Gänsekresse
  en: Rock-cresses
intro:
  de: >-
    Meist weiß blühende Rosettenpflanzen der Felsen, Schutthalden und Magerrasen, mit vielen Arten
    in den Alpen. Haarform, Blattgrund und die Stellung der reifen Schoten trennen die Arten.
  en: >-
    Mostly white-flowered rosette plants of rocks, screes and poor grassland, with many species
    in the Alps. Hair type, leaf base and the posture of the ripe pods separate the species.
features:
  - organ: fruit
    de: Lange, abgeflachte Schoten mit einreihigen Samen
    en: Long, flattened pods with seeds in one row
  - organ: leaf
    de: Blätter ungeteilt, meist sternhaarig, am Stängel sitzend
    en: Leaves undivided, mostly star-haired, sessile on the stem
