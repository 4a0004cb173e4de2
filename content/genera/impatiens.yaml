scientific_name: Impatiens
family: Balsaminaceae
common_names:
  de: Springkräuter
  en: Balsams
intro:
  de: >-
    Von über tausend meist tropischen Arten ist nur eine bei uns heimisch; mehrere asiatische
    haben sich eingebürgert. Alle hiesigen sind einjährig und frostempfindlich. Impatiens heißt
    ungeduldig und beschreibt die bei Berührung platzenden Früchte.
  en: >-
    Of more than a thousand mostly tropical species only one is native here, while several Asian
    ones have become naturalised. All of ours are annual and frost-tender. Impatiens means impatient
    and describes the fruits, which burst when touched.
features:
  - organ: flower
    de: Ein kronartiges Kelchblatt bildet einen gespornten Sack
    en: One petal-like sepal forms a spurred pouch
  - organ: fruit
    de: Saftige Schleuderkapsel mit sich einrollenden Klappen
    en: Fleshy explosive capsule with coiling valves
