- species: [Achillea atrata, Achillea erba-rotta subsp. moschata]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: mehrfach zerteilt, kaum duftend
        en: repeatedly cut, hardly scented
      second:
        de: kammförmig, drüsig punktiert, stark duftend
        en: comb-like, gland-dotted, strongly scented
    - character:
        de: Gestein
        en: Rock
      first:
        de: Kalk
        en: limestone
      second:
        de: Silikat
        en: siliceous
- species: [Achillea macrophylla, Achillea ptarmica]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: breit, fiederschnittig
        en: broad, deeply pinnate
      second:
        de: schmal, ungeteilt
        en: narrow, undivided
- species: [Achillea millefolium, Achillea ptarmica]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: mehrfach fein fiederschnittig
        en: finely and repeatedly cut
      second:
        de: ungeteilt, fein gesägt
        en: undivided, finely serrate
    - character:
        de: Zungenblüten
        en: Rays
      first:
        de: meist fünf
        en: usually five
      second:
        de: acht bis 13
        en: eight to 13
- species: [Adenostyles alliariae, Adenostyles alpina]
  differences:
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: meist geöhrt
        en: usually with auricles
      second:
        de: gestielt, ohne Öhrchen
        en: stalked, without auricles
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: ungleich grob gezähnt
        en: coarsely and unevenly toothed
      second:
        de: gleichmäßig gezähnt
        en: evenly toothed
- species: [Adenostyles alliariae, Petasites albus]
  differences:
    - character:
        de: Blüte
        en: Flowers
      first:
        de: rosa, im Sommer, Stängel beblättert
        en: pink, in summer, stem leafy
      second:
        de: weißlich, im Vorfrühling, Schaft beschuppt
        en: whitish, in early spring, stalk scaly
- species: [Antennaria dioica, Leontopodium alpinum]
  differences:
    - character:
        de: Hochblattstern
        en: Leafy star
      first:
        de: fehlt, Hüllblätter rosa oder weiß
        en: absent, bracts pink or white
      second:
        de: vorhanden, weißfilzig
        en: present, white-felted
- species: [Anthemis arvensis, Matricaria chamomilla]
  differences:
    - character:
        de: Köpfchenboden
        en: Receptacle
      first:
        de: markig, mit Spreublättern
        en: solid, with scales
      second:
        de: hohl, ohne Spreublätter
        en: hollow, without scales
    - character:
        de: Blatt
        en: Leaf
      first:
        de: behaart, kaum duftend
        en: hairy, scarcely scented
      second:
        de: kahl, aromatisch
        en: hairless, aromatic
- species: [Anthemis arvensis, Tripleurospermum inodorum]
  differences:
    - character:
        de: Spreublätter
        en: Receptacle scales
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
    - character:
        de: Blattzipfel
        en: Leaf lobes
      first:
        de: kurz, flach, behaart
        en: short, flat, hairy
      second:
        de: lang, fädlich, kahl
        en: long, thread-like, hairless
- species: [Arctium lappa, Arctium minus]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 3–4,5 cm, lang gestielt, doldentraubig
        en: 3–4.5 cm, long-stalked, in corymbs
      second:
        de: 1,5–2,5 cm, kurz gestielt, traubig
        en: 1.5–2.5 cm, short-stalked, in racemes
    - character:
        de: Grundblattstiel
        en: Basal leaf stalk
      first:
        de: markig
        en: solid
      second:
        de: hohl
        en: hollow
- species: [Arnica montana, Doronicum clusii]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: gegenständig
        en: opposite
      second:
        de: wechselständig
        en: alternate
- species: [Arnica montana, Doronicum grandiflorum]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: gegenständig, ganzrandig
        en: opposite, entire
      second:
        de: wechselständig, gezähnt
        en: alternate, toothed
    - character:
        de: Standort
        en: Habitat
      first:
        de: saure Magerrasen
        en: poor acid turf
      second:
        de: Kalkschutt
        en: limestone scree
- species: [Arnica montana, Senecio doronicum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: gegenständig, weich, drüsig
        en: opposite, soft, glandular
      second:
        de: wechselständig, ledrig, unterseits filzig
        en: alternate, leathery, felted beneath
- species: [Artemisia absinthium, Artemisia vulgaris]
  differences:
    - character:
        de: Blattoberseite
        en: Upper leaf surface
      first:
        de: seidig grau, Zipfel stumpf
        en: silky grey, lobes blunt
      second:
        de: dunkelgrün, Zipfel spitz
        en: dark green, lobes pointed
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: kugelig, nickend, gelb
        en: globular, nodding, yellow
      second:
        de: eiförmig, aufrecht, bräunlich
        en: ovoid, upright, brownish
- species: [Artemisia campestris, Artemisia vulgaris]
  differences:
    - character:
        de: Blattzipfel
        en: Leaf lobes
      first:
        de: fädlich, beidseits verkahlend
        en: thread-like, becoming hairless
      second:
        de: lanzettlich, unterseits weißfilzig
        en: lanceolate, white-felted beneath
- species: [Aster alpinus, Erigeron alpinus]
  differences:
    - character:
        de: Zungenblüten
        en: Rays
      first:
        de: einreihig, etwa 2 mm breit
        en: one row, about 2 mm wide
      second:
        de: mehrreihig, unter 1 mm breit
        en: several rows, under 1 mm wide
    - character:
        de: Kopfbreite
        en: Head width
      first:
        de: 3–4,5 cm
        en: 3–4.5 cm
      second:
        de: 1,5–2,5 cm
        en: 1.5–2.5 cm
- species: [Aster bellidiastrum, Bellis perennis]
  differences:
    - character:
        de: Pappus
        en: Pappus
      first:
        de: Haarkranz vorhanden
        en: ring of hairs present
      second:
        de: fehlend
        en: absent
    - character:
        de: Hüllblätter
        en: Bracts
      first:
        de: spitz
        en: pointed
      second:
        de: stumpf
        en: blunt
- species: [Bellis perennis, Leucanthemum vulgare]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: blattlos, bis 15 cm
        en: leafless, up to 15 cm
      second:
        de: beblättert, 20–70 cm
        en: leafy, 20–70 cm
- species: [Carduus crispus, Carduus personata]
  differences:
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: fiederspaltig
        en: pinnately lobed
      second:
        de: ungeteilt
        en: undivided
    - character:
        de: Stängelflügel
        en: Stem wings
      first:
        de: breit, kraus
        en: broad, crisped
      second:
        de: schmal
        en: narrow
- species: [Carduus crispus, Cirsium palustre]
  differences:
    - character:
        de: Pappushaare
        en: Pappus hairs
      first:
        de: einfach
        en: simple
      second:
        de: gefiedert
        en: feathery
    - character:
        de: Hüllblätter
        en: Bracts
      first:
        de: schmal, locker abstehend
        en: narrow, loosely spreading
      second:
        de: anliegend, purpurn gespitzt
        en: appressed, purple-tipped
- species: [Carduus crispus, Cirsium vulgare]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 1,5–2,5 cm, gehäuft, Pappus einfach
        en: 1.5–2.5 cm, clustered, pappus simple
      second:
        de: 2–4 cm, meist einzeln, Pappus gefiedert
        en: 2–4 cm, mostly solitary, pappus feathery
    - character:
        de: Blattoberseite
        en: Upper leaf surface
      first:
        de: ohne Stachelchen
        en: without prickles
      second:
        de: stachelborstig
        en: prickly-bristly
- species: [Carduus defloratus, Carduus nutans]
  differences:
    - character:
        de: Kopf
        en: Head
      first:
        de: 2–3 cm, Hüllblätter schmal
        en: 2–3 cm, bracts narrow
      second:
        de: 3–7 cm, Hüllblätter breit, stechend
        en: 3–7 cm, bracts broad, sharp
- species: [Carduus nutans, Cirsium vulgare]
  differences:
    - character:
        de: Kopf
        en: Head
      first:
        de: nickend, Pappus einfach
        en: nodding, pappus simple
      second:
        de: aufrecht, Pappus gefiedert
        en: upright, pappus feathery
    - character:
        de: Blattoberseite
        en: Upper leaf surface
      first:
        de: ohne Stachelchen
        en: without prickles
      second:
        de: stachelborstig
        en: prickly-bristly
- species: [Carlina acaulis, Carlina vulgaris]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: einzeln, 5–12 cm, silberweiß
        en: solitary, 5–12 cm, silvery white
      second:
        de: mehrere, 2–4 cm, strohgelb
        en: several, 2–4 cm, straw yellow
- species: [Centaurea cyanus, Centaurea montana]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: linealisch, nicht herablaufend
        en: linear, not decurrent
      second:
        de: breit lanzettlich, herablaufend
        en: broadly lanceolate, decurrent
- species: [Centaurea jacea, Centaurea scabiosa]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: ungeteilt
        en: undivided
      second:
        de: fiederteilig
        en: deeply pinnate
    - character:
        de: Hüllblätter
        en: Bracts
      first:
        de: von braunem Anhängsel verdeckt
        en: hidden by a brown appendage
      second:
        de: grün, schwarz gefranst
        en: green, fringed with black
- species: [Cicerbita alpina, Cichorium intybus]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: gestielt, in endständiger Traube
        en: stalked, in a terminal raceme
      second:
        de: meist sitzend, an sparrigen Ästen
        en: mostly sessile, on stiff branches
    - character:
        de: Pappus
        en: Pappus
      first:
        de: lange Haare
        en: long hairs
      second:
        de: winzige Schuppen
        en: minute scales
- species: [Cicerbita alpina, Prenanthes purpurea]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: blauviolett, vielblütig, Stiele drüsig
        en: blue-violet, many-flowered, stalks glandular
      second:
        de: purpurn, zwei- bis fünfblütig, nickend
        en: purple, two- to five-flowered, nodding
- species: [Cirsium arvense, Cirsium palustre]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: glatt, ungeflügelt
        en: smooth, unwinged
      second:
        de: durchgehend stachelig geflügelt
        en: spiny-winged throughout
- species: [Cirsium arvense, Cirsium vulgare]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: ungeflügelt
        en: unwinged
      second:
        de: stachelig geflügelt
        en: spiny-winged
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 1–2 cm, lila
        en: 1–2 cm, lilac
      second:
        de: 2–4 cm, purpurn
        en: 2–4 cm, purple
- species: [Cirsium oleraceum, Cirsium spinosissimum]
  differences:
    - character:
        de: Hochblätter
        en: Leafy bracts
      first:
        de: eiförmig, ungeteilt, weich
        en: ovate, undivided, soft
      second:
        de: schmal, fiederspaltig, stechend
        en: narrow, lobed, sharply spiny
- species: [Cirsium palustre, Cirsium vulgare]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 1–1,5 cm, geknäuelt
        en: 1–1.5 cm, clustered
      second:
        de: 2–4 cm, meist einzeln
        en: 2–4 cm, mostly solitary
- species: [Crepis aurea, Leontodon helveticus]
  differences:
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: orangerot
        en: orange-red
      second:
        de: goldgelb
        en: golden yellow
    - character:
        de: Pappus
        en: Pappus
      first:
        de: einfach, reinweiß
        en: simple, pure white
      second:
        de: gefiedert, gelblich
        en: feathery, yellowish
- species: [Crepis biennis, Crepis capillaris]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 2,5–3,5 cm, Außenhülle abstehend
        en: 2.5–3.5 cm, outer bracts spreading
      second:
        de: 1–1,5 cm, Außenhülle anliegend
        en: 1–1.5 cm, outer bracts appressed
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: ohne spitze Öhrchen
        en: without pointed auricles
      second:
        de: pfeilförmig umfassend
        en: clasping, arrow-shaped
- species: [Crepis biennis, Crepis paludosa]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: fiederlappig, behaart
        en: lobed, hairy
      second:
        de: ungeteilt, kahl, spitz geöhrt
        en: undivided, hairless, sharply eared
    - character:
        de: Pappus
        en: Pappus
      first:
        de: reinweiß, biegsam
        en: pure white, pliable
      second:
        de: gelblich, brüchig
        en: yellowish, brittle
- species: [Crepis biennis, Picris hieracioides]
  differences:
    - character:
        de: Haare
        en: Hairs
      first:
        de: ohne Widerhaken
        en: not barbed
      second:
        de: widerhakig, klettend
        en: barbed, clinging
    - character:
        de: Pappus
        en: Pappus
      first:
        de: einfach
        en: simple
      second:
        de: gefiedert
        en: feathery
- species: [Crepis capillaris, Hypochaeris radicata]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: mit pfeilförmig umfassenden Blättern
        en: with arrow-shaped, clasping leaves
      second:
        de: nur mit Schuppen
        en: with scales only
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 1–1,5 cm, ohne Spreublätter
        en: 1–1.5 cm, no receptacle scales
      second:
        de: 2,5–4 cm, mit Spreublättern
        en: 2.5–4 cm, with receptacle scales
- species: [Crepis capillaris, Lapsana communis]
  differences:
    - character:
        de: Pappus
        en: Pappus
      first:
        de: weißer Haarkranz
        en: ring of white hairs
      second:
        de: fehlend
        en: absent
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: schmal, pfeilförmig umfassend
        en: narrow, clasping, arrow-shaped
      second:
        de: eiförmig, meist gestielt
        en: ovate, mostly stalked
- species: [Crepis paludosa, Hieracium lachenalii]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: kahl, spitz geöhrt umfassend
        en: hairless, clasping with pointed auricles
      second:
        de: behaart, am Grund verschmälert
        en: hairy, tapering at the base
- species: [Doronicum clusii, Doronicum grandiflorum]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: länglich, in den Stiel verschmälert
        en: oblong, tapering into the stalk
      second:
        de: eiförmig, gestutzt bis herzförmig
        en: ovate, truncate to heart-shaped
    - character:
        de: Gestein
        en: Rock
      first:
        de: Silikat
        en: siliceous
      second:
        de: Kalk
        en: limestone
- species: [Doronicum grandiflorum, Senecio doronicum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: weich, drüsig, breit umfassend
        en: soft, glandular, broadly clasping
      second:
        de: ledrig, spinnwebig, schmal
        en: leathery, cobwebby, narrow
- species: [Erigeron alpinus, Erigeron uniflorus]
  differences:
    - character:
        de: Hülle
        en: Involucre
      first:
        de: kurzhaarig, oft mehrere Köpfe
        en: short-haired, often several heads
      second:
        de: dicht wollig, stets ein Kopf
        en: densely woolly, always one head
    - character:
        de: Fadenblüten
        en: Thread-like florets
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
- species: [Erigeron annuus, Erigeron canadensis]
  differences:
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: 15–20 mm, Zungen ausgebreitet
        en: 15–20 mm, rays spreading
      second:
        de: 3–5 mm, Zungen winzig
        en: 3–5 mm, rays minute
- species: [Erigeron annuus, Tripleurospermum inodorum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, behaart
        en: undivided, hairy
      second:
        de: fädlich zerteilt, kahl
        en: cut into threads, hairless
- species: [Eupatorium cannabinum, Valeriana officinalis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: handförmig drei- bis fünfteilig
        en: palmately three- to five-parted
      second:
        de: unpaarig gefiedert
        en: pinnate
- species: [Gnaphalium supinum, Gnaphalium sylvaticum]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: bis 10 cm, wenige Köpfchen
        en: up to 10 cm, few heads
      second:
        de: 10–50 cm, lange Ähre
        en: 10–50 cm, long spike
- species: [Gnaphalium sylvaticum, Gnaphalium uliginosum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: unverzweigt, Köpfchen in Ähre
        en: unbranched, heads in a spike
      second:
        de: verzweigt, Köpfchen in beblätterten Knäueln
        en: branched, heads in leafy clusters
- species: [Hieracium lachenalii, Hieracium murorum aggr.]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: drei bis acht
        en: three to eight
      second:
        de: keines bis eines, selten zwei
        en: none or one, rarely two
    - character:
        de: Grundblattbasis
        en: Basal leaf base
      first:
        de: allmählich verschmälert
        en: gradually tapering
      second:
        de: gestutzt bis herzförmig
        en: truncate to heart-shaped
- species: [Hieracium lachenalii, Hieracium umbellatum]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: zur Blütezeit vorhanden
        en: present at flowering
      second:
        de: fehlend
        en: absent
    - character:
        de: Hüllblätter
        en: Bracts
      first:
        de: anliegend, drüsig
        en: appressed, glandular
      second:
        de: zurückgebogen, fast kahl
        en: recurved, almost hairless
- species: [Hieracium pilosella, Leontodon hispidus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ganzrandig, unterseits weißfilzig
        en: entire, white-felted beneath
      second:
        de: buchtig gezähnt, beidseits grün
        en: wavy-toothed, green on both sides
    - character:
        de: Ausläufer
        en: Stolons
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
- species: [Homogyne alpina, Soldanella alpina]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gekerbt-gezähnt, Nerven unterseits behaart
        en: bluntly toothed, veins hairy beneath
      second:
        de: ganzrandig, kahl
        en: entire, hairless
- species: [Hypochaeris radicata, Leontodon autumnalis]
  differences:
    - character:
        de: Spreublätter
        en: Receptacle scales
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
    - character:
        de: Blatt
        en: Leaf
      first:
        de: borstig, stumpf gelappt
        en: bristly, bluntly lobed
      second:
        de: fast kahl, schmalzipflig
        en: almost hairless, narrow-lobed
- species: [Hypochaeris radicata, Leontodon hispidus]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: meist gegabelt, kahl, blaugrün
        en: usually forked, hairless, blue-green
      second:
        de: unverzweigt, meist behaart
        en: unbranched, usually hairy
    - character:
        de: Spreublätter
        en: Receptacle scales
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
- species: [Hypochaeris radicata, Taraxacum officinale aggr.]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: fest, gegabelt, mit Schuppen
        en: firm, forked, with scales
      second:
        de: röhrig, einköpfig, ohne Schuppen
        en: tubular, one-headed, without scales
- species: [Lactuca serriola, Sonchus asper]
  differences:
    - character:
        de: Mittelrippe
        en: Midrib
      first:
        de: unterseits bestachelt
        en: prickly beneath
      second:
        de: unterseits glatt
        en: smooth beneath
    - character:
        de: Frucht
        en: Fruit
      first:
        de: lang geschnäbelt
        en: long-beaked
      second:
        de: ungeschnäbelt
        en: beakless
- species: [Lactuca serriola, Sonchus oleraceus]
  differences:
    - character:
        de: Mittelrippe
        en: Midrib
      first:
        de: unterseits bestachelt
        en: prickly beneath
      second:
        de: unterseits glatt
        en: smooth beneath
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: schlank, wenigblütig, in großer Rispe
        en: slender, few-flowered, in large panicle
      second:
        de: krugförmig, vielblütig, in Doldenrispe
        en: flask-shaped, many-flowered, in a corymb
- species: [Lapsana communis, Mycelis muralis]
  differences:
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: acht bis 15 Zungen, kein Pappus
        en: eight to 15 florets, no pappus
      second:
        de: fünf Zungen, mit Pappus
        en: five florets, with pappus
- species: [Leontodon autumnalis, Leontodon hispidus]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: gegabelt, Knospen aufrecht
        en: forked, buds erect
      second:
        de: einköpfig, Knospe nickend
        en: one-headed, bud nodding
- species: [Leontodon autumnalis, Taraxacum officinale aggr.]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: fest, gegabelt, mit Schuppen
        en: firm, forked, with scales
      second:
        de: röhrig, einköpfig, ohne Schuppen
        en: tubular, one-headed, without scales
    - character:
        de: Pappus
        en: Pappus
      first:
        de: gefiedert, sitzend
        en: feathery, sessile
      second:
        de: einfach, lang gestielt
        en: simple, long-stalked
- species: [Leontodon helveticus, Leontodon hispidus]
  differences:
    - character:
        de: Schaft
        en: Scape
      first:
        de: mehrere Schuppen, Knospe aufrecht
        en: several scales, bud erect
      second:
        de: höchstens zwei Schuppen, Knospe nickend
        en: at most two scales, bud nodding
    - character:
        de: Blatthaare
        en: Leaf hairs
      first:
        de: einfach oder fehlend
        en: simple or absent
      second:
        de: meist gegabelt
        en: usually forked
- species: [Leontodon hispidus, Taraxacum officinale aggr.]
  differences:
    - character:
        de: Schaft
        en: Scape
      first:
        de: dünn, fest, meist rau
        en: thin, firm, usually rough
      second:
        de: weitröhrig, weich, glatt
        en: widely hollow, soft, smooth
    - character:
        de: Pappus
        en: Pappus
      first:
        de: gefiedert, sitzend
        en: feathery, sessile
      second:
        de: einfach, lang gestielt
        en: simple, long-stalked
- species: [Leucanthemopsis alpina, Leucanthemum adustum]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: kammförmig fiederspaltig
        en: cut like a comb
      second:
        de: ungeteilt, gekerbt
        en: undivided, crenate
    - character:
        de: Höhe
        en: Height
      first:
        de: 5–15 cm
        en: 5–15 cm
      second:
        de: 20–60 cm
        en: 20–60 cm
- species: [Leucanthemum adustum, Leucanthemum vulgare]
  differences:
    - character:
        de: Stängelblattgrund
        en: Stem leaf base
      first:
        de: ohne verlängerte Zähne
        en: without lengthened teeth
      second:
        de: mit öhrchenartigen Zipfeln
        en: with auricle-like lobes
    - character:
        de: Hüllblattrand
        en: Bract margin
      first:
        de: breit schwarzbraun
        en: broad, blackish brown
      second:
        de: schmal braun
        en: narrow, brown
- species: [Leucanthemum vulgare, Tripleurospermum inodorum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, gesägt bis gelappt
        en: undivided, serrate to lobed
      second:
        de: in fädliche Zipfel zerteilt
        en: cut into thread-like lobes
- species: [Matricaria chamomilla, Matricaria discoidea]
  differences:
    - character:
        de: Zungenblüten
        en: Rays
      first:
        de: weiß, herabgeschlagen
        en: white, turned down
      second:
        de: fehlend
        en: absent
- species: [Matricaria chamomilla, Tripleurospermum inodorum]
  differences:
    - character:
        de: Köpfchenboden
        en: Receptacle
      first:
        de: kegelförmig, hohl
        en: conical, hollow
      second:
        de: halbkugelig, markig
        en: hemispherical, solid
    - character:
        de: Geruch
        en: Scent
      first:
        de: kräftig aromatisch
        en: strongly aromatic
      second:
        de: fast fehlend
        en: almost none
- species: [Mycelis muralis, Prenanthes purpurea]
  differences:
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: gelb, aufrecht bis abstehend
        en: yellow, erect to spreading
      second:
        de: purpurn, nickend
        en: purple, nodding
    - character:
        de: Blatt
        en: Leaf
      first:
        de: leierförmig, Endlappen eckig
        en: lyre-shaped, end lobe angular
      second:
        de: meist ungeteilt, länglich
        en: mostly undivided, oblong
- species: [Petasites albus, Petasites hybridus]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: weißlich, Schuppen bleichgrün
        en: whitish, scales pale green
      second:
        de: rötlich, Schuppen purpurn
        en: reddish, scales purple
    - character:
        de: Stielbucht
        en: Basal notch
      first:
        de: nicht von Nerven begrenzt
        en: not bordered by veins
      second:
        de: von Seitennerven begrenzt
        en: bordered by side veins
- species: [Petasites albus, Tussilago farfara]
  differences:
    - character:
        de: Schaft
        en: Stalk
      first:
        de: viele weißliche Köpfchen
        en: many whitish heads
      second:
        de: ein gelber Kopf
        en: one yellow head
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: doppelt spitz gezähnt
        en: doubly and sharply toothed
      second:
        de: eckig, Zähne schwärzlich
        en: angular, teeth blackish
- species: [Petasites hybridus, Tussilago farfara]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: bis über 60 cm, verkahlend
        en: 60 cm or more, becoming hairless
      second:
        de: bis 25 cm, unterseits weißfilzig
        en: to 25 cm, white-felted beneath
- species: [Senecio alpinus, Senecio jacobaea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: herzförmig, ungeteilt, gestielt
        en: heart-shaped, undivided, stalked
      second:
        de: fiederteilig, oben sitzend
        en: deeply lobed, the upper sessile
- species: [Senecio inaequidens, Senecio jacobaea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: linealisch, ungeteilt
        en: linear, undivided
      second:
        de: fiederteilig
        en: deeply lobed
- species: [Senecio jacobaea, Tanacetum vulgare]
  is_dangerous: true
  differences:
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: mit etwa 13 Zungen
        en: with about 13 rays
      second:
        de: knopfförmig, ohne Zungen
        en: button-like, without rays
- species: [Senecio ovatus, Solidago virgaurea]
  is_dangerous: true
  differences:
    - character:
        de: Hülle
        en: Involucre
      first:
        de: einreihig, meist fünf Zungen
        en: one row, usually five rays
      second:
        de: dachziegelig, sechs bis zwölf Zungen
        en: overlapping, six to twelve rays
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: breite Doldenrispe
        en: broad corymb
      second:
        de: schmale Rispe
        en: narrow panicle
- species: [Senecio sylvaticus, Senecio viscosus]
  differences:
    - character:
        de: Behaarung
        en: Hairs
      first:
        de: flaumig, nicht klebrig
        en: downy, not sticky
      second:
        de: dicht drüsig, klebrig
        en: densely glandular, sticky
    - character:
        de: Frucht
        en: Fruit
      first:
        de: behaart
        en: hairy
      second:
        de: kahl
        en: hairless
- species: [Senecio sylvaticus, Senecio vulgaris]
  differences:
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: mit eingerollten Zungen
        en: with rolled-back rays
      second:
        de: zungenlos, Außenhülle schwarz gespitzt
        en: rayless, outer bracts black-tipped
- species: [Senecio viscosus, Senecio vulgaris]
  differences:
    - character:
        de: Zungenblüten
        en: Rays
      first:
        de: kurz, zurückgerollt
        en: short, rolled back
      second:
        de: meist fehlend
        en: usually absent
    - character:
        de: Drüsen
        en: Glands
      first:
        de: zahlreich, klebrig
        en: numerous, sticky
      second:
        de: fehlend
        en: absent
- species: [Solidago canadensis, Solidago gigantea]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: dicht kurzhaarig, grün
        en: densely downy, green
      second:
        de: kahl, bereift, oft rötlich
        en: hairless, with bloom, often reddish
    - character:
        de: Zungen
        en: Rays
      first:
        de: kaum länger als die Scheibe
        en: scarcely exceeding the disc
      second:
        de: deutlich länger
        en: clearly longer
- species: [Solidago canadensis, Solidago virgaurea]
  differences:
    - character:
        de: Köpfchen
        en: Heads
      first:
        de: 3–5 mm, einseitswendig auf Bogenästen
        en: 3–5 mm, one-sided on arching branches
      second:
        de: 10–20 mm, allseitswendig
        en: 10–20 mm, facing all ways
- species: [Sonchus arvensis, Sonchus asper]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: 4–5 cm, dicht gelb drüsig
        en: 4–5 cm, densely yellow-glandular
      second:
        de: etwa 2 cm, meist kahl
        en: about 2 cm, usually hairless
- species: [Sonchus arvensis, Sonchus oleraceus]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: groß, goldgelb, drüsig
        en: large, golden, glandular
      second:
        de: klein, hellgelb, meist kahl
        en: small, pale yellow, usually hairless
    - character:
        de: Blattöhrchen
        en: Auricles
      first:
        de: abgerundet
        en: rounded
      second:
        de: zugespitzt
        en: pointed
- species: [Sonchus asper, Sonchus oleraceus]
  differences:
    - character:
        de: Blattöhrchen
        en: Auricles
      first:
        de: rund, angedrückt
        en: rounded, appressed
      second:
        de: spitz, abstehend
        en: pointed, spreading
    - character:
        de: Blatt
        en: Leaf
      first:
        de: derb, glänzend, stechend
        en: firm, glossy, prickly
      second:
        de: weich, matt
        en: soft, matt
- species: [Taraxacum officinale aggr., Tussilago farfara]
  differences:
    - character:
        de: Schaft
        en: Scape
      first:
        de: nackt, mit Milchsaft
        en: bare, with milky sap
      second:
        de: beschuppt, ohne Milchsaft
        en: scaly, without milky sap
    - character:
        de: Kopf
        en: Head
      first:
        de: nur Zungenblüten
        en: strap florets only
      second:
        de: fädliche Zungen um eine Scheibe
        en: thread-like rays round a disc
