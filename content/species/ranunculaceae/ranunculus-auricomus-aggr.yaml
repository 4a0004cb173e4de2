id: 602
scientific_name: Ranunculus auricomus aggr.
author: null
synonyms: []
common_names:
  de: Gold-Hahnenfuß
  de_ch: Gold-Hahnenfuss
  en: Goldilocks Buttercup
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig, mit weniger Scharfstoff als seine Verwandten.
  en: Mildly poisonous, with less acrid sap than its relatives.
key_features:
  - organ: leaf
    de: Grundblätter nierenförmig, Stängelblätter mit linealischen Zipfeln
    en: Basal leaves kidney-shaped, stem leaves with linear lobes
  - organ: flower
    de: Kronblätter oft verkümmert oder teilweise fehlend
    en: Petals often stunted or partly missing
morphology:
  de: >-
    Fast kahle Pflanze mit auffallend verschiedenen Blättern: Die grundständigen sind rundlich
    bis nierenförmig, ungeteilt bis tief gespalten, die sitzenden Stängelblätter bis zum Grund
    in linealische Zipfel zerlegt. Den goldgelben Blüten fehlen häufig einzelne Kronblätter. Die
    Blütenstiele sind ungefurcht, die bauchigen Nüsschen fein samtig behaart.
  en: >-
    An almost hairless plant with strikingly different leaves: the basal ones are round to kidney-shaped
    and undivided to deeply cleft, the sessile stem leaves cut to the base into linear lobes.
    The golden flowers often lack some petals. Pedicels are unfurrowed and the plump achenes finely
    velvety.
facts:
  de: >-
    Die Samen entstehen meist ohne Befruchtung der Eizelle. So haben sich Hunderte erbfester Kleinarten
    gebildet, die nur Spezialisten unterscheiden. Eine «zerrupfte» Blüte im Frühlingswald ist
    der beste Hinweis.
  en: >-
    Seeds mostly form without fertilisation of the egg cell. Hundreds of true-breeding microspecies
    have resulted, which only specialists can separate. A tattered-looking flower in a spring
    wood is the best clue.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [kidney, round]
  leaf_division: [palmately_lobed, palmately_divided]
  foliage_type: [hand_like, rounded]
  leaf_margin: [crenate, toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [sessile]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [forest, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
