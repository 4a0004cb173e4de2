id: 471
scientific_name: Menyanthes trifoliata
author: L.
synonyms: []
common_names:
  de: Fieberklee
  de_ch: Fieberklee
  en: Bogbean
levels: [SILVER]
height_cm: [15, 30]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die Bitterstoffe wirken schwach giftig und können Erbrechen und Kopfschmerzen verursachen.
  en: Its bitter compounds are mildly poisonous and can cause vomiting and headache.
key_features:
  - organ: flower
    de: Weiße Kronzipfel innen dicht bärtig gefranst
    en: White corolla lobes densely bearded inside
  - organ: leaf
    de: Blätter groß, dreizählig, kahl, aus dem Wasser ragend
    en: Leaves large, trifoliate, hairless, held above the water
morphology:
  de: >-
    Ein fingerdickes Rhizom kriecht durch Schlamm oder flaches Wasser. Es trägt lang gestielte,
    am Grund scheidige Blätter mit drei verkehrt eiförmigen, etwas fleischigen Teilblättern. Auf
    blattlosem Schaft steht eine Traube rosa Knospen, die sich zu etwa 1,5 cm breiten, weißen
    Sternen mit fünf zottig gefransten Zipfeln öffnen. Die Frucht ist eine rundliche Kapsel.
  en: >-
    A finger-thick rhizome creeps through mud or shallow water. It bears long-stalked leaves,
    sheathing at the base, with three obovate, slightly fleshy leaflets. A leafless stalk holds
    a raceme of pink buds that open into white stars about 1.5 cm wide with five shaggily fringed
    lobes. The fruit is a roundish capsule.
facts:
  de: >-
    Seine luftgefüllten Rhizome wachsen vom Ufer aufs Wasser hinaus und bilden das Gerüst von
    Schwingrasen. Wie bei Primeln gibt es lang- und kurzgriffelige Pflanzen. Mit Klee ist die
    in Deutschland geschützte Art nicht verwandt.
  en: >-
    Its air-filled rhizomes grow out from the shore and form the framework of floating mats. As
    in primroses, there are long-styled and short-styled plants. Protected in Germany, it is related
    to neither beans nor clovers, whatever its leaves suggest.
traits:
  plant_group: [herb]
  growth_form: [creeping, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [fringed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [bog, wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
