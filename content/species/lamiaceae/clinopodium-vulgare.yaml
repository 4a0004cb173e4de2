id: 199
scientific_name: Clinopodium vulgare
author: L.
synonyms: [Satureja vulgaris, Calamintha clinopodium]
common_names:
  de: Wirbeldost
  de_ch: Wirbeldost
  en: Wild Basil
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten in ein bis vier dichten, fast kugeligen Scheinquirlen
    en: Flowers in one to four dense, almost globular whorls
  - organ: flower
    de: Quirle von borstlichen, zottig bewimperten Vorblättern umgeben
    en: Whorls surrounded by bristle-like, shaggy bracteoles
morphology:
  de: >-
    Der meist unverzweigte Stängel ist abstehend zottig behaart und trägt kurz gestielte, eiförmige,
    nur seicht gekerbte Blätter. Je 10–20 karminrosa Blüten stehen in wolligen Scheinquirlen,
    deren oberster den Trieb abschließt. Der Kelch ist röhrig und leicht gebogen. Zerrieben riecht
    die Pflanze nur schwach.
  en: >-
    The usually unbranched stem is shaggy with spreading hairs and bears short-stalked, ovate,
    barely crenate leaves. Carmine-pink flowers are packed 10–20 at a time into woolly whorls,
    the topmost of which ends the shoot. The calyx is tubular and slightly curved. Crushed foliage
    has only a faint smell.
facts:
  de: >-
    Er wächst in sonnigen Säumen, oft direkt neben dem viel stärker duftenden Echten Dost. Der
    griechische Gattungsname bedeutet Bettfüßchen: Die übereinanderstehenden Quirle erinnern an
    gedrechselte Möbelbeine.
  en: >-
    It grows along sunny wood margins, often right beside the far more fragrant Wild Marjoram.
    The Greek genus name means little bed-foot: the stacked whorls recall the turned legs of furniture.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls, head]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate, entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
