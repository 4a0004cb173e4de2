scientific_name: Araceae
synonyms: []
common_names:
  de: Aronstabgewächse
  en: Arum family
intro:
  de: >-
    Die überwiegend tropische Familie stellt Zimmerpflanzen wie Monstera und Philodendron. Heimisch
    sind Aronstab und Drachenwurz, deren nadelförmige Oxalatkristalle die Schleimhäute stark reizen.
    Auch die Wasserlinsen, früher als Lemnaceae geführt, gehören hierher; sie sind die kleinsten
    Blütenpflanzen und lassen vom typischen Bau fast nichts mehr erkennen.
  en: >-
    This mainly tropical family provides house plants such as Monstera and Philodendron. Lords-and-Ladies
    and Bog Arum are native, and their needle-like oxalate crystals severely irritate mucous membranes.
    The duckweeds, formerly Lemnaceae, belong here too; they are the smallest flowering plants
    and retain almost nothing of the typical structure.
features:
  - organ: flower
    de: Winzige Blüten an fleischigem Kolben mit großem Hüllblatt
    en: Tiny flowers on a fleshy spadix with a large bract
  - organ: leaf
    de: Blätter gestielt, pfeil- oder herzförmig, oft netznervig
    en: Leaves stalked, arrow- or heart-shaped, often net-veined
  - organ: habit
    de: Stauden mit Beeren oder winzige Schwimmpflanzen
    en: Berry-bearing perennials or minute floating plants
