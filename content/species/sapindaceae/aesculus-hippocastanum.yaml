id: 19
scientific_name: Aesculus hippocastanum
author: L.
synonyms: []
common_names:
  de: Gemeine Rosskastanie
  de_ch: Gemeine Rosskastanie
  en: Horse-chestnut
levels: [SILVER]
height_cm: [1500, 3000]
flowering_months: [4, 5]
red_list:
  ch: null
  de: null
origin:
  ch: N
  de: null
is_toxic: true
warning:
  de: >-
    Samen und Fruchtschalen sind durch Saponine giftig. Die Samen werden mit den Früchten der
    Ess-Kastanie verwechselt.
  en: >-
    Seeds and husks are poisonous owing to saponins. The seeds are mistaken for the nuts of Sweet
    Chestnut.
key_features:
  - organ: leaf
    de: Blätter gegenständig, gefingert mit fünf bis sieben großen Blättchen
    en: Leaves opposite, digitate with five to seven large leaflets
  - organ: flower
    de: Weiße, gelb oder rot gefleckte Blüten in Kerzen
    en: White flowers blotched yellow or red, in candles
morphology:
  de: >-
    Dicke Zweige enden in großen, klebrigen, rotbraunen Knospen. Die lang gestielten Blätter bestehen
    aus sitzenden, keilig verkehrt eiförmigen, doppelt gesägten Blättchen. In aufrechten, kegelförmigen
    Rispen stehen weiße, zweiseitig symmetrische Blüten mit meist sieben gebogenen Staubblättern.
    Die grüne, locker bestachelte Kapsel enthält glänzend braune Samen mit hellem Nabelfleck.
  en: >-
    Thick twigs end in large, sticky, red-brown buds. The long-stalked leaves consist of sessile,
    wedge-shaped, doubly serrate leaflets. White, bilaterally symmetrical flowers, usually with
    seven curved stamens, stand in upright conical panicles. The green, sparsely spiny capsule
    holds glossy brown seeds with a pale scar.
facts:
  de: >-
    Das Saftmal wechselt von Gelb zu Rot, sobald eine Blüte keinen Nektar mehr bietet. Der Baum
    stammt aus Schluchtwäldern des Balkans und kam im 16. Jahrhundert nach Wien. Eine Miniermotte
    bräunt sein Laub schon im Sommer.
  en: >-
    The nectar guide changes from yellow to red once a flower stops offering nectar. The tree
    comes from Balkan ravines and reached Vienna in the sixteenth century. A leaf-mining moth
    browns its foliage by midsummer.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [irregular]
  petal_count: [five, four]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual, monoecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [obovate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [double_serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [brown, red]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [spines]
  habitat: [forest, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
