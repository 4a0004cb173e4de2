scientific_name: Peucedanum
family: Apiaceae
common_names:
  de: Haarstrang
  en: Hog's fennels
intro:
  de: >-
    Eine vielgestaltige Sammelgattung hoher Stauden, die nur durch ähnliche Früchte zusammengehalten
    und heute oft zerlegt wird. Die Meisterwurz heißt dann Imperatoria. Der deutsche Name meint
    den Faserschopf vieler Arten.
  en: >-
    A varied assemblage of tall perennials, held together only by similar fruits and now often
    broken up, Masterwort then becoming Imperatoria. Many species have a tuft of fibres at the
    stem base.
features:
  - organ: fruit
    de: Früchte linsenförmig flach, Randflügel eng aneinanderliegend
    en: Fruits flat and lens-shaped, marginal wings pressed together
  - organ: leaf
    de: Blätter meist kahl, dreizählig oder mehrfach gefiedert
    en: Leaves usually hairless, ternate or repeatedly pinnate
