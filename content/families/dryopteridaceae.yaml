scientific_name: Dryopteridaceae
synonyms: []
common_names:
  de: Wurmfarngewächse
  en: Buckler-fern family
intro:
  de: >-
    Mit rund 2000 Arten ist dies eine der größten Farnfamilien. Heimisch sind die Wurmfarne mit
    nierenförmigem und die Schildfarne mit rundem, in der Mitte angeheftetem Schleier. Sie prägen
    die Krautschicht schattiger, luftfeuchter Wälder. Frauen- und Blasenfarne, früher oft einbezogen,
    bilden heute eigene Familien.
  en: >-
    With around 2,000 species this is one of the largest fern families. Native members are the
    buckler-ferns, with a kidney-shaped indusium, and the shield-ferns, with a round one attached
    at its centre. They dominate the herb layer of shady, humid woods. Lady-ferns and bladder-ferns,
    often included in the past, now form separate families.
features:
  - organ: fruit
    de: Runde Sori mit nieren- oder schildförmigem Schleier
    en: Round sori with a kidney- or shield-shaped indusium
  - organ: stem
    de: Wedelstiel spreuschuppig, mit mehreren runden Leitbündeln
    en: Stalk scaly, with several round vascular bundles
  - organ: habit
    de: Kräftige Wedeltrichter auf kurzem, dickem Rhizom
    en: Robust shuttlecocks on a short, thick rhizome
