scientific_name: Galeopsis
family: Lamiaceae
common_names:
  de: Hohlzahn
  en: Hemp-nettles
intro:
  de: >-
    Etwa zehn einjährige Arten besiedeln Äcker, Waldschläge und Schutt Eurasiens. Eine Gruppe
    hat borstige, unter den Knoten geschwollene Stängel, die andere weich behaarte ohne Verdickung.
    Die Höcker der Unterlippe führen den Kopf der Bestäuber.
  en: >-
    About ten annual species inhabit fields, clearings and scree in Eurasia. One group has bristly
    stems swollen below the nodes, the other softly hairy, unswollen ones. The humps on the lower
    lip guide the pollinator's head.
features:
  - organ: flower
    de: Zwei hohle, kegelige Höcker am Grund der Unterlippe
    en: Two hollow, conical humps at the base of the lower lip
  - organ: flower
    de: Oberlippe helmförmig, Kelchzähne stachelspitzig
    en: Upper lip hooded, calyx teeth spine-tipped
