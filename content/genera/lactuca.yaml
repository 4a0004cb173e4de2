scientific_name: Lactuca
family: Asteraceae
common_names:
  de: Lattiche
  en: Lettuces
intro:
  de: >-
    Der Name kommt vom lateinischen lac, Milch, und meint den reichlichen, bitteren Saft. Die
    heimischen Wildarten sind wärmeliebende Pflanzen von Schuttplätzen und Felshängen mit gelben
    oder blauen Köpfchen. Einige von ihnen sind giftig.
  en: >-
    The name comes from Latin lac, milk, for the copious, bitter sap. Our wild species are warmth-loving
    plants of waste ground and rocky slopes with yellow or blue heads. Some of them are poisonous.
features:
  - organ: fruit
    de: Früchte abgeflacht, mit langem Schnabel und Haarpappus
    en: Fruits flattened, with a long beak and a pappus of hairs
  - organ: flower
    de: Schlanke, wenigblütige Köpfchen in Rispen
    en: Slender, few-flowered heads in panicles
