scientific_name: Glechoma
family: Lamiaceae
common_names:
  de: Gundermann
  en: Ground-ivies
intro:
  de: >-
    Die wenigen eurasischen Arten sind wintergrüne Kriechstauden halbschattiger, nährstoffreicher
    Orte und mit den Katzenminzen verwandt. Neben Pflanzen mit großen Zwitterblüten findet man
    häufig rein weibliche mit deutlich kleineren Kronen.
  en: >-
    The few Eurasian species are wintergreen creeping perennials of fertile, half-shaded places,
    related to the catmints. Alongside plants with large bisexual flowers, one often finds purely
    female ones with markedly smaller corollas.
features:
  - organ: habit
    de: Lange, wurzelnde Kriechsprosse mit rundlichen, gekerbten Blättern
    en: Long, rooting stems with rounded, crenate leaves
  - organ: flower
    de: Oberlippe flach, Staubbeutel paarweise ein Kreuz bildend
    en: Upper lip flat, anthers meeting in pairs as crosses
