- species: [Scrophularia nodosa, Stachys sylvatica]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: kahl
        en: hairless
      second:
        de: weich behaart
        en: softly hairy
    - character:
        de: Blüten
        en: Flowers
      first:
        de: kugelig, braungrün, in Rispe
        en: globular, brown-green, in a panicle
      second:
        de: lang zweilippig, weinrot, in Quirlen
        en: long-lipped, claret, in whorls
- species: [Verbascum lychnitis, Verbascum nigrum]
  differences:
    - character:
        de: Staubfadenwolle
        en: Filament wool
      first:
        de: weiß
        en: white
      second:
        de: purpurviolett
        en: purple
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: in den Stiel verschmälert
        en: tapering into the stalk
      second:
        de: herzförmig, lang gestielt
        en: heart-shaped, long-stalked
- species: [Verbascum thapsus, Verbascum lychnitis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: herablaufend, beidseits wollig
        en: decurrent, woolly on both sides
      second:
        de: nicht herablaufend, oberseits fast kahl
        en: not decurrent, almost hairless above
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: dichte, einfache Kerze
        en: dense, simple spire
      second:
        de: verzweigte Rispe
        en: branched panicle
- species: [Verbascum thapsus, Verbascum nigrum]
  differences:
    - character:
        de: Staubfadenwolle
        en: Filament wool
      first:
        de: weiß
        en: white
      second:
        de: purpurviolett
        en: purple
    - character:
        de: Blatt
        en: Leaf
      first:
        de: graufilzig, herablaufend
        en: grey-felted, decurrent
      second:
        de: oberseits dunkelgrün, nicht herablaufend
        en: dark green above, not decurrent
