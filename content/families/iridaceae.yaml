scientific_name: Iridaceae
synonyms: []
common_names:
  de: Schwertliliengewächse
  en: Iris family
intro:
  de: >-
    Die gut 2000 Arten haben ihren Schwerpunkt im südlichen Afrika und überdauern mit Rhizomen
    oder Knollen. Bei uns wachsen Schwertlilien, Krokusse und Siegwurzen, die trotz sehr verschiedener
    Blüten ein sicheres Merkmal teilen: Sie haben nur drei Staubblätter, Lilien- und Amaryllisgewächse
    dagegen sechs.
  en: >-
    The 2,000 or more species are centred on southern Africa and survive by rhizomes or corms.
    Our flora has irises, crocuses and gladioli, which despite very different flowers share one
    reliable character: they have only three stamens, whereas the lily and amaryllis families
    have six.
features:
  - organ: flower
    de: Sechs auffällige Perigonblätter, aber nur drei Staubblätter
    en: Six showy tepals but only three stamens
  - organ: flower
    de: Fruchtknoten unterständig, Griffel dreiästig
    en: Ovary inferior, style three-branched
  - organ: leaf
    de: Blätter schwertförmig reitend oder grasartig
    en: Leaves sword-shaped in flat fans, or grass-like
