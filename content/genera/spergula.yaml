scientific_name: Spergula
family: Caryophyllaceae
common_names:
  de: Spergel, Spark
  en: Spurreys
intro:
  de: >-
    Einjährige Kräuter kalkarmer Sandböden, deren Blätter durch gestauchte Seitentriebe quirlig
    erscheinen. Die wenigen Arten unterscheidet man an der Blattfurche und an der Breite des Hautsaums
    ihrer Samen.
  en: >-
    Annual herbs of lime-poor sand whose leaves look whorled because of condensed side shoots.
    The few species are distinguished by the leaf furrow and by the width of the wing around their
    seeds.
features:
  - organ: leaf
    de: Blätter fädlich, in Scheinquirlen, mit häutigen Nebenblättern
    en: Leaves thread-like, in false whorls, with papery stipules
  - organ: flower
    de: Blüten weiß, fünf Griffel
    en: Flowers white, five styles
