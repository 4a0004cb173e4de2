scientific_name: Saponaria
family: Caryophyllaceae
common_names:
  de: Seifenkraut
  en: Soapworts
intro:
  de: >-
    Meist rosa blühende Stauden Südeuropas und Westasiens, deren Saponine in Wasser schäumen;
    sapo ist die Seife. Von den ähnlichen Leimkräutern unterscheidet man sie durch Abzählen der
    Griffel.
  en: >-
    Mostly pink-flowered perennials of southern Europe and western Asia whose saponins foam in
    water; sapo means soap. Counting the styles distinguishes them from the similar campions and
    catchflies.
features:
  - organ: flower
    de: Zwei Griffel, Kronblätter mit Nebenkrone
    en: Two styles, petals with coronal scales
  - organ: flower
    de: Kelch walzlich, ohne Außenkelch und Hautstreifen
    en: Calyx cylindrical, without epicalyx or papery seams
