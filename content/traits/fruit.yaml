- code: fruit_type
  is_multi: false
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush, conifer]
  example: {organ: fruit, kind: drawing}
  label:
    de: Fruchttyp
    en: Fruit type
  help:
    de: >-
      Suche unten im Blütenstand nach den reifsten Früchten. Kapseln, Bälge, Hülsen und Schoten
      sind trocken und öffnen sich, Nüsse und Nüsschen bleiben geschlossen, Spaltfrüchte und Klausen
      zerfallen in Teile. Beeren sind saftig mit Kernen, Steinfrüchte haben einen harten Stein.
    en: >-
      Find the ripest fruits, low in the flower cluster. Capsules, follicles, pods and siliques are
      dry and split open, nuts and achenes stay closed, and split fruits fall into parts. Berries
      are juicy with pips, and stone fruits have one hard stone.
  values:
    achene: {de: 'Nüsschen, Achäne', en: Achene}
    achene_cluster: {de: Viele Nüsschen, en: Cluster of achenes}
    four_nutlets: {de: Vier Klausen, en: Four nutlets}
    split_fruit: {de: Spaltfrucht, en: Split fruit}
    capsule: {de: Kapsel, en: Capsule}
    follicle: {de: Balg, en: Follicle}
    pod: {de: Hülse, en: Pod}
    silique: {de: Schote, en: Silique}
    silicle: {de: Schötchen, en: Silicle}
    berry: {de: Beere, en: Berry}
    drupe: {de: Steinfrucht, en: Stone fruit}
    aggregate: {de: Sammelfrucht, en: Aggregate fruit}
    pome: {de: Apfelfrucht, en: Pome}
    hip: {de: Hagebutte, en: Hip}
    nut: {de: Nuss, en: Nut}
    samara: {de: Flügelnuss, en: Winged nut}
    grain: {de: Grasfrucht, en: Grain}
    utricle: {de: Schlauch, en: Utricle}
    cone: {de: Zapfen, en: Cone}
    berry_cone: {de: Beerenartig (Nadelholz), en: Berry-like (conifer)}

- code: fruit_shape
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example: {organ: fruit, kind: drawing}
  label:
    de: Fruchtform
    en: Fruit shape
  help:
    de: >-
      Betrachte eine ausgewachsene Frucht von der Seite und von oben. Haare, Flügel und Kelchreste
      zählen nicht zur Form.
    en: >-
      Look at a full-grown fruit from the side and from above. Hairs, wings and the remains of
      the calyx are not part of its shape.
  values:
    round: {de: Kugelig, en: Round}
    egg: {de: Eiförmig, en: Egg-shaped}
    elongated: {de: Länglich, en: Elongated}
    flat: {de: Flach, en: Flat}
    heart: {de: Herzförmig, en: Heart-shaped}
    coiled: {de: Gewunden, en: Coiled}
    three_sided: {de: Dreikantig, en: Three-sided}

- code: fruit_appendage
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example: {organ: fruit, kind: drawing}
  label:
    de: Anhängsel der Frucht
    en: Fruit appendages
  help:
    de: >-
      Viele Früchte oder Samen tragen etwas, das ihnen beim Ausbreiten hilft: Haare und Flügel
      für den Wind, Haken fürs Fell. Ein Schnabel ist eine schmale, verlängerte Spitze, eine Hülle
      umgibt die Frucht wie ein Becher.
    en: >-
      Many fruits or seeds carry something that helps them spread: hairs and wings for the wind,
      hooks for fur. A beak is a narrow, drawn-out tip, and a husk surrounds the fruit like a
      cup.
  values:
    none: {de: Keine, en: None}
    hair_tuft: {de: Haarschopf, en: Tuft of hairs}
    wing: {de: Flügel, en: Wing}
    hooks: {de: Haken, en: Hooks}
    beak: {de: Schnabel, en: Beak}
    feathery_style: {de: Federiger Griffel, en: Feathery style}
    husk: {de: Hülle oder Becher, en: Husk or cup}
    spines: {de: Stacheln, en: Spines}

- code: fruit_color
  is_multi: true
  applies_when:
    fruit_type: [berry, drupe, aggregate, pome, hip, berry_cone]
  example: {organ: fruit, kind: photo}
  label:
    de: Fruchtfarbe
    en: Fruit colour
  help:
    de: >-
      Wähle die Farbe der ganz reifen, saftigen Frucht; viele schwarze Früchte sind zuerst rot.
      Die Farbe sagt nichts darüber, ob eine Frucht giftig ist.
    en: >-
      Choose the colour of the fully ripe, fleshy fruit; many black fruits are red at first. Colour
      tells you nothing about whether a fruit is toxic.
  values:
    red: {de: Rot, en: Red}
    orange: {de: Orange, en: Orange}
    yellow: {de: Gelb, en: Yellow}
    black: {de: Schwarz, en: Black}
    blue: {de: Blau, en: Blue}
    white: {de: Weiß, en: White}
    green: {de: Grün, en: Green}

- code: pappus
  is_multi: false
  applies_when:
    flower_shape: [composite_head]
  example: {organ: fruit, kind: drawing}
  label:
    de: Pappus
    en: Pappus
  help:
    de: >-
      Der Pappus ist der Kranz oben auf der Frucht eines Korbblütlers. Biege seine Haare unter
      der Lupe: Federige tragen feine Seitenhärchen, einfache nicht. Krönchen und kurze Borsten
      zählen als Schuppen.
    en: >-
      The pappus is the ring on top of a fruit in the daisy family. Bend its hairs under a hand
      lens: feathery ones have fine side hairs, and simple ones do not. A small crown or short
      bristles count as scales.
  values:
    none: {de: Fehlend, en: None}
    simple_hairs: {de: Einfache Haare, en: Simple hairs}
    feathery: {de: Federige Haare, en: Feathery hairs}
    scales: {de: Schuppen, en: Scales}

- code: utricle_beak
  is_multi: false
  applies_when:
    fruit_type: [utricle]
  example: {organ: fruit, kind: drawing}
  label:
    de: Schnabel des Schlauchs
    en: Utricle beak
  help:
    de: >-
      Der Schlauch ist die flaschenförmige Hülle um die Frucht einer Segge, der Schnabel ihr Hals.
      Kurz heißt fehlend oder kürzer als ein Viertel des Bauchs.
    en: >-
      The utricle is the flask-shaped case around a sedge's fruit, and the beak is its neck. Short
      means absent or less than a quarter as long as the body.
  values:
    short: {de: Kurz oder fehlend, en: Short or absent}
    long: {de: Lang, en: Long}

- code: utricle_hairs
  is_multi: false
  applies_when:
    fruit_type: [utricle]
  example: {organ: fruit, kind: drawing}
  label:
    de: Behaarung des Schlauchs
    en: Utricle hairs
  help:
    de: >-
      Löse einen Fruchtschlauch aus der Ähre und betrachte seine Fläche mit der Lupe. Feine Zähnchen
      nur am Schnabel zählen nicht als Haare.
    en: >-
      Take one utricle from the spike and look at its surface with a hand lens. Fine teeth on
      the beak alone do not count as hairs.
  values:
    hairless: {de: Kahl, en: Hairless}
    hairy: {de: Behaart, en: Hairy}

- code: cone_posture
  is_multi: false
  applies_when:
    fruit_type: [cone]
  example: {organ: fruit, kind: drawing}
  label:
    de: Stellung der Zapfen
    en: Cone posture
  help:
    de: >-
      Betrachte reife Zapfen am Zweig, notfalls mit dem Fernglas. Junge Zapfen stehen oft anders
      als reife.
    en: >-
      Look at ripe cones on the branch, with binoculars if need be. Young cones are often held
      differently from ripe ones.
  values:
    upright: {de: Aufrecht, en: Upright}
    spreading: {de: Abstehend, en: Spreading}
    hanging: {de: Hängend, en: Hanging}

- code: sori
  is_multi: false
  applies_when:
    plant_group: [fern]
  example: {organ: fruit, kind: drawing}
  label:
    de: Sporenhäufchen
    en: Spore clusters
  help:
    de: >-
      Dreh im Sommer einen Wedel um und betrachte die Sporenhäufchen (Sori) und ihr Deckhäutchen
      mit der Lupe. Manche Farne tragen die Sporen unter dem Blattrand oder an eigenen, anders
      geformten Wedeln oder Abschnitten.
    en: >-
      In summer, turn a frond over and use a hand lens on the spore clusters (sori) and their
      covering flap. Some ferns bear spores under the leaf edge, or on separate fronds or parts
      of a different shape.
  values:
    round: {de: Rund, en: Round}
    kidney: {de: Nierenförmig, en: Kidney-shaped}
    linear: {de: Strichförmig, en: Linear}
    hooked: {de: Hakenförmig, en: Hooked}
    marginal: {de: Am Rand, en: Along the edge}
    separate_part: {de: An eigenem Teil, en: On a separate part}

- code: horsetail_cone
  is_multi: false
  applies_when:
    plant_group: [horsetail]
  example: {organ: fruit, kind: drawing}
  label:
    de: Sporenähre
    en: Spore cone
  help:
    de: >-
      Die zapfenartige Sporenähre sitzt an der Sprossspitze. Manche Arten treiben dafür im Frühling
      eigene bleiche Sprosse, andere tragen sie auf den grünen.
    en: >-
      The spore cone sits at the tip of a shoot. Some species send up separate pale shoots for
      it in spring, and others bear it on the green ones.
  values:
    pale_shoot: {de: Auf bleichem Spross, en: On a pale shoot}
    green_shoot: {de: Auf grünem Spross, en: On a green shoot}
