- code: plant_group
  is_multi: false
  example: {organ: habit, kind: photo}
  label:
    de: Pflanzengruppe
    en: Plant group
  help:
    de: >-
      Kräuter sind Blütenpflanzen ohne Holz. Süßgräser haben runde Halme mit Knoten, Sauergräser
      meist dreikantige ohne Knoten, Binsengewächse winzige sechszählige Blüten. Farne, Schachtelhalme
      und Bärlappe blühen nie, sie bilden Sporen.
    en: >-
      Herbs are flowering plants without wood. Grasses have round stems with nodes, sedges mostly
      three-sided ones without nodes, and rushes tiny six-parted flowers. Ferns, horsetails and
      clubmosses never flower; they make spores.
  values:
    herb: {de: Kraut, en: Herb}
    woody: {de: Laubgehölz, en: Broadleaf woody plant}
    conifer: {de: Nadelgehölz, en: Conifer}
    grass: {de: Süßgras, en: Grass}
    sedge: {de: Sauergras, en: Sedge}
    rush: {de: Binsengewächs, en: Rush}
    fern: {de: Farn, en: Fern}
    horsetail: {de: Schachtelhalm, en: Horsetail}
    clubmoss: {de: Bärlapp, en: Clubmoss}

- code: growth_form
  is_multi: true
  example:
    organ: habit
    kind: photo
    prefer:
      underground_organ: [taproot, fibrous, rhizome]
  label:
    de: Wuchsform
    en: Growth form
  help:
    de: >-
      Betrachte die ganze Pflanze. Aufsteigende Stängel liegen erst am Boden und biegen sich dann
      hoch; bei einer Rosette stehen die Blätter im Kreis am Boden. Ein Horst ist ein dichtes
      Büschel aus Halmen oder Wedeln, ein Zwergstrauch höchstens etwa kniehoch.
    en: >-
      Look at the whole plant. Ascending stems lie on the ground first and then bend upwards;
      in a rosette the leaves form a circle on the ground. A tuft is a dense clump of stems or
      fronds, and a dwarf shrub is about knee-high at most.
  values:
    tree: {de: Baum, en: Tree}
    shrub: {de: Strauch, en: Shrub}
    dwarf_shrub: {de: Zwergstrauch, en: Dwarf shrub}
    climber: {de: Kletternd, en: Climbing}
    upright: {de: Aufrecht, en: Upright}
    ascending: {de: Aufsteigend, en: Ascending}
    creeping: {de: Kriechend, en: Creeping}
    rosette: {de: Rosette, en: Rosette}
    cushion: {de: Polster, en: Cushion}
    tuft: {de: Horst, en: Tuft}
    floating: {de: Schwimmend, en: Floating}

- code: graminoid_habit
  is_multi: false
  applies_when:
    plant_group: [grass, sedge, rush]
  example: {organ: habit, kind: drawing}
  label:
    de: Gras auf den ersten Blick
    en: Grass at first glance
  help:
    de: >-
      Betrachte bei Gräsern, Sauergräsern und Binsen die ganze Pflanze. Wiesengräser sind mittelhoch
      und flachblättrig, schilfartige Pflanzen hoch und in dichten Beständen, binsenartige bestehen
      fast nur aus runden Halmen.
    en: >-
      In grasses, sedges and rushes, look at the whole plant. Meadow grasses are of medium height
      with flat leaves, reed-like plants are tall and form dense stands, and rush-like ones are
      little more than round stems.
  values:
    low_tuft: {de: Niedriges Büschel, en: Low tuft}
    wiry_tuft: {de: Feinborstiger Horst, en: 'Fine, wiry tuft'}
    meadow_grass: {de: Wie Wiesengras, en: Like meadow grass}
    soft_arching: {de: Weich überhängend, en: Soft and arching}
    coarse_tussock: {de: 'Großer, derber Horst', en: 'Large, coarse tussock'}
    reed_like: {de: Schilfartig, en: Reed-like}
    rush_like: {de: Binsenartig, en: Rush-like}

- code: height
  is_multi: true
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Wuchshöhe
    en: Height
  help:
    de: >-
      Miss eine ausgewachsene Pflanze vom Boden bis zur Spitze des Blütenstands. Eine Handbreite
      sind etwa 10 cm, das Knie liegt bei etwa 50 cm. Gemähte oder abgeweidete Pflanzen bleiben
      kleiner.
    en: >-
      Measure a full-grown plant from the ground to the top of its flowers. A hand is about 10
      cm wide, and your knee is at about 50 cm. Mown or grazed plants stay smaller.
  values:
    under_10_cm: {de: Unter 10 cm, en: Under 10 cm}
    10_to_30_cm: {de: 10–30 cm, en: 10–30 cm}
    30_to_60_cm: {de: 30–60 cm, en: 30–60 cm}
    60_to_120_cm: {de: 60–120 cm, en: 60–120 cm}
    120_to_300_cm: {de: '1,2–3 m', en: 1.2–3 m}
    over_300_cm: {de: Über 3 m, en: Over 3 m}

- code: life_span
  is_multi: true
  applies_when:
    plant_group: [herb, grass, sedge, rush]
  example: {organ: habit, kind: photo}
  label:
    de: Lebensdauer
    en: Life span
  help:
    de: >-
      Einjährige haben eine dünne Wurzel, und alle ihre Triebe blühen. Zweijährige bilden im ersten
      Jahr nur eine Rosette. Ausdauernde erkennst du an blütenlosen Trieben und an Resten vom
      Vorjahr.
    en: >-
      Annuals have a thin root, and all their shoots flower. Biennials make only a rosette in
      their first year. Perennials have non-flowering shoots and the remains of last year's growth.
  values:
    annual: {de: Einjährig, en: Annual}
    biennial: {de: Zweijährig, en: Biennial}
    perennial: {de: Ausdauernd, en: Perennial}

- code: underground_organ
  is_multi: false
  applies_when:
    plant_group: [herb]
  example: {organ: habit, kind: drawing}
  label:
    de: Unterirdische Teile
    en: Underground parts
  help:
    de: >-
      Ein Rhizom ist ein meist waagrechter Erdspross, eine Pfahlwurzel führt senkrecht nach unten.
      Zwiebeln bestehen aus Schalen, Knollen sind innen massiv. Grabe Wildpflanzen nicht aus,
      sondern lass das Merkmal im Zweifel weg.
    en: >-
      A rhizome is an underground stem, usually horizontal, while a taproot goes straight down.
      Bulbs are made of layers, and tubers are solid inside. Do not dig up wild plants; skip this
      characteristic if you cannot see it.
  values:
    taproot: {de: Pfahlwurzel, en: Taproot}
    fibrous: {de: Faserwurzeln, en: Fibrous roots}
    rhizome: {de: Rhizom, en: Rhizome}
    bulb: {de: Zwiebel, en: Bulb}
    tuber: {de: Knolle, en: Tuber or corm}

- code: runners
  is_multi: true
  applies_when:
    plant_group: [herb, grass, sedge, rush]
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Ausläufer
    en: Runners
  help:
    de: >-
      Ausläufer sind lange Seitentriebe, die wurzeln und neue Pflanzen bilden. Oberirdische siehst
      du am Stängelgrund. Unterirdische verraten sich durch lockere Herden oder Reihen einzelner
      Triebe.
    en: >-
      Runners are long side shoots that take root and make new plants. Those above ground start
      at the base of the stem. Underground ones show as loose patches or rows of single shoots.
  values:
    none: {de: Keine, en: None}
    above_ground: {de: Oberirdisch, en: Above ground}
    below_ground: {de: Unterirdisch, en: Underground}

- code: scent
  is_multi: false
  applies_when:
    plant_group: [herb, woody, conifer]
  example: {organ: habit, kind: photo}
  label:
    de: Geruch der Blätter
    en: Leaf scent
  help:
    de: >-
      Gemeint ist der Geruch eines zerriebenen Blatts, nicht der Blütenduft; bloß „grün“ zählt
      als geruchlos. Berühre unbekannte Pflanzen nur mit Handschuhen, denn manche Säfte sind giftig
      oder verbrennen die Haut im Sonnenlicht. Koste nie.
    en: >-
      This is the smell of a crushed leaf, not of the flower; merely "green" counts as no scent.
      Wear gloves to handle unknown plants, since some saps are toxic or burn the skin in sunlight.
      Never taste.
  values:
    none: {de: Geruchlos, en: No scent}
    aromatic: {de: Aromatisch, en: Aromatic}
    garlic: {de: Nach Knoblauch, en: Garlic}
    unpleasant: {de: Unangenehm, en: Unpleasant}
    resinous: {de: Harzig, en: Resinous}

- code: milky_sap
  is_multi: false
  applies_when:
    plant_group: [herb, woody]
  example: {organ: habit, kind: photo}
  label:
    de: Milchsaft
    en: Milky sap
  help:
    de: >-
      Reiße ein Blatt an und warte kurz, ob ein undurchsichtiger Tropfen austritt. Klarer Saft zählt
      nicht. Milchsaft kann Haut und Augen stark reizen, trage also Handschuhe.
    en: >-
      Tear a leaf and wait a moment for an opaque drop to appear. Clear sap does not count. Milky
      sap can badly irritate skin and eyes, so wear gloves.
  values:
    none: {de: Keiner, en: None}
    white: {de: Weiß, en: White}
    orange: {de: Gelb bis orange, en: Yellow to orange}

- code: armature
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example: {organ: habit, kind: drawing}
  label:
    de: Dornen und Stacheln
    en: Thorns and prickles
  help:
    de: >-
      Dornen sind umgewandelte Zweige oder Blätter und sitzen fest. Stacheln sitzen nur auf der
      Rinde und lassen sich seitlich wegdrücken. Brennhaare sind glasige, steife Haare, die bei
      Berührung brennen.
    en: >-
      Thorns are modified twigs or leaves and are firmly attached. Prickles sit only on the surface
      and snap off sideways. Stinging hairs are stiff, glassy hairs that burn when touched.
  values:
    none: {de: Keine, en: None}
    thorns: {de: Dornen, en: Thorns}
    prickles: {de: Stacheln, en: Prickles}
    spiny_leaves: {de: Stechende Blätter, en: Spiny leaves}
    stinging_hairs: {de: Brennhaare, en: Stinging hairs}
