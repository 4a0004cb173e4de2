scientific_name: Primulaceae
synonyms: []
common_names:
  de: Primelgewächse
  en: Primrose family
intro:
  de: >-
    Die heimischen Vertreter sind Kräuter, viele davon Rosetten- und Polsterpflanzen der Alpen,
    andere beblätterte Stauden feuchter Standorte. Gemeinsam ist ihnen ein ungewöhnlicher Blütenbau:
    Die Staubblätter stehen vor den Kronzipfeln statt zwischen ihnen, und die Samen sitzen an
    einer freien Mittelsäule. Gilbweiderich, Gauchheil und Alpenveilchen wurden zeitweise zu den
    Myrsinaceae gestellt, die heute wieder eingeschlossen sind.
  en: >-
    The native members are herbs, many of them rosette and cushion plants of the Alps, others
    leafy perennials of damp places. They share an unusual floral plan: the stamens stand opposite
    the corolla lobes instead of between them, and the seeds sit on a free central column. Loosestrifes,
    pimpernels and cyclamens were for a time moved to Myrsinaceae, which is now included again.
features:
  - organ: flower
    de: Blüten radiär, fünfzählig, Kronblätter verwachsen
    en: Flowers radial, five-parted, petals fused
  - organ: flower
    de: Fünf Staubblätter vor den Kronzipfeln, ein Griffel
    en: Five stamens opposite the corolla lobes, one style
  - organ: leaf
    de: Blätter ungeteilt, in Grundrosette oder gegenständig bis quirlig
    en: Leaves undivided, in a basal rosette or opposite to whorled
  - organ: fruit
    de: Oberständige, einfächerige Kapsel
    en: Superior, one-chambered capsule
