scientific_name: Gagea
family: Liliaceae
common_names:
  de: Goldsterne, Gelbsterne
  en: Yellow stars-of-Bethlehem
intro:
  de: >-
    Kleine Zwiebelpflanzen, die im Vorfrühling in Wäldern, Äckern und auf Friedhöfen blühen und
    bald wieder einziehen. Für die Bestimmung zählen Zahl und Querschnitt der Grundblätter sowie
    die Behaarung der Blütenstiele.
  en: >-
    Small bulbous plants that flower in early spring in woods, fields and churchyards and soon
    die down again. Identification rests on the number and cross-section of the basal leaves and
    the hairiness of the flower stalks.
features:
  - organ: flower
    de: Gelbe, außen grünliche Sternblüten
    en: Yellow starry flowers, greenish outside
  - organ: leaf
    de: Ein bis zwei Grundblätter, laubige Hochblätter
    en: One or two basal leaves, leafy bracts
