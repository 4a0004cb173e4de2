scientific_name: Oxyria
family: Polygonaceae
common_names:
  de: Säuerling
  en: Mountain sorrels
intro:
  de: >-
    Kleine Gattung der Arktis und der nördlichen Hochgebirge, in Europa mit einer Art. Oxys heißt
    griechisch sauer. Die Pflanzen gleichen kleinen Ampfern, doch ist ihre Blütenhülle vierteilig.
  en: >-
    A small genus of the Arctic and the high northern mountains, with one species in Europe. Oxys
    is Greek for sour. The plants look like small docks, but their perianth has four parts.
features:
  - organ: flower
    de: Vier Hüllblätter, zwei Narben
    en: Four tepals, two stigmas
  - organ: fruit
    de: Die Nuss selbst ist breit geflügelt
    en: The nut itself is broadly winged
  - organ: leaf
    de: Blätter nierenförmig
    en: Leaves kidney-shaped
