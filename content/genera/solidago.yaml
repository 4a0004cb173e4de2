scientific_name: Solidago
family: Asteraceae
common_names:
  de: Goldruten
  en: Goldenrods
intro:
  de: >-
    Über hundert spät blühende Stauden, fast alle aus Nordamerika. In Mitteleuropa ist nur eine
    Art heimisch; zwei als Zier- und Bienenpflanzen eingeführte gehören heute zu den häufigsten
    invasiven Neophyten.
  en: >-
    More than a hundred late-flowering perennials, nearly all North American. Only one is native
    to Central Europe; two brought in as ornamentals and bee plants are now among the commonest
    invasive aliens.
features:
  - organ: flower
    de: Viele kleine gelbe Köpfchen mit Zungen in Rispen
    en: Many small yellow rayed heads in panicles
  - organ: flower
    de: Hüllblätter dachziegelig
    en: Bracts overlapping like tiles
  - organ: leaf
    de: Blätter wechselständig, ungeteilt, meist lanzettlich
    en: Leaves alternate, undivided, mostly lanceolate
