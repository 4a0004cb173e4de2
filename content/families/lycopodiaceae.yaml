scientific_name: Lycopodiaceae
synonyms: []
common_names:
  de: Bärlappgewächse
  en: Clubmoss family
intro:
  de: >-
    Ihre Entwicklungslinie trennte sich vor etwa 400 Millionen Jahren von allen übrigen Gefäßpflanzen.
    Die rund 400 Arten sehen wie große Moose aus, besitzen aber Wurzeln und Leitgewebe. Ihre Vorkeime
    leben meist jahrelang unterirdisch von Pilzen. Die heimischen Vertreter wachsen langsam und
    brauchen saure, nährstoffarme Böden.
  en: >-
    Their lineage parted from all other vascular plants about 400 million years ago. The 400 or
    so species look like large mosses but possess roots and conducting tissue. Their prothalli
    mostly live underground for years, fed by fungi. The native members grow slowly and need acid,
    nutrient-poor soil.
features:
  - organ: habit
    de: Immergrüne, derbe, gabelig verzweigte Sprosse
    en: Evergreen, tough, forking shoots
  - organ: leaf
    de: Blätter dicht stehend, nadel- oder schuppenförmig, einnervig
    en: Leaves crowded, needle- or scale-like, one-veined
  - organ: fruit
    de: Sporangien einzeln am Blattgrund, alle Sporen gleich
    en: Sporangia single at the leaf base, all spores alike
