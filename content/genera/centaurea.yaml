scientific_name: Centaurea
family: Asteraceae
common_names:
  de: Flockenblumen
  en: Knapweeds
intro:
  de: >-
    Mehrere Hundert Arten, nahe mit den Disteln verwandt, aber ohne stachelige Blätter. Die Köpfe
    enthalten nur Röhrenblüten, deren äußere oft vergrößert sind. Bestimmt wird vor allem nach
    den Anhängseln der mittleren Hüllblätter.
  en: >-
    Several hundred species, closely related to thistles but without spiny leaves. The heads hold
    only tubular florets, the outer often enlarged. Identification rests mainly on the appendages
    of the middle bracts.
features:
  - organ: flower
    de: Hüllblätter mit häutigem oder gefranstem Anhängsel
    en: Bracts with a membranous or fringed appendage
  - organ: flower
    de: Randblüten meist trichterig vergrößert und steril
    en: Outer florets usually enlarged, funnel-shaped and sterile
  - organ: leaf
    de: Blätter ohne Stacheln
    en: Leaves without spines
