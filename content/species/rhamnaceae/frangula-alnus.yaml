id: 297
scientific_name: Frangula alnus
author: Mill.
synonyms: [Rhamnus frangula]
common_names:
  de: Echter Faulbaum
  de_ch: Faulbaum
  en: Alder Buckthorn
levels: [L2, L3, BRONZE, SILVER]
height_cm: [100, 400]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Früchte, Blätter und frische Rinde sind giftig und lösen heftigen Brechdurchfall aus. Die
    Früchte ähneln denen der Trauben-Kirsche.
  en: >-
    Fruits, leaves and fresh bark are poisonous and cause violent vomiting and diarrhoea. The
    fruits resemble those of Bird Cherry.
key_features:
  - organ: leaf
    de: Blätter wechselständig, ganzrandig, mit sieben bis neun Nervenpaaren
    en: Leaves alternate, entire, with seven to nine vein pairs
  - organ: fruit
    de: Grüne, rote und schwarze Früchte gleichzeitig
    en: Green, red and black fruits at the same time
  - organ: stem
    de: Zweige dornenlos, hell getüpfelt, Knospen ohne Schuppen
    en: Twigs thornless, pale-speckled, buds without scales
morphology:
  de: >-
    Der lockere Strauch hat eine dunkle Rinde mit weißlichen Korkwarzen und nackte, braunfilzige
    Knospen. Seine breit elliptischen Blätter sind ungezähnt, ihre parallelen Seitennerven biegen
    erst am Rand um. Die kleinen, grünlich weißen, fünfzähligen Zwitterblüten stehen in achselständigen
    Büscheln. Die erbsengroßen Steinfrüchte färben sich über Rot nach Schwarz.
  en: >-
    This open shrub has dark bark with whitish lenticels and naked, brown-felted buds. Its broadly
    elliptic leaves are untoothed, their parallel side veins curving only near the edge. The small,
    greenish-white, five-parted bisexual flowers stand in axillary clusters. The pea-sized drupes
    turn from red to black.
facts:
  de: >-
    Der Name kommt vom fauligen Geruch der Rinde. Aus dem brüchigen Holz brannte man die beste
    Kohle für Schwarzpulver. Der Strauch saurer, wechselnasser Böden ist die wichtigste Raupenpflanze
    des Zitronenfalters.
  en: >-
    Frangula refers to the brittle wood, which was burnt to make the best charcoal for gunpowder.
    The bark smells foul. This shrub of acid, periodically wet soils is the main larval plant
    of the Brimstone.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, green]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black, red]
  habitat: [forest_edge, forest, bog]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral]
  light: [half_shade]
