id: 323
scientific_name: Geranium dissectum
author: L.
synonyms: []
common_names:
  de: Schlitzblättriger Storchschnabel
  de_ch: Schlitzblättriger Storchschnabel
  en: Cut-leaved Crane's-bill
levels: [SILVER]
height_cm: [10, 50]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter fast bis zum Grund in linealische Zipfel zerschlitzt
    en: Leaves slit almost to the base into linear segments
  - organ: flower
    de: Blüten klein, purpurrot, kurz gestielt, das Laub nicht überragend
    en: Flowers small, purple-red, short-stalked, not overtopping the leaves
morphology:
  de: >-
    Der ästige Stängel ist rückwärts abstehend behaart und oben drüsig. Die rundlichen Blätter
    sind in fünf bis sieben schmale, nochmals gespaltene Abschnitte geteilt. Die paarigen Blüten
    sitzen auf kurzen Stielen zwischen den Blättern. Ihre ausgerandeten, karminroten Kronblätter
    sind etwa so lang wie der begrannte Kelch. Frucht und Schnabel tragen Drüsenhaare.
  en: >-
    The branching stem has backward-spreading hairs and is glandular above. The roundish leaves
    are divided into five to seven narrow segments that are split again. The paired flowers sit
    on short stalks among the leaves. Their notched carmine petals are about as long as the awned
    sepals. Fruit and beak carry glandular hairs.
facts:
  de: >-
    Der Lehmzeiger kam mit dem Ackerbau aus dem Mittelmeerraum und hat in Rapsfeldern zugenommen.
    Der ebenso fein zerteilte Tauben-Storchschnabel hebt seine größeren Blüten auf langen Stielen
    über das Laub.
  en: >-
    This indicator of loam arrived from the Mediterranean with farming and has increased in rape
    fields. The equally finely cut Long-stalked Crane's-bill lifts its larger flowers well above
    the foliage.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [round, kidney]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [entire, toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
