scientific_name: Betulaceae
synonyms: []
common_names:
  de: Birkengewächse
  en: Birch family
intro:
  de: >-
    Diese windblütigen Bäume und Sträucher blühen vor oder mit dem Laubaustrieb und liefern einen
    Großteil des Frühjahrspollens. Birken und Erlen verstreuen winzige Nüsschen aus zapfenartigen
    Fruchtständen. Hasel, Hainbuche und Hopfenbuche, früher als Corylaceae abgetrennt, tragen
    größere Nüsse in einer Hülle aus Hochblättern. Viele Arten sind Pioniere oder schlagen kräftig
    aus dem Stock aus.
  en: >-
    These wind-pollinated trees and shrubs flower before or with their leaves and supply much
    of the spring pollen. Birches and alders scatter tiny nutlets from cone-like clusters. Hazel,
    hornbeam and hop-hornbeam, formerly separated as Corylaceae, carry larger nuts in a husk of
    bracts. Many species are pioneers or sprout vigorously from the stump.
features:
  - organ: flower
    de: Einhäusige Gehölze mit dichten, hängenden männlichen Kätzchen
    en: Monoecious woody plants with dense, hanging male catkins
  - organ: leaf
    de: Blätter wechselständig, ungeteilt, meist doppelt gesägt
    en: Leaves alternate, undivided, mostly doubly serrate
  - organ: fruit
    de: Geflügelte Nüsschen oder Nüsse in blattartiger Hülle
    en: Winged nutlets, or nuts in a leafy husk
