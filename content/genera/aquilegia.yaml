scientific_name: Aquilegia
family: Ranunculaceae
common_names:
  de: Akelei
  en: Columbines
intro:
  de: >-
    Stauden der Nordhalbkugel mit kunstvoll gebauten Blüten, deren Spornlänge zum Rüssel der jeweiligen
    Bestäuber passt. Die Arten kreuzen sich leicht, und Gartenformen verwildern häufig in Siedlungsnähe.
  en: >-
    Northern-hemisphere perennials with intricate flowers whose spur length matches the tongues
    of their pollinators. The species hybridise easily, and garden forms often escape near towns
    and villages.
features:
  - organ: flower
    de: Blüten radiär, nickend, mit fünf Spornen
    en: Flowers radial, nodding, with five spurs
  - organ: leaf
    de: Blätter doppelt dreizählig mit stumpfen Lappen
    en: Leaves twice ternate with blunt lobes
