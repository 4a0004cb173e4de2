scientific_name: Polypodium
family: Polypodiaceae
common_names:
  de: Tüpfelfarn
  en: Polypodies
intro:
  de: >-
    Wintergrüne Farne, die mit oberflächlichen Rhizomen über Felsen, Mauern und Baumrinde kriechen.
    Die drei mitteleuropäischen Arten ähneln sich stark und werden am sichersten mikroskopisch
    an den Sporangien unterschieden.
  en: >-
    Evergreen ferns that creep over rocks, walls and bark by surface rhizomes. The three Central
    European species are very alike and are most reliably separated by their sporangia under a
    microscope.
features:
  - organ: leaf
    de: Wedel einzeln stehend, einfach fiederteilig
    en: Fronds borne singly, once pinnately lobed
  - organ: fruit
    de: Große, schleierlose Sori in zwei Reihen
    en: Large, naked sori in two rows
