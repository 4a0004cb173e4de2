- code: culm
  de:
    term: Halm
    forms: [Halme, Halmen, Halms]
    definition: Der Stängel von Gräsern, Seggen und Binsen.
  en:
    term: culm
    forms: [culms]
    definition: The stem of a grass, sedge or rush.
- code: spikelet
  de:
    term: Ährchen
    forms: [Ährchens]
    definition: >-
      Kleinste Einheit im Blütenstand der Gräser und Sauergräser, aus einer oder mehreren Blüten
      mit ihren Spelzen.
  en:
    term: spikelet
    forms: [spikelets]
    definition: 'The basic unit of a grass or sedge inflorescence: one or more florets with their
      scales.'
- code: glume
  de:
    term: Hüllspelze
    forms: [Spelze, Hüllspelzen, Spelzen]
    definition: >-
      Eine der beiden untersten, blütenlosen Schuppen (Spelzen) eines Grasährchens. Bei Sauergräsern
      heißt das Tragblatt jeder Blüte Spelze.
  en:
    term: glume
    forms: [glumes]
    definition: >-
      One of the two empty scales at the base of a grass spikelet; in sedges, the scale beneath
      each flower.
- code: lemma
  de:
    term: Deckspelze
    forms: [Deckspelzen]
    definition: Die äußere der beiden Spelzen um eine Grasblüte; sie trägt oft die Granne.
  en:
    term: lemma
    forms: [lemmas]
    definition: The outer of the two scales around a grass floret, which often carries the awn.
- code: palea
  de:
    term: Vorspelze
    forms: [Vorspelzen]
    definition: Die innere, meist zarte der beiden Spelzen um eine Grasblüte.
  en:
    term: palea
    forms: [paleas]
    definition: The inner, usually delicate one of the two scales around a grass floret.
- code: awn
  de:
    term: Granne
    forms: [begrannt, grannenlos, unbegrannt, Grannen, begrannte, begrannten, begrannter, grannenlose,
      grannenlosen, unbegrannte, unbegrannten]
    definition: Steife Borste an der Spitze oder auf dem Rücken einer Spelze oder Frucht.
  en:
    term: awn
    forms: [awned, awnless, awns]
    definition: A stiff bristle on the tip or back of a grass scale or a fruit.
- code: kneed
  de:
    term: gekniet
    forms: [knickig, gekniete, geknieten, geknieter]
    definition: Wie ein Knie abgewinkelt.
  en:
    term: kneed
    forms: [geniculate]
    definition: Bent sharply, like a knee.
- code: ligule
  de:
    term: Blatthäutchen
    forms: [Ligula, Blatthäutchens]
    definition: Häutchen oder Haarkranz innen am Übergang von der Blattscheide zur Spreite der
      Gräser.
  en:
    term: ligule
    definition: >-
      The small flap or fringe of hairs on the inside of a grass leaf, where sheath meets blade.
- code: boat_shaped_tip
  de:
    term: Kahnspitze
    forms: [Kapuzenspitze]
    definition: Wie ein Bootsbug zusammengezogene Blattspitze, typisch für Rispengräser.
  en:
    term: boat-shaped tip
    forms: [hooded tip]
    definition: A leaf tip drawn together like the bow of a boat, typical of meadow-grasses.
- code: double_groove
  de:
    term: Doppelrille
    forms: [Skispur]
    definition: Zwei helle Linien beiderseits des Mittelnervs, gegen das Licht gut zu sehen.
  en:
    term: double groove
    forms: [tramlines]
    definition: Two pale lines on either side of the midrib, best seen against the light.
- code: grain
  de:
    term: Karyopse
    forms: [Korn]
    definition: Die einsamige Frucht der Gräser, bei der Fruchtwand und Same verwachsen sind.
  en:
    term: grain
    forms: [caryopsis, grains]
    definition: The one-seeded fruit of grasses, in which fruit wall and seed are fused.
- code: utricle
  de:
    term: Schlauch
    forms: [Schläuche, Schläuchen, Fruchtschlauch, Schlauchs]
    definition: Flaschenförmige Hülle um die Frucht der Seggen.
  en:
    term: utricle
    forms: [utricles]
    definition: The flask-shaped sac around the fruit of a true sedge.
- code: tussock
  de:
    term: Horst
    forms: [horstig, Horstgras, Horstgräser, Horste, Horsten]
    definition: Dichtes Büschel aus vielen Trieben, ohne längere Ausläufer.
  en:
    term: tussock
    forms: [tufted, tuft, tussocks, tufts]
    definition: >-
      A dense clump of many shoots, without long runners. A tuft can also be any small bunch of
      hairs, leaves or flowers.
- code: fibrous_tuft
  de:
    term: Faserschopf
    forms: [Fasernetz]
    definition: Faserige Reste alter Blätter am Grund des Stängels.
  en:
    term: fibrous tuft
    definition: The stringy remains of old leaves at the base of a stem.
- code: frond
  de:
    term: Wedel
    forms: [Sporenwedel, Wedeln, Wedels]
    definition: Das Blatt eines Farns.
  en:
    term: frond
    forms: [fronds]
    definition: The leaf of a fern.
- code: spore
  de:
    term: Spore
    forms: [Sporen]
    definition: >-
      Staubfeine einzelne Zelle, mit der sich Farne, Schachtelhalme und Bärlappe statt mit Samen
      vermehren.
  en:
    term: spore
    forms: [spores]
    definition: >-
      A dust-fine single cell by which ferns, horsetails and clubmosses reproduce in place of
      seeds.
- code: megaspore_and_microspore
  de:
    term: Großspore und Kleinspore
    forms: [Großsporen, Kleinsporen, Megasporen, Mikrosporen]
    definition: >-
      Zweierlei Sporen beim Moosfarn: Aus den großen entstehen weibliche, aus den kleinen männliche
      Vorkeime.
  en:
    term: megaspore and microspore
    forms: [megaspore, microspore, megaspores, microspores]
    definition: >-
      The two kinds of spore in lesser clubmosses: large ones give female prothalli, small ones
      male.
- code: sporangium
  de:
    term: Sporangium
    forms: [Sporangien, Sporenkapseln]
    definition: Winziger Behälter, in dem die Sporen reifen.
  en:
    term: sporangium
    forms: [sporangia]
    definition: A tiny case in which spores ripen.
- code: sorus
  de:
    term: Sorus
    forms: [Sori, Sporenhäufchen]
    definition: Häufchen von Sporangien auf der Unterseite eines Farnwedels.
  en:
    term: sorus
    forms: [sori]
    definition: A cluster of spore cases on the underside of a fern frond.
- code: indusium
  de:
    term: Schleier
    forms: [Indusium, Schleiern]
    definition: >-
      Bei Farnen das Häutchen, das den jungen Sorus bedeckt. Seine Form kennzeichnet oft die Gattung.
  en:
    term: indusium
    forms: [indusia]
    definition: In ferns, the thin flap over a young sorus. Its shape often marks the genus.
- code: stalk_scale
  de:
    term: Spreuschuppe
    forms: [Spreuschuppen]
    definition: Braune, trockene Schuppe an Stiel und Spindel eines Farnwedels.
  en:
    term: stalk scale
    definition: A dry, brown scale on the stalk and rachis of a fern frond.
- code: spore_cone
  de:
    term: Sporenähre
    forms: [Sporenähren]
    definition: Zapfenartiger Sporangienstand an der Spitze von Schachtelhalmen und Bärlappen.
  en:
    term: spore cone
    forms: [strobilus]
    definition: The cone of spore cases at the tip of a horsetail or clubmoss.
- code: prothallus
  de:
    term: Vorkeim
    forms: [Prothallium, Vorkeime]
    definition: Winziges Pflänzchen, das aus einer Spore keimt und die Geschlechtszellen bildet.
  en:
    term: prothallus
    forms: [prothalli]
    definition: The tiny plant that grows from a spore and makes the sex cells.
