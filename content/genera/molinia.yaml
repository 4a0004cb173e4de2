scientific_name: Molinia
family: Poaceae
common_names:
  de: Pfeifengräser
  en: Purple moor-grasses
intro:
  de: >-
    Spät austreibende und spät blühende Horstgräser wechselfeuchter, nährstoffarmer Böden. Bei
    uns wachsen zwei nah verwandte Arten, von denen das Rohr-Pfeifengras über zwei Meter hoch
    werden kann.
  en: >-
    Tussock grasses of seasonally wet, nutrient-poor soils that shoot and flower late. Two closely
    related species grow here, the taller of which, Molinia arundinacea, can exceed two metres.
features:
  - organ: stem
    de: Knoten nur am verdickten Halmgrund
    en: Nodes only at the swollen culm base
  - organ: leaf
    de: Haarreihe anstelle des Blatthäutchens
    en: A row of hairs in place of the ligule
