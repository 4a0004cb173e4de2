scientific_name: Cymbalaria
family: Plantaginaceae
common_names:
  de: Zimbelkräuter
  en: Ivy-leaved toadflaxes
intro:
  de: >-
    Etwa ein Dutzend Arten kriecht in schattigen Felsspalten des Mittelmeergebiets; eine hat von
    dort aus Mauern in aller Welt erobert. Der Name vergleicht die rundlichen Blätter mit der
    Zimbel, einem kleinen Schlagbecken.
  en: >-
    About a dozen species creep through shady rock crevices around the Mediterranean; one has
    gone on to conquer walls all over the world. The genus name compares the rounded leaves to
    a cymbal.
features:
  - organ: leaf
    de: Blätter lang gestielt, handnervig, meist gelappt
    en: Leaves long-stalked, palmately veined, usually lobed
  - organ: flower
    de: Gespornte Maskenblüten einzeln in den Blattachseln
    en: Spurred snapdragon flowers singly in the leaf axils
