- species: [Agrimonia eupatoria, Filipendula ulmaria]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: gelb, in langer Ähre
        en: yellow, in a long spike
      second:
        de: cremeweiß, in Rispen
        en: creamy, in panicles
    - character:
        de: Stängel
        en: Stem
      first:
        de: rauhaarig
        en: roughly hairy
      second:
        de: kahl
        en: hairless
- species: [Alchemilla pentaphyllea, Alchemilla vulgaris aggr.]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: bis zum Grund geteilt, 1–3 cm
        en: divided to the base, 1–3 cm
      second:
        de: höchstens halb geteilt, größer
        en: cut halfway at most, larger
- species: [Alchemilla pentaphyllea, Sibbaldia procumbens]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fünfteilig, tief eingeschnitten
        en: five-parted, deeply cut
      second:
        de: dreizählig, vorn dreizähnig
        en: trifoliate, three-toothed at the tip
    - character:
        de: Blüte
        en: Flower
      first:
        de: vierzählig, kronlos
        en: four-parted, petalless
      second:
        de: fünfzählig, mit winziger Krone
        en: five-parted, with tiny petals
- species: [Alchemilla vulgaris aggr., Aphanes arvensis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: groß, 7–11 Lappen
        en: large, 7–11 lobes
      second:
        de: etwa 1 cm, dreispaltig
        en: about 1 cm, three-cleft
    - character:
        de: Blüten
        en: Flowers
      first:
        de: in endständiger Rispe
        en: in a terminal panicle
      second:
        de: geknäuelt in den Nebenblättern
        en: clustered within the stipules
- species: [Amelanchier ovalis, Cotoneaster integerrimus]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: fein gesägt
        en: finely serrate
      second:
        de: ganzrandig
        en: entire
    - character:
        de: Frucht
        en: Fruit
      first:
        de: blauschwarz
        en: blue-black
      second:
        de: rot
        en: red
- species: [Crataegus laevigata, Crataegus monogyna]
  differences:
    - character:
        de: Griffel
        en: Styles
      first:
        de: 2–3
        en: 2–3
      second:
        de: '1'
        en: '1'
    - character:
        de: Blatt
        en: Leaf
      first:
        de: seicht und stumpf gelappt
        en: shallowly and bluntly lobed
      second:
        de: tief und spitz gelappt
        en: deeply and sharply lobed
- species: [Crataegus monogyna, Prunus spinosa]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gelappt
        en: lobed
      second:
        de: ungeteilt
        en: undivided
    - character:
        de: Blüte
        en: Flowering
      first:
        de: nach dem Laub, Früchte rot
        en: after the leaves, fruits red
      second:
        de: vor dem Laub, Früchte blau
        en: before the leaves, fruits blue
- species: [Dryas octopetala, Geum montanum]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: weiß, meist acht Kronblätter
        en: white, usually eight petals
      second:
        de: gelb, fünf bis sechs Kronblätter
        en: yellow, five or six petals
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, unterseits weiß
        en: undivided, white beneath
      second:
        de: gefiedert, grün
        en: pinnate, green
- species: [Filipendula ulmaria, Valeriana officinalis]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig, mit Zwischenfiedern
        en: alternate, with small leaflets between
      second:
        de: gegenständig, ohne Zwischenfiedern
        en: opposite, without small leaflets between
- species: [Fragaria vesca, Potentilla sterilis]
  differences:
    - character:
        de: Endzahn
        en: End tooth
      first:
        de: so lang wie die Nachbarn oder länger
        en: as long as its neighbours or longer
      second:
        de: kürzer als die Nachbarn
        en: shorter than its neighbours
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: rund, sich berührend
        en: rounded, touching
      second:
        de: ausgerandet, mit Lücken
        en: notched, with gaps
- species: [Geum montanum, Potentilla aurea]
  differences:
    - character:
        de: Grundblatt
        en: Basal leaf
      first:
        de: gefiedert mit großer Endfieder
        en: pinnate with a large end leaflet
      second:
        de: fünfzählig gefingert
        en: five-fingered
    - character:
        de: Fruchtstand
        en: Fruiting head
      first:
        de: federiger Schopf
        en: feathery tuft
      second:
        de: Nüsschen ohne Federgriffel
        en: achenes without plumes
- species: [Geum montanum, Ranunculus montanus aggr.]
  differences:
    - character:
        de: Außenkelch
        en: Epicalyx
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
    - character:
        de: Grundblatt
        en: Basal leaf
      first:
        de: leierförmig gefiedert
        en: lyrate-pinnate
      second:
        de: handförmig geteilt
        en: palmately divided
- species: [Geum rivale, Geum urbanum]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: nickend, glockig, rötlich
        en: nodding, bell-shaped, reddish
      second:
        de: aufrecht, flach, gelb
        en: upright, flat, yellow
    - character:
        de: Nebenblätter
        en: Stipules
      first:
        de: klein
        en: small
      second:
        de: groß, laubblattartig
        en: large, leaf-like
- species: [Malus sylvestris, Pyrus pyraster]
  differences:
    - character:
        de: Staubbeutel
        en: Anthers
      first:
        de: gelb
        en: yellow
      second:
        de: rot
        en: red
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: kürzer als die Spreite
        en: shorter than the blade
      second:
        de: etwa so lang wie die Spreite
        en: about as long as the blade
- species: [Potentilla anserina, Potentilla reptans]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gefiedert, unterseits silbrig
        en: pinnate, silvery beneath
      second:
        de: gefingert, beiderseits grün
        en: digitate, green on both sides
- species: [Potentilla argentea, Potentilla verna]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: weißfilzig
        en: white-felted
      second:
        de: grün
        en: green
- species: [Potentilla aurea, Potentilla crantzii]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: anliegend silbrig gesäumt
        en: edged with appressed silver hairs
      second:
        de: abstehend behaart
        en: with spreading hairs
    - character:
        de: Endzahn
        en: End tooth
      first:
        de: deutlich kleiner
        en: distinctly smaller
      second:
        de: kaum kleiner
        en: scarcely smaller
- species: [Potentilla aurea, Potentilla erecta]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: fünf
        en: five
      second:
        de: vier
        en: four
    - character:
        de: Blätter
        en: Leaves
      first:
        de: fünfzählig, mit Silberrand
        en: five-fingered, silver-edged
      second:
        de: dreizählig, mit großen Nebenblättern
        en: trifoliate, with large stipules
- species: [Potentilla crantzii, Potentilla verna]
  differences:
    - character:
        de: Nebenblätter
        en: Stipules
      first:
        de: eiförmig
        en: ovate
      second:
        de: linealisch
        en: linear
    - character:
        de: Wuchs
        en: Habit
      first:
        de: lockere Stöcke, nicht wurzelnd
        en: loose clumps, not rooting
      second:
        de: wurzelnde Matten
        en: rooting mats
- species: [Potentilla erecta, Potentilla reptans]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: vier
        en: four
      second:
        de: fünf
        en: five
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: sitzend, dreizählig
        en: sessile, trifoliate
      second:
        de: lang gestielt, fünfzählig
        en: long-stalked, five-fingered
- species: [Potentilla reptans, Potentilla verna]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: einzeln, ab Juni
        en: solitary, from June
      second:
        de: zu mehreren, ab März
        en: several together, from March
    - character:
        de: Triebe
        en: Shoots
      first:
        de: meterlange Ausläufer
        en: metre-long runners
      second:
        de: kurz, mattenbildend
        en: short, mat-forming
- species: [Potentilla reptans, Ranunculus repens]
  differences:
    - character:
        de: Außenkelch
        en: Epicalyx
      first:
        de: vorhanden, Krone matt
        en: present, petals matt
      second:
        de: fehlend, Krone glänzend
        en: absent, petals glossy
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fünfzählig gefingert
        en: five-fingered
      second:
        de: dreizählig, Mittelblättchen gestielt
        en: trifoliate, middle leaflet stalked
- species: [Prunus avium, Prunus padus]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: sitzende Dolde
        en: sessile umbel
      second:
        de: lange Traube
        en: long raceme
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: grob gesägt
        en: coarsely serrate
      second:
        de: fein gesägt
        en: finely serrate
- species: [Prunus mahaleb, Prunus padus]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: aufrecht, 4–12 Blüten
        en: upright, 4–12 flowers
      second:
        de: hängend, meist über 15 Blüten
        en: drooping, usually over 15 flowers
    - character:
        de: Blatt
        en: Leaf
      first:
        de: rundlich, glänzend
        en: roundish, glossy
      second:
        de: elliptisch, matt
        en: elliptic, matt
- species: [Prunus mahaleb, Pyrus pyraster]
  differences:
    - character:
        de: Griffel
        en: Styles
      first:
        de: einer, Steinfrucht
        en: one, fruit a drupe
      second:
        de: fünf, Apfelfrucht
        en: five, fruit a pome
    - character:
        de: Zweige
        en: Twigs
      first:
        de: dornenlos
        en: thornless
      second:
        de: oft dornig
        en: often thorny
- species: [Prunus padus, Prunus serotina]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: matt, weich, Nerven eingesenkt
        en: matt, soft, veins sunken
      second:
        de: glänzend, ledrig, glatt
        en: glossy, leathery, smooth
    - character:
        de: Fruchtkelch
        en: Fruiting calyx
      first:
        de: abfallend
        en: falling
      second:
        de: bleibend
        en: persistent
- species: [Prunus spinosa, Rhamnus cathartica]
  is_dangerous: true
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig, fiedernervig
        en: alternate, pinnately veined
      second:
        de: fast gegenständig, bogennervig
        en: nearly opposite, with arched veins
    - character:
        de: Frucht
        en: Fruit
      first:
        de: blau bereift, ein Stein
        en: blue-bloomed, one stone
      second:
        de: glänzend schwarz, 3–4 Kerne
        en: glossy black, 3–4 stones
- species: [Rosa canina aggr., Rosa pendulina]
  differences:
    - character:
        de: Blütenzweige
        en: Flowering twigs
      first:
        de: mit hakigen Stacheln
        en: with hooked prickles
      second:
        de: meist stachellos
        en: mostly unarmed
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: gefiedert, abfallend
        en: lobed, falling
      second:
        de: ungeteilt, bleibend
        en: undivided, persistent
- species: [Rubus caesius, Rubus fruticosus aggr.]
  differences:
    - character:
        de: Schössling
        en: Cane
      first:
        de: rund, bereift, schwach bestachelt
        en: round, bloomed, weakly prickly
      second:
        de: meist kantig, derb bestachelt
        en: mostly angled, stoutly prickly
    - character:
        de: Frucht
        en: Fruit
      first:
        de: blau bereift
        en: with a blue bloom
      second:
        de: glänzend schwarz
        en: glossy black
- species: [Rubus caesius, Rubus idaeus]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: grün
        en: green
      second:
        de: weißfilzig
        en: white-felted
    - character:
        de: Wuchs
        en: Habit
      first:
        de: kriechend
        en: creeping
      second:
        de: aufrecht
        en: upright
- species: [Rubus fruticosus aggr., Rubus idaeus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: handförmig zusammengesetzt
        en: palmately compound
      second:
        de: gefiedert, unterseits weiß
        en: pinnate, white beneath
    - character:
        de: Frucht
        en: Fruit
      first:
        de: schwarz, haftet am Zapfen
        en: black, stays on its core
      second:
        de: rot, löst sich vom Zapfen
        en: red, slips off its core
- species: [Sanguisorba minor, Pimpinella saxifraga]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: grünliche Köpfe
        en: greenish heads
      second:
        de: weiße Doppeldolden
        en: white compound umbels
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: kurz gestielt
        en: short-stalked
      second:
        de: meist sitzend
        en: mostly sessile
- species: [Sanguisorba minor, Sanguisorba officinalis]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: kugelig, grünlich
        en: globular, greenish
      second:
        de: eiförmig, dunkelrot
        en: ovoid, dark red
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: rundlich, jederseits 3–9 Zähne
        en: roundish, 3–9 teeth per side
      second:
        de: länglich, jederseits 12–20 Zähne
        en: oblong, 12–20 teeth per side
- species: [Sorbus aria, Sorbus aucuparia]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt
        en: undivided
      second:
        de: gefiedert
        en: pinnate
- species: [Sorbus aria, Sorbus torminalis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, unterseits weißfilzig
        en: undivided, white-felted beneath
      second:
        de: spitz gelappt, unterseits grün
        en: sharply lobed, green beneath
    - character:
        de: Frucht
        en: Fruit
      first:
        de: rot
        en: red
      second:
        de: braun
        en: brown
- species: [Sorbus aria, Viburnum lantana]
  differences:
    - character:
        de: Blattstellung
        en: Leaf arrangement
      first:
        de: wechselständig
        en: alternate
      second:
        de: gegenständig
        en: opposite
    - character:
        de: Knospen
        en: Buds
      first:
        de: beschuppt
        en: with scales
      second:
        de: nackt
        en: naked
- species: [Sorbus aucuparia, Fraxinus excelsior]
  differences:
    - character:
        de: Blattstellung
        en: Leaf arrangement
      first:
        de: wechselständig
        en: alternate
      second:
        de: gegenständig
        en: opposite
    - character:
        de: Frucht
        en: Fruit
      first:
        de: rot, fleischig
        en: red, fleshy
      second:
        de: geflügelte Nuss
        en: winged nut
- species: [Sorbus torminalis, Acer pseudoplatanus]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig, fiedernervig
        en: alternate, pinnately veined
      second:
        de: gegenständig, handnervig
        en: opposite, palmately veined
