scientific_name: Scleranthus
family: Caryophyllaceae
common_names:
  de: Knäuel
  en: Knawels
intro:
  de: >-
    Niedrige, gabelästige Kräuter saurer Sand- und Grusböden. Sie weichen durch fehlende Kronblätter
    und einsamige Schließfrüchte vom Bild der Familie ab. Die Breite des weißen Kelchrands trennt
    die Hauptarten.
  en: >-
    Low, forking herbs of acid sand and grit. With no petals and one-seeded, indehiscent fruits
    they depart from the family pattern. The width of the white sepal border separates the main
    species.
features:
  - organ: flower
    de: Blüten grünlich, kronblattlos, geknäuelt, zwei Griffel
    en: Flowers greenish, petalless, clustered, two styles
  - organ: leaf
    de: Blätter pfriemlich, ohne Nebenblätter
    en: Leaves awl-shaped, without stipules
