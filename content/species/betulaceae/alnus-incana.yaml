id: 35
scientific_name: Alnus incana
author: (L.) Moench
synonyms: []
common_names:
  de: Grau-Erle
  de_ch: Grau-Erle
  en: Grey Alder
levels: [L1, L2, L3, SILVER]
height_cm: [500, 2000]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter zugespitzt, doppelt gesägt, unterseits graugrün behaart
    en: Leaves pointed, doubly serrate, grey-green and hairy beneath
  - organ: stem
    de: Glatte, hellgraue Rinde, Zäpfchen fast sitzend
    en: Smooth, light grey bark, cones almost sessile
morphology:
  de: >-
    Der oft mehrstämmige Baum behält auch im Alter eine glatte, silbergraue Rinde. Junge Zweige
    und die gestielten Knospen sind flaumig. Die eiförmigen, spitzen Blätter haben acht bis vierzehn
    Nervenpaare, sind nie klebrig und unterseits grau. Die Kätzchen blühen im Vorfrühling; die
    seitlichen Fruchtzäpfchen sitzen fast ohne Stiel.
  en: >-
    This often multi-stemmed tree keeps its smooth, silver-grey bark into old age. Young twigs
    and the stalked buds are downy. The ovate, pointed leaves have eight to fourteen vein pairs,
    are never sticky and are grey beneath. The catkins flower in very early spring; the lateral
    cones have almost no stalk.
facts:
  de: >-
    Sie säumt Gebirgsflüsse auf kalkreichem Schotter und braucht bewegtes, sauerstoffreiches Grundwasser.
    Mit Wurzelsprossen festigt sie Rutschhänge. Merke: Bei der Grau-Erle sind Rinde und Blattunterseite
    grau, das Blatt ist spitz wie ein Berg.
  en: >-
    It lines mountain rivers on limy shingle and needs moving, well-aerated groundwater. Its root
    suckers bind slipping slopes. Remember that bark and leaf underside are grey, and the leaf
    is pointed like a mountain.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [monoecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [blue_green, white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [smooth]
  bud_color: [brown, red]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [water, forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
