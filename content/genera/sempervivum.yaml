scientific_name: Sempervivum
family: Crassulaceae
common_names:
  de: Hauswurz
  en: House-leeks
intro:
  de: >-
    Die «Immerlebenden» sind Rosettensukkulenten sonniger Gebirgsfelsen. Man pflanzte sie früher
    als vermeintlichen Blitzschutz auf Dächer. Wo mehrere Arten zusammentreffen, entstehen häufig
    Bastarde mit gemischten Merkmalen.
  en: >-
    These 'ever-living' plants are rosette succulents of sunny mountain rocks. They were once
    planted on roofs as supposed protection against lightning. Where several species meet, hybrids
    with mixed characters are frequent.
features:
  - organ: habit
    de: Dichte, fleischige Rosetten mit Tochterrosetten
    en: Dense, fleshy rosettes with offsets
  - organ: flower
    de: Blüten sternförmig, mit acht bis achtzehn Kronblättern
    en: Flowers starry, with eight to eighteen petals
