scientific_name: Potamogeton
family: Potamogetonaceae
common_names:
  de: Laichkräuter
  en: Pondweeds
intro:
  de: >-
    Artenreichste Gattung unserer Wasserpflanzen, teils mit Schwimmblättern, teils ganz untergetaucht.
    Viele Arten zeigen die Wassergüte an und bilden Bastarde. Der griechische Name bedeutet Nachbar
    des Flusses.
  en: >-
    The largest genus among our water plants, some with floating leaves, others wholly submerged.
    Many species indicate water quality, and many hybridise. The Greek name means neighbour of
    the river.
features:
  - organ: flower
    de: Vierzählige, grünliche Blüten in gestielten Ähren
    en: Four-parted, greenish flowers in stalked spikes
  - organ: leaf
    de: Blätter meist wechselständig, mit häutigem Nebenblatt
    en: Leaves mostly alternate, with a papery stipule
