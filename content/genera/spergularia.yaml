scientific_name: Spergularia
family: Caryophyllaceae
common_names:
  de: Schuppenmiere
  en: Sea-spurreys
intro:
  de: >-
    Niederliegende Kräuter sandiger oder salziger Böden. Die meisten leben an Küsten; eine Salzart
    breitet sich im Binnenland entlang gestreuter Straßen aus. Mitunter werden sie mit Spergula
    vereinigt.
  en: >-
    Prostrate herbs of sandy or salty ground. Most live on coasts, and one salt-marsh species
    is spreading inland along salted roads. They are sometimes united with the genus Spergula.
features:
  - organ: leaf
    de: Blätter linealisch, mit verwachsenen, silbrigen Nebenblättern
    en: Leaves linear, with fused, silvery stipules
  - organ: flower
    de: Blüten meist rosa, drei Griffel
    en: Flowers mostly pink, three styles
