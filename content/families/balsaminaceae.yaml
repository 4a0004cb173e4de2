scientific_name: Balsaminaceae
synonyms: []
common_names:
  de: Balsaminengewächse
  en: Balsam family
intro:
  de: >-
    Bis auf eine Art gehören alle Mitglieder zur Gattung Impatiens, die in den Bergwäldern Afrikas
    und Asiens ihre größte Vielfalt erreicht; auch das Fleißige Lieschen zählt dazu. Die wasserreichen,
    zarten Pflanzen brauchen feuchte Luft. Ihre Staubbeutel sitzen wie eine Kappe über der Narbe
    und geben diese erst frei, wenn sie abfallen.
  en: >-
    All members but one belong to the genus Impatiens, which is most diverse in the mountain forests
    of Africa and Asia and includes the Busy Lizzie. These watery, delicate plants need humid
    air. Their anthers sit like a cap over the stigma and expose it only when they drop off.
features:
  - organ: stem
    de: Stängel saftig, glasig durchscheinend, an den Knoten verdickt
    en: Stem juicy, translucent, swollen at the nodes
  - organ: flower
    de: Blüten zweiseitig symmetrisch, mit gefärbtem, gesporntem Kelchblatt
    en: Flowers bilateral, with a coloured, spurred sepal
  - organ: fruit
    de: Kapsel, die bei Berührung explodiert
    en: Capsule that explodes when touched
