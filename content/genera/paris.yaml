scientific_name: Paris
family: Melanthiaceae
common_names:
  de: Einbeeren
  en: Herb-Paris and relatives
intro:
  de: >-
    Giftige Waldstauden Eurasiens mit einem Blattquirl und einer einzigen Blüte; die meisten Arten
    wachsen in China. Eine japanische Art besitzt eines der größten bekannten Genome aller Lebewesen.
  en: >-
    Poisonous Eurasian woodland perennials with one whorl of leaves and a single flower; most
    species grow in China. A Japanese species has one of the largest known genomes of any living
    thing.
features:
  - organ: leaf
    de: Vier oder mehr Blätter in einem einzigen Quirl
    en: Four or more leaves in a single whorl
  - organ: flower
    de: Eine endständige, grüne, meist vierzählige Blüte
    en: One terminal, green, usually four-parted flower
