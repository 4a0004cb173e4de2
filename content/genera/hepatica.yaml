scientific_name: Hepatica
family: Ranunculaceae
common_names:
  de: Leberblümchen
  en: Liverleaves
intro:
  de: >-
    Wenige niedrige Waldstauden mit weit getrennten Teilarealen in Europa, Ostasien und Nordamerika.
    Sie stehen den Windröschen nahe, doch ist ihr Hochblattquirl bis unter die Blüte hinaufgerückt.
  en: >-
    A few low woodland perennials with widely separated ranges in Europe, East Asia and North
    America. They are close to the anemones, but their whorl of bracts has moved up to just beneath
    the flower.
features:
  - organ: leaf
    de: Blätter grundständig, dreilappig, überwinternd
    en: Leaves basal, three-lobed, overwintering
  - organ: flower
    de: Drei ungeteilte Hochblätter bilden einen Scheinkelch
    en: Three undivided bracts form a false calyx
