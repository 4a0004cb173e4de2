scientific_name: Ulmaceae
synonyms: []
common_names:
  de: Ulmengewächse
  en: Elm family
intro:
  de: >-
    In Mitteleuropa besteht die kleine Familie nur aus drei Ulmenarten der Auen- und Schluchtwälder.
    Obwohl sie vom Wind bestäubt werden, haben sie zwittrige Blüten und keine Kätzchen. Ihre grünen
    Früchte erscheinen so früh, dass man sie für junges Laub halten kann. Der Zürgelbaum, früher
    hierher gestellt, zählt heute zu den Hanfgewächsen.
  en: >-
    In central Europe this small family consists of just three elms of floodplains and ravines.
    Although pollinated by wind, they have bisexual flowers and no catkins. Their green fruits
    appear so early that they can be taken for young foliage. The nettle-tree, formerly placed
    here, now belongs to the hemp family.
features:
  - organ: leaf
    de: Blätter zweizeilig, doppelt gesägt, am Grund asymmetrisch
    en: Leaves two-ranked, doubly serrate, asymmetric at the base
  - organ: flower
    de: Bäume mit zwittrigen Blütenbüscheln vor dem Laub
    en: Trees with clusters of bisexual flowers before the leaves
  - organ: fruit
    de: Flache, ringsum geflügelte Nuss
    en: Flat nut winged all round
