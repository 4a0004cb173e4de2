id: 725
scientific_name: Stellaria alsine
author: Grimm
synonyms: [Stellaria uliginosa]
common_names:
  de: Quell-Sternmiere
  de_ch: Moor-Sternmiere
  en: Bog Stitchwort
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter tief gespalten, kürzer als der Kelch
    en: Petals deeply split, shorter than the sepals
  - organ: stem
    de: Stängel vierkantig, kahl, schlaff
    en: Stem square, hairless, weak
  - organ: habitat
    de: Kalkarme Quellfluren und nasse Waldwege
    en: Lime-poor springs and wet forest tracks
morphology:
  de: >-
    Die schlaffen, vierkantigen und kahlen Stängel bilden lockere Rasen. Ihre sitzenden, länglich
    elliptischen Blätter sind bläulich grün und nur am Grund bewimpert. Die armblütigen Blütenstände
    stehen scheinbar seitlich. Fast bis zum Grund geteilte Kronblätter mit spreizenden Zipfeln
    bleiben deutlich kürzer als der unten trichterförmige Kelch.
  en: >-
    Weak, square, hairless stems form loose mats. Their sessile, oblong-elliptic leaves are bluish
    green and fringed only at the base. The few-flowered inflorescences appear to be lateral.
    The petals, split almost to the base into diverging lobes, are clearly shorter than the calyx,
    which is funnel-shaped below.
facts:
  de: >-
    Sie zeigt kühles, kalkarmes Sickerwasser an und ist deshalb in Silikatgebirgen häufig. Was
    in der Blüte als Stern auffällt, sind hier die grünen Kelchblätter und nicht die Krone.
  en: >-
    It indicates cool, lime-poor seepage and is therefore common in siliceous uplands. In this
    species the star that catches the eye is made by the green sepals rather than the petals.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme, axillary]
  inflorescence_outline: [spray]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny, willow_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [half_shade]
