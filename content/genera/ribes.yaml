scientific_name: Ribes
family: Grossulariaceae
common_names:
  de: Johannis- und Stachelbeeren
  en: Currants and gooseberries
intro:
  de: >-
    Über 150 Sträucher der nördlichen gemäßigten Zone und der Anden. Die Johannisbeeren sind unbewehrt
    und blühen in Trauben, die Stachelbeeren tragen Stacheln und nur wenige Blüten. Mehrere Arten
    verwildern aus Gärten.
  en: >-
    More than 150 shrubs of the north temperate zone and the Andes. Currants are unarmed and flower
    in racemes, while gooseberries have spines and only a few flowers. Several species escape
    from gardens.
features:
  - organ: leaf
    de: Blätter wechselständig, handförmig gelappt
    en: Leaves alternate, palmately lobed
  - organ: fruit
    de: Beere, vom vertrockneten Kelch gekrönt
    en: Berry crowned by the withered calyx
