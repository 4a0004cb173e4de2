scientific_name: Adoxa
family: Adoxaceae
common_names:
  de: Moschuskraut
  en: Moschatels
intro:
  de: >-
    Zarte Frühblüher feuchter Laubwälder mit einer rund um die Nordhalbkugel verbreiteten Art.
    Lange galt die Gattung als völlig isoliert, bis sich Holunder und Schneeball als ihre nahen
    Verwandten erwiesen.
  en: >-
    Delicate spring flowers of moist broadleaved woods, with one species distributed right round
    the northern hemisphere. The genus was long thought wholly isolated, until the elders and
    viburnums proved to be its close relatives.
features:
  - organ: habit
    de: Kleines, früh einziehendes Kraut
    en: Small herb that dies down early
  - organ: flower
    de: Meist fünf grünliche Blüten in würfeligem Köpfchen
    en: Usually five greenish flowers in a cube-shaped head
