id: 428
scientific_name: Loiseleuria procumbens
author: (L.) Desv.
german_checklist_name: Kalmia procumbens
synonyms: [Kalmia procumbens, Azalea procumbens]
common_names:
  de: Gämsheide
  de_ch: Alpenazalee
  en: Trailing Azalea
levels: [L3]
height_cm: [2, 10]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Flach angepresster Teppichstrauch auf Windkanten
    en: Flat, ground-hugging mat shrub of windswept ridges
  - organ: leaf
    de: Blätter gegenständig, 4–7 mm, ledrig, am Rand umgerollt
    en: Leaves opposite, 4–7 mm, leathery, rolled at the edge
  - organ: flower
    de: Kleine, rosa, offene Glockenblüten mit fünf Staubblättern
    en: Small, pink, openly bell-shaped flowers with five stamens
morphology:
  de: >-
    Die reich verzweigten, wurzelnden Ästchen bilden ein dichtes, immergrünes Spalier. Ihre schmal
    elliptischen Blättchen glänzen oberseits und sind längs gefurcht; unterseits tritt die dicke
    Mittelrippe hervor. Zwei bis fünf aufrechte, etwa 5 mm breite Blüten mit dunkelrotem Kelch
    stehen an den Zweigenden. Die kleinen Kapseln sind rötlich.
  en: >-
    The much-branched, rooting twigs form a dense evergreen mat. Their narrowly elliptic little
    leaves are glossy and grooved above, with a thick midrib standing out beneath. Two to five
    upright flowers, about 5 mm wide with dark red calyces, stand at the twig ends. The small
    capsules are reddish.
facts:
  de: >-
    Auf sauren, im Winter schneefrei geblasenen Graten erträgt sie Sturm und strengsten Frost,
    meist zusammen mit Strauchflechten. Im Inneren des Teppichs herrscht ein eigenes, wärmeres
    und feuchteres Kleinklima.
  en: >-
    On acid ridges blown clear of snow in winter it endures gales and the hardest frost, usually
    in the company of shrubby lichens. Within the mat it creates a warmer, moister microclimate
    of its own.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [heath]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
