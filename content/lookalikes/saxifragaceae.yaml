- species: [Saxifraga aizoides, Sedum acre]
  differences:
    - character:
        de: Fruchtblätter
        en: Carpels
      first:
        de: zwei
        en: two
      second:
        de: fünf
        en: five
    - character:
        de: Blätter
        en: Leaves
      first:
        de: linealisch, bewimpert
        en: linear, fringed
      second:
        de: eiförmig, kahl
        en: ovoid, hairless
- species: [Saxifraga androsacea, Androsace obtusifolia]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: frei, zehn Staubblätter
        en: free petals, ten stamens
      second:
        de: verwachsen, gelber Schlund, fünf Staubblätter
        en: fused, yellow eye, five stamens
- species: [Saxifraga bryoides, Saxifraga caesia]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: grün, spitz, einwärts gekrümmt
        en: green, pointed, incurved
      second:
        de: blaugrün, zurückgekrümmt, mit Kalkgrübchen
        en: blue-green, recurved, with lime pits
    - character:
        de: Blüten
        en: Flowers
      first:
        de: einzeln, orange getupft
        en: solitary, orange-dotted
      second:
        de: zwei bis fünf, reinweiß
        en: two to five, pure white
- species: [Saxifraga caesia, Saxifraga paniculata]
  differences:
    - character:
        de: Rosettenblätter
        en: Rosette leaves
      first:
        de: unter 6 mm, ganzrandig, zurückgekrümmt
        en: under 6 mm, entire, recurved
      second:
        de: 1–5 cm, gesägt
        en: 1–5 cm, serrate
- species: [Saxifraga granulata, Saxifraga rotundifolia]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: breit, ohne Punkte
        en: broad, unspotted
      second:
        de: schmal, gelb und rot punktiert
        en: narrow, dotted yellow and red
    - character:
        de: Brutzwiebeln
        en: Bulbils
      first:
        de: am Stängelgrund
        en: at the stem base
      second:
        de: fehlen
        en: absent
- species: [Saxifraga rotundifolia, Saxifraga stellaris]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: rundlich, lang gestielt
        en: rounded, long-stalked
      second:
        de: keilförmig, fast sitzend
        en: wedge-shaped, almost sessile
    - character:
        de: Stängel
        en: Stem
      first:
        de: beblättert
        en: leafy
      second:
        de: blattlos
        en: leafless
