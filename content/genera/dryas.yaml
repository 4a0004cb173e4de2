scientific_name: Dryas
family: Rosaceae
common_names:
  de: Silberwurz
  en: Mountain avens
intro:
  de: >-
    Die wenigen Arten sind langlebige Spaliersträucher der Arktis und der nördlichen Hochgebirge.
    Linné benannte sie nach den Dryaden, den Eichennymphen, weil ihre Blätter wie winziges Eichenlaub
    aussehen.
  en: >-
    The few species are long-lived espalier shrubs of the Arctic and northern high mountains.
    Linnaeus named them after the dryads, the oak nymphs, because their leaves look like tiny
    oak foliage.
features:
  - organ: flower
    de: Meist acht Kronblätter, Griffel zur Fruchtzeit federig
    en: Usually eight petals, styles feathery in fruit
  - organ: leaf
    de: Blätter ungeteilt, immergrün, unterseits weiß
    en: Leaves undivided, evergreen, white beneath
