- species: [Arabidopsis thaliana, Capsella bursa-pastoris]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: dünne Schote
        en: slender pod
      second:
        de: dreieckiges Schötchen
        en: short and triangular
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: am Grund verschmälert
        en: narrowed at the base
      second:
        de: pfeilförmig umfassend
        en: clasping, arrow-shaped
- species: [Arabidopsis thaliana, Cardamine hirsuta]
  differences:
    - character:
        de: Rosettenblätter
        en: Rosette leaves
      first:
        de: ungeteilt
        en: undivided
      second:
        de: gefiedert
        en: pinnate
- species: [Arabidopsis thaliana, Draba verna]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: ungeteilt
        en: undivided
      second:
        de: tief gespalten
        en: deeply cleft
    - character:
        de: Stängel
        en: Stem
      first:
        de: beblättert, mit langen Schoten
        en: leafy, with long pods
      second:
        de: blattlos, mit elliptischen Schötchen
        en: leafless, with short elliptic fruits
- species: [Arabis alpina, Kernera saxatilis]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: lange, flache Schote
        en: long, flat pod
      second:
        de: kugeliges Schötchen
        en: short and globose
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: grob gezähnt, umfassend
        en: coarsely toothed, clasping
      second:
        de: schmal, meist ganzrandig
        en: narrow, mostly entire
- species: [Barbarea vulgaris, Rorippa sylvestris]
  differences:
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: ungeteilt, geöhrt
        en: undivided, with auricles
      second:
        de: fiederteilig, meist ohne Öhrchen
        en: pinnately cut, mostly without auricles
- species: [Barbarea vulgaris, Sinapis arvensis]
  differences:
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: kahl, glänzend, geöhrt umfassend
        en: hairless, glossy, clasping
      second:
        de: rau, nicht umfassend
        en: rough, not clasping
    - character:
        de: Schote
        en: Pod
      first:
        de: vierkantig, ungeschnäbelt
        en: four-angled, beakless
      second:
        de: lang geschnäbelt
        en: long-beaked
- species: [Biscutella laevigata, Draba aizoides]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: brillenförmig
        en: spectacle-shaped
      second:
        de: elliptisch
        en: elliptic
    - character:
        de: Stängel
        en: Stem
      first:
        de: verzweigt, wenig beblättert
        en: branched, with a few leaves
      second:
        de: einfach, blattlos
        en: unbranched, leafless
- species: [Capsella bursa-pastoris, Thlaspi arvense]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: dreieckig, ungeflügelt
        en: triangular, unwinged
      second:
        de: rund, breit geflügelt
        en: round, broadly winged
    - character:
        de: Grundrosette
        en: Basal rosette
      first:
        de: vorhanden, meist fiederteilig
        en: present, mostly lobed
      second:
        de: fehlt zur Blütezeit
        en: absent at flowering
- species: [Cardamine amara, Cardamine pratensis]
  differences:
    - character:
        de: Staubbeutel
        en: Anthers
      first:
        de: violett
        en: violet
      second:
        de: gelb
        en: yellow
    - character:
        de: Stängelblattfiedern
        en: Stem leaflets
      first:
        de: eiförmig
        en: ovate
      second:
        de: linealisch
        en: linear
- species: [Cardamine amara, Nasturtium officinale]
  differences:
    - character:
        de: Staubbeutel
        en: Anthers
      first:
        de: violett
        en: violet
      second:
        de: gelb
        en: yellow
    - character:
        de: Stängel
        en: Stem
      first:
        de: markig
        en: pithy
      second:
        de: hohl
        en: hollow
- species: [Cardamine hirsuta, Cardamine pratensis]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: weiß, etwa 3 mm
        en: white, about 3 mm
      second:
        de: blasslila, 8–14 mm
        en: pale lilac, 8–14 mm
    - character:
        de: Staubblätter
        en: Stamens
      first:
        de: meist vier
        en: usually four
      second:
        de: sechs
        en: six
- species: [Cardamine resedifolia, Pritzelago alpina]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: beblättert
        en: leafy
      second:
        de: blattlos
        en: leafless
    - character:
        de: Frucht
        en: Fruit
      first:
        de: lange Schote
        en: long pod
      second:
        de: kurzes Schötchen
        en: short, lanceolate
- species: [Lepidium draba, Thlaspi arvense]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: klein, herzförmig, ungeflügelt
        en: small, heart-shaped, unwinged
      second:
        de: groß, rund, geflügelt
        en: large, round, winged
    - character:
        de: Pflanze
        en: Plant
      first:
        de: grau behaart, Blüten in Schirmrispe
        en: grey-hairy, flowers in flat cluster
      second:
        de: kahl, Blüten in Traube
        en: hairless, flowers in a raceme
- species: [Lunaria annua, Alliaria petiolata]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: rauhaarig, ohne Lauchgeruch
        en: roughly hairy, no garlic smell
      second:
        de: fast kahl, mit Knoblauchgeruch
        en: nearly hairless, garlic-scented
    - character:
        de: Frucht
        en: Fruit
      first:
        de: flache, runde Scheibe
        en: flat, round disc
      second:
        de: schmale Schote
        en: narrow pod
- species: [Raphanus raphanistrum, Sinapis arvensis]
  differences:
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: aufrecht anliegend
        en: erect, appressed
      second:
        de: waagrecht abstehend
        en: spreading horizontally
    - character:
        de: Frucht
        en: Fruit
      first:
        de: perlschnurartig gegliedert
        en: jointed like beads
      second:
        de: zweiklappig aufspringend
        en: splitting into two valves
- species: [Rorippa palustris, Rorippa sylvestris]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: blassgelb, höchstens kelchlang
        en: pale yellow, not exceeding sepals
      second:
        de: goldgelb, länger als der Kelch
        en: golden, longer than the sepals
    - character:
        de: Frucht
        en: Fruit
      first:
        de: kurz, gedunsen
        en: short, plump
      second:
        de: schlank, linealisch
        en: slender, linear
- species: [Sisymbrium officinale, Sinapis arvensis]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: etwa 3 mm breit
        en: about 3 mm wide
      second:
        de: etwa 15 mm breit
        en: about 15 mm wide
    - character:
        de: Schoten
        en: Pods
      first:
        de: angedrückt, ungeschnäbelt
        en: appressed, beakless
      second:
        de: meist abstehend, geschnäbelt
        en: mostly spreading, beaked
