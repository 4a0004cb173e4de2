scientific_name: Holcus
family: Poaceae
common_names:
  de: Honiggräser
  en: Soft-grasses
intro:
  de: >-
    Weich behaarte, graugrüne Gräser mit blassen, oft rosa überlaufenen Rispen. Die beiden heimischen
    Arten bevorzugen kalkarme Böden und unterscheiden sich in Wuchsform, Verteilung der Haare
    und Gestalt der Granne.
  en: >-
    Softly hairy, grey-green grasses with pale, often pink-tinged panicles. The two native species
    prefer lime-poor soils and differ in growth form, in where they are hairy and in the shape
    of the awn.
features:
  - organ: flower
    de: Ährchen zweiblütig, obere Blüte männlich und begrannt
    en: Spikelets two-flowered, upper floret male and awned
  - organ: stem
    de: Zumindest die Halmknoten weich behaart
    en: At least the culm nodes softly hairy
