id: 24
scientific_name: Ailanthus altissima
author: (Mill.) Swingle
synonyms: [Ailanthus glandulosa]
common_names:
  de: Drüsiger Götterbaum
  de_ch: Götterbaum
  en: Tree-of-heaven
levels: [SILVER]
height_cm: [1000, 2500]
flowering_months: [6, 7]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: Rinde, Blätter und Samen sind giftig; der Saft kann Hautentzündungen hervorrufen.
  en: Bark, leaves and seeds are poisonous; the sap can inflame the skin.
key_features:
  - organ: leaf
    de: Sehr lange Fiederblätter, Fiedern am Grund mit Drüsenzähnen
    en: Very long pinnate leaves, leaflets with glandular basal teeth
  - organ: fruit
    de: Gedrehte Flügelfrüchte mit dem Samen in der Mitte
    en: Twisted winged fruits with the seed in the middle
morphology:
  de: >-
    Die glatte, graue Rinde zeigt helle Längsstreifen, die dicken Zweige große Blattnarben. Die
    wechselständigen, bis neunzig Zentimeter langen Blätter riechen zerrieben unangenehm. Ihre
    zahlreichen eilanzettlichen Fiedern sind ganzrandig bis auf wenige Zähne am Grund, die unterseits
    je eine Drüse tragen. Auf gelbgrüne Blütenrispen folgen Büschel oft roter Flügelnüsse.
  en: >-
    The smooth grey bark shows pale lengthwise streaks, and the thick twigs large leaf scars.
    The alternate leaves, up to ninety centimetres long, smell unpleasant when crushed. Their
    many ovate-lanceolate leaflets are entire except for a few basal teeth, each with a gland
    beneath. Yellow-green panicles give way to bunches of often red samaras.
facts:
  de: >-
    Der Baum aus China kam im 18. Jahrhundert in europäische Parks und gilt heute als invasiv.
    Er erträgt Hitze, Dürre und Streusalz; wird er gefällt, treibt er massenhaft Wurzelsprosse.
    Im Tessin dringt er in die Wälder vor.
  en: >-
    This Chinese tree reached European parks in the eighteenth century and is now classed as invasive.
    It tolerates heat, drought and road salt, and suckers profusely when felled. In Ticino it
    is advancing into the forests.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [dioecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire, toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded, asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [brown, red]
  fruit_type: [samara]
  fruit_shape: [flat, elongated]
  fruit_appendage: [wing]
  habitat: [ruderal, forest_edge]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
