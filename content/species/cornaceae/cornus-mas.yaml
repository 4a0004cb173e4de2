id: 207
scientific_name: Cornus mas
author: L.
synonyms: []
common_names:
  de: Kornelkirsche
  de_ch: Kornelkirsche
  en: Cornelian-cherry
levels: [L3]
height_cm: [200, 600]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gelbe, kugelige Blütendolden lange vor dem Laub
    en: Rounded umbels of yellow flowers long before the leaves
  - organ: fruit
    de: Früchte länglich, glänzend rot, hängend
    en: Fruits oblong, glossy red, hanging
  - organ: leaf
    de: Blätter gegenständig, bogennervig, unterseits mit Achselbärten
    en: Leaves opposite, arch-veined, with hair tufts in the vein axils
morphology:
  de: >-
    Der Großstrauch oder kleine Baum hat grünliche Zweige und eine schuppig abblätternde Borke.
    Schon im Herbst fallen die kugeligen Blütenknospen auf. Jede Dolde aus vierzähligen Blütchen
    wird von vier gelbgrünen Hüllblättern gestützt. Die eiförmigen, zugespitzten Blätter haben
    drei bis fünf Nervenpaare; die Steinfrucht wird bis 2 cm lang.
  en: >-
    This large shrub or small tree has greenish twigs and bark that flakes in scales. The globular
    flower buds are conspicuous by autumn. Each umbel of tiny four-parted flowers is cupped by
    four yellow-green bracts. The ovate, pointed leaves have three to five pairs of veins; the
    drupe grows to 2 cm.
facts:
  de: >-
    Der in der Schweiz Tierlibaum genannte Strauch wächst wild in warmen Eichenwäldern und wird
    viel gepflanzt. Er gehört zu den ersten Bienenweiden des Jahres. Sein Holz ist so dicht, dass
    es im Wasser sinken kann.
  en: >-
    It grows wild in warm oak woods and is widely planted, offering bees some of the first forage
    of the year. Its wood, used for spears in antiquity, is so dense that it can sink in water.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [before_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [scaly]
  bud_color: [green, brown]
  fruit_type: [drupe]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, forest]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
