id: 501
scientific_name: Ostrya carpinifolia
author: Scop.
synonyms: []
common_names:
  de: Hopfenbuche
  de_ch: Hopfenbuche
  en: Hop-hornbeam
levels: [L3]
height_cm: [500, 1500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: fruit
    de: Hängende, bleiche Zapfen aus sackartigen Hüllen
    en: Hanging, pale cones of bladder-like husks
  - organ: leaf
    de: Blätter scharf doppelt gesägt, untere Seitennerven verzweigt
    en: Leaves sharply double-serrate, lower side veins branched
morphology:
  de: >-
    Der oft mehrstämmige Baum bekommt im Alter eine dunkle, rissig abschuppende Borke. Seine Knospen
    stehen vom Zweig ab. Die eiförmigen, zugespitzten Blätter haben zwölf bis siebzehn Nervenpaare,
    von denen die unteren Seitenäste abgeben. Die langen männlichen Kätzchen überwintern frei.
    Jedes Nüsschen steckt in einer geschlossenen, aufgeblasenen, weißlichen Hülle.
  en: >-
    This often multi-stemmed tree develops dark, cracked, flaking bark with age. Its buds stand
    away from the twig. The ovate, long-pointed leaves have twelve to seventeen vein pairs, the
    lower ones giving off branches. The long male catkins overwinter exposed. Each nutlet is enclosed
    in a sealed, inflated, whitish husk.
facts:
  de: >-
    Der Name fasst zwei Ähnlichkeiten zusammen: Früchte wie Hopfen, Blätter wie die Hainbuche.
    Mit Manna-Esche und Flaum-Eiche bildet sie Buschwälder an warmen Kalkhängen der Südalpen,
    etwa rund um den Luganersee.
  en: >-
    The name combines two likenesses: fruits like Hop, leaves like Hornbeam. With Manna Ash and
    Downy Oak it forms low woods on warm limestone slopes of the southern Alps, for instance around
    Lake Lugano.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [scaly, furrowed]
  bud_color: [green, brown]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
