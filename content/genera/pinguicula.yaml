scientific_name: Pinguicula
family: Lentibulariaceae
common_names:
  de: Fettkräuter, Fettblätter
  en: Butterworts
intro:
  de: >-
    Fettkräuter fangen kleine Insekten nach dem Prinzip des Fliegenpapiers und rollen den Blattrand
    langsam über die Beute. Ihre Blüten stehen auf langen Stielen hoch über den Fallen. Die größte
    Artenvielfalt besitzt Mexiko.
  en: >-
    Butterworts catch small insects on the flypaper principle and slowly roll the leaf edge over
    their prey. Their flowers stand on long stalks well above the traps. Mexico has the greatest
    variety of species.
features:
  - organ: leaf
    de: Blätter ungeteilt, schleimig-drüsig, in flacher Rosette
    en: Leaves undivided, slimy with glands, in a flat rosette
  - organ: flower
    de: Blüten einzeln, gespornt, mit offenem Schlund
    en: Flowers solitary, spurred, with an open throat
