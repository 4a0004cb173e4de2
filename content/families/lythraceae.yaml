scientific_name: Lythraceae
synonyms: []
common_names:
  de: Weiderichgewächse
  en: Purple-loosestrife family
intro:
  de: >-
    Zu den rund 600 meist tropischen Arten zählen Hennastrauch und Granatapfel, nach heutiger
    Auffassung auch die Wassernuss. Die heimischen Vertreter sind Kräuter nasser oder zeitweise
    überschwemmter Böden. Von den verwandten Nachtkerzengewächsen unterscheidet sie der Fruchtknoten,
    der frei im Blütenbecher steht.
  en: >-
    The roughly 600 mostly tropical species include henna and pomegranate and, on current views,
    the Water Chestnut. The native members are herbs of wet or periodically flooded ground. They
    differ from the related willowherb family in the ovary, which stands free within the floral
    cup.
features:
  - organ: flower
    de: Meist sechs zerknitterte Kronblätter am Rand eines Bechers
    en: Usually six crumpled petals on the rim of a cup
  - organ: flower
    de: Zwischenzähne am Kelch, Fruchtknoten frei, ein Griffel
    en: Extra teeth between the sepals, ovary free, one style
  - organ: leaf
    de: Blätter meist gegenständig, ungeteilt, ganzrandig
    en: Leaves mostly opposite, simple, entire
