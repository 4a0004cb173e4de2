scientific_name: Acer
family: Sapindaceae
common_names:
  de: Ahorn
  en: Maples
intro:
  de: >-
    Ahorne wachsen als Mischbaumarten in Hang-, Schlucht- und Auenwäldern. Ihre Teilfrüchte sinken
    wie Propeller kreisend zu Boden. Blattrand, Milchsaft im Blattstiel und der Winkel der Fruchtflügel
    trennen die Arten.
  en: >-
    Maples grow mixed with other trees on slopes, in ravines and on floodplains. Their half-fruits
    spin to the ground like propellers. Leaf margin, milky sap in the stalk and the angle of the
    wings separate the species.
features:
  - organ: fruit
    de: Spaltfrucht aus zwei geflügelten Nüsschen
    en: Fruit splitting into two winged nutlets
  - organ: leaf
    de: Blätter gegenständig, meist handförmig gelappt
    en: Leaves opposite, usually palmately lobed
