scientific_name: Juniperus
family: Cupressaceae
common_names:
  de: Wacholder
  en: Junipers
intro:
  de: >-
    Wacholder sind lichtbedürftige, langsam wachsende, meist zweihäusige Gehölze trockener oder
    kalter Standorte. Ihre Zapfenschuppen verwachsen zu einer fleischigen Kugel, die Vögel anlockt.
    Vor allem die schuppenblättrigen Arten, auch die der Gärten, sind giftig.
  en: >-
    Junipers are light-demanding, slow-growing, mostly dioecious woody plants of dry or cold places.
    Their cone scales fuse into a fleshy ball that attracts birds. The scale-leaved species in
    particular, including garden ones, are poisonous.
features:
  - organ: fruit
    de: Fleischige, geschlossen bleibende Beerenzapfen
    en: Fleshy, berry-like cones that stay closed
  - organ: leaf
    de: Nadeln in Dreierquirlen oder gegenständige Schuppen
    en: Needles in whorls of three, or opposite scales
