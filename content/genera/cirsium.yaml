scientific_name: Cirsium
family: Asteraceae
common_names:
  de: Kratzdisteln
  en: Plume thistles
intro:
  de: >-
    Die artenreichste Distelgattung unserer Flora besiedelt Äcker, Nasswiesen und Alpweiden. Die
    Köpfe blühen purpurn oder blassgelb, Bastarde sind häufig. Als Merksatz für den gefiederten
    Pappus dient: Federn kratzen.
  en: >-
    The largest thistle genus in our flora inhabits fields, wet meadows and alpine pastures. The
    heads are purple or pale yellow, and hybrids are frequent. The name plume thistle is a reminder
    of the feathery pappus.
features:
  - organ: fruit
    de: Pappushaare federig gefiedert
    en: Pappus hairs branched like feathers
  - organ: leaf
    de: Blätter am Rand stachelig
    en: Leaves spiny along the margin
  - organ: flower
    de: Nur Röhrenblüten, Köpfchenboden borstig
    en: Tubular florets only, receptacle bristly
