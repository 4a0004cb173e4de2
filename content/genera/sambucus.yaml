scientific_name: Sambucus
family: Adoxaceae
common_names:
  de: Holunder
  en: Elders
intro:
  de: >-
    Raschwüchsige, stickstoffliebende Sträucher und Stauden mit dickem, weichem Mark. In Mitteleuropa
    wachsen drei Arten: der Schwarze, der Rote und der krautige Zwerg-Holunder. Alle enthalten
    zumindest in rohem Zustand Giftstoffe.
  en: >-
    Fast-growing, nitrogen-loving shrubs and perennials with thick, soft pith. Three species grow
    in Central Europe: Elder, Red-berried Elder and the herbaceous Dwarf Elder. All contain toxins,
    at least in the raw state.
features:
  - organ: leaf
    de: Blätter gegenständig, unpaarig gefiedert
    en: Leaves opposite, pinnate with an end leaflet
  - organ: fruit
    de: Beerenartige Steinfrucht mit meist drei Kernen
    en: Berry-like drupe, usually with three stones
