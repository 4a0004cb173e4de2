scientific_name: Selaginella
family: Selaginellaceae
common_names:
  de: Moosfarn
  en: Spikemosses
intro:
  de: >-
    Etwa 700 überwiegend tropische Arten, die wie Moose aussehen, aber echte Wurzeln und Leitbündel
    haben. Von den zwei heimischen ist eine ringsum beblättert, die andere flach und vierzeilig.
  en: >-
    About 700 mainly tropical species that look like mosses but have true roots and vascular tissue.
    Of the two native ones, one has leaves all round the stem, the other is flattened with four
    rows.
features:
  - organ: habit
    de: Zarte, kriechende Sprosse mit winzigen Blättern
    en: Delicate, creeping shoots with tiny leaves
  - organ: fruit
    de: Ähren mit Groß- und Kleinsporen
    en: Cones with megaspores and microspores
