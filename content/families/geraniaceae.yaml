scientific_name: Geraniaceae
synonyms: []
common_names:
  de: Storchschnabelgewächse
  en: Crane's-bill family
intro:
  de: >-
    Die heimischen Arten sind meist behaarte Kräuter mit rosa, violetten oder blauen Blüten. Nach
    der Blüte wächst die Griffelsäule zu einem langen Schnabel aus, von dem sich fünf einsamige
    Teile mit je einer Granne lösen. Kranich, Reiher und Storch standen Pate für Geranium, Erodium
    und Pelargonium, die südafrikanische Balkongeranie.
  en: >-
    The native species are mostly hairy herbs with pink, violet or blue flowers. After flowering
    the style column grows into a long beak, from which five one-seeded parts detach, each with
    an awn. Crane, heron and stork lent their Greek names to Geranium, Erodium and Pelargonium,
    the South African window-box geranium.
features:
  - organ: fruit
    de: Frucht lang geschnäbelt, in fünf begrannte Teile zerfallend
    en: Fruit long-beaked, splitting into five awned parts
  - organ: flower
    de: Fünf freie Kronblätter, fünf oder zehn Staubbeutel
    en: Five free petals, five or ten anthers
  - organ: leaf
    de: Blätter handförmig geteilt oder gefiedert, mit Nebenblättern
    en: Leaves palmately divided or pinnate, with stipules
