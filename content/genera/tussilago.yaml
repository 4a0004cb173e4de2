scientific_name: Tussilago
family: Asteraceae
common_names:
  de: Huflattich
  en: Colt's-foots
intro:
  de: >-
    Die Gattung enthält nur eine Art, die in Eurasien und Nordafrika offene Rohböden besiedelt.
    Blüten und Blätter erscheinen nacheinander, sodass man sie kaum derselben Pflanze zuordnet.
    Nächste Verwandte sind die Pestwurzen.
  en: >-
    The genus contains a single species, which colonises bare, raw soil in Eurasia and North Africa.
    Flowers and leaves appear one after the other, so they are seldom credited to the same plant.
    The butterburs are its closest relatives.
features:
  - organ: flower
    de: Ein gelber Kopf mit fädlichen Zungen auf beschupptem Schaft
    en: One yellow head with thread-like rays on a scaly stalk
  - organ: leaf
    de: Blätter grundständig, eckig herzförmig, erst nach der Blüte
    en: Leaves basal, angular heart-shaped, only after flowering
