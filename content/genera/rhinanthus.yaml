scientific_name: Rhinanthus
family: Orobanchaceae
common_names:
  de: Klappertöpfe
  en: Yellow-rattles
intro:
  de: >-
    Die einjährigen Wiesenpflanzen entziehen Gräsern und Kleearten über die Wurzeln Wasser und
    Nährsalze. Ihr griechischer Name bedeutet Nasenblume, nach dem Zahn der Oberlippe. Dessen
    Länge und die Behaarung des Kelchs sind wichtige Artmerkmale.
  en: >-
    These annual meadow plants draw water and minerals from the roots of grasses and clovers.
    Their Greek name means nose flower, after the tooth on the upper lip. Its length and the hairiness
    of the calyx are important for naming species.
features:
  - organ: flower
    de: Blüten gelb, Kelch aufgeblasen und seitlich abgeflacht
    en: Flowers yellow, calyx inflated and flattened sideways
  - organ: fruit
    de: Scheibenförmige Samen rasseln in der Kapsel
    en: Disc-shaped seeds rattle in the capsule
  - organ: leaf
    de: Blätter gegenständig, sitzend, gesägt
    en: Leaves opposite, sessile, serrate
