id: 36
scientific_name: Alnus viridis
author: (Chaix) DC.
german_checklist_name: Alnus alnobetula
synonyms: [Alnus alnobetula]
common_names:
  de: Grün-Erle
  de_ch: Grün-Erle
  en: Green Alder
levels: [L3]
height_cm: [50, 300]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Vielstämmiger Strauch mit Zäpfchen an Berghängen
    en: Many-stemmed shrub with little cones on mountain slopes
  - organ: leaf
    de: Blätter spitz, fein doppelt gesägt, beiderseits grün
    en: Leaves pointed, finely double-serrate, green on both sides
  - organ: stem
    de: Knospen spitz und ungestielt
    en: Buds pointed and unstalked
morphology:
  de: >-
    Die biegsamen Stämme liegen hangabwärts nieder und steigen bogig auf. Ihre spitzen, klebrigen
    Knospen sitzen ohne Stiel am Zweig. Die eiförmigen, drei bis sechs Zentimeter langen Blätter
    sind scharf gesägt und fast kahl. Die Kätzchen blühen erst mit dem Laubaustrieb. Aus den Zäpfchen
    fallen breit geflügelte Nüsschen.
  en: >-
    The pliant stems lie downslope and curve upwards. Their pointed, sticky buds sit on the twig
    without a stalk. The ovate leaves, three to six centimetres long, are sharply serrate and
    almost hairless. The catkins flower only as the leaves unfold. Broadly winged nutlets fall
    from the small cones.
facts:
  de: >-
    Lawinen gleiten über die elastischen Äste hinweg. Auf feuchten Nordhängen überwuchert die
    Alpen-Erle aufgegebene Weiden und reichert den Boden so mit Stickstoff an, dass darunter üppige
    Hochstauden gedeihen.
  en: >-
    Avalanches slide over its elastic branches. On damp north-facing slopes it overruns abandoned
    pastures and enriches the soil with so much nitrogen that lush tall herbs thrive underneath.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [brown, red]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [tall_herbs, forest_edge]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
