id: 179
scientific_name: Cerastium glomeratum
author: Thuill.
synonyms: []
common_names:
  de: Knäuel-Hornkraut
  de_ch: Knäuel-Hornkraut
  en: Sticky Mouse-ear
levels: [SILVER]
height_cm: [5, 30]
flowering_months: [4, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten dicht geknäuelt, Stiele kürzer als der Kelch
    en: Flowers tightly clustered, stalks shorter than the calyx
  - organ: habit
    de: Gelbgrün, oben drüsig klebrig, alle Triebe blühend
    en: Yellow-green, sticky above, every shoot flowering
morphology:
  de: >-
    Einjährige, auffallend gelbgrüne Pflanze mit abstehender, oben drüsiger Behaarung. Die Blätter
    sind breit eiförmig und stumpf. Die kleinen, oft geschlossen bleibenden Blüten drängen sich
    auf sehr kurzen Stielen zu Knäueln. Ihre Tragblätter sind ganz krautig, und lange Haare überragen
    pinselartig die Spitzen der Kelchblätter.
  en: >-
    A strikingly yellow-green annual with spreading hairs that are glandular above. The leaves
    are broadly ovate and blunt. The small flowers, which often stay closed, are packed into clusters
    on very short stalks. Their bracts are entirely green, and long hairs project like a brush
    beyond the sepal tips.
facts:
  de: >-
    Glomeratum bedeutet «geknäuelt». Der Selbstbestäuber keimt oft im Herbst und fruchtet schon
    im Frühjahr auf Äckern, an Wegen und in lückigen Rasen. Er wurde weltweit verschleppt.
  en: >-
    Glomeratum means 'wound into a ball'. This self-pollinator often germinates in autumn and
    fruits by spring in fields, along paths and in patchy lawns. It has been carried all over
    the world.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme, head]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
