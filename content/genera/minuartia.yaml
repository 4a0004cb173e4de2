scientific_name: Minuartia
family: Caryophyllaceae
common_names:
  de: Miere
  en: Fine-leaved sandworts
intro:
  de: >-
    Schmalblättrige, oft polsterbildende Kräuter der Felsen, Grate und Trockenrasen. Nach molekularen
    Befunden wird die nach dem Katalanen Joan Minuart benannte Gruppe heute in Gattungen wie Sabulina
    und Cherleria aufgeteilt.
  en: >-
    Narrow-leaved, often cushion-forming herbs of rocks, ridges and dry turf. On molecular evidence
    this group, named after the Catalan Joan Minuart, is now split into genera such as Sabulina
    and Cherleria.
features:
  - organ: leaf
    de: Blätter pfriemlich, ohne Nebenblätter
    en: Leaves awl-shaped, without stipules
  - organ: flower
    de: Kronblätter ungeteilt oder fehlend, drei Griffel
    en: Petals undivided or absent, three styles
  - organ: fruit
    de: Kapsel mit drei Klappen
    en: Capsule with three valves
