- species: [Populus alba, Populus tremula]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: weißfilzig
        en: white-felted
      second:
        de: kahl
        en: hairless
    - character:
        de: Langtriebblätter
        en: Long-shoot leaves
      first:
        de: drei- bis fünflappig
        en: three- to five-lobed
      second:
        de: ungelappt
        en: unlobed
- species: [Populus nigra, Populus tremula]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: rautenförmig, zugespitzt, fein gesägt
        en: diamond-shaped, pointed, finely serrate
      second:
        de: rund, grob stumpf gezähnt
        en: round, coarsely blunt-toothed
- species: [Salix alba, Salix fragilis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: seidig behaart
        en: silky
      second:
        de: kahl, glänzend
        en: hairless, glossy
    - character:
        de: Zweigansatz
        en: Twig base
      first:
        de: zäh
        en: tough
      second:
        de: leicht brechend
        en: snapping easily
- species: [Salix alba, Salix viminalis]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: flach, fein gesägt
        en: flat, finely serrate
      second:
        de: umgerollt, ungezähnt
        en: rolled under, untoothed
- species: [Salix appendiculata, Salix aurita]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: bis 15 cm, über 12 Nervenpaare
        en: to 15 cm, over 12 vein pairs
      second:
        de: bis 5 cm, 7–10 Nervenpaare
        en: to 5 cm, 7–10 vein pairs
- species: [Salix appendiculata, Salix caprea]
  differences:
    - character:
        de: Blattform
        en: Leaf shape
      first:
        de: über der Mitte am breitesten
        en: broadest above the middle
      second:
        de: in der Mitte am breitesten
        en: broadest in the middle
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: locker behaart, über 12 Nervenpaare
        en: loosely hairy, over 12 vein pairs
      second:
        de: samtig, 6–10 Nervenpaare
        en: velvety, 6–10 vein pairs
- species: [Salix appendiculata, Salix helvetica]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: graugrün, stark netznervig
        en: grey-green, strongly net-veined
      second:
        de: dicht weißfilzig
        en: densely white-felted
- species: [Salix aurita, Salix caprea]
  differences:
    - character:
        de: Geschältes Holz
        en: Peeled wood
      first:
        de: mit Längsstriemen
        en: ridged lengthwise
      second:
        de: glatt
        en: smooth
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 2–5 cm, verkehrt eiförmig
        en: 2–5 cm, obovate
      second:
        de: 5–12 cm, breit elliptisch
        en: 5–12 cm, broadly elliptic
- species: [Salix aurita, Salix cinerea]
  differences:
    - character:
        de: Zweige
        en: Twigs
      first:
        de: dünn, kahl, rotbraun
        en: thin, hairless, red-brown
      second:
        de: kräftig, grausamtig
        en: stout, grey-velvety
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 2–5 cm, stark runzelig
        en: 2–5 cm, strongly wrinkled
      second:
        de: 5–10 cm, wenig runzelig
        en: 5–10 cm, little wrinkled
- species: [Salix caprea, Salix cinerea]
  differences:
    - character:
        de: Geschältes Holz
        en: Peeled wood
      first:
        de: glatt
        en: smooth
      second:
        de: mit Längsstriemen
        en: ridged lengthwise
    - character:
        de: Zweige
        en: Twigs
      first:
        de: verkahlend
        en: becoming hairless
      second:
        de: grausamtig
        en: grey-velvety
- species: [Salix elaeagnos, Salix purpurea]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: unterseits filzig, Rand umgerollt
        en: felted beneath, margin rolled
      second:
        de: kahl, flach, oft gegenständig
        en: hairless, flat, often opposite
- species: [Salix elaeagnos, Salix viminalis]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: matt, kraus filzig
        en: matt, with curly felt
      second:
        de: seidig schimmernd
        en: silky and shimmering
    - character:
        de: Fruchtknoten
        en: Ovary
      first:
        de: kahl
        en: hairless
      second:
        de: behaart
        en: hairy
- species: [Salix herbacea, Salix reticulata]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: gekerbt, beiderseits grün
        en: crenate, green on both sides
      second:
        de: ganzrandig, unterseits weißlich
        en: entire, whitish beneath
- species: [Salix herbacea, Salix retusa]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: rundlich, gekerbt
        en: roundish, crenate
      second:
        de: keilförmig, fast ganzrandig
        en: wedge-shaped, almost entire
    - character:
        de: Äste
        en: Branches
      first:
        de: unterirdisch
        en: underground
      second:
        de: oberirdisch kriechend
        en: creeping above ground
- species: [Salix purpurea, Salix viminalis]
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: kahl, blaugrün
        en: hairless, blue-green
      second:
        de: silbrig seidig
        en: silvery-silky
- species: [Salix reticulata, Salix retusa]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: lang gestielt, runzelig, unterseits weißlich
        en: long-stalked, wrinkled, whitish beneath
      second:
        de: kurz gestielt, glatt, grün
        en: short-stalked, smooth, green
