scientific_name: Lilium
family: Liliaceae
common_names:
  de: Lilien
  en: Lilies
intro:
  de: >-
    Rund hundert stattliche Stauden der Nordhalbkugel mit Zwiebeln aus losen, fleischigen Schuppen.
    Heimisch und geschützt sind der Türkenbund mit hängenden und die Feuer-Lilie mit aufrechten
    Blüten.
  en: >-
    Around a hundred stately perennials of the northern hemisphere with bulbs of loose, fleshy
    scales. The native, protected species are the Martagon Lily, with hanging flowers, and the
    Orange Lily, with upright ones.
features:
  - organ: flower
    de: Große Blüten mit langem Griffel und beweglichen Staubbeuteln
    en: Large flowers with a long style and pivoting anthers
  - organ: stem
    de: Hoher, reich beblätterter Stängel
    en: Tall, very leafy stem
