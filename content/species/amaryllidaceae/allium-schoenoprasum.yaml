id: 31
scientific_name: Allium schoenoprasum
author: L.
synonyms: []
common_names:
  de: Schnittlauch
  de_ch: Schnittlauch
  en: Chives
levels: [L3]
height_cm: [10, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: Not poisonous to people; the sap irritates only sensitised skin after repeated
  handling.
key_features:
  - organ: leaf
    de: Blätter rund, röhrig, nach Lauch riechend
    en: Leaves round, tubular, smelling of onion
  - organ: flower
    de: Dichte, lila Kugeldolde ohne Brutzwiebeln
    en: Dense, round lilac umbel without bulbils
morphology:
  de: >-
    Büschelig wachsende Pflanze mit schlanken Zwiebeln und glatten, hohlen, stielrunden Blättern.
    Der ebenfalls hohle Stängel ist nur im unteren Drittel beblättert. Über einer kurzen, häutigen
    Hülle steht die kopfige Scheindolde. Die spitzen, rosa bis violetten Perigonblätter haben
    einen dunklen Mittelnerv und sind deutlich länger als die Staubblätter.
  en: >-
    A clump-forming plant with slender bulbs and smooth, hollow, cylindrical leaves. The stem,
    also hollow, is leafy only in its lowest third. The head-like umbel stands above a short papery
    spathe. The pointed, pink to violet tepals have a dark midvein and are clearly longer than
    the stamens.
facts:
  de: >-
    Wild wächst die bekannte Gartenpflanze in überrieselten Quellfluren der Alpen und auf Flusskies,
    oft viel kräftiger als im Beet. Schoenoprasum bedeutet Binsenlauch und beschreibt die Blätter.
  en: >-
    In the wild this familiar garden plant grows in Alpine spring flushes and on river gravel,
    often far sturdier than in cultivation. Schoenoprasum means rush leek and describes the leaves.
traits:
  plant_group: [herb]
  growth_form: [upright, tuft]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [garlic]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel, head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round, three_sided]
  fruit_appendage: [none]
  habitat: [wetland, water, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
