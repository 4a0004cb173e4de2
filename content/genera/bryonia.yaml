scientific_name: Bryonia
family: Cucurbitaceae
common_names:
  de: Zaunrübe
  en: Bryonies
intro:
  de: >-
    Giftige Rankenkletterer mit großer Speicherwurzel, die jedes Jahr neu über Hecken und Zäune
    wachsen. Von den zwei mitteleuropäischen Arten ist eine zweihäusig und rotfrüchtig, die andere
    einhäusig und schwarzfrüchtig.
  en: >-
    Poisonous tendril climbers with a large storage root, scrambling afresh over hedges and fences
    each year. Of the two Central European species, one is dioecious and red-fruited, the other
    monoecious and black-fruited.
features:
  - organ: habit
    de: Ausdauernd, mit einfachen Ranken
    en: Perennial, with unbranched tendrils
  - organ: fruit
    de: Kleine, glatte, kugelige Beere
    en: Small, smooth, globose berry
