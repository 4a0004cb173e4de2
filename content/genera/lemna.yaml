scientific_name: Lemna
family: Araceae
common_names:
  de: Wasserlinsen
  en: Duckweeds
intro:
  de: >-
    Winzige, frei treibende Wasserpflanzen, die sich fast nur durch Sprossung vermehren. Lange
    bildeten sie mit ihren Verwandten die Familie Lemnaceae. Die ähnliche Teichlinse hat an jedem
    Glied ein ganzes Wurzelbüschel.
  en: >-
    Tiny, free-floating water plants that multiply almost solely by budding. With their relatives
    they long formed the family Lemnaceae. The similar Greater Duckweed has a whole tuft of roots
    on each frond.
features:
  - organ: habit
    de: Blattartige, schwimmende Glieder von wenigen Millimetern
    en: Leaf-like floating fronds a few millimetres across
  - organ: habit
    de: Eine Wurzel je Glied
    en: One root per frond
