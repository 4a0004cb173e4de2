scientific_name: Salvia
family: Lamiaceae
common_names:
  de: Salbei
  en: Sages
intro:
  de: >-
    Mit rund tausend Arten ist dies die größte Gattung der Familie. Berühmt ist ihr Hebelmechanismus:
    Ein Insekt drückt auf dem Weg zum Nektar gegen eine Platte und senkt so die Staubbeutel auf
    seinen Rücken.
  en: >-
    With about a thousand species, this is the family's largest genus. It is famous for its lever
    mechanism: on its way to the nectar an insect pushes a plate and so lowers the anthers on
    to its back.
features:
  - organ: flower
    de: Nur zwei Staubblätter, meist als Hebel gebaut
    en: Only two stamens, usually built as levers
  - organ: flower
    de: Oberlippe meist sichelförmig, Kelch zweilippig
    en: Upper lip usually sickle-shaped, calyx two-lipped
