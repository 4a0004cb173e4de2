scientific_name: Aethusa
family: Apiaceae
common_names:
  de: Hundspetersilie
  en: Fool's parsleys
intro:
  de: >-
    Die Gattung besteht aus einer einzigen, giftigen Art Europas und Westasiens. Diese tritt in
    sehr verschiedenen Wuchsformen auf, von handhohen Zwergen auf Stoppelfeldern bis zu hohen
    Pflanzen in Auwäldern.
  en: >-
    The genus consists of one poisonous species of Europe and western Asia. It occurs in very
    different growth forms, from hand-high dwarfs in stubble fields to tall plants in floodplain
    woods.
features:
  - organ: flower
    de: Hüllchen einseitig, herabhängend, Hülle fehlend
    en: Bracteoles one-sided and hanging, bracts absent
  - organ: fruit
    de: Früchte fast kugelig, mit dicken, geraden Rippen
    en: Fruits almost globular, with thick, straight ribs
