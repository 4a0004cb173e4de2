id: 436
scientific_name: Lotus corniculatus
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Hornklee
  de_ch: Gewöhnlicher Hornklee
  en: Common Bird's-foot-trefoil
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 35]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Fünf Blättchen, die unteren zwei am Stängel
    en: Five leaflets, the lower two against the stem
  - organ: flower
    de: Drei bis acht gelbe Blüten, Knospen oft rot
    en: Three to eight yellow flowers, buds often red
  - organ: stem
    de: Stängel kantig, markig oder engröhrig
    en: Stem angled, solid or only narrowly hollow
morphology:
  de: >-
    Die aufsteigenden, meist markigen Stängel entspringen einer Pfahlwurzel. Von den fünf Blättchen
    sitzt das unterste Paar wie Nebenblätter am Stängel; Seitennerven sind kaum sichtbar. Die
    Dolden tragen drei bis acht gelbe, oft rot überlaufene Blüten mit rechtwinklig aufgebogenem
    Schiffchen. Vor dem Aufblühen neigen die Kelchzähne zusammen.
  en: >-
    The ascending, mostly solid stems spring from a taproot. Of the five leaflets the lowest pair
    sits against the stem like stipules; side veins are barely visible. The umbels carry three
    to eight yellow, often red-flushed flowers with the keel bent up at a right angle. In bud
    the calyx teeth converge.
facts:
  de: >-
    Unter dem Gewicht einer Biene presst das hornförmige Schiffchen Pollen hervor wie eine Pumpe.
    Die Art ist die wichtigste Raupenpflanze des Hauhechel-Bläulings. Ihre geraden Hülsen spreizen
    wie Vogelzehen.
  en: >-
    Under the weight of a bee the horn-shaped keel squeezes out pollen like a pump. This is the
    main larval plant of the Common Blue. Its straight pods spread like a bird's toes.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnate, trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless, appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
