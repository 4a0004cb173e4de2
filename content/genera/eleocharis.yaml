scientific_name: Eleocharis
family: Cyperaceae
common_names:
  de: Sumpfsimsen, Sumpfbinsen
  en: Spike-rushes
intro:
  de: >-
    Blattlos wirkende Sauergräser der Ufer, Teichböden und Flachmoore, die weltweit verbreitet
    sind. Die ähnlichen Arten erkennt man an der Narbenzahl, den untersten Spelzen und der Form
    des bleibenden Griffelgrundes.
  en: >-
    Seemingly leafless members of the sedge family found worldwide on shores, pond floors and
    fens. The similar species are told by the number of stigmas, the lowest glumes and the shape
    of the persistent style base.
features:
  - organ: flower
    de: Ein endständiges Ährchen mit zwittrigen Blüten
    en: One terminal spikelet of bisexual flowers
  - organ: leaf
    de: Alle Blattscheiden ohne Spreite
    en: All leaf sheaths without a blade
