id: 353
scientific_name: Heracleum mantegazzianum
author: Sommier & Levier
synonyms: []
common_names:
  de: Riesen-Bärenklau
  de_ch: Riesen-Bärenklau
  en: Giant Hogweed
levels: [SILVER]
height_cm: [200, 400]
flowering_months: [6, 8]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: >-
    Nicht berühren: Der Saft verursacht zusammen mit Sonnenlicht schwere, blasige Verbrennungen;
    junge oder kleine Pflanzen ähneln dem Wiesen-Bärenklau und der Wald-Engelwurz.
  en: >-
    Do not touch: with sunlight the sap causes severe, blistering burns; young or small plants
    resemble common Hogweed and Wild Angelica.
key_features:
  - organ: habit
    de: Übermannshoch, Dolden bis über 50 cm breit
    en: Taller than a person, umbels 50 cm or more wide
  - organ: stem
    de: Stängel bis 10 cm dick, rot gefleckt
    en: Stem up to 10 cm thick, red-spotted
  - organ: leaf
    de: Blätter meterlang, tief geteilt, mit lang zugespitzten Abschnitten
    en: Leaves a metre long, deeply cut, with long-pointed segments
morphology:
  de: >-
    Der hohle, gefurchte, borstige Stängel wird armdick und ist purpurn gesprenkelt. Die oft über
    einen Meter langen Blätter sind drei- bis fünfteilig, ihre Abschnitte nochmals spitz und scharf
    gezackt. Die riesige Enddolde hat 50 bis 150 Strahlen und vergrößerte Randblüten. Die flachen,
    geflügelten Früchte zeigen vier keulig verdickte Ölstriemen.
  en: >-
    The hollow, furrowed, bristly stem grows as thick as an arm and is speckled purple. The leaves,
    often over a metre long, are divided into three to five segments, themselves sharply jagged.
    The huge terminal umbel has 50 to 150 rays and enlarged outer flowers. The flat, winged fruits
    show four club-shaped oil ducts.
facts:
  de: >-
    Die Herkulesstaude kam im 19. Jahrhundert als Zierpflanze aus dem Kaukasus. Sie blüht einmal
    und hinterlässt rund 20 000 schwimmfähige Früchte, die sich entlang von Bächen ausbreiten.
    Bekämpft wird sie nur in Schutzkleidung.
  en: >-
    It came from the Caucasus as an ornamental in the nineteenth century. It flowers once and
    leaves some 20,000 buoyant fruits, which spread along streams. Control work is done only in
    protective clothing.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [over_15]
  umbel_bracts: [several]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnately_lobed, trifoliate]
  foliage_type: [celery_like]
  leaf_margin: [serrate, toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [present]
  fruit_type: [split_fruit]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [ruderal, water, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
