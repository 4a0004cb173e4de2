- code: inflorescence
  de:
    term: Blütenstand
    forms: [Blütenstände, Blütenständen, Blütenstands]
    definition: Der ganze blütentragende Teil eines Sprosses mit seinen Stielen und Hochblättern.
  en:
    term: inflorescence
    forms: [inflorescences]
    definition: The whole flowering part of a shoot, with its stalks and bracts.
- code: raceme
  de:
    term: Traube
    forms: [traubig, Trauben, traubige, traubigen]
    definition: Gestielte Blüten entlang einer unverzweigten Achse, von unten nach oben aufblühend.
  en:
    term: raceme
    forms: [racemes]
    definition: Stalked flowers along an unbranched axis, opening from the bottom up.
- code: spike
  de:
    term: Ähre
    forms: [ährig, Ähren, ährigen, ähriger]
    definition: Ungestielte Blüten oder Ährchen entlang einer unverzweigten Achse.
  en:
    term: spike
    forms: [spikes]
    definition: Stalkless flowers or spikelets along an unbranched axis.
- code: false_spike
  de:
    term: Scheinähre
    forms: [Ährenrispe, Scheinähren, Ährenrispen]
    definition: Sieht aus wie eine Ähre, zeigt aber beim Umbiegen kurze Äste oder Quirle.
  en:
    term: false spike
    forms: [spike-like panicle]
    definition: Looks like a spike, but shows short branches or whorls when you bend it.
- code: panicle
  de:
    term: Rispe
    forms: [rispig, Rispenäste, Rispen, rispigen, Rispenästen]
    definition: Mehrfach verzweigter Blütenstand mit einer durchgehenden Hauptachse.
  en:
    term: panicle
    forms: [panicles]
    definition: A repeatedly branched inflorescence with one main axis.
- code: corymb
  de:
    term: Schirmrispe
    forms: [Doldenrispe, Schirmtraube, Doldentraube, Ebenstrauß, Schirmrispen, Doldenrispen, Doldentrauben]
    definition: >-
      Flacher Blütenstand, dessen Äste in verschiedener Höhe entspringen, aber gleich hoch enden.
      Bei der Schirmtraube sind sie unverzweigt, bei der Schirmrispe verzweigt.
  en:
    term: corymb
    forms: [corymbs]
    definition: >-
      A flat-topped inflorescence whose branches, simple or branched again, start at different
      heights but end level.
- code: umbel
  de:
    term: Dolde
    forms: [doldig, Dolden, doldigen]
    definition: Alle Blütenstiele entspringen an einem Punkt, wie die Speichen eines Schirms.
  en:
    term: umbel
    forms: [umbels]
    definition: An inflorescence whose stalks all start from one point, like the ribs of an umbrella.
- code: compound_umbel
  de:
    term: Doppeldolde
    forms: [Doppeldolden]
    definition: Dolde, deren Strahlen je ein Döldchen tragen.
  en:
    term: compound umbel
    forms: [compound umbels]
    definition: An umbel in which each ray carries a smaller umbel.
- code: umbellule
  de:
    term: Döldchen
    definition: Eine der kleinen Teildolden einer Doppeldolde.
  en:
    term: umbellule
    forms: [partial umbel, umbellet, partial umbels]
    definition: One of the small umbels that make up a compound umbel.
- code: ray
  de:
    term: Strahl
    forms: [Strahlen, Strahls]
    definition: Hauptast einer Dolde; bei Korbblütlern auch eine Zungenblüte am Rand des Köpfchens.
  en:
    term: ray
    forms: [rays]
    definition: A main branch of an umbel; in composites, a strap-shaped floret at the edge of
      the head.
- code: cyme
  de:
    term: Trugdolde
    forms: [Scheindolde, Zyme, Trugdolden]
    definition: >-
      Blütenstand, dessen Achse mit einer Blüte endet und von Seitenästen überragt wird; die Mitte
      blüht zuerst.
  en:
    term: cyme
    forms: [cymes]
    definition: >-
      An inflorescence whose axis ends in a flower and is overtopped by side branches; the centre
      opens first.
- code: dichasium
  de:
    term: Dichasium
    forms: [Dichasien]
    definition: Trugdolde, die sich unter jeder Blüte in zwei Äste gabelt; typisch für Nelkengewächse.
  en:
    term: dichasium
    forms: [forked cyme, forked cymes]
    definition: A cyme that forks in two below each flower, typical of the pink family.
- code: coiled_cyme
  de:
    term: Wickel
    forms: [Wickeln]
    definition: Anfangs schneckenartig eingerollter Blütenstand, der sich beim Aufblühen streckt.
  en:
    term: coiled cyme
    forms: [coiled cymes]
    definition: An inflorescence that is rolled up at first and straightens as its flowers open.
- code: anthela
  de:
    term: Spirre
    forms: [Spirren]
    definition: Rispe, deren untere Äste die oberen überragen; typisch für Binsen.
  en:
    term: anthela
    definition: A panicle whose lower branches overtop the upper ones, typical of rushes.
- code: false_whorl
  de:
    term: Scheinquirl
    forms: [Scheinquirle, Scheinquirlen]
    definition: Zwei gegenüberstehende Blütenbüschel, die wie ein Ring um den Stängel wirken.
  en:
    term: false whorl
    forms: [false whorls]
    definition: Two opposite clusters of flowers that look like a ring around the stem.
- code: flower_head
  de:
    term: Köpfchen
    forms: [Körbchen, Blütenkopf, Blütenköpfe, Körbchens, Blütenköpfen]
    definition: >-
      Viele kleine, ungestielte Blüten dicht beisammen. Ein Körbchen hat dazu einen verbreiterten
      Boden und eine Hülle und wirkt wie eine einzige Blüte.
  en:
    term: flower head
    forms: [capitulum, flowerhead]
    definition: >-
      Many small, stalkless flowers packed together. With a widened base and an involucre, as
      in composites, it looks like a single flower.
- code: cluster
  de:
    term: Knäuel
    forms: [geknäuelt, Blütenknäuel, Knäueln, geknäuelte, Blütenknäueln]
    definition: Dichte, unregelmäßige Gruppe kleiner Blüten oder Ährchen.
  en:
    term: cluster
    forms: [clusters]
    definition: >-
      A group of flowers or spikelets close together; in the strict sense a dense, irregular one.
- code: catkin
  de:
    term: Kätzchen
    definition: >-
      Dichter, oft hängender Blütenstand aus unscheinbaren, eingeschlechtigen Blüten, der meist
      als Ganzes abfällt.
  en:
    term: catkin
    forms: [catkins]
    definition: >-
      A dense, often hanging inflorescence of tiny unisexual flowers, which usually falls in one
      piece.
- code: spadix
  de:
    term: Kolben
    definition: Ähre mit dicker, fleischiger Achse.
  en:
    term: spadix
    definition: A spike with a thick, fleshy axis.
- code: spathe
  de:
    term: Spatha
    definition: Großes Hochblatt, das einen Blütenstand einhüllt, etwa beim Aronstab.
  en:
    term: spathe
    forms: [spathes]
    definition: A large bract wrapped round an inflorescence, as in lords-and-ladies.
- code: cyathium
  de:
    term: Cyathium
    forms: [Cyathien]
    definition: Becherförmiger Blütenstand der Wolfsmilch, der wie eine einzelne Blüte aussieht.
  en:
    term: cyathium
    forms: [cyathia]
    definition: The cup-shaped inflorescence of spurges, which looks like a single flower.
- code: floret
  de:
    term: Einzelblüte
    forms: [Einzelblüten]
    definition: Eine der kleinen Blüten in einem Köpfchen oder Ährchen.
  en:
    term: floret
    forms: [florets]
    definition: One of the small flowers in a head or spikelet.
- code: ray_floret
  de:
    term: Zungenblüte
    forms: [Zungenblüten]
    definition: Korbblütler-Blüte, deren Krone zu einer flachen Zunge ausgezogen ist.
  en:
    term: ray floret
    forms: [strap-shaped floret]
    definition: A floret of a composite whose corolla is drawn out into a flat strap.
- code: disc_floret
  de:
    term: Röhrenblüte
    forms: [Scheibenblüten, Röhrenblüten]
    definition: Korbblütler-Blüte mit röhrenförmiger, meist fünfzipfliger Krone.
  en:
    term: disc floret
    forms: [tubular floret, disc florets, tubular florets]
    definition: A floret of a composite with a tubular, usually five-toothed corolla.
- code: disc
  de:
    term: Scheibe
    forms: [Scheiben]
    definition: Die aus Röhrenblüten bestehende Mitte eines Köpfchens.
  en:
    term: disc
    forms: [discs]
    definition: The centre of a composite head, made of tubular florets.
- code: receptacle_scale
  de:
    term: Spreublatt
    forms: [Spreublätter, Spreublättern]
    definition: Schüppchen zwischen den Blüten eines Köpfchens; sichtbar, wenn man es aufbricht.
  en:
    term: receptacle scale
    forms: [chaff, receptacle scales]
    definition: A small scale between the florets of a head, seen when you break it open.
- code: involucre
  de:
    term: Hülle
    definition: Kranz von Hochblättern unter einem Köpfchen oder einer Dolde.
  en:
    term: involucre
    forms: [involucres]
    definition: A collar of bracts beneath a flower head or an umbel.
- code: involucral_bract
  de:
    term: Hüllblatt
    forms: [Hüllblätter, Hüllblättern]
    definition: >-
      Einzelnes Blatt der Hülle unter einem Köpfchen oder einer Dolde. Bei Seggen, Binsen und
      Aronstab: das Hochblatt am Grund einer Ähre oder des Blütenstands.
  en:
    term: involucral bract
    forms: [phyllary, phyllaries, involucral bracts]
    definition: One of the bracts of the involucre beneath a head or an umbel.
- code: outer_involucre
  de:
    term: Außenhülle
    forms: [Außenhüllblätter]
    definition: Wenige kurze Blättchen am Grund der eigentlichen Hülle eines Köpfchens.
  en:
    term: outer involucre
    forms: [outer bracts]
    definition: A few short bracts at the base of the main involucre of a head.
- code: bract
  de:
    term: Hochblatt
    forms: [Hochblätter, Hochblättern]
    definition: >-
      Blatt im Blütenstand, das kleiner, einfacher oder anders gefärbt ist als die Laubblätter.
  en:
    term: bract
    forms: [bracts]
    definition: >-
      A leaf in an inflorescence that is smaller, simpler or of another colour than ordinary leaves.
- code: subtending_bract
  de:
    term: Tragblatt
    forms: [Tragblätter, Tragblättern, Tragblatts]
    definition: Blatt, aus dessen Achsel eine Blüte oder ein Seitenast entspringt.
  en:
    term: subtending bract
    definition: The leaf from whose axil a flower or side branch arises.
- code: bracteole
  de:
    term: Vorblatt
    forms: [Vorblätter, Vorblättern]
    definition: Kleines Blatt am Stiel einer einzelnen Blüte.
  en:
    term: bracteole
    forms: [bracteoles]
    definition: >-
      A small bract on the stalk of a single flower or, in umbellifers, beneath a partial umbel.
- code: involucel
  de:
    term: Hüllchen
    forms: [Hüllchenblätter, Hüllchenblättern]
    definition: Die Blättchen am Grund eines Döldchens.
  en:
    term: involucel
    definition: The ring of bracteoles at the base of a partial umbel.
- code: scape
  de:
    term: Schaft
    forms: [Schäfte, Schäften]
    definition: Blattloser Stängel, der direkt aus der Rosette oder Zwiebel kommt und die Blüten
      trägt.
  en:
    term: scape
    forms: [scapes]
    definition: A leafless flowering stem that rises straight from a rosette or bulb.
- code: pedicel
  de:
    term: Blütenstiel
    forms: [Blütenstiele, Blütenstielen, Blütenstiels]
    definition: Der Stiel einer einzelnen Blüte.
  en:
    term: pedicel
    forms: [flower stalk, pedicels, flower stalks]
    definition: The stalk of a single flower.
- code: terminal
  de:
    term: endständig
    forms: [endständige, endständigen, endständiger, endständigem, endständiges]
    definition: An der Spitze eines Stängels, Zweigs oder Blatts stehend.
  en:
    term: terminal
    definition: At the tip of a stem, twig or leaf.
- code: axillary
  de:
    term: blattachselständig
    forms: [achselständig, blattachselständigen, achselständige, achselständigen]
    definition: Im Winkel zwischen Blatt und Stängel entspringend.
  en:
    term: axillary
    definition: Arising in the angle between a leaf and the stem.
- code: one_sided
  de:
    term: einseitswendig
    forms: [einseitswendige, einseitswendigen, einseitswendiger]
    definition: Alle Blüten oder Äste weisen nach derselben Seite.
  en:
    term: one-sided
    definition: With all flowers or branches turned the same way.
- code: nodding
  de:
    term: nickend
    forms: [nickende, nickenden]
    definition: An einem gebogenen Stiel nach unten geneigt.
  en:
    term: nodding
    definition: Tilted downwards on a curved stalk.
