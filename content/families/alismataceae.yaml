scientific_name: Alismataceae
synonyms: []
common_names:
  de: Froschlöffelgewächse
  en: Water-plantain family
intro:
  de: >-
    Zu den gut hundert Sumpf- und Wasserpflanzen dieser Familie gehören Froschlöffel und Pfeilkraut.
    Mit ihren vielen freien Fruchtblättern erinnern sie an Hahnenfüße, sind aber an der Dreizahl
    der Blüte als Einkeimblättrige zu erkennen. Oft bildet dieselbe Pflanze bandförmige Tauchblätter
    und gestielte Luftblätter.
  en: >-
    The hundred or so marsh and water plants of this family include the water-plantains and Arrowhead.
    Their many free carpels recall the buttercups, but flower parts in threes mark them as monocots.
    One and the same plant often produces ribbon-like submerged leaves and stalked aerial ones.
features:
  - organ: flower
    de: Drei grüne Kelchblätter und drei weiße oder rosa Kronblätter
    en: Three green sepals and three white or pink petals
  - organ: fruit
    de: Viele freie Fruchtblätter, zu Nüsschen reifend
    en: Many free carpels ripening into nutlets
  - organ: habit
    de: Sumpfpflanzen mit Grundblättern und quirligem Blütenstand
    en: Marsh plants with basal leaves and a whorled inflorescence
