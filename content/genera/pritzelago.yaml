scientific_name: Pritzelago
family: Brassicaceae
common_names:
  de: Gämskresse
  en: Chamois cresses
intro:
  de: >-
    Zwergstauden des Hochgebirgsschutts, benannt nach dem Botaniker und Bibliografen Georg August
    Pritzel. Die einzige Art hat je eine Unterart auf Kalk und Silikat und wird heute meist zu
    Hornungia gestellt.
  en: >-
    Dwarf perennials of high mountain scree, named after the botanist and bibliographer Georg
    August Pritzel. The single species has one subspecies on limestone and one on siliceous rock,
    and is now usually placed in Hornungia.
features:
  - organ: leaf
    de: Blätter gefiedert, nur in grundständiger Rosette
    en: Leaves pinnate, only in a basal rosette
  - organ: fruit
    de: Ungeflügeltes Schötchen mit ein bis zwei Samen je Fach
    en: Unwinged fruit with one or two seeds per cell
