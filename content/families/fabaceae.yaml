scientific_name: Fabaceae
synonyms: [Leguminosae, Papilionaceae]
common_names:
  de: Schmetterlingsblütler
  en: Pea family
intro:
  de: >-
    Die drittgrößte Pflanzenfamilie, auch Hülsenfrüchtler genannt, umfasst Kräuter, Sträucher
    und Bäume. Alle heimischen Arten teilen denselben Blütenbau, der Bienen zwingt, beim Nektarsaugen
    die Staubblätter freizulegen. In Wurzelknöllchen binden Bakterien Luftstickstoff, weshalb
    viele Arten auf mageren Böden gedeihen. Zum Bestimmen prüft man zuerst das Blatt: dreizählig,
    unpaarig gefiedert oder mit Ranke.
  en: >-
    The third largest plant family includes herbs, shrubs and trees. All native species share
    one flower design, which makes bees uncover the stamens as they drink. Bacteria in root nodules
    fix nitrogen from the air, so many species thrive on poor soil. To identify one, look first
    at the leaf: trifoliate, odd-pinnate or ending in a tendril.
features:
  - organ: flower
    de: Krone aus Fahne, zwei Flügeln und Schiffchen
    en: Corolla of a standard, two wings and a keel
  - organ: flower
    de: Zehn Staubblätter, alle oder neun zur Röhre verwachsen
    en: Ten stamens, all or nine fused into a tube
  - organ: fruit
    de: Hülse aus einem Fruchtblatt, ohne Scheidewand
    en: Pod from one carpel, without a partition
  - organ: leaf
    de: Blätter wechselständig, meist gefiedert oder dreizählig, mit Nebenblättern
    en: Leaves alternate, mostly pinnate or trifoliate, with stipules
