scientific_name: Astragalus
family: Fabaceae
common_names:
  de: Tragant
  en: Milk-vetches
intro:
  de: >-
    Mit rund dreitausend Arten ist dies die größte Gattung der Blütenpflanzen; ihr Zentrum liegt
    in den Steppen Asiens. Unsere Arten wachsen vor allem in den Alpen und ihren Trockentälern.
  en: >-
    With around three thousand species this is the largest genus of flowering plants, centred
    on the Asian steppes. Our species grow chiefly in the Alps and their dry inner valleys.
features:
  - organ: flower
    de: Schiffchen stumpf, ohne aufgesetztes Spitzchen
    en: Keel blunt, without an added point
  - organ: leaf
    de: Blätter unpaarig gefiedert, ohne Ranke
    en: Leaves odd-pinnate, without a tendril
  - organ: fruit
    de: Hülse ungegliedert, oft aufgeblasen oder längs gefächert
    en: Pod unjointed, often inflated or divided lengthwise
