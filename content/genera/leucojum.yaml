scientific_name: Leucojum
family: Amaryllidaceae
common_names:
  de: Knotenblumen
  en: Snowflakes
intro:
  de: >-
    Zwei giftige Zwiebelpflanzen feuchter Wälder und Wiesen: der meist einblütige Märzenbecher
    und die höhere, mehrblütige Sommer-Knotenblume. Von den Schneeglöckchen trennt sie die gleichmäßig
    glockige Blüte.
  en: >-
    Two poisonous bulbous plants of damp woods and meadows: the usually one-flowered Spring Snowflake
    and the taller, several-flowered Summer Snowflake. An evenly bell-shaped flower separates
    them from the snowdrops.
features:
  - organ: flower
    de: Nickende weiße Glocke aus sechs gleichen Perigonblättern
    en: Nodding white bell of six equal tepals
  - organ: flower
    de: Jedes Perigonblatt mit grünem oder gelbem Spitzenfleck
    en: Each tepal tipped with a green or yellow spot
