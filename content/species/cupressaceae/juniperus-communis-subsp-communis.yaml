id: 391
scientific_name: Juniperus communis subsp. communis
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Wacholder
  de_ch: Gewöhnlicher Wacholder
  en: Common Juniper
levels: [L1, L2, L3, SILVER]
height_cm: [100, 1000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Nadeln und Zapfen enthalten nierenreizendes ätherisches Öl. Der sehr giftige Sadebaum trägt
    ähnliche Beerenzapfen, aber Schuppenblätter.
  en: >-
    Needles and cones contain an essential oil that irritates the kidneys. The highly poisonous
    Savin has similar cones but scale leaves.
key_features:
  - organ: leaf
    de: Nadeln zu dritt, starr abstehend, oberseits mit weißem Band
    en: Needles in threes, rigidly spreading, white-banded above
  - organ: habit
    de: Aufrechter, oft säulenförmiger Strauch
    en: Upright, often columnar shrub
  - organ: fruit
    de: Kugelige, blau bereifte Beerenzapfen
    en: Globular berry-like cones with a blue bloom
morphology:
  de: >-
    Der meist vom Grund an verzweigte, graugrüne Strauch hat eine längsfaserig abschälende Rinde.
    Seine geraden, 10–20 mm langen Nadeln laufen in eine scharfe Spitze aus und stehen in deutlich
    getrennten Quirlen. An weiblichen Pflanzen hängen grüne und schwarzblaue Zapfen nebeneinander,
    weil sie erst im zweiten oder dritten Jahr reifen.
  en: >-
    This grey-green shrub, usually branched from the base, has bark that peels in long fibres.
    Its straight needles, 10–20 mm long, taper to a sharp point and stand in clearly separated
    whorls. Female plants carry green and blue-black cones side by side, because these take two
    or three years to ripen.
facts:
  de: >-
    Weil Schafe die stechenden Zweige meiden, entstanden durch Beweidung die Wacholderheiden der
    Schwäbischen Alb und der Lüneburger Heide. Im Schatten aufkommender Bäume stirbt er ab. Drosseln
    verbreiten seine Samen.
  en: >-
    Because sheep avoid its prickly shoots, grazing created the juniper heaths of the Swabian
    Alb and Lüneburg Heath. It dies in the shade of encroaching trees. Thrushes disperse its seeds.
traits:
  plant_group: [conifer]
  growth_form: [shrub]
  scent: [resinous]
  flower_sex: [dioecious]
  leaf_arrangement: [whorled]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [blue_green]
  leaf_persistence: [evergreen]
  needle_grouping: [threes]
  needle_stripes: [above]
  bark: [peeling]
  fruit_type: [berry_cone]
  fruit_color: [blue]
  habitat: [dry_grassland, heath, forest]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, acidic]
  light: [sun]
