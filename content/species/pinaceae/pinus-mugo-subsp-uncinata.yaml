id: 537
scientific_name: Pinus mugo subsp. uncinata
author: (DC.) Domin
synonyms: [Pinus uncinata]
common_names:
  de: Haken-Kiefer
  de_ch: Aufrechte Berg-Föhre
  en: Mountain Pine
levels: [L3]
height_cm: [500, 2500]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Harz und Nadeln enthalten schwach giftige Terpene.
  en: The resin and needles contain mildly poisonous terpenes.
key_features:
  - organ: fruit
    de: Zapfen schief, Schuppenschilder einer Seite hakig zurückgebogen
    en: Cones lopsided, scale tips on one side hooked backwards
  - organ: stem
    de: Stamm aufrecht, bis in die Krone grauschwarz
    en: Trunk upright, grey-black right into the crown
  - organ: leaf
    de: Nadeln zu zweit, dunkelgrün
    en: Needles in pairs, dark green
morphology:
  de: >-
    Der meist einstämmige Baum hat eine schmal kegelförmige, düster wirkende Krone. Seine steifen,
    3–6 cm langen Nadeln bleiben viele Jahre am Zweig und stehen daher sehr dicht. Die fast sitzenden,
    glänzend braunen Zapfen sind 4–6 cm lang und auf der vom Zweig abgewandten Seite viel kräftiger
    entwickelt.
  en: >-
    Usually single-stemmed, this tree has a narrowly conical, sombre crown. Its stiff needles,
    3–6 cm long, stay on the twig for many years and so stand very densely. The almost stalkless,
    glossy brown cones are 4–6 cm long and far more strongly developed on the side facing away
    from the branch.
facts:
  de: >-
    Die auch Spirke genannte westliche Sippe weicht der Konkurrenz auf Extremstandorte aus: trockene
    Dolomithänge, Felsgrate und Hochmoorränder. Im Schweizerischen Nationalpark bildet sie ausgedehnte
    Wälder. Uncinata bedeutet hakig.
  en: >-
    This western race escapes competition on extreme sites: dry dolomite slopes, rocky ridges
    and the margins of raised bogs. It forms extensive forests in the Swiss National Park. Uncinata
    means hooked.
traits:
  plant_group: [conifer]
  growth_form: [tree]
  scent: [resinous]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [dark_glossy, green]
  leaf_persistence: [evergreen]
  needle_grouping: [pairs]
  needle_stripes: [none]
  bark: [scaly]
  fruit_type: [cone]
  cone_posture: [spreading]
  habitat: [forest, bog]
  altitude: [montane, subalpine]
  soil_moisture: [dry, wet]
  soil_reaction: [calcareous, acidic]
  light: [sun]
