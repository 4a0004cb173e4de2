scientific_name: Sedum
family: Crassulaceae
common_names:
  de: Mauerpfeffer, Fetthenne
  en: Stonecrops
intro:
  de: >-
    Blattsukkulenten der Felsen, Mauern und Kiesflächen, die lange Trockenzeiten überstehen und
    deshalb Dächer begrünen. Für die Bestimmung zählen Blütenfarbe, Blattquerschnitt und das Vorhandensein
    nicht blühender Triebe.
  en: >-
    Leaf succulents of rocks, walls and gravel that survive long droughts and are therefore used
    on green roofs. Flower colour, leaf cross-section and the presence of non-flowering shoots
    matter for identification.
features:
  - organ: flower
    de: Meist fünfzählige Sternblüten mit zehn Staubblättern
    en: Mostly five-parted, starry flowers with ten stamens
  - organ: leaf
    de: Blätter fleischig, am Stängel verteilt, ohne große Rosetten
    en: Leaves fleshy, spread along the stem, no large rosettes
