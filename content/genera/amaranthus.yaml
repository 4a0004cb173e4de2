scientific_name: Amaranthus
family: Amaranthaceae
common_names:
  de: Amarant, Fuchsschwanz
  en: Amaranths
intro:
  de: >-
    Wärmeliebende Einjährige, die größtenteils aus Amerika eingeschleppt wurden und spät im Jahr
    auf Äckern und Schuttplätzen erscheinen. Zur Bestimmung braucht man die Hüllblätter der weiblichen
    Blüten und reife Früchte.
  en: >-
    Warmth-loving annuals, mostly introduced from the Americas, that appear late in the year in
    fields and on waste ground. Identification requires the tepals of the female flowers and ripe
    fruits.
features:
  - organ: flower
    de: Eingeschlechtig, trockenhäutig, oft mit stechenden Vorblättern
    en: Unisexual, papery, often with prickly bracteoles
  - organ: leaf
    de: Ganzrandig, gestielt, nie bemehlt
    en: Entire, stalked, never mealy
