scientific_name: Chelidonium
family: Papaveraceae
common_names:
  de: Schöllkraut
  en: Greater celandines
intro:
  de: >-
    Die Gattung umfasst in Europa nur eine giftige Art, die seit Langem Mauern und Hecken der
    Siedlungen begleitet. Ihre vier Kronblätter und schmalen Früchte täuschen einen Kreuzblütler
    vor.
  en: >-
    In Europe the genus comprises a single poisonous species, long a companion of walls and hedges
    around settlements. Its four petals and narrow fruits give a false impression of a crucifer.
features:
  - organ: stem
    de: Milchsaft orange
    en: Latex orange
  - organ: flower
    de: Blüten gelb, in wenigblütigen Dolden
    en: Flowers yellow, in few-flowered umbels
  - organ: fruit
    de: Schotenförmige, zweiklappige Kapsel
    en: Pod-like, two-valved capsule
