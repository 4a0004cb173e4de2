scientific_name: Orchidaceae
synonyms: []
common_names:
  de: Orchideen
  en: Orchid family
intro:
  de: >-
    Mit etwa 28 000 Arten sind die Orchideen eine der beiden größten Pflanzenfamilien. Anders
    als viele tropische wachsen unsere rund siebzig Arten alle im Boden. Ihre staubfeinen Samen
    keimen nur mithilfe von Pilzen, und viele Blüten täuschen ihre Bestäuber. Sie reagieren empfindlich
    auf Düngung und sind in der Schweiz wie in Deutschland geschützt.
  en: >-
    With about 28,000 species the orchids are one of the two largest plant families. Unlike many
    tropical kinds, our seventy or so species all grow in the ground. Their dust-like seeds germinate
    only with the help of fungi, and many flowers deceive their pollinators. They are sensitive
    to fertiliser and protected in both Switzerland and Germany.
features:
  - organ: flower
    de: Blüte zweiseitig symmetrisch, eines der sechs Perigonblätter als Lippe
    en: Flower bilateral, one of the six tepals forming a lip
  - organ: flower
    de: Staubblatt und Griffel zur Säule verwachsen, Pollen in Paketen
    en: Stamen and style fused into a column, pollen in masses
  - organ: fruit
    de: Fruchtknoten unterständig, oft gedreht; Samen staubfein
    en: Ovary inferior, often twisted; seeds dust-like
  - organ: leaf
    de: Blätter ganzrandig, parallelnervig
    en: Leaves entire, parallel-veined
