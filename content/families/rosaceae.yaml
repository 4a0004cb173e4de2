scientific_name: Rosaceae
synonyms: []
common_names:
  de: Rosengewächse
  en: Rose family
intro:
  de: >-
    Die Familie reicht von winzigen Ackerkräutern bis zu Obstbäumen. Ihre Blüten sind recht einheitlich,
    die Früchte dagegen vielgestaltig: Nüsschen, Steinfrüchte, Apfelfrüchte und Sammelfrüchte.
    Von den ähnlichen Hahnenfußgewächsen unterscheiden sie die Nebenblätter, der Blütenbecher
    und oft ein Außenkelch. Mehrere Gattungen bilden Samen ohne Befruchtung und zerfallen deshalb
    in zahlreiche Kleinarten.
  en: >-
    The family ranges from tiny field weeds to orchard trees. Its flowers are fairly uniform but
    its fruits diverse: achenes, drupes, pomes and aggregates. Stipules, a floral cup and often
    an epicalyx separate it from the similar buttercup family. Several genera set seed without
    fertilisation and therefore split into numerous microspecies.
features:
  - organ: flower
    de: Blüten radiär, meist fünf freie Kronblätter und viele Staubblätter
    en: Flowers radial, usually five free petals and many stamens
  - organ: flower
    de: Staubblätter am Rand eines Blütenbechers, oft mit Außenkelch
    en: Stamens on the rim of a floral cup, often with an epicalyx
  - organ: leaf
    de: Blätter wechselständig, meist gesägt, mit Nebenblättern
    en: Leaves alternate, mostly serrate, with stipules
  - organ: fruit
    de: Nüsschen, Stein-, Kern- oder Sammelfrüchte
    en: Achenes, drupes, pomes or aggregate fruits
