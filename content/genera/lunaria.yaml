scientific_name: Lunaria
family: Brassicaceae
common_names:
  de: Silberblatt, Mondviole
  en: Honesties
intro:
  de: >-
    Stattliche Kreuzblütler mit violetten Blüten, deren silbrige Fruchtscheidewände den Winter
    überdauern. Eine ausdauernde Art mit zugespitzten Früchten ist in Schluchtwäldern heimisch,
    eine rundfrüchtige verwildert aus Gärten.
  en: >-
    Stately crucifers with violet flowers, whose silvery fruit partitions last through the winter.
    A perennial species with pointed fruits is native in ravine woods, while a round-fruited one
    escapes from gardens.
features:
  - organ: fruit
    de: Frucht sehr groß, flach, über dem Kelchansatz gestielt
    en: Fruit very large, flat, stalked above the sepal scar
  - organ: leaf
    de: Blätter groß, herzförmig, gezähnt
    en: Leaves large, heart-shaped, toothed
