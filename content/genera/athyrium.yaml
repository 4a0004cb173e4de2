scientific_name: Athyrium
family: Athyriaceae
common_names:
  de: Frauenfarn
  en: Lady-ferns
intro:
  de: >-
    Sommergrüne Trichterfarne mit fein zerteiltem, weichem Laub. In Mitteleuropa wachsen zwei
    Arten: eine verbreitet in feuchten Wäldern, die andere mit rundlichen Sori in Hochstaudenfluren
    nahe der Waldgrenze.
  en: >-
    Deciduous shuttlecock ferns with soft, finely cut foliage. Two species grow in Central Europe:
    one widespread in damp woods, the other, with rounded sori, in tall-herb stands near the treeline.
features:
  - organ: fruit
    de: Sori meist länglich oder hakenförmig
    en: Sori mostly oblong or hooked
  - organ: stem
    de: Wedelstiel mit zwei bandförmigen Leitbündeln
    en: Stalk with two strap-shaped vascular bundles
