scientific_name: Campanulaceae
synonyms: []
common_names:
  de: Glockenblumengewächse
  en: Bellflower family
intro:
  de: >-
    Die weltweit über 2000 Arten sind bei uns durch meist blau blühende Kräuter vertreten. Neben
    offenen Glocken gibt es schmale Blüten in Köpfen und Ähren, wie bei Teufelskralle und Sandglöckchen.
    Die Staubbeutel geben ihren Pollen schon in der Knospe an den behaarten Griffel ab, der ihn
    den Insekten darbietet. Erst später spreizen sich die Narben.
  en: >-
    The more than 2000 species worldwide are represented here by mostly blue-flowered herbs. Besides
    open bells there are narrow flowers in heads and spikes, as in rampions and sheep's-bits.
    While still in bud the anthers shed their pollen on to the hairy style, which presents it
    to insects. The stigmas spread only later.
features:
  - organ: flower
    de: Krone fünfzählig, verwachsen, radiär, meist blau
    en: Corolla five-parted, fused, radial, usually blue
  - organ: flower
    de: Fruchtknoten unterständig, ein Griffel mit zwei bis drei Narben
    en: Ovary inferior, one style with two or three stigmas
  - organ: leaf
    de: Blätter wechselständig, ungeteilt, meist mit Milchsaft
    en: Leaves alternate, undivided, usually with milky sap
  - organ: fruit
    de: Vielsamige Kapsel, meist mit Poren
    en: Many-seeded capsule, usually with pores
