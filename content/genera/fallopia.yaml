scientific_name: Fallopia
family: Polygonaceae
common_names:
  de: Windenknöterich, Flügelknöterich
  en: Black-bindweeds
intro:
  de: >-
    Windende Knöteriche der Äcker und Hecken, benannt nach dem italienischen Anatomen Gabriele
    Falloppio. In Deutschland werden oft auch die aufrechten ostasiatischen Staudenknöteriche
    in diese Gattung gestellt.
  en: >-
    Twining knotweeds of fields and hedges, named after the Italian anatomist Gabriele Falloppio.
    In Germany the upright East Asian knotweeds are often placed in this genus as well.
features:
  - organ: habit
    de: Stängel windend, Blätter herz- bis pfeilförmig
    en: Stem twining, leaves heart- to arrow-shaped
  - organ: fruit
    de: Äußere drei Hüllblätter gekielt oder geflügelt
    en: Outer three tepals keeled or winged
