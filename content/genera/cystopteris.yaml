scientific_name: Cystopteris
family: Cystopteridaceae
common_names:
  de: Blasenfarn
  en: Bladder-ferns
intro:
  de: >-
    Zarte, sommergrüne Farne feuchter Felsen und Blockhalden, besonders im Kalkgebirge. Kystis
    ist griechisch die Blase und meint den gewölbten Schleier, der nur an jungen Sori gut zu sehen
    ist.
  en: >-
    Delicate, deciduous ferns of damp rocks and boulder slopes, especially in limestone mountains.
    Kystis is Greek for bladder and refers to the domed indusium, which shows well only on young
    sori.
features:
  - organ: fruit
    de: Runde Sori mit einseitig angeheftetem, blasigem Schleier
    en: Round sori with a hood-like indusium fixed on one side
  - organ: stem
    de: Wedelstiel dünn und brüchig
    en: Stalk thin and brittle
