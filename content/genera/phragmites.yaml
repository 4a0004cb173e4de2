scientific_name: Phragmites
family: Poaceae
common_names:
  de: Schilfrohre
  en: Reeds
intro:
  de: >-
    Wenige, sehr hochwüchsige Arten bilden auf fast allen Kontinenten ausgedehnte Röhrichte. Luftkanäle
    leiten Sauerstoff bis in die Rhizome im Schlamm. Der Name kommt vom griechischen Wort für
    Zaun.
  en: >-
    A few very tall species form extensive reed beds on almost every continent. Air channels conduct
    oxygen down to the rhizomes in the mud. The name comes from the Greek word for fence.
features:
  - organ: leaf
    de: Breite Blätter mit Haarkranz am Spreitengrund
    en: Broad leaves with a ring of hairs at the blade base
  - organ: flower
    de: Mehrblütige Ährchen mit lang behaarter Achse
    en: Several-flowered spikelets with a long-haired axis
