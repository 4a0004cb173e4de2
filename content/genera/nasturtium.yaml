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
    de: Stängel hohl, an den Knoten wurzelnd
    en: Stem hollow, rooting at the nodes
  - organ: flower
    de: Blüten weiß, Staubbeutel gelb
    en: Flowers white, anthers yellow
  - organ: leaf
    de: Blätter gefiedert, ohne Rosette
    en: Leaves pinnate, without a rosette
