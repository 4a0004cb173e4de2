id: 234
scientific_name: Dianthus carthusianorum
author: L.
synonyms: []
common_names:
  de: Kartäuser-Nelke
  de_ch: Kartäuser-Nelke
  en: Carthusian Pink
levels: [L1, L2, L3, SILVER]
height_cm: [15, 50]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten purpurn, kopfig gehäuft zwischen braunen Hochblättern
    en: Flowers magenta, clustered in a head among brown bracts
  - organ: leaf
    de: Blätter linealisch, paarweise zu langer Scheide verwachsen
    en: Leaves linear, joined in pairs into a long sheath
morphology:
  de: >-
    Kahle Staude mit steifen, meist unverzweigten Stängeln. Die grasartigen Blattpaare sind zu
    einer Scheide verwachsen, die mehrmals so lang wie die Blattbreite ist. Am Stängelende sitzen
    mehrere Blüten kopfig zwischen lederbraunen, begrannten Schuppen. Die dunkel purpurrosa Kronblätter
    sind vorn gezähnt, der Kelch ist braunrot.
  en: >-
    A hairless perennial with stiff, mostly unbranched stems. The grass-like leaf pairs are fused
    into a sheath several times as long as the leaf is wide. At the stem tip several flowers sit
    in a head among leathery brown, awned scales. The deep magenta petals are toothed, the calyx
    brownish red.
facts:
  de: >-
    Der Name wird meist auf die Klostergärten der Kartäuser zurückgeführt. Die enge Kelchröhre
    macht sie zur typischen Tagfalterblume; sie kennzeichnet sonnige, ungedüngte Halbtrockenrasen
    und wird oft an Böschungen angesät.
  en: >-
    The name is usually traced to the gardens of Carthusian monasteries. Its narrow calyx tube
    makes it a typical butterfly flower; it marks sunny, unfertilised dry grassland and is often
    sown on embankments.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [salver]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [fringed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [fused_pair]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
