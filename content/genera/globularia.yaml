scientific_name: Globularia
family: Plantaginaceae
common_names:
  de: Kugelblumen
  en: Globe daisies
intro:
  de: >-
    Die immergrünen Stauden und Zwergsträucher wachsen auf trockenen Kalkböden Europas und des
    Mittelmeerraums. Lange bildeten sie eine eigene Familie, die Globulariaceae. Von Teufelskrallen
    und Sandglöckchen unterscheiden sie sich durch ledrige Blätter und zweilippige Blüten.
  en: >-
    These evergreen perennials and dwarf shrubs grow on dry limestone soils in Europe and around
    the Mediterranean. They long formed a family of their own, Globulariaceae. Leathery leaves
    and two-lipped florets distinguish them from rampions and sheep's-bits.
features:
  - organ: flower
    de: Blaue, kugelige Blütenköpfchen mit Hüllblättern
    en: Blue, globular flower heads with an involucre
  - organ: leaf
    de: Blätter ledrig, spatelig, in Rosetten
    en: Leaves leathery, spoon-shaped, in rosettes
