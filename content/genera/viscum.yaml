scientific_name: Viscum
family: Santalaceae
common_names:
  de: Misteln
  en: Mistletoes
intro:
  de: >-
    Strauchige Halbschmarotzer auf Bäumen, mit den meisten Arten in Afrika und Madagaskar. Das
    lateinische viscum bezeichnete auch den Vogelleim aus den Beeren; davon leitet sich das Wort
    Viskosität ab.
  en: >-
    Shrubby hemiparasites of trees, with most species in Africa and Madagascar. Latin viscum also
    meant the birdlime made from the berries, and the word viscosity is derived from it.
features:
  - organ: habit
    de: Immergrüner, gabelig verzweigter Busch auf Ästen
    en: Evergreen, forking bush on branches
  - organ: fruit
    de: Beere mit zäh klebrigem Fleisch
    en: Berry with tough, sticky pulp
