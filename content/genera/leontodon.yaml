scientific_name: Leontodon
family: Asteraceae
common_names:
  de: Milchkräuter
  en: Hawkbits
intro:
  de: >-
    Gelb blühende Rosettenstauden der Wiesen und Weiden, in Deutschland auch Löwenzahn genannt.
    Anders als bei Taraxacum ist der Schaft dünn und fest. Arten ohne Gabelhaare stellt man heute
    meist zu Scorzoneroides.
  en: >-
    Yellow-flowered rosette perennials of meadows and pastures. Unlike that of a dandelion, the
    scape is thin and firm. Species without forked hairs are now usually placed in Scorzoneroides.
features:
  - organ: fruit
    de: Pappus gefiedert, Frucht kaum geschnäbelt
    en: Pappus feathery, fruit scarcely beaked
  - organ: stem
    de: Stängel blattlos, höchstens mit Schuppen
    en: Stem leafless, with scales at most
  - organ: flower
    de: Nur Zungenblüten, keine Spreublätter
    en: Strap florets only, no receptacle scales
