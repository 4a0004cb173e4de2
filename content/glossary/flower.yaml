- code: anther
  de:
    term: Staubbeutel
    forms: [Staubbeuteln]
    definition: Der obere Teil des Staubblatts, in dem der Pollen entsteht.
  en:
    term: anther
    forms: [anthers]
    definition: The top part of a stamen, where the pollen is made.
- code: stamen
  de:
    term: Staubblatt
    forms: [Staubblätter, Staubblättern, Staubblatts]
    definition: Männliches Organ der Blüte, bestehend aus Staubfaden und Staubbeutel.
  en:
    term: stamen
    forms: [stamens]
    definition: The male organ of a flower, made of a filament and an anther.
- code: filament
  de:
    term: Staubfaden
    forms: [Staubfäden]
    definition: Der Stiel des Staubblatts, der den Staubbeutel trägt.
  en:
    term: filament
    forms: [filaments]
    definition: The stalk of a stamen, which carries the anther.
- code: staminode
  de:
    term: Staminodium
    forms: [Staminodien]
    definition: Umgewandeltes Staubblatt, das keinen Pollen mehr bildet.
  en:
    term: staminode
    definition: A modified stamen that no longer makes pollen.
- code: carpel
  de:
    term: Fruchtblatt
    forms: [Fruchtblätter, Fruchtblättern]
    definition: >-
      Weibliches Organ der Blüte. Mehrere können frei stehen oder zu einem Fruchtknoten verwachsen.
  en:
    term: carpel
    forms: [carpels]
    definition: The female organ of a flower. Several may stand free or be joined into one ovary.
- code: pistil
  de:
    term: Stempel
    definition: Fruchtknoten, Griffel und Narbe zusammen.
  en:
    term: pistil
    definition: Ovary, style and stigma taken together.
- code: ovary
  de:
    term: Fruchtknoten
    forms: [Fruchtknotens]
    definition: Der Teil der Blüte, der die Samenanlagen enthält und zur Frucht heranwächst.
  en:
    term: ovary
    forms: [ovaries]
    definition: The part of a flower that holds the future seeds and grows into the fruit.
- code: ovule
  de:
    term: Samenanlage
    definition: >-
      Winziger Körper im Fruchtknoten oder auf der Zapfenschuppe, aus dem nach der Befruchtung
      der Same wird.
  en:
    term: ovule
    definition: A tiny body in the ovary or on a cone scale that becomes a seed once fertilised.
- code: style
  de:
    term: Griffel
    forms: [Griffeln]
    definition: Das Stielchen zwischen Fruchtknoten und Narbe.
  en:
    term: style
    forms: [styles]
    definition: The little stalk between the ovary and the stigma.
- code: stylopodium
  de:
    term: Griffelpolster
    definition: Verdickter, Nektar absondernder Grund der Griffel bei Doldenblütlern.
  en:
    term: stylopodium
    forms: [style cushion]
    definition: The swollen, nectar-producing base of the styles in umbellifers.
- code: stigma
  de:
    term: Narbe
    forms: [Narben]
    definition: >-
      Das oft klebrige oder federige Ende des Griffels, das den Pollen auffängt. Am Spross: die
      Spur eines abgefallenen Blatts oder Triebs.
  en:
    term: stigma
    forms: [stigmas]
    definition: The tip of the style, often sticky or feathery, which catches pollen.
- code: superior
  de:
    term: oberständig
    forms: [oberständige, oberständiger, oberständigem]
    definition: >-
      Der Fruchtknoten sitzt oberhalb des Ansatzes der Blütenhülle; man sieht ihn beim Blick in
      die Blüte.
  en:
    term: superior
    definition: >-
      Of an ovary: above the point where the petals are attached, so you see it when you look
      into the flower.
- code: inferior
  de:
    term: unterständig
    forms: [unterständige, unterständigen, unterständiger, unterständigem]
    definition: Der Fruchtknoten sitzt unterhalb der Blütenhülle, als Verdickung unter der Blüte.
  en:
    term: inferior
    definition: 'Of an ovary: below the petals and sepals, seen as a swelling beneath the flower.'
- code: calyx
  de:
    term: Kelch
    forms: [Kelche, Kelchen, Kelchs]
    definition: Der äußere, meist grüne Kreis der Blütenhülle, der die Knospe schützt.
  en:
    term: calyx
    forms: [calyces]
    definition: The outer, usually green ring of a flower, which protects the bud.
- code: sepal
  de:
    term: Kelchblatt
    forms: [Kelchblätter, Kelchblättern]
    definition: Ein einzelnes Blatt des Kelchs.
  en:
    term: sepal
    forms: [sepals]
    definition: One of the leaves that make up the calyx.
- code: calyx_tooth
  de:
    term: Kelchzahn
    forms: [Kelchzähne, Kelchzähnen, Kelchzipfel, Kelchzipfeln]
    definition: Freie Spitze eines Kelchblatts, dessen unterer Teil mit den Nachbarn verwachsen
      ist.
  en:
    term: calyx tooth
    forms: [calyx teeth, calyx lobe, calyx lobes]
    definition: The free tip of a sepal whose lower part is joined to its neighbours.
- code: calyx_tube
  de:
    term: Kelchröhre
    definition: Der verwachsene untere Teil des Kelchs.
  en:
    term: calyx tube
    definition: The joined lower part of the calyx.
- code: epicalyx
  de:
    term: Außenkelch
    definition: >-
      Zusätzlicher Kranz kelchartiger Blättchen direkt unter dem Kelch, etwa bei Fingerkraut und
      Malve.
  en:
    term: epicalyx
    definition: >-
      An extra ring of sepal-like leaves just outside the calyx, as in cinquefoils and mallows.
- code: corolla
  de:
    term: Krone
    forms: [Kronen]
    definition: >-
      Der innere, meist bunte Kreis der Blütenhülle: alle Kronblätter zusammen. Bei Bäumen: das
      Astwerk mit dem Laub.
  en:
    term: corolla
    forms: [corollas]
    definition: 'The inner, usually coloured ring of a flower: all its petals together.'
- code: petal
  de:
    term: Kronblatt
    forms: [Kronblätter, Kronblättern, Kronblatts]
    definition: Ein einzelnes Blatt der Krone.
  en:
    term: petal
    forms: [petals]
    definition: One of the usually coloured leaves that make up the corolla.
- code: corolla_tube
  de:
    term: Kronröhre
    forms: [Kronröhren]
    definition: Der röhrenförmig verwachsene untere Teil der Krone.
  en:
    term: corolla tube
    forms: [corolla tubes]
    definition: The lower part of a corolla whose petals are joined into a tube.
- code: corolla_lobe
  de:
    term: Kronzipfel
    forms: [Kronzipfeln, Kronzipfels]
    definition: Freies Ende eines Kronblatts in einer verwachsenen Krone.
  en:
    term: corolla lobe
    forms: [corolla lobes]
    definition: The free end of a petal in a corolla of joined petals.
- code: limb
  de:
    term: Saum
    forms: [Kronsaum]
    definition: >-
      Der ausgebreitete Teil einer verwachsenen Krone oberhalb der Röhre; allgemein auch ein schmaler
      Rand.
  en:
    term: limb
    definition: >-
      The spreading part of a joined corolla above its tube, or of a free petal above its claw.
- code: throat
  de:
    term: Schlund
    definition: Der Eingang zur Kronröhre.
  en:
    term: throat
    forms: [throats]
    definition: The entrance to the corolla tube.
- code: throat_scale
  de:
    term: Schlundschuppe
    forms: [Schlundschuppen]
    definition: Eines der Läppchen, die den Eingang der Kronröhre verengen, etwa beim Vergissmeinnicht.
  en:
    term: throat scale
    forms: [throat scales]
    definition: One of the small flaps that narrow the entrance of a corolla tube, as in forget-me-nots.
- code: claw
  de:
    term: Nagel
    forms: [genagelt, genagelte]
    definition: Der stielartig verschmälerte Grund eines Kronblatts.
  en:
    term: claw
    definition: The narrow, stalk-like base of a petal.
- code: corona
  de:
    term: Nebenkrone
    definition: Kranz oder Becher an der Innenseite der Blütenhülle, etwa die Trompete der Narzissen.
  en:
    term: corona
    forms: [coronal]
    definition: A ring or cup on the inner side of the petals, such as the trumpet of a daffodil.
- code: perianth
  de:
    term: Blütenhülle
    forms: [Perigon]
    definition: >-
      Alle Blätter, die Staub- und Fruchtblätter umgeben. Sind sie alle gleich, spricht man von
      einem Perigon.
  en:
    term: perianth
    definition: >-
      All the leaves that surround the stamens and carpels. If they all look alike, they are called
      tepals.
- code: tepal
  de:
    term: Perigonblatt
    forms: [Perigonblätter, Perigonblättern, Blütenhüllblätter]
    definition: Blatt einer Blütenhülle, die nicht in Kelch und Krone gegliedert ist, wie bei
      der Tulpe.
  en:
    term: tepal
    forms: [tepals]
    definition: A flower leaf where sepals and petals look alike, as in a tulip.
- code: receptacle
  de:
    term: Blütenboden
    forms: [Köpfchenboden, Fruchtboden]
    definition: >-
      Das verbreiterte Stielende, das die Teile der Blüte oder die Blüten eines Köpfchens trägt.
  en:
    term: receptacle
    definition: >-
      The widened end of the stalk that carries the parts of a flower, or the florets of a head.
- code: hypanthium
  de:
    term: Blütenbecher
    forms: [Achsenbecher, Blütenbechers]
    definition: >-
      Becherförmiger Blütenboden, auf dessen Rand Kelch, Krone und Staubblätter sitzen. Ein frei
      darin stehender Fruchtknoten heißt mittelständig.
  en:
    term: hypanthium
    forms: [floral cup]
    definition: >-
      A cup-shaped receptacle with the sepals, petals and stamens on its rim. If the ovary stands
      free inside it, the flower is perigynous.
- code: nectary
  de:
    term: Nektardrüse
    forms: [Nektarium, Nektarien, Nektardrüsen]
    definition: Drüse, die Zuckersaft absondert, meist in der Blüte, manchmal an Blättern.
  en:
    term: nectary
    forms: [nectaries]
    definition: A gland that gives off sugary liquid, usually in the flower but sometimes on leaves.
- code: honey_leaf
  de:
    term: Nektarblatt
    forms: [Nektarblätter, Nektarblättern, Honigblätter]
    definition: Umgewandeltes Blütenblatt, das Nektar bildet; typisch für Hahnenfußgewächse.
  en:
    term: honey leaf
    forms: [honey leaves, nectar leaves]
    definition: A modified flower leaf that makes nectar, typical of the buttercup family.
- code: nectar_guide
  de:
    term: Saftmal
    definition: Farbfleck oder Linien, die Insekten den Weg zum Nektar zeigen.
  en:
    term: nectar guide
    definition: A patch or lines of colour that show insects the way to the nectar.
- code: spur
  de:
    term: Sporn
    forms: [gespornt, Sporne, Spornen, Sporns, gespornte, gespornten, gesporntem]
    definition: Hohler, nach hinten gerichteter Fortsatz der Blüte, der meist Nektar enthält.
  en:
    term: spur
    forms: [spurred, spurs]
    definition: A hollow, backward-pointing extension of a flower, which usually holds nectar.
- code: lip
  de:
    term: Lippe
    forms: [Oberlippe, Unterlippe, Lippen, Oberlippen]
    definition: >-
      Vorgezogener Teil einer zweiseitigen Blüte. Bei Orchideen das auffälligste, meist untere
      Blütenblatt.
  en:
    term: lip
    forms: [upper lip, lower lip, lips]
    definition: >-
      A projecting part of a bilateral flower. In orchids it is the most striking, usually lowest
      petal.
- code: two_lipped
  de:
    term: zweilippig
    forms: [Lippenblüte, zweilippige, zweilippigen, zweilippigem]
    definition: Krone oder Kelch ist in einen oberen und einen unteren Teil gespalten.
  en:
    term: two-lipped
    definition: With the corolla or calyx split into an upper and a lower part.
- code: palate
  de:
    term: Gaumen
    definition: Wölbung der Unterlippe, die den Schlund verschließt, etwa beim Leinkraut.
  en:
    term: palate
    definition: A bulge of the lower lip that closes the throat, as in toadflax.
- code: pea_flower
  de:
    term: Schmetterlingsblüte
    forms: [Schmetterlingsblüten]
    definition: Blüte aus Fahne, zwei Flügeln und Schiffchen.
  en:
    term: pea flower
    forms: [pea flowers]
    definition: A flower made of a standard, two wings and a keel.
- code: standard
  de:
    term: Fahne
    forms: [Fahnen]
    definition: Das obere, meist größte Kronblatt einer Schmetterlingsblüte.
  en:
    term: standard
    forms: [standards]
    definition: The upper, usually largest petal of a pea flower.
- code: keel
  de:
    term: Schiffchen
    definition: Die beiden unteren, kahnförmig verbundenen Kronblätter einer Schmetterlingsblüte.
  en:
    term: keel
    definition: >-
      The two lowest petals of a pea flower, joined like a boat; also any sharp ridge along the
      back of an organ.
- code: wing
  de:
    term: Flügel
    forms: [Flügeln, Flügels]
    definition: >-
      Seitliches Kronblatt der Schmetterlingsblüte; auch ein flacher Saum an Frucht oder Stängel.
  en:
    term: wing
    forms: [wings]
    definition: A side petal of a pea flower; also a thin, flat rim on a fruit or stem.
- code: radial
  de:
    term: radiär
    forms: [radiärsymmetrisch, radiäre, radiären, aktinomorph]
    definition: 'Wie ein Stern gebaut: Die Blüte lässt sich auf mehrere Arten in gleiche Hälften
      teilen.'
  en:
    term: radial
    forms: [radially symmetrical, actinomorphic]
    definition: 'Built like a star: the flower can be cut into matching halves in several ways.'
- code: bilateral
  de:
    term: zweiseitig
    forms: [zygomorph, zweiseitige, monosymmetrisch, dorsiventral]
    definition: >-
      Wie ein Gesicht gebaut (zygomorph): Nur ein Schnitt teilt die Blüte in spiegelgleiche Hälften.
  en:
    term: bilateral
    forms: [zygomorphic, bilaterally symmetrical]
    definition: 'Built like a face (zygomorphic): only one cut divides the flower into mirror
      halves.'
- code: wheel_shaped
  de:
    term: radförmig
    definition: Krone mit sehr kurzer Röhre und flach ausgebreiteten Zipfeln.
  en:
    term: wheel-shaped
    definition: 'Of a corolla: with a very short tube and flat, spreading lobes.'
- code: salver_shaped
  de:
    term: stieltellerförmig
    forms: [Stielteller]
    definition: Krone mit langer, enger Röhre und flachem Saum.
  en:
    term: salver-shaped
    forms: [salver]
    definition: 'Of a corolla: with a long, narrow tube and a flat limb.'
- code: urn_shaped
  de:
    term: krugförmig
    forms: [krugförmige, krugförmiger]
    definition: Bauchig und an der Öffnung verengt, wie die Blüte der Heidelbeere.
  en:
    term: urn-shaped
    definition: Swollen, and narrowed at the mouth, like a bilberry flower.
- code: five_parted
  de:
    term: fünfzählig
    forms: [vierzählig, fünfzählige, fünfzähligen, fünfzähliger, vierzählige, vierzähligen]
    definition: >-
      Die Teile der Blüte stehen in Kreisen zu je fünf, bei vierzähligen Blüten zu je vier. Bei
      Blättern: aus fünf Teilblättern.
  en:
    term: five-parted
    forms: [four-parted]
    definition: >-
      With the parts of the flower in rings of five, or of four if four-parted. Of a leaf: divided
      into five.
- code: bisexual
  de:
    term: zwittrig
    forms: [zwittrige, zwittrigen, zwittriger]
    definition: Mit Staub- und Fruchtblättern in derselben Blüte.
  en:
    term: bisexual
    definition: With stamens and carpels in the same flower.
- code: unisexual
  de:
    term: eingeschlechtig
    forms: [eingeschlechtige, eingeschlechtigen]
    definition: Eine Blüte hat entweder nur Staubblätter oder nur Fruchtblätter.
  en:
    term: unisexual
    definition: 'Of a flower: with only stamens or only carpels.'
- code: monoecious
  de:
    term: einhäusig
    forms: [einhäusige]
    definition: Männliche und weibliche Blüten sind getrennt, sitzen aber auf derselben Pflanze.
  en:
    term: monoecious
    definition: With separate male and female flowers on the same plant.
- code: dioecious
  de:
    term: zweihäusig
    forms: [zweihäusige, zweihäusigen]
    definition: Männliche und weibliche Blüten sitzen auf verschiedenen Pflanzen.
  en:
    term: dioecious
    definition: With male and female flowers on different plants.
- code: sterile
  de:
    term: steril
    forms: [unfruchtbar, sterile, sterilen, steriler, unfruchtbare, unfruchtbaren, unfruchtbarer,
      unfruchtbarem, unfruchtbares]
    definition: Ohne funktionsfähige Blüten, Pollen, Samen oder Sporen.
  en:
    term: sterile
    definition: Without working flowers, pollen, seeds or spores.
- code: fertile
  de:
    term: fertil
    definition: Blüten, Samen oder Sporen tragend.
  en:
    term: fertile
    definition: 'Bearing flowers, seeds or spores. Of soil: rich in nutrients.'
- code: cleistogamous
  de:
    term: kleistogam
    definition: Die Blüte bleibt geschlossen und bestäubt sich selbst.
  en:
    term: cleistogamous
    definition: 'Of a flower: staying closed and pollinating itself.'
- code: heterostyly
  de:
    term: Heterostylie
    forms: [verschiedengriffelig, Verschiedengriffeligkeit]
    definition: Die Pflanzen einer Art haben verschieden lange Griffel, was die Fremdbestäubung
      fördert.
  en:
    term: heterostyly
    forms: [pin and thrum]
    definition: >-
      Plants of one species having styles of different lengths, which favours cross-pollination.
- code: pollinium
  de:
    term: Pollinium
    forms: [Pollinien, Pollenpakete]
    definition: Der zu einem Paket verklebte Pollen einer Orchidee.
  en:
    term: pollinium
    forms: [pollinia]
    definition: The pollen of an orchid, stuck together in one packet.
- code: pollination
  de:
    term: Bestäubung
    forms: [Bestäuber]
    definition: Die Übertragung von Pollen auf die Narbe, meist durch Insekten oder Wind.
  en:
    term: pollination
    forms: [pollinated, pollinator, pollinators]
    definition: The transfer of pollen to a stigma, usually by insects or wind.
