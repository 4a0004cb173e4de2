id: 450
scientific_name: Lythrum salicaria
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Blutweiderich
  de_ch: Blut-Weiderich
  en: Purple-loosestrife
levels: [BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten purpurrot, sechs Kronblätter, quirlig in langer Ähre
    en: Flowers reddish purple, six petals, whorled in a long spike
  - organ: leaf
    de: Blätter lanzettlich, sitzend, gegenständig oder zu dritt
    en: Leaves lanceolate, sessile, opposite or in threes
morphology:
  de: >-
    Hohe, kurz behaarte Staude mit vierkantigem, am Grund verholzendem Stängel. Die ganzrandigen,
    lanzettlichen Blätter sitzen mit gerundetem bis herzförmigem Grund, unten gegenständig oder
    in Dreierquirlen. Die purpurroten Blüten stehen quirlig in langen Scheinähren. Ihre sechs
    schmalen, zerknitterten Kronblätter entspringen einem röhrigen Becher mit zwölf Staubblättern.
  en: >-
    A tall, shortly hairy perennial with a square stem that becomes woody at the base. The entire,
    lanceolate leaves are sessile with a rounded to cordate base, the lower opposite or in threes.
    Reddish-purple flowers are whorled in long spikes. Their six narrow, crumpled petals arise
    from a tubular cup holding twelve stamens.
facts:
  de: >-
    Es gibt drei Blütenformen mit kurzem, mittlerem oder langem Griffel, was Fremdbestäubung sichert
    und schon Darwin beschäftigte. Bei uns ziert er Gräben, in Nordamerika überwuchert er ganze
    Feuchtgebiete.
  en: >-
    There are three flower forms, with short, medium or long styles, which ensures cross-pollination
    and intrigued Darwin. Here it adorns ditches, whereas in North America it overruns entire
    wetlands.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike, whorls]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, whorled]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [sun]
