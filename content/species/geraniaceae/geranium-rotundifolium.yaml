id: 329
scientific_name: Geranium rotundifolium
author: L.
synonyms: []
common_names:
  de: Rundblättriger Storchschnabel
  de_ch: Rundblättriger Storchschnabel
  en: Round-leaved Crane's-bill
levels: [L3]
height_cm: [10, 40]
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
    de: Blüten rosa, am Grund hell, Kronblätter vorn abgerundet
    en: Flowers pink, pale at the base, petals rounded at the tip
  - organ: leaf
    de: Blätter nur seicht gelappt, oft rote Punkte in den Buchten
    en: Leaves only shallowly lobed, often with red dots in the bays
morphology:
  de: >-
    Die weichhaarige Einjährige trägt an Stängeln und Blattstielen rotköpfige Drüsenhaare. Ihre
    nierenförmig runden Blätter sind höchstens bis zur Mitte in breite, stumpf gekerbte Lappen
    eingeschnitten. Die spatelförmigen, rosa Kronblätter sind ungekerbt und wenig länger als der
    kurz bespitzte Kelch. Die glatten Teilfrüchte sind abstehend behaart.
  en: >-
    This softly hairy annual carries red-tipped glandular hairs on stems and leaf stalks. Its
    round to kidney-shaped leaves are cut at most halfway into broad, bluntly crenate lobes. The
    spoon-shaped pink petals have no notch and are little longer than the short-pointed sepals.
    The smooth mericarps have spreading hairs.
facts:
  de: >-
    Die mediterrane Art war lange auf Weinberge und warme Mauern beschränkt und erobert inzwischen
    Bahnhöfe und Städte. Der Name hilft doppelt: Rund sind sowohl die Blätter als auch die Spitzen
    der Kronblätter.
  en: >-
    Long confined to vineyards and warm walls, this Mediterranean species is now conquering railway
    stations and towns. The name helps twice over: both the leaves and the petal tips are round.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [round, kidney]
  leaf_division: [palmately_lobed]
  foliage_type: [rounded, hand_like]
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
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [ruderal, arable, rock]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
