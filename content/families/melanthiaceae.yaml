scientific_name: Melanthiaceae
synonyms: []
common_names:
  de: Germergewächse
  en: Bunchflower family
intro:
  de: >-
    Diese kleine Familie der nördlichen gemäßigten Zone wurde von den Liliengewächsen abgetrennt.
    Bei uns vertreten sie zwei giftige, äußerlich ganz unähnliche Gattungen: der hohe Germer der
    Bergweiden und die Einbeere der Laubwälder, die zeitweise zu den Trilliaceae gestellt wurde.
    Gemeinsam sind ihnen Rhizome und getrennte Griffel.
  en: >-
    This small family of the north temperate zone was split from the lily family. It is represented
    here by two poisonous genera that look quite unalike: the tall false-helleborine of mountain
    pastures and the woodland Herb-Paris, which was for a time placed in Trilliaceae. They share
    rhizomes and separate styles.
features:
  - organ: flower
    de: Oberständiger Fruchtknoten mit drei oder vier freien Griffeln
    en: Superior ovary with three or four free styles
  - organ: flower
    de: Perigonblätter frei, grünlich oder weißlich, bleibend
    en: Tepals free, greenish or whitish, persistent
  - organ: leaf
    de: Breite Stängelblätter, längs gefaltet oder in einem Quirl
    en: Broad stem leaves, pleated or in a single whorl
  - organ: habit
    de: Giftige Rhizomstauden
    en: Poisonous rhizomatous perennials
