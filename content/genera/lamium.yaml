scientific_name: Lamium
family: Lamiaceae
common_names:
  de: Taubnesseln
  en: Dead-nettles
intro:
  de: >-
    Taubnesseln tragen nesselähnliches Laub ohne Brennhaare und gaben der Familie den wissenschaftlichen
    Namen. Ihre Hummelblüten hinterlassen Teilfrüchte, die Ameisen verschleppen. Die gelb blühenden
    Goldnesseln führt die deutsche Liste als eigene Gattung Galeobdolon.
  en: >-
    Dead-nettles have nettle-like foliage without stinging hairs and gave the family its scientific
    name. Their bumblebee flowers leave nutlets that ants carry away. The German checklist treats
    the yellow archangels as a separate genus, Galeobdolon.
features:
  - organ: flower
    de: Oberlippe hoch helmförmig gewölbt
    en: Upper lip arched into a tall hood
  - organ: flower
    de: Seitenlappen der Unterlippe meist zu Zähnchen verkümmert
    en: Side lobes of the lower lip usually reduced to small teeth
  - organ: fruit
    de: Teilfrüchte scharf dreikantig, oben gestutzt
    en: Nutlets sharply three-angled, flat-topped
