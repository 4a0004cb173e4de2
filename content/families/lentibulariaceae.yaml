scientific_name: Lentibulariaceae
synonyms: []
common_names:
  de: Wasserschlauchgewächse
  en: Bladderwort family
intro:
  de: >-
    Die artenreichste Familie fleischfressender Pflanzen ist bei uns mit zwei sehr verschiedenen
    Gattungen vertreten. Fettkräuter leimen ihre Beute auf Rosettenblättern fest, die wurzellosen
    Wasserschläuche saugen unter Wasser Kleinkrebse in Fangblasen. Beide gewinnen so Stickstoff
    und Phosphor an nährstoffarmen, nassen Standorten und gehen durch Entwässerung und Düngung
    zurück. Erst die Blüten zeigen ihre Verwandtschaft.
  en: >-
    The largest family of carnivorous plants is represented here by two very different genera.
    Butterworts glue their prey to rosette leaves, while the rootless bladderworts suck tiny crustaceans
    into underwater traps. Both gain nitrogen and phosphorus this way in wet, nutrient-poor places,
    and both decline with drainage and fertiliser. Only the flowers reveal their kinship.
features:
  - organ: leaf
    de: Blätter mit klebriger Oberfläche oder mit Fangblasen
    en: Leaves with a sticky surface or with bladder traps
  - organ: flower
    de: Blüten zweilippig, gespornt, mit zwei Staubblättern
    en: Flowers two-lipped, spurred, with two stamens
  - organ: habitat
    de: Moore, Quellfluren und stehende Gewässer
    en: Mires, flushes and still water
