scientific_name: Melica
family: Poaceae
common_names:
  de: Perlgräser
  en: Melicks
intro:
  de: >-
    Ausdauernde Gräser der Laubwälder und Felshänge. Die Waldarten tragen wenige perlenartige,
    von Ameisen verbreitete Ährchen, die Felsarten dichte, seidig bewimperte Ährenrispen, deren
    Früchte der Wind verweht.
  en: >-
    Perennial grasses of broadleaved woods and rocky slopes. The woodland species bear a few bead-like
    spikelets dispersed by ants, the rock species dense, silky-fringed heads whose fruits blow
    away on the wind.
features:
  - organ: flower
    de: Ährchen grannenlos, mit keulenförmigem Rest steriler Blüten
    en: Spikelets awnless, with a club of sterile florets
  - organ: leaf
    de: Blattscheiden geschlossen
    en: Leaf sheaths closed
