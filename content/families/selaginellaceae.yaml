scientific_name: Selaginellaceae
synonyms: []
common_names:
  de: Moosfarngewächse
  en: Spikemoss family
intro:
  de: >-
    Trotz des deutschen Namens sind sie weder Moose noch Farne, sondern Verwandte der Bärlappe.
    Die einzige Gattung lebt vor allem am Boden tropischer Regenwälder, einige Arten aber auch
    in Wüsten und Gebirgen. Ihre winzigen Vorkeime entwickeln sich getrenntgeschlechtig innerhalb
    der Sporenwand.
  en: >-
    Despite their appearance they are neither mosses nor ferns, but relatives of the clubmosses.
    The single genus lives mainly on the floor of tropical rainforests, though some species grow
    in deserts and mountains. Their minute prothalli are of separate sexes and develop within
    the spore wall.
features:
  - organ: habit
    de: Zarte, moosähnliche Sprosse mit echten Wurzeln
    en: Delicate, moss-like shoots with true roots
  - organ: leaf
    de: Blätter wenige Millimeter lang, mit winzigem Blatthäutchen
    en: Leaves a few millimetres long, with a minute ligule
  - organ: fruit
    de: Zweierlei Sporen in endständigen Ähren
    en: Two kinds of spore in terminal cones
