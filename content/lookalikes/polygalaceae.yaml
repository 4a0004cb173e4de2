- species: [Polygala chamaebuxus, Polygala vulgaris]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: zu 1–3, gelb-weiß, groß
        en: 1–3, yellow and white, large
      second:
        de: in Trauben, meist blau, klein
        en: in racemes, mostly blue, small
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ledrig, immergrün
        en: leathery, evergreen
      second:
        de: krautig
        en: soft
- species: [Polygala chamaebuxus, Vaccinium vitis-idaea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: stachelspitzig, unterseits ohne Punkte
        en: mucronate, undotted beneath
      second:
        de: stumpf, unterseits dunkel punktiert
        en: blunt, dark-dotted beneath
    - character:
        de: Blüte
        en: Flower
      first:
        de: geflügelt, gelb und weiß
        en: winged, yellow and white
      second:
        de: glockig, weißrosa
        en: bell-shaped, pinkish white
