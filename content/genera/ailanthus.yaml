scientific_name: Ailanthus
family: Simaroubaceae
common_names:
  de: Götterbaum
  en: Trees-of-heaven
intro:
  de: >-
    Die raschwüchsigen Bäume stammen aus Asien und Nordaustralien. Ihr Name geht auf ein molukkisches
    Wort für Himmelsbaum zurück. Eine winterharte Art hat sich weltweit in Städten und warmen
    Landschaften ausgebreitet.
  en: >-
    These fast-growing trees come from Asia and northern Australia. Their name goes back to a
    Moluccan word for sky tree. One hardy species has spread through towns and warm regions worldwide.
features:
  - organ: leaf
    de: Fiedern mit Drüsen an den untersten Zähnen
    en: Leaflets with glands on the lowest teeth
  - organ: fruit
    de: Längliche Flügelnüsse mit zentralem Samen
    en: Oblong samaras with a central seed
