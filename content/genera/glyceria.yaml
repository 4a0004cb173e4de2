scientific_name: Glyceria
family: Poaceae
common_names:
  de: Schwaden, Süßgräser
  en: Sweet-grasses
intro:
  de: >-
    Ausdauernde Sumpf- und Wassergräser mit luftführendem Gewebe, die Gräben, Bäche und Teiche
    säumen. Der Name leitet sich vom griechischen Wort für süß ab. Die flutenden Arten trennt
    man nach ihren Deckspelzen.
  en: >-
    Perennial marsh and water grasses with air-filled tissue that line ditches, streams and ponds.
    The name comes from the Greek word for sweet. The floating species are told apart by their
    lemmas.
features:
  - organ: leaf
    de: Scheiden geschlossen, Spreiten mit Kahnspitze
    en: Sheaths closed, blades with a boat-shaped tip
  - organ: flower
    de: Deckspelzen grannenlos, gerundet, mit sieben kräftigen Nerven
    en: Lemmas awnless, rounded, with seven strong veins
