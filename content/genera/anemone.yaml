scientific_name: Anemone
family: Ranunculaceae
common_names:
  de: Windröschen
  en: Anemones
intro:
  de: >-
    Stauden mit Rhizom, deren heimische Waldarten im Frühling vor dem Laubaustrieb blühen. Der
    Name wird mit dem griechischen anemos, Wind, verbunden. Küchenschellen und Leberblümchen werden
    mitunter einbezogen.
  en: >-
    Rhizomatous perennials whose native woodland species flower in spring before the trees are
    in leaf. The name is linked with Greek anemos, wind. Pasqueflowers and liverleaf are sometimes
    included.
features:
  - organ: leaf
    de: Quirl aus drei Hochblättern weit unter der Blüte
    en: Whorl of three bracts well below the flower
  - organ: flower
    de: Einfache Blütenhülle ohne Nektarblätter
    en: Single perianth without honey-leaves
  - organ: fruit
    de: Nüsschen ohne Federschweif
    en: Achenes without a feathery tail
