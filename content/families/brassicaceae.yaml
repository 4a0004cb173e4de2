scientific_name: Brassicaceae
synonyms: [Cruciferae]
common_names:
  de: Kreuzblütler
  en: Cabbage family
intro:
  de: >-
    Die etwa 4000 Arten haben einen so einheitlichen Blütenbau, dass die Familie leicht, die Gattung
    aber oft nur mit Früchten zu erkennen ist. Eine Schote ist mehr als dreimal so lang wie breit,
    ein Schötchen kürzer. Senföle schützen die Pflanzen vor Fraß. Viele sind Pioniere offener
    Böden, andere wichtige Kulturpflanzen wie Raps.
  en: >-
    The 4,000 or so species have such uniform flowers that the family is easy to recognise, while
    the genus often requires fruits. A siliqua is more than three times as long as wide, a silicula
    shorter. Mustard oils protect the plants from grazers. Many are pioneers of open ground, others
    major crops such as oilseed rape.
features:
  - organ: flower
    de: Vier Kelchblätter und vier freie, über Kreuz stehende Kronblätter
    en: Four sepals and four free petals set crosswise
  - organ: flower
    de: Vier lange und zwei kurze Staubblätter
    en: Four long and two short stamens
  - organ: fruit
    de: Schote oder Schötchen mit häutiger Scheidewand
    en: Long or short pod with a membranous partition
  - organ: habit
    de: Trauben meist ohne Tragblätter, Blätter wechselständig
    en: Racemes mostly without bracts, leaves alternate
