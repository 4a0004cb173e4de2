scientific_name: Solanaceae
synonyms: []
common_names:
  de: Nachtschattengewächse
  en: Nightshade family
intro:
  de: >-
    Die Familie hat ihren Schwerpunkt in Süd- und Mittelamerika und umfasst Kulturpflanzen wie
    Kartoffel und Tabak ebenso wie Bilsenkraut und Stechapfel. Die wenigen heimischen Arten lieben
    stickstoffreiche Böden und sind durch Alkaloide giftig, einige tödlich. Weil Blatt- und Blütenstiele
    ein Stück mit dem Stängel verwachsen, stehen Blätter oft paarweise und Blüten außerhalb der
    Achseln.
  en: >-
    Centred on South and Central America, the family includes crops such as potato and tobacco
    as well as Henbane and Thorn-apple. The few native species like nitrogen-rich soil and are
    poisonous, some fatally so, owing to alkaloids. Because leaf and flower stalks fuse with the
    stem for some distance, leaves often stand in pairs and flowers away from the axils.
features:
  - organ: leaf
    de: Blätter wechselständig, ohne Nebenblätter, oft unangenehm riechend
    en: Leaves alternate, without stipules, often ill-smelling
  - organ: flower
    de: Blüten radiär, fünfzählig, stern- bis glockenförmig verwachsen
    en: Flowers radial, five-parted, fused into a star or bell
  - organ: flower
    de: Fünf Staubblätter, oft kegelig zusammenneigend
    en: Five stamens, often meeting in a cone
  - organ: fruit
    de: Vielsamige Beere oder Kapsel mit bleibendem Kelch
    en: Many-seeded berry or capsule with a persistent calyx
