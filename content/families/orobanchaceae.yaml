scientific_name: Orobanchaceae
synonyms: []
common_names:
  de: Sommerwurzgewächse
  en: Broomrape family
intro:
  de: >-
    Dies ist die größte Familie schmarotzender Blütenpflanzen. Bleiche Vollschmarotzer beziehen
    ihre gesamte Nahrung aus fremden Wurzeln; grüne Halbschmarotzer betreiben Fotosynthese und
    zapfen vor allem Wasser und Nährsalze ab. Letztere, etwa Klappertopf, Augentrost und Läusekraut,
    stehen in älteren Floren bei den Scrophulariaceae. Viele Arten welken gepflückt rasch und
    werden beim Trocknen schwarz.
  en: >-
    This is the largest family of parasitic flowering plants. Pale total parasites draw all their
    food from other plants' roots; green hemiparasites photosynthesise and mainly tap water and
    minerals. Older floras list the latter, such as yellow-rattles, eyebrights and louseworts,
    under Scrophulariaceae. Many species wilt quickly when picked and turn black on drying.
features:
  - organ: habit
    de: Wurzelschmarotzer, grün oder ohne Blattgrün
    en: Root parasites, green or without chlorophyll
  - organ: flower
    de: Blüten zweilippig, ungespornt, Oberlippe meist helmförmig
    en: Flowers two-lipped, unspurred, upper lip usually hooded
  - organ: flower
    de: Vier Staubblätter; Blüten in Ähren oder Trauben
    en: Four stamens; flowers in spikes or racemes
  - organ: fruit
    de: Kapsel, keine vier Teilfrüchte
    en: A capsule, not four nutlets
