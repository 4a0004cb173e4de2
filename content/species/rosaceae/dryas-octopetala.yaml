id: 246
scientific_name: Dryas octopetala
author: L.
synonyms: []
common_names:
  de: Weiße Silberwurz
  de_ch: Silberwurz
  en: Mountain Avens
levels: [L3]
height_cm: [2, 12]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Weiße Einzelblüten mit meist acht Kronblättern
    en: Solitary white flowers, usually with eight petals
  - organ: leaf
    de: Blätter ledrig, gekerbt, unterseits weißfilzig
    en: Leaves leathery, crenate, white-felted beneath
morphology:
  de: >-
    Der Spalierstrauch überzieht den Boden mit verholzten, wurzelnden Zweigen. Seine immergrünen,
    länglichen Blätter sind regelmäßig gekerbt, oben runzelig glänzend, unten silberweiß und am
    Rand umgerollt. Auf blattlosen Stielen öffnen sich zwei bis vier Zentimeter breite, weiße
    Blüten. Zur Fruchtzeit wachsen die Griffel zu einem federigen, anfangs gedrehten Schopf aus.
  en: >-
    This espalier shrub covers the ground with woody, rooting branches. Its evergreen, oblong
    leaves are evenly crenate, glossy and wrinkled above, silvery white beneath and rolled at
    the edge. White flowers two to four centimetres wide open on leafless stalks. In fruit the
    styles grow into a feathery tuft, twisted at first.
facts:
  de: >-
    Am Ende der Eiszeit war sie so häufig, dass die Dryaszeit nach ihr heißt. Die Blüten folgen
    der Sonne und wärmen ihre Besucher. Ihre Teppiche sammeln Humus und bereiten rohen Kalkschutt
    für andere Pflanzen vor.
  en: >-
    At the end of the Ice Age it was so common that the Dryas periods bear its name. The flowers
    track the sun and warm their visitors. Its mats trap humus and prepare raw limestone scree
    for other plants.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [many]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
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
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [simple]
  foliage_type: [oak_like, tiny]
  leaf_margin: [crenate, rolled]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [evergreen]
  stem_hairs: [felted]
  fruit_type: [achene_cluster]
  fruit_shape: [elongated]
  fruit_appendage: [feathery_style]
  habitat: [alpine_grassland, scree, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
