scientific_name: Atriplex
family: Amaranthaceae
common_names:
  de: Melde
  en: Oraches
intro:
  de: >-
    Meist einjährige Kräuter stickstoffreicher oder salziger Böden, von Küsten bis zu Autobahnrändern.
    Sie gleichen den Gänsefüßen und sind erst im Spätsommer an den Vorblättern der Früchte sicher
    anzusprechen.
  en: >-
    Mostly annual herbs of nitrogen-rich or salty soils, from coasts to motorway verges. They
    resemble goosefoots and can be named with confidence only in late summer, by the bracteoles
    of the fruit.
features:
  - organ: fruit
    de: Früchte von zwei vergrößerten Vorblättern umschlossen
    en: Fruits enclosed by two enlarged bracteoles
  - organ: flower
    de: Blüten eingeschlechtig, die weiblichen meist ohne Hülle
    en: Flowers unisexual, the females mostly without a perianth
