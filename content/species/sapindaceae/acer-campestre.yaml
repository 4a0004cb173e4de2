id: 2
scientific_name: Acer campestre
author: L.
synonyms: []
common_names:
  de: Feld-Ahorn
  de_ch: Feld-Ahorn
  en: Field Maple
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [300, 1500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter klein, gegenständig, mit drei bis fünf stumpfen Lappen
    en: Leaves small, opposite, with three to five blunt lobes
  - organ: fruit
    de: Fruchtflügel waagrecht in einer Linie
    en: Fruit wings spread in a straight line
morphology:
  de: >-
    Der kleine Baum oder Strauch hat eine rechteckig gefelderte Borke und an den Zweigen oft Korkleisten.
    Seine nur fünf bis acht Zentimeter großen Blätter besitzen abgerundete, ganzrandige oder grob
    gekerbte Lappen; der Stiel führt Milchsaft. Die gelbgrünen Blüten erscheinen mit dem Laub
    in aufrechten, behaarten, wenigblütigen Doldenrispen.
  en: >-
    This small tree or shrub has bark cracked into rectangles and often corky ridges on the twigs.
    Its leaves, only five to eight centimetres across, have rounded, entire or coarsely notched
    lobes, and the stalk contains milky sap. The yellow-green flowers appear with the foliage
    in upright, hairy, few-flowered corymbs.
facts:
  de: >-
    Der alte Name Maßholder erinnert an seine Nutzung als Futterlaub. Er verträgt Schnitt, Hitze
    und Trockenheit und wächst daher in Feldhecken wie an Stadtstraßen. Im Herbst leuchtet er
    buttergelb.
  en: >-
    Its foliage was once cut as fodder. It tolerates clipping, heat and drought, and so grows
    in field hedges and city streets alike. In autumn it glows butter yellow.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [monoecious, bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless, spreading]
  bark: [furrowed, scaly]
  bud_color: [brown]
  fruit_type: [samara]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
