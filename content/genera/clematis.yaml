scientific_name: Clematis
family: Ranunculaceae
common_names:
  de: Waldrebe
  en: Clematises
intro:
  de: >-
    Meist verholzende Kletterpflanzen mit rund 300 Arten und zahllosen Gartensorten. Durch Holz
    und gegenständige Blätter sind sie eine doppelte Ausnahme unter den heimischen Hahnenfußgewächsen;
    ihre Blüten zeigen aber den typischen Bau.
  en: >-
    Mostly woody climbers with some 300 species and countless garden varieties. Wood and opposite
    leaves make them a double exception among native members of the buttercup family, but their
    flowers have the typical structure.
features:
  - organ: leaf
    de: Blätter gegenständig, meist mit rankenden Stielen
    en: Leaves opposite, mostly with twining stalks
  - organ: flower
    de: Meist vier Perigonblätter
    en: Usually four tepals
  - organ: fruit
    de: Nüsschen mit fedrigem Griffel
    en: Achenes with a feathery style
