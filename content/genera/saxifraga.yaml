scientific_name: Saxifraga
family: Saxifragaceae
common_names:
  de: Steinbrech
  en: Saxifrages
intro:
  de: >-
    Über 400 Arten, vor allem Polster- und Rosettenstauden der Gebirge und der Arktis. Der Name
    bedeutet «Felsenbrecher», doch nutzen ihre Wurzeln nur vorhandene Spalten. Viele scheiden
    am Blattrand Kalk aus.
  en: >-
    Over 400 species, mainly cushion and rosette perennials of mountains and the Arctic. The name
    means 'rock-breaker', though their roots merely use existing cracks. Many secrete lime along
    the leaf margin.
features:
  - organ: flower
    de: Fünf freie Kronblätter, zehn Staubblätter, zwei Griffel
    en: Five free petals, ten stamens, two styles
  - organ: fruit
    de: Zweihörnige Kapsel
    en: Two-horned capsule
