- species: [Agrostis capillaris, Agrostis stolonifera]
  differences:
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: kurz, gestutzt
        en: short, truncate
      second:
        de: länglich, 2–6 mm
        en: oblong, 2–6 mm
    - character:
        de: Verblühte Rispe
        en: Spent panicle
      first:
        de: ausgebreitet
        en: open
      second:
        de: zusammengezogen
        en: contracted
- species: [Agrostis capillaris, Apera spica-venti]
  differences:
    - character:
        de: Granne
        en: Awn
      first:
        de: meist fehlend
        en: usually absent
      second:
        de: viel länger als das Ährchen
        en: much longer than the spikelet
- species: [Agrostis stolonifera, Poa trivialis]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: einblütig
        en: one floret
      second:
        de: zwei- bis vierblütig
        en: two to four florets
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gerieft, matt, jung gerollt
        en: ribbed, dull, rolled when young
      second:
        de: mit Doppelrille, glänzend, jung gefaltet
        en: double-grooved, glossy, folded when young
- species: [Alopecurus geniculatus, Alopecurus myosuroides]
  differences:
    - character:
        de: Ährenrispe
        en: Head
      first:
        de: 2–5 cm, stumpf
        en: 2–5 cm, blunt
      second:
        de: bis 10 cm, zugespitzt
        en: up to 10 cm, pointed
- species: [Alopecurus geniculatus, Alopecurus pratensis]
  differences:
    - character:
        de: Halm
        en: Culm
      first:
        de: liegend, knickig aufsteigend
        en: prostrate, bending upwards
      second:
        de: aufrecht
        en: upright
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: 2–3 mm
        en: 2–3 mm
      second:
        de: 4–6 mm
        en: 4–6 mm
- species: [Alopecurus pratensis, Alopecurus myosuroides]
  differences:
    - character:
        de: Ährenrispe
        en: Head
      first:
        de: bis 1 cm dick, stumpf
        en: up to 1 cm thick, blunt
      second:
        de: schlank, beidendig verschmälert
        en: slender, tapering at both ends
    - character:
        de: Hüllspelzen
        en: Glumes
      first:
        de: lang bewimpert
        en: long-fringed
      second:
        de: fast kahl
        en: almost hairless
- species: [Alopecurus pratensis, Phleum pratense aggr.]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: eiförmig, eine lange weiche Granne
        en: ovate, one long soft awn
      second:
        de: gestutzt, zwei kurze steife Spitzen
        en: truncate, two short stiff points
    - character:
        de: Blühbeginn
        en: First flowers
      first:
        de: April bis Mai
        en: April to May
      second:
        de: Juni
        en: June
- species: [Anthoxanthum odoratum, Alopecurus pratensis]
  differences:
    - character:
        de: Ährenrispe
        en: Head
      first:
        de: locker, zugespitzt
        en: loose, pointed
      second:
        de: dicht walzlich, stumpf
        en: densely cylindrical, blunt
    - character:
        de: Spreitengrund
        en: Blade base
      first:
        de: bärtig
        en: bearded
      second:
        de: kahl
        en: hairless
- species: [Arrhenatherum elatius, Helictotrichon pubescens]
  differences:
    - character:
        de: Grannen
        en: Awns
      first:
        de: meist eine je Ährchen
        en: usually one per spikelet
      second:
        de: zwei bis drei je Ährchen
        en: two or three per spikelet
    - character:
        de: Untere Scheiden
        en: Lower sheaths
      first:
        de: kahl
        en: hairless
      second:
        de: weichhaarig
        en: softly hairy
- species: [Arrhenatherum elatius, Trisetum flavescens]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: 7–10 mm, meist eine Granne
        en: 7–10 mm, usually one awn
      second:
        de: 5–8 mm, zwei bis drei Grannen
        en: 5–8 mm, two or three awns
    - character:
        de: Rispe
        en: Panicle
      first:
        de: silbrig grün
        en: silvery green
      second:
        de: goldgelb
        en: golden
- species: [Avena fatua, Arrhenatherum elatius]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: hängend, um 2 cm
        en: hanging, about 2 cm
      second:
        de: aufrecht, bis 1 cm
        en: upright, up to 1 cm
- species: [Avenella flexuosa, Deschampsia cespitosa]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fadenförmig, glatt
        en: thread-like, smooth
      second:
        de: flach, sehr rau gerippt
        en: flat, harshly ribbed
    - character:
        de: Granne
        en: Awn
      first:
        de: gekniet, herausragend
        en: bent, protruding
      second:
        de: gerade, kaum sichtbar
        en: straight, barely visible
- species: [Avenella flexuosa, Festuca ovina aggr.]
  differences:
    - character:
        de: Rispe
        en: Panicle
      first:
        de: locker, Äste geschlängelt
        en: open, branches wavy
      second:
        de: schmal, Äste gerade
        en: narrow, branches straight
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: etwa 2 mm
        en: about 2 mm
      second:
        de: winzig
        en: minute
- species: [Brachypodium pinnatum aggr., Brachypodium sylvaticum]
  differences:
    - character:
        de: Traube
        en: Raceme
      first:
        de: aufrecht, kurz begrannt
        en: upright, short-awned
      second:
        de: überhängend, lang begrannt
        en: nodding, long-awned
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit Ausläufern
        en: rhizomatous
      second:
        de: horstig
        en: tufted
- species: [Brachypodium pinnatum aggr., Bromus erectus]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Traube, Ährchen fast sitzend
        en: raceme, spikelets almost stalkless
      second:
        de: Rispe, Ährchen lang gestielt
        en: panicle, spikelets long-stalked
- species: [Brachypodium pinnatum aggr., Elymus repens]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: kurz gestielt, fast stielrund
        en: short-stalked, almost cylindrical
      second:
        de: sitzend, abgeflacht
        en: stalkless, flattened
    - character:
        de: Öhrchen
        en: Auricles
      first:
        de: fehlend
        en: absent
      second:
        de: vorhanden
        en: present
- species: [Bromus erectus, Bromus hordeaceus]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: schmal lanzettlich, meist kahl
        en: narrowly lanceolate, usually hairless
      second:
        de: dick eiförmig, weichhaarig
        en: plumply ovoid, softly hairy
- species: [Bromus erectus, Bromus inermis]
  differences:
    - character:
        de: Granne
        en: Awn
      first:
        de: 4–8 mm
        en: 4–8 mm
      second:
        de: fehlend oder winzig
        en: absent or minute
    - character:
        de: Wuchs
        en: Habit
      first:
        de: horstig, Blätter bewimpert
        en: tufted, leaves fringed
      second:
        de: mit Ausläufern, Blätter kahl
        en: rhizomatous, leaves hairless
- species: [Bromus hordeaceus, Bromus sterilis]
  differences:
    - character:
        de: Rispe
        en: Panicle
      first:
        de: aufrecht, gedrängt
        en: upright, compact
      second:
        de: locker überhängend
        en: loosely drooping
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: zur Spitze schmaler
        en: narrowing to the tip
      second:
        de: zur Spitze breiter
        en: widening to the tip
- species: [Bromus sterilis, Bromus tectorum]
  differences:
    - character:
        de: Rispe
        en: Panicle
      first:
        de: allseitig, Äste rau
        en: all round, branches rough
      second:
        de: einseitig, Äste weichhaarig
        en: one-sided, branches downy
    - character:
        de: Ährchen je Ast
        en: Spikelets per branch
      first:
        de: meist eines
        en: usually one
      second:
        de: mehrere
        en: several
- species: [Calamagrostis epigejos, Calamagrostis varia]
  differences:
    - character:
        de: Granne
        en: Awn
      first:
        de: gerade, im Haarkranz verborgen
        en: straight, hidden among the hairs
      second:
        de: gekniet, etwa hüllspelzenlang
        en: bent, about equalling the glumes
    - character:
        de: Rispe
        en: Panicle
      first:
        de: dicht geknäuelt
        en: densely lobed
      second:
        de: lockerer, kaum gelappt
        en: looser, hardly lobed
- species: [Calamagrostis epigejos, Phalaris arundinacea]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: schmal, mit langem Haarkranz
        en: narrow, with long hairs inside
      second:
        de: eiförmig, ohne Haarkranz
        en: ovate, without long hairs
    - character:
        de: Halm oben
        en: Upper culm
      first:
        de: rau
        en: rough
      second:
        de: glatt
        en: smooth
- species: [Cynosurus cristatus, Phleum pratense aggr.]
  differences:
    - character:
        de: Ährenrispe
        en: Head
      first:
        de: einseitig, Achse hinten sichtbar
        en: one-sided, axis visible behind
      second:
        de: ringsum gleichmäßig walzlich
        en: evenly cylindrical all round
- species: [Dactylis glomerata, Phalaris arundinacea]
  differences:
    - character:
        de: Triebe
        en: Shoots
      first:
        de: abgeflacht, horstig
        en: flattened, tufted
      second:
        de: rund, aus Rhizomen
        en: round, from rhizomes
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: drei- bis fünfblütig
        en: three to five florets
      second:
        de: einblütig
        en: one floret
- species: [Echinochloa crus-galli, Setaria viridis]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: mehrere dicke Äste
        en: several thick branches
      second:
        de: eine borstige Walze
        en: one bristly cylinder
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: fehlend
        en: absent
      second:
        de: ein Haarkranz
        en: a ring of hairs
- species: [Elymus repens, Lolium multiflorum]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: Breitseite zur Achse, zwei Hüllspelzen
        en: broadside to the axis, two glumes
      second:
        de: Schmalseite zur Achse, eine Hüllspelze
        en: edgeways to the axis, one glume
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit langen Rhizomen
        en: with long rhizomes
      second:
        de: horstig
        en: tufted
- species: [Elymus repens, Lolium perenne]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: Breitseite zur Achse
        en: broadside to the axis
      second:
        de: Schmalseite zur Achse
        en: edgeways to the axis
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: matt
        en: dull
      second:
        de: glänzend
        en: glossy
- species: [Festuca arundinacea, Festuca gigantea]
  differences:
    - character:
        de: Granne
        en: Awn
      first:
        de: fehlend oder kurz
        en: absent or short
      second:
        de: lang, geschlängelt
        en: long, wavy
- species: [Festuca arundinacea, Festuca pratensis]
  differences:
    - character:
        de: Öhrchen
        en: Auricles
      first:
        de: bewimpert
        en: fringed
      second:
        de: kahl
        en: hairless
    - character:
        de: Kürzerer Rispenast
        en: Shorter branch
      first:
        de: vier oder mehr Ährchen
        en: four or more spikelets
      second:
        de: ein bis drei Ährchen
        en: one to three spikelets
- species: [Festuca gigantea, Brachypodium sylvaticum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: kahl, mit großen Öhrchen
        en: hairless, with large auricles
      second:
        de: behaart, ohne Öhrchen
        en: hairy, without auricles
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Rispe
        en: panicle
      second:
        de: Traube
        en: raceme
- species: [Festuca ovina aggr., Festuca rubra]
  differences:
    - character:
        de: Halmblätter
        en: Culm leaves
      first:
        de: borstlich
        en: bristle-like
      second:
        de: flach
        en: flat
    - character:
        de: Scheiden
        en: Sheaths
      first:
        de: weit offen
        en: split far down
      second:
        de: geschlossen
        en: closed
- species: [Festuca ovina aggr., Festuca valesiaca]
  differences:
    - character:
        de: Blattbast
        en: Leaf fibres
      first:
        de: meist als Ring, Blatt ungefurcht
        en: usually a ring, leaf ungrooved
      second:
        de: drei Bündel, trockenes Blatt gefurcht
        en: three strands, dry leaf grooved
    - character:
        de: Blatt
        en: Leaf
      first:
        de: grün oder graugrün
        en: green or grey-green
      second:
        de: haarfein, stets bereift
        en: hair-fine, always with a bloom
- species: [Festuca pratensis, Lolium perenne]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Rispe
        en: panicle
      second:
        de: Ähre
        en: spike
    - character:
        de: Jüngstes Blatt
        en: Youngest leaf
      first:
        de: gerollt
        en: rolled
      second:
        de: gefaltet
        en: folded
- species: [Festuca rubra, Poa pratensis]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: borstlich
        en: bristle-like
      second:
        de: flach, mit Doppelrille und Kahnspitze
        en: flat, double-grooved, with boat-shaped tip
    - character:
        de: Deckspelzen
        en: Lemmas
      first:
        de: gerundet, kurz begrannt
        en: rounded, short-awned
      second:
        de: gekielt, grannenlos
        en: keeled, awnless
- species: [Glyceria fluitans, Glyceria maxima]
  differences:
    - character:
        de: Rispe
        en: Panicle
      first:
        de: schmal, einseitig, Ährchen 2–3 cm
        en: narrow, one-sided, spikelets 2–3 cm
      second:
        de: breit, allseitig, Ährchen bis 1 cm
        en: broad, spreading, spikelets to 1 cm
- species: [Glyceria maxima, Phalaris arundinacea]
  differences:
    - character:
        de: Blattscheide
        en: Leaf sheath
      first:
        de: geschlossen, gekielt
        en: closed, keeled
      second:
        de: offen, rund
        en: open, rounded
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: vielblütig
        en: many florets
      second:
        de: einblütig
        en: one floret
- species: [Glyceria maxima, Phragmites australis]
  differences:
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: häutig, mit Spitze
        en: membranous, with a point
      second:
        de: ein Haarkranz
        en: a ring of hairs
- species: [Helictotrichon pubescens, Trisetum flavescens]
  differences:
    - character:
        de: Ährchen
        en: Spikelet
      first:
        de: 12–20 mm, silbrig-violett
        en: 12–20 mm, silvery purple
      second:
        de: 5–8 mm, goldgelb
        en: 5–8 mm, golden
- species: [Holcus lanatus, Holcus mollis]
  differences:
    - character:
        de: Behaarung
        en: Hairs
      first:
        de: überall samtig
        en: velvety all over
      second:
        de: vor allem an den Knoten
        en: mainly on the nodes
    - character:
        de: Granne
        en: Awn
      first:
        de: hakig, verborgen
        en: hooked, hidden
      second:
        de: gekniet, herausragend
        en: bent, protruding
- species: [Lolium multiflorum, Lolium perenne]
  differences:
    - character:
        de: Deckspelze
        en: Lemma
      first:
        de: begrannt
        en: awned
      second:
        de: unbegrannt
        en: awnless
    - character:
        de: Jüngstes Blatt
        en: Youngest leaf
      first:
        de: gerollt
        en: rolled
      second:
        de: gefaltet
        en: folded
- species: [Melica nutans, Melica uniflora]
  differences:
    - character:
        de: Ährchen
        en: Spikelets
      first:
        de: nickend, in einseitiger Traube
        en: nodding, in a one-sided raceme
      second:
        de: aufrecht, in lockerer Rispe
        en: upright, in an open panicle
    - character:
        de: Scheidenmündung
        en: Sheath mouth
      first:
        de: ohne Anhängsel
        en: without an appendage
      second:
        de: mit Sporn gegenüber der Spreite
        en: with a bristle opposite the blade
- species: [Milium effusum, Poa nemoralis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 8–15 mm breit, Häutchen lang
        en: 8–15 mm wide, ligule long
      second:
        de: 1–2 mm breit, Häutchen fast fehlend
        en: 1–2 mm wide, ligule almost absent
- species: [Molinia caerulea, Calamagrostis varia]
  differences:
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: ein Haarkranz
        en: a ring of hairs
      second:
        de: häutig
        en: membranous
    - character:
        de: Halmknoten
        en: Nodes
      first:
        de: nur am Grund
        en: only at the base
      second:
        de: über den Halm verteilt
        en: spaced along the culm
- species: [Nardus stricta, Festuca ovina aggr.]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: einseitige Ähre
        en: one-sided spike
      second:
        de: Rispe
        en: panicle
- species: [Phalaris arundinacea, Phragmites australis]
  differences:
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: lang, häutig
        en: long, membranous
      second:
        de: ein Haarkranz
        en: a ring of hairs
    - character:
        de: Rispe
        en: Panicle
      first:
        de: bleich, geknäuelt, Frühsommer
        en: pale, lobed, early summer
      second:
        de: braunviolett, fedrig, Spätsommer
        en: brownish purple, plumy, late summer
- species: [Phleum alpinum aggr., Phleum pratense aggr.]
  differences:
    - character:
        de: Ährenrispe
        en: Head
      first:
        de: kurz, trübviolett
        en: short, dull purple
      second:
        de: lang walzlich, grün
        en: long-cylindrical, green
    - character:
        de: Oberste Scheide
        en: Top sheath
      first:
        de: aufgeblasen
        en: inflated
      second:
        de: anliegend
        en: close-fitting
- species: [Poa alpina, Poa bulbosa]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: flach, 2–5 mm breit
        en: flat, 2–5 mm wide
      second:
        de: fast borstlich, früh dürr
        en: almost bristle-like, withering early
    - character:
        de: Triebgrund
        en: Shoot base
      first:
        de: walzlich verdickt
        en: cylindrically thickened
      second:
        de: zwiebelförmig
        en: bulb-shaped
- species: [Poa alpina, Poa pratensis]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: horstig, Grund verdickt
        en: tufted, base thickened
      second:
        de: mit langen Rhizomen
        en: with long rhizomes
- species: [Poa annua, Poa pratensis]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: büschelig, leicht auszureißen
        en: tufted, easily pulled up
      second:
        de: fest verankert durch Rhizome
        en: firmly anchored by rhizomes
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: 2–4 mm, milchweiß
        en: 2–4 mm, milky white
      second:
        de: etwa 1 mm
        en: about 1 mm
- species: [Poa annua, Poa trivialis]
  differences:
    - character:
        de: Unterste Rispenäste
        en: Lowest branches
      first:
        de: ein bis zwei, glatt
        en: one or two, smooth
      second:
        de: drei bis fünf, rau
        en: three to five, rough
- species: [Poa compressa, Poa pratensis]
  differences:
    - character:
        de: Halm
        en: Culm
      first:
        de: zweischneidig flach
        en: flat, two-edged
      second:
        de: rund
        en: round
- species: [Poa nemoralis, Poa pratensis]
  differences:
    - character:
        de: Oberstes Blatt
        en: Top leaf
      first:
        de: abstehend, länger als die Scheide
        en: spreading, longer than its sheath
      second:
        de: aufrecht, kürzer als die Scheide
        en: upright, shorter than its sheath
- species: [Poa pratensis, Poa trivialis]
  differences:
    - character:
        de: Blatthäutchen
        en: Ligule
      first:
        de: kurz, gestutzt
        en: short, truncate
      second:
        de: lang, spitz
        en: long, pointed
    - character:
        de: Ausläufer
        en: Runners
      first:
        de: unterirdisch
        en: below ground
      second:
        de: oberirdisch
        en: above ground
