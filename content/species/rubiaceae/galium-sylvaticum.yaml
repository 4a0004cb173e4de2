id: 311
scientific_name: Galium sylvaticum
author: L.
synonyms: []
common_names:
  de: Wald-Labkraut
  de_ch: Wald-Labkraut
  en: Wood Bedstraw
levels: [SILVER]
height_cm: [40, 120]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel rund, glatt, bläulich bereift
    en: Stem round, smooth, with a bluish bloom
  - organ: leaf
    de: Blätter meist zu acht, breit lanzettlich, unterseits blaugrün
    en: Leaves usually in eights, broadly lanceolate, blue-green beneath
morphology:
  de: >-
    Die kahle Staude wächst ohne Ausläufer buschig aufrecht. Ihre dünnen, kurz bespitzten Blätter
    sind 2–4 cm lang und bis 1 cm breit. Die weit ausladende, schleierartige Rispe trägt an haarfeinen
    Stielen 2–3 mm breite, leicht becherförmige weiße Blüten, die als Knospen nicken. Die Früchte
    sind glatt.
  en: >-
    This hairless perennial grows upright and bushy, without runners. Its thin, shortly pointed
    leaves are 2–4 cm long and up to 1 cm wide. The wide, veil-like panicle bears slightly cupped
    white flowers, 2–3 mm across, on hair-fine stalks; they nod in bud. The fruits are smooth.
facts:
  de: >-
    Es ist eine Kennart der Eichen-Hainbuchenwälder auf sommerwarmem Lehm. Junge Triebe ähneln
    dem Waldmeister, duften aber nicht. Zur Probe rollt man den Stängel zwischen den Fingern:
    Er hat keine Kanten.
  en: >-
    It is characteristic of oak and hornbeam woods on loam that warms in summer. Young shoots
    resemble Woodruff but have no scent. To check, roll the stem between your fingers: it has
    no corners.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, shade]
