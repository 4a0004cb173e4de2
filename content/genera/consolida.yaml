scientific_name: Consolida
family: Ranunculaceae
common_names:
  de: Feldrittersporn
  en: Larkspurs
intro:
  de: >-
    Einjährige, giftige Steppen- und Ackerpflanzen aus dem Mittelmeerraum und Westasien. Von den
    ausdauernden Ritterspornen der Gattung Delphinium, zu der sie heute oft wieder gezählt werden,
    trennt sie das einzelne Fruchtblatt.
  en: >-
    Poisonous annuals of steppes and fields from the Mediterranean and western Asia. A single
    carpel separates them from the perennial larkspurs of Delphinium, in which they are now often
    included again.
features:
  - organ: flower
    de: Blüten zweiseitig symmetrisch mit einem langen Sporn
    en: Flowers bilateral with one long spur
  - organ: fruit
    de: Nur ein Balg je Blüte
    en: Only one follicle per flower
