scientific_name: Barbarea
family: Brassicaceae
common_names:
  de: Barbarakraut
  en: Winter-cresses
intro:
  de: >-
    Zweijährige, meist kahle Kräuter an Ufern und Wegen, deren Rosetten grün überwintern. Die
    Gattung ist der heiligen Barbara gewidmet; ihre Arten unterscheiden sich an den obersten Blättern
    und den Schoten.
  en: >-
    Biennial, mostly hairless herbs of banks and waysides whose rosettes stay green over winter.
    The genus is dedicated to St Barbara; its species differ in their uppermost leaves and their
    pods.
features:
  - organ: leaf
    de: Blätter glänzend, leierförmig, geöhrt stängelumfassend
    en: Leaves glossy, lyre-shaped, clasping with auricles
  - organ: flower
    de: Blüten gelb, in dichten Trauben
    en: Flowers yellow, in dense racemes
  - organ: fruit
    de: Vierkantige Schote ohne Schnabel
    en: Four-angled pod without a beak
