- code: flower_color
  is_multi: true
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Blütenfarbe
    en: Flower colour
  help:
    de: >-
      Wähle die Hauptfarbe einer frisch geöffneten Blüte, bei Zwischentönen beide Nachbarfarben.
      Bei Körbchen wie der Margerite zählt die Farbe der Randblüten, bei Gräsern die des ganzen
      Blütenstands.
    en: >-
      Choose the main colour of a freshly opened flower, or both neighbouring colours for a shade
      in between. In daisy-like heads the colour of the rays counts, and in grasses that of the
      whole flower head.
  values:
    white: {de: Weiß, en: White}
    yellow: {de: Gelb, en: Yellow}
    orange: {de: Orange, en: Orange}
    red: {de: Rot, en: Red}
    pink: {de: Rosa, en: Pink}
    purple: {de: Violett, en: Purple}
    blue: {de: Blau, en: Blue}
    green: {de: Grün, en: Green}
    brown: {de: Braun, en: Brown}

- code: flower_shape
  is_multi: false
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
      spur: [none]
  label:
    de: Blütenform
    en: Flower shape
  help:
    de: >-
      Betrachte eine einzelne Blüte von vorn und von der Seite. Ein Stielteller ist eine enge
      Röhre mit flachem Saum, eine Schmetterlingsblüte hat Fahne, Flügel und Schiffchen. Ein Körbchen
      sieht aus wie eine Blüte, besteht aber aus vielen winzigen.
    en: >-
      Look at a single flower from the front and from the side. A salver is a narrow tube with
      a flat rim, and a pea flower has a standard, wings and a keel. A composite head looks like
      one flower but is made of many tiny ones.
  values:
    star: {de: Stern oder Schale, en: Star or bowl}
    cross: {de: Kreuz, en: Cross}
    bell: {de: Glocke, en: Bell}
    funnel: {de: Trichter, en: Funnel}
    salver: {de: Stielteller, en: Salver}
    tube: {de: Röhre, en: Tube}
    urn: {de: Krug, en: Urn}
    two_lipped: {de: Lippenblüte, en: Two-lipped}
    pea: {de: Schmetterlingsblüte, en: Pea flower}
    orchid: {de: Orchideenblüte, en: Orchid}
    irregular: {de: Andere Form, en: Other shape}
    composite_head: {de: Körbchen, en: Composite head}
    inconspicuous: {de: Unscheinbar, en: Inconspicuous}
    spathe: {de: Kolben mit Hüllblatt, en: Spathe}

- code: flower_shade
  is_multi: false
  applies_when:
    flower_color: [yellow, orange, red, pink, purple, blue]
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular,
      composite_head]
  example:
    organ: flower
    kind: photo
    prefer:
      flower_color: [purple]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Helligkeit der Farbe
    en: Flower shade
  help:
    de: >-
      Betrachte eine frische, farbige Blüte. Blass sind etwa Zartrosa, Hellblau und Schwefelgelb,
      kräftig Goldgelb und Himmelblau, dunkel Weinrot und Tiefviolett. Bei rein weißen Blüten
      lässt du das Merkmal aus.
    en: >-
      Look at a fresh, coloured flower. Soft pink, light blue and sulphur yellow are pale, golden
      yellow and sky blue are bright, wine red and deep violet are dark. Skip this for pure white
      flowers.
  values:
    pale: {de: Blass, en: Pale}
    bright: {de: Kräftig, en: Bright}
    dark: {de: Dunkel, en: Dark}

- code: flowering_month
  is_multi: true
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush, conifer]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
  label:
    de: Blütezeit
    en: Flowering month
  help:
    de: >-
      Wähle den Monat, in dem du die Pflanze blühen siehst. In warmen Lagen beginnt die Blüte
      früher, im Gebirge später; nimm dann den Nachbarmonat dazu.
    en: >-
      Choose the month in which you see the plant in flower. Flowering starts earlier in warm
      places and later in the mountains, so add the neighbouring month there.
  values:
    '1': {de: Jan., en: Jan}
    '2': {de: Feb., en: Feb}
    '3': {de: März, en: Mar}
    '4': {de: April, en: Apr}
    '5': {de: Mai, en: May}
    '6': {de: Juni, en: Jun}
    '7': {de: Juli, en: Jul}
    '8': {de: Aug., en: Aug}
    '9': {de: Sept., en: Sep}
    '10': {de: Okt., en: Oct}
    '11': {de: Nov., en: Nov}
    '12': {de: Dez., en: Dec}

- code: petal_count
  is_multi: true
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
      flower_symmetry: [radial]
  label:
    de: Zahl der Kronblätter
    en: Number of petals
  help:
    de: >-
      Zähle die farbigen Blütenblätter oder, wenn sie verwachsen sind, ihre Zipfel. Tief gespaltene
      Kronblätter sehen aus wie zwei, zähle darum am Grund. Prüfe mehrere Blüten.
    en: >-
      Count the coloured petals or, if they are joined, their lobes. A deeply split petal looks
      like two, so count at the base. Check several flowers.
  values:
    two: {de: '2', en: '2'}
    three: {de: '3', en: '3'}
    four: {de: '4', en: '4'}
    five: {de: '5', en: '5'}
    six: {de: '6', en: '6'}
    many: {de: Mehr als 6, en: More than 6}

- code: flower_size
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example: {organ: flower, kind: photo}
  label:
    de: Blütengröße
    en: Flower size
  help:
    de: >-
      Miss Breite und Länge einer offenen Blüte und nimm den größeren Wert. Ein Körbchen zählt
      als eine Blüte, in einer Dolde dagegen zählt die Einzelblüte.
    en: >-
      Measure the width and length of an open flower and take the larger. A composite head counts
      as one flower, but in an umbel you measure a single small flower.
  values:
    under_5_mm: {de: Unter 5 mm, en: Under 5 mm}
    5_to_10_mm: {de: 5–10 mm, en: 5–10 mm}
    10_to_20_mm: {de: 10–20 mm, en: 10–20 mm}
    20_to_40_mm: {de: 20–40 mm, en: 20–40 mm}
    over_40_mm: {de: Über 40 mm, en: Over 40 mm}

- code: inflorescence
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Blütenstand
    en: Flower arrangement
  help:
    de: >-
      In einer Traube stehen gestielte, in einer Ähre ungestielte Blüten an einer Achse; eine
      Rispe ist verzweigt. Die Stiele einer Dolde entspringen an einem Punkt, die einer Schirmrispe
      nicht, und in einer Trugdolde blüht die Endblüte zuerst. Bei Korbblütlern zählt die Anordnung
      der Körbchen.
    en: >-
      A raceme has stalked flowers along one axis, a spike stalkless ones, and a panicle is branched.
      The stalks of an umbel start at one point, those of a corymb do not, and in a cyme the end
      flower opens first. In the daisy family, go by the arrangement of the heads.
  values:
    solitary: {de: Einzeln, en: Solitary}
    raceme: {de: Traube, en: Raceme}
    spike: {de: Ähre, en: Spike}
    panicle: {de: Rispe, en: Panicle}
    corymb: {de: Schirmrispe, en: Corymb}
    umbel: {de: Dolde, en: Umbel}
    compound_umbel: {de: Doppeldolde, en: Compound umbel}
    cyme: {de: Trugdolde, en: Cyme}
    coiled_cyme: {de: Wickel, en: Coiled cyme}
    whorls: {de: (Schein-)Quirle, en: (False) whorls}
    head: {de: Köpfchen, en: Head}
    axillary: {de: In Blattachseln, en: In leaf axils}
    catkin: {de: Kätzchen, en: Catkin}
    spadix: {de: Kolben, en: Spadix}

- code: inflorescence_outline
  is_multi: true
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush]
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Umriss des Blütenstands
    en: Outline of the flowers
  help:
    de: >-
      Tritt einen Schritt zurück: Welche Form bilden die Blüten zusammen, unabhängig von der
      Verzweigung? Ein Körbchen zählt als eine Blüte, eine Grasähre oder ein aufrechtes Kätzchen als
      Kerze. Wähle im Zweifel zwei Formen.
    en: >-
      Take a step back: what shape do the flowers make together, however they are branched? A
      daisy-like head counts as one flower, and a grass spike or an upright catkin as a candle. If
      in doubt, choose two shapes.
  values:
    single: {de: Einzelne Blüten, en: Single flowers}
    bunch: {de: Kleines Büschel, en: Small bunch}
    ball: {de: Kugel, en: Ball}
    plate: {de: Teller oder Schirm, en: Plate or dome}
    candle: {de: Kerze, en: Candle}
    spray: {de: Locker verzweigt, en: Loose spray}
    along_stem: {de: Entlang des Stängels, en: Along the stem}
    tassel: {de: Hängende Quaste, en: Hanging tassel}

- code: inflorescence_size
  is_multi: true
  applies_when:
    inflorescence: [raceme, spike, panicle, corymb, umbel, compound_umbel, cyme, coiled_cyme,
      whorls, head, catkin, spadix]
  example: {organ: habit, kind: drawing}
  label:
    de: Größe des Blütenstands
    en: Size of the flower cluster
  help:
    de: >-
      Miss zur Blütezeit eine ganze Dolde, Traube, Ähre oder Rispe, ein Köpfchen oder ein Kätzchen
      ohne den Stiel. Es zählt das größere Maß von Länge und Breite. Bei Korbblütlern misst du
      alle Körbchen eines Stängels zusammen.
    en: >-
      At flowering time, measure one whole umbel, raceme, spike, panicle, head or catkin without
      its stalk. Use the larger of length and width. In the daisy family, measure all the heads
      of one stem together.
  values:
    under_3_cm: {de: Unter 3 cm, en: Under 3 cm}
    3_to_10_cm: {de: 3–10 cm, en: 3–10 cm}
    over_10_cm: {de: Über 10 cm, en: Over 10 cm}

- code: flower_symmetry
  is_multi: false
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Symmetrie
    en: Symmetry
  help:
    de: >-
      Schau von vorn in die Blüte. Eine strahlige (radiäre) Blüte sieht wie ein Rad rundum gleich
      aus. Eine zweiseitige (zygomorphe) hat wie ein Gesicht ein Oben und ein Unten.
    en: >-
      Look into the flower from the front. A radial flower looks the same all round, like a wheel. A
      bilateral (zygomorphic) one has a top and a bottom, like a face.
  values:
    radial: {de: Strahlig, en: Radial}
    bilateral: {de: Zweiseitig, en: Bilateral}

- code: flower_count
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Blüten pro Stängel
    en: Flowers per stem
  help:
    de: >-
      Zähle an einem Stängel alle Blüten samt Knospen und Früchten. Ein Körbchen zählt als eine
      Blüte. Bei Gehölzen zählst du einen einzelnen Blütenstand.
    en: >-
      Count all the flowers on one stem, including buds and fruits. A composite head counts as
      one flower. On woody plants, count a single cluster.
  values:
    one: {de: '1', en: '1'}
    2_to_5: {de: 2–5, en: 2–5}
    6_to_20: {de: 6–20, en: 6–20}
    over_20: {de: Über 20, en: Over 20}

- code: flower_orientation
  is_multi: true
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular,
      composite_head]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Blütenstellung
    en: Flower posture
  help:
    de: >-
      Wohin zeigt die Öffnung einer voll aufgeblühten Blüte: nach oben, zur Seite oder nach unten?
      Knospen und Früchte stehen oft anders, und bei Regen neigen sich viele Blüten.
    en: >-
      Which way does a fully open flower face: up, sideways or down? Buds and fruits are often
      held differently, and many flowers droop in the rain.
  values:
    upright: {de: Aufrecht, en: Upright}
    sideways: {de: Seitwärts, en: Sideways}
    nodding: {de: Nickend, en: Nodding}

- code: petal_fusion
  is_multi: false
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Verwachsung der Krone
    en: Petal fusion
  help:
    de: >-
      Verfolge die Kronblätter bis zum Grund. Freie fallen einzeln ab. Verwachsene bilden unten
      einen Ring oder eine Röhre und lösen sich als Ganzes.
    en: >-
      Follow the petals down to their base. Free petals fall one by one. Fused petals form a ring
      or tube at the bottom and come off in one piece.
  values:
    free: {de: Frei, en: Free}
    fused: {de: Verwachsen, en: Fused}

- code: petal_tip
  is_multi: false
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Kronblattspitze
    en: Petal tip
  help:
    de: >-
      Betrachte das äußere Ende eines Kronblatts oder Kronzipfels. Ausgerandet heißt seicht eingekerbt
      wie ein Herz; tief gespalten reicht der Einschnitt etwa bis zur Mitte oder weiter.
    en: >-
      Look at the outer end of a petal or lobe. Notched means a shallow dent, as in a heart; deeply
      split means that the cut reaches about halfway or further.
  values:
    rounded: {de: Abgerundet, en: Rounded}
    pointed: {de: Spitz, en: Pointed}
    notched: {de: Ausgerandet, en: Notched}
    deeply_split: {de: Tief gespalten, en: Deeply split}
    fringed: {de: Gefranst oder gezähnt, en: Fringed or toothed}

- code: flower_markings
  is_multi: true
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Blütenzeichnung
    en: Flower markings
  help:
    de: >-
      Suche auf den Kronblättern nach Linien, Punkten oder einem andersfarbigen Schlund; sie weisen
      Insekten den Weg. Die Farbe der Staubbeutel zählt nicht.
    en: >-
      Search the petals for lines, dots or a throat of another colour; they guide insects. The
      colour of the anthers does not count.
  values:
    plain: {de: Einfarbig, en: Plain}
    veined: {de: Geadert, en: Veined}
    spotted: {de: Gefleckt, en: Spotted}
    contrasting_center: {de: Mitte andersfarbig, en: Contrasting centre}
    two_colored: {de: Zweifarbig, en: Two-coloured}

- code: spur
  is_multi: false
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Sporn
    en: Spur
  help:
    de: >-
      Ein Sporn ist ein hohler Fortsatz hinten an der Blüte, der oft Nektar enthält. Schau von
      der Seite: Ein kurzer ist nur ein Sack oder Zapfen, ein langer etwa so lang wie die übrige
      Blüte oder länger.
    en: >-
      A spur is a hollow projection at the back of the flower, often holding nectar. Look from
      the side: a short one is just a pouch or peg, a long one about as long as the rest of the
      flower or longer.
  values:
    none: {de: Ohne, en: None}
    short: {de: Kurz, en: Short}
    long: {de: Lang, en: Long}

- code: calyx
  is_multi: true
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Kelch
    en: Calyx
  help:
    de: >-
      Der Kelch ist die meist grüne Hülle unter den Kronblättern; dreh die Blüte dafür um. Seine
      Blätter sind frei oder zu einem Becher verwachsen. Ein Außenkelch ist ein zweiter Kranz
      kleiner Blätter direkt darunter.
    en: >-
      The calyx is the usually green cover beneath the petals; turn the flower over to see it.
      Its sepals are free or fused into a cup. An epicalyx is a second ring of small leaves just
      below it.
  values:
    absent: {de: Fehlend, en: Absent}
    free: {de: Frei, en: Free}
    fused: {de: Verwachsen, en: Fused}
    inflated: {de: Aufgeblasen, en: Inflated}
    epicalyx: {de: Mit Außenkelch, en: With epicalyx}
    reflexed: {de: Zurückgeschlagen, en: Bent back}

- code: stamen_count
  is_multi: true
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular,
      inconspicuous]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Zahl der Staubblätter
    en: Number of stamens
  help:
    de: >-
      Staubblätter sind die Fäden mit den Pollenbeuteln rund um die Blütenmitte. Zähle sie mit
      der Lupe an einer frischen Blüte. In Röhren und unter Oberlippen sind sie oft versteckt.
    en: >-
      Stamens are the threads with pollen sacs around the centre of the flower. Count them with
      a hand lens in a fresh flower. They are often hidden inside a tube or under an upper lip.
  values:
    one_to_three: {de: 1–3, en: 1–3}
    four: {de: '4', en: '4'}
    five: {de: '5', en: '5'}
    six: {de: '6', en: '6'}
    seven_to_twelve: {de: 7–12, en: 7–12}
    many: {de: Über 12, en: Over 12}

- code: style_count
  is_multi: true
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Zahl der Griffel
    en: Number of styles
  help:
    de: >-
      Griffel stehen ganz in der Mitte auf dem Fruchtknoten und tragen keine Pollenbeutel. Zähle
      sie am Grund: Ein Griffel, der sich erst oben teilt, zählt einmal.
    en: >-
      Styles stand on the ovary at the very centre and carry no pollen sacs. Count them at the
      base: a style that divides only near its tip counts once.
  values:
    one: {de: '1', en: '1'}
    two: {de: '2', en: '2'}
    three: {de: '3', en: '3'}
    four_or_five: {de: 4–5, en: 4–5}
    many: {de: Über 5, en: Over 5}

- code: ovary_position
  is_multi: false
  applies_when:
    flower_shape: [star, cross, bell, funnel, salver, tube, urn, two_lipped, pea, orchid, irregular]
  example:
    organ: flower
    kind: drawing
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
  label:
    de: Fruchtknoten
    en: Ovary position
  help:
    de: >-
      Aus dem Fruchtknoten wird die Frucht. Ein oberständiger sitzt in der Blüte, über dem Ansatz
      der Kronblätter; ein mittelständiger, der wie bei der Kirsche frei in einem Becher steht,
      zählt hier dazu. Einen unterständigen siehst du von außen als Verdickung unter der Blüte.
    en: >-
      The ovary becomes the fruit. A superior ovary sits inside the flower, above the base of the
      petals; one that stands free in a cup, as in cherries, counts as superior. An inferior one
      shows from outside as a swelling below the flower.
  values:
    superior: {de: Oberständig, en: Superior}
    inferior: {de: Unterständig, en: Inferior}

- code: flower_sex
  is_multi: true
  applies_when:
    plant_group: [herb, woody, conifer]
  example: {organ: flower, kind: photo}
  label:
    de: Geschlecht der Blüten
    en: Flower sex
  help:
    de: >-
      Zwittrige Blüten haben Staubblätter und Fruchtknoten zugleich. Einhäusige Pflanzen tragen
      getrennte männliche und weibliche Blüten. Bei zweihäusigen ist die ganze Pflanze entweder
      männlich oder weiblich.
    en: >-
      Bisexual flowers have both stamens and an ovary. Monoecious plants bear separate male and
      female flowers. In dioecious species each whole plant is either male or female.
  values:
    bisexual: {de: Zwittrig, en: Bisexual}
    monoecious: {de: Einhäusig, en: Monoecious}
    dioecious: {de: Zweihäusig, en: Dioecious}

- code: flowering_stage
  is_multi: true
  applies_when:
    plant_group: [woody]
  example: {organ: flower, kind: photo}
  label:
    de: Blüte und Laubaustrieb
    en: Flowers and leaves
  help:
    de: >-
      Ist der Zweig zur Blütezeit noch kahl, entfalten sich die Blätter gerade, oder ist das Laub
      schon fertig?
    en: >-
      At flowering time, is the twig still bare, are the leaves just unfolding, or is the foliage
      already complete?
  values:
    before_leaves: {de: Vor den Blättern, en: Before the leaves}
    with_leaves: {de: Mit den Blättern, en: With the leaves}
    after_leaves: {de: Nach den Blättern, en: After the leaves}

- code: upper_lip
  is_multi: false
  applies_when:
    flower_shape: [two_lipped]
  example: {organ: flower, kind: drawing}
  label:
    de: Oberlippe
    en: Upper lip
  help:
    de: >-
      Betrachte die Lippenblüte von der Seite. Die Oberlippe kann sich wie ein Helm wölben, flach
      sein, fast fehlen oder in einen Schnabel auslaufen. Bei einer Maskenblüte verschließt ein
      Wulst der Unterlippe den Eingang.
    en: >-
      Look at the two-lipped flower from the side. The upper lip may arch like a hood, be flat,
      be almost missing or end in a beak. In a closed throat, a bulge of the lower lip blocks
      the entrance.
  values:
    hooded: {de: Helmförmig, en: Hooded}
    flat: {de: Flach, en: Flat}
    absent: {de: Fehlend, en: Absent}
    beaked: {de: Geschnäbelt, en: Beaked}
    closed_throat: {de: Schlund geschlossen, en: Closed throat}

- code: orchid_lip
  is_multi: false
  applies_when:
    flower_shape: [orchid]
  example: {organ: flower, kind: drawing}
  label:
    de: Orchideenlippe
    en: Orchid lip
  help:
    de: >-
      Die Lippe ist das Blütenblatt, das anders aussieht als die übrigen fünf, und zeigt meist
      nach unten. Betrachte ihren Umriss von vorn. Orchideen sind geschützt, pflücke sie nicht.
    en: >-
      The lip is the petal that differs from the other five, and it usually points down. Look
      at its outline from the front. Orchids are protected, so do not pick them.
  values:
    undivided: {de: Ungeteilt, en: Undivided}
    two_lobed: {de: Zweilappig, en: Two-lobed}
    three_lobed: {de: Dreilappig, en: Three-lobed}
    pouch: {de: Schuhförmig, en: Pouch}
    insect_like: {de: Insektenähnlich, en: Insect-like}

- code: head_florets
  is_multi: true
  applies_when:
    flower_shape: [composite_head]
  example:
    organ: flower
    kind: photo
    prefer:
      plant_group: [herb]
      flower_size: [20_to_40_mm, over_40_mm]
      involucre_tips: [plain, spiny, hooked]
  label:
    de: Blüten im Körbchen
    en: Florets in the head
  help:
    de: >-
      Zungenblüten sehen aus wie einzelne Kronblätter, Röhrenblüten wie winzige Trichter. Die
      Margerite hat beide, der Löwenzahn nur Zungen, eine Distel nur Röhren.
    en: >-
      Strap florets look like single petals, and tubular florets like tiny funnels. A daisy has
      both, a dandelion only straps, and a thistle only tubes.
  values:
    rays_and_disc: {de: Zungen und Röhren, en: Rays and disc}
    strap_only: {de: Nur Zungenblüten, en: Straps only}
    tubular_only: {de: Nur Röhrenblüten, en: Tubes only}

- code: ray_count
  is_multi: true
  applies_when:
    head_florets: [rays_and_disc]
  example: {organ: flower, kind: drawing}
  label:
    de: Zahl der Zungenblüten
    en: Number of rays
  help:
    de: >-
      Zähle die kronblattähnlichen Zungen am Rand eines Körbchens. Prüfe zwei oder drei Körbchen,
      da einzelne Zungen früh abfallen.
    en: >-
      Count the petal-like rays around the edge of one head. Check two or three heads, since some
      rays fall early.
  values:
    up_to_8: {de: Bis 8, en: Up to 8}
    9_to_20: {de: 9–20, en: 9–20}
    over_20: {de: Über 20, en: Over 20}

- code: involucre_rows
  is_multi: false
  applies_when:
    flower_shape: [composite_head]
  example: {organ: flower, kind: drawing}
  label:
    de: Reihen der Hüllblätter
    en: Rows of bracts
  help:
    de: >-
      Hüllblätter umgeben das Körbchen von unten wie ein Kelch. Sie stehen in einer Reihe, in
      zwei Reihen oder überlappen sich wie Dachziegel. Eine lange Reihe mit kurzen Außenblättchen
      zählt als zweireihig.
    en: >-
      Bracts surround the head from below like a calyx. They stand in one row or two, or overlap
      like roof tiles. One long row with short outer bracts counts as two rows.
  values:
    one_row: {de: Einreihig, en: One row}
    two_rows: {de: Zweireihig, en: Two rows}
    overlapping: {de: Dachziegelig, en: Overlapping}

- code: involucre_tips
  is_multi: true
  applies_when:
    flower_shape: [composite_head]
  example:
    organ: flower
    kind: drawing
    prefer:
      flower_size: [20_to_40_mm, over_40_mm]
      flower_color: [purple, blue]
  label:
    de: Spitzen der Hüllblätter
    en: Bract tips
  help:
    de: >-
      Betrachte mit der Lupe Spitze und Rand der mittleren Hüllblätter außen am Körbchen. Trockenhäutige
      sind dünn und nicht grün, wie Papier.
    en: >-
      Use a hand lens on the tip and edge of the middle bracts on the outside of the head. Papery
      ones are thin, dry and not green.
  values:
    plain: {de: Schlicht, en: Plain}
    dark: {de: Dunkel, en: Dark}
    spiny: {de: Stechend, en: Spiny}
    hooked: {de: Hakig, en: Hooked}
    fringed: {de: Gefranst, en: Fringed}
    papery: {de: Trockenhäutig, en: Papery}
    recurved: {de: Zurückgebogen, en: Bent back}

- code: involucre_hairs
  is_multi: true
  applies_when:
    flower_shape: [composite_head]
  example: {organ: flower, kind: drawing}
  label:
    de: Behaarung der Hülle
    en: Hairs on the bracts
  help:
    de: >-
      Halte das Körbchen gegen das Licht und betrachte die Hülle mit der Lupe. Drüsenhaare tragen
      ein winziges Köpfchen, wollige Haare sind verwoben wie Spinnweben.
    en: >-
      Hold the head against the light and look at the bracts with a hand lens. Glandular hairs
      end in a tiny knob, and woolly hairs are tangled like cobweb.
  values:
    hairless: {de: Kahl, en: Hairless}
    hairy: {de: Behaart, en: Hairy}
    glandular: {de: Drüsig, en: Glandular}
    woolly: {de: Wollig, en: Woolly}

- code: receptacle_scales
  is_multi: false
  applies_when:
    flower_shape: [composite_head]
  example: {organ: flower, kind: drawing}
  label:
    de: Spreublätter
    en: Scales between florets
  help:
    de: >-
      Teile ein Körbchen und zupfe einige Blüten heraus. Spreublätter sind Schuppen oder Borsten,
      die zwischen den Blüten auf dem Boden stehen. Verwechsle sie nicht mit dem Haarkranz auf
      den Früchten.
    en: >-
      Split a head and pull out a few florets. Look for scales or bristles standing on its base
      between the florets. Do not confuse them with the ring of hairs on top of each fruit.
  values:
    present: {de: Vorhanden, en: Present}
    absent: {de: Fehlend, en: Absent}

- code: umbel_ray_count
  is_multi: true
  applies_when:
    inflorescence: [compound_umbel]
  example: {organ: flower, kind: drawing}
  label:
    de: Zahl der Doldenstrahlen
    en: Number of umbel rays
  help:
    de: >-
      Zähle die langen Stiele, die von einem Punkt ausgehen und je ein Döldchen tragen. Nimm die
      große Dolde am Ende des Hauptstängels.
    en: >-
      Count the long stalks that spread from one point and each carry a small umbel. Use the large
      umbel at the top of the main stem.
  values:
    up_to_7: {de: Bis 7, en: Up to 7}
    8_to_15: {de: 8–15, en: 8–15}
    over_15: {de: Über 15, en: Over 15}

- code: umbel_bracts
  is_multi: true
  applies_when:
    inflorescence: [compound_umbel]
  example: {organ: flower, kind: drawing}
  label:
    de: Hülle der Dolde
    en: Bracts of the umbel
  help:
    de: >-
      Schau unter die ganze Dolde, dorthin, wo die langen Strahlen entspringen. Die Blättchen
      an dieser Stelle bilden die Hülle. Prüfe mehrere Dolden, denn sie fallen manchmal früh ab.
    en: >-
      Look under the whole umbel, where the long rays start. The small leaves at this point are
      the bracts. Check several umbels, as they sometimes fall early.
  values:
    none: {de: Fehlend, en: None}
    one_or_two: {de: 1–2 Blätter, en: 1–2 bracts}
    several: {de: 3 oder mehr, en: 3 or more}
    divided: {de: Fiederteilig, en: Divided}

- code: umbel_bracteoles
  is_multi: true
  applies_when:
    inflorescence: [compound_umbel]
  example: {organ: flower, kind: drawing}
  label:
    de: Hüllchen der Döldchen
    en: Bracteoles
  help:
    de: >-
      Schau unter ein einzelnes Döldchen am Ende eines Strahls. Die winzigen Blättchen am Grund
      der Blütenstiele bilden das Hüllchen.
    en: >-
      Look under one of the small umbels at the end of a ray. The tiny leaves at the base of its
      flower stalks are the bracteoles.
  values:
    none: {de: Fehlend, en: None}
    few: {de: Wenige, en: Few}
    several: {de: Zahlreich, en: Numerous}

- code: graminoid_inflorescence_posture
  is_multi: false
  applies_when:
    plant_group: [grass, sedge, rush]
  example: {organ: habit, kind: drawing}
  label:
    de: Haltung von Ähre oder Rispe
    en: Posture of spike or panicle
  help:
    de: >-
      Betrachte bei Gräsern, Sauergräsern und Binsen einen voll entwickelten Halm von der Seite.
      Nickend heißt, dass die Spitze überhängt oder die Ährchen herabhängen.
    en: >-
      In grasses, sedges and rushes, look at a fully grown stem from the side. Nodding means that
      the tip arches over or the spikelets hang down.
  values:
    upright: {de: Aufrecht, en: Upright}
    nodding: {de: Nickend, en: Nodding}

- code: grass_inflorescence
  is_multi: true
  applies_when:
    plant_group: [grass]
  example: {organ: fruit, kind: drawing}
  label:
    de: Blütenstand des Grases
    en: Grass flower head
  help:
    de: >-
      In einer Ähre sitzen die Ährchen ungestielt an der Achse, in einer Traube auf einfachen
      Stielen, in einer Rispe an verzweigten Ästen. Eine Ährenrispe sieht aus wie eine Walze und
      zeigt ihre kurzen Äste erst beim Umbiegen.
    en: >-
      In a spike the spikelets sit directly on the axis, in a raceme on simple stalks, and in
      a panicle on branches. A cylindrical panicle looks like a spike and shows its short branches
      only when you bend it.
  values:
    open_panicle: {de: Lockere Rispe, en: Open panicle}
    narrow_panicle: {de: Schmale Rispe, en: Narrow panicle}
    cylindrical: {de: Ährenrispe, en: Cylindrical}
    clustered: {de: Geknäuelt, en: Clustered}
    spike: {de: Ähre, en: Spike}
    raceme: {de: Traube, en: Raceme}

- code: spikelet_florets
  is_multi: true
  applies_when:
    plant_group: [grass]
  example: {organ: flower, kind: drawing}
  label:
    de: Blüten pro Ährchen
    en: Florets per spikelet
  help:
    de: >-
      Ein Ährchen ist die kleinste Einheit des Blütenstands und beginnt unten mit zwei leeren
      Hüllspelzen. Spreize es unter der Lupe und zähle die Blüten darüber.
    en: >-
      A spikelet is the smallest unit of the flower head and starts with two empty glumes at its
      base. Spread it under a hand lens and count the florets above them.
  values:
    one: {de: '1', en: '1'}
    two_or_three: {de: 2–3, en: 2–3}
    four_or_more: {de: 4 oder mehr, en: 4 or more}

- code: spikelet_length
  is_multi: true
  applies_when:
    plant_group: [grass]
  example: {organ: flower, kind: drawing}
  label:
    de: Länge des Ährchens
    en: Spikelet length
  help:
    de: >-
      Miss ein einzelnes Ährchen vom Grund der Hüllspelzen bis zur Spitze. Stiel und Grannen zählen
      nicht mit.
    en: >-
      Measure a single spikelet from the base of its glumes to its tip. Leave out the stalk and
      any awns.
  values:
    under_4_mm: {de: Unter 4 mm, en: Under 4 mm}
    4_to_10_mm: {de: 4–10 mm, en: 4–10 mm}
    over_10_mm: {de: Über 10 mm, en: Over 10 mm}

- code: awn
  is_multi: true
  applies_when:
    plant_group: [grass]
  example: {organ: flower, kind: drawing}
  label:
    de: Granne
    en: Awn
  help:
    de: >-
      Grannen sind Borsten, die aus dem Ährchen ragen. Eine kurze ist kürzer als die Spelze, die
      sie trägt. Eine gekniete hat einen deutlichen Knick.
    en: >-
      Awns are bristles that stick out of the spikelet. A short one is shorter than the scale
      that bears it. A bent one has a distinct knee.
  values:
    none: {de: Ohne, en: None}
    short: {de: Kurz, en: Short}
    long: {de: Lang, en: Long}
    bent: {de: Gekniet, en: Bent}
    feathery: {de: Federig, en: Feathery}

- code: glume_length
  is_multi: false
  applies_when:
    plant_group: [grass]
  example: {organ: flower, kind: drawing}
  label:
    de: Länge der Hüllspelzen
    en: Glume length
  help:
    de: >-
      Die Hüllspelzen sind die beiden untersten Schuppen eines Ährchens. Entweder ragen die Blüten
      deutlich darüber hinaus, oder sie werden fast ganz von ihnen umschlossen.
    en: >-
      The glumes are the two lowest scales of a spikelet. Either the florets stick out well beyond
      them, or the glumes enclose almost the whole spikelet.
  values:
    shorter: {de: Kürzer als das Ährchen, en: Shorter than spikelet}
    enclosing: {de: Umschließend, en: Enclosing}

- code: sedge_spikes
  is_multi: false
  applies_when:
    plant_group: [sedge]
  example: {organ: flower, kind: drawing}
  label:
    de: Ähren des Sauergrases
    en: Sedge spikes
  help:
    de: >-
      Trägt der Stängel nur eine Ähre oder mehrere? Bei verschiedenährigen Seggen steht oben eine
      schmale männliche Ähre über dickeren weiblichen, bei gleichährigen sehen alle gleich aus.
    en: >-
      Does the stem carry one spike or several? In some sedges a slim male spike stands above
      thicker female ones; in others all the spikes look alike.
  values:
    single: {de: Eine Ähre, en: Single spike}
    uniform: {de: Gleichährig, en: All alike}
    distinct_sexes: {de: Verschiedenährig, en: Male and female}
    cotton: {de: Wollschopf, en: Cotton tuft}
    branched: {de: Verzweigt, en: Branched}

- code: stigma_count
  is_multi: true
  applies_when:
    plant_group: [sedge]
  example: {organ: flower, kind: drawing}
  label:
    de: Zahl der Narben
    en: Number of stigmas
  help:
    de: >-
      Zähle mit der Lupe die Fäden, die aus einer weiblichen Blüte ragen. Sind sie schon abgefallen,
      hilft die Frucht: Flache Früchte hatten zwei Narben, dreikantige drei.
    en: >-
      Use a hand lens to count the threads that stick out of a female flower. If they have fallen,
      look at the fruit: flat fruits had two stigmas, three-sided ones had three.
  values:
    two: {de: '2', en: '2'}
    three: {de: '3', en: '3'}

- code: spike_posture
  is_multi: true
  applies_when:
    sedge_spikes: [distinct_sexes]
  example: {organ: flower, kind: drawing}
  label:
    de: Haltung der Ähren
    en: Spike posture
  help:
    de: >-
      Betrachte die unterste weibliche Ähre, am besten zur Fruchtzeit. Sie steht aufrecht am Stängel
      oder hängt an einem dünnen Stiel über.
    en: >-
      Look at the lowest female spike, ideally in fruit. It either stands upright by the stem
      or droops on a thin stalk.
  values:
    upright: {de: Aufrecht, en: Upright}
    drooping: {de: Hängend, en: Drooping}

- code: female_spike_shape
  is_multi: true
  applies_when:
    sedge_spikes: [distinct_sexes]
  example: {organ: flower, kind: drawing}
  label:
    de: Form der weiblichen Ähren
    en: Female spike shape
  help:
    de: >-
      Die weiblichen Ähren sind die unteren, die Früchte tragen. Vergleiche ihre Länge mit der
      Breite. Bei lockerfrüchtigen siehst du die Achse zwischen den Früchten.
    en: >-
      The female spikes are the lower ones, which bear the fruits. Compare their length with their
      width. In a loose spike you can see the axis between the fruits.
  values:
    globose: {de: Kugelig, en: Globular}
    short_cylindrical: {de: Kurz walzig, en: Short cylinder}
    long_cylindrical: {de: Lang walzig, en: Long cylinder}
    loose: {de: Lockerfrüchtig, en: Loose}

- code: glume_color
  is_multi: true
  applies_when:
    plant_group: [sedge, rush]
  example: {organ: flower, kind: drawing}
  label:
    de: Farbe der Spelzen
    en: Scale colour
  help:
    de: >-
      Betrachte bei Sauergräsern die Schuppen unter den Früchten, bei Binsengewächsen die sechs
      Blütenblätter. Der Mittelnerv zählt nicht. Hell heißt weißlich, grün oder strohfarben.
    en: >-
      In sedges look at the scales beneath the fruits, and in rushes at the six tepals. Ignore
      the midrib. Pale means whitish, green or straw-coloured.
  values:
    pale: {de: Hell, en: Pale}
    brown: {de: Braun, en: Brown}
    blackish: {de: Schwärzlich, en: Blackish}

- code: rush_inflorescence
  is_multi: false
  applies_when:
    plant_group: [rush]
  example: {organ: flower, kind: drawing}
  label:
    de: Blütenstand der Binse
    en: Rush flower head
  help:
    de: >-
      Bei manchen Binsen scheint der Blütenstand seitlich aus dem Stängel zu brechen, weil ein
      Tragblatt diesen fortsetzt. Sonst steht er am Ende, mit einzeln stehenden, zu Köpfchen gehäuften
      oder nur ganz wenigen Blüten.
    en: >-
      In some rushes the flowers seem to burst from the side of the stem, because a bract continues
      it. Otherwise they are at the top: spaced singly, packed into heads, or very few.
  values:
    lateral: {de: Seitenständig, en: On the side}
    loose: {de: Locker, en: Loose}
    heads: {de: In Köpfchen, en: In heads}
    few_flowered: {de: Wenigblütig, en: Few-flowered}
