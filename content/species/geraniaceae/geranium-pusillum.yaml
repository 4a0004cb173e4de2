id: 326
scientific_name: Geranium pusillum
author: L.
synonyms: []
common_names:
  de: Zwerg-Storchschnabel
  de_ch: Kleiner Storchschnabel
  en: Small-flowered Crane's-bill
levels: [BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten blasslila, nur etwa fünf Millimeter breit
    en: Flowers pale lilac, only about five millimetres wide
  - organ: stem
    de: Stängel nur sehr kurz samtig behaart
    en: Stem with very short, velvety hairs only
morphology:
  de: >-
    Die ausgebreiteten Stängel sind gleichmäßig kurzflaumig, lange Haare fehlen. Die rundlichen,
    meist gegenständigen Blätter sind bis über die Mitte in keilige, dreizipfelige Abschnitte
    gespalten. Die blassvioletten, schwach ausgerandeten Kronblätter überragen den Kelch kaum,
    und nur fünf Staubblätter tragen Beutel. Die glatten Teilfrüchte sind anliegend behaart.
  en: >-
    The spreading stems are evenly and shortly downy, without long hairs. The roundish, mostly
    opposite leaves are cut beyond the middle into wedge-shaped, three-lobed segments. The pale
    violet, slightly notched petals barely exceed the calyx, and only five stamens bear anthers.
    The smooth mericarps have appressed hairs.
facts:
  de: >-
    Pusillus heißt winzig und gilt den Blüten, die sich meist selbst bestäuben. Der Stickstoffzeiger
    wächst in Äckern, Weinbergen und an Dorfwegen. Klein ist hier alles: die Krone, die Haare
    und die Zahl der Staubbeutel.
  en: >-
    Pusillus means tiny and applies to the flowers, which mostly pollinate themselves. This nitrogen
    indicator grows in fields, vineyards and village lanes. Everything about it is small: the
    corolla, the hairs and the number of anthers.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [round, kidney]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like, rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
