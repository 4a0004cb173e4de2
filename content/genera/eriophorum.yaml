scientific_name: Eriophorum
family: Cyperaceae
common_names:
  de: Wollgräser
  en: Cottongrasses
intro:
  de: >-
    Moorpflanzen der kühlen Nordhalbkugel, deren Blütenborsten nach der unscheinbaren Blüte zu
    weißen Flughaaren auswachsen. Der Name heißt Wollträger. Man unterscheidet zuerst einköpfige
    und mehrköpfige Arten.
  en: >-
    Mire plants of the cool northern hemisphere whose perianth bristles grow into white hairs
    after the inconspicuous flowering. The name means wool bearer. The first step is to separate
    one-headed from many-headed species.
features:
  - organ: fruit
    de: Fruchtende Ährchen als weiße Wollschöpfe
    en: Fruiting spikelets forming white cotton heads
  - organ: flower
    de: Blüten zwittrig, mit zahlreichen Borsten
    en: Flowers bisexual, with numerous bristles
