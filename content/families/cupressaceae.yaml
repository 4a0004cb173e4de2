scientific_name: Cupressaceae
synonyms: []
common_names:
  de: Zypressengewächse
  en: Cypress family
intro:
  de: >-
    Diese Nadelgehölze kommen auf allen bewohnten Kontinenten vor und stellen mit den Mammutbäumen,
    früher als Taxodiaceae abgetrennt, die höchsten Bäume der Erde. In Mitteleuropa ist nur die
    Gattung Juniperus heimisch; Lebensbäume und Scheinzypressen stehen häufig in Gärten und auf
    Friedhöfen. Viele Arten enthalten stark riechende, giftige und hautreizende ätherische Öle.
  en: >-
    These conifers occur on every inhabited continent and include the world's tallest trees, the
    redwoods, once separated as Taxodiaceae. Only the genus Juniperus is native to Central Europe,
    though thujas and false cypresses are common in gardens and cemeteries. Many species contain
    strong-smelling essential oils that are poisonous and irritate the skin.
features:
  - organ: leaf
    de: Schuppen oder Nadeln, gegenständig oder zu dritt quirlig
    en: Scales or needles, opposite or in whorls of three
  - organ: fruit
    de: Kleine Zapfen aus wenigen Schuppen, teils beerenartig
    en: Small cones of few scales, sometimes berry-like
  - organ: habit
    de: Immergrüne, stark riechende Gehölze mit faseriger Rinde
    en: Evergreen, strong-smelling woody plants with fibrous bark
