scientific_name: Artemisia
family: Asteraceae
common_names:
  de: Beifuß, Wermut und Edelrauten
  en: Mugworts and wormwoods
intro:
  de: >-
    Mehrere Hundert Kräuter und Halbsträucher, die weite Steppen der Nordhalbkugel beherrschen.
    Sie sind zur Windbestäubung übergegangen und haben deshalb unscheinbare Köpfchen. Viele duften
    stark; in den Alpen gehören die Edelrauten dazu.
  en: >-
    Several hundred herbs and subshrubs that dominate vast steppes of the northern hemisphere.
    They have turned to wind pollination and so have inconspicuous heads. Many are strongly scented,
    including the dwarf genipi species of the Alps.
features:
  - organ: flower
    de: Viele winzige Köpfchen ohne Zungen in Rispen
    en: Many tiny rayless heads in panicles
  - organ: leaf
    de: Blätter fiederteilig, oft filzig und aromatisch
    en: Leaves pinnately cut, often felted and aromatic
  - organ: fruit
    de: Früchte ohne Pappus
    en: Fruits without a pappus
