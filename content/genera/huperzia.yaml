scientific_name: Huperzia
family: Lycopodiaceae
common_names:
  de: Teufelsklaue, Tannenbärlapp
  en: Fir clubmosses
intro:
  de: >-
    Immergrüne, giftige Bärlappe kühler, saurer Standorte, die weder kriechende Hauptsprosse noch
    Ähren bilden. In Mitteleuropa wächst eine Art. Manche Floren stellen die Gattung in eine eigene
    Familie.
  en: >-
    Evergreen, poisonous clubmosses of cool, acid sites that form neither creeping main stems
    nor cones. One species grows in Central Europe. Some floras place the genus in a family of
    its own.
features:
  - organ: habit
    de: Gleichmäßig gegabelte, aufrechte Büschel
    en: Evenly forked, upright tufts
  - organ: fruit
    de: Sporangien in den Achseln normaler Blätter
    en: Sporangia in the axils of ordinary leaves
