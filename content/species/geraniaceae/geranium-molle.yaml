id: 324
scientific_name: Geranium molle
author: L.
synonyms: []
common_names:
  de: Weicher Storchschnabel
  de_ch: Weicher Storchschnabel
  en: Dove's-foot Crane's-bill
levels: [SILVER]
height_cm: [10, 30]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel mit langen, weichen, abstehenden Haaren
    en: Stem with long, soft, spreading hairs
  - organ: flower
    de: Blüten kräftig rosa, Kronblätter tief ausgerandet
    en: Flowers bright pink, petals deeply notched
morphology:
  de: >-
    Die liegenden bis aufsteigenden Stängel tragen neben kurzen auch ein bis zwei Millimeter lange,
    zottige Haare. Die samtigen, rundlichen Blätter sind bis etwa zur Mitte gespalten, die oberen
    stehen wechselständig. In den rund zentimeterbreiten, purpurrosa Blüten haben alle zehn Staubblätter
    Beutel. Die Teilfrüchte sind kahl und querrunzelig.
  en: >-
    Besides short hairs, the prostrate to ascending stems carry shaggy ones one to two millimetres
    long. The velvety, roundish leaves are cut to about the middle, and the upper ones are alternate.
    In the purplish-pink flowers, around a centimetre wide, all ten stamens have anthers. The
    mericarps are hairless and wrinkled crosswise.
facts:
  de: >-
    Die wärmeliebende Art keimt in den Lücken sandiger Scherrasen und überwintert als Rosette.
    Molle heißt weich. Paradox, aber gut zu merken: Der Storchschnabel mit dem zottigsten Stängel
    hat kahle Früchte.
  en: >-
    This warmth-loving species germinates in gaps in sandy lawns and overwinters as a rosette.
    Molle means soft. A paradox worth remembering: the small crane's-bill with the shaggiest stem
    has hairless fruits.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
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
  leaf_arrangement: [alternate, basal]
  leaf_shape: [round, kidney]
  leaf_division: [palmately_divided, palmately_lobed]
  foliage_type: [hand_like, rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [ruderal, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
