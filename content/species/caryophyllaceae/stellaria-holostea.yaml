id: 728
scientific_name: Stellaria holostea
author: L.
synonyms: [Rabelera holostea]
common_names:
  de: Große Sternmiere
  de_ch: Grossblütige Sternmiere
  en: Greater Stitchwort
levels: [BRONZE, SILVER]
height_cm: [15, 40]
flowering_months: [4, 6]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten groß, Kronblätter bis zur Mitte gespalten
    en: Flowers large, petals split to the middle
  - organ: leaf
    de: Blätter steif, lang zugespitzt, am Rand rau
    en: Leaves stiff, long-pointed, rough-edged
morphology:
  de: >-
    An vierkantigen, brüchigen Stängeln sitzen steife, schmal lanzettliche Blätter, die vom Grund
    an in eine lange Spitze auslaufen und am Rand rau sind. Die zwei bis drei Zentimeter breiten
    Blüten haben bis zur Mitte gespaltene Kronblätter von doppelter Kelchlänge. Die Tragblätter
    sind krautig grün, die Kapseln kugelig.
  en: >-
    Square, brittle stems bear stiff, narrowly lanceolate leaves that taper from the base to a
    long point and are rough along the edges. The flowers, two to three centimetres wide, have
    petals split to the middle and twice as long as the sepals. The bracts are leafy and the capsules
    globose.
facts:
  de: >-
    Die Kennart der Eichen-Hainbuchenwälder säumt im Frühling Hecken und Waldwege. Holostea heißt
    «ganz aus Knochen», vermutlich weil die Stängel an den gelenkartigen Knoten so leicht brechen.
  en: >-
    A character species of oak-hornbeam woods, it lines hedges and rides in spring. Holostea means
    'all bone', probably because the stems snap so readily at their joint-like nodes.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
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
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [grass_like, willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [half_shade]
