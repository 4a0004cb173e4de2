scientific_name: Apiaceae
synonyms: [Umbelliferae]
common_names:
  de: Doldenblütler
  en: Carrot family
intro:
  de: >-
    Die Familie mit rund 3700 Arten ist leicht zu erkennen, ihre Arten sind es oft nicht. Man
    braucht dazu Hülle, Hüllchen, Stängel und möglichst reife Früchte. Ölgänge verleihen fast
    allen einen eigenen Geruch. Neben Nutzpflanzen gehören tödlich giftige Arten wie Schierling
    und Wasserschierling dazu, und der Saft mancher anderer verursacht im Sonnenlicht Verbrennungen.
  en: >-
    This family of about 3700 species is easy to recognise, but its species often are not. Naming
    them takes bracts, bracteoles, stem and, if possible, ripe fruits. Oil ducts give nearly all
    of them a smell of their own. Alongside crops it contains deadly plants such as Hemlock and
    Cowbane, and the sap of some others causes burns in sunlight.
features:
  - organ: flower
    de: Kleine fünfzählige Blüten, meist in Doppeldolden
    en: Small five-parted flowers, usually in compound umbels
  - organ: flower
    de: Zwei Griffel auf einem Polster, Fruchtknoten unterständig
    en: Two styles on a cushion, ovary inferior
  - organ: leaf
    de: Blätter wechselständig, meist mehrfach geteilt, mit Blattscheide
    en: Leaves alternate, usually much divided, with a sheath
  - organ: fruit
    de: Spaltfrucht aus zwei gerippten Teilfrüchten
    en: Fruit splitting into two ribbed halves
