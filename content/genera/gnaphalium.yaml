scientific_name: Gnaphalium
family: Asteraceae
common_names:
  de: Ruhrkräuter
  en: Cudweeds
intro:
  de: >-
    Unscheinbare, wollige Kräuter offener, meist kalkarmer Böden von der Ackerfurche bis ins Schneetälchen.
    Die ausdauernden Arten werden oft als Omalotheca abgetrennt. Der wissenschaftliche Name geht
    auf ein griechisches Wort für Wollflocke zurück.
  en: >-
    Inconspicuous, woolly herbs of open, mostly lime-poor soil from plough furrow to snowbed.
    The perennial species are often split off as Omalotheca. The scientific name goes back to
    a Greek word for a tuft of wool.
features:
  - organ: flower
    de: Kleine zungenlose Köpfchen mit bräunlich häutiger Hülle
    en: Small rayless heads with brownish, membranous bracts
  - organ: leaf
    de: Blätter schmal, ganzrandig, filzig
    en: Leaves narrow, entire, felted
