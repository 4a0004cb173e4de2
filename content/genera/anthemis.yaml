scientific_name: Anthemis
family: Asteraceae
common_names:
  de: Hundskamillen
  en: Chamomiles
intro:
  de: >-
    Kamillenähnliche Kräuter mit Schwerpunkt im Mittelmeerraum und in Vorderasien. Zu uns kamen
    die meisten mit dem Ackerbau. Von den Echten Kamillen trennt sie ein Blick zwischen die Röhrenblüten,
    wo Spreublätter stehen.
  en: >-
    Mayweed-like herbs centred on the Mediterranean and the Near East, most of which reached us
    with farming. A look between the disc florets, where scales stand, separates them from the
    true mayweeds.
features:
  - organ: flower
    de: Köpfe einzeln, Boden markig, mit Spreublättern
    en: Heads solitary, receptacle solid, with scales
  - organ: leaf
    de: Blätter fein fiederteilig, meist behaart
    en: Leaves finely cut, usually hairy
