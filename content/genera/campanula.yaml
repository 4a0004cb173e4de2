scientific_name: Campanula
family: Campanulaceae
common_names:
  de: Glockenblumen
  en: Bellflowers
intro:
  de: >-
    Mehrere Hundert Arten der Nordhalbkugel, besonders viele in den Gebirgen um das Mittelmeer.
    Campanula heißt Glöckchen. Zum Bestimmen achtet man auf Blattform, Kelchbuchten und die Haltung
    von Knospen und Kapseln.
  en: >-
    Several hundred species of the northern hemisphere, especially numerous in the mountains round
    the Mediterranean. Campanula means little bell. For identification, note leaf shape, the gaps
    between the sepals and the posture of buds and capsules.
features:
  - organ: flower
    de: Krone glocken- oder trichterförmig, meist blauviolett
    en: Corolla bell- or funnel-shaped, usually violet-blue
  - organ: flower
    de: Griffel meist mit drei Narben
    en: Style usually with three stigmas
  - organ: fruit
    de: Kapsel öffnet sich mit seitlichen Poren
    en: Capsule opening by pores in the side
