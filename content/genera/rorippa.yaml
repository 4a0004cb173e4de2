scientific_name: Rorippa
family: Brassicaceae
common_names:
  de: Sumpfkresse
  en: Yellow-cresses
intro:
  de: >-
    Gelb blühende Pioniere der Ufer und zeitweise überschwemmten Böden. Die Arten bastardieren
    oft; zur Bestimmung vergleicht man die Krone mit dem Kelch und die Frucht mit ihrem Stiel.
  en: >-
    Yellow-flowered pioneers of banks and periodically flooded ground. The species often hybridise;
    to identify them, compare the petals with the sepals and the fruit with its stalk.
features:
  - organ: fruit
    de: Frucht kurz, stielrund, Klappen ohne deutlichen Mittelnerv
    en: Fruit short, round in section, valves without a clear midrib
  - organ: flower
    de: Blüten klein, gelb, Kelch abstehend
    en: Flowers small, yellow, sepals spreading
