scientific_name: Brachypodium
family: Poaceae
common_names:
  de: Zwenken
  en: False bromes
intro:
  de: >-
    Gräser der Magerrasen und Wälder, deren Blütenstand zwischen Ähre und Rispe vermittelt. Der
    Name bedeutet Kurzfuß: Jedes der langen Ährchen sitzt auf einem Stielchen von nur ein bis
    zwei Millimetern.
  en: >-
    Grasses of poor grassland and woods whose inflorescence is halfway between a spike and a panicle.
    The name means short foot, for each of the long spikelets sits on a stalk of only one or two
    millimetres.
features:
  - organ: flower
    de: Sehr kurz gestielte Ährchen in zweizeiliger Traube
    en: Very short-stalked spikelets in a two-rowed raceme
  - organ: flower
    de: Ährchen lang, fast stielrund, an der Spitze begrannt
    en: Spikelets long, almost cylindrical, awned at the tip
