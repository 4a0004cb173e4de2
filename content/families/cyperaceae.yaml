scientific_name: Cyperaceae
synonyms: []
common_names:
  de: Sauergräser
  en: Sedge family
intro:
  de: >-
    Die rund 5500 Sauer- oder Riedgräser wachsen vor allem in Mooren, an Ufern und in Gebirgsrasen,
    manche auch im Wald. Ihr hartes Laub liefert schlechtes Futter und wurde als Streu gemäht.
    Bei den Seggen sind die Blüten eingeschlechtig, bei Wollgräsern und Simsen zwittrig. Auch
    der Papyrus gehört hierher.
  en: >-
    The 5,500 or so members of this family grow chiefly in mires, on shores and in mountain turf,
    and some in woods. Their harsh foliage makes poor fodder and used to be mown for bedding.
    The flowers are unisexual in the true sedges but bisexual in cottongrasses and club-rushes.
    Papyrus belongs here too.
features:
  - organ: stem
    de: Stängel oft dreikantig, markig, ohne verdickte Knoten
    en: Stem often triangular, solid, without swollen nodes
  - organ: leaf
    de: Blätter dreizeilig, Scheiden geschlossen
    en: Leaves in three ranks, sheaths closed
  - organ: flower
    de: Jede Blüte hinter einer Spelze, Hülle fehlend oder borstlich
    en: Each flower behind one glume, perianth absent or of bristles
  - organ: fruit
    de: Einsamige Nuss, oft in einem Schlauch
    en: One-seeded nutlet, often inside a utricle
