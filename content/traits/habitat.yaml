- code: habitat
  is_multi: true
  example: {organ: habit, kind: photo}
  label:
    de: Lebensraum
    en: Habitat
  help:
    de: >-
      Wähle, was die Pflanze auf wenigen Metern umgibt. Ruderalstellen sind Wegränder, Schutt-
      und Brachflächen; in Schneetälchen liegt der Schnee bis in den Sommer. Hochstaudenfluren
      sind üppige, ungemähte Bestände großer Kräuter.
    en: >-
      Choose what surrounds the plant within a few metres. Waste ground includes waysides, rubble
      and fallow land; in a snowbed the snow lies until summer. Tall-herb stands are lush, unmown
      growths of large herbs.
  values:
    forest: {de: Wald, en: Forest}
    forest_edge: {de: 'Waldrand, Hecke', en: 'Forest edge, hedge'}
    meadow: {de: 'Wiese, Weide', en: 'Meadow, pasture'}
    dry_grassland: {de: Trockenrasen, en: Dry grassland}
    wetland: {de: 'Ried, Nasswiese', en: 'Fen, wet meadow'}
    bog: {de: Hochmoor, en: Bog}
    water: {de: 'Gewässer, Ufer', en: 'Water, banks'}
    arable: {de: Acker, en: Arable field}
    ruderal: {de: Ruderalstelle, en: Waste ground}
    rock: {de: 'Fels, Mauer', en: 'Rock, wall'}
    scree: {de: 'Geröll, Kies', en: 'Scree, gravel'}
    alpine_grassland: {de: Alpiner Rasen, en: Alpine grassland}
    snowbed: {de: Schneetälchen, en: Snowbed}
    heath: {de: Heide, en: Heath}
    tall_herbs: {de: Hochstaudenflur, en: Tall herbs}

- code: altitude
  is_multi: true
  example: {organ: habit, kind: photo}
  label:
    de: Höhenstufe
    en: Altitude belt
  help:
    de: >-
      Kollin ist das Tief- und Hügelland bis etwa 700 m, montan die Stufe der Buchen- und Tannenwälder
      bis etwa 1500 m. Subalpin reicht mit Fichten und Lärchen bis zur Waldgrenze, alpin liegt
      darüber.
    en: >-
      Lowland and hills reach to about 700 m, and the montane belt of beech and fir forest to
      about 1,500 m. The subalpine belt of spruce and larch extends to the tree line, and the
      alpine belt lies above it.
  values:
    colline: {de: Kollin, en: Lowland}
    montane: {de: Montan, en: Montane}
    subalpine: {de: Subalpin, en: Subalpine}
    alpine: {de: Alpin, en: Alpine}

- code: soil_moisture
  is_multi: true
  example: {organ: habit, kind: photo}
  label:
    de: Bodenfeuchte
    en: Soil moisture
  help:
    de: >-
      Beurteile den Standort übers Jahr, nicht nach dem letzten Regen. Frisch ist ein durchschnittlicher
      Wiesen- oder Waldboden. Feuchter Boden trocknet kaum je aus, in nassem füllt sich dein Fußabdruck
      mit Wasser.
    en: >-
      Judge the site over the year, not by the last rain. Moderate is an average meadow or forest
      soil. Damp soil hardly ever dries out, and in wet soil your footprint fills with water.
  values:
    dry: {de: Trocken, en: Dry}
    fresh: {de: Frisch, en: Moderate}
    damp: {de: Feucht, en: Damp}
    wet: {de: Nass, en: Wet}

- code: soil_reaction
  is_multi: true
  example: {organ: habit, kind: photo}
  label:
    de: Bodenreaktion
    en: Soil acidity
  help:
    de: >-
      Saure Böden liegen über Granit, Gneis, Sand oder Torf, oft mit Heidelbeere und Heidekraut.
      Kalkreiche liegen über hellem Kalkstein oder Dolomit. Eine geologische Karte hilft.
    en: >-
      Acidic soils lie over granite, gneiss, sand or peat, often with bilberry and heather. Lime-rich
      soils lie over pale limestone or dolomite. A geological map helps.
  values:
    acidic: {de: Sauer, en: Acidic}
    neutral: {de: Neutral, en: Neutral}
    calcareous: {de: Kalkreich, en: Lime-rich}

- code: light
  is_multi: true
  example: {organ: habit, kind: photo}
  label:
    de: Licht
    en: Light
  help:
    de: >-
      Wie viel Sonne bekommt die Stelle im Sommer, wenn die Bäume belaubt sind? Halbschatten herrscht
      an Waldrändern, in Hecken und in lichten Wäldern.
    en: >-
      How much sun does the spot get in summer, when the trees are in leaf? Half shade is found
      at forest edges, in hedges and in open woods.
  values:
    shade: {de: Schatten, en: Shade}
    half_shade: {de: Halbschatten, en: Half shade}
    sun: {de: Sonne, en: Sun}
