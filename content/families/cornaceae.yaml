scientific_name: Cornaceae
synonyms: []
common_names:
  de: Hartriegelgewächse
  en: Dogwood family
intro:
  de: >-
    Die kleine Familie besteht fast nur aus Sträuchern und Bäumen, vor allem der nördlichen gemäßigten
    Zone. Bei manchen Ziergehölzen täuschen große, weiße Hochblätter um ein Köpfchen eine einzige
    Blüte vor. Die heimischen Arten sind wichtige Heckensträucher, deren Früchte Vögel ernähren.
    Vom ähnlich geaderten Kreuzdorn unterscheiden sie sich durch den glatten Blattrand.
  en: >-
    This small family consists almost entirely of shrubs and trees, mainly of the northern temperate
    zone. In some ornamentals, large white bracts around a head mimic a single flower. The native
    species are important hedgerow shrubs whose fruits feed birds. Their smooth leaf margin distinguishes
    them from the similarly veined Buckthorn.
features:
  - organ: leaf
    de: Blätter gegenständig, ganzrandig, bogennervig, beim Zerreißen Fäden ziehend
    en: Leaves opposite, entire, arch-veined, drawing threads when torn
  - organ: flower
    de: Blüten klein, mit vier freien Kronblättern und vier Staubblättern
    en: Flowers small, with four free petals and four stamens
  - organ: fruit
    de: Steinfrucht aus unterständigem Fruchtknoten
    en: Drupe from an inferior ovary
  - organ: habit
    de: Sträucher oder kleine Bäume
    en: Shrubs or small trees
