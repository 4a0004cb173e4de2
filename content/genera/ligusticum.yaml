scientific_name: Ligusticum
family: Apiaceae
common_names:
  de: Mutterwurzen
  en: Alpine lovages
intro:
  de: >-
    Würzig riechende Gebirgsstauden, benannt nach der Landschaft Ligurien. Die beiden niedrigen
    Alpenarten werden heute oft in eigene Gattungen gestellt. Der Liebstöckel der Gärten gehört
    trotz des Schweizer Namens Liebstock nicht hierher.
  en: >-
    Aromatic mountain perennials named after the region of Liguria. The two low alpine species
    are now often placed in genera of their own. Despite the English name, garden lovage does
    not belong here.
features:
  - organ: leaf
    de: Blätter kahl, fein gefiedert, überwiegend grundständig
    en: Leaves hairless, finely pinnate, mostly basal
  - organ: flower
    de: Dolden oft rosa, Hüllchen mehrblättrig
    en: Umbels often pink, with several bracteoles
  - organ: fruit
    de: Früchte eiförmig, mit scharf vortretenden Rippen
    en: Fruits ovoid, with sharply raised ribs
