id: 331
scientific_name: Geranium sylvaticum
author: L.
synonyms: []
common_names:
  de: Wald-Storchschnabel
  de_ch: Wald-Storchschnabel
  en: Wood Crane's-bill
levels: [L1, L2, L3, SILVER]
height_cm: [30, 70]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Die Blätter ähneln denen des Blauen und des Gelben Eisenhuts, die tödlich giftig sind und
    an denselben Stellen wachsen, aber keine Nebenblätter haben.
  en: >-
    The leaves resemble those of deadly Monk's-hood and Wolf's-bane, which grow in the same places
    but have no stipules.
key_features:
  - organ: flower
    de: Blüten rotviolett mit weißer Mitte, Stiele bleiben aufrecht
    en: Flowers red-violet with a white centre, stalks staying upright
  - organ: leaf
    de: Blätter handförmig geteilt, Abschnitte breit und grob gezähnt
    en: Leaves palmately divided, segments broad and coarsely toothed
morphology:
  de: >-
    Der aufrechte Stängel gabelt sich oben in einen reichen, drüsig behaarten Blütenstand. Die
    großen Blätter sind bis über die Mitte in fünf bis sieben breit rautenförmige, eingeschnitten
    gezähnte Abschnitte geteilt. Die zwei bis drei Zentimeter breiten Blüten blicken nach oben.
    Ihre Staubfäden verbreitern sich zum Grund nur allmählich.
  en: >-
    The upright stem forks above into a full, glandular inflorescence. The large leaves are divided
    beyond the middle into five to seven broadly diamond-shaped, deeply toothed segments. The
    flowers, two to three centimetres wide, face upwards. Their filaments widen only gradually
    towards the base.
facts:
  de: >-
    Trotz des Namens prägt er vor allem gedüngte Bergwiesen und Hochstaudenfluren. Neben zwittrigen
    Pflanzen gibt es rein weibliche mit kleineren Blüten. Nichtblühend ähneln seine Blätter denen
    der Trollblume, sind aber behaart.
  en: >-
    Despite its name it is most typical of manured mountain meadows and tall-herb stands. Besides
    bisexual plants there are purely female ones with smaller flowers. Out of flower its leaves
    resemble those of Globeflower, but are hairy.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [contrasting_center, veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, alternate, basal]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [meadow, tall_herbs, forest_edge]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
