scientific_name: Jasione
family: Campanulaceae
common_names:
  de: Sandglöckchen
  en: Sheep's-bits
intro:
  de: >-
    Eine kleine, vor allem südwesteuropäische Gattung kalkmeidender Kräuter. Ihre Köpfchen ahmen
    Skabiosen oder Korbblütler nach. Im Unterschied zu den Teufelskrallen sind die Einzelblüten
    kurz gestielt und als Knospe gerade.
  en: >-
    A small, mainly south-west European genus of lime-avoiding herbs. Their heads mimic scabiouses
    or composites. Unlike those of the rampions, the individual flowers are short-stalked and
    straight in bud.
features:
  - organ: flower
    de: Blaue Köpfchen, Krone vom Grund an in Streifen geteilt
    en: Blue heads, corolla split into strips from the base
  - organ: flower
    de: Staubbeutel am Grund verbunden, Narbe keulig
    en: Anthers joined at the base, stigma club-shaped
