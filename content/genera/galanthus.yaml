scientific_name: Galanthus
family: Amaryllidaceae
common_names:
  de: Schneeglöckchen
  en: Snowdrops
intro:
  de: >-
    Etwa zwanzig giftige, im Spätwinter blühende Zwiebelpflanzen mit Schwerpunkt in der Türkei
    und im Kaukasus. Eine Art ist bei uns heimisch, weitere verwildern aus Gärten. Ameisen verbreiten
    die Samen.
  en: >-
    About twenty poisonous bulbous plants that flower in late winter, centred on Turkey and the
    Caucasus. One species is native here, and others escape from gardens. Ants disperse the seeds.
features:
  - organ: flower
    de: Einzelne, nickende weiße Blüte
    en: Solitary, nodding white flower
  - organ: flower
    de: Innere Perigonblätter viel kürzer, grün gezeichnet
    en: Inner tepals much shorter, marked with green
