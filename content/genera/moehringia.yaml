scientific_name: Moehringia
family: Caryophyllaceae
common_names:
  de: Nabelmiere
  en: Moehringias
intro:
  de: >-
    Zarte Kräuter der Wälder, schattigen Felsen und Schutthalden, benannt nach dem Arzt Paul Möhring
    aus Jever. Von den Sandkräutern trennt sie vor allem das Samenanhängsel, das Ameisen anlockt.
  en: >-
    Delicate herbs of woods, shady rocks and screes, named after the physician Paul Möhring of
    Jever. What chiefly separates them from Arenaria is the seed appendage that attracts ants.
features:
  - organ: fruit
    de: Glänzende Samen mit weißem Anhängsel
    en: Glossy seeds with a white appendage
  - organ: flower
    de: Vier oder fünf ungeteilte weiße Kronblätter
    en: Four or five undivided white petals
