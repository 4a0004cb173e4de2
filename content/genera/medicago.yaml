scientific_name: Medicago
family: Fabaceae
common_names:
  de: Schneckenklee
  en: Medicks
intro:
  de: >-
    Zu dieser vor allem mediterranen Gattung gehören die Luzerne und viele kleine Einjährige.
    Die Arten bestimmt man am sichersten an den Früchten, die sichel-, nieren- oder schneckenförmig
    und manchmal bestachelt sind.
  en: >-
    This mainly Mediterranean genus includes Lucerne and many small annuals. The species are most
    safely named from their fruits, which are shaped like sickles, kidneys or snails and are sometimes
    spiny.
features:
  - organ: fruit
    de: Hülse gekrümmt oder gewunden, den Kelch überragend
    en: Pod curved or coiled, exceeding the calyx
  - organ: leaf
    de: Blätter dreizählig, Blättchen mit Spitzchen
    en: Leaves trifoliate, leaflets with a small point
  - organ: flower
    de: Krone nach dem Verblühen abfallend
    en: Corolla falling after flowering
