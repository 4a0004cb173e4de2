- species: [Acinos alpinus, Thymus serpyllum aggr.]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: 12–20 mm, violett
        en: 12–20 mm, violet
      second:
        de: 3–6 mm, purpurrosa
        en: 3–6 mm, purplish pink
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: vorne gezähnt
        en: toothed near the tip
      second:
        de: ganzrandig
        en: entire
- species: [Ajuga reptans, Ajuga pyramidalis]
  differences:
    - character:
        de: Ausläufer
        en: Runners
      first:
        de: lang, oberirdisch
        en: long, above ground
      second:
        de: fehlend
        en: absent
    - character:
        de: Obere Tragblätter
        en: Upper bracts
      first:
        de: kürzer als die Blüten
        en: shorter than the flowers
      second:
        de: doppelt so lang wie die Blüten
        en: twice as long as the flowers
- species: [Ajuga reptans, Glechoma hederacea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: spatelig, in Rosette, geruchlos
        en: spoon-shaped, in a rosette, scentless
      second:
        de: nierenförmig, gekerbt, würzig riechend
        en: kidney-shaped, crenate, pungent
    - character:
        de: Oberlippe
        en: Upper lip
      first:
        de: scheinbar fehlend
        en: seemingly absent
      second:
        de: deutlich, flach
        en: distinct, flat
- species: [Ajuga reptans, Prunella vulgaris]
  differences:
    - character:
        de: Oberlippe
        en: Upper lip
      first:
        de: scheinbar fehlend
        en: seemingly absent
      second:
        de: helmförmig
        en: hooded
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: lange, beblätterte Kerze
        en: long, leafy spire
      second:
        de: kurzer, dichter Kopf
        en: short, dense head
- species: [Ballota nigra, Lamium maculatum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: 10–15 mm, Oberlippe wenig gewölbt
        en: 10–15 mm, upper lip slightly arched
      second:
        de: 20–30 mm, mit hohem Helm
        en: 20–30 mm, with a tall hood
    - character:
        de: Kelch
        en: Calyx
      first:
        de: trichterig, mit kurzen, breiten Zähnen
        en: funnel-shaped, with short, broad teeth
      second:
        de: mit langen, pfriemlichen Zähnen
        en: with long, awl-shaped teeth
- species: [Ballota nigra, Stachys sylvatica]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Büschel in den Achseln großer Blätter
        en: clusters in axils of full-sized leaves
      second:
        de: fast blattlose Ähre
        en: almost leafless spike
- species: [Clinopodium vulgare, Origanum vulgare]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: dichte, zottige Quirle übereinander
        en: dense, shaggy whorls in tiers
      second:
        de: Doldenrispe mit purpurnen Hochblättern
        en: flat-topped panicle with purple bracts
    - character:
        de: Duft
        en: Scent
      first:
        de: schwach
        en: faint
      second:
        de: kräftig würzig
        en: strongly spicy
- species: [Galeopsis tetrahit, Lamium maculatum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: borstig, unter den Knoten verdickt
        en: bristly, swollen below the nodes
      second:
        de: weichhaarig, nicht verdickt
        en: softly hairy, not swollen
    - character:
        de: Unterlippe
        en: Lower lip
      first:
        de: mit zwei hohlen Höckern
        en: with two hollow humps
      second:
        de: ohne Höcker
        en: without humps
- species: [Glechoma hederacea, Lamium purpureum]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: kriechend, an den Knoten wurzelnd
        en: creeping, rooting at the nodes
      second:
        de: aufsteigend, ohne Ausläufer
        en: ascending, without runners
    - character:
        de: Blüte
        en: Flower
      first:
        de: blauviolett, Oberlippe flach
        en: blue-violet, upper lip flat
      second:
        de: purpurrosa, Oberlippe helmförmig
        en: purplish pink, upper lip hooded
- species: [Glechoma hederacea, Prunella vulgaris]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: nierenförmig, grob gekerbt
        en: kidney-shaped, coarsely crenate
      second:
        de: länglich eiförmig, fast ganzrandig
        en: oblong-ovate, almost entire
    - character:
        de: Blüten
        en: Flowers
      first:
        de: zu wenigen in den Blattachseln
        en: a few in each leaf axil
      second:
        de: in dichtem endständigem Kopf
        en: in a dense terminal head
- species: [Lamium album, Lamium maculatum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: weiß
        en: white
      second:
        de: purpurn, Unterlippe gefleckt
        en: purple, lower lip spotted
    - character:
        de: Pollen
        en: Pollen
      first:
        de: blassgelb
        en: pale yellow
      second:
        de: orange
        en: orange
- species: [Lamium galeobdolon, Lamium album]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: goldgelb, Unterlippe spitz dreilappig
        en: golden, lower lip with three points
      second:
        de: weiß, Seitenlappen nur Zähnchen
        en: white, side lobes mere teeth
    - character:
        de: Ausläufer
        en: Runners
      first:
        de: oberirdisch, beblättert
        en: above ground, leafy
      second:
        de: unterirdisch
        en: underground
- species: [Lamium galeobdolon, Lamium maculatum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: goldgelb
        en: golden yellow
      second:
        de: purpurn
        en: purple
    - character:
        de: Staubbeutel
        en: Anthers
      first:
        de: kahl, gelb
        en: hairless, yellow
      second:
        de: behaart, dunkel
        en: hairy, dark
- species: [Lamium maculatum, Lamium purpureum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: 20–30 mm, Röhre gekrümmt
        en: 20–30 mm, tube curved
      second:
        de: 10–15 mm, Röhre fast gerade
        en: 10–15 mm, tube almost straight
    - character:
        de: Wuchs
        en: Habit
      first:
        de: ausdauernd, mit Ausläufern
        en: perennial, with runners
      second:
        de: einjährig, ohne Ausläufer
        en: annual, without runners
- species: [Lamium purpureum, Lamium amplexicaule]
  differences:
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: gestielt, herzförmig
        en: stalked, heart-shaped
      second:
        de: sitzend, stängelumfassend
        en: sessile, clasping
- species: [Lycopus europaeus, Mentha aquatica]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: tief gesägt, geruchlos
        en: deeply toothed, scentless
      second:
        de: fein gesägt, stark aromatisch
        en: finely toothed, strongly aromatic
    - character:
        de: Blüten
        en: Flowers
      first:
        de: weiß, nur in den Blattachseln
        en: white, only in the leaf axils
      second:
        de: lila, in endständigem Kopf
        en: lilac, in a terminal head
- species: [Lycopus europaeus, Mentha arvensis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: tief gesägt, geruchlos
        en: deeply toothed, scentless
      second:
        de: schwach gesägt, aromatisch
        en: shallowly toothed, aromatic
    - character:
        de: Blüte
        en: Flower
      first:
        de: weiß, zwei Staubblätter
        en: white, two stamens
      second:
        de: lila, vier Staubblätter
        en: lilac, four stamens
- species: [Melittis melissophyllum, Lamium maculatum]
  differences:
    - character:
        de: Oberlippe
        en: Upper lip
      first:
        de: fast flach
        en: almost flat
      second:
        de: helmförmig
        en: hooded
    - character:
        de: Kelch
        en: Calyx
      first:
        de: weit glockig, breit gelappt
        en: widely bell-shaped, broadly lobed
      second:
        de: eng, mit fünf spitzen Zähnen
        en: narrow, with five pointed teeth
- species: [Mentha aquatica, Mentha arvensis]
  differences:
    - character:
        de: Stängelspitze
        en: Stem tip
      first:
        de: mit rundlichem Blütenkopf
        en: with a rounded flower head
      second:
        de: mit Blattschopf
        en: with a tuft of leaves
    - character:
        de: Kelch
        en: Calyx
      first:
        de: röhrig, Zähne schmal
        en: tubular, teeth narrow
      second:
        de: glockig, Zähne kurz dreieckig
        en: bell-shaped, teeth short and triangular
- species: [Mentha longifolia, Mentha aquatica]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: schlanke, spitze Ähren
        en: slender, pointed spikes
      second:
        de: rundlicher Kopf
        en: rounded head
    - character:
        de: Blatt
        en: Leaf
      first:
        de: sitzend, unterseits filzig
        en: sessile, felted beneath
      second:
        de: gestielt, nicht filzig
        en: stalked, not felted
- species: [Origanum vulgare, Thymus serpyllum aggr.]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: aufrecht, 20–60 cm
        en: upright, 20–60 cm
      second:
        de: kriechende Matten
        en: creeping mats
    - character:
        de: Kelch
        en: Calyx
      first:
        de: mit fünf gleichen Zähnen
        en: with five equal teeth
      second:
        de: zweilippig
        en: two-lipped
- species: [Salvia glutinosa, Lamium galeobdolon]
  differences:
    - character:
        de: Blattgrund
        en: Leaf base
      first:
        de: spießförmig
        en: spear-shaped
      second:
        de: gerundet bis herzförmig
        en: rounded to heart-shaped
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: klebrig, Blüten 3–4 cm
        en: sticky, flowers 3–4 cm
      second:
        de: nicht klebrig, Blüten um 2 cm
        en: not sticky, flowers about 2 cm
- species: [Salvia pratensis, Echium vulgare]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: vierkantig, Blätter gegenständig
        en: square, leaves opposite
      second:
        de: rund, borstig, Blätter wechselständig
        en: round, bristly, leaves alternate
    - character:
        de: Krone
        en: Corolla
      first:
        de: mit sichelförmiger Oberlippe
        en: with a sickle-shaped upper lip
      second:
        de: schiefer Trichter
        en: a lopsided funnel
- species: [Scutellaria galericulata, Stachys palustris]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: blauviolett, paarweise in Blattachseln
        en: blue-violet, paired in leaf axils
      second:
        de: purpurrosa, quirlig in Ähre
        en: purplish pink, whorled in a spike
    - character:
        de: Kelch
        en: Calyx
      first:
        de: ungezähnt, mit Schuppe
        en: untoothed, with a scale
      second:
        de: fünfzähnig
        en: five-toothed
- species: [Stachys officinalis, Stachys palustris]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: meist grundständig, lang gestielt
        en: mostly basal, long-stalked
      second:
        de: viele sitzende Paare am Stängel
        en: many sessile pairs on the stem
    - character:
        de: Unterlippe
        en: Lower lip
      first:
        de: einfarbig
        en: plain
      second:
        de: weiß gemustert
        en: patterned white
- species: [Stachys recta, Teucrium scorodonia]
  differences:
    - character:
        de: Oberlippe
        en: Upper lip
      first:
        de: vorhanden, gewölbt
        en: present, arched
      second:
        de: fehlend
        en: absent
    - character:
        de: Blatt
        en: Leaf
      first:
        de: schmal, Grund keilig
        en: narrow, base tapering
      second:
        de: eiförmig, Grund herzförmig
        en: ovate, base heart-shaped
- species: [Stachys sylvatica, Lamium maculatum]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: fast blattlose Ähre
        en: almost leafless spike
      second:
        de: Quirle in den Achseln großer Blätter
        en: whorls in axils of full-sized leaves
    - character:
        de: Krone
        en: Corolla
      first:
        de: 12–15 mm, dunkel weinrot
        en: 12–15 mm, dark claret
      second:
        de: 20–30 mm, hell purpurn
        en: 20–30 mm, light purple
- species: [Stachys sylvatica, Stachys palustris]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: herzförmig, lang gestielt, stinkend
        en: heart-shaped, long-stalked, stinking
      second:
        de: lanzettlich, fast sitzend, kaum riechend
        en: lanceolate, almost sessile, barely scented
    - character:
        de: Krone
        en: Corolla
      first:
        de: dunkel weinrot
        en: dark claret
      second:
        de: hell purpurn
        en: light purple
- species: [Teucrium chamaedrys, Teucrium montanum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gekerbt, unterseits grün
        en: scalloped, green beneath
      second:
        de: ganzrandig, unterseits weißfilzig
        en: entire, white-felted beneath
    - character:
        de: Krone
        en: Corolla
      first:
        de: rosa
        en: pink
      second:
        de: cremegelb
        en: creamy yellow
