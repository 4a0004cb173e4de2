- species: [Chaenorrhinum minus, Cymbalaria muralis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: schmal lanzettlich, drüsig
        en: narrowly lanceolate, glandular
      second:
        de: rundlich, gelappt, kahl
        en: rounded, lobed, hairless
    - character:
        de: Wuchs
        en: Habit
      first:
        de: aufrecht
        en: upright
      second:
        de: kriechend oder hängend
        en: creeping or trailing
- species: [Digitalis grandiflora, Digitalis purpurea]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: blassgelb, innen braun geadert
        en: pale yellow, brown-veined inside
      second:
        de: purpurn, innen gefleckt
        en: purple, spotted inside
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: grün, nur Nerven behaart
        en: green, only the veins hairy
      second:
        de: graufilzig
        en: grey-felted
- species: [Digitalis purpurea, Symphytum officinale]
  is_dangerous: true
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: fein gekerbt
        en: finely crenate
      second:
        de: ganzrandig
        en: entire
    - character:
        de: Behaarung
        en: Hairs
      first:
        de: samtig weich, unterseits graufilzig
        en: velvety, grey-felted beneath
      second:
        de: rau, borstig
        en: rough, bristly
- species: [Digitalis purpurea, Verbascum thapsus]
  is_dangerous: true
  differences:
    - character:
        de: Rosettenblatt
        en: Rosette leaf
      first:
        de: oberseits grün, runzelig, deutlich gekerbt
        en: green above, wrinkled, clearly crenate
      second:
        de: beidseits dick wollig, kaum gekerbt
        en: thickly woolly throughout, barely crenate
    - character:
        de: Blüte
        en: Flower
      first:
        de: purpurne, hängende Glocke
        en: purple, hanging bell
      second:
        de: gelbe, offene Schale
        en: yellow, open cup
- species: [Globularia cordifolia, Globularia nudicaulis]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: verholzter, kriechender Teppich
        en: woody, creeping mat
      second:
        de: einzelne krautige Rosetten
        en: separate herbaceous rosettes
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 2–3 cm, vorne ausgerandet
        en: 2–3 cm, notched
      second:
        de: 5–15 cm, vorne abgerundet
        en: 5–15 cm, rounded
- species: [Globularia nudicaulis, Phyteuma hemisphaericum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ledrig, verkehrt eiförmig
        en: leathery, obovate
      second:
        de: grasartig schmal
        en: narrow and grass-like
    - character:
        de: Einzelblüte
        en: Floret
      first:
        de: gerade, lippig
        en: straight, lipped
      second:
        de: krallenartig gebogene Röhre
        en: a claw-like curved tube
- species: [Linaria alpina, Cymbalaria muralis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: schmal, sitzend, quirlig
        en: narrow, sessile, whorled
      second:
        de: rundlich, gelappt, lang gestielt
        en: rounded, lobed, long-stalked
    - character:
        de: Blüten
        en: Flowers
      first:
        de: in Trauben, lang gespornt
        en: in racemes, long-spurred
      second:
        de: einzeln, kurz gespornt
        en: solitary, short-spurred
- species: [Plantago alpina, Plantago atrata]
  differences:
    - character:
        de: Ähre
        en: Spike
      first:
        de: schlank walzig, grünlich
        en: slender, cylindrical, greenish
      second:
        de: kugelig bis eiförmig, schwarzbraun
        en: globular to ovoid, blackish brown
    - character:
        de: Blatt
        en: Leaf
      first:
        de: lineal, dicklich
        en: linear, thickish
      second:
        de: lanzettlich, drei- bis fünfnervig
        en: lanceolate, three- to five-veined
- species: [Plantago atrata, Plantago lanceolata]
  differences:
    - character:
        de: Schaft
        en: Stalk
      first:
        de: rund, etwa blattlang
        en: round, about equalling the leaves
      second:
        de: fünffurchig, viel länger als die Blätter
        en: five-furrowed, far exceeding the leaves
- species: [Plantago lanceolata, Plantago media]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: lanzettlich, aufgerichtet
        en: lanceolate, upright
      second:
        de: breit elliptisch, flach anliegend
        en: broadly elliptic, lying flat
    - character:
        de: Schaft
        en: Stalk
      first:
        de: gefurcht
        en: furrowed
      second:
        de: rund
        en: round
- species: [Plantago major, Plantago lanceolata]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: breit eiförmig, deutlich gestielt
        en: broadly ovate, distinctly stalked
      second:
        de: lanzettlich, allmählich verschmälert
        en: lanceolate, tapering gradually
    - character:
        de: Ähre
        en: Spike
      first:
        de: lang, dünn, auf rundem Schaft
        en: long, thin, on a round stalk
      second:
        de: kurz, auf gefurchtem Schaft
        en: short, on a furrowed stalk
- species: [Plantago major, Plantago media]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: lang gestielt, fast kahl
        en: long-stalked, almost hairless
      second:
        de: kaum gestielt, flaumig
        en: barely stalked, downy
    - character:
        de: Ähre
        en: Spike
      first:
        de: grünlich, etwa schaftlang
        en: greenish, about equalling its stalk
      second:
        de: weißlich-lila, viel kürzer als der Schaft
        en: whitish lilac, far shorter than stalk
- species: [Veronica arvensis, Veronica persica]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: 2–4 mm, fast sitzend
        en: 2–4 mm, almost stalkless
      second:
        de: 8–12 mm, lang gestielt
        en: 8–12 mm, long-stalked
- species: [Veronica arvensis, Veronica serpyllifolia]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: behaart, deutlich gekerbt
        en: hairy, clearly crenate
      second:
        de: kahl, fast ganzrandig
        en: hairless, almost entire
    - character:
        de: Krone
        en: Corolla
      first:
        de: himmelblau, 2–4 mm
        en: sky-blue, 2–4 mm
      second:
        de: weißlich, geadert, 5–7 mm
        en: whitish, veined, 5–7 mm
- species: [Veronica beccabunga, Nasturtium officinale]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, gegenständig
        en: undivided, opposite
      second:
        de: gefiedert, wechselständig
        en: pinnate, alternate
    - character:
        de: Blüte
        en: Flower
      first:
        de: blau
        en: blue
      second:
        de: weiß
        en: white
- species: [Veronica bellidioides, Veronica fruticans]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: behaart, unten rosettig
        en: hairy, in a basal rosette
      second:
        de: fast kahl, ohne Rosette
        en: almost hairless, without a rosette
    - character:
        de: Krone
        en: Corolla
      first:
        de: trüb blauviolett
        en: dull violet-blue
      second:
        de: tiefblau mit rotem Ring
        en: deep blue with a red ring
- species: [Veronica chamaedrys, Veronica officinalis]
  differences:
    - character:
        de: Stängelhaare
        en: Stem hairs
      first:
        de: in zwei Zeilen
        en: in two lines
      second:
        de: ringsum
        en: all round
    - character:
        de: Blüte
        en: Flower
      first:
        de: azurblau, über 1 cm, lang gestielt
        en: azure, over 1 cm, long-stalked
      second:
        de: blasslila, 6–7 mm, kurz gestielt
        en: pale lilac, 6–7 mm, short-stalked
- species: [Veronica chamaedrys, Veronica persica]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: in seitlichen Trauben
        en: in lateral racemes
      second:
        de: einzeln in den Blattachseln
        en: solitary in the leaf axils
- species: [Veronica chamaedrys, Veronica urticifolia]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 2–3 cm, stumpf gezähnt
        en: 2–3 cm, bluntly toothed
      second:
        de: 4–10 cm, scharf gesägt, zugespitzt
        en: 4–10 cm, sharply serrate, long-pointed
    - character:
        de: Krone
        en: Corolla
      first:
        de: azurblau
        en: azure
      second:
        de: blassrosa
        en: pale pink
- species: [Veronica filiformis, Veronica hederifolia]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: rundlich, seicht gekerbt
        en: rounded, shallowly crenate
      second:
        de: drei- bis fünflappig
        en: three- to five-lobed
    - character:
        de: Krone
        en: Corolla
      first:
        de: um 1 cm, länger als Kelch
        en: about 1 cm, exceeding the calyx
      second:
        de: klein, den Kelch kaum überragend
        en: small, scarcely exceeding the calyx
- species: [Veronica hederifolia, Veronica persica]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: drei- bis fünflappig
        en: three- to five-lobed
      second:
        de: gleichmäßig gekerbt-gesägt
        en: evenly toothed
    - character:
        de: Kapsel
        en: Capsule
      first:
        de: fast kugelig, kahl
        en: almost globular, hairless
      second:
        de: flach, zweilappig, behaart
        en: flat, two-lobed, hairy
- species: [Veronica officinalis, Veronica serpyllifolia]
  differences:
    - character:
        de: Trauben
        en: Racemes
      first:
        de: seitlich, aus den Blattachseln
        en: lateral, from the leaf axils
      second:
        de: endständig
        en: terminal
    - character:
        de: Blatt
        en: Leaf
      first:
        de: behaart, fein gesägt
        en: hairy, finely serrate
      second:
        de: kahl, fast ganzrandig
        en: hairless, almost entire
- species: [Veronica persica, Veronica filiformis]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: eiförmig, grob gezähnt, 1–2,5 cm
        en: ovate, coarsely toothed, 1–2.5 cm
      second:
        de: rundlich, seicht gekerbt, bis 1 cm
        en: rounded, shallowly crenate, to 1 cm
    - character:
        de: Stängel
        en: Stem
      first:
        de: kräftig, kaum wurzelnd
        en: sturdy, scarcely rooting
      second:
        de: fadendünn, überall wurzelnd
        en: thread-thin, rooting throughout
