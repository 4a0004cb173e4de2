scientific_name: Avenella
family: Poaceae
common_names:
  de: Drahtschmielen
  en: Wavy hair-grasses
intro:
  de: >-
    Die Gattung umfasst im Wesentlichen eine weit verbreitete Art saurer Wälder und Heiden. Viele
    Floren führen sie unter Deschampsia, von der sie durch fadenförmige Blätter und vorragende
    Grannen abweicht.
  en: >-
    The genus consists essentially of one widespread species of acid woods and heaths. Many floras
    include it in Deschampsia, from which it differs in its thread-like leaves and protruding
    awns.
features:
  - organ: leaf
    de: Blätter fadenförmig und glatt
    en: Leaves thread-like and smooth
  - organ: flower
    de: Zweiblütige Ährchen mit geknieten Grannen an welligen Ästen
    en: Two-flowered spikelets with bent awns on wavy branches
