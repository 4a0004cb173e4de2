- code: annual
  de:
    term: einjährig
    forms: [einjährige, einjährigen, einjähriger, einjähriges]
    definition: Keimt, blüht und stirbt innerhalb eines Jahres.
  en:
    term: annual
    forms: [annuals]
    definition: Germinating, flowering and dying within one year.
- code: biennial
  de:
    term: zweijährig
    forms: [zweijährige, zweijährigen, zweijähriger]
    definition: Bildet im ersten Jahr Blätter, blüht im zweiten und stirbt dann.
  en:
    term: biennial
    forms: [biennials]
    definition: Making leaves in the first year, then flowering and dying in the second.
- code: perennial
  de:
    term: Staude
    forms: [ausdauernd, mehrjährig, Rhizomstauden, Waldstaude, Stauden, ausdauernde, ausdauernden,
      ausdauernder, mehrjährige, Waldstauden]
    definition: >-
      Krautige Pflanze, die mehrere Jahre lebt und immer wieder austreibt. Ausdauernd sind Stauden
      und Gehölze.
  en:
    term: perennial
    forms: [perennials]
    definition: 'Living for several years. As a noun: a non-woody plant that sprouts again each
      season.'
- code: herb
  de:
    term: Kraut
    forms: [krautig, Kräuter, Krauts, krautige, krautigen, krautiger, Kräutern]
    definition: Pflanze, deren oberirdische Teile nicht verholzen.
  en:
    term: herb
    forms: [herbaceous, herbs]
    definition: A plant whose parts above ground are not woody.
- code: shrub
  de:
    term: Strauch
    forms: [Sträucher, Strauchs, Sträuchern]
    definition: Holzpflanze, die sich vom Boden an verzweigt und keinen Hauptstamm hat.
  en:
    term: shrub
    forms: [shrubs]
    definition: A woody plant that branches from the ground and has no main trunk.
- code: dwarf_shrub
  de:
    term: Zwergstrauch
    forms: [Zwergsträucher]
    definition: Holzpflanze, die meist unter einem halben Meter hoch bleibt.
  en:
    term: dwarf shrub
    forms: [dwarf shrubs]
    definition: A woody plant that usually stays below half a metre.
- code: subshrub
  de:
    term: Halbstrauch
    forms: [Halbsträucher, Halbstrauchs]
    definition: Nur unten verholzte Pflanze, deren obere Triebe krautig bleiben.
  en:
    term: subshrub
    forms: [subshrubs]
    definition: A plant that is woody only at the base.
- code: espalier_shrub
  de:
    term: Spalierstrauch
    forms: [Spalierstrauchs]
    definition: Zwergstrauch, dessen Zweige sich flach an Boden oder Fels schmiegen.
  en:
    term: espalier shrub
    forms: [espalier, espalier shrubs]
    definition: A dwarf shrub whose branches lie flat on the ground or rock.
- code: liana
  de:
    term: Liane
    forms: [Lianen]
    definition: Kletterpflanze mit verholztem Stamm.
  en:
    term: liana
    forms: [lianas]
    definition: A climber with a woody stem.
- code: twining
  de:
    term: windend
    forms: [windende, windenden]
    definition: Mit dem ganzen Stängel schraubig um eine Stütze wachsend.
  en:
    term: twining
    forms: [twiner, twiners]
    definition: Climbing by winding the whole stem round a support.
- code: cushion
  de:
    term: Polster
    forms: [Polsterpflanze, Polstern, Polsterpflanzen]
    definition: Dichter, gewölbter Wuchs aus vielen kurzen Trieben, der vor Wind und Kälte schützt.
  en:
    term: cushion
    forms: [cushions]
    definition: A dense, domed growth of many short shoots, which protects against wind and cold.
- code: ascending
  de:
    term: aufsteigend
    forms: [aufsteigende, aufsteigenden, aufsteigendem]
    definition: Am Grund liegend und dann bogig aufgerichtet.
  en:
    term: ascending
    definition: Lying at the base, then curving upwards.
- code: prostrate
  de:
    term: niederliegend
    forms: [niederliegende, niederliegenden, niederliegender]
    definition: Flach auf dem Boden wachsend, ohne sich zu bewurzeln.
  en:
    term: prostrate
    definition: Lying flat on the ground without rooting.
- code: creeping
  de:
    term: kriechend
    forms: [Kriechtriebe, kriechende, kriechenden, kriechender, kriechendem, Kriechtrieben]
    definition: Am oder im Boden entlangwachsend und dabei Wurzeln bildend.
  en:
    term: creeping
    definition: Growing along or in the ground and rooting on the way.
- code: node
  de:
    term: Knoten
    forms: [Halmknoten]
    definition: Oft verdickte Stelle des Stängels, an der Blätter ansetzen.
  en:
    term: node
    forms: [nodes]
    definition: The often swollen point on a stem where leaves are attached.
- code: internode
  de:
    term: Stängelglied
    forms: [Internodium, Internodien, Stängelglieder]
    definition: Der Abschnitt des Stängels zwischen zwei Knoten.
  en:
    term: internode
    forms: [internodes]
    definition: The length of stem between two nodes.
- code: shoot
  de:
    term: Spross
    forms: [Sprosse, Sprossen]
    definition: Ein Stängel mit seinen Blättern.
  en:
    term: shoot
    forms: [shoots]
    definition: A stem together with its leaves.
- code: short_shoot
  de:
    term: Kurztrieb
    forms: [Kurztriebe, Kurztrieben]
    definition: Gestauchter Seitenzweig mit dicht gebüschelten Blättern oder Nadeln.
  en:
    term: short shoot
    forms: [spur shoot, short shoots]
    definition: A stubby side twig with closely bunched leaves or needles.
- code: pith
  de:
    term: Mark
    forms: [markig, markige, markigen, markiger]
    definition: Weiches, oft schwammiges Gewebe im Innern des Stängels.
  en:
    term: pith
    forms: [pithy]
    definition: The soft, often spongy tissue inside a stem.
- code: bast
  de:
    term: Bast
    definition: Der innere, lebende und oft faserige Teil der Rinde, der Zucker leitet.
  en:
    term: bast
    definition: The inner, living and often fibrous part of the bark, which carries sugars.
- code: bark
  de:
    term: Borke
    definition: Die tote äußere Schicht älterer Stämme, die aufreißt oder abblättert.
  en:
    term: bark
    definition: The outer layer of a trunk, which cracks or peels with age.
- code: vascular_bundle
  de:
    term: Leitbündel
    forms: [Leitbündeln]
    definition: Strang, der Wasser und Nährstoffe leitet; im Querschnitt als Punkt oder Band sichtbar.
  en:
    term: vascular bundle
    forms: [vascular bundles]
    definition: A strand that carries water and nutrients, seen in cross-section as a dot or band.
- code: runner
  de:
    term: Ausläufer
    forms: [Ausläufern]
    definition: Waagrechter Trieb über oder unter der Erde, der neue Pflanzen bildet.
  en:
    term: runner
    forms: [stolon, runners, stolons]
    definition: A horizontal shoot above or below ground that forms new plants.
- code: offset
  de:
    term: Tochterrosette
    forms: [Tochterrosetten]
    definition: Junge Rosette, die dicht neben der Mutterpflanze entsteht.
  en:
    term: offset
    forms: [offsets]
    definition: A young rosette that forms close beside its parent.
- code: sucker
  de:
    term: Wurzelspross
    forms: [Wurzelbrut, Wurzelsprosse, Wurzelsprossen]
    definition: Trieb, der abseits des Stamms aus einer Wurzel wächst.
  en:
    term: sucker
    forms: [suckers]
    definition: >-
      A shoot that grows from a root, away from the main stem. In parasites: the organ that taps
      the host.
- code: rhizome
  de:
    term: Rhizom
    forms: [Wurzelstock, Rhizome, Rhizomen, Wurzelstocks]
    definition: Unterirdischer, meist waagrechter Spross, der Nährstoffe speichert und überwintert.
  en:
    term: rhizome
    forms: [rootstock, rhizomatous, rhizomes, rootstocks]
    definition: An underground, usually horizontal stem that stores food and survives the winter.
- code: taproot
  de:
    term: Pfahlwurzel
    definition: Kräftige Hauptwurzel, die senkrecht in die Tiefe wächst.
  en:
    term: taproot
    definition: A strong main root that grows straight down.
- code: fibrous_roots
  de:
    term: Faserwurzeln
    definition: Viele dünne, etwa gleich starke Wurzeln ohne Hauptwurzel.
  en:
    term: fibrous roots
    definition: Many thin roots of similar size, with no main root.
- code: bulb
  de:
    term: Zwiebel
    forms: [Zwiebelpflanze, Zwiebeln, Zwiebelpflanzen]
    definition: Unterirdisches Speicherorgan aus fleischigen, ineinander liegenden Blättern.
  en:
    term: bulb
    forms: [bulbous, bulbs]
    definition: An underground storage organ made of fleshy leaves nested in one another.
- code: tuber
  de:
    term: Knolle
    forms: [knollig, Knollen, knollige]
    definition: Verdickter, durchgehend fester Teil von Spross oder Wurzel, der Nährstoffe speichert.
  en:
    term: tuber
    forms: [tuberous, tubers]
    definition: A swollen, solid part of a stem or root that stores food.
- code: corm
  de:
    term: Sprossknolle
    definition: >-
      Verdickter Sprossteil, der Nährstoffe speichert. Bei Krokus und Herbstzeitlose gleicht er
      einer Zwiebel, ist aber innen massiv.
  en:
    term: corm
    forms: [corms]
    definition: >-
      A swollen stem base that stores food, as in crocuses and meadow saffron. It looks like a
      bulb but is solid inside.
- code: bulbil
  de:
    term: Brutzwiebel
    forms: [Brutknöllchen, Brutknospen, Bulbillen, Brutzwiebeln]
    definition: Kleine Knospe, die abfällt und zu einer neuen Pflanze heranwächst.
  en:
    term: bulbil
    forms: [bulbils]
    definition: A small bud that drops off and grows into a new plant.
- code: root_nodule
  de:
    term: Wurzelknöllchen
    definition: Verdickung der Wurzel, in der Bakterien Stickstoff aus der Luft binden.
  en:
    term: root nodule
    forms: [nodule, root nodules, nodules]
    definition: A swelling on a root in which bacteria fix nitrogen from the air.
- code: geophyte
  de:
    term: Geophyt
    forms: [Frühjahrsgeophyt, Frühjahrsgeophyten]
    definition: >-
      Pflanze, die die ungünstige Jahreszeit nur unterirdisch als Zwiebel, Knolle oder Rhizom
      überdauert.
  en:
    term: geophyte
    forms: [geophytes]
    definition: A plant that spends the harsh season wholly underground as a bulb, tuber or rhizome.
- code: viviparous
  de:
    term: lebendgebärend
    forms: [vivipar, lebendgebärende]
    definition: Bildet im Blütenstand Pflänzchen oder Brutknospen statt Samen.
  en:
    term: viviparous
    definition: Forming plantlets or bulbils in the inflorescence in place of seeds.
- code: vestigial
  de:
    term: verkümmert
    forms: [verkümmerte, verkümmerten, verkümmerter]
    definition: Nur noch als funktionsloser Rest vorhanden.
  en:
    term: vestigial
    definition: Reduced to a remnant with no function.
