scientific_name: Potamogetonaceae
synonyms: []
common_names:
  de: Laichkrautgewächse
  en: Pondweed family
intro:
  de: >-
    Die rund hundert Arten leben weltweit im Süß- und Brackwasser und bilden dort Unterwasserwiesen,
    die Fischen, Schnecken und Wasservögeln Deckung und Nahrung geben. Die meisten heben nur ihre
    windbestäubten Ähren über die Oberfläche. Viele überwintern mit besonderen Knospen; Arten
    klarer, nährstoffarmer Gewässer sind selten geworden.
  en: >-
    The hundred or so species live in fresh and brackish water worldwide, forming underwater meadows
    that give cover and food to fish, snails and waterfowl. Most lift only their wind-pollinated
    spikes above the surface. Many overwinter as special buds; the species of clear, nutrient-poor
    water have become rare.
features:
  - organ: habit
    de: Wurzelnde Wasserpflanzen mit Tauch- oder Schwimmblättern
    en: Rooted water plants with submerged or floating leaves
  - organ: flower
    de: Unscheinbare, vierzählige Blüten in Ähren
    en: Inconspicuous four-parted flowers in spikes
  - organ: leaf
    de: Blätter ungeteilt, längsnervig, mit häutiger Scheide
    en: Leaves undivided, veined lengthways, with a papery sheath
  - organ: fruit
    de: Meist vier freie Früchtchen je Blüte
    en: Usually four separate fruitlets per flower
