scientific_name: Lloydia
family: Liliaceae
common_names:
  de: Faltenlilien
  en: Snowdon lilies
intro:
  de: >-
    Zwergige Zwiebelpflanzen der Arktis und der Hochgebirge, vor allem Asiens, mit einer Art in
    den Alpen. Sie stehen den Gelbsternen so nahe, dass neuere Werke sie zu Gagea ziehen.
  en: >-
    Dwarf bulbous plants of the Arctic and of high mountains, chiefly in Asia, with one species
    in the Alps. They are so close to Gagea that recent works merge the two genera.
features:
  - organ: flower
    de: Meist eine weiße, geaderte Blüte mit Nektarfalten
    en: Usually one white, veined flower with nectar folds
  - organ: leaf
    de: Fadendünne Grundblätter
    en: Thread-thin basal leaves
