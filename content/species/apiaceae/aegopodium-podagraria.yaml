id: 18
scientific_name: Aegopodium podagraria
author: L.
synonyms: []
common_names:
  de: Giersch
  de_ch: Geissfuss
  en: Ground-elder
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Furanocoumarins occur only in traces, and no relevant phototoxicity is known in the field.
warning:
  de: >-
    Verwechslungsgefahr mit sehr giftigen Doldenblütlern wie Geflecktem Schierling und Hundspetersilie.
  en: It can be confused with highly poisonous umbellifers such as Hemlock and Fool's Parsley.
key_features:
  - organ: leaf
    de: Blätter doppelt dreizählig, Teilblätter eiförmig, Stiel dreikantig
    en: Leaves twice ternate, leaflets ovate, stalk three-angled
  - organ: flower
    de: Weiße Dolden ohne Hülle und Hüllchen
    en: White umbels without bracts or bracteoles
  - organ: habit
    de: Dichte Herden aus unterirdischen Ausläufern
    en: Dense colonies from underground runners
morphology:
  de: >-
    Aus dünnen weißen Ausläufern treiben Teppiche von ein- bis zweifach dreizähligen Blättern.
    Die großen, eiförmigen Teilblätter sind scharf gesägt, die seitlichen oft nur unvollständig
    zweispaltig. Der kahle, hohle, gefurchte Stängel trägt Dolden mit 12 bis 20 Strahlen, denen
    Hülle und Hüllchen fehlen. Die eiförmigen Früchte sind etwa 3 mm lang.
  en: >-
    Thin white runners send up carpets of once or twice ternate leaves. The large, ovate leaflets
    are sharply serrate, the side ones often only partly split in two. The hairless, hollow, furrowed
    stem bears umbels of 12 to 20 rays that lack both bracts and bracteoles. The ovoid fruits
    are about 3 mm long.
facts:
  de: >-
    Die halb gespaltenen Seitenblättchen gleichen einem Ziegenfuß, was Aegopodium wörtlich bedeutet.
    Der Stickstoffzeiger stammt aus Auwäldern und ist in Gärten gefürchtet, weil jedes Ausläuferstück
    wieder austreibt.
  en: >-
    The half-split side leaflets resemble a goat's foot, the literal meaning of Aegopodium. This
    nitrogen indicator comes from floodplain woods and is dreaded in gardens because every scrap
    of runner regrows.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15, over_15]
  umbel_bracts: [none]
  umbel_bracteoles: [none]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, triangular]
  leaf_division: [multiply_divided, trifoliate]
  foliage_type: [celery_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, asymmetric]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, forest, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, shade]
