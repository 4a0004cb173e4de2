scientific_name: Knautia
family: Caprifoliaceae
common_names:
  de: Witwenblumen
  en: Field scabiouses
intro:
  de: >-
    Wiesen- und Saumstauden mit flachen, lila Köpfchen, benannt nach den Botanikerbrüdern Knaut
    aus Halle. Die Arten sind veränderlich und kreuzen sich. Ihre Früchte tragen einen Ölkörper,
    der Ameisen anlockt.
  en: >-
    Perennials of meadows and wood margins with flat, lilac heads, named after the Knaut brothers,
    botanists of Halle. The species are variable and interbreed. Their fruits carry an oil body
    that attracts ants.
features:
  - organ: flower
    de: Krone vierzipflig, Köpfchenboden behaart, ohne Spreublätter
    en: Corolla four-lobed, receptacle hairy, without scales
  - organ: fruit
    de: Kelch mit acht oder mehr hellen Borsten
    en: Calyx with eight or more pale bristles
