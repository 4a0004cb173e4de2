scientific_name: Laserpitium
family: Apiaceae
common_names:
  de: Laserkräuter
  en: Sermountains
intro:
  de: >-
    Kräftige Stauden sonniger Berghänge, vor allem in den Alpen und in Südeuropa. Ihre Blätter
    sind von Art zu Art sehr verschieden, die geflügelten Früchte dagegen einheitlich. Neuere
    Arbeiten teilen die Gattung auf.
  en: >-
    Robust perennials of sunny mountainsides, chiefly in the Alps and southern Europe. Their leaves
    differ greatly from species to species, whereas the winged fruits are uniform. Recent studies
    split the genus.
features:
  - organ: fruit
    de: Jede Teilfrucht mit vier Längsflügeln
    en: Each half-fruit with four lengthwise wings
  - organ: flower
    de: Große, vielstrahlige Dolden mit Hülle und Hüllchen
    en: Large, many-rayed umbels with bracts and bracteoles
