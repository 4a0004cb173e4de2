id: 334
scientific_name: Geum urbanum
author: L.
synonyms: []
common_names:
  de: Echte Nelkenwurz
  de_ch: Echte Nelkenwurz
  en: Wood Avens
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [25, 90]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Kugeliges Klettköpfchen mit hakigen Griffeln
    en: Globular bur with hooked styles
  - organ: leaf
    de: Stängelblätter dreizählig mit großen, laubigen Nebenblättern
    en: Stem leaves trifoliate with large, leafy stipules
  - organ: flower
    de: Kleine, aufrechte, gelbe Blüten
    en: Small, upright, yellow flowers
morphology:
  de: >-
    Aus einer wintergrünen Rosette leierförmig gefiederter Blätter wächst ein locker verzweigter,
    behaarter Stängel. Seine dreizähligen Blätter wirken durch die großen Nebenblätter fünfteilig.
    Die kleinen gelben Blüten stehen aufrecht, zwischen den rundlichen Kronblättern ist der Kelch
    sichtbar. Dieser schlägt sich später zurück und gibt das sitzende, hakige Fruchtköpfchen frei.
  en: >-
    A loosely branched, hairy stem grows from a wintergreen rosette of lyrate leaves. Large stipules
    make its trifoliate leaves look five-parted. The small yellow flowers face upwards, with the
    sepals showing between the rounded petals. These sepals later fold back and expose the sessile,
    hooked fruiting head.
facts:
  de: >-
    Jeder Griffel hat einen S-förmigen Knick; dort bricht die Spitze ab, und ein Haken bleibt
    stehen. So wandert der Stickstoffzeiger mit Hunden und Spaziergängern die Waldwege entlang.
    Das Rhizom riecht nach Gewürznelken.
  en: >-
    Each style has an S-shaped kink where the tip breaks off, leaving a hook. In this way the
    nitrogen indicator travels along woodland paths with dogs and walkers. The rhizome smells
    of cloves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx, reflexed]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [obovate, diamond]
  leaf_division: [pinnate, trifoliate]
  foliage_type: [celery_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  leaflet_count: [5_to_9, 2_to_4]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [hooks]
  habitat: [forest_edge, forest, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, shade]
