scientific_name: Ligustrum
family: Oleaceae
common_names:
  de: Liguster
  en: Privets
intro:
  de: >-
    Die meisten der rund vierzig Arten sind ostasiatische Sträucher, nur eine ist in Europa heimisch.
    In Gartenhecken steht oft das breitblättrige Ligustrum ovalifolium aus Japan. Die Früchte
    sind für Menschen giftig, werden aber von Vögeln verbreitet.
  en: >-
    Most of the forty or so species are East Asian shrubs; only one is native to Europe. Garden
    hedges often consist of the broader-leaved Ligustrum ovalifolium from Japan. The fruits are
    poisonous to people but are dispersed by birds.
features:
  - organ: leaf
    de: Blätter ungeteilt, ganzrandig, oft wintergrün
    en: Leaves undivided, entire, often semi-evergreen
  - organ: fruit
    de: Schwarze Beeren in endständigen Rispen
    en: Black berries in terminal panicles
