scientific_name: Nuphar
family: Nymphaeaceae
common_names:
  de: Teichrosen
  en: Yellow water-lilies
intro:
  de: >-
    Schwimmblattpflanzen stehender und träge fließender Gewässer der Nordhalbkugel. Die Schauwirkung
    übernehmen die gelben Kelchblätter. Neben der häufigen großen Art lebt in kühlen Moorseen
    als Eiszeitrelikt die seltene Kleine Teichrose.
  en: >-
    Floating-leaved plants of still and sluggish waters in the northern hemisphere. The yellow
    sepals provide the display. Besides the common large species, the rare Least Water-lily survives
    in cool peaty lakes as a glacial relic.
features:
  - organ: flower
    de: Fünf gelbe Kelchblätter, viel größer als die Kronblätter
    en: Five yellow sepals, much larger than the petals
  - organ: leaf
    de: Blätter oval, Seitennerven gabelig bis zum Rand
    en: Leaves oval, side veins forking out to the margin
