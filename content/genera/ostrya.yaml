scientific_name: Ostrya
family: Betulaceae
common_names:
  de: Hopfenbuche
  en: Hop-hornbeams
intro:
  de: >-
    Die kleine Gattung wärmeliebender Bäume ist in Europa mit einer Art vertreten, die von Süden
    her die Alpen erreicht. Ihr Name wird vom griechischen Wort für Knochen abgeleitet und auf
    das harte Holz bezogen.
  en: >-
    This small genus of warmth-loving trees has one species in Europe, which reaches the Alps
    from the south. Its name is traced to the Greek word for bone and linked to the hard wood.
features:
  - organ: fruit
    de: Nüsschen in geschlossenen, blasigen Hüllen
    en: Nutlets in closed, bladdery husks
  - organ: flower
    de: Männliche Kätzchen überwintern frei am Zweig
    en: Male catkins overwinter exposed on the twig
