scientific_name: Hippocrepis
family: Fabaceae
common_names:
  de: Hufeisenklee
  en: Horseshoe vetches
intro:
  de: >-
    Die überwiegend mediterrane Gattung liebt warme Kalkböden. Neben niedrigen Kräutern, deren
    Hülsenglieder wie Hufeisen gebogen sind, zählt man heute auch die Strauchkronwicke mit ihren
    geraden, dünnen Hülsen dazu.
  en: >-
    This mostly Mediterranean genus loves warm limestone soils. Besides low herbs whose pod segments
    are curved like horseshoes, it now also includes Scorpion Senna, a shrub with straight, thin
    pods.
features:
  - organ: flower
    de: Gelbe Dolden, Kronblätter lang genagelt
    en: Yellow umbels, petals long-clawed
  - organ: fruit
    de: Gliederhülse, meist mit hufeisenförmigen Buchten
    en: Jointed pod, usually with horseshoe-shaped bays
