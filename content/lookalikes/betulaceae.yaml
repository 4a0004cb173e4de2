- species: [Alnus glutinosa, Alnus incana]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: vorn gestutzt, unterseits grün
        en: blunt-ended, green beneath
      second:
        de: spitz, unterseits grau
        en: pointed, grey beneath
    - character:
        de: Rinde
        en: Bark
      first:
        de: dunkel, rissig
        en: dark, fissured
      second:
        de: hellgrau, glatt
        en: light grey, smooth
- species: [Alnus glutinosa, Corylus avellana]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: kahl, vorn ausgerandet
        en: hairless, notched at the tip
      second:
        de: weichhaarig, zugespitzt
        en: softly hairy, pointed
    - character:
        de: Frucht
        en: Fruit
      first:
        de: holzige Zäpfchen
        en: woody little cones
      second:
        de: Nuss in Blatthülle
        en: nut in a leafy husk
- species: [Alnus incana, Alnus viridis]
  differences:
    - character:
        de: Knospen
        en: Buds
      first:
        de: gestielt, stumpf
        en: stalked, blunt
      second:
        de: sitzend, spitz
        en: sessile, pointed
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: grau behaart
        en: grey-haired
      second:
        de: grün
        en: green
- species: [Betula pendula, Betula pubescens]
  differences:
    - character:
        de: Junge Zweige
        en: Young twigs
      first:
        de: kahl, warzig, hängend
        en: hairless, warty, hanging
      second:
        de: flaumig, abstehend
        en: downy, spreading
    - character:
        de: Blatt
        en: Leaf
      first:
        de: lang zugespitzt, doppelt gesägt
        en: long-pointed, doubly serrate
      second:
        de: kurz zugespitzt, einfach gesägt
        en: short-pointed, simply serrate
- species: [Carpinus betulus, Fagus sylvatica]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: doppelt gesägt
        en: doubly serrate
      second:
        de: fast ganzrandig, gewimpert
        en: almost entire, fringed
    - character:
        de: Knospen
        en: Buds
      first:
        de: anliegend
        en: appressed
      second:
        de: lang, abspreizend
        en: long, spreading
- species: [Carpinus betulus, Ostrya carpinifolia]
  differences:
    - character:
        de: Fruchthülle
        en: Husk
      first:
        de: offen, dreilappig
        en: open, three-lobed
      second:
        de: geschlossen, sackartig
        en: closed, bladder-like
    - character:
        de: Rinde
        en: Bark
      first:
        de: glatt, grau
        en: smooth, grey
      second:
        de: rissig, schuppig
        en: cracked, scaly
- species: [Carpinus betulus, Ulmus minor]
  differences:
    - character:
        de: Blattgrund
        en: Leaf base
      first:
        de: fast symmetrisch
        en: almost symmetrical
      second:
        de: deutlich schief
        en: distinctly lopsided
    - character:
        de: Seitennerven
        en: Side veins
      first:
        de: unverzweigt
        en: unbranched
      second:
        de: teils gegabelt
        en: some forked
- species: [Corylus avellana, Ulmus glabra]
  differences:
    - character:
        de: Blattgrund
        en: Leaf base
      first:
        de: gleichmäßig herzförmig
        en: evenly heart-shaped
      second:
        de: deutlich schief
        en: distinctly lopsided
    - character:
        de: Blattoberseite
        en: Upper surface
      first:
        de: weich behaart
        en: softly hairy
      second:
        de: sehr rau
        en: very rough
