scientific_name: Epipactis
family: Orchidaceae
common_names:
  de: Ständelwurzen
  en: Helleborines
intro:
  de: >-
    Im Hochsommer blühende Rhizomorchideen der Wälder, Trockenhänge und Flachmoore mit beblättertem
    Stängel. Neben insektenbestäubten Arten gibt es viele schwer unterscheidbare Kleinarten, die
    sich selbst bestäuben.
  en: >-
    Rhizomatous, leafy-stemmed orchids of woods, dry slopes and fens that flower in high summer.
    Besides the insect-pollinated species there are many self-pollinating microspecies that are
    hard to tell apart.
features:
  - organ: flower
    de: Blüten gestielt, abstehend bis nickend, spornlos
    en: Flowers stalked, spreading to nodding, spurless
  - organ: flower
    de: Lippe in Napf und Vorderteil gegliedert
    en: Lip divided into a cup and a front part
