scientific_name: Genista
family: Fabaceae
common_names:
  de: Ginster
  en: Greenweeds
intro:
  de: >-
    Ginster sind niedrige, gelb blühende, teils dornige Sträucher der Heiden, Magerrasen und lichten
    Wälder. Ihre nektarlosen Blüten öffnen sich beim ersten Insektenbesuch ruckartig. Alle Arten
    enthalten giftige Alkaloide.
  en: >-
    Greenweeds are low, yellow-flowered, sometimes thorny shrubs of heaths, poor grassland and
    open woods. Their nectarless flowers snap open at the first insect visit. All the species
    contain poisonous alkaloids.
features:
  - organ: leaf
    de: Blätter fast immer ungeteilt und ganzrandig
    en: Leaves nearly always undivided and entire
  - organ: flower
    de: Blüten gelb, Oberlippe des Kelchs tief zweispaltig
    en: Flowers yellow, upper lip of the calyx deeply cleft
