id: 510
scientific_name: Pastinaca sativa
author: L.
synonyms: []
common_names:
  de: Pastinak
  de_ch: Pastinak
  en: Wild Parsnip
levels: [SILVER]
height_cm: [40, 120]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I/A
  de: I
is_toxic: true
warning:
  de: Furocumarine im Saft führen bei Sonnenlicht zu Hautrötungen und Blasen.
  en: Furanocoumarins in the sap redden and blister skin in sunlight.
key_features:
  - organ: flower
    de: Gelbe Dolden ohne Hülle und Hüllchen
    en: Yellow umbels without bracts or bracteoles
  - organ: leaf
    de: Blätter einfach gefiedert, Fiedern eiförmig, gelappt und gekerbt
    en: Leaves once pinnate, leaflets ovate, lobed and crenate
morphology:
  de: >-
    Der meist kantig gefurchte, kurzhaarige Stängel trägt gelblich grüne, einfach gefiederte Blätter
    mit zwei bis sieben Paaren eiförmiger, grob gezähnter, oft gelappter Fiedern. Zerrieben riechen
    sie kräftig möhrenartig. Die Dolden haben 7 bis 20 ungleiche Strahlen und goldgelbe Blüten
    mit eingerollten Kronblättern. Die Früchte sind linsenförmig flach und schmal geflügelt.
  en: >-
    The usually angled, furrowed, downy stem bears yellowish-green, once pinnate leaves with two
    to seven pairs of ovate, coarsely toothed, often lobed leaflets. Crushed, they smell strongly
    of parsnip. The umbels have 7 to 20 unequal rays and golden flowers with inrolled petals.
    The fruits are flat, oval and narrowly winged.
facts:
  de: >-
    Er ist der einzige häufige gelb blühende Doldenblütler mit breiten Fiedern und säumt im Hochsommer
    Straßen und Bahndämme. Die Wildform hat eine dünne, zähe Wurzel. An den Dolden fressen Raupen
    des Schwalbenschwanzes.
  en: >-
    The only common yellow umbellifer with broad leaflets, it lines roads and railway banks in
    high summer. The wild form has a thin, tough root. Swallowtail caterpillars feed on the umbels.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15, over_15]
  umbel_bracts: [none]
  umbel_bracteoles: [none]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like, celery_like]
  leaf_margin: [serrate, crenate]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [ruderal, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
