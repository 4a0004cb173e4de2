id: 719
scientific_name: Spergula arvensis
author: L.
synonyms: []
common_names:
  de: Acker-Spergel
  de_ch: Acker-Spark
  en: Corn Spurrey
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [6, 9]
red_list:
  ch: VU
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter fädlich, scheinbar quirlständig, unterseits gefurcht
    en: Leaves thread-like, seemingly whorled, furrowed beneath
  - organ: flower
    de: Blüten weiß, Kronblätter ungeteilt, fünf Griffel
    en: Flowers white, petals undivided, five styles
morphology:
  de: >-
    Einjähriges, zerstreut drüsiges Kraut mit knotigen Stängeln. Die fädlichen, etwas fleischigen
    Blätter haben unterseits eine Längsfurche und stehen durch achselständige Kurztriebe scheinbar
    in Quirlen; dazwischen sitzen häutige Nebenblätter. Die weißen Blüten besitzen ungeteilte,
    etwa kelchlange Kronblätter. Nach dem Verblühen schlagen sich die Stiele abwärts.
  en: >-
    A sparsely glandular annual with knotted stems. The thread-like, slightly fleshy leaves have
    a groove beneath and, thanks to short axillary shoots, appear whorled; papery stipules sit
    between them. The white flowers have undivided petals about as long as the sepals. After flowering
    the stalks bend sharply downwards.
facts:
  de: >-
    Auf armen Sandböden wurde er früher als Viehfutter angebaut. Heute zeigt er in Kartoffel-
    und Getreideäckern Kalkmangel an. Seine Samen bleiben im Boden jahrzehntelang keimfähig.
  en: >-
    It was once grown as cattle fodder on poor sandy soils. Today it points to a lack of lime
    in potato and cereal fields. Its seeds remain viable in the soil for decades.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled, opposite]
  leaf_shape: [thread, linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [sun]
