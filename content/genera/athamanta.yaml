scientific_name: Athamanta
family: Apiaceae
common_names:
  de: Augenwurzen
  en: Athamantas
intro:
  de: >-
    Wenige aromatische Felsstauden der Gebirge Süd- und Mitteleuropas und Nordafrikas. Sie verbinden
    sehr fein zerteiltes Laub mit einer Behaarung, die bis auf Kronblätter und Früchte reicht.
    Bei uns kommt eine Art vor.
  en: >-
    A few aromatic rock perennials of the mountains of southern and central Europe and North Africa.
    They combine very finely cut foliage with a hairiness that extends to petals and fruits. One
    species occurs here.
features:
  - organ: fruit
    de: Früchte länglich, dicht weichhaarig, ungeflügelt
    en: Fruits oblong, densely soft-haired, unwinged
  - organ: leaf
    de: Blätter mehrfach gefiedert, mit sehr schmalen Zipfeln
    en: Leaves repeatedly pinnate, with very narrow lobes
