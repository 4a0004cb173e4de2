scientific_name: Pedicularis
family: Orobanchaceae
common_names:
  de: Läusekräuter
  en: Louseworts
intro:
  de: >-
    Mehrere hundert Arten dieser Halbschmarotzer wachsen in den Gebirgen Asiens, gut zwanzig in
    den Alpen, wenige in Mooren des Tieflands. Sie sind giftig und auf Hummeln angewiesen. Blütenfarbe
    und Schnabel der Oberlippe trennen die Arten.
  en: >-
    Several hundred species of these hemiparasites grow in the mountains of Asia, some twenty
    in the Alps and a few in lowland mires. They are poisonous and depend on bumblebees. Flower
    colour and the beak of the upper lip separate the species.
features:
  - organ: leaf
    de: Blätter farnartig fiederteilig
    en: Leaves pinnately cut like a fern
  - organ: flower
    de: Oberlippe helmförmig, seitlich flach, oft geschnäbelt
    en: Upper lip hooded, flattened sideways, often beaked
