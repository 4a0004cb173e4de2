scientific_name: Poa
family: Poaceae
common_names:
  de: Rispengräser
  en: Meadow-grasses
intro:
  de: >-
    Die namengebende Gattung der Süßgräser ist mit mehreren hundert Arten von der Pflasterfuge
    bis zum Gipfelgrat vertreten. Wichtig für die Bestimmung sind Blatthäutchen, Ausläufer und
    Halmquerschnitt.
  en: >-
    The genus that gives the grass family its name has several hundred species, found from pavement
    cracks to summit ridges. Ligule, runners and the cross-section of the culm matter most for
    identification.
features:
  - organ: flower
    de: Kleine, mehrblütige, grannenlose Ährchen mit gekielten Deckspelzen
    en: Small, several-flowered, awnless spikelets with keeled lemmas
  - organ: leaf
    de: Spreite mit Doppelrille und Kahnspitze
    en: Blade with a double groove and boat-shaped tip
