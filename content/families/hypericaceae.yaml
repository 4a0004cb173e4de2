scientific_name: Hypericaceae
synonyms: []
common_names:
  de: Johanniskrautgewächse
  en: St John's-wort family
intro:
  de: >-
    In Europa ist die Familie nur durch die Gattung Hypericum vertreten; früher wurde sie oft
    den tropischen Clusiaceae (Guttiferae) zugerechnet. Kennzeichnend sind zweierlei Drüsen: Helle
    enthalten ätherisches Öl, schwarze den roten, lichtempfindlich machenden Farbstoff Hypericin.
    Die Blüten bieten keinen Nektar, dafür aber reichlich Pollen für Bienen, Hummeln und Schwebfliegen.
  en: >-
    In Europe the family is represented only by the genus Hypericum; it was often included in
    the tropical Clusiaceae (Guttiferae). Two kinds of gland are characteristic: clear ones hold
    essential oil, black ones the red, photosensitising pigment hypericin. The flowers offer no
    nectar but abundant pollen for bees and hoverflies.
features:
  - organ: leaf
    de: Blätter gegenständig, ganzrandig, durchscheinend oder schwarz punktiert
    en: Leaves opposite, entire, with translucent or black dots
  - organ: flower
    de: Fünf freie, gelbe Kronblätter
    en: Five free, yellow petals
  - organ: flower
    de: Viele Staubblätter in drei oder fünf Bündeln
    en: Many stamens in three or five bundles
  - organ: fruit
    de: Oberständige Kapsel mit meist drei Griffeln
    en: Superior capsule with usually three styles
