scientific_name: Polygonum
family: Polygonaceae
common_names:
  de: Knöterich
  en: Knotgrasses and bistorts
intro:
  de: >-
    Der Name bedeutet «viele Knie» und meint die knotigen Stängel. Die Schweizer Liste fasst die
    Gattung weit; in Deutschland bleiben nur die Vogelknöteriche darin, die übrigen heißen Persicaria
    und Bistorta.
  en: >-
    The name means 'many knees', for the knotted stems. The Swiss list treats the genus broadly;
    in Germany only the knotgrasses remain in it, the others being called Persicaria and Bistorta.
features:
  - organ: flower
    de: Meist fünf gleiche, kronartige Hüllblätter
    en: Usually five equal, petal-like tepals
  - organ: fruit
    de: Blütenhülle zur Fruchtreife kaum vergrößert, ungeflügelt
    en: Perianth hardly enlarged in fruit, unwinged
