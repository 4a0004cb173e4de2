id: 628
scientific_name: Rubus fruticosus aggr.
author: null
synonyms: [Rubus sect. Rubus]
common_names:
  de: Echte Brombeere
  de_ch: Brombeere
  en: Bramble
levels: [BRONZE, SILVER]
height_cm: [50, 300]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I/N
  de: null
is_toxic: false
key_features:
  - organ: stem
    de: Kantige, bogige Triebe mit derben Stacheln
    en: Angled, arching canes with stout prickles
  - organ: leaf
    de: Blätter meist handförmig fünfzählig, oft wintergrün
    en: Leaves mostly five-fingered, often wintergreen
  - organ: fruit
    de: Glänzend schwarze Sammelfrucht
    en: Glossy black aggregate fruit
morphology:
  de: >-
    Die kräftigen, meist kantigen Schösslinge wachsen bogig, klettern mit rückwärts gerichteten
    Stacheln und wurzeln an der Spitze. Ihre drei- bis fünfzähligen Blätter sind auch an Stiel
    und Mittelrippe bestachelt, die Nebenblätter fädlich. Weiße oder rosa Blüten bilden Rispen.
    Die schwarze Sammelsteinfrucht löst sich zusammen mit dem Blütenboden ab.
  en: >-
    The strong, mostly angled canes arch, scramble with backward-pointing prickles and root at
    the tip. Their leaves have three to five leaflets, prickles on stalk and midrib, and thread-like
    stipules. White or pink flowers form panicles. The black aggregate of drupelets comes away
    together with its core.
facts:
  de: >-
    Hinter dem Namen stehen in Mitteleuropa mehrere hundert Kleinarten, die Samen ohne Befruchtung
    bilden; ihre Erforschung heißt Batologie. Stickstoffeinträge fördern die Dickichte, deren
    Laub im Winter die Rehe ernährt.
  en: >-
    In central Europe the name covers several hundred microspecies that set seed without fertilisation;
    their study is called batology. Nitrogen deposition encourages the thickets, whose foliage
    feeds roe deer in winter.
traits:
  plant_group: [woody]
  growth_form: [shrub, climber]
  scent: [none]
  milky_sap: [none]
  armature: [prickles]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [bunch, spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [digitate, trifoliate]
  foliage_type: [clover_like, hand_like]
  leaf_margin: [serrate, double_serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green, white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaflet_count: [5_to_9, 2_to_4]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless, spreading]
  bark: [smooth]
  fruit_type: [aggregate]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge, forest, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [half_shade, sun]
