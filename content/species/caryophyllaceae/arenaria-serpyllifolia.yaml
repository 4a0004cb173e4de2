id: 65
scientific_name: Arenaria serpyllifolia
author: L.
synonyms: []
common_names:
  de: Quendel-Sandkraut
  de_ch: Quendelblättriges Sandkraut
  en: Thyme-leaved Sandwort
levels: [L3, BRONZE, SILVER]
height_cm: [3, 25]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter ungeteilt, kürzer als der spitze Kelch
    en: Petals undivided, shorter than the pointed sepals
  - organ: leaf
    de: Blätter sitzend, spitz eiförmig, nur wenige Millimeter lang
    en: Leaves sessile, pointed ovate, only a few millimetres long
morphology:
  de: >-
    Graugrünes, kurz rauhaariges Pflänzchen, das sich vom Grund an sparrig gabelt. Die sitzenden,
    eiförmig zugespitzten Blätter werden kaum über fünf Millimeter lang. Die kleinen weißen Blüten
    haben ganzrandige Kronblätter, die von den lanzettlichen Kelchblättern deutlich überragt werden.
    Die bauchige Kapsel öffnet sich mit sechs Zähnen.
  en: >-
    A small, grey-green, shortly rough-haired plant that forks widely from the base. The sessile,
    ovate, pointed leaves hardly exceed five millimetres. The little white flowers have entire
    petals that are clearly overtopped by the lanceolate sepals. The flask-shaped capsule opens
    by six teeth.
facts:
  de: >-
    Der kurzlebige Lückenbüßer wächst auf Mauerkronen, Bahnschotter und in offenen Trockenrasen.
    Seine Blättchen erinnern an Quendel, also Thymian, duften aber nicht. Dürrezeiten überdauert
    er als Samen.
  en: >-
    This short-lived gap-filler grows on wall tops, railway ballast and open dry turf. Its little
    leaves recall those of thyme but have no scent. It outlasts droughts in the form of seed.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [rough]
  leaf_color: [gray, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, dry_grassland, arable]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
