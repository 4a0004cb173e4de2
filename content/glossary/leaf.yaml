- code: blade
  de:
    term: Spreite
    forms: [Blattspreite, Spreitengrund, Spreiten, Blattspreiten]
    definition: Der flächige Teil des Blatts, ohne Stiel und Scheide.
  en:
    term: blade
    forms: [blades]
    definition: The flat part of a leaf, without its stalk or sheath.
- code: petiole
  de:
    term: Blattstiel
    forms: [Blattstiele, Blattstielen, Blattstiels]
    definition: Der Stiel zwischen Stängel und Blattspreite.
  en:
    term: petiole
    forms: [leaf stalk, leaf stalks]
    definition: The stalk between the stem and the leaf blade.
- code: axil
  de:
    term: Blattachsel
    forms: [Achsel, Blattachseln, Achseln]
    definition: Der Winkel zwischen einem Blatt und dem Stängel darüber.
  en:
    term: axil
    forms: [axils]
    definition: The angle between a leaf and the stem above it.
- code: stipule
  de:
    term: Nebenblatt
    forms: [Nebenblätter, Nebenblättern]
    definition: Meist paarige Blättchen, Schuppen oder Dornen am Grund des Blattstiels.
  en:
    term: stipule
    forms: [stipular, stipules]
    definition: >-
      One of a usually paired set of small leaves, scales or spines at the base of a leaf stalk.
- code: stipel
  de:
    term: Nebenblättchen
    forms: [Stipellen]
    definition: Winziges Nebenblatt am Grund eines einzelnen Teilblatts.
  en:
    term: stipel
    forms: [stipels]
    definition: A tiny stipule at the base of a single leaflet.
- code: ochrea
  de:
    term: Nebenblattscheide
    forms: [Ochrea, Tute, Nebenblattscheiden]
    definition: >-
      Häutige Röhre um den Stängel oberhalb jedes Blattansatzes; Kennzeichen der Knöterichgewächse.
  en:
    term: ochrea
    forms: [ochreae, stipular sheath, stipular sheaths]
    definition: A papery tube round the stem above each leaf base, the mark of the knotweed family.
- code: sheath
  de:
    term: Blattscheide
    forms: [Scheide, scheidig, Grundscheiden, Stängelscheide, Blattscheiden, Scheiden, scheidige,
      scheidigem]
    definition: Unterer Teil des Blatts, der den Stängel röhrig oder bauchig umschließt.
  en:
    term: sheath
    forms: [sheathing, sheaths]
    definition: The lower part of a leaf, wrapped round the stem as a tube or pouch.
- code: alternate
  de:
    term: wechselständig
    forms: [wechselständige, wechselständigen]
    definition: An jedem Knoten steht ein einzelnes Blatt.
  en:
    term: alternate
    definition: With a single leaf at each node.
- code: opposite
  de:
    term: gegenständig
    forms: [gegenständige, gegenständigen]
    definition: An jedem Knoten stehen sich zwei Blätter gegenüber.
  en:
    term: opposite
    definition: With two leaves facing each other at each node.
- code: decussate
  de:
    term: kreuzgegenständig
    forms: [gekreuzt gegenständig, kreuzgegenständigen]
    definition: Gegenständig, wobei jedes Paar quer zum vorigen steht.
  en:
    term: decussate
    definition: Opposite, with each pair at right angles to the one below.
- code: whorl
  de:
    term: Quirl
    forms: [quirlig, quirlständig, Wirtel, Quirle, Quirlen, Quirls, quirlige, quirliger, quirligem,
      quirlständige, quirlständigen]
    definition: Drei oder mehr Blätter, Äste oder Blüten stehen auf gleicher Höhe rings um den
      Stängel.
  en:
    term: whorl
    forms: [whorled, whorls]
    definition: Three or more leaves, branches or flowers in a ring round the stem.
- code: two_ranked
  de:
    term: zweizeilig
    forms: [zweizeilige, zweizeiligen, zweizeiliger]
    definition: In zwei gegenüberliegenden Längsreihen angeordnet.
  en:
    term: two-ranked
    forms: [in two ranks]
    definition: Arranged in two opposite rows.
- code: basal
  de:
    term: grundständig
    forms: [Grundblatt, Grundblätter, Grundblättern, grundständige, grundständigen, grundständiger]
    definition: Direkt am Boden entspringend und nicht am gestreckten Stängel.
  en:
    term: basal
    forms: [basal leaves]
    definition: Arising at ground level, or at the base of an organ.
- code: rosette
  de:
    term: Rosette
    forms: [Grundrosette, Rosettenblätter, rosettig, Rosetten, Rosettenblättern]
    definition: Dicht gedrängte Blätter, die strahlig um einen Punkt stehen, meist am Boden.
  en:
    term: rosette
    forms: [rosettes]
    definition: Crowded leaves spreading from one point, usually on the ground.
- code: overlapping_like_tiles
  de:
    term: dachziegelig
    forms: [dachziegelartig, dachziegeligen]
    definition: Sich wie die Ziegel eines Dachs teilweise überdeckend.
  en:
    term: overlapping like tiles
    forms: [imbricate]
    definition: Partly covering one another like the tiles of a roof.
- code: sessile
  de:
    term: sitzend
    forms: [sitzende, sitzenden, sitzender, sitzendes]
    definition: Ohne Stiel.
  en:
    term: sessile
    forms: [stalkless]
    definition: Attached directly, without a stalk.
- code: clasping
  de:
    term: stängelumfassend
    forms: [umfassend, stängelumfassende, umfassende, umfassendem]
    definition: Der Blattgrund greift ganz oder teilweise um den Stängel.
  en:
    term: clasping
    definition: With the leaf base reaching partly or wholly round the stem.
- code: decurrent
  de:
    term: herablaufend
    forms: [herablaufende, herablaufenden, herablaufendem]
    definition: Die Blattfläche setzt sich als Saum am Stängel nach unten fort.
  en:
    term: decurrent
    definition: With the blade running down the stem as a narrow wing.
- code: auricle
  de:
    term: Öhrchen
    forms: [geöhrt, geöhrten]
    definition: Kleiner Lappen oder Zipfel am Grund der Blattspreite.
  en:
    term: auricle
    forms: [auricled, eared, auricles]
    definition: A small ear-like lobe at the base of a leaf blade.
- code: simple
  de:
    term: ungeteilt
    forms: [ungeteilte, ungeteilten, ungeteilter]
    definition: Die Blattfläche bildet ein Stück, ohne tiefe Einschnitte.
  en:
    term: simple
    forms: [undivided]
    definition: >-
      Of a leaf: all in one piece, without deep cuts. Of a stem, hair or umbel: not branched again.
- code: compound
  de:
    term: zusammengesetzt
    forms: [zusammengesetzten]
    definition: Aus mehreren getrennten Teilblättern oder Teilblütenständen bestehend.
  en:
    term: compound
    definition: Made up of several separate leaflets or smaller inflorescences.
- code: leaflet
  de:
    term: Teilblatt
    forms: [Teilblätter, Teilblättern, Blättchen, Endblättchen, Teilblatts]
    definition: >-
      Einzelner Teil eines zusammengesetzten Blatts; in seiner Achsel sitzt nie eine Knospe. Blättchen
      kann auch einfach ein kleines Blatt meinen.
  en:
    term: leaflet
    forms: [leaflets]
    definition: One part of a compound leaf. It never has a bud in its axil.
- code: lobed
  de:
    term: gelappt
    forms: [Lappen, gelappte, gelappten, gelappter, gelapptem]
    definition: Durch Einschnitte, die höchstens etwa bis zur Mitte reichen, in Lappen gegliedert.
  en:
    term: lobed
    forms: [lobe, lobes]
    definition: Cut into projecting parts, the lobes, that stay broadly joined.
- code: pinnate
  de:
    term: gefiedert
    forms: [gefiederte, gefiederten, gefiederter, gefiedertem]
    definition: Mit getrennten Teilblättern in zwei Reihen entlang einer Spindel, wie bei einer
      Feder.
  en:
    term: pinnate
    definition: With separate leaflets in two rows along a stalk, like a feather.
- code: odd_pinnate
  de:
    term: unpaarig gefiedert
    forms: [unpaarig, unpaarig gefiederte, unpaarig gefiederten]
    definition: Gefiedert, mit einem einzelnen Teilblatt an der Spitze.
  en:
    term: odd-pinnate
    definition: Pinnate, with a single leaflet at the tip.
- code: even_pinnate
  de:
    term: paarig gefiedert
    definition: Gefiedert, ohne Endblättchen; an seiner Stelle steht oft eine Ranke oder Spitze.
  en:
    term: even-pinnate
    definition: Pinnate without an end leaflet, often with a tendril or point in its place.
- code: twice_pinnate
  de:
    term: doppelt gefiedert
    forms: [zweifach gefiedert, doppelt gefiederten]
    definition: Die Fiedern sind selbst noch einmal gefiedert.
  en:
    term: twice pinnate
    forms: [bipinnate]
    definition: Pinnate, with each division pinnate again.
- code: pinnatifid
  de:
    term: fiederteilig
    forms: [fiederspaltig, fiederschnittig, fiederlappig, fiederteilige, fiederteiligen, fiederteiliger,
      fiederspaltige, fiederspaltigen, fiederspaltiger, fiederschnittige, fiederlappigen]
    definition: >-
      Von beiden Seiten her eingeschnitten, aber nicht in getrennte Blättchen zerlegt. Lappig,
      spaltig, teilig und schnittig bezeichnen zunehmend tiefere Einschnitte.
  en:
    term: pinnatifid
    forms: [pinnately lobed]
    definition: Cut in from both sides towards the midrib, but not into separate leaflets.
- code: pinna
  de:
    term: Fieder
    forms: [Endfieder, Fiederpaar, Fiedern, Fiederpaare, Fiederpaaren, Fiederpaars]
    definition: Abschnitt erster Ordnung eines gefiederten Blatts oder Wedels.
  en:
    term: pinna
    forms: [pinnae]
    definition: A main division of a pinnate leaf or frond.
- code: pinnule
  de:
    term: Fiederchen
    definition: Abschnitt einer Fieder, die selbst wieder geteilt ist.
  en:
    term: pinnule
    forms: [pinnules]
    definition: A division of a pinna.
- code: rachis
  de:
    term: Spindel
    forms: [Blattspindel, Ährenachse, Spindeln]
    definition: Die Mittelachse eines gefiederten Blatts oder einer Ähre.
  en:
    term: rachis
    definition: The central axis of a pinnate leaf or of a spike.
- code: palmate
  de:
    term: handförmig
    forms: [handförmige]
    definition: Lappen oder Nerven gehen wie Finger von einem Punkt aus.
  en:
    term: palmate
    forms: [palmately]
    definition: With lobes or veins spreading from one point like the fingers of a hand.
- code: digitate
  de:
    term: gefingert
    forms: [gefingerte, gefingerten]
    definition: Mit getrennten Teilblättern, meist fünf oder mehr, die an einem Punkt entspringen.
  en:
    term: digitate
    definition: With separate leaflets, usually five or more, arising from one point.
- code: pedate
  de:
    term: fußförmig
    definition: Ähnlich wie handförmig, doch die äußeren Abschnitte zweigen voneinander ab.
  en:
    term: pedate
    definition: Like palmate, but with the outer segments branching from one another.
- code: trifoliate
  de:
    term: dreizählig
    forms: [dreizählige, dreizähligen]
    definition: >-
      Aus drei Teilblättern bestehend, wie ein Kleeblatt. Bei Blüten: mit Kreisen zu je drei Teilen.
  en:
    term: trifoliate
    forms: [ternate]
    definition: Divided into three leaflets, like a clover leaf.
- code: lyrate
  de:
    term: leierförmig
    forms: [leierförmigen]
    definition: Fiederteilig, mit großem Endlappen und nach unten kleiner werdenden Seitenlappen.
  en:
    term: lyrate
    definition: Pinnately lobed, with a large end lobe and side lobes that get smaller towards
      the base.
- code: runcinate
  de:
    term: schrotsägeförmig
    forms: [schrotsägeförmiger]
    definition: Mit groben, nach hinten gerichteten Zacken, wie das Blatt des Löwenzahns.
  en:
    term: runcinate
    definition: With coarse, backward-pointing lobes, like a dandelion leaf.
- code: dissected
  de:
    term: zerschlitzt
    forms: [zerteilt, zerschlitzte, zerschlitzten, zerschlitzter, zerschlitztem, zerteilte, zerteilten,
      zerteiltem, zerteiltes]
    definition: Tief in viele schmale Zipfel geschnitten.
  en:
    term: dissected
    definition: Cut deeply into many narrow segments.
- code: linear
  de:
    term: linealisch
    forms: [lineal, linealische, linealischen, linealischer, lineale]
    definition: Lang und schmal mit parallelen Rändern, wie ein Grasblatt.
  en:
    term: linear
    definition: Long and narrow with parallel sides, like a blade of grass.
- code: lanceolate
  de:
    term: lanzettlich
    forms: [eilanzettlich, lanzettliche, lanzettlichen, lanzettlicher, eilanzettliche, eilanzettlichen,
      eilanzettlicher]
    definition: Mehrmals länger als breit und nach beiden Enden verschmälert, wie eine Lanzenspitze.
  en:
    term: lanceolate
    definition: Several times as long as wide and tapering to both ends, like a spearhead.
- code: oblanceolate
  de:
    term: verkehrt lanzettlich
    forms: [verkehrt-lanzettlich]
    definition: Lanzettlich, aber oberhalb der Mitte am breitesten.
  en:
    term: oblanceolate
    definition: Lanceolate, but widest above the middle.
- code: ovate
  de:
    term: eiförmig
    forms: [eiförmige, eiförmigen, eiförmiger, eiförmigem]
    definition: >-
      Im Umriss wie ein Ei, unterhalb der Mitte am breitesten. Bei Früchten und Knospen: als Körper
      wie ein Ei geformt.
  en:
    term: ovate
    definition: Egg-shaped in outline, widest below the middle.
- code: obovate
  de:
    term: verkehrt eiförmig
    forms: [verkehrt-eiförmig, verkehrt eiförmige, verkehrt eiförmigen, verkehrt eiförmiger]
    definition: Im Umriss wie ein Ei, aber oberhalb der Mitte am breitesten.
  en:
    term: obovate
    definition: Egg-shaped in outline, but widest above the middle.
- code: ovoid
  de:
    term: ovoid
    definition: Als Körper wie ein Ei geformt. Deutschsprachige Floren schreiben dafür meist eiförmig.
  en:
    term: ovoid
    definition: Shaped like an egg in three dimensions.
- code: elliptic
  de:
    term: elliptisch
    forms: [elliptische, elliptischen, elliptischer, elliptisches]
    definition: Oval und in der Mitte am breitesten.
  en:
    term: elliptic
    forms: [elliptical]
    definition: Oval, and widest at the middle.
- code: oblong
  de:
    term: länglich
    forms: [längliche, länglichen, länglicher, länglichem]
    definition: Deutlich länger als breit, mit fast parallelen Rändern.
  en:
    term: oblong
    definition: Clearly longer than wide, with nearly parallel sides.
- code: spoon_shaped
  de:
    term: spatelig
    forms: [spatelförmig, spatelige, spateligen, spateliger, spatelförmigen]
    definition: Vorn breit und abgerundet, zum Grund hin lang verschmälert.
  en:
    term: spoon-shaped
    forms: [spatulate]
    definition: Broad and rounded at the tip, and long-tapering to the base.
- code: cordate
  de:
    term: herzförmig
    forms: [herzförmige, herzförmigen, herzförmiger, herzförmigem, herzförmiges]
    definition: Am Stielansatz eingebuchtet, mit zwei runden Lappen.
  en:
    term: cordate
    forms: [heart-shaped]
    definition: Notched where the stalk joins, with two rounded lobes.
- code: kidney_shaped
  de:
    term: nierenförmig
    forms: [nierenförmige, nierenförmigen, nierenförmiger, nierenförmigem]
    definition: Breiter als lang, vorn rund und am Grund eingebuchtet.
  en:
    term: kidney-shaped
    definition: Wider than long, rounded in front and notched at the base.
- code: arrow_shaped
  de:
    term: pfeilförmig
    forms: [pfeilförmige, pfeilförmigen, pfeilförmigem]
    definition: Mit zwei spitzen, nach hinten gerichteten Lappen am Grund.
  en:
    term: arrow-shaped
    forms: [sagittate]
    definition: With two pointed lobes at the base that face backwards.
- code: spear_shaped
  de:
    term: spießförmig
    forms: [spießförmigem]
    definition: Mit zwei spitzen, seitlich abstehenden Lappen am Grund.
  en:
    term: spear-shaped
    forms: [hastate]
    definition: With two pointed lobes at the base that face outwards.
- code: diamond_shaped
  de:
    term: rautenförmig
    forms: [rhombisch, rautenförmige, rautenförmigen, rhombischen]
    definition: Im Umriss wie ein auf der Spitze stehendes Viereck.
  en:
    term: diamond-shaped
    forms: [rhombic]
    definition: Shaped like a square or lozenge standing on one corner.
- code: awl_shaped
  de:
    term: pfriemlich
    forms: [pfriemliche, pfriemlichen]
    definition: Sehr schmal und vom Grund an in eine feine Spitze auslaufend.
  en:
    term: awl-shaped
    definition: Very narrow, and tapering from the base to a fine point.
- code: peltate
  de:
    term: schildförmig
    forms: [schildförmige, schildförmigem]
    definition: Der Stiel setzt in der Fläche an und nicht am Rand.
  en:
    term: peltate
    definition: With the stalk attached to the surface and not to the edge.
- code: wedge_shaped
  de:
    term: keilig
    forms: [keilförmig, keilige, keiligem, keilförmige, keilförmigen]
    definition: Mit geraden Rändern zum Grund hin verschmälert.
  en:
    term: wedge-shaped
    forms: [cuneate]
    definition: Narrowing to the base with straight sides.
- code: truncate
  de:
    term: gestutzt
    forms: [gestutzte, gestutzten, gestutzter, gestutztem]
    definition: Wie quer abgeschnitten endend.
  en:
    term: truncate
    definition: Ending as though cut straight across.
- code: notched
  de:
    term: ausgerandet
    forms: [ausgerandete, ausgerandeten]
    definition: An der Spitze seicht eingekerbt.
  en:
    term: notched
    definition: With a shallow indentation at the tip.
- code: mucronate
  de:
    term: stachelspitzig
    forms: [Stachelspitze, bespitzt, stachelspitzige, stachelspitzigen, stachelspitziger, Stachelspitzen,
      bespitzte, bespitzten, bespitzter, bespitztem, bespitztes]
    definition: Mit einer kurzen, aufgesetzten Spitze.
  en:
    term: mucronate
    definition: Ending abruptly in a short, fine point.
- code: long_pointed
  de:
    term: zugespitzt
    forms: [zugespitzte, zugespitzten, zugespitzter]
    definition: Mit leicht einwärts geschwungenen Rändern in eine Spitze ausgezogen.
  en:
    term: long-pointed
    forms: [acuminate]
    definition: Drawn out into a point with slightly hollowed sides.
- code: apex
  de:
    term: Blattspitze
    forms: [Blattspitzen]
    definition: Das vom Stiel abgewandte Ende eines Blatts.
  en:
    term: apex
    definition: The tip of a leaf or other organ.
- code: entire
  de:
    term: ganzrandig
    forms: [ganzrandige, ganzrandigen, ganzrandiger, ganzrandiges]
    definition: Mit glattem Rand, ohne Zähne oder Einschnitte.
  en:
    term: entire
    forms: [untoothed]
    definition: With a smooth edge, without teeth or cuts.
- code: serrate
  de:
    term: gesägt
    forms: [gesägte, gesägten, gesägter]
    definition: Mit spitzen, nach vorn gerichteten Zähnen und spitzen Buchten.
  en:
    term: serrate
    definition: With sharp teeth that point forwards, like a saw.
- code: doubly_serrate
  de:
    term: doppelt gesägt
    forms: [doppelt gesägten, doppelt gesägter]
    definition: Die großen Sägezähne tragen selbst kleinere Zähne.
  en:
    term: doubly serrate
    forms: [double-serrate]
    definition: With large saw teeth that carry smaller teeth of their own.
- code: toothed
  de:
    term: gezähnt
    forms: [gezähnelt, gezähnte, gezähnten, gezähnter, gezähntem, gezähnelte, gezähnelten]
    definition: Mit spitzen, abstehenden Zähnen und gerundeten Buchten.
  en:
    term: toothed
    forms: [dentate]
    definition: With pointed teeth that stand out from the edge.
- code: crenate
  de:
    term: gekerbt
    forms: [gekerbte, gekerbten, gekerbter, gekerbtem]
    definition: Mit abgerundeten Zähnen und spitzen Buchten.
  en:
    term: crenate
    forms: [scalloped]
    definition: With rounded teeth and sharp notches between them.
- code: sinuate
  de:
    term: buchtig
    forms: [gebuchtet]
    definition: Mit runden Vorsprüngen und runden Buchten, wie ein Eichenblatt.
  en:
    term: sinuate
    definition: With rounded lobes and rounded bays, like an oak leaf.
- code: inrolled
  de:
    term: umgerollt
    forms: [eingerollt, umgerollte, umgerollten, eingerollte, eingerollten, eingerolltem]
    definition: >-
      Der Rand ist zur Unterseite hin umgebogen. Eingerollt heißt dagegen: nach innen oder spiralig
      gerollt.
  en:
    term: inrolled
    forms: [revolute]
    definition: With the edge curled inwards. An edge that is curled towards the underside is
      revolute.
- code: crisped
  de:
    term: kraus
    forms: [krause, krausen, krauser, krausem]
    definition: Am Rand eng und unregelmäßig gewellt.
  en:
    term: crisped
    definition: Tightly and irregularly wavy at the edge.
- code: vein
  de:
    term: Nerv
    forms: [Blattnerven, Längsnerven, Seitennerven, Nerven]
    definition: Leitungsstrang, der als Linie oder Rippe im Blatt sichtbar ist.
  en:
    term: vein
    forms: [veins]
    definition: A conducting strand, seen as a line or rib in a leaf.
- code: midrib
  de:
    term: Mittelrippe
    forms: [Mittelnerv, Mittelrippen]
    definition: Der kräftige Nerv, der längs durch die Mitte des Blatts läuft.
  en:
    term: midrib
    forms: [midvein, midribs]
    definition: The strong vein along the middle of a leaf.
- code: net_veined
  de:
    term: netzadrig
    forms: [netznervig, netzadrige, netzadriger, netznervige, netznervigen]
    definition: Die feinen Nerven bilden ein sichtbares Maschenwerk.
  en:
    term: net-veined
    definition: With the fine veins forming a visible mesh.
- code: stoma
  de:
    term: Spaltöffnung
    forms: [Spaltöffnungen]
    definition: Winzige Pore für den Gasaustausch. An Nadeln bilden viele zusammen weiße Streifen.
  en:
    term: stoma
    forms: [stomata]
    definition: A tiny breathing pore. On needles, many together form white stripes.
- code: tendril
  de:
    term: Ranke
    forms: [Ranken]
    definition: Fadenförmiges Organ, mit dem sich eine Kletterpflanze festhält.
  en:
    term: tendril
    forms: [tendrils]
    definition: A thread-like organ with which a climber holds on.
- code: evergreen
  de:
    term: immergrün
    forms: [immergrüne, immergrünen, immergrüner, immergrünes]
    definition: Die Blätter leben länger als ein Jahr, sodass die Pflanze nie kahl ist.
  en:
    term: evergreen
    definition: With leaves that live for more than a year, so the plant is never bare.
- code: wintergreen
  de:
    term: wintergrün
    forms: [wintergrüne, wintergrünen, wintergrüner]
    definition: Die Blätter überdauern den Winter und werden im Frühjahr ersetzt.
  en:
    term: wintergreen
    definition: With leaves that last through the winter and are replaced in spring.
- code: deciduous
  de:
    term: sommergrün
    forms: [laubabwerfend, sommergrüne, sommergrünen, sommergrüner]
    definition: Die Blätter fallen im Herbst ab oder sterben dann.
  en:
    term: deciduous
    definition: Losing its leaves in autumn.
- code: succulent
  de:
    term: sukkulent
    forms: [Sukkulente, sukkulenten]
    definition: Mit dicken, Wasser speichernden Blättern oder Stängeln.
  en:
    term: succulent
    forms: [succulents]
    definition: With thick leaves or stems that store water.
- code: cotyledon
  de:
    term: Keimblatt
    forms: [Keimblätter]
    definition: Das erste, schon im Samen angelegte Blatt eines Keimlings.
  en:
    term: cotyledon
    forms: [seed leaves]
    definition: A seedling's first leaf, already formed in the seed.
