id: 703
scientific_name: Sinapis arvensis
author: L.
synonyms: []
common_names:
  de: Acker-Senf
  de_ch: Acker-Senf
  en: Charlock
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 70]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten gelb, Kelchblätter waagrecht abstehend
    en: Flowers yellow, sepals spreading horizontally
  - organ: leaf
    de: Blätter rau, die oberen ungeteilt und nicht umfassend
    en: Leaves rough, the upper undivided and not clasping
  - organ: fruit
    de: Schote mit geradem, kegeligem Schnabel
    en: Pod with a straight, conical beak
morphology:
  de: >-
    Einjähriges, vor allem unten borstig behaartes Ackerkraut. Die unteren Blätter sind gestielt
    und leierförmig gelappt, die oberen eiförmig, unregelmäßig gezähnt und sitzend, ohne den Stängel
    zu umfassen. Unter den schwefelgelben Kronblättern spreizen die schmalen Kelchblätter waagrecht
    ab. Die Schote endet in einem rundlichen Schnabel und enthält schwarzbraune Samen.
  en: >-
    An annual field weed, bristly especially below. The lower leaves are stalked and lyre-shaped,
    the upper ovate, irregularly toothed and sessile without clasping the stem. Beneath the sulphur-yellow
    petals the narrow sepals spread horizontally. The pod ends in a rounded beak and contains
    blackish-brown seeds.
facts:
  de: >-
    Seine Samen überdauern Jahrzehnte im Boden, weshalb frisch aufgeworfene Erde plötzlich gelb
    erblühen kann. Er zeigt basenreichen Lehm an. Raps hat dagegen blaugrüne, stängelumfassende
    Blätter.
  en: >-
    Its seeds last for decades in the soil, so freshly turned earth can suddenly flower yellow.
    It indicates base-rich loam. Oilseed rape, by contrast, has blue-green leaves that clasp the
    stem.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch, candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, obovate]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
