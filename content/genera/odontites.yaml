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
    de: In einseitswendigen Trauben, Oberlippe nicht zurückgeschlagen
    en: In one-sided racemes, upper lip not turned back
  - organ: leaf
    de: Gegenständig, schmal, höchstens entfernt gezähnt
    en: Opposite, narrow, at most distantly toothed
