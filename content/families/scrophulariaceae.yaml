scientific_name: Scrophulariaceae
synonyms: []
common_names:
  de: Braunwurzgewächse
  en: Figwort family
intro:
  de: >-
    Die einstigen Rachenblütler erwiesen sich als Sammelbecken nicht näher verwandter Gruppen
    und wurden aufgeteilt: Ehrenpreis, Fingerhut und Leinkraut gingen an die Wegerichgewächse,
    die Halbschmarotzer an die Sommerwurzgewächse. Geblieben sind bei uns vor allem Braunwurz
    und Königskerze, neu hinzu kam der Sommerflieder (früher Buddlejaceae). Die größte Vielfalt
    hat die Familie heute im südlichen Afrika.
  en: >-
    The old figwort family proved to be a collection of unrelated groups and was broken up: speedwells,
    foxgloves and toadflaxes went to the plantain family, the hemiparasites to the broomrape family.
    In our area chiefly figworts and mulleins remain, joined by the butterfly-bushes (formerly
    Buddlejaceae). The family's greatest diversity now lies in southern Africa.
features:
  - organ: habit
    de: Hohe, nicht schmarotzende Kräuter oder Sträucher, oft filzig
    en: Tall, non-parasitic herbs or shrubs, often felted
  - organ: flower
    de: 'Krone verwachsen, ungespornt: radförmig, bauchig oder engröhrig'
    en: 'Corolla fused, unspurred: wheel-shaped, pot-bellied or narrow-tubed'
  - organ: flower
    de: Vier oder fünf Staubblätter, teils mit wolligen Fäden
    en: Four or five stamens, sometimes with woolly filaments
  - organ: fruit
    de: Zweiklappige Kapsel mit vielen kleinen Samen
    en: Two-valved capsule with many small seeds
