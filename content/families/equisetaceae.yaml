scientific_name: Equisetaceae
synonyms: []
common_names:
  de: Schachtelhalmgewächse
  en: Horsetail family
intro:
  de: >-
    Sie sind der letzte Rest einer Verwandtschaft, die in den Steinkohlewäldern baumhoch wuchs,
    und zählen heute zu den Farnen im weiten Sinn. Die Fotosynthese übernimmt der mit Kieselsäure
    versteifte Stängel. Die grünen Sporen tragen Bänder, die sich bei wechselnder Luftfeuchte
    bewegen, und bleiben nur kurz keimfähig.
  en: >-
    They are the last remnant of a lineage that grew to tree size in the coal forests, and are
    now counted among the ferns in the broad sense. The stem, stiffened with silica, does the
    photosynthesis. The green spores bear bands that move with changing humidity, and remain viable
    only briefly.
features:
  - organ: stem
    de: Stängel hohl, gerippt, aus ineinandersteckenden Gliedern
    en: Stem hollow, ribbed, made of interlocking joints
  - organ: leaf
    de: Blätter schuppenförmig, quirlig zu gezähnten Scheiden verwachsen
    en: Leaves scale-like, whorled and fused into toothed sheaths
  - organ: fruit
    de: Endständige Ähre aus sechseckigen Sporenschildchen
    en: Terminal cone of hexagonal spore-bearing shields
