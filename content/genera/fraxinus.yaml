scientific_name: Fraxinus
family: Oleaceae
common_names:
  de: Eschen
  en: Ashes
intro:
  de: >-
    Etwa fünfzig Baumarten der Nordhalbkugel gehören hierher, teils windblütig und ohne Krone,
    teils mit weißen, von Insekten besuchten Blüten. Von Eberesche und Walnuss, die ebenfalls
    Fiederblätter tragen, trennt sie die gegenständige Blattstellung.
  en: >-
    About fifty northern-hemisphere trees belong here, some wind-pollinated and without petals,
    others with white flowers visited by insects. Their opposite leaves separate them from Rowan
    and Walnut, which are also pinnate.
features:
  - organ: leaf
    de: Blätter gegenständig, unpaarig gefiedert
    en: Leaves opposite, pinnate with a terminal leaflet
  - organ: fruit
    de: Einsamige Nuss mit länglichem Flügel
    en: One-seeded nut with an oblong wing
