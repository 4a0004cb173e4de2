scientific_name: Ranunculus
family: Ranunculaceae
common_names:
  de: Hahnenfuß
  en: Buttercups
intro:
  de: >-
    Rund 600 gelb oder weiß blühende Arten, von Bächen bis zu Gletschern, frisch alle mehr oder
    weniger giftig. Der deutsche Name beschreibt die vogelfußartigen Blätter, der lateinische
    bedeutet «Fröschlein».
  en: >-
    About 600 yellow- or white-flowered species, from streams to glaciers, all more or less poisonous
    when fresh. The Latin name means 'little frog', since many of them live in wet places.
features:
  - organ: flower
    de: Kelch und meist fünf Kronblätter mit Nektargrube
    en: Calyx and usually five petals with a nectar pit
  - organ: fruit
    de: Köpfchen kurz geschnäbelter Nüsschen
    en: Head of short-beaked achenes
  - organ: leaf
    de: Blätter oft handförmig geteilt, ohne Hochblattquirl
    en: Leaves often palmately divided, no whorl of bracts
