scientific_name: Odontites
family: Orobanchaceae
common_names:
  de: Zahntrost
  en: Red bartsias
intro:
  de: >-
    Zahntroste sind einjährige, meist spät blühende Halbschmarotzer der Weiden, Äcker und Trockenrasen
    mit roten oder gelben Blüten. Früher zählte man sie zum Augentrost, doch sind sie höher, schmalblättriger
    und anders in der Lippenform.
  en: >-
    These annual, mostly late-flowering hemiparasites of pastures, fields and dry grassland have
    red or yellow flowers. They were once counted as eyebrights, but are taller, narrower-leaved
    and differ in the shape of the lips.
features:
  - organ: flower
    de: Blüten in einseitswendigen Trauben, Oberlippe nicht zurückgeschlagen
    en: Flowers in one-sided racemes, upper lip not turned back
  - organ: leaf
    de: Blätter gegenständig, schmal, höchstens entfernt gezähnt
    en: Leaves opposite, narrow, at most distantly toothed
