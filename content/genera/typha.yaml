scientific_name: Typha
family: Typhaceae
common_names:
  de: Rohrkolben
  en: Bulrushes
intro:
  de: >-
    Weltweit verbreitete Röhrichtpflanzen mit kräftigen Rhizomen und zigarrenförmigen Fruchtständen.
    Die Arten unterscheidet man nach der Blattbreite und danach, ob zwischen weiblichem und männlichem
    Kolben eine Lücke bleibt.
  en: >-
    Reed-bed plants found worldwide, with stout rhizomes and cigar-shaped fruiting heads. The
    species are distinguished by leaf width and by whether a gap separates the female part of
    the spike from the male.
features:
  - organ: flower
    de: Walzlicher, brauner weiblicher Kolben unter dem männlichen
    en: Cylindrical brown female spike below the male one
  - organ: fruit
    de: Winzige Früchte mit langen Flughaaren
    en: Tiny fruits with long hairs
