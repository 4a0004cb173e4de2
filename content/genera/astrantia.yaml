scientific_name: Astrantia
family: Apiaceae
common_names:
  de: Sterndolden
  en: Astrantias
intro:
  de: >-
    Etwa zehn Bergstauden Europas und des Kaukasus. Mit Sanikel und Mannstreu gehören sie zu einer
    Unterfamilie, der die typische Doppeldolde fehlt. In den Alpen wächst eine große Art auf Kalk
    und eine kleine auf Silikat.
  en: >-
    About ten mountain perennials of Europe and the Caucasus. With sanicles and eryngos they belong
    to a subfamily that lacks the typical compound umbel. The Alps have a large species on limestone
    and a small one on siliceous rock.
features:
  - organ: flower
    de: Einfache Dolden mit kronblattartig gefärbter Hülle
    en: Simple umbels with petal-like, coloured bracts
  - organ: leaf
    de: Blätter handförmig geteilt
    en: Leaves palmately divided
