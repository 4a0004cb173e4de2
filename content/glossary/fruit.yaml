- code: achene
  de:
    term: Achäne
    definition: >-
      Kleine, einsamige Nussfrucht aus einem unterständigen Fruchtknoten, wie bei den Korbblütlern.
  en:
    term: achene
    forms: [achenes]
    definition: >-
      A small, dry, one-seeded fruit that does not open, as in composites and buttercups. German
      floras keep the word for fruits from an inferior ovary.
- code: nut
  de:
    term: Nuss
    forms: [Nüsschen, Nüsse]
    definition: Trockene, meist einsamige Frucht mit harter Wand, die sich nicht öffnet.
  en:
    term: nut
    forms: [nutlet, nuts, nutlets]
    definition: A dry, usually one-seeded fruit with a hard wall that does not open.
- code: four_nutlets
  de:
    term: Klause
    forms: [Klausenfrucht, Klausen]
    definition: >-
      Eine der vier Teilfrüchte, in die die Frucht der Lippenblütler und Raublattgewächse zerfällt.
  en:
    term: four nutlets
    definition: The four one-seeded parts into which the fruit splits in the mint and borage families.
- code: schizocarp
  de:
    term: Spaltfrucht
    forms: [Spaltfrüchte]
    definition: Frucht, die reif in einsamige Teile zerfällt.
  en:
    term: schizocarp
    forms: [split fruit, split fruits]
    definition: A fruit that breaks into one-seeded parts when ripe.
- code: mericarp
  de:
    term: Teilfrucht
    forms: [Teilfrüchte, Teilfrüchten]
    definition: Einer der einsamigen Teile einer zerfallenden Frucht.
  en:
    term: mericarp
    forms: [mericarps]
    definition: One of the one-seeded parts of a fruit that splits up.
- code: fruitlet
  de:
    term: Früchtchen
    definition: Aus einem einzelnen freien Fruchtblatt entstandener Teil einer Sammelfrucht.
  en:
    term: fruitlet
    forms: [fruitlets]
    definition: A part of an aggregate fruit, formed from one free carpel.
- code: aggregate_fruit
  de:
    term: Sammelfrucht
    forms: [Sammelfrüchte, Sammelsteinfrucht, Sammelnussfrucht]
    definition: Viele Früchtchen einer Blüte, die eine Einheit bilden, wie bei Brombeere und Erdbeere.
  en:
    term: aggregate fruit
    forms: [aggregate fruits]
    definition: Many fruitlets of one flower forming a unit, as in brambles and strawberries.
- code: capsule
  de:
    term: Kapsel
    forms: [Kapseln]
    definition: >-
      Trockene Frucht aus mehreren Fruchtblättern, die sich mit Klappen, Zähnen, Poren oder einem
      Deckel öffnet.
  en:
    term: capsule
    forms: [capsules]
    definition: A dry fruit of several carpels that opens by valves, teeth, pores or a lid.
- code: valve
  de:
    term: Klappe
    forms: [Fruchtklappe, Fruchtklappen]
    definition: >-
      Teil der Wand einer aufspringenden Frucht. Beim Ampfer eines der drei Blütenblätter, die
      die Frucht umhüllen.
  en:
    term: valve
    forms: [valves]
    definition: >-
      A part of the wall of a fruit that splits open. In docks, one of the three tepals that enclose
      the fruit.
- code: tubercle
  de:
    term: Schwiele
    forms: [Schwielen]
    definition: Warzige Verdickung, etwa auf den Fruchtklappen mancher Ampfer.
  en:
    term: tubercle
    forms: [wart, warts]
    definition: A small swelling, such as that on the fruit valves of some docks.
- code: follicle
  de:
    term: Balgfrucht
    forms: [Balg, Bälge, Balgfrüchte, Balgfrüchtchen, Bälgen]
    definition: Trockene Frucht aus einem Fruchtblatt, die nur an einer Naht aufspringt.
  en:
    term: follicle
    forms: [follicles]
    definition: A dry fruit of one carpel that splits along one side only.
- code: pod
  de:
    term: Hülse
    forms: [Gliederhülse, Hülsen, Gliederhülsen]
    definition: >-
      Frucht der Schmetterlingsblütler: aus einem Fruchtblatt, ohne Scheidewand, meist zweiklappig
      aufspringend.
  en:
    term: pod
    forms: [legume, pods]
    definition: >-
      The fruit of the pea family: one carpel with no partition, usually splitting in two. Loosely,
      any long dry fruit.
- code: silique
  de:
    term: Schote
    forms: [Schoten]
    definition: Frucht der Kreuzblütler, mit Scheidewand und mehr als dreimal so lang wie breit.
  en:
    term: silique
    forms: [siliqua, siliquae, siliques]
    definition: A fruit of the cabbage family, with a partition and over three times as long as
      wide.
- code: silicle
  de:
    term: Schötchen
    definition: Kurze Schote, höchstens dreimal so lang wie breit.
  en:
    term: silicle
    forms: [silicula]
    definition: A short silique, at most three times as long as wide.
- code: partition
  de:
    term: Scheidewand
    definition: Dünne Wand, die eine Frucht in Fächer teilt.
  en:
    term: partition
    forms: [septum, partitions]
    definition: A thin wall that divides a fruit into chambers.
- code: berry
  de:
    term: Beere
    forms: [Beeren]
    definition: >-
      Fleischige Frucht, deren Samen frei im Fruchtfleisch liegen. Der Begriff sagt nichts darüber,
      ob sie giftig ist.
  en:
    term: berry
    forms: [berries]
    definition: >-
      A fleshy fruit whose seeds lie free in the pulp. The term says nothing about whether it
      is poisonous.
- code: drupe
  de:
    term: Steinfrucht
    forms: [Steinfrüchte, Steinfrüchtchen, Steinfrüchten]
    definition: Fleischige Frucht, deren Same in einem harten Stein steckt.
  en:
    term: drupe
    forms: [drupelet, stone fruit, drupes, drupelets, stone fruits]
    definition: A fleshy fruit whose seed is enclosed in a hard stone.
- code: pome
  de:
    term: Apfelfrucht
    forms: [Apfelfrüchte]
    definition: Frucht, bei der der fleischige Blütenbecher das Kerngehäuse umschließt.
  en:
    term: pome
    forms: [pomes]
    definition: A fruit in which the fleshy floral cup encloses a core.
- code: hip
  de:
    term: Hagebutte
    forms: [Hagebutten]
    definition: 'Frucht der Rosen: ein fleischiger Becher mit vielen Nüsschen darin.'
  en:
    term: hip
    forms: [hips]
    definition: 'The fruit of a rose: a fleshy cup with many nutlets inside.'
- code: samara
  de:
    term: Flügelnuss
    forms: [Flügelnüsse, Flügelfrucht]
    definition: Nuss mit einem Flügel, der sie vom Wind tragen lässt.
  en:
    term: samara
    forms: [samaras]
    definition: A dry fruit with a wing that lets the wind carry it.
- code: cupule
  de:
    term: Fruchtbecher
    forms: [Cupula]
    definition: >-
      Verholzender Becher um die Nüsse von Eiche, Buche und Edelkastanie; Kennzeichen der Buchengewächse.
  en:
    term: cupule
    definition: >-
      The woody cup or case around the nuts of oak, beech and sweet chestnut, the mark of the
      beech family.
- code: indehiscent
  de:
    term: Schließfrucht
    forms: [Schließfrüchte]
    definition: Frucht, die sich bei der Reife nicht öffnet.
  en:
    term: indehiscent
    definition: 'Of a fruit: not opening when ripe.'
- code: pappus
  de:
    term: Pappus
    forms: [Haarpappus, Pappushaare]
    definition: >-
      Kranz aus Haaren, Borsten oder Schuppen auf der Frucht der Korbblütler, oft ein Flugschirm.
  en:
    term: pappus
    definition: The ring of hairs, bristles or scales on the fruit of a composite, often a parachute.
- code: feathery
  de:
    term: federig
    forms: [federige, federigen, federiger, federigem]
    definition: Mit feinen Seitenhaaren besetzt, etwa ein Pappushaar, eine Granne oder ein Griffel.
  en:
    term: feathery
    forms: [plumose]
    definition: 'Of a pappus hair, awn or style: with fine side hairs.'
- code: beak
  de:
    term: Schnabel
    forms: [geschnäbelt, geschnäbelte, geschnäbelten, geschnäbelter]
    definition: Schmal ausgezogene Spitze einer Frucht oder Blüte.
  en:
    term: beak
    forms: [beaked, beaks]
    definition: A narrow, drawn-out tip on a fruit or flower.
- code: aril
  de:
    term: Samenmantel
    forms: [Arillus]
    definition: Fleischige, meist bunte Hülle um einen Samen, wie bei Eibe und Pfaffenhütchen.
  en:
    term: aril
    definition: A fleshy, usually bright coat around a seed, as in yew and spindle.
- code: elaiosome
  de:
    term: Ölkörper
    forms: [Elaiosom, Ölkörpers]
    definition: Nahrhaftes Anhängsel am Samen, dessentwegen Ameisen ihn verschleppen.
  en:
    term: elaiosome
    forms: [oil body]
    definition: A nourishing attachment on a seed, for the sake of which ants carry it off.
- code: cone
  de:
    term: Zapfen
    definition: Blüten- oder Samenstand aus Schuppen, die um eine Achse stehen und oft verholzen.
  en:
    term: cone
    forms: [cones]
    definition: A structure of scales round an axis, often woody, that carries seeds, pollen or
      spores.
- code: berry_cone
  de:
    term: Beerenzapfen
    definition: Zapfen, dessen Schuppen fleischig werden und verwachsen, wie beim Wacholder.
  en:
    term: berry cone
    forms: [berry-like cone, berry-like cones]
    definition: A cone whose scales turn fleshy and fuse, as in juniper.
- code: bract_scale
  de:
    term: Deckschuppe
    forms: [Deckschuppen]
    definition: Schuppe unter einer Samenschuppe des Zapfens; bei Tanne und Douglasie ragt sie
      heraus.
  en:
    term: bract scale
    definition: A scale beneath each seed scale of a cone; it sticks out in firs and Douglas fir.
