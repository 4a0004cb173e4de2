scientific_name: Oenothera
family: Onagraceae
common_names:
  de: Nachtkerze
  en: Evening-primroses
intro:
  de: >-
    Die aus Amerika stammenden Zweijährigen wachsen auf Sand und Schotter. Wegen ihrer ringförmig
    verketteten Chromosomen bleiben Bastarde erbfest, sodass in Europa zahlreiche neue, schwer
    unterscheidbare Kleinarten entstanden sind.
  en: >-
    These biennials of American origin grow on sand and gravel. Because their chromosomes link
    up in rings, hybrids breed true, and numerous new microspecies, hard to tell apart, have arisen
    in Europe.
features:
  - organ: flower
    de: Blüten groß, gelb, mit langer Blütenröhre
    en: Flowers large, yellow, with a long flower tube
  - organ: fruit
    de: Samen ohne Haarschopf
    en: Seeds without a tuft of hairs
