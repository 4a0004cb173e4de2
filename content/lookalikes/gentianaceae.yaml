- species: [Centaurium erythraea, Gentiana germanica]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: rosa, gut 1 cm, Schlund kahl
        en: pink, about 1 cm, throat bare
      second:
        de: violett, um 3 cm, Schlund bärtig
        en: violet, about 3 cm, throat bearded
- species: [Gentiana acaulis, Gentiana clusii]
  differences:
    - character:
        de: Kelchzähne
        en: Calyx teeth
      first:
        de: am Grund eingeschnürt, Buchten breit
        en: pinched at base, gaps wide
      second:
        de: am Grund am breitesten, Buchten spitz
        en: widest at base, gaps acute
    - character:
        de: Schlund
        en: Throat
      first:
        de: olivgrün gefleckt
        en: blotched olive-green
      second:
        de: ohne grüne Flecken
        en: without green blotches
- species: [Gentiana campestris, Gentiana germanica]
  differences:
    - character:
        de: Kronzipfel
        en: Corolla lobes
      first:
        de: vier
        en: four
      second:
        de: fünf
        en: five
    - character:
        de: Kelchzipfel
        en: Calyx lobes
      first:
        de: zwei breite, zwei schmale
        en: two broad, two narrow
      second:
        de: alle etwa gleich
        en: all about equal
- species: [Gentiana lutea, Gentiana punctata]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: gestielter, tief geteilter Stern
        en: stalked, deeply divided star
      second:
        de: sitzende, punktierte Glocke
        en: sessile, dotted bell
    - character:
        de: Blatt
        en: Leaf
      first:
        de: blaugrün, matt
        en: blue-green, matt
      second:
        de: grün, glänzend
        en: green, glossy
- species: [Gentiana punctata, Gentiana purpurea]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: blassgelb, dunkel punktiert
        en: pale yellow, dark-dotted
      second:
        de: außen braunpurpurn
        en: brownish purple outside
    - character:
        de: Kelch
        en: Calyx
      first:
        de: glockig, mit 5–8 Zähnen
        en: bell-shaped, with 5–8 teeth
      second:
        de: einseitig aufgeschlitzt
        en: slit down one side
- species: [Gentiana verna, Gentiana clusii]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: enge Röhre mit flachem Stern
        en: narrow tube with a flat star
      second:
        de: weite Glocke, um 5 cm
        en: wide trumpet, about 5 cm
