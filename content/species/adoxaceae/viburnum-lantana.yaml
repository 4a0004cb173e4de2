id: 796
scientific_name: Viburnum lantana
author: L.
synonyms: []
common_names:
  de: Wolliger Schneeball
  de_ch: Wolliger Schneeball
  en: Wayfaring-tree
levels: [L1, L2, L3, SILVER]
height_cm: [100, 400]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Rinde, Blätter und Früchte sind schwach giftig und reizen den Verdauungstrakt.
  en: Bark, leaves and fruits are mildly poisonous and irritate the digestive tract.
key_features:
  - organ: leaf
    de: Blätter oval, runzelig, fein gezähnt, unterseits graufilzig
    en: Leaves oval, wrinkled, finely toothed, grey-felted beneath
  - organ: stem
    de: Knospen nackt, wie die Zweige filzig
    en: Buds naked and felted like the twigs
  - organ: fruit
    de: Früchte abgeflacht, erst rot, dann schwarz
    en: Fruits flattened, first red, then black
morphology:
  de: >-
    Junge Zweige, Knospen und Blattunterseiten sind dicht mit Sternhaaren befilzt. Die gegenständigen,
    dicklichen Blätter sind 6–12 cm lang, eiförmig und oberseits runzelig. Die gewölbten Schirmrispen
    bestehen aus lauter gleich großen, cremeweißen Blüten. Da die flachen Steinfrüchte ungleich
    reifen, stehen oft rote und schwarze nebeneinander.
  en: >-
    Young twigs, buds and leaf undersides are densely felted with star-shaped hairs. The opposite,
    thickish leaves are 6–12 cm long, ovate and wrinkled above. The domed corymbs consist of creamy
    white flowers all of one size. As the flat drupes ripen unevenly, red and black ones often
    stand side by side.
facts:
  de: >-
    Der wärmeliebende Kalkzeiger überwintert ohne Knospenschuppen; die gefalteten Blättchen ragen
    wie Hasenohren neben der Blütenknospe auf. Aus seinen zähen, geraden Schösslingen bestanden
    die Pfeilschäfte der Gletschermumie Ötzi.
  en: >-
    This warmth-loving lime indicator overwinters without bud scales, its folded leaves standing
    like a hare's ears beside the flower bud. The arrow shafts of Ötzi the Iceman were made from
    its tough, straight shoots.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [wrinkled]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [smooth]
  bud_color: [gray]
  fruit_type: [drupe]
  fruit_shape: [egg, flat]
  fruit_appendage: [none]
  fruit_color: [black, red]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
