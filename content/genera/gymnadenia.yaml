scientific_name: Gymnadenia
family: Orchidaceae
common_names:
  de: Händelwurzen
  en: Fragrant orchids
intro:
  de: >-
    Duftende, Nektar führende Falterblumen magerer Wiesen und Moore mit handförmig geteilten Knollen.
    Die beiden verbreiteten Arten unterscheiden sich in der Spornlänge. Manche Autoren schließen
    auch die Kohlröschen ein.
  en: >-
    Scented, nectar-bearing orchids of poor meadows and fens, with hand-shaped tubers, pollinated
    by butterflies and moths. The two widespread species differ in spur length. Some authors include
    the vanilla orchids too.
features:
  - organ: flower
    de: Kleine, ungemusterte rosa Blüten mit dünnem Sporn
    en: Small, unmarked pink flowers with a thin spur
  - organ: leaf
    de: Blätter schmal und ungefleckt
    en: Leaves narrow and unspotted
