- species: [Euphorbia amygdaloides, Euphorbia cyparissias]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 1–2 cm breit, behaart
        en: 1–2 cm wide, hairy
      second:
        de: 1–3 mm breit, kahl
        en: 1–3 mm wide, hairless
    - character:
        de: Hochblätter
        en: Bracts
      first:
        de: paarweise verwachsen
        en: fused in pairs
      second:
        de: frei
        en: free
- species: [Euphorbia cyparissias, Linaria vulgaris]
  differences:
    - character:
        de: Milchsaft
        en: Milky sap
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
    - character:
        de: Blüten
        en: Flowers
      first:
        de: gelbgrüne Dolde
        en: yellow-green umbel
      second:
        de: gespornt, in Traube
        en: spurred, in a raceme
- species: [Euphorbia helioscopia, Euphorbia peplus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: vorn gesägt
        en: serrate at the tip
      second:
        de: ganzrandig
        en: entire
    - character:
        de: Dolde
        en: Umbel
      first:
        de: fünfstrahlig, Drüsen oval
        en: five-rayed, glands oval
      second:
        de: dreistrahlig, Drüsen gehörnt
        en: three-rayed, glands horned
- species: [Euphorbia peplus, Stellaria media]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: kahl, mit Milchsaft
        en: hairless, with milky sap
      second:
        de: mit Haarlinie, ohne Milchsaft
        en: one line of hairs, no latex
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: wechselständig
        en: alternate
      second:
        de: gegenständig
        en: opposite
- species: [Mercurialis annua, Mercurialis perennis]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: verzweigt, vierkantig
        en: branched, four-angled
      second:
        de: unverzweigt, rund
        en: unbranched, round
    - character:
        de: Weibliche Blüten
        en: Female flowers
      first:
        de: fast sitzend
        en: almost sessile
      second:
        de: lang gestielt
        en: long-stalked
- species: [Mercurialis annua, Urtica urens]
  differences:
    - character:
        de: Brennhaare
        en: Stinging hairs
      first:
        de: fehlend
        en: absent
      second:
        de: vorhanden
        en: present
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: stumpf gesägt
        en: bluntly serrate
      second:
        de: tief und spitz gesägt
        en: deeply and sharply serrate
