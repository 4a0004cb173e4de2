scientific_name: Araliaceae
synonyms: []
common_names:
  de: Araliengewächse
  en: Ivy family
intro:
  de: >-
    Die überwiegend tropische Familie umfasst etwa 1500 Arten, meist Gehölze, darunter Zimmerpflanzen
    wie die Strahlenaralie, aber auch den Ginseng. Sie ist eng mit den Doldenblütlern verwandt,
    hat jedoch meist fleischige Früchte. Einziges heimisches Gehölz ist der Efeu; nach genetischen
    Befunden wird auch der krautige Wassernabel hierher gestellt.
  en: >-
    This mainly tropical family has about 1500 species, mostly woody, including house plants such
    as the umbrella tree, and also ginseng. It is closely related to the umbellifers but usually
    has fleshy fruits. Ivy is the only native woody member; on genetic evidence the herbaceous
    Marsh Pennywort is now placed here too.
features:
  - organ: habit
    de: Bei uns vor allem immergrüne Kletterpflanze mit Haftwurzeln
    en: Here chiefly an evergreen climber with clinging roots
  - organ: flower
    de: Blüten grünlich, fünfzählig, in einfachen Dolden
    en: Flowers greenish, five-parted, in simple umbels
  - organ: leaf
    de: Blätter wechselständig, oft handförmig gelappt
    en: Leaves alternate, often palmately lobed
  - organ: fruit
    de: Beerenartig, aus unterständigem Fruchtknoten
    en: Berry-like, from an inferior ovary
