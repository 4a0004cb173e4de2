id: 101
scientific_name: Botrychium lunaria
author: (L.) Sw.
synonyms: []
common_names:
  de: Mond-Rautenfarn
  de_ch: Echte Mondraute
  en: Moonwort
levels: [L3]
height_cm: [5, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blatt einfach gefiedert mit halbmondförmigen Fiedern
    en: Leaf once pinnate with half-moon-shaped pinnae
  - organ: fruit
    de: Kugelige Sporenkapseln in eigener, gestielter Rispe
    en: Globular spore cases in a separate, stalked panicle
morphology:
  de: >-
    Jedes Jahr erscheint nur ein einziges, kahles und etwas fleischiges Blatt, das sich in zwei
    Teile gabelt. Der unfruchtbare, gelbgrüne Teil sitzt etwa in der Pflanzenmitte und hat drei
    bis neun Paare fächer- bis halbmondförmiger Fiedern. Der lang gestielte fruchtbare Teil überragt
    ihn mit einer Rispe gelbbrauner Sporangien.
  en: >-
    Each year just one hairless, slightly fleshy leaf appears, forking into two parts. The sterile,
    yellow-green part sits about halfway up the plant and has three to nine pairs of fan- to crescent-shaped
    pinnae. The long-stalked fertile part overtops it with a panicle of yellow-brown sporangia.
facts:
  de: >-
    Alchemisten schrieben dem Kraut Zauberkräfte zu. In mageren Bergweiden wird es leicht übersehen
    und kann, von Wurzelpilzen ernährt, ganze Jahre unter der Erde bleiben. Düngung erträgt es
    nicht.
  en: >-
    Alchemists credited the plant with magical powers. It is easily overlooked in poor mountain
    pastures and, fed by root fungi, can stay underground for whole years. It does not tolerate
    fertiliser.
traits:
  plant_group: [fern]
  growth_form: [upright]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [once_pinnate]
  frond_outline: [lanceolate]
  stalk_scales: [sparse]
  sori: [separate_part]
  habitat: [alpine_grassland, dry_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
