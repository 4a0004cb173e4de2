- code: hemiparasite
  de:
    term: Halbschmarotzer
    definition: >-
      Grüne Pflanze, die anderen Pflanzen Wasser und Mineralstoffe entzieht, aber selbst Fotosynthese
      betreibt.
  en:
    term: hemiparasite
    forms: [hemiparasitic, hemiparasites]
    definition: A green plant that takes water and minerals from others but does its own photosynthesis.
- code: parasite
  de:
    term: Schmarotzer
    forms: [Vollschmarotzer, Parasit]
    definition: Pflanze, die auf Kosten eines Wirts lebt. Ein Vollschmarotzer hat kein Blattgrün.
  en:
    term: parasite
    forms: [parasitic, parasites]
    definition: A plant that lives at the expense of a host; a full parasite has no chlorophyll.
- code: mycorrhiza
  de:
    term: Mykorrhiza
    forms: [Wurzelpilz, Wurzelpilze, Wurzelpilzen]
    definition: >-
      Lebensgemeinschaft von Wurzeln und Pilzen, die Zucker gegen Wasser und Mineralstoffe tauschen.
  en:
    term: mycorrhiza
    forms: [mycorrhizal]
    definition: A partnership of roots and fungi, which trade sugar for water and minerals.
- code: chlorophyll
  de:
    term: Blattgrün
    forms: [Chlorophyll]
    definition: Der grüne Farbstoff, mit dem Pflanzen Licht einfangen.
  en:
    term: chlorophyll
    definition: The green pigment with which plants capture light.
- code: photosynthesis
  de:
    term: Fotosynthese
    definition: Der Aufbau von Zucker aus Wasser und Kohlendioxid mit Hilfe von Licht.
  en:
    term: photosynthesis
    forms: [photosynthesise]
    definition: The making of sugar from water and carbon dioxide by means of light.
- code: neophyte
  de:
    term: Neophyt
    forms: [Neophyten]
    definition: Pflanze, die erst nach 1492 durch den Menschen ins Gebiet kam.
  en:
    term: neophyte
    definition: A plant that people brought to the region after 1492.
- code: archaeophyte
  de:
    term: Archäophyt
    definition: Pflanze, die vor 1492 mit dem Menschen ins Gebiet kam, oft mit dem Ackerbau.
  en:
    term: archaeophyte
    definition: A plant that came to the region with people before 1492, often with farming.
- code: naturalised
  de:
    term: eingebürgert
    forms: [verwildert, verwilderte, verwilderten]
    definition: >-
      Ursprünglich fremd oder angepflanzt, nun aber dauerhaft wild wachsend. Verwildert heißt
      nur: aus der Kultur entwichen.
  en:
    term: naturalised
    definition: Foreign or planted at first, but now permanently established in the wild.
- code: invasive
  de:
    term: invasiv
    forms: [invasive, invasiven]
    definition: Gebietsfremd und so ausbreitungsstark, dass heimische Arten verdrängt werden.
  en:
    term: invasive
    definition: Not native, and spreading so strongly that it displaces native species.
- code: endemic
  de:
    term: endemisch
    forms: [Endemit]
    definition: Nur in einem begrenzten Gebiet heimisch.
  en:
    term: endemic
    definition: Native only to one limited area.
- code: relict
  de:
    term: Relikt
    forms: [Relikte, Eiszeitrelikt, Eiszeitrelikte]
    definition: Art, die sich aus einer früheren Klimazeit an wenigen geeigneten Orten halten
      konnte.
  en:
    term: relict
    forms: [relic, relicts, relics]
    definition: A species that has survived from an earlier climate in a few suitable places.
- code: vicariance
  de:
    term: Vikarianz
    forms: [vikariierend]
    definition: >-
      Nah verwandte Arten vertreten einander in verschiedenen Gebieten oder auf verschiedenem
      Gestein.
  en:
    term: vicariance
    forms: [vicariant]
    definition: Closely related species replacing each other in different regions or on different
      rock.
- code: pioneer
  de:
    term: Pionier
    forms: [Pionierpflanze, Pioniere, Pionieren]
    definition: Pflanze, die offenen Boden als eine der ersten besiedelt.
  en:
    term: pioneer
    forms: [pioneers]
    definition: A plant that is among the first to colonise bare ground.
- code: indicator
  de:
    term: Zeigerpflanze
    forms: [Kalkzeiger, Säurezeiger, Stickstoffzeiger, Magerkeitszeiger]
    definition: >-
      Art, deren Vorkommen eine Eigenschaft des Bodens verrät, etwa Kalk, Säure oder Nährstoffreichtum.
  en:
    term: indicator
    forms: [indicators]
    definition: >-
      A species whose presence reveals a property of the soil, such as lime, acidity or richness.
- code: character_species
  de:
    term: Kennart
    forms: [Charakterart]
    definition: Art, die fast nur in einer bestimmten Pflanzengesellschaft wächst und sie kennzeichnet.
  en:
    term: character species
    definition: A species that grows almost only in one plant community and so marks it.
- code: colline
  de:
    term: kollin
    forms: [Hügelstufe]
    definition: Die tiefste Höhenstufe, mit Eichen und Weinbau, bis etwa 600 bis 800 Meter.
  en:
    term: colline
    definition: The lowest altitude belt, with oaks and vineyards, up to about 600 to 800 metres.
- code: montane
  de:
    term: montan
    forms: [Bergstufe, montaner]
    definition: Die Höhenstufe der Buchen- und Tannenwälder, bis etwa 1200 bis 1500 Meter.
  en:
    term: montane
    definition: The altitude belt of beech and fir woods, up to about 1,200 to 1,500 metres.
- code: subalpine
  de:
    term: subalpin
    forms: [subalpinen]
    definition: Die Höhenstufe der Fichten-, Lärchen- und Arvenwälder bis zur Waldgrenze.
  en:
    term: subalpine
    definition: The altitude belt of spruce, larch and Arolla pine, up to the treeline.
- code: alpine
  de:
    term: alpin
    forms: [alpine, alpinen, alpiner, alpinem]
    definition: Die Höhenstufe der Rasen und Schutthalden oberhalb der Waldgrenze.
  en:
    term: alpine
    forms: [alpines]
    definition: >-
      Of the belt of grassland and scree above the treeline. With a capital letter: of the Alps.
- code: treeline
  de:
    term: Waldgrenze
    definition: Die Höhe, über der kein geschlossener Wald mehr wächst.
  en:
    term: treeline
    definition: The altitude above which closed forest no longer grows.
- code: calcareous
  de:
    term: kalkreich
    forms: [Kalkböden, kalkhaltig, kalkreiche, kalkreichen, kalkreicher, kalkreichem, kalkreiches,
      kalkhaltigen]
    definition: Reich an Kalk und deshalb nicht sauer.
  en:
    term: calcareous
    forms: [limy]
    definition: Rich in lime, and therefore not acidic.
- code: siliceous
  de:
    term: Silikat
    forms: [Silikatschutt, Silikatgestein]
    definition: Kalkfreies Gestein wie Granit oder Gneis, das saure Böden bildet.
  en:
    term: siliceous
    forms: [silicate]
    definition: Of lime-free rock such as granite or gneiss, which gives acidic soils.
- code: raw_humus
  de:
    term: Rohhumus
    definition: Saure Schicht aus kaum zersetzten Nadeln und Blättern.
  en:
    term: raw humus
    definition: An acidic layer of barely rotted needles and leaves.
- code: mull
  de:
    term: Mull
    definition: Lockerer, nährstoffreicher Humus, den Regenwürmer mit dem Boden vermischt haben.
  en:
    term: mull
    definition: Crumbly, rich humus that earthworms have mixed into the soil.
- code: loam
  de:
    term: Lehm
    forms: [Lehmböden, lehmig, lehmige, lehmigen]
    definition: Boden aus Sand, Schluff und Ton, der Wasser und Nährstoffe gut hält.
  en:
    term: loam
    forms: [loamy, loams]
    definition: A soil of sand, silt and clay that holds water and nutrients well.
- code: marl
  de:
    term: Mergel
    definition: Weiches Gestein aus Kalk und Ton.
  en:
    term: marl
    definition: A soft rock of lime and clay.
- code: tufa
  de:
    term: Kalktuff
    forms: [Tuff]
    definition: Poröser Kalk, der sich an Quellen absetzt.
  en:
    term: tufa
    definition: Porous limestone laid down by springs.
- code: intermittently_damp
  de:
    term: wechselfeucht
    forms: [wechseltrocken, wechselfeuchte, wechselfeuchten, wechselfeuchter, wechseltrockene,
      wechseltrockenen]
    definition: Der Boden ist zeitweise nass und trocknet dazwischen stark aus.
  en:
    term: intermittently damp
    definition: 'Of soil: wet at times, and drying out markedly in between.'
- code: ruderal
  de:
    term: ruderal
    forms: [Ruderalstellen, Ruderalflur, Ruderalfluren]
    definition: Auf gestörten, ungenutzten Flächen wie Schuttplätzen und Wegrändern wachsend.
  en:
    term: ruderal
    definition: Growing on disturbed, unused ground such as rubble and waysides.
- code: unimproved_grassland
  de:
    term: Magerrasen
    forms: [Magerweiden, Magerwiesen, Kalkmagerrasen]
    definition: Ungedüngtes, niedriges und meist artenreiches Grasland.
  en:
    term: unimproved grassland
    forms: [unimproved]
    definition: Unfertilised grassland, low-growing and usually rich in species.
- code: dry_grassland
  de:
    term: Trockenrasen
    forms: [Halbtrockenrasen]
    definition: >-
      Lückiges, mageres Grasland auf trockenen, sonnigen Böden. Halbtrockenrasen sind dichter
      und weniger trocken.
  en:
    term: dry grassland
    definition: >-
      Open, nutrient-poor grassland on dry, sunny ground. Semi-dry grassland is denser and less
      arid.
- code: rich_meadow
  de:
    term: Fettwiese
    forms: [Fettweiden, Fettwiesen]
    definition: Gedüngtes, hochwüchsiges und mehrmals im Jahr genutztes Grasland.
  en:
    term: rich meadow
    definition: Fertilised, tall grassland that is cut or grazed several times a year.
- code: litter_meadow
  de:
    term: Streuwiese
    forms: [Streuwiesen]
    definition: Nasse, ungedüngte Wiese, die einmal im Herbst für Stallstreu gemäht wird.
  en:
    term: litter meadow
    forms: [litter meadows]
    definition: A wet, unfertilised meadow, cut once in autumn for animal bedding.
- code: mat_grass_sward
  de:
    term: Borstgrasrasen
    forms: [Borstgrasweiden]
    definition: Magere, vom Borstgras beherrschte Weide auf saurem Boden.
  en:
    term: mat-grass sward
    forms: [mat-grass swards]
    definition: Poor pasture on acidic soil, dominated by mat-grass.
- code: blue_moor_grass_slope
  de:
    term: Blaugrashalde
    forms: [Blaugrashalden]
    definition: Treppiger, blumenreicher Rasen an steilen, sonnigen Kalkhängen der Alpen.
  en:
    term: blue moor-grass slope
    forms: [blue moor-grass slopes]
    definition: Stepped, flower-rich turf on steep, sunny limestone slopes in the Alps.
- code: curved_sedge_turf
  de:
    term: Krummseggenrasen
    definition: Kurzer, bräunlicher Rasen auf saurem Boden hoch über der Waldgrenze.
  en:
    term: curved sedge turf
    definition: Short, brownish turf on acidic soil high above the treeline.
- code: sward
  de:
    term: Grasnarbe
    definition: Die geschlossene Decke aus Gräsern und Kräutern einer Wiese oder Weide.
  en:
    term: sward
    forms: [turf, swards]
    definition: The closed cover of grasses and herbs in a meadow or pasture.
- code: heath
  de:
    term: Heide
    forms: [Zwergstrauchheide, Heiden, Zwergstrauchheiden]
    definition: Von Zwergsträuchern beherrschte Vegetation auf mageren, meist sauren Böden.
  en:
    term: heath
    forms: [heaths]
    definition: Vegetation of dwarf shrubs on poor, usually acidic soil.
- code: tall_herbs
  de:
    term: Hochstaudenflur
    forms: [Hochstaude, Hochstaudenfluren, Hochstauden]
    definition: Üppiger Bestand hoher, großblättriger Kräuter auf feuchtem, nährstoffreichem Boden.
  en:
    term: tall herbs
    forms: [tall-herb]
    definition: A lush stand of tall, large-leaved plants on damp, rich soil.
- code: snowbed
  de:
    term: Schneetälchen
    definition: Mulde im Hochgebirge, die nur wenige Wochen im Jahr schneefrei ist.
  en:
    term: snowbed
    forms: [snowbeds]
    definition: A hollow in the high mountains that is free of snow for only a few weeks a year.
- code: scree
  de:
    term: Schutthalde
    forms: [Kalkschutt, Geröll, Schutthalden]
    definition: Hang aus losen, oft rutschenden Gesteinstrümmern.
  en:
    term: scree
    forms: [screes]
    definition: A slope of loose, often sliding rock fragments.
- code: moraine
  de:
    term: Moräne
    forms: [Moränen]
    definition: Von einem Gletscher abgelagerter Schutt.
  en:
    term: moraine
    forms: [moraines]
    definition: Rock debris left behind by a glacier.
- code: fen
  de:
    term: Flachmoor
    forms: [Niedermoor, Flachmoore, Flachmooren]
    definition: Moor, das vom Grundwasser gespeist wird.
  en:
    term: fen
    forms: [fens]
    definition: A peaty wetland fed by groundwater.
- code: bog
  de:
    term: Hochmoor
    forms: [Hochmoore]
    definition: Saures, sehr nährstoffarmes Moor aus Torfmoosen, das nur vom Regen lebt.
  en:
    term: bog
    forms: [raised bog, bogs, raised bogs]
    definition: An acidic, very nutrient-poor wetland of peat mosses, fed only by rain.
- code: spring_flush
  de:
    term: Quellflur
    forms: [Quellfluren]
    definition: Moosreiche, ständig von Quellwasser überrieselte Stelle.
  en:
    term: spring flush
    forms: [seepage, seepages]
    definition: A mossy place over which spring water trickles all the time.
- code: floodplain_forest
  de:
    term: Auwald
    forms: [Auwälder, Auwäldern, Aue, Auen]
    definition: Wald an Flüssen und Bächen, der zeitweise überschwemmt wird.
  en:
    term: floodplain forest
    forms: [floodplain, floodplain forests, floodplains]
    definition: Woodland beside rivers and streams that is flooded from time to time.
- code: carr
  de:
    term: Bruchwald
    forms: [Bruchwälder, Bruchwäldern]
    definition: Wald auf dauernd nassem, torfigem Boden, meist aus Erlen.
  en:
    term: carr
    definition: Woodland on permanently wet, peaty soil, usually of alder.
- code: clearing
  de:
    term: Waldschlag
    forms: [Schläge, Schlägen]
    definition: Fläche im Wald, auf der nach dem Fällen viel Licht den Boden erreicht.
  en:
    term: clearing
    forms: [clearings]
    definition: An area in a wood where felling lets much light reach the ground.
- code: fallow
  de:
    term: Brache
    forms: [Brachen]
    definition: Acker oder anderes Land, das eine Zeit lang nicht genutzt wird.
  en:
    term: fallow
    forms: [fallows]
    definition: Arable or other land left unused for a time.
