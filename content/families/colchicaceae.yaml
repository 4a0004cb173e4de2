scientific_name: Colchicaceae
synonyms: []
common_names:
  de: Zeitlosengewächse
  en: Colchicum family
intro:
  de: >-
    Die früher zu den Liliengewächsen gerechnete Familie ist vor allem in Afrika und im Mittelmeerraum
    zu Hause. Ihr chemisches Kennzeichen ist das Zellgift Colchicin, das schon in kleiner Menge
    tödlich wirkt. Bei uns wachsen die Herbst-Zeitlose, in den Alpen eine kleinere Verwandte und
    im Wallis die Lichtblume.
  en: >-
    Formerly counted among the lilies, this family is at home chiefly in Africa and around the
    Mediterranean. Its chemical hallmark is the cell poison colchicine, which is lethal even in
    small amounts. Our flora has Meadow Saffron, a smaller relative in the Alps and, in the Valais,
    Spring Meadow Saffron.
features:
  - organ: flower
    de: Sechszählige Trichterblüte direkt aus einer Knolle
    en: Six-parted funnel flower rising straight from a corm
  - organ: flower
    de: Sechs Staubblätter, meist drei lange Griffel
    en: Six stamens, usually three long styles
  - organ: fruit
    de: Oberständiger Fruchtknoten im Boden, Kapsel später emporgehoben
    en: Superior ovary below ground, capsule raised later
