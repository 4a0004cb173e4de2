- code: hairless
  de:
    term: kahl
    forms: [verkahlend, kahle, kahlen, kahler, kahlem, kahles, verkahlende, verkahlenden]
    definition: >-
      Ohne Haare; bei Gehölzen auch: ohne Laub. Verkahlend heißt: anfangs behaart, später kahl.
  en:
    term: hairless
    forms: [glabrous]
    definition: Without any hairs.
- code: ciliate
  de:
    term: gewimpert
    forms: [bewimpert, Wimpern, gewimperten, bewimperte, bewimperten, bewimperter, bewimpertem,
      bewimpertes]
    definition: Am Rand mit einer Reihe von Haaren besetzt.
  en:
    term: ciliate
    forms: [cilia]
    definition: Fringed with a row of hairs along the edge.
- code: appressed
  de:
    term: anliegend
    forms: [angedrückt, anliegende, anliegenden, anliegendem, angedrückte, angedrückten]
    definition: Flach an der Oberfläche oder am Stängel liegend.
  en:
    term: appressed
    definition: Lying flat against a surface or stem.
- code: spreading
  de:
    term: abstehend
    forms: [abstehende, abstehenden, abstehender, abstehendem]
    definition: Etwa im rechten Winkel wegstehend.
  en:
    term: spreading
    definition: Standing out at roughly a right angle.
- code: reflexed
  de:
    term: zurückgeschlagen
    forms: [zurückgebogen, herabgebogen, zurückgeschlagene, zurückgeschlagenen, zurückgebogene,
      zurückgebogenen, zurückgebogener, zurückgebogenem, herabgebogene, herabgebogenen]
    definition: Deutlich nach hinten oder unten umgebogen.
  en:
    term: reflexed
    forms: [recurved]
    definition: Bent or curved clearly backwards or downwards.
- code: incurved
  de:
    term: zusammenneigend
    forms: [einwärts gekrümmt, zusammenneigende, zusammenneigenden, einwärts gekrümmte, einwärts
        gekrümmten]
    definition: Mit den Spitzen nach innen, zueinander gebogen.
  en:
    term: incurved
    definition: Curved inwards, with the tips towards each other.
- code: squarrose
  de:
    term: sparrig
    forms: [sparrige, sparrigen, sparriger]
    definition: Steif und weit nach allen Seiten abstehend.
  en:
    term: squarrose
    definition: Sticking out stiffly in all directions.
- code: downy
  de:
    term: flaumig
    forms: [flaumige, flaumigen, flaumigem, flaumiges]
    definition: Mit kurzen, feinen, weichen Haaren.
  en:
    term: downy
    definition: Covered in short, fine, soft hairs.
- code: felted
  de:
    term: filzig
    forms: [graufilzig, weißfilzig, filzige, filzigen, filziger, graufilzige, graufilzigen, graufilziger,
      weißfilzige, weißfilzigen, weißfilziger]
    definition: Mit dicht verflochtenen Haaren, die die Oberfläche verdecken.
  en:
    term: felted
    definition: Covered in densely matted hairs that hide the surface.
- code: shaggy
  de:
    term: zottig
    forms: [zottige, zottigen, zottiger]
    definition: Mit langen, weichen, abstehenden Haaren.
  en:
    term: shaggy
    definition: With long, soft, spreading hairs.
- code: cobwebby
  de:
    term: spinnwebig
    forms: [spinnwebige, spinnwebigen]
    definition: Mit feinen, locker verwobenen Fäden überzogen.
  en:
    term: cobwebby
    definition: Covered in fine, loosely tangled threads.
- code: glandular
  de:
    term: drüsig
    forms: [Drüse, Drüsenhaar, drüsige, drüsigen, drüsiger, drüsigem, drüsiges, Drüsen, Drüsenhaare,
      Drüsenhaaren]
    definition: >-
      Mit Drüsen besetzt, die Öl, Nektar oder Klebstoff absondern. Drüsenhaare sehen unter der
      Lupe wie Stecknadeln aus.
  en:
    term: glandular
    forms: [gland, glandular hairs, glands]
    definition: >-
      Bearing glands, which give off oil, nectar or a sticky fluid. Glandular hairs look like
      pins under a lens.
- code: stellate_hair
  de:
    term: Sternhaar
    forms: [Sternhaare, Sternhaaren]
    definition: Haar, das sich am Grund in mehrere Strahlen teilt.
  en:
    term: stellate hair
    forms: [star-shaped hairs, star hairs]
    definition: A hair that splits at its base into several rays.
- code: stinging_hair
  de:
    term: Brennhaar
    forms: [Brennhaare, Brennhaaren, Brennhaars]
    definition: >-
      Sprödes Haar, dessen Spitze bei Berührung abbricht und eine brennende Flüssigkeit abgibt.
  en:
    term: stinging hair
    forms: [stinging hairs]
    definition: A brittle hair whose tip snaps off when touched and releases a burning fluid.
- code: glaucous
  de:
    term: bereift
    forms: [bereifte, bereiften, bereiftes]
    definition: Von einer dünnen, oft abwischbaren Wachsschicht bläulich gefärbt.
  en:
    term: glaucous
    definition: Bluish from a thin coat of wax, which often rubs off.
- code: mealy
  de:
    term: mehlig
    forms: [bemehlt, mehligen, bemehltes]
    definition: Wie mit Mehl bestäubt, durch Wachs oder winzige Blasenhaare.
  en:
    term: mealy
    definition: Looking dusted with flour, from wax or tiny bladder hairs.
- code: membranous
  de:
    term: häutig
    forms: [trockenhäutig, weißhäutig, Hautrand, häutige, häutigen, häutiger, häutigem, trockenhäutige,
      trockenhäutigen, trockenhäutiger, weißhäutigen]
    definition: Dünn, nicht grün und oft durchscheinend.
  en:
    term: membranous
    forms: [papery, scarious]
    definition: Thin, not green, and often translucent.
- code: keeled
  de:
    term: gekielt
    forms: [gekielte, gekielten, gekieltes]
    definition: Mit einer scharfen Längskante auf der Rückseite, wie ein Bootskiel.
  en:
    term: keeled
    definition: With a sharp ridge along the back, like the keel of a boat.
- code: channelled
  de:
    term: rinnig
    forms: [rinnige, rinnigen, rinniger, rinnigem]
    definition: Der Länge nach wie eine Dachrinne vertieft.
  en:
    term: channelled
    definition: Hollowed lengthwise like a gutter.
- code: winged
  de:
    term: geflügelt
    forms: [geflügelte, geflügelten, geflügelter, geflügeltem, geflügeltes]
    definition: Mit einem flachen, dünnen Längssaum versehen.
  en:
    term: winged
    definition: With a thin, flat ridge or rim.
- code: terete
  de:
    term: stielrund
    forms: [stielrunde, stielrunden]
    definition: Im Querschnitt kreisrund, ohne Kanten oder Furchen.
  en:
    term: terete
    definition: Circular in cross-section, without angles or grooves.
- code: cylindrical
  de:
    term: walzlich
    forms: [walzig, zylindrisch, walzliche, walzlichen, walzlicher, walzlichem, walzliches, walzige,
      walzigen, walziger]
    definition: 'Wie eine Walze geformt: lang, rund und überall gleich dick.'
  en:
    term: cylindrical
    definition: Long, round and equally thick throughout.
- code: globose
  de:
    term: kugelig
    forms: [kugelige, kugeligen, kugeliger, kugeliges]
    definition: Annähernd wie eine Kugel geformt.
  en:
    term: globose
    forms: [globular]
    definition: Shaped more or less like a ball.
- code: thorn
  de:
    term: Dorn
    forms: [dornig, Dornen, dornige, dornigen]
    definition: >-
      Zu einer stechenden Spitze umgewandelter Spross oder Blattteil, der sich nicht leicht abbrechen
      lässt.
  en:
    term: thorn
    forms: [thorns]
    definition: >-
      A shoot turned into a sharp, woody point that does not break off easily. One formed from
      a leaf or stipule is called a spine.
- code: prickle
  de:
    term: Stachel
    forms: [bestachelt, Stacheln, bestachelte, bestachelten]
    definition: Stechender Auswuchs der Rinde, der sich leicht abdrücken lässt, wie bei Rosen.
  en:
    term: prickle
    forms: [prickles]
    definition: A sharp outgrowth of the surface that is easily pushed off, as on roses.
- code: lenticel
  de:
    term: Korkwarze
    forms: [Lentizelle, Korkwarzen]
    definition: Kleine, oft helle Warze in der Rinde, durch die der Zweig atmet.
  en:
    term: lenticel
    forms: [lenticels]
    definition: A small, often pale wart in the bark through which a twig breathes.
- code: latex
  de:
    term: Milchsaft
    definition: Weißer oder farbiger Saft, der aus Verletzungen tritt. Er kann Haut und Augen
      reizen.
  en:
    term: latex
    forms: [milky sap]
    definition: White or coloured sap that oozes from a wound. It can irritate skin and eyes.
