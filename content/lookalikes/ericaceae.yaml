- species: [Arctostaphylos uva-ursi, Vaccinium vitis-idaea]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: netzadrig, ohne Punkte, Rand flach
        en: net-veined, undotted, edge flat
      second:
        de: dunkel punktiert, Rand umgerollt
        en: dark-dotted, edge rolled
    - character:
        de: Kelch
        en: Calyx
      first:
        de: am Grund der Frucht
        en: at the base of the fruit
      second:
        de: an der Spitze der Frucht
        en: at the tip of the fruit
- species: [Calluna vulgaris, Erica carnea]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: anliegende Schuppen
        en: appressed scales
      second:
        de: abstehende Nadeln in Quirlen
        en: spreading needles in whorls
    - character:
        de: Blütezeit
        en: Flowering
      first:
        de: Spätsommer
        en: late summer
      second:
        de: Vorfrühling bis Frühling
        en: late winter to spring
- species: [Calluna vulgaris, Erica tetralix]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: kahle, gegenständige Schuppen
        en: hairless, opposite scales
      second:
        de: bewimperte Nadeln zu viert
        en: fringed needles in fours
    - character:
        de: Blüten
        en: Flowers
      first:
        de: klein, offen, in Trauben
        en: small, open, in racemes
      second:
        de: krugförmig, kopfig gehäuft
        en: urn-shaped, in heads
- species: [Empetrum nigrum subsp. hermaphroditum, Erica carnea]
  differences:
    - character:
        de: Nadel
        en: Needle
      first:
        de: dick, stumpf, 4–6 mm
        en: plump, blunt, 4–6 mm
      second:
        de: schlank, spitz, 6–10 mm
        en: slender, pointed, 6–10 mm
    - character:
        de: Blüten
        en: Flowers
      first:
        de: winzig, in den Achseln
        en: minute, in the axils
      second:
        de: auffällig rosa, in Trauben
        en: showy, pink, in racemes
- species: [Empetrum nigrum subsp. hermaphroditum, Loiseleuria procumbens]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig bis quirlig, nadelförmig
        en: alternate to whorled, needle-like
      second:
        de: gegenständig, elliptisch
        en: opposite, elliptic
    - character:
        de: Frucht
        en: Fruit
      first:
        de: schwarz, beerenartig
        en: black, berry-like
      second:
        de: trockene Kapsel
        en: dry capsule
- species: [Erica tetralix, Erica carnea]
  differences:
    - character:
        de: Nadeln
        en: Needles
      first:
        de: graugrün, bewimpert
        en: grey-green, fringed
      second:
        de: grün, kahl
        en: green, hairless
    - character:
        de: Blüten
        en: Flowers
      first:
        de: kopfig, Staubbeutel verborgen
        en: in heads, anthers hidden
      second:
        de: traubig, Staubbeutel herausragend
        en: in racemes, anthers protruding
- species: [Rhododendron ferrugineum, Rhododendron hirsutum]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: rostbraun
        en: rusty brown
      second:
        de: grün, punktiert
        en: green, dotted
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: umgerollt, kahl
        en: rolled, hairless
      second:
        de: flach, bewimpert
        en: flat, fringed
- species: [Vaccinium myrtillus, Vaccinium uliginosum aggr.]
  differences:
    - character:
        de: Zweig
        en: Twig
      first:
        de: grün, kantig
        en: green, angled
      second:
        de: braun, rund
        en: brown, round
    - character:
        de: Blatt
        en: Leaf
      first:
        de: hellgrün, spitz, gesägt
        en: light green, pointed, serrate
      second:
        de: blaugrün, stumpf, ganzrandig
        en: blue-green, blunt, entire
- species: [Vaccinium myrtillus, Vaccinium vitis-idaea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: sommergrün, dünn, fein gesägt
        en: deciduous, thin, finely serrate
      second:
        de: immergrün, ledrig, Rand umgerollt
        en: evergreen, leathery, edge rolled
    - character:
        de: Zweig
        en: Twig
      first:
        de: grün, scharfkantig
        en: green, sharply angled
      second:
        de: rund, jung flaumig
        en: round, downy when young
- species: [Vaccinium vitis-idaea, Vaccinium uliginosum aggr.]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: immergrün, ledrig, glänzend
        en: evergreen, leathery, glossy
      second:
        de: sommergrün, matt blaugrün
        en: deciduous, matt blue-green
    - character:
        de: Beere
        en: Berry
      first:
        de: rot
        en: red
      second:
        de: blau
        en: blue
