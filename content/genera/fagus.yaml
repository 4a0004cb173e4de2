scientific_name: Fagus
family: Fagaceae
common_names:
  de: Buche
  en: Beeches
intro:
  de: >-
    Etwa zehn Arten bilden in Europa, Ostasien und Nordamerika schattige Wälder feuchtgemäßigter
    Klimate. Ihre dünne Rinde entwickelt keine Borke und bekommt bei plötzlicher Freistellung
    leicht einen Sonnenbrand.
  en: >-
    About ten species form shady forests in the moist temperate parts of Europe, eastern Asia
    and North America. Their thin bark never becomes rugged and is easily scorched when suddenly
    exposed to sun.
features:
  - organ: fruit
    de: Dreikantige Nüsse in vierklappigem Becher
    en: Three-sided nuts in a four-valved husk
  - organ: stem
    de: Knospen lang, schlank und spitz
    en: Buds long, slender and pointed
