scientific_name: Alchemilla
family: Rosaceae
common_names:
  de: Frauenmantel
  en: Lady's-mantles
intro:
  de: >-
    Die Stauden der Wiesen und Gebirge bilden ihre Samen fast immer ohne Befruchtung, sodass allein
    in den Alpen weit über hundert Kleinarten vorkommen. Das gefaltete Blatt wurde mit dem Mantel
    Marias verglichen.
  en: >-
    These perennials of meadows and mountains nearly always set seed without fertilisation, so
    the Alps alone hold well over a hundred microspecies. The pleated leaf was likened to the
    cloak of the Virgin Mary.
features:
  - organ: flower
    de: Blüten klein, gelbgrün, vierzählig, kronlos, mit Außenkelch
    en: Flowers small, yellow-green, four-parted, petalless, with an epicalyx
  - organ: leaf
    de: Blätter rundlich, handförmig gelappt bis gefingert
    en: Leaves roundish, palmately lobed to digitate
