scientific_name: Luzula
family: Juncaceae
common_names:
  de: Hainsimsen
  en: Wood-rushes
intro:
  de: >-
    Grasblättrige Binsengewächse der Wälder, Magerwiesen und Gebirgsrasen, die meist saure und
    nicht nasse Böden besiedeln. Die Arten unterscheidet man nach Blütenfarbe und danach, ob die
    Blüten einzeln oder gebüschelt stehen.
  en: >-
    Grass-leaved members of the rush family in woods, poor meadows and mountain turf, mostly on
    acid ground that is not wet. The species are told by flower colour and by whether the flowers
    are single or clustered.
features:
  - organ: leaf
    de: Blätter flach, meist lang bewimpert, Scheiden geschlossen
    en: Leaves flat, usually long-fringed, sheaths closed
  - organ: fruit
    de: Kapsel mit nur drei Samen
    en: Capsule with only three seeds
