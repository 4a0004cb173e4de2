scientific_name: Thesium
family: Santalaceae
common_names:
  de: Leinblatt
  en: Bastard-toadflaxes
intro:
  de: >-
    Unauffällige Halbschmarotzer magerer Rasen, in der Schweiz Bergflachs genannt. Die meisten
    der rund dreihundert Arten wachsen im südlichen Afrika. Bestimmt wird nach der Zahl der Hochblätter
    und der Blütenhülle auf der Frucht.
  en: >-
    Unobtrusive hemiparasites of unfertilised turf. Most of the three hundred or so species grow
    in southern Africa. They are identified by the number of bracts and by the perianth that remains
    on the fruit.
features:
  - organ: habit
    de: Gelbgrünes, im Boden wurzelndes Kraut mit schmalen Blättern
    en: Yellow-green, narrow-leaved herb rooted in the soil
  - organ: flower
    de: Blüten klein, außen grün, innen weiß
    en: Flowers small, green outside, white inside
