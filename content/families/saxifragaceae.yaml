scientific_name: Saxifragaceae
synonyms: []
common_names:
  de: Steinbrechgewächse
  en: Saxifrage family
intro:
  de: >-
    Etwa 600 Arten meist ausdauernder Kräuter besiedeln die Gebirge und kalten Gebiete der Nordhalbkugel.
    Heimisch sind Steinbrech und Milzkraut; Herzblatt und Johannisbeeren, die früher dazugezählt
    wurden, stehen heute in anderen Familien. Von den Dickblattgewächsen unterscheiden sie sich
    durch nur zwei, unten verwachsene Fruchtblätter.
  en: >-
    About 600 species of mostly perennial herbs inhabit the mountains and cold regions of the
    northern hemisphere. Saxifrages and golden-saxifrages are native; Grass-of-Parnassus and the
    currants, once included, now belong to other families. They differ from the stonecrop family
    in having only two carpels, joined below.
features:
  - organ: flower
    de: Blüten radiär, meist fünf freie Kronblätter und zehn Staubblätter
    en: Flowers radial, usually five free petals and ten stamens
  - organ: fruit
    de: Zwei unten verwachsene Fruchtblätter, Kapsel zweihörnig
    en: Two carpels joined below, capsule two-horned
  - organ: habit
    de: Oft Rosetten oder Polster, häufig drüsig, ohne Nebenblätter
    en: Often rosettes or cushions, frequently glandular, no stipules
