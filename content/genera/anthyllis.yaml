scientific_name: Anthyllis
family: Fabaceae
common_names:
  de: Wundklee
  en: Kidney vetches
intro:
  de: >-
    Die vor allem mediterrane Gattung umfasst Kräuter und Kleinsträucher trockener Kalkböden.
    Bei uns wächst fast nur eine einzige, in viele Unterarten gegliederte Art, deren wollige Köpfe
    schon von Weitem auffallen.
  en: >-
    This mainly Mediterranean genus comprises herbs and small shrubs of dry limestone soils. Here
    it is represented almost solely by one species with many subspecies, whose woolly heads catch
    the eye from afar.
features:
  - organ: flower
    de: Köpfe von fingerförmigen Hochblättern umgeben
    en: Heads surrounded by finger-like bracts
  - organ: fruit
    de: Kleine Hülse im zottigen Kelch verborgen
    en: Small pod hidden in the shaggy calyx
