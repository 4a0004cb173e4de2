id: 451
scientific_name: Maianthemum bifolium
author: (L.) F. W. Schmidt
synonyms: []
common_names:
  de: Zweiblättrige Schattenblume
  de_ch: Zweiblättrige Schattenblume
  en: May Lily
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 20]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die ganze Pflanze und besonders die Beeren sind durch Saponine giftig.
  en: The whole plant, and especially the berries, is poisonous owing to saponins.
key_features:
  - organ: leaf
    de: Zwei wechselständige, herzförmige Stängelblätter
    en: Two alternate, heart-shaped stem leaves
  - organ: flower
    de: Kleine weiße, vierzählige Blüten in aufrechter Traube
    en: Small white four-parted flowers in an upright raceme
morphology:
  de: >-
    Zierliche Waldpflanze mit dünnem, kriechendem Rhizom. Der oben kurzhaarige, etwas geknickte
    Stängel trägt zwei kurz gestielte, spitze, tief herzförmige Blätter mit bogigen Nerven. Die
    sternförmigen Blüten der kurzen Traube haben vier zurückgebogene Perigonblätter und vier Staubblätter.
    Die Beeren sind erst gesprenkelt, dann glänzend rot.
  en: >-
    A dainty woodland plant with a thin, creeping rhizome. The slightly zigzag stem, shortly hairy
    above, bears two short-stalked, pointed, deeply heart-shaped leaves with arching veins. The
    starry flowers of the short raceme have four recurved tepals and four stamens. The berries
    are speckled at first, then glossy red.
facts:
  de: >-
    Der Moderhumuszeiger wächst in schattigen, bodensauren Wäldern; nicht blühende Triebe haben
    nur ein Blatt. Mit vierzähligen Blüten ist er eine Ausnahme unter den sonst dreizähligen Einkeimblättrigen.
  en: >-
    An indicator of acid humus in shady woods, whose non-flowering shoots have only one leaf.
    Its four-parted flowers make it an exception among the monocots, which normally build theirs
    in threes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [four]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [heart]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [shade]
