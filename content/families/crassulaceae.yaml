scientific_name: Crassulaceae
synonyms: []
common_names:
  de: Dickblattgewächse
  en: Stonecrop family
intro:
  de: >-
    Die etwa 1400 Arten speichern Wasser in ihren Blättern und sind in Südafrika und Mexiko besonders
    vielfältig. Viele nehmen Kohlendioxid nachts auf und halten tagsüber die Spaltöffnungen geschlossen;
    dieser Säurestoffwechsel ist nach der Familie benannt. Bei uns besiedeln sie Felsen, Mauern
    und Kies, wo andere Pflanzen verdorren.
  en: >-
    The 1,400 or so species store water in their leaves and are especially diverse in South Africa
    and Mexico. Many take up carbon dioxide at night and keep their stomata shut by day, an acid
    metabolism named after the family. Here they colonise rocks, walls and gravel where other
    plants shrivel.
features:
  - organ: leaf
    de: Blätter dickfleischig, ungeteilt, ohne Nebenblätter
    en: Leaves thick and fleshy, simple, without stipules
  - organ: flower
    de: Blüten sternförmig, meist doppelt so viele Staub- wie Kronblätter
    en: Flowers starry, usually twice as many stamens as petals
  - organ: fruit
    de: So viele fast freie Bälge wie Kronblätter
    en: As many almost free follicles as petals
