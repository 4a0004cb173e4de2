scientific_name: Elymus
family: Poaceae
common_names:
  de: Quecken
  en: Couches
intro:
  de: >-
    Ausdauernde Ährengräser aus der Verwandtschaft des Weizens, teils mit langen Rhizomen, teils
    horstig. Ihre Abgrenzung ist umstritten, weshalb man dieselben Arten auch unter Agropyron
    oder Elytrigia findet.
  en: >-
    Perennial spike-bearing grasses related to wheat, some with long rhizomes, others tufted.
    The limits of the genus are disputed, so the same species are also found under Agropyron or
    Elytrigia.
features:
  - organ: flower
    de: Mehrblütige Ährchen einzeln, mit der Breitseite zur Ährenachse
    en: Several-flowered spikelets set singly, broadside to the axis
  - organ: flower
    de: Jedes Ährchen mit zwei Hüllspelzen
    en: Each spikelet with two glumes
