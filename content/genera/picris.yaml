scientific_name: Picris
family: Asteraceae
common_names:
  de: Bitterkräuter
  en: Oxtongues
intro:
  de: >-
    Borstige Kräuter mit bitterem Milchsaft, die vom Mittelmeerraum bis nach Australien verbreitet
    sind. Im Wuchs gleichen sie Pippau und Habichtskraut, doch der gefiederte Pappus zeigt ihre
    Verwandtschaft mit den Milchkräutern.
  en: >-
    Bristly herbs with bitter latex, distributed from the Mediterranean to Australia. In habit
    they resemble hawk's-beards and hawkweeds, but the feathery pappus shows their kinship with
    the hawkbits.
features:
  - organ: stem
    de: Stängel beblättert, mit ankerförmig widerhakigen Borsten
    en: Stem leafy, with anchor-shaped, barbed bristles
  - organ: fruit
    de: Früchte querrunzelig, Pappus gefiedert
    en: Fruits cross-wrinkled, pappus feathery
