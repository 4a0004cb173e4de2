- code: genus
  de:
    term: Gattung
    forms: [Gattungen]
    definition: >-
      Gruppe nah verwandter Arten. Ihr Name ist das erste Wort des wissenschaftlichen Artnamens.
  en:
    term: genus
    forms: [genera]
    definition: >-
      A group of closely related species. Its name is the first word of a species' scientific
      name.
- code: epithet
  de:
    term: Epitheton
    forms: [Beiname, Beinamen, Artname, Artnamen]
    definition: >-
      Das zweite Wort des wissenschaftlichen Namens, auch Beiname genannt. Der vollständige Artname
      besteht aus Gattungsname und Epitheton.
  en:
    term: epithet
    definition: >-
      The second word of a scientific name. The full name of a species consists of the genus name
      and the epithet.
- code: subspecies
  de:
    term: Unterart
    forms: [Unterarten]
    definition: >-
      Erblich abweichende Form einer Art, meist mit eigenem Gebiet oder Standort; abgekürzt subsp.
  en:
    term: subspecies
    definition: >-
      A heritably distinct form of a species, usually with its own area or habitat; abbreviated
      subsp.
- code: aggregate
  de:
    term: Sammelart
    forms: [Artengruppe, Aggregat]
    definition: Gruppe schwer trennbarer Arten, die unter einem Namen geführt wird; abgekürzt
      aggr.
  en:
    term: aggregate
    forms: [aggregates]
    definition: A group of species that are hard to separate and go under one name; abbreviated
      aggr.
- code: microspecies
  de:
    term: Kleinart
    forms: [Kleinarten]
    definition: Eine der sehr ähnlichen Arten innerhalb einer Sammelart.
  en:
    term: microspecies
    definition: One of the very similar species within an aggregate.
- code: synonym
  de:
    term: Synonym
    definition: Anderer wissenschaftlicher Name für dieselbe Pflanze.
  en:
    term: synonym
    definition: Another scientific name for the same plant.
- code: hybrid
  de:
    term: Bastard
    forms: [Hybride, bastardieren, Bastarde, Hybriden]
    definition: Nachkomme einer Kreuzung zweier Arten.
  en:
    term: hybrid
    forms: [hybridise, hybrids, hybridises]
    definition: The offspring of a cross between two species.
- code: apomixis
  de:
    term: Apomixis
    forms: [apomiktisch]
    definition: >-
      Samenbildung ohne Befruchtung. Die Nachkommen gleichen der Mutterpflanze, wodurch viele
      Kleinarten entstehen.
  en:
    term: apomixis
    forms: [apomictic]
    definition: >-
      Setting seed without fertilisation. The offspring are copies of the parent, which gives
      rise to many microspecies.
- code: clone
  de:
    term: Klon
    forms: [Klone]
    definition: Erbgleiche Pflanzen, die ungeschlechtlich aus einer einzigen entstanden sind.
  en:
    term: clone
    forms: [clones]
    definition: Genetically identical plants that have come from one plant without sex.
- code: chromosome_set
  de:
    term: Chromosomensatz
    forms: [Chromosomen]
    definition: >-
      Alle Chromosomen, die Träger des Erbguts, in einfacher Ausführung. Viele Pflanzen besitzen
      mehr als die üblichen zwei Sätze.
  en:
    term: chromosome set
    forms: [chromosome, chromosomes]
    definition: >-
      One copy of each of the chromosomes, which carry the genes. Many plants have more than the
      usual two sets.
- code: monocot
  de:
    term: Einkeimblättrige
    forms: [Einkeimblättrigen]
    definition: >-
      Blütenpflanzen mit einem Keimblatt, meist parallelen Blattnerven und dreizähligen Blüten.
  en:
    term: monocot
    forms: [monocots]
    definition: >-
      A flowering plant with one seed leaf, usually parallel veins, and flower parts in threes.
- code: conifer
  de:
    term: Nadelgehölz
    forms: [Nadelbaum, Nadelbäume, Nadelgehölze, Nadelgehölzen]
    definition: Gehölz mit Nadeln oder Schuppenblättern, dessen Samen meist in Zapfen liegen.
  en:
    term: conifer
    forms: [conifers]
    definition: A woody plant with needles or scale leaves, whose seeds usually lie in cones.
- code: composite
  de:
    term: Korbblütler
    forms: [Korbblütlern, Korbblütlers]
    definition: Pflanze der Familie Asteraceae, deren Blüten in Köpfchen mit gemeinsamer Hülle
      stehen.
  en:
    term: composite
    forms: [composites]
    definition: A member of the Asteraceae, whose florets are packed in heads with a shared involucre.
- code: umbellifer
  de:
    term: Doldenblütler
    forms: [Doldenblütlern]
    definition: Pflanze der Familie Apiaceae, meist mit Doppeldolden. Einige sind tödlich giftig.
  en:
    term: umbellifer
    forms: [umbellifers]
    definition: A member of the Apiaceae, usually with compound umbels. Some are deadly poisonous.
- code: crucifer
  de:
    term: Kreuzblütler
    forms: [Kreuzblütlern]
    definition: Pflanze der Familie Brassicaceae, mit vier kreuzweise stehenden Kronblättern.
  en:
    term: crucifer
    forms: [crucifers]
    definition: A member of the Brassicaceae, with four petals in a cross.
- code: alkaloid
  de:
    term: Alkaloid
    forms: [Alkaloide, Alkaloiden, Alkaloids]
    definition: Stickstoffhaltiger Pflanzenstoff, der Fraßfeinde abwehrt und oft stark giftig
      ist.
  en:
    term: alkaloid
    forms: [alkaloids]
    definition: A nitrogen-containing plant substance that deters grazers and is often highly
      poisonous.
- code: pyrrolizidine_alkaloid
  de:
    term: Pyrrolizidinalkaloid
    forms: [Pyrrolizidinalkaloide, Pyrrolizidinalkaloiden]
    definition: Giftstoff von Greiskräutern und Raublattgewächsen, der die Leber schleichend schädigt.
  en:
    term: pyrrolizidine alkaloid
    forms: [pyrrolizidine, pyrrolizidine alkaloids]
    definition: A poison of ragworts and the borage family that slowly damages the liver.
- code: colchicine
  de:
    term: Colchicin
    definition: Das tödliche Zellgift der Herbstzeitlose.
  en:
    term: colchicine
    definition: The deadly cell poison of meadow saffron.
- code: glycoside
  de:
    term: Glykosid
    forms: [Herzglykosid, Glykoside, Herzglykoside]
    definition: >-
      An Zucker gebundener Pflanzenstoff. Herzglykoside stören schon in kleiner Menge den Herzschlag.
  en:
    term: glycoside
    forms: [cardiac glycoside, glycosides, cardiac glycosides]
    definition: >-
      A plant substance bound to a sugar. Cardiac glycosides upset the heartbeat even in small
      amounts.
- code: saponin
  de:
    term: Saponin
    forms: [Saponine]
    definition: Seifenartig schäumender Pflanzenstoff, der Schleimhäute reizt.
  en:
    term: saponin
    forms: [saponins]
    definition: A plant substance that foams like soap and irritates mucous membranes.
- code: coumarin
  de:
    term: Cumarin
    definition: Stoff, der welkenden Pflanzen den Geruch von frischem Heu gibt.
  en:
    term: coumarin
    definition: The substance that gives wilting plants the smell of new-mown hay.
- code: protoanemonin
  de:
    term: Protoanemonin
    definition: Scharfer, hautreizender Giftstoff frischer Hahnenfußgewächse.
  en:
    term: protoanemonin
    definition: The acrid, skin-irritating poison of fresh plants of the buttercup family.
- code: oxalic_acid
  de:
    term: Oxalsäure
    forms: [Oxalat]
    definition: >-
      Säure in Ampfer, Sauerklee und anderen Pflanzen, die in größerer Menge die Nieren schädigt.
  en:
    term: oxalic acid
    forms: [oxalate]
    definition: An acid in docks, wood-sorrel and other plants that harms the kidneys in larger
      amounts.
- code: hydrogen_cyanide
  de:
    term: Blausäure
    definition: Starkes Gift, das manche Samen und Blätter bei Verletzung freisetzen.
  en:
    term: hydrogen cyanide
    forms: [cyanide]
    definition: A strong poison that some seeds and leaves release when damaged.
- code: phototoxic
  de:
    term: phototoxisch
    forms: [fototoxisch]
    definition: Der Saft verursacht auf der Haut zusammen mit Sonnenlicht Verbrennungen.
  en:
    term: phototoxic
    definition: With sap that burns the skin when sunlight falls on it.
- code: mucilage
  de:
    term: Schleimstoff
    definition: Pflanzenstoff, der mit Wasser zu einem zähen Gel aufquillt.
  en:
    term: mucilage
    definition: A plant substance that swells into a thick gel with water.
- code: silica
  de:
    term: Kieselsäure
    definition: Glasartiger Stoff, der Gräser und Schachtelhalme hart und rau macht.
  en:
    term: silica
    definition: A glassy substance that makes grasses and horsetails hard and rough.
