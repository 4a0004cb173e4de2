scientific_name: Rhamnus
family: Rhamnaceae
common_names:
  de: Kreuzdorn
  en: Buckthorns
intro:
  de: >-
    Die Gattung umfasst bei uns dornige Heckensträucher und dornenlose Gebirgsarten bis hin zu
    einem Felsspalier. Alle bevorzugen Kalk, sind meist zweihäusig und tragen giftige schwarze
    Früchte.
  en: >-
    Here the genus includes thorny hedge shrubs and thornless mountain species, down to a rock-hugging
    espalier. All prefer lime, are mostly dioecious and carry poisonous black fruits.
features:
  - organ: stem
    de: Winterknospen mit Schuppen
    en: Winter buds with scales
  - organ: flower
    de: Blüten meist vierzählig und eingeschlechtig, Griffel gespalten
    en: Flowers mostly four-parted and unisexual, style cleft
