scientific_name: Cardamine
family: Brassicaceae
common_names:
  de: Schaumkraut, Zahnwurz
  en: Bitter-cresses
intro:
  de: >-
    Große, weltweit verbreitete Gattung meist feuchter oder schattiger Standorte. Die großblütigen
    Zahnwurzen der Buchenwälder, früher Dentaria genannt, gehören ebenfalls hierher. Die Blüten
    sind meist weiß oder lila.
  en: >-
    A large, worldwide genus of mostly damp or shady places. The large-flowered coralroots of
    beechwoods, formerly called Dentaria, also belong here. The flowers are usually white or lilac.
features:
  - organ: fruit
    de: Flache Schote, Klappen rollen sich explosiv auf
    en: Flat pod whose valves coil up explosively
  - organ: leaf
    de: Blätter meist gefiedert oder gefingert
    en: Leaves mostly pinnate or digitate
