scientific_name: Nymphaeaceae
synonyms: []
common_names:
  de: Seerosengewächse
  en: Water-lily family
intro:
  de: >-
    Diese Wasserpflanzen gehören zu den ältesten Linien der Blütenpflanzen und zweigten ab, bevor
    sich Ein- und Zweikeimblättrige trennten. Ursprünglich wirken ihre zahlreichen, ineinander
    übergehenden Blütenorgane. Luftkanäle in den langen Stielen versorgen das Rhizom im sauerstoffarmen
    Schlamm. Bei uns bilden Seerosen und Teichrosen den Schwimmblattgürtel der Seen und Altwasser.
  en: >-
    These aquatics belong to one of the oldest lineages of flowering plants and branched off before
    monocots and eudicots diverged. Their numerous, intergrading floral parts look primitive.
    Air channels in the long stalks supply the rhizome in oxygen-poor mud. Here white and yellow
    water-lilies form the floating-leaf belt of lakes and oxbows.
features:
  - organ: leaf
    de: Große, lang gestielte Schwimmblätter mit herzförmigem Grund
    en: Large, long-stalked floating leaves with a heart-shaped base
  - organ: flower
    de: Große Einzelblüten mit vielen Kron- und Staubblättern
    en: Large solitary flowers with many petals and stamens
  - organ: flower
    de: Narben zu einer strahligen Scheibe vereint
    en: Stigmas united in a rayed disc
  - organ: habit
    de: Dickes Rhizom im Gewässergrund
    en: Thick rhizome in the bed of the water
