scientific_name: Droseraceae
synonyms: []
common_names:
  de: Sonnentaugewächse
  en: Sundew family
intro:
  de: >-
    Alle der über 200 Arten fangen Tiere und gewinnen daraus Stickstoff und Phosphor. Der Sonnentau,
    besonders artenreich in Australien, arbeitet mit Klebfallen, Venusfliegenfalle und Wasserfalle
    mit Klappfallen. Sie brauchen viel Licht und können sich nur auf nassen, sehr nährstoffarmen
    Standorten gegen andere Pflanzen behaupten.
  en: >-
    All of the more than 200 species catch animals and obtain nitrogen and phosphorus from them.
    Sundews, especially diverse in Australia, use sticky traps, while the Venus Flytrap and the
    Waterwheel Plant use snap traps. They need plenty of light and can hold their own only on
    wet, very infertile sites.
features:
  - organ: leaf
    de: Fangblätter mit gestielten Klebdrüsen, jung eingerollt
    en: Trap leaves with stalked sticky glands, coiled when young
  - organ: flower
    de: Blüten radiär, fünfzählig, ungespornt, in Wickeln
    en: Flowers radial, five-parted, unspurred, in coiled cymes
  - organ: habitat
    de: Kleine Rosetten in nassen Mooren
    en: Small rosettes in wet bogs
