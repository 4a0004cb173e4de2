scientific_name: Trifolium
family: Fabaceae
common_names:
  de: Klee
  en: Clovers
intro:
  de: >-
    Kleearten wachsen vom Sandfeld bis zum Alpenrasen und gehören zu den wichtigsten Futterpflanzen.
    Zum Bestimmen achtet man auf Blütenfarbe, Wuchsform, Nebenblätter und Kelch. Die welke Krone
    hilft oft bei der Ausbreitung der Frucht.
  en: >-
    Clovers grow from sandy fields to alpine turf and are among the most important fodder plants.
    To identify them, note flower colour, habit, stipules and calyx. The withered corolla often
    helps to disperse the fruit.
features:
  - organ: leaf
    de: Blätter dreizählig, Nebenblätter mit dem Stiel verwachsen
    en: Leaves trifoliate, stipules joined to the stalk
  - organ: flower
    de: Köpfe, Krone bleibt vertrocknet erhalten
    en: Heads, corolla persisting when dry
  - organ: fruit
    de: Winzige, gerade, verborgene Hülse
    en: Tiny, straight, hidden pod
