- species: [Aegopodium podagraria, Angelica sylvestris]
  differences:
    - character:
        de: Hüllchen
        en: Bracteoles
      first:
        de: fehlend
        en: absent
      second:
        de: zahlreich
        en: numerous
    - character:
        de: Stängel
        en: Stem
      first:
        de: gefurcht, grün
        en: furrowed, green
      second:
        de: rund, bereift, Scheiden bauchig
        en: round, with bloom, sheaths inflated
- species: [Aegopodium podagraria, Conium maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: doppelt dreizählig, Teilblätter breit
        en: twice ternate, leaflets broad
      second:
        de: mehrfach fein gefiedert
        en: finely and repeatedly pinnate
    - character:
        de: Stängel
        en: Stem
      first:
        de: gefurcht, ungefleckt
        en: furrowed, unspotted
      second:
        de: rund, rot gefleckt
        en: round, red-spotted
- species: [Aegopodium podagraria, Peucedanum ostruthium]
  differences:
    - character:
        de: Dolde
        en: Umbel
      first:
        de: 12–20 Strahlen, Früchte ungeflügelt
        en: 12–20 rays, fruits unwinged
      second:
        de: 30–50 Strahlen, Früchte geflügelt
        en: 30–50 rays, fruits winged
- species: [Aegopodium podagraria, Pimpinella major]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: doppelt dreizählig
        en: twice ternate
      second:
        de: einfach gefiedert
        en: once pinnate
- species: [Aethusa cynapium, Anthriscus sylvestris]
  is_dangerous: true
  differences:
    - character:
        de: Hüllchen
        en: Bracteoles
      first:
        de: drei, lang, einseitig hängend
        en: three, long, hanging on one side
      second:
        de: ringsum, eiförmig, bewimpert
        en: all round, ovate, fringed
- species: [Aethusa cynapium, Carum carvi]
  is_dangerous: true
  differences:
    - character:
        de: Hüllchen
        en: Bracteoles
      first:
        de: lang, herabhängend
        en: long, hanging
      second:
        de: meist fehlend
        en: usually absent
    - character:
        de: Blattumriss
        en: Leaf outline
      first:
        de: dreieckig
        en: triangular
      second:
        de: länglich
        en: oblong
- species: [Aethusa cynapium, Conium maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Hülle
        en: Bracts
      first:
        de: fehlend, Hüllchen lang
        en: absent, bracteoles long
      second:
        de: vorhanden, Hüllchen kurz
        en: present, bracteoles short
    - character:
        de: Fruchtrippen
        en: Fruit ribs
      first:
        de: gerade
        en: straight
      second:
        de: wellig
        en: wavy
- species: [Aethusa cynapium, Daucus carota]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: kahl
        en: hairless
      second:
        de: borstig
        en: bristly
    - character:
        de: Hülle
        en: Bracts
      first:
        de: fehlend
        en: absent
      second:
        de: groß, fiederteilig
        en: large, pinnately divided
- species: [Angelica sylvestris, Heracleum mantegazzianum]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: kahl, glatt, bereift
        en: hairless, smooth, with a bloom
      second:
        de: borstig, gefurcht, rot gefleckt
        en: bristly, furrowed, red-spotted
    - character:
        de: Blatt
        en: Leaf
      first:
        de: mehrfach gefiedert, Fiedern eiförmig
        en: repeatedly pinnate, leaflets ovate
      second:
        de: in wenige riesige, gezackte Abschnitte geteilt
        en: cut into few huge, jagged segments
- species: [Angelica sylvestris, Heracleum sphondylium]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: rund, kahl, bereift
        en: round, hairless, with bloom
      second:
        de: gefurcht, borstig
        en: furrowed, bristly
    - character:
        de: Randblüten
        en: Outer flowers
      first:
        de: nicht vergrößert
        en: not enlarged
      second:
        de: strahlend
        en: radiating
- species: [Angelica sylvestris, Peucedanum ostruthium]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: zwei- bis dreifach gefiedert
        en: two to three times pinnate
      second:
        de: ein- bis zweifach dreizählig
        en: once or twice ternate
- species: [Anthriscus sylvestris, Carum carvi]
  differences:
    - character:
        de: Hüllchen
        en: Bracteoles
      first:
        de: vorhanden, bewimpert
        en: present, fringed
      second:
        de: meist fehlend
        en: usually absent
    - character:
        de: Unterste Fiedern
        en: Lowest leaflets
      first:
        de: gestielt, nicht gekreuzt
        en: stalked, not crossed
      second:
        de: sitzend, ein Kreuz bildend
        en: sessile, forming a cross
- species: [Anthriscus sylvestris, Chaerophyllum hirsutum]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: kahl
        en: hairless
      second:
        de: bewimpert
        en: fringed
    - character:
        de: Frucht
        en: Fruit
      first:
        de: glatt, kurz geschnäbelt
        en: smooth, short-beaked
      second:
        de: gerippt, ungeschnäbelt
        en: ribbed, beakless
- species: [Anthriscus sylvestris, Chaerophyllum temulum]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: gefurcht, hohl, ungefleckt
        en: furrowed, hollow, unspotted
      second:
        de: rund, gefleckt, unter Knoten verdickt
        en: round, spotted, swollen below nodes
    - character:
        de: Blattzipfel
        en: Leaf lobes
      first:
        de: spitz
        en: pointed
      second:
        de: stumpf
        en: blunt
- species: [Anthriscus sylvestris, Conium maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: gefurcht, ungefleckt, unten behaart
        en: furrowed, unspotted, hairy below
      second:
        de: rund, rot gefleckt, kahl
        en: round, red-spotted, hairless
    - character:
        de: Frucht
        en: Fruit
      first:
        de: länglich, glatt
        en: oblong, smooth
      second:
        de: kugelig, wellig gerippt
        en: globular, wavy-ribbed
- species: [Astrantia major, Sanicula europaea]
  differences:
    - character:
        de: Hülle
        en: Bracts
      first:
        de: groß, sternförmig, weißlich-rosa
        en: large, star-like, whitish pink
      second:
        de: klein, grün
        en: small, green
- species: [Berula erecta, Nasturtium officinale]
  is_dangerous: true
  differences:
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: scharf gesägt, Blattstiel scheidig
        en: sharply serrate, stalk sheathing
      second:
        de: fast ganzrandig, ohne Scheide
        en: almost entire, no sheath
    - character:
        de: Blüten
        en: Flowers
      first:
        de: fünfzählig, in Dolden
        en: five-parted, in umbels
      second:
        de: vierzählig, in Trauben
        en: four-parted, in racemes
- species: [Carum carvi, Conium maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: kantig, ungefleckt, bis 70 cm
        en: angled, unspotted, to 70 cm
      second:
        de: rund, bereift, rot gefleckt, hoch
        en: round, bloomed, red-spotted, tall
    - character:
        de: Frucht
        en: Fruit
      first:
        de: länglich, Rippen gerade
        en: oblong, ribs straight
      second:
        de: fast kugelig, Rippen wellig
        en: almost globular, ribs wavy
- species: [Carum carvi, Ligusticum mutellina]
  differences:
    - character:
        de: Hüllchen
        en: Bracteoles
      first:
        de: meist fehlend
        en: usually absent
      second:
        de: mehrere
        en: several
    - character:
        de: Stängelgrund
        en: Stem base
      first:
        de: ohne Faserschopf
        en: without fibres
      second:
        de: mit Faserschopf
        en: with a tuft of fibres
- species: [Chaerophyllum temulum, Conium maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: borstig, unter Knoten verdickt
        en: bristly, swollen below nodes
      second:
        de: kahl, bereift
        en: hairless, with a bloom
- species: [Chaerophyllum temulum, Torilis japonica]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: gefleckt, abstehend borstig
        en: spotted, bristles spreading
      second:
        de: ungefleckt, anliegend borstig
        en: unspotted, bristles appressed
    - character:
        de: Frucht
        en: Fruit
      first:
        de: länglich, kahl
        en: oblong, hairless
      second:
        de: eiförmig, stachelig
        en: ovoid, spiny
- species: [Conium maculatum, Daucus carota]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: kahl, gefleckt, hohl
        en: hairless, spotted, hollow
      second:
        de: borstig, ungefleckt, markig
        en: bristly, unspotted, solid
    - character:
        de: Hüllblätter
        en: Bracts
      first:
        de: kurz, ungeteilt
        en: short, undivided
      second:
        de: lang, fiederteilig
        en: long, pinnately divided
- species: [Daucus carota, Torilis japonica]
  differences:
    - character:
        de: Hüllblätter
        en: Bracts
      first:
        de: fiederteilig
        en: pinnately divided
      second:
        de: ungeteilt
        en: undivided
- species: [Heracleum mantegazzianum, Heracleum sphondylium]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: 2–4 m, rot gefleckt
        en: 2–4 m, red-spotted
      second:
        de: bis 1,5 m, ungefleckt
        en: up to 1.5 m, unspotted
    - character:
        de: Doldenstrahlen
        en: Umbel rays
      first:
        de: 50–150
        en: 50–150
      second:
        de: 15–30
        en: 15–30
- species: [Laserpitium latifolium, Laserpitium siler]
  differences:
    - character:
        de: Teilblätter
        en: Leaflets
      first:
        de: breit eiförmig, gesägt
        en: broadly ovate, serrate
      second:
        de: lanzettlich, ganzrandig
        en: lanceolate, entire
- species: [Pimpinella major, Pimpinella saxifraga]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: kantig gefurcht, hohl
        en: angled, furrowed, hollow
      second:
        de: rund, fein gerillt, fast voll
        en: round, finely grooved, almost solid
    - character:
        de: Grundblattfiedern
        en: Basal leaflets
      first:
        de: spitz, kurz gestielt
        en: pointed, short-stalked
      second:
        de: rundlich, sitzend
        en: roundish, sessile
