scientific_name: Asplenium
family: Aspleniaceae
common_names:
  de: Streifenfarn
  en: Spleenworts
intro:
  de: >-
    Mit rund 700 Arten eine der größten Farngattungen. Die heimischen sind kleine, meist wintergrüne
    Bewohner von Felsspalten und Mauern, oft streng an Kalk, Silikat oder Serpentin gebunden.
  en: >-
    With some 700 species this is one of the largest fern genera. The native ones are small, mostly
    evergreen inhabitants of crevices and walls, often strictly tied to limestone, siliceous rock
    or serpentine.
features:
  - organ: fruit
    de: Sori strichförmig mit seitlichem Schleier
    en: Sori linear with a lateral indusium
  - organ: habit
    de: Kleine Büschel geteilter Wedel im Gestein
    en: Small tufts of divided fronds on rock
