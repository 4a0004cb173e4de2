scientific_name: Calystegia
family: Convolvulaceae
common_names:
  de: Zaunwinden
  en: Hedge bindweeds
intro:
  de: >-
    Zaunwinden sind großblütige Rhizomstauden der Ufer, Hecken und Küstendünen. Neben der heimischen
    weißen Art verwildern rosa blühende Gartensippen. Weil sie stammesgeschichtlich innerhalb
    von Convolvulus stehen, vereinen manche Floren beide Gattungen.
  en: >-
    These are large-flowered, rhizomatous perennials of banks, hedges and coastal dunes. Pink
    garden forms run wild alongside the native white species. Because they evolved from within
    Convolvulus, some floras unite the two genera.
features:
  - organ: flower
    de: Kelch von zwei breiten Vorblättern verdeckt
    en: Calyx hidden by two broad bracteoles
  - organ: flower
    de: Narbenlappen kurz und oval
    en: Stigma lobes short and oval
