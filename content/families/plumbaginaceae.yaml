scientific_name: Plumbaginaceae
synonyms: []
common_names:
  de: Bleiwurzgewächse
  en: Thrift family
intro:
  de: >-
    Die mehreren hundert Arten sind Spezialisten der Küsten, Salzsteppen und Gebirge. Drüsen auf
    den Blättern scheiden Salz oder Kalk aus. In Mitteleuropa wachsen Grasnelken und Strandflieder,
    deren papierartige Kelche nach dem Verblühen ihre Form behalten und der Frucht als Fallschirm
    dienen.
  en: >-
    The several hundred species are specialists of coasts, salt steppes and mountains. Glands
    on the leaves excrete salt or lime. Central Europe has thrifts and sea-lavenders, whose papery
    calyces keep their shape after flowering and serve the fruit as a parachute.
features:
  - organ: flower
    de: Kelch verwachsen, trockenhäutig, gefaltet und bleibend
    en: Calyx fused, papery, pleated and persistent
  - organ: flower
    de: Fünf Staubblätter vor den Kronblättern, fünf Griffel
    en: Five stamens opposite the petals, five styles
  - organ: leaf
    de: Blätter ganzrandig, in grundständiger Rosette
    en: Leaves entire, in a basal rosette
  - organ: fruit
    de: Früchte einsamig, im Kelch eingeschlossen
    en: Fruits one-seeded, enclosed in the calyx
