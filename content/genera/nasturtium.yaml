scientific_name: Nasturtium
family: Brassicaceae
common_names:
  de: Brunnenkresse
  en: Water-cresses
intro:
  de: >-
    Wintergrüne Wasserpflanzen klarer Quellen und Bäche. Die zwei heimischen Arten und ihr Bastard
    lassen sich nur an reifen Schoten und Samen trennen. Mit der Kapuzinerkresse sind sie nicht
    näher verwandt.
  en: >-
    Evergreen aquatics of clear springs and streams. The two native species and their hybrid can
    be separated only by ripe pods and seeds. The garden nasturtium, Tropaeolum, belongs to another
    family.
features:
  - organ: stem
    de: Hohl, an den Knoten wurzelnd
    en: Hollow, rooting at the nodes
  - organ: flower
    de: Weiß, Staubbeutel gelb
    en: White, anthers yellow
  - organ: leaf
    de: Gefiedert, ohne Rosette
    en: Pinnate, without a rosette
