scientific_name: Arctostaphylos
family: Ericaceae
common_names:
  de: Bärentrauben
  en: Bearberries
intro:
  de: >-
    Die meisten Arten sind rotrindige Sträucher Kaliforniens. In den Alpen kriechen zwei am Boden:
    eine immergrüne mit roten Früchten und die sommergrüne Alpen-Bärentraube mit schwarzen Früchten
    und flammend rotem Herbstlaub.
  en: >-
    Most species are red-barked shrubs of California. In the Alps two creep over the ground: an
    evergreen one with red fruits, and the deciduous Alpine Bearberry with black fruits and flaming
    red autumn foliage.
features:
  - organ: flower
    de: Blüten krugförmig, fünfzähnig, Fruchtknoten oberständig
    en: Flowers urn-shaped, five-toothed, ovary superior
  - organ: fruit
    de: Steinfrucht mit mehreren Kernen, ohne Kelchkrönchen
    en: Drupe with several stones, not crowned by the calyx
