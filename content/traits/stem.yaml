- code: stem_section
  is_multi: true
  applies_when:
    plant_group: [herb, grass, sedge, rush]
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Stängelquerschnitt
    en: Stem cross-section
  help:
    de: >-
      Rolle die Stängelmitte zwischen den Fingern, dann spürst du die Kanten. Ein gerillter Stängel
      hat viele Längsrippen, ein geflügelter schmale, blattartige Leisten.
    en: >-
      Roll the middle of the stem between your fingers to feel its edges. A ridged stem has many
      lengthwise ribs, and a winged one has narrow, leaf-like flanges.
  values:
    round: {de: Rund, en: Round}
    square: {de: Vierkantig, en: Square}
    triangular: {de: Dreikantig, en: Three-sided}
    ridged: {de: Gerillt, en: Ridged}
    winged: {de: Geflügelt, en: Winged}
    flattened: {de: Abgeflacht, en: Flattened}

- code: stem_hairs
  is_multi: true
  applies_when:
    plant_group: [herb, woody]
  example:
    organ: habit
    kind: drawing
    prefer:
      plant_group: [herb]
  label:
    de: Stängelbehaarung
    en: Stem hairs
  help:
    de: >-
      Halte den Stängel gegen das Licht und dreh ihn, bei Gehölzen einen jungen Zweig. Haare können
      anliegen, abstehen oder nur in Längsreihen wachsen. Drüsenhaare tragen ein winziges Köpfchen.
    en: >-
      Hold the stem against the light and turn it; on woody plants use a young twig. Hairs may
      lie flat, stand out or grow only in lengthwise lines. Glandular hairs end in a tiny knob.
  values:
    hairless: {de: Kahl, en: Hairless}
    appressed: {de: Anliegend, en: Lying flat}
    spreading: {de: Abstehend, en: Spreading}
    glandular: {de: Drüsig, en: Glandular}
    felted: {de: Filzig, en: Felted}
    in_lines: {de: In Reihen, en: In lines}
    bristly: {de: Borstig, en: Bristly}

- code: stem_branching
  is_multi: true
  applies_when:
    plant_group: [herb]
  example: {organ: habit, kind: drawing}
  label:
    de: Verzweigung
    en: Branching
  help:
    de: >-
      Verfolge einen Stängel vom Boden nach oben und achte darauf, wo die ersten Äste abgehen.
      Die Stiele einzelner Blüten zählen nicht als Äste.
    en: >-
      Follow one stem up from the ground and note where the first branches arise. The stalks of
      single flowers do not count as branches.
  values:
    unbranched: {de: Unverzweigt, en: Unbranched}
    above: {de: Oben verzweigt, en: Branched above}
    from_base: {de: Vom Grund an, en: From the base}

- code: stem_leafiness
  is_multi: false
  applies_when:
    plant_group: [herb]
  example: {organ: habit, kind: drawing}
  label:
    de: Beblätterung
    en: Leaves on the stem
  help:
    de: >-
      Betrachte den blühenden Stängel zwischen Boden und Blütenstand. Grundblätter und winzige
      Schuppen zählen nicht mit.
    en: >-
      Look at the flowering stem between the ground and the flowers. Basal leaves and tiny scales
      do not count.
  values:
    leafless: {de: Blattlos, en: Leafless}
    few_leaves: {de: Wenige Blätter, en: Few leaves}
    leafy: {de: Beblättert, en: Leafy}

- code: stem_interior
  is_multi: false
  applies_when:
    inflorescence: [compound_umbel]
  example: {organ: habit, kind: photo}
  label:
    de: Stängelinneres
    en: Inside of the stem
  help:
    de: >-
      Ein hohler Stängel gibt zwischen den Knoten auf Druck nach, ein markiger nicht. Trage Handschuhe:
      Manche Doldenblütler sind sehr giftig, und ihr Saft kann die Haut im Sonnenlicht verbrennen.
    en: >-
      A hollow stem gives when pressed between the nodes, and a solid one does not. Wear gloves:
      some umbellifers are very toxic, and their sap can burn the skin in sunlight.
  values:
    hollow: {de: Hohl, en: Hollow}
    solid: {de: Markig, en: Solid}

- code: stem_spots
  is_multi: true
  applies_when:
    inflorescence: [compound_umbel]
  example: {organ: habit, kind: photo}
  label:
    de: Flecken am Stängel
    en: Stem spots
  help:
    de: >-
      Suche am unteren Stängel nach roten oder purpurnen Flecken; gleichmäßige Rötung zählt nicht.
      Auch sehr giftige Arten sind gefleckt, und fehlende Flecken bedeuten nicht, dass eine Pflanze
      harmlos ist.
    en: >-
      Search the lower stem for red or purple blotches; an even flush does not count. Some very
      toxic species are spotted, and a lack of spots does not mean that a plant is harmless.
  values:
    absent: {de: Ungefleckt, en: Unspotted}
    present: {de: Gefleckt, en: Spotted}

- code: bark
  is_multi: true
  applies_when:
    growth_form: [tree, shrub]
  example: {organ: bark, kind: photo}
  label:
    de: Rinde
    en: Bark
  help:
    de: >-
      Betrachte einen älteren Stamm etwa auf Brusthöhe, denn junge Rinde ist fast immer glatt.
      Geringelte Rinde zeigt waagrechte Bänder aus Korkwarzen.
    en: >-
      Look at an older trunk at about chest height, since young bark is nearly always smooth.
      Banded bark shows horizontal lines of corky pores.
  values:
    smooth: {de: Glatt, en: Smooth}
    furrowed: {de: Längsrissig, en: Furrowed}
    scaly: {de: Schuppig, en: Scaly}
    peeling: {de: Abblätternd, en: Peeling}
    white: {de: Weiß, en: White}
    banded: {de: Geringelt, en: Banded}

- code: bud_color
  is_multi: true
  applies_when:
    plant_group: [woody]
    growth_form: [tree, shrub]
  example: {organ: twig, kind: photo}
  label:
    de: Knospenfarbe
    en: Bud colour
  help:
    de: >-
      Betrachte die Knospen an der Zweigspitze, am besten vom Spätsommer bis zum Frühling. Auf
      der Sonnenseite sind sie oft röter.
    en: >-
      Look at the buds at the tip of a twig, ideally between late summer and spring. They are
      often redder on the sunny side.
  values:
    green: {de: Grün, en: Green}
    brown: {de: Braun, en: Brown}
    red: {de: Rot, en: Red}
    black: {de: Schwarz, en: Black}
    gray: {de: Grau, en: Grey}

- code: stalk_scales
  is_multi: false
  applies_when:
    plant_group: [fern]
  example: {organ: leaf, kind: drawing}
  label:
    de: Schuppen am Wedelstiel
    en: Scales on the frond stalk
  help:
    de: >-
      Spreuschuppen sind trockene, braune Häutchen am Stiel des Wedels. Schau, ob sie den Stiel
      weit hinauf bedecken oder nur vereinzelt am Grund sitzen.
    en: >-
      Look for dry, brown, chaffy scales on the stalk of the frond. See whether they cover it
      a long way up or are only scattered near the base.
  values:
    sparse: {de: Spärlich, en: Sparse}
    dense: {de: Dicht, en: Dense}

- code: horsetail_branches
  is_multi: true
  applies_when:
    plant_group: [horsetail]
  example: {organ: habit, kind: drawing}
  label:
    de: Äste des Schachtelhalms
    en: Horsetail branches
  help:
    de: >-
      Betrachte einen ausgewachsenen grünen Spross. Trägt er Quirle dünner Äste, und verzweigen
      sich diese nochmals?
    en: >-
      Look at a full-grown green shoot. Does it carry whorls of thin branches, and do these branch
      again?
  values:
    none: {de: Ohne Äste, en: No branches}
    simple: {de: Einfache Äste, en: Simple branches}
    branched: {de: Verzweigte Äste, en: Branched again}
