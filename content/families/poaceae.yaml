scientific_name: Poaceae
synonyms: [Gramineae]
common_names:
  de: Süßgräser
  en: Grass family
intro:
  de: >-
    Mit etwa 12 000 Arten prägen die Süßgräser Wiesen, Steppen und Savannen und stellen alle Getreide.
    Weil sie vom Grund her nachwachsen, ertragen sie Schnitt und Verbiss. Ihre windbestäubten
    Blüten stehen in Ährchen. Zur Bestimmung prüft man zuerst den Blütenstand, also Ähre, Ährenrispe
    oder Rispe, dann Blütenzahl, Grannen, Blatthäutchen und Öhrchen.
  en: >-
    With about 12,000 species the grasses shape meadows, steppes and savannas and provide all
    the cereals. Because they regrow from the base they withstand cutting and grazing. Their wind-pollinated
    florets are grouped in spikelets. To identify one, first check whether the inflorescence is
    a spike, a spike-like panicle or a panicle, then the number of florets, awns, ligule and auricles.
features:
  - organ: stem
    de: Halm rund, meist hohl, mit verdickten Knoten
    en: Stem round, usually hollow, with swollen nodes
  - organ: leaf
    de: Blätter zweizeilig, mit meist offener Scheide und Blatthäutchen
    en: Leaves in two ranks, with a ligule and usually open sheath
  - organ: flower
    de: Ährchen mit Hüll-, Deck- und Vorspelzen
    en: Spikelets with glumes, lemmas and paleas
  - organ: fruit
    de: Frucht eine Karyopse
    en: Fruit a caryopsis
