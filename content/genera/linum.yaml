scientific_name: Linum
family: Linaceae
common_names:
  de: Lein
  en: Flaxes
intro:
  de: >-
    Schlanke Kräuter mit zähen Bastfasern, darunter der seit der Jungsteinzeit angebaute Flachs.
    Die Wildarten blühen blau, rosa, gelb oder weiß und wachsen überwiegend in mageren Kalkrasen.
  en: >-
    Slender herbs with tough bast fibres, among them the flax cultivated since the Neolithic.
    The wild species flower blue, pink, yellow or white and grow mainly in poor limestone grassland.
features:
  - organ: flower
    de: Blüten durchgehend fünfzählig, Kronblätter rasch abfallend
    en: Flowers in fives throughout, petals soon falling
  - organ: fruit
    de: Kugelige Kapsel mit zehn Samen
    en: Globose capsule with ten seeds
