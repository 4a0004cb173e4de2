scientific_name: Elyna
family: Cyperaceae
common_names:
  de: Nacktriede
  en: Elynas
intro:
  de: >-
    Borstblättrige Horstpflanzen arktischer und alpiner Windkanten, bei uns mit einer Art. Ihr
    offener Schlauch galt lange als Gattungsmerkmal; nach Erbgutvergleichen wird sie heute meist
    in Carex eingeschlossen.
  en: >-
    Bristle-leaved tufted plants of windswept arctic and alpine ridges, with one species here.
    The open utricle was long held to define the genus; following DNA studies it is now usually
    included in Carex.
features:
  - organ: flower
    de: Einzelne Ähre aus zweiblütigen Ährchen
    en: A single spike of two-flowered spikelets
  - organ: fruit
    de: Frucht von einem offenen Vorblatt umhüllt
    en: Fruit wrapped in an open bract
