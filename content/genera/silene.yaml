scientific_name: Silene
family: Caryophyllaceae
common_names:
  de: Leimkraut, Lichtnelke
  en: Campions and catchflies
intro:
  de: >-
    Die größte Gattung der Familie reicht von Alpenpolstern bis zu hohen Wiesenstauden; manche
    haben klebrige Stängel. Lychnis und Atocion werden je nach Florenwerk einbezogen oder als
    eigene Gattungen geführt.
  en: >-
    The largest genus of the family ranges from alpine cushions to tall meadow perennials, some
    with sticky stems. Depending on the flora, Lychnis and Atocion are included or kept as separate
    genera.
features:
  - organ: flower
    de: Kelch verwachsen, ohne Außenkelch, mit zehn oder mehr Nerven
    en: Calyx fused, without epicalyx, with ten or more veins
  - organ: flower
    de: Drei oder fünf Griffel, oft mit Nebenkrone
    en: Three or five styles, often with coronal scales
