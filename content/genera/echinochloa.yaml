scientific_name: Echinochloa
family: Poaceae
common_names:
  de: Hühnerhirsen
  en: Cockspurs
intro:
  de: >-
    Überwiegend tropische Hirsegräser nährstoffreicher, feuchter Böden. Bei uns keimen die einjährigen
    Arten erst im warmen Spätfrühling und wachsen in Mais- und Hackfruchtäckern sowie auf trockengefallenem
    Uferschlamm.
  en: >-
    Mainly tropical millet grasses of fertile, moist soils. Here the annual species germinate
    only in the warmth of late spring and grow among maize and root crops and on exposed shore
    mud.
features:
  - organ: leaf
    de: Blatthäutchen fehlt völlig
    en: Ligule entirely absent
  - organ: flower
    de: Steifhaarige Ährchen dicht an ährenartigen Ästen
    en: Bristly spikelets crowded on spike-like branches
