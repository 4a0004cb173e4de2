scientific_name: Ophioglossaceae
synonyms: []
common_names:
  de: Natternzungengewächse
  en: Adder's-tongue family
intro:
  de: >-
    Diese urtümliche Farnfamilie mit gut hundert Arten umfasst Natternzungen und Mondrauten. Sie
    treiben meist nur ein Blatt im Jahr, das sich nicht wie bei anderen Farnen aus einer Spirale
    entrollt. Zeitlebens sind sie auf Wurzelpilze angewiesen. Düngung und die Aufgabe magerer
    Weiden haben sie selten gemacht.
  en: >-
    This ancient fern family of just over a hundred species comprises the adder's-tongues and
    moonworts. They usually produce one leaf a year, which does not unroll from a coil as in other
    ferns. They depend on root fungi throughout life. Fertilisers and the abandonment of poor
    pastures have made them rare.
features:
  - organ: leaf
    de: Ein Blatt, in grünen und sporentragenden Teil gegabelt
    en: One leaf, forked into a green and a spore-bearing part
  - organ: fruit
    de: Große Sporangien in Ähre oder Rispe, ohne Schleier
    en: Large sporangia in a spike or panicle, no indusium
  - organ: habit
    de: Klein, etwas fleischig, ohne Spreuschuppen
    en: Small, rather fleshy, without scales
