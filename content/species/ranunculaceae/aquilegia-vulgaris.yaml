id: 58
scientific_name: Aquilegia vulgaris
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Akelei
  de_ch: Gemeine Akelei
  en: Columbine
levels: [L2, L3, SILVER]
height_cm: [30, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig, vor allem die Samen.
  en: Mildly poisonous, above all the seeds.
key_features:
  - organ: flower
    de: Blüten nickend, blauviolett, mit fünf hakigen Spornen
    en: Flowers nodding, violet-blue, with five hooked spurs
  - organ: leaf
    de: Blätter doppelt dreizählig, Blättchen rundlich gelappt, unten blaugrün
    en: Leaves twice ternate, leaflets round-lobed, blue-green beneath
morphology:
  de: >-
    Die lang gestielten Grundblätter sind doppelt dreizählig, ihre Blättchen stumpf gelappt und
    unterseits bläulich. Am oben verzweigten Stängel nicken wenige große, blauviolette Blüten.
    Fünf abstehende Perigonblätter wechseln mit fünf tütenförmigen Nektarblättern ab, die in hakige
    Sporne auslaufen. Die Staubblätter ragen kaum heraus; die Bälge stehen aufrecht.
  en: >-
    The long-stalked basal leaves are twice ternate, their leaflets bluntly lobed and bluish beneath.
    A few large, violet-blue flowers nod on the branched stem. Five spreading tepals alternate
    with five cornet-shaped honey-leaves that end in hooked spurs. The stamens barely protrude,
    and the follicles stand erect.
facts:
  de: >-
    Die fünf Sporne erinnern an Tauben, die ihre Köpfe zusammenstecken. Bestäuber sind Hummeln,
    die kopfunter an der Blüte hängen. Rosa, weiße oder gefüllte Formen stammen meist aus Gärten.
  en: >-
    The five spurs suggest doves putting their heads together, hence columbine from Latin columba.
    Bumblebees pollinate it while hanging upside down. Pink, white or double forms are mostly
    garden escapes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [bell]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [long]
  calyx: [absent]
  stamen_count: [many]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, obovate]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [blue_green, green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous]
  light: [half_shade]
