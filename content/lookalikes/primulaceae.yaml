- species: [Anagallis arvensis, Lysimachia nemorum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: mennigrot, selten blau
        en: scarlet, rarely blue
      second:
        de: gelb
        en: yellow
    - character:
        de: Blatt
        en: Leaf
      first:
        de: sitzend, unterseits punktiert
        en: sessile, dotted beneath
      second:
        de: kurz gestielt, ohne Punkte
        en: short-stalked, without dots
- species: [Androsace alpina, Androsace helvetica]
  differences:
    - character:
        de: Polster
        en: Cushion
      first:
        de: flach, locker, in Silikatschutt
        en: flat, loose, on siliceous scree
      second:
        de: hart, halbkugelig, in Kalkfels
        en: hard, domed, on limestone rock
    - character:
        de: Haare
        en: Hairs
      first:
        de: sternförmig verzweigt
        en: branched, star-like
      second:
        de: einfach
        en: simple
- species: [Androsace chamaejasme, Androsace obtusifolia]
  differences:
    - character:
        de: Haare
        en: Hairs
      first:
        de: lang, zottig, unverzweigt
        en: long, shaggy, unbranched
      second:
        de: sehr kurz, am Schaft sternförmig
        en: very short, star-shaped on the stalk
    - character:
        de: Boden
        en: Soil
      first:
        de: kalkreich
        en: calcareous
      second:
        de: sauer
        en: acid
- species: [Lysimachia nemorum, Lysimachia nummularia]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: eiförmig, spitz
        en: ovate, pointed
      second:
        de: rundlich, stumpf
        en: rounded, blunt
    - character:
        de: Kelchzipfel
        en: Calyx lobes
      first:
        de: pfriemlich
        en: awl-shaped
      second:
        de: herzförmig
        en: heart-shaped
- species: [Lysimachia vulgaris, Hypericum perforatum]
  differences:
    - character:
        de: Staubblätter
        en: Stamens
      first:
        de: fünf
        en: five
      second:
        de: sehr viele, in Büscheln
        en: very many, in bundles
    - character:
        de: Blatt
        en: Leaf
      first:
        de: bis 14 cm, behaart, oft quirlig
        en: to 14 cm, hairy, often whorled
      second:
        de: bis 3 cm, kahl, gegenständig
        en: to 3 cm, hairless, opposite
- species: [Primula auricula, Primula elatior]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fleischig, glatt, graugrün
        en: fleshy, smooth, grey-green
      second:
        de: dünn, runzelig, behaart
        en: thin, wrinkled, hairy
- species: [Primula auricula, Primula hirsuta]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: gelb
        en: yellow
      second:
        de: purpurrosa
        en: purplish pink
    - character:
        de: Blatt
        en: Leaf
      first:
        de: bemehlt, mit Knorpelrand
        en: mealy, with a horny edge
      second:
        de: klebrig-drüsig, grob gezähnt
        en: sticky, coarsely toothed
- species: [Primula elatior, Primula veris]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: hellgelb, flach, ohne Flecken
        en: pale yellow, flat, unspotted
      second:
        de: dottergelb, glockig, fünf orange Flecken
        en: yolk-yellow, cupped, five orange spots
    - character:
        de: Kelch
        en: Calyx
      first:
        de: anliegend, grün gekantet
        en: close-fitting, green-ridged
      second:
        de: bauchig, einfarbig blass
        en: baggy, uniformly pale
- species: [Primula farinosa, Primula hirsuta]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: unterseits weiß bemehlt
        en: white-mealy beneath
      second:
        de: beidseits grün, klebrig
        en: green and sticky on both sides
    - character:
        de: Schlund
        en: Throat
      first:
        de: gelb
        en: yellow
      second:
        de: weiß
        en: white
- species: [Soldanella alpina, Soldanella pusilla]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: trichterig, bis zur Mitte gefranst
        en: funnel-shaped, fringed to the middle
      second:
        de: eng glockig, zu einem Viertel gefranst
        en: narrow bell, fringed for a quarter
    - character:
        de: Blütenzahl
        en: Flower number
      first:
        de: zwei bis drei
        en: two or three
      second:
        de: eine
        en: one
