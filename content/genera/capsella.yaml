scientific_name: Capsella
family: Brassicaceae
common_names:
  de: Hirtentäschel
  en: Shepherd's-purses
intro:
  de: >-
    Wenige kurzlebige Arten, von denen eine dem Menschen auf alle Kontinente gefolgt ist. Capsella
    heißt «Täschchen» und beschreibt die Frucht, an der sich die veränderlichen Pflanzen stets
    erkennen lassen.
  en: >-
    A few short-lived species, one of which has followed people to every continent. Capsella means
    'little box' and describes the fruit, by which these variable plants can always be recognised.
features:
  - organ: fruit
    de: Dreieckiges, ungeflügeltes, vielsamiges Schötchen
    en: Triangular, unwinged, many-seeded fruit
  - organ: leaf
    de: Grundrosette und pfeilförmige Stängelblätter
    en: Basal rosette and arrow-shaped stem leaves
