scientific_name: Adoxaceae
synonyms: [Viburnaceae]
common_names:
  de: Moschuskrautgewächse
  en: Moschatel family
intro:
  de: >-
    Ursprünglich umfasste die Familie bei uns nur das winzige Moschuskraut. Genetische Befunde
    fügten Holunder und Schneeball hinzu, die zuvor bei den Geißblattgewächsen standen. Von diesen
    unterscheiden sie sich durch kleine, radiäre Blüten mit sehr kurzem Griffel. Für die rund
    200 Arten wird in neueren Floren auch der Name Viburnaceae verwendet.
  en: >-
    Originally the family contained only the tiny Moschatel in our flora. Genetic evidence added
    the elders and viburnums, previously placed in the honeysuckle family. They differ from it
    in their small, radial flowers with a very short style. Recent floras also use the name Viburnaceae
    for the 200 or so species.
features:
  - organ: leaf
    de: Stängelblätter gegenständig, gezähnt, gelappt oder gefiedert
    en: Stem leaves opposite, toothed, lobed or pinnate
  - organ: flower
    de: Blüten klein, radiär, verwachsen, meist in Schirmrispen
    en: Flowers small, radial, fused, usually in corymbs
  - organ: flower
    de: Meist fünf Staubblätter, Griffel sehr kurz
    en: Usually five stamens, style very short
  - organ: fruit
    de: Saftige Steinfrucht mit einem bis fünf Kernen
    en: Juicy drupe with one to five stones
