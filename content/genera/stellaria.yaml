scientific_name: Stellaria
family: Caryophyllaceae
common_names:
  de: Sternmiere
  en: Stitchworts and chickweeds
intro:
  de: >-
    Zarte Kräuter, deren gespaltene Kronblätter einen zehnstrahligen Stern bilden. Arten mit rundem
    Stängel haben eiförmige, unten gestielte Blätter, solche mit vierkantigem Stängel schmale
    und sitzende.
  en: >-
    Delicate herbs whose split petals form a ten-rayed star. Species with round stems have ovate
    leaves, the lower ones stalked; those with square stems have narrow, sessile leaves.
features:
  - organ: flower
    de: Kronblätter mindestens bis zur Mitte gespalten
    en: Petals split at least to the middle
  - organ: flower
    de: Kelchblätter frei, meist drei Griffel
    en: Sepals free, usually three styles
  - organ: fruit
    de: Kapsel eiförmig bis kugelig
    en: Capsule ovoid to globose
