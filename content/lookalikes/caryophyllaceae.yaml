- species: [Arenaria biflora, Minuartia verna]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: rundlich, stumpf
        en: rounded, blunt
      second:
        de: pfriemlich, spitz
        en: awl-shaped, pointed
    - character:
        de: Wuchs
        en: Habit
      first:
        de: lang kriechend
        en: long-creeping
      second:
        de: polsterig, Stängel aufrecht
        en: cushion with upright stems
- species: [Arenaria serpyllifolia, Moehringia trinervia]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: sitzend, unter 8 mm
        en: sessile, under 8 mm
      second:
        de: gestielt, 10–25 mm
        en: stalked, 10–25 mm
    - character:
        de: Standort
        en: Habitat
      first:
        de: trocken, sonnig
        en: dry, sunny
      second:
        de: schattiger Wald
        en: shady woodland
- species: [Cerastium arvense, Cerastium fontanum]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: doppelt so lang wie Kelch
        en: twice as long as sepals
      second:
        de: etwa kelchlang
        en: about equalling the sepals
    - character:
        de: Blätter
        en: Leaves
      first:
        de: schmal, mit Achselbüscheln
        en: narrow, with axillary tufts
      second:
        de: länglich eiförmig, ohne Büschel
        en: oblong-ovate, without tufts
- species: [Cerastium arvense, Stellaria holostea]
  differences:
    - character:
        de: Griffel
        en: Styles
      first:
        de: fünf
        en: five
      second:
        de: drei
        en: three
    - character:
        de: Stängel
        en: Stem
      first:
        de: rund, flaumig
        en: round, downy
      second:
        de: vierkantig, fast kahl
        en: square, nearly hairless
- species: [Cerastium fontanum, Cerastium glomeratum]
  differences:
    - character:
        de: Fruchtstiele
        en: Fruit stalks
      first:
        de: länger als der Kelch
        en: longer than the calyx
      second:
        de: höchstens kelchlang, geknäuelt
        en: no longer than calyx, clustered
    - character:
        de: Pflanze
        en: Plant
      first:
        de: dunkelgrün, meist drüsenlos
        en: dark green, usually glandless
      second:
        de: gelbgrün, drüsig
        en: yellow-green, glandular
- species: [Cerastium fontanum, Stellaria media]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: ringsum behaart
        en: hairy all round
      second:
        de: mit einer Haarleiste
        en: with one line of hairs
    - character:
        de: Griffel
        en: Styles
      first:
        de: fünf
        en: five
      second:
        de: drei
        en: three
- species: [Cerastium latifolium, Cerastium uniflorum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: blaugrün, spitz, unten am breitesten
        en: blue-green, pointed, widest below middle
      second:
        de: grasgrün, stumpflich, oben am breitesten
        en: grass-green, bluntish, widest above middle
    - character:
        de: Gestein
        en: Bedrock
      first:
        de: Kalk
        en: limestone
      second:
        de: Silikat
        en: siliceous
- species: [Dianthus carthusianorum, Dianthus sylvestris]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: kopfig zwischen braunen Schuppen
        en: clustered among brown scales
      second:
        de: einzeln, lang gestielt
        en: solitary, long-stalked
    - character:
        de: Krone
        en: Petals
      first:
        de: dunkel purpurn
        en: deep magenta
      second:
        de: hellrosa
        en: light pink
- species: [Dianthus deltoides, Dianthus carthusianorum]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: einzeln, weiß getupft, dunkler Ring
        en: solitary, white-dotted, dark ring
      second:
        de: kopfig, ohne Tupfen
        en: in heads, without dots
    - character:
        de: Stängel
        en: Stem
      first:
        de: kurz flaumig
        en: shortly downy
      second:
        de: kahl
        en: hairless
- species: [Dianthus superbus, Silene flos-cuculi]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: in viele Fransen zerschlitzt
        en: slashed into many fringes
      second:
        de: in vier Zipfel geteilt
        en: cut into four lobes
    - character:
        de: Außenkelch
        en: Epicalyx
      first:
        de: vorhanden
        en: present
      second:
        de: fehlt
        en: absent
- species: [Gypsophila repens, Silene rupestris]
  differences:
    - character:
        de: Griffel
        en: Styles
      first:
        de: zwei
        en: two
      second:
        de: drei
        en: three
    - character:
        de: Blätter
        en: Leaves
      first:
        de: linealisch, an kriechenden Trieben
        en: linear, on creeping shoots
      second:
        de: lanzettlich, an aufrechten Stängeln
        en: lanceolate, on upright stems
- species: [Herniaria glabra, Polygonum aviculare aggr.]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: gelbgrün, zu etwa zehnt geknäuelt
        en: yellow-green, about ten per cluster
      second:
        de: weiß-rosa gerandet, zu wenigen
        en: edged white or pink, few together
    - character:
        de: Knoten
        en: Nodes
      first:
        de: mit winzigen Nebenblättern
        en: with minute stipules
      second:
        de: mit silbriger Scheide
        en: with a silvery sheath
- species: [Minuartia sedoides, Silene acaulis]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: gelbgrün, meist ohne Krone
        en: yellow-green, usually without petals
      second:
        de: rosa
        en: pink
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: frei
        en: free
      second:
        de: verwachsen
        en: fused
- species: [Moehringia trinervia, Stellaria media]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: ungeteilt
        en: undivided
      second:
        de: tief gespalten
        en: deeply split
    - character:
        de: Stängel
        en: Stem
      first:
        de: ringsum behaart
        en: hairy all round
      second:
        de: mit einer Haarleiste
        en: with one line of hairs
- species: [Sagina procumbens, Scleranthus annuus]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: vierzählig, einzeln, lang gestielt
        en: four-parted, solitary, long-stalked
      second:
        de: fünfzählig, sitzend, geknäuelt
        en: five-parted, sessile, clustered
- species: [Saponaria ocymoides, Saponaria officinalis]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: niederliegend, Blätter unter 3 cm
        en: trailing, leaves under 3 cm
      second:
        de: aufrecht, Blätter über 5 cm
        en: upright, leaves over 5 cm
    - character:
        de: Kelch
        en: Calyx
      first:
        de: dicht drüsig
        en: densely glandular
      second:
        de: meist kahl
        en: usually hairless
- species: [Saponaria officinalis, Silene pratensis]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: ungeteilt
        en: undivided
      second:
        de: zweispaltig
        en: cleft in two
    - character:
        de: Blätter
        en: Leaves
      first:
        de: fast kahl, dreinervig
        en: nearly hairless, three-veined
      second:
        de: weich behaart
        en: softly hairy
- species: [Silene acaulis, Androsace alpina]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: frei, in röhrigem Kelch
        en: free, in a tubular calyx
      second:
        de: verwachsen, mit gelbem Schlundring
        en: fused, with a yellow eye
    - character:
        de: Blätter
        en: Leaves
      first:
        de: nur am Rand bewimpert
        en: fringed only at the edge
      second:
        de: mit Sternhaaren
        en: with star-shaped hairs
- species: [Silene acaulis, Saxifraga oppositifolia]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: pfriemlich, hellgrün
        en: awl-shaped, bright green
      second:
        de: eiförmig, dicklich, vierzeilig
        en: ovate, thickish, in four rows
    - character:
        de: Griffel
        en: Styles
      first:
        de: drei
        en: three
      second:
        de: zwei
        en: two
- species: [Silene dioica, Silene flos-cuculi]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: zweispaltig
        en: cleft in two
      second:
        de: tief vierteilig
        en: deeply four-lobed
    - character:
        de: Blätter
        en: Leaves
      first:
        de: eiförmig, weich behaart
        en: ovate, softly hairy
      second:
        de: schmal, fast kahl
        en: narrow, nearly hairless
- species: [Silene dioica, Silene pratensis]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: purpurrosa, tags offen
        en: rose-red, open by day
      second:
        de: weiß, abends offen
        en: white, opening at dusk
    - character:
        de: Kapselzähne
        en: Capsule teeth
      first:
        de: zurückgerollt
        en: rolled back
      second:
        de: aufrecht
        en: erect
- species: [Silene nutans, Silene vulgaris]
  differences:
    - character:
        de: Kelch
        en: Calyx
      first:
        de: schlank, drüsig
        en: slender, glandular
      second:
        de: aufgeblasen, kahl, netzadrig
        en: inflated, hairless, net-veined
    - character:
        de: Blätter
        en: Leaves
      first:
        de: behaart, grün
        en: hairy, green
      second:
        de: kahl, blaugrün
        en: hairless, blue-green
- species: [Silene pratensis, Silene vulgaris]
  differences:
    - character:
        de: Kelch
        en: Calyx
      first:
        de: drüsig behaart
        en: glandular-hairy
      second:
        de: kahl, netzadrig
        en: hairless, net-veined
    - character:
        de: Griffel
        en: Styles
      first:
        de: fünf
        en: five
      second:
        de: drei
        en: three
- species: [Spergula arvensis, Spergularia rubra]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: weiß, fünf Griffel
        en: white, five styles
      second:
        de: rosa, drei Griffel
        en: pink, three styles
    - character:
        de: Blätter
        en: Leaves
      first:
        de: stumpf, unterseits gefurcht
        en: blunt, furrowed beneath
      second:
        de: stachelspitzig, flach
        en: bristle-tipped, flat
- species: [Stellaria alsine, Stellaria graminea]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: deutlich kürzer als der Kelch
        en: clearly shorter than the sepals
      second:
        de: etwa kelchlang
        en: about equalling the sepals
    - character:
        de: Blätter
        en: Leaves
      first:
        de: länglich elliptisch, bläulich
        en: oblong-elliptic, bluish
      second:
        de: lineal-lanzettlich, grasgrün
        en: linear-lanceolate, grass-green
- species: [Stellaria aquatica, Stellaria nemorum]
  differences:
    - character:
        de: Griffel
        en: Styles
      first:
        de: fünf
        en: five
      second:
        de: drei
        en: three
    - character:
        de: Mittlere Blätter
        en: Middle leaves
      first:
        de: sitzend
        en: sessile
      second:
        de: gestielt
        en: stalked
- species: [Stellaria graminea, Stellaria holostea]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: kelchlang, fast ganz gespalten
        en: equalling sepals, split almost fully
      second:
        de: doppelt kelchlang, halb gespalten
        en: twice the sepals, split halfway
    - character:
        de: Tragblätter
        en: Bracts
      first:
        de: trockenhäutig
        en: papery
      second:
        de: krautig
        en: leafy
- species: [Stellaria media, Anagallis arvensis]
  is_dangerous: true
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: rund, mit Haarleiste
        en: round, with a line of hairs
      second:
        de: vierkantig, kahl
        en: square, hairless
    - character:
        de: Blätter
        en: Leaves
      first:
        de: untere gestielt, ungepunktet
        en: lower ones stalked, undotted
      second:
        de: sitzend, unterseits dunkel punktiert
        en: sessile, dark-dotted beneath
- species: [Stellaria media, Stellaria aquatica]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: mit einer Haarleiste
        en: with one line of hairs
      second:
        de: oben ringsum drüsig
        en: glandular all round above
    - character:
        de: Blüte
        en: Flower
      first:
        de: klein, drei Griffel
        en: small, three styles
      second:
        de: größer, fünf Griffel
        en: larger, five styles
- species: [Stellaria media, Stellaria nemorum]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: höchstens kelchlang
        en: no longer than the sepals
      second:
        de: doppelt so lang wie Kelch
        en: twice as long as the sepals
    - character:
        de: Stängel
        en: Stem
      first:
        de: mit einer Haarleiste
        en: with one line of hairs
      second:
        de: ringsum behaart
        en: hairy all round
