id: 603
scientific_name: Ranunculus bulbosus
author: L.
synonyms: []
common_names:
  de: Knolliger Hahnenfuß
  de_ch: Knolliger Hahnenfuss
  en: Bulbous Buttercup
levels: [L1, L2, L3, SILVER]
height_cm: [15, 40]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Kraut und Knolle sind giftig und stark hautreizend.
  en: Foliage and corm are poisonous and strongly irritate the skin.
key_features:
  - organ: flower
    de: Kelchblätter zurückgeschlagen, Blütenstiel gefurcht
    en: Sepals reflexed, flower stalk furrowed
  - organ: stem
    de: Stängel am Grund knollig verdickt, ohne Ausläufer
    en: Stem swollen into a corm at the base, no runners
morphology:
  de: >-
    Der unten abstehend behaarte Stängel ist dicht unter der Erdoberfläche knollig verdickt. Die
    Grundblätter sind dreizählig, mit gestieltem Mittelabschnitt und gelappten Teilblättern. Die
    glänzend gelben Blüten sitzen auf gefurchten Stielen; ihre Kelchblätter sind scharf nach unten
    geschlagen und liegen dem Stiel an. Ausläufer fehlen.
  en: >-
    The stem, spreading-hairy below, swells into a corm just beneath the soil surface. The basal
    leaves have three lobed leaflets, the middle one stalked. Shining yellow flowers sit on furrowed
    stalks; their sepals are bent sharply down against the pedicel. There are no runners.
facts:
  de: >-
    Dank der Speicherknolle übersteht er die Sommerdürre ohne Laub. Er zeigt magere, trockene
    Wiesen an. Merkhilfe: Die Kelchblätter weisen nach unten zur Knolle, Ausgraben ist also unnötig.
  en: >-
    Its storage corm lets it sit out summer drought without foliage. It indicates poor, dry meadows.
    As a reminder, the sepals point down to the corm, so there is no need to dig.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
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
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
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
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading, appressed]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
