scientific_name: Allium
family: Amaryllidaceae
common_names:
  de: Lauche
  en: Onions and garlics
intro:
  de: >-
    Fast tausend Arten von Zwiebelpflanzen, deren Geruch erst bei Verletzung aus Schwefelverbindungen
    entsteht. Die Blätter sind flach oder röhrig, und manche Arten ersetzen Blüten durch Brutzwiebeln.
    Früher bildeten sie die Familie Alliaceae.
  en: >-
    Nearly a thousand species of bulbous plants whose smell arises from sulphur compounds only
    when they are bruised. The leaves are flat or tubular, and some species replace flowers with
    bulbils. They formerly made up the family Alliaceae.
features:
  - organ: leaf
    de: Blätter zerrieben mit Zwiebel- oder Knoblauchgeruch
    en: Leaves smelling of onion or garlic when crushed
  - organ: flower
    de: Scheindolde mit häutiger Hülle, Fruchtknoten oberständig
    en: Umbel with a papery spathe, ovary superior
