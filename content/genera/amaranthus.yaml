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
    de: Blüten eingeschlechtig, trockenhäutig, oft mit stechenden Vorblättern
    en: Flowers unisexual, papery, often with prickly bracteoles
  - organ: leaf
    de: Blätter ganzrandig, gestielt, nie bemehlt
    en: Leaves entire, stalked, never mealy
