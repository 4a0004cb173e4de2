scientific_name: Solanum
family: Solanaceae
common_names:
  de: Nachtschatten
  en: Nightshades
intro:
  de: >-
    Mit weit über tausend, vor allem südamerikanischen Arten ist dies eine der größten Pflanzengattungen.
    Kartoffel, Tomate und Aubergine gehören dazu. Die grünen Teile und die Beeren der heimischen
    Wildarten enthalten giftige Steroidalkaloide.
  en: >-
    With well over a thousand species, mainly South American, this is one of the largest plant
    genera. Potato, tomato and aubergine belong to it. The green parts and berries of the native
    wild species contain poisonous steroidal alkaloids.
features:
  - organ: flower
    de: Blüten sternförmig, gelbe Staubbeutel zu einem Kegel zusammenneigend
    en: Flowers star-shaped, yellow anthers meeting in a cone
  - organ: fruit
    de: Vielsamige Beere mit kleinem Kelch
    en: Many-seeded berry with a small calyx
