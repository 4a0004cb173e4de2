id: 610
scientific_name: Ranunculus repens
author: L.
synonyms: []
common_names:
  de: Kriechender Hahnenfuß
  de_ch: Kriechender Hahnenfuss
  en: Creeping Buttercup
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig, der frische Saft kann die Haut röten.
  en: Mildly poisonous; the fresh sap can redden the skin.
key_features:
  - organ: habit
    de: Lange oberirdische, wurzelnde Ausläufer
    en: Long, rooting runners above ground
  - organ: leaf
    de: Dreizählig, Mittelblättchen deutlich gestielt
    en: Three leaflets, the middle one clearly stalked
  - organ: flower
    de: Kelch anliegend, Blütenstiel gefurcht
    en: Sepals appressed, flower stalk furrowed
morphology:
  de: >-
    Die Pflanze treibt lange, beblätterte Ausläufer, die an den Knoten wurzeln. Ihre dreizähligen,
    oft hell gefleckten Grundblätter haben ein deutlich gestieltes Mittelblättchen; alle Teilblätter
    sind gelappt und gezähnt. Die goldgelben Blüten stehen auf gefurchten Stielen an aufsteigenden
    Stängeln, und die Kelchblätter liegen der Krone locker an.
  en: >-
    The plant sends out long, leafy runners that root at the nodes. Its basal leaves, often pale-blotched,
    have three lobed and toothed leaflets, the middle one distinctly stalked. Golden flowers stand
    on furrowed pedicels on ascending stems, and the sepals lie loosely against the petals.
facts:
  de: >-
    Er zeigt verdichtete, feuchte Lehmböden an und erträgt Tritt wie Überflutung. Mit seinen Ausläufern
    schließt er Lücken in Rasen, Äckern und Gärten innerhalb eines einzigen Sommers.
  en: >-
    It indicates compacted, moist loam and tolerates both trampling and flooding. With its runners
    it fills gaps in lawns, fields and gardens within a single summer.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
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
  leaf_arrangement: [basal, alternate]
  leaf_shape: [ovate]
  leaf_division: [trifoliate, palmately_divided]
  foliage_type: [hand_like, celery_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [appressed, spreading]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [meadow, ruderal, arable]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
