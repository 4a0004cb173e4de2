scientific_name: Taxaceae
synonyms: []
common_names:
  de: Eibengewächse
  en: Yew family
intro:
  de: >-
    Die kleine, erdgeschichtlich alte Familie umfasst etwa dreißig immergrüne Arten, die meist
    im Unterstand feuchter Wälder der Nordhalbkugel wachsen. Obwohl sie zu den Nadelgehölzen zählt,
    bildet sie keine holzigen Zapfen: Jeder Samen steht einzeln in einer fleischigen Hülle und
    wird von Vögeln verbreitet. Die einzige europäische Art gehört zu unseren giftigsten Gehölzen.
  en: >-
    This small, geologically ancient family has about thirty evergreen species, most of them growing
    in the understorey of moist northern-hemisphere forests. Although it belongs to the conifers,
    it forms no woody cones: each seed stands alone in a fleshy covering and is dispersed by birds.
    The only European species is one of our most poisonous woody plants.
features:
  - organ: leaf
    de: Flache, weiche Nadeln, unterseits ohne weiße Streifen
    en: Flat, soft needles without white stripes beneath
  - organ: fruit
    de: Einzelsamen mit fleischigem Mantel statt Zapfen
    en: Single seeds with a fleshy aril instead of cones
  - organ: habit
    de: Immergrüne, zweihäusige Gehölze ohne Harz
    en: Evergreen, dioecious woody plants without resin
