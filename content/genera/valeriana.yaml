scientific_name: Valeriana
family: Caprifoliaceae
common_names:
  de: Baldriane
  en: Valerians
intro:
  de: >-
    Stauden nasser Wiesen, Felsen und Schutthalden, deren Wurzelstöcke beim Trocknen durchdringend
    riechen. Besonders viele Arten leben in den Anden. Früher bildeten sie mit dem Feldsalat die
    Familie der Baldriangewächse.
  en: >-
    Perennials of wet meadows, rocks and screes whose rootstocks smell penetrating as they dry.
    The Andes are especially rich in species. Together with the cornsalads they once formed the
    family Valerianaceae.
features:
  - organ: flower
    de: Kleine fünfzipflige Trichterblüten mit drei Staubblättern
    en: Small five-lobed funnels with three stamens
  - organ: fruit
    de: Früchte mit federigem Haarkranz
    en: Fruits with a feathery tuft
  - organ: leaf
    de: Blätter gegenständig, ungeteilt bis gefiedert
    en: Leaves opposite, undivided to pinnate
