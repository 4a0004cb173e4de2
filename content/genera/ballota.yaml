scientific_name: Ballota
family: Lamiaceae
common_names:
  de: Schwarznesseln
  en: Black horehounds
intro:
  de: >-
    Die Gattung ist im Mittelmeergebiet und in Westasien zu Hause. Nach Mitteleuropa gelangte
    als Siedlungsbegleiter nur eine Art, die einer Taubnessel ähnelt, aber stärker verzweigt ist
    und erst im Hochsommer blüht.
  en: >-
    The genus is at home around the Mediterranean and in western Asia. Only one species followed
    settlers into Central Europe; it resembles a dead-nettle but is more branched and does not
    flower until summer.
features:
  - organ: flower
    de: Kelch trichterförmig, gefaltet, mit zehn hervortretenden Nerven
    en: Calyx funnel-shaped, pleated, with ten prominent veins
  - organ: flower
    de: Blütenbüschel kurz gestielt, mit pfriemlichen Vorblättern
    en: Flower clusters short-stalked, with awl-shaped bracteoles
