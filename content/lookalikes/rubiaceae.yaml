- species: [Asperula cynanchica, Galium anisophyllon]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: rosa, mit deutlicher Röhre
        en: pink, with a distinct tube
      second:
        de: gelblich weiß, flach
        en: creamy white, flat
    - character:
        de: Blätter
        en: Leaves
      first:
        de: zu viert
        en: in fours
      second:
        de: zu sieben bis neun
        en: seven to nine per whorl
- species: [Asperula cynanchica, Sherardia arvensis]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: locker, ohne Hülle
        en: loose, without a ruff
      second:
        de: Köpfchen mit sternförmiger Hülle
        en: head with a starry ruff
    - character:
        de: Blatt
        en: Leaf
      first:
        de: nadelschmal, kahl
        en: needle-narrow, hairless
      second:
        de: lanzettlich, rauhaarig
        en: lanceolate, roughly hairy
- species: [Cruciata laevipes, Galium verum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: zu viert, elliptisch
        en: in fours, elliptic
      second:
        de: zu acht bis zwölf, nadelförmig
        en: eight to twelve, needle-like
    - character:
        de: Blüten
        en: Flowers
      first:
        de: in den Blattachseln
        en: in the leaf axils
      second:
        de: in endständiger Rispe
        en: in a terminal panicle
- species: [Galium anisophyllon, Galium saxatile]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: glatt oder rückwärts rau
        en: smooth or with backward bristles
      second:
        de: vorwärts rau
        en: with forward bristles
    - character:
        de: Frucht
        en: Fruit
      first:
        de: fast glatt
        en: almost smooth
      second:
        de: spitzwarzig
        en: with pointed warts
- species: [Galium aparine, Galium mollugo aggr.]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: durch Häkchen haftend
        en: clinging by small hooks
      second:
        de: glatt
        en: smooth
    - character:
        de: Frucht
        en: Fruit
      first:
        de: mit Hakenborsten
        en: with hooked bristles
      second:
        de: kahl
        en: hairless
- species: [Galium aparine, Galium uliginosum]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: 3–5 mm, mit Hakenborsten
        en: 3–5 mm, with hooked bristles
      second:
        de: um 1 mm, ohne Haken
        en: about 1 mm, without hooks
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 3–6 cm lang
        en: 3–6 cm long
      second:
        de: um 1 cm lang
        en: about 1 cm long
- species: [Galium mollugo aggr., Galium palustre]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: meist zu acht, stachelspitzig
        en: usually in eights, bristle-tipped
      second:
        de: meist zu viert, stumpf
        en: usually in fours, blunt
- species: [Galium mollugo aggr., Galium sylvaticum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: vierkantig
        en: square
      second:
        de: rund, bereift
        en: round, with a bloom
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: grün
        en: green
      second:
        de: blaugrün
        en: blue-green
- species: [Galium odoratum, Galium aparine]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: glatt, aufrecht
        en: smooth, upright
      second:
        de: rau haftend, klimmend
        en: rough, clinging, scrambling
    - character:
        de: Blüten
        en: Flowers
      first:
        de: um 5 mm, endständig
        en: about 5 mm, terminal
      second:
        de: um 2 mm, blattachselständig
        en: about 2 mm, axillary
- species: [Galium odoratum, Galium sylvaticum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: vierkantig, unverzweigt, bis 30 cm
        en: square, unbranched, to 30 cm
      second:
        de: rund, verzweigt, bis 120 cm
        en: round, branched, to 120 cm
    - character:
        de: Blatt
        en: Leaf
      first:
        de: grün, welk süß duftend
        en: green, sweet-scented on wilting
      second:
        de: blaugrün, geruchlos
        en: blue-green, scentless
- species: [Galium palustre, Galium uliginosum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: meist zu viert, stumpf
        en: usually in fours, blunt
      second:
        de: zu sechs bis acht, stachelspitzig
        en: six to eight, bristle-tipped
    - character:
        de: Staubbeutel
        en: Anthers
      first:
        de: rot
        en: red
      second:
        de: gelb
        en: yellow
- species: [Galium verum, Galium mollugo aggr.]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: goldgelb
        en: golden yellow
      second:
        de: weiß
        en: white
    - character:
        de: Blatt
        en: Leaf
      first:
        de: nadelförmig, umgerollt
        en: needle-like, rolled
      second:
        de: länglich, flach
        en: oblong, flat
