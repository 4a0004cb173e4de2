- code: leaf_arrangement
  is_multi: true
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
      leaf_division: [simple]
  label:
    de: Blattstellung
    en: Leaf arrangement
  help:
    de: >-
      Zähle in der Stängelmitte die Blätter auf gleicher Höhe: eines ist wechselständig, zwei
      sind gegenständig, drei oder mehr quirlständig. Grundständig heißt, dass alle oder fast
      alle Blätter am Boden entspringen.
    en: >-
      At mid-stem, count the leaves at the same height: one is alternate, two are opposite, three
      or more are whorled. Basal means that all or nearly all leaves arise at ground level.
  values:
    alternate: {de: Wechselständig, en: Alternate}
    opposite: {de: Gegenständig, en: Opposite}
    whorled: {de: Quirlständig, en: Whorled}
    basal: {de: Grundständig, en: Basal}

- code: leaf_shape
  is_multi: true
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush, conifer, clubmoss]
  example:
    organ: leaf
    kind: drawing
    prefer:
      leaf_division: [simple]
      leaf_margin: [entire, serrate, double_serrate]
  label:
    de: Blattform
    en: Leaf shape
  help:
    de: >-
      Betrachte den Umriss eines gut entwickelten Blatts, bei zusammengesetzten Blättern den eines
      Teilblatts. Eiförmig ist unter der Mitte am breitesten, elliptisch in der Mitte, verkehrt
      eiförmig darüber. Lineale Blätter haben parallele Ränder, lanzettliche sind schmal und laufen
      spitz zu.
    en: >-
      Look at the outline of a well-grown leaf, or of one leaflet if the leaf is compound. Ovate
      is widest below the middle, elliptic at the middle and obovate above it. Linear leaves have
      parallel sides, and lanceolate ones are narrow and tapering.
  values:
    needle: {de: Nadelförmig, en: Needle}
    scale: {de: Schuppenförmig, en: Scale}
    thread: {de: Fadenförmig, en: Thread-like}
    linear: {de: Lineal, en: Linear}
    lanceolate: {de: Lanzettlich, en: Lanceolate}
    elliptic: {de: Elliptisch, en: Elliptic}
    ovate: {de: Eiförmig, en: Ovate}
    obovate: {de: Verkehrt eiförmig, en: Obovate}
    round: {de: Rund, en: Round}
    heart: {de: Herzförmig, en: Heart-shaped}
    kidney: {de: Nierenförmig, en: Kidney-shaped}
    arrow: {de: Pfeilförmig, en: Arrow-shaped}
    triangular: {de: Dreieckig, en: Triangular}
    diamond: {de: Rautenförmig, en: Diamond-shaped}

- code: leaf_division
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example: {organ: leaf, kind: drawing}
  label:
    de: Blattteilung
    en: Leaf division
  help:
    de: >-
      Ein Blatt beginnt dort, wo am Stängel eine Knospe oder ein Seitentrieb sitzt. Gelappte und
      geteilte Blätter hängen noch zusammen, gefiederte und gefingerte bestehen aus getrennten
      Teilblättern. Fiederig heißt entlang der Mittelrippe, handförmig von einem Punkt aus.
    en: >-
      A leaf begins where a bud or side shoot sits on the stem. Lobed and cut leaves are still
      in one piece, while pinnate and digitate ones consist of separate leaflets. Pinnate means
      along the midrib, and palmate means from one point.
  values:
    simple: {de: Ungeteilt, en: Simple}
    pinnately_lobed: {de: Fiederlappig, en: Pinnately lobed}
    palmately_lobed: {de: Handförmig gelappt, en: Palmately lobed}
    palmately_divided: {de: Handförmig geteilt, en: Palmately cut}
    trifoliate: {de: Dreizählig, en: Three leaflets}
    digitate: {de: Gefingert, en: Digitate}
    pinnate: {de: Gefiedert, en: Pinnate}
    multiply_divided: {de: Mehrfach geteilt, en: Repeatedly divided}
    reduced: {de: Schuppen oder blattlos, en: Scales or leafless}

- code: foliage_type
  is_multi: true
  applies_when:
    leaf_division: [simple, pinnately_lobed, palmately_lobed, palmately_divided, trifoliate, digitate,
      pinnate, multiply_divided]
  example: {organ: leaf, kind: drawing}
  label:
    de: Blatt auf den ersten Blick
    en: Leaf at first glance
  help:
    de: >-
      Woran erinnern die auffälligsten Blätter? Es zählt der Gesamteindruck, nicht die Verwandtschaft.
      Winzig heißt etwa so klein wie bei Thymian oder Heidekraut. Wähle im Zweifel zwei Typen.
    en: >-
      What do the most noticeable leaves remind you of? Go by the overall impression, not by kinship.
      Tiny means about as small as in thyme or heather. If in doubt, choose two types.
  values:
    grass_like: {de: Wie Gras, en: Like grass}
    willow_like: {de: Schmal wie Weide, en: Narrow like willow}
    oval: {de: Schlicht oval, en: Plain oval}
    lily_like: {de: Wie Maiglöckchen, en: Like lily of the valley}
    nettle_like: {de: Wie Brennnessel, en: Like nettle}
    rounded: {de: Rundlich, en: Roundish}
    rhubarb_like: {de: Groß wie Rhabarber, en: Large like rhubarb}
    arrow_like: {de: Wie eine Pfeilspitze, en: Like an arrowhead}
    oak_like: {de: Gelappt wie Eiche, en: Lobed like oak}
    dandelion_like: {de: Wie Löwenzahn, en: Like dandelion}
    thistle_like: {de: Wie Distel, en: Like thistle}
    hand_like: {de: Wie eine Hand, en: Like a hand}
    clover_like: {de: Wie Klee, en: Like clover}
    ladder_like: {de: Wie eine Leiter, en: Like a ladder}
    celery_like: {de: Grob geteilt wie Sellerie, en: Coarsely cut like celery}
    feathery: {de: Fein wie Möhrenkraut, en: Feathery like carrot}
    tiny: {de: Winzig, en: Tiny}
    succulent: {de: Dickfleischig, en: Succulent}

- code: leaf_margin
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: drawing
    prefer:
      leaf_division: [simple]
  label:
    de: Blattrand
    en: Leaf margin
  help:
    de: >-
      Gesägte Ränder haben spitze, nach vorn gerichtete Zähne, gezähnte nach außen gerichtete,
      gekerbte abgerundete. Doppelt gesägt heißt, dass große Zähne kleinere tragen. Ein ganzrandiges
      Blatt hat weder Zähne noch Einschnitte.
    en: >-
      Serrate margins have sharp teeth that point forwards, toothed ones teeth that point outwards,
      and scalloped ones rounded teeth. Doubly serrate means that large teeth carry smaller ones.
      An entire margin is smooth.
  values:
    entire: {de: Ganzrandig, en: Entire}
    serrate: {de: Gesägt, en: Serrate}
    double_serrate: {de: Doppelt gesägt, en: Doubly serrate}
    toothed: {de: Gezähnt, en: Toothed}
    crenate: {de: Gekerbt, en: Scalloped}
    wavy: {de: Gewellt, en: Wavy}
    spiny: {de: Stachelig, en: Spiny}
    rolled: {de: Umgerollt, en: Rolled under}

- code: leaf_length
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: drawing
    prefer:
      leaf_division: [simple]
  label:
    de: Blattlänge
    en: Leaf length
  help:
    de: >-
      Miss ein gut entwickeltes Blatt ohne seinen Stiel. Bei zusammengesetzten Blättern zählt
      das ganze Blatt, nicht das Teilblatt.
    en: >-
      Measure a well-grown leaf without its stalk. For a compound leaf measure the whole leaf,
      not one leaflet.
  values:
    under_2_cm: {de: Unter 2 cm, en: Under 2 cm}
    2_to_5_cm: {de: 2–5 cm, en: 2–5 cm}
    5_to_15_cm: {de: 5–15 cm, en: 5–15 cm}
    over_15_cm: {de: Über 15 cm, en: Over 15 cm}

- code: leaf_tip
  is_multi: true
  applies_when:
    plant_group: [herb, woody, conifer]
  example:
    organ: leaf
    kind: drawing
    prefer:
      leaf_division: [simple]
  label:
    de: Blattspitze
    en: Leaf tip
  help:
    de: >-
      Betrachte das Ende mehrerer unversehrter Blätter oder Nadeln. Zugespitzte sind in eine schmale
      Spitze ausgezogen, ausgerandete haben eine kleine Kerbe.
    en: >-
      Look at the end of several undamaged leaves or needles. A long-pointed tip is drawn out
      into a narrow point, and a notched one has a small dent.
  values:
    pointed: {de: Spitz, en: Pointed}
    long_pointed: {de: Lang zugespitzt, en: Long-pointed}
    rounded: {de: Stumpf, en: Blunt}
    notched: {de: Ausgerandet, en: Notched}

- code: leaf_base
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: drawing
    prefer:
      leaf_division: [simple]
  label:
    de: Blattgrund
    en: Leaf base
  help:
    de: >-
      Schau, wie die Blattfläche am Stiel oder Stängel endet, bei zusammengesetzten Blättern an
      einem Teilblatt. Geöhrt heißt mit zwei Zipfeln, auch pfeil- oder spießförmig. Beim schiefen
      Grund reicht eine Hälfte weiter hinab.
    en: >-
      See how the blade ends at the stalk or stem, using one leaflet if the leaf is compound.
      Eared means with two lobes, including arrow and spear shapes. In an unequal base one half
      reaches further down.
  values:
    tapering: {de: Verschmälert, en: Tapering}
    rounded: {de: Abgerundet, en: Rounded}
    heart: {de: Herzförmig, en: Heart-shaped}
    eared: {de: Geöhrt, en: Eared}
    asymmetric: {de: Schief, en: Unequal}

- code: leaf_attachment
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: drawing
    prefer:
      plant_group: [herb]
      leaf_division: [simple]
  label:
    de: Blattansatz
    en: Leaf attachment
  help:
    de: >-
      Betrachte ein Blatt in der Stängelmitte, notfalls ein Grundblatt. Sitzende Blätter haben
      keinen Stiel, umfassende greifen um den Stängel, herablaufende setzen sich als Flügel an
      ihm fort. Eine Scheide umhüllt ihn wie eine Röhre.
    en: >-
      Look at a leaf at mid-stem, or a basal leaf if there is none. Clasping leaves reach around
      the stem, and those that run down continue along it as wings. A sheath wraps the stem like
      a tube.
  values:
    stalked: {de: Gestielt, en: Stalked}
    sessile: {de: Sitzend, en: Stalkless}
    clasping: {de: Umfassend, en: Clasping}
    decurrent: {de: Herablaufend, en: Running down}
    sheathing: {de: Mit Scheide, en: Sheathing}
    fused_pair: {de: Paarweise verwachsen, en: Fused in pairs}

- code: leaf_venation
  is_multi: false
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: drawing
    prefer:
      leaf_division: [simple]
  label:
    de: Blattnerven
    en: Leaf veins
  help:
    de: >-
      Halte das Blatt gegen das Licht oder betrachte die Unterseite. Fiedernerven zweigen von
      einer Mittelrippe ab, handförmige strahlen vom Grund aus. Parallele laufen gerade oder im
      Bogen nebeneinander zur Spitze.
    en: >-
      Hold the leaf against the light or look at its underside. Pinnate veins branch from a midrib,
      and palmate ones spread from the base. Parallel veins run side by side to the tip, straight
      or arched.
  values:
    pinnate: {de: Fiedernervig, en: Pinnate}
    palmate: {de: Handnervig, en: Palmate}
    parallel: {de: Parallelnervig, en: Parallel}
    midrib_only: {de: Nur Mittelnerv, en: Midrib only}

- code: leaf_hairs
  is_multi: true
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush]
  example:
    organ: leaf
    kind: drawing
    prefer:
      plant_group: [herb]
      leaf_division: [simple]
      leaf_length: [5_to_15_cm, over_15_cm]
  label:
    de: Blattbehaarung
    en: Leaf hairs
  help:
    de: >-
      Betrachte ein ausgewachsenes Blatt mit der Lupe gegen das Licht. Filz verdeckt die Oberfläche,
      Wimpern stehen nur am Rand. Drüsenhaare tragen ein winziges, oft klebriges Köpfchen.
    en: >-
      Look at a mature leaf against the light with a hand lens. Felt hides the surface, and a
      fringe grows only on the edge. Glandular hairs end in a tiny knob that is often sticky.
  values:
    hairless: {de: Kahl, en: Hairless}
    sparse: {de: Zerstreut behaart, en: Sparsely hairy}
    soft: {de: Weichhaarig, en: Softly hairy}
    rough: {de: Rau, en: Rough}
    felted: {de: Filzig, en: Felted}
    ciliate: {de: Bewimpert, en: Fringed}
    glandular: {de: Drüsig, en: Glandular}

- code: leaf_color
  is_multi: true
  applies_when:
    plant_group: [herb, woody, grass, sedge, rush, conifer]
  example: {organ: leaf, kind: photo}
  label:
    de: Blattfarbe
    en: Leaf colour
  help:
    de: >-
      Betrachte die Oberseite gesunder, ausgewachsener Blätter im Tageslicht. Blaugrün kommt oft
      von einer abwischbaren Wachsschicht, Grau von dichten Haaren. Herbstfarben zählen nicht.
    en: >-
      Look at the upper side of healthy, mature leaves in daylight. Blue-green often comes from
      wax that rubs off, and grey from dense hairs. Autumn colours do not count.
  values:
    green: {de: Grün, en: Green}
    dark_glossy: {de: Dunkel glänzend, en: Dark and glossy}
    blue_green: {de: Blaugrün, en: Blue-green}
    gray: {de: Grau, en: Grey}
    yellow_green: {de: Gelbgrün, en: Yellow-green}
    spotted: {de: Gefleckt, en: Spotted}
    not_green: {de: Ohne Blattgrün, en: Not green}

- code: leaf_underside
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example: {organ: leaf, kind: photo}
  label:
    de: Blattunterseite
    en: Leaf underside
  help:
    de: >-
      Dreh ein ausgewachsenes Blatt um und vergleiche beide Seiten. Eine nur etwas hellere Unterseite
      zählt als grün.
    en: >-
      Turn a mature leaf over and compare the two sides. An underside that is merely a little
      paler counts as green.
  values:
    green: {de: Grün, en: Green}
    blue_green: {de: Blaugrün, en: Blue-green}
    white_hairy: {de: Weißhaarig, en: White-hairy}
    rusty: {de: Rostbraun, en: Rusty}
    purple: {de: Purpurn, en: Purple}

- code: leaf_texture
  is_multi: false
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: photo
    prefer:
      foliage_type: [succulent, oval]
  label:
    de: Blattbeschaffenheit
    en: Leaf texture
  help:
    de: >-
      Ledrige Blätter sind steif und zäh, fleischige dick und saftig. Bei runzeligen wölbt sich
      die Fläche zwischen den eingesenkten Nerven. Gewöhnliche dünne Blätter heißen krautig.
    en: >-
      Leathery leaves are stiff and tough, and fleshy ones thick and juicy. In wrinkled leaves
      the surface bulges between sunken veins. Ordinary thin leaves count as soft.
  values:
    soft: {de: Krautig, en: Soft}
    leathery: {de: Ledrig, en: Leathery}
    fleshy: {de: Fleischig, en: Fleshy}
    wrinkled: {de: Runzelig, en: Wrinkled}

- code: basal_rosette
  is_multi: false
  applies_when:
    plant_group: [herb]
  example: {organ: habit, kind: drawing}
  label:
    de: Grundblätter
    en: Basal leaves
  help:
    de: >-
      Verfolge den blühenden Stängel bis zum Boden und schiebe das Gras beiseite. Entspringen
      dort frische Blätter, oft als Rosette? Verwelkte zählen nicht.
    en: >-
      Follow the flowering stem to the ground and part the grass. Do fresh leaves arise there,
      often as a rosette? Withered ones do not count.
  values:
    present: {de: Vorhanden, en: Present}
    absent: {de: Fehlend, en: Absent}

- code: stipules
  is_multi: false
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: leaf
    kind: drawing
    prefer:
      flower_shape: [inconspicuous, pea]
  label:
    de: Nebenblätter
    en: Stipules
  help:
    de: >-
      Nebenblätter sind paarige Anhängsel am Grund des Blattstiels. Suche an jungen Trieben, da
      sie oft früh abfallen. Bei Knöterichgewächsen bilden sie eine häutige Röhre um den Stängel.
    en: >-
      Stipules are paired appendages at the base of the leaf stalk. Search young shoots, as they
      often fall early. In the knotweed family they form a papery tube around the stem.
  values:
    none: {de: Keine, en: None}
    small: {de: Klein, en: Small}
    leaf_like: {de: Blattartig, en: Leaf-like}
    sheath: {de: Röhrig, en: Sheath}

- code: leaflet_count
  is_multi: true
  applies_when:
    leaf_division: [pinnate, digitate]
  example: {organ: leaf, kind: drawing}
  label:
    de: Zahl der Teilblätter
    en: Number of leaflets
  help:
    de: >-
      Zähle alle Teilblätter eines gut entwickelten Blatts, nicht die Paare. Das Endblättchen
      zählt mit, Nebenblätter und winzige Zwischenblättchen nicht.
    en: >-
      Count all the leaflets of a well-grown leaf, not the pairs. Include the end leaflet, but
      not stipules or tiny leaflets in between.
  values:
    2_to_4: {de: 2–4, en: 2–4}
    5_to_9: {de: 5–9, en: 5–9}
    10_to_20: {de: 10–20, en: 10–20}
    over_20: {de: Über 20, en: Over 20}

- code: leaf_end
  is_multi: false
  applies_when:
    leaf_division: [pinnate]
  example: {organ: leaf, kind: drawing}
  label:
    de: Ende des Fiederblatts
    en: End of a pinnate leaf
  help:
    de: >-
      Verfolge die Mittelachse eines gefiederten Blatts bis zum Ende. Dort steht ein einzelnes
      Teilblatt, eine fadenförmige Ranke oder nur ein kurzes Spitzchen.
    en: >-
      Follow the central axis of a pinnate leaf to its end. There you find a single leaflet, a
      thread-like tendril or just a short point.
  values:
    leaflet: {de: Endblättchen, en: Leaflet}
    tendril: {de: Ranke, en: Tendril}
    point: {de: Spitzchen, en: Short point}

- code: leaf_persistence
  is_multi: false
  applies_when:
    plant_group: [woody, conifer, fern, horsetail]
  example: {organ: leaf, kind: photo}
  label:
    de: Laub im Winter
    en: Leaves in winter
  help:
    de: >-
      Immergrüne Pflanzen tragen auch im Sommer noch dunklere, derbe Blätter vom Vorjahr. Bei
      sommergrünen sind alle Blätter aus diesem Jahr.
    en: >-
      Even in summer, evergreen plants still carry darker, tougher leaves from last year. On deciduous
      plants all the leaves are this year's.
  values:
    deciduous: {de: Sommergrün, en: Deciduous}
    evergreen: {de: Immergrün, en: Evergreen}

- code: blade_form
  is_multi: true
  applies_when:
    plant_group: [grass, sedge, rush]
  example: {organ: leaf, kind: drawing}
  label:
    de: Form der Blattspreite
    en: Blade form
  help:
    de: >-
      Betrachte ein frisches Blatt im Querschnitt, denn trockene rollen sich ein. Borstenförmige
      lassen sich nicht ausbreiten. Querwände spürst du als Knötchen, wenn du das Blatt durch
      die Finger ziehst.
    en: >-
      Look at a fresh leaf in cross-section, since dry ones roll up. Bristle-like leaves cannot
      be flattened out. Cross-walls feel like small knots when you draw the leaf through your
      fingers.
  values:
    flat: {de: Flach, en: Flat}
    keeled: {de: Gefaltet oder rinnig, en: Folded or channelled}
    bristle: {de: Borstenförmig, en: Bristle-like}
    round: {de: Stielrund, en: Round}
    cross_walled: {de: Mit Querwänden, en: With cross-walls}
    reduced: {de: Nur Scheiden, en: Sheaths only}

- code: blade_width
  is_multi: true
  applies_when:
    plant_group: [grass, sedge, rush]
  example: {organ: leaf, kind: drawing}
  label:
    de: Blattbreite
    en: Blade width
  help:
    de: >-
      Miss mehrere gut entwickelte Blätter an der breitesten Stelle. Borstenförmige Blätter misst
      du, ohne sie zu entfalten.
    en: >-
      Measure several well-grown leaves at their widest point. Measure bristle-like leaves without
      unfolding them.
  values:
    under_2_mm: {de: Unter 2 mm, en: Under 2 mm}
    2_to_5_mm: {de: 2–5 mm, en: 2–5 mm}
    5_to_10_mm: {de: 5–10 mm, en: 5–10 mm}
    over_10_mm: {de: Über 10 mm, en: Over 10 mm}

- code: ligule
  is_multi: true
  applies_when:
    plant_group: [grass]
  example: {organ: leaf, kind: drawing}
  label:
    de: Blatthäutchen
    en: Ligule
  help:
    de: >-
      Biege ein oberes Halmblatt vom Halm weg. Am Übergang von der Scheide zur Spreite steht ein
      durchscheinendes Häutchen oder ein Haarkranz. Miss seine Höhe.
    en: >-
      Bend an upper stem leaf away from the stem. Where the sheath meets the blade there is a
      translucent flap or a ring of hairs. Measure its height.
  values:
    very_short: {de: Bis 1 mm, en: Up to 1 mm}
    medium: {de: 1–4 mm, en: 1–4 mm}
    long: {de: Über 4 mm, en: Over 4 mm}
    hairs: {de: Haarkranz, en: Ring of hairs}

- code: auricles
  is_multi: false
  applies_when:
    plant_group: [grass]
  example: {organ: leaf, kind: drawing}
  label:
    de: Öhrchen
    en: Auricles
  help:
    de: >-
      Öhrchen sind zwei kleine, oft sichelförmige Zipfel am Grund der Blattspreite, die um den
      Halm greifen. Suche an jungen Blättern, da sie leicht abbrechen.
    en: >-
      Auricles are two small, often claw-like lobes at the base of the blade that reach around
      the stem. Search young leaves, as they break off easily.
  values:
    present: {de: Vorhanden, en: Present}
    absent: {de: Fehlend, en: Absent}

- code: sheath_hairs
  is_multi: true
  applies_when:
    plant_group: [grass]
  example: {organ: leaf, kind: drawing}
  label:
    de: Behaarung der Blattscheide
    en: Sheath hairs
  help:
    de: >-
      Die Blattscheide ist der untere Teil des Blatts, der den Halm wie eine Röhre umhüllt. Betrachte
      die unteren Scheiden gegen das Licht.
    en: >-
      The sheath is the lower part of the leaf, which wraps the stem like a tube. Look at the
      lower sheaths against the light.
  values:
    hairless: {de: Kahl, en: Hairless}
    hairy: {de: Behaart, en: Hairy}

- code: needle_grouping
  is_multi: true
  applies_when:
    plant_group: [conifer]
  example: {organ: leaf, kind: drawing}
  label:
    de: Anordnung der Nadeln
    en: Needle grouping
  help:
    de: >-
      Zähle an einem älteren Zweig, wie viele Nadeln an derselben Stelle entspringen. Schuppenblätter
      liegen dem Zweig dicht an.
    en: >-
      On an older twig, count how many needles arise from the same point. Scale leaves lie flat
      against the twig.
  values:
    single: {de: Einzeln, en: Single}
    pairs: {de: Zu zweit, en: In pairs}
    fives: {de: Zu fünft, en: In fives}
    tufts: {de: In Büscheln, en: In tufts}
    threes: {de: Zu dritt, en: In threes}
    scales: {de: Schuppen, en: Scales}

- code: needle_stripes
  is_multi: false
  applies_when:
    plant_group: [conifer]
  example: {organ: leaf, kind: drawing}
  label:
    de: Streifen der Nadeln
    en: Needle stripes
  help:
    de: >-
      Dreh eine Nadel im Licht und suche auffällige weiße Wachsstreifen. Achte darauf, ob sie
      auf der Ober- oder der Unterseite liegen.
    en: >-
      Turn a needle in the light and look for distinct white waxy stripes. Note whether they are
      on the upper or the lower side.
  values:
    none: {de: Keine, en: None}
    below: {de: Unterseits, en: Below}
    above: {de: Oberseits, en: Above}

- code: frond_division
  is_multi: true
  applies_when:
    plant_group: [fern]
  example:
    organ: leaf
    kind: drawing
    prefer:
      stalk_scales: [sparse]
  label:
    de: Teilung des Wedels
    en: Frond division
  help:
    de: >-
      Betrachte den unteren Teil eines großen Wedels. Ist er einfach gefiedert, trägt die
      Mittelachse zwei Reihen von Fiedern; sind diese selbst gefiedert, ist er doppelt gefiedert.
      Bei fiederteiligen Wedeln hängen die Abschnitte am Grund zusammen.
    en: >-
      Look at the lower part of a large frond. If it is once pinnate, the axis bears two rows of
      leaflets; if these are pinnate themselves, it is twice pinnate. In a lobed frond the segments
      are joined at the base.
  values:
    undivided: {de: Ungeteilt, en: Undivided}
    lobed: {de: Fiederteilig, en: Lobed}
    once_pinnate: {de: Einfach gefiedert, en: Once pinnate}
    twice_pinnate: {de: Doppelt gefiedert, en: Twice pinnate}
    thrice_pinnate: {de: Dreifach gefiedert, en: Thrice pinnate}

- code: frond_outline
  is_multi: false
  applies_when:
    plant_group: [fern]
  example: {organ: leaf, kind: drawing}
  label:
    de: Umriss des Wedels
    en: Frond outline
  help:
    de: >-
      Denk dir eine Linie um den ganzen Wedel ohne Stiel. Dreieckige sind ganz unten am breitesten,
      lanzettliche etwa in der Mitte, lineale fast überall gleich breit.
    en: >-
      Imagine a line around the whole frond without its stalk. Triangular fronds are widest at
      the very bottom, lanceolate ones near the middle, and linear ones are almost equally wide
      throughout.
  values:
    linear: {de: Lineal, en: Linear}
    lanceolate: {de: Lanzettlich, en: Lanceolate}
    triangular: {de: Dreieckig, en: Triangular}
