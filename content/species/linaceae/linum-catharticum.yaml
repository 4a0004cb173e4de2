id: 425
scientific_name: Linum catharticum
author: L.
synonyms: []
common_names:
  de: Purgier-Lein
  de_ch: Purgier-Lein
  en: Fairy Flax
levels: [L2, L3, SILVER]
height_cm: [5, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Durch den Bitterstoff Linin schwach giftig.
  en: Mildly poisonous because of the bitter compound linin.
key_features:
  - organ: flower
    de: Blüten klein, weiß mit gelbem Grund, Knospen nickend
    en: Flowers small, white with a yellow base, buds nodding
  - organ: leaf
    de: Blätter gegenständig, länglich, einnervig, kahl
    en: Leaves opposite, oblong, one-veined, hairless
morphology:
  de: >-
    Zartes, kahles Pflänzchen mit fadendünnem, oben locker gabelig verzweigtem Stängel. Die entfernt
    stehenden, länglichen Blätter sind gegenständig und etwa einen Zentimeter lang. Vor dem Aufblühen
    nicken die lang gestielten Blüten. Sie haben fünf ungeteilte weiße Kronblätter mit gelbem
    Grund, fünf Staubblätter und fünf Griffel. Die Kapsel ist kugelig.
  en: >-
    A delicate, hairless little plant with a thread-thin stem, loosely forked above. The widely
    spaced, oblong leaves are opposite and about a centimetre long. The long-stalked flowers nod
    before opening. They have five undivided white petals with a yellow base, five stamens and
    five styles. The capsule is globose.
facts:
  de: >-
    Als einziger heimischer Lein hat er gegenständige Blätter und wird deshalb oft für ein Nelkengewächs
    gehalten. Der Magerkeitszeiger wächst in Kalkrasen ebenso wie in wechselnassen Flachmooren.
  en: >-
    As the only native flax with opposite leaves, it is often taken for a member of the pink family.
    An indicator of poor soil, it grows in limestone turf and seasonally wet fens alike.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland, wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, damp]
  soil_reaction: [calcareous]
  light: [sun]
