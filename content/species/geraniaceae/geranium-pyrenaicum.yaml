id: 327
scientific_name: Geranium pyrenaicum
author: Burm. f.
synonyms: []
common_names:
  de: Pyrenäen-Storchschnabel
  de_ch: Pyrenäen-Storchschnabel
  en: Hedgerow Crane's-bill
levels: [L1, L2, L3, SILVER]
height_cm: [25, 60]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: nb
origin:
  ch: I
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter violett, tief ausgerandet, doppelt so lang wie der Kelch
    en: Petals violet, deeply notched, twice as long as the sepals
  - organ: leaf
    de: Blätter rundlich, bis zur Mitte in stumpfe Lappen geteilt
    en: Leaves roundish, cut halfway into blunt lobes
morphology:
  de: >-
    Die ausdauernde, weich behaarte Pflanze hat lange, aufsteigende Stängel mit gegenständigen
    Blättern. Die runden Grundblätter sind in sieben bis neun breite, nur vorn gekerbte Abschnitte
    gespalten. Die paarigen, rotvioletten Blüten messen etwa anderthalb Zentimeter und wirken
    durch die tiefe Kerbe fast zehnzählig. Die Fruchtstiele knicken abwärts.
  en: >-
    This softly hairy perennial has long, ascending stems with opposite leaves. The round basal
    leaves are split into seven to nine broad segments, notched only at the front. The paired
    red-violet flowers measure about one and a half centimetres and look almost ten-petalled because
    of the deep cleft. The fruit stalks bend downwards.
facts:
  de: >-
    Aus den Gebirgen Südeuropas gelangte die Art um 1800 in Gärten und breitete sich dann entlang
    von Wegen und Bahnlinien aus. Sie sieht aus wie ein in allen Teilen vergrößerter Weicher Storchschnabel.
  en: >-
    From the mountains of southern Europe it entered gardens around 1800 and then spread along
    roads and railways. It looks like a Dove's-foot Crane's-bill enlarged in every part.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [round, kidney]
  leaf_division: [palmately_divided, palmately_lobed]
  foliage_type: [hand_like, rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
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
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [ruderal, meadow, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
