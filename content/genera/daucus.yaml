scientific_name: Daucus
family: Apiaceae
common_names:
  de: Möhren
  en: Carrots
intro:
  de: >-
    Borstige Kräuter mit Schwerpunkt im Mittelmeergebiet, von denen nur eine Art Mitteleuropa
    erreicht. Ihre stacheligen Früchte werden im Fell von Tieren verschleppt. Die Kulturmöhre
    entstand aus asiatischen Wildformen.
  en: >-
    Bristly herbs centred on the Mediterranean, of which just one species reaches Central Europe.
    Their spiny fruits are carried in the fur of animals. The cultivated carrot arose from wild
    forms in Asia.
features:
  - organ: flower
    de: Hüllblätter groß und fiederteilig
    en: Bracts large and pinnately divided
  - organ: fruit
    de: Früchte mit Stacheln in Längsreihen
    en: Fruits with spines in lengthwise rows
