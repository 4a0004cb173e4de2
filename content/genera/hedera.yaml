scientific_name: Hedera
family: Araliaceae
common_names:
  de: Efeu
  en: Ivies
intro:
  de: >-
    Immergrüne Wurzelkletterer von den Kanaren bis Japan. Sie durchlaufen eine Jugendphase mit
    gelappten Blättern und eine blühende Altersphase mit ungelappten. Neben der heimischen Art
    verwildern zunehmend großblättrige Gartensippen.
  en: >-
    Evergreen root climbers found from the Canaries to Japan. They pass through a juvenile phase
    with lobed leaves and a flowering adult phase with unlobed ones. Besides the native species,
    large-leaved garden forms increasingly escape.
features:
  - organ: stem
    de: Triebe verholzt, mit Haftwurzeln
    en: Shoots woody, with clinging roots
  - organ: leaf
    de: Blätter immergrün, ledrig, zweigestaltig
    en: Leaves evergreen, leathery, of two shapes
