scientific_name: Lepidium
family: Brassicaceae
common_names:
  de: Kresse
  en: Pepperworts
intro:
  de: >-
    Weltweit verbreitete Gattung kleinblütiger Ruderal- und Salzpflanzen, zu der auch die Gartenkresse
    zählt. Der Name bedeutet «Schüppchen» und meint die Früchte. Die Pfeilkresse wurde lange als
    Cardaria abgetrennt.
  en: >-
    A worldwide genus of small-flowered plants of waste and salty ground, including Garden Cress.
    The name means 'little scale' and refers to the fruits. Hoary Cress was long separated as
    Cardaria.
features:
  - organ: fruit
    de: Schötchen mit nur einem Samen je Fach
    en: Short fruit with only one seed in each cell
  - organ: flower
    de: Blüten sehr klein, meist weiß, in reichen Trauben
    en: Flowers very small, mostly white, in many-flowered racemes
