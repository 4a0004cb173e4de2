scientific_name: Typhaceae
synonyms: []
common_names:
  de: Rohrkolbengewächse
  en: Bulrush family
intro:
  de: >-
    Die Familie besteht aus nur zwei Gattungen windblütiger Sumpf- und Wasserpflanzen, den Rohrkolben
    und den früher als Sparganiaceae abgetrennten Igelkolben. Mit kriechenden Rhizomen bilden
    sie dichte Bestände und fördern die Verlandung. Luftkammern in den Blättern versorgen die
    Wurzeln im sauerstoffarmen Schlamm.
  en: >-
    The family consists of just two genera of wind-pollinated marsh and water plants, the bulrushes
    and the bur-reeds, the latter formerly separated as Sparganiaceae. Their creeping rhizomes
    form dense stands and hasten the silting-up of open water. Air chambers in the leaves supply
    the roots in the oxygen-poor mud.
features:
  - organ: flower
    de: Winzige Blüten in dichten Walzen oder Kugeln
    en: Tiny flowers in dense cylinders or globes
  - organ: flower
    de: Einhäusig, männliche Blüten über den weiblichen
    en: Monoecious, male flowers above the female
  - organ: leaf
    de: Blätter bandförmig, schwammig, zweizeilig
    en: Leaves strap-shaped, spongy, in two ranks
  - organ: habitat
    de: Ufer und flaches Wasser
    en: Shores and shallow water
