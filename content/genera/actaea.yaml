scientific_name: Actaea
family: Ranunculaceae
common_names:
  de: Christophskraut
  en: Baneberries
intro:
  de: >-
    Schattenstauden der nördlichen Laubwälder mit großen, zusammengesetzten Blättern. In Mitteleuropa
    wächst nur eine Art, die mit ihrem einzigen Fruchtblatt und ihren Beeren aus dem Rahmen der
    Familie fällt.
  en: >-
    Shade perennials of northern broadleaved forests, with large compound leaves. Only one species
    grows in Central Europe, and its single carpel and its berries set it apart from the rest
    of the family.
features:
  - organ: fruit
    de: Beere aus einem einzigen Fruchtblatt
    en: Berry formed from a single carpel
  - organ: flower
    de: Blüten klein, weiß, in kurzer Traube
    en: Flowers small, white, in a short raceme
