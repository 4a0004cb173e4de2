scientific_name: Deschampsia
family: Poaceae
common_names:
  de: Schmielen
  en: Hair-grasses
intro:
  de: >-
    Dichthorstige Gräser feuchter Standorte in den kühlen Zonen beider Erdhälften; eine Art wächst
    sogar in der Antarktis. Neben der häufigen Rasen-Schmiele gibt es bei uns seltene Spezialisten
    der Seeufer.
  en: >-
    Densely tufted grasses of damp places in the cool zones of both hemispheres; one species even
    grows in Antarctica. Besides the common Tufted Hair-grass there are rare specialists of lake
    shores here.
features:
  - organ: flower
    de: Kleine, glänzende, zweiblütige Ährchen in weiter Rispe
    en: Small, shiny, two-flowered spikelets in a wide panicle
  - organ: leaf
    de: Blätter stark gerippt, Blatthäutchen lang und spitz
    en: Leaves strongly ribbed, ligule long and pointed
