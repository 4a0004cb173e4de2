scientific_name: Clinopodium
family: Lamiaceae
common_names:
  de: Wirbeldost
  en: Wild basils
intro:
  de: >-
    Im engen Sinn gehört bei uns nur eine Art sonniger Säume hierher. Nach DNA-Vergleichen wird
    die Gattung heute oft weit gefasst und schließt dann auch die Bergminzen (Calamintha) und
    Steinquendel (Acinos) ein.
  en: >-
    In the narrow sense, just one local species of sunny wood margins belongs here. Following
    DNA studies the genus is now often defined broadly, taking in the calamints (Calamintha) and
    basil thymes (Acinos) as well.
features:
  - organ: flower
    de: Dichte, vielblütige Quirle mit langen, bewimperten Vorblättern
    en: Dense, many-flowered whorls with long, fringed bracteoles
  - organ: flower
    de: Kelch zweilippig, Röhre gekrümmt; Oberlippe der Krone flach
    en: Calyx two-lipped with a curved tube; upper corolla lip flat
