id: 797
scientific_name: Viburnum opulus
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Schneeball
  de_ch: Gemeiner Schneeball
  en: Guelder-rose
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [150, 400]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Rohe Früchte, Rinde und Blätter können Erbrechen und Durchfall verursachen; die Früchte ähneln
    Roten Johannisbeeren.
  en: >-
    Raw fruits, bark and leaves can cause vomiting and diarrhoea; the fruits resemble red currants.
key_features:
  - organ: flower
    de: Schirmrispe mit Kranz großer, steriler Randblüten
    en: Corymb ringed by large, sterile outer flowers
  - organ: leaf
    de: Blätter dreilappig, Stiel mit napfförmigen Drüsen
    en: Leaves three-lobed, stalk with cup-shaped glands
  - organ: fruit
    de: Glasig rote Früchte, bis in den Winter hängend
    en: Glassy red fruits hanging on into winter
morphology:
  de: >-
    Der Strauch hat kahle, kantige Zweige und gegenständige, ahornähnliche Blätter mit drei bis
    fünf buchtig gezähnten Lappen. Am Blattstiel sitzen Nektardrüsen und fädliche Nebenblätter.
    In den flachen Schirmrispen umgeben 1,5–2,5 cm breite, schneeweiße Schaublüten die kleinen
    fruchtbaren. Die roten Steinfrüchte enthalten einen flachen, herzförmigen Kern.
  en: >-
    This shrub has hairless, angled twigs and opposite, maple-like leaves with three to five coarsely
    toothed lobes. The leaf stalk carries nectar glands and thread-like stipules. In the flat
    corymbs, snow-white showy flowers 1.5–2.5 cm wide surround the small fertile ones. The red
    drupes contain a flat, heart-shaped stone.
facts:
  de: >-
    Er zeigt in Auen und Hecken feuchte Böden an. Die meisten Vögel verschmähen die Früchte lange,
    Seidenschwänze nehmen sie im Winter. Echte «Schneebälle» trägt nur die Gartenform, deren Blüten
    alle steril sind.
  en: >-
    In floodplains and hedges it indicates moist soil. Most birds long ignore the fruits, but
    waxwings take them in winter. Only the garden form, whose flowers are all sterile, bears true
    'snowballs'.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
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
  leaf_shape: [ovate, round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [red, green]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, forest, water]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
