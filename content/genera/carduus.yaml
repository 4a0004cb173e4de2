scientific_name: Carduus
family: Asteraceae
common_names:
  de: Ringdisteln
  en: Plumeless thistles
intro:
  de: >-
    Stachelige Kräuter Eurasiens und Afrikas mit purpurnen Köpfen aus Röhrenblüten. Von den Kratzdisteln
    unterscheidet sie sicher nur der Pappus: Gegen das Licht gehalten zeigen seine Haare keine
    seitlichen Fiederchen.
  en: >-
    Spiny herbs of Eurasia and Africa with purple heads of tubular florets. Only the pappus separates
    them reliably from Cirsium: held against the light, its hairs show no side branches.
features:
  - organ: fruit
    de: Pappushaare einfach, höchstens rau
    en: Pappus hairs simple, at most rough
  - organ: stem
    de: Stängel zumindest unten stachelig geflügelt
    en: Stem spiny-winged at least below
