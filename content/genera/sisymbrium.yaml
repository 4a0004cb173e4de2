scientific_name: Sisymbrium
family: Brassicaceae
common_names:
  de: Rauke
  en: Rockets
intro:
  de: >-
    Meist einjährige, sparrige Ruderalpflanzen, von denen mehrere aus den Steppen des Ostens entlang
    der Bahnlinien eingewandert sind. Länge und Stellung der Schoten kennzeichnen die einzelnen
    Arten.
  en: >-
    Mostly annual, widely branching plants of waste ground, several of which have spread from
    the eastern steppes along railway lines. The length and posture of the pods characterise the
    individual species.
features:
  - organ: fruit
    de: Ungeschnäbelte Schote mit dreinervigen Klappen
    en: Beakless pod with three-veined valves
  - organ: leaf
    de: Blätter meist fiederteilig, mit einfachen Haaren, nicht umfassend
    en: Leaves mostly pinnately lobed, with simple hairs, not clasping
  - organ: flower
    de: Blüten klein, gelb
    en: Flowers small, yellow
