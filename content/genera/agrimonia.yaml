scientific_name: Agrimonia
family: Rosaceae
common_names:
  de: Odermennig
  en: Agrimonies
intro:
  de: >-
    Die aufrechten Saumstauden sind in Mitteleuropa mit zwei ähnlichen Arten vertreten. Man unterscheidet
    sie an den reifen Klettfrüchten, nämlich an der Länge der Furchen und der Richtung der äußeren
    Haken.
  en: >-
    These upright perennials of wood edges have two similar species in central Europe. They are
    separated by the ripe burs, namely by the length of the grooves and the direction of the outer
    hooks.
features:
  - organ: flower
    de: Gelbe Blüten in langer Ähre, ohne Außenkelch
    en: Yellow flowers in a long spike, without an epicalyx
  - organ: fruit
    de: Fruchtbecher mit Hakenborsten
    en: Fruiting cup with hooked bristles
