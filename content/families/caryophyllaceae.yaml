scientific_name: Caryophyllaceae
synonyms: []
common_names:
  de: Nelkengewächse
  en: Pink family
intro:
  de: >-
    Eine Familie meist sonnenliebender Kräuter mit etwa 3000 Arten, besonders reich im Mittelmeerraum
    und in den Gebirgen. Im Feld prüft man zuerst den Kelch: Bei Nelken und Leimkräutern ist er
    verwachsen, bei Mieren und Hornkräutern frei. Danach führen die Zahl der Griffel und die Form
    der Kronblätter zur Gattung.
  en: >-
    A family of about 3,000 mostly sun-loving herbs, particularly rich in the Mediterranean and
    in mountains. In the field, check the calyx first: it is fused in pinks and campions, free
    in chickweeds and mouse-ears. The number of styles and the shape of the petals then lead to
    the genus.
features:
  - organ: leaf
    de: Blätter gegenständig, ungeteilt, ganzrandig, an verdickten Knoten
    en: Leaves opposite, simple, entire, at swollen nodes
  - organ: habit
    de: Blütenstand gabelig mit Endblüte in jeder Gabel
    en: Inflorescence forked, with a flower in each fork
  - organ: flower
    de: Meist fünf freie Kronblätter, zehn Staubblätter, zwei bis fünf Griffel
    en: Usually five free petals, ten stamens, two to five styles
  - organ: fruit
    de: Meist eine mit Zähnen aufspringende Kapsel
    en: Usually a capsule opening by teeth
