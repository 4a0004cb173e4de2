id: 753
scientific_name: Trifolium arvense
author: L.
synonyms: []
common_names:
  de: Hasen-Klee
  de_ch: Hasen-Klee
  en: Hare's-foot Clover
levels: [BRONZE, SILVER]
height_cm: [8, 30]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Walzliche, flauschige, graurosa Köpfe
    en: Cylindrical, fluffy, greyish-pink heads
  - organ: leaf
    de: Drei schmale, weich behaarte Blättchen
    en: Three narrow, softly hairy leaflets
morphology:
  de: >-
    Die zierliche Einjährige ist weich behaart und oft rötlich überlaufen. Ihre kurz gestielten
    Blätter haben schmal längliche, nur vorn gezähnelte Blättchen. Die gestielten Köpfe strecken
    sich zu kleinen Walzen. Darin verschwinden die winzigen, erst weißen, dann rosa Kronen zwischen
    den viel längeren, federig behaarten Kelchzähnen.
  en: >-
    This dainty annual is softly hairy and often flushed red. Its short-stalked leaves have narrowly
    oblong leaflets, finely toothed only at the tip. The stalked heads lengthen into small cylinders.
    Within them the tiny corollas, first white and then pink, vanish among the much longer, feathery
    calyx teeth.
facts:
  de: >-
    Die pelzigen Köpfe erinnern an Hasenpfoten. Der Kalkflüchter besiedelt Sandrasen, Felsköpfe
    und Bahngelände; dort trägt der Wind die Früchte mitsamt dem haarigen Kelch davon. Als Futter
    ist er wertlos.
  en: >-
    The furry heads recall a hare's paws. Avoiding lime, it colonises sandy turf, rock outcrops
    and railway land, where wind carries off the fruits in their hairy calyx. It is worthless
    as fodder.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [ball, candle]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, elliptic]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed, spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [dry_grassland, ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
