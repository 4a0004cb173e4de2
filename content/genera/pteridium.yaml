scientific_name: Pteridium
family: Dennstaedtiaceae
common_names:
  de: Adlerfarn
  en: Brackens
intro:
  de: >-
    Fast weltweit verbreitete, giftige Großfarne, die sich überwiegend mit Rhizomen ausbreiten.
    Je nach Auffassung bilden sie eine einzige oder wenige Arten. Ihr dichter Schatten und ihre
    Streu unterdrücken andere Pflanzen.
  en: >-
    Large, poisonous ferns of almost worldwide range that spread mainly by rhizomes. Depending
    on opinion they form one species or a few. Their dense shade and litter suppress other plants.
features:
  - organ: habit
    de: Sehr große, einzeln stehende, lang gestielte Wedel
    en: Very large, solitary, long-stalked fronds
  - organ: fruit
    de: Sori als Saum unter dem umgerollten Blattrand
    en: Sori in a seam beneath the rolled leaf margin
