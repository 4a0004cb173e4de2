id: 455
scientific_name: Malva sylvestris
author: L.
synonyms: []
common_names:
  de: Wilde Malve
  de_ch: Wilde Malve
  en: Common Mallow
levels: [L3, SILVER]
height_cm: [30, 120]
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
    de: Kronblätter purpurrosa mit dunklen Streifen, tief ausgerandet
    en: Petals purplish pink with dark stripes, deeply notched
  - organ: leaf
    de: Blätter rundlich, mit drei bis sieben gekerbten Lappen
    en: Leaves roundish, with three to seven crenate lobes
morphology:
  de: >-
    Der rauhaarige Stängel wächst aufsteigend bis aufrecht. Seine Blätter sind efeuähnlich gelappt,
    aber nie bis zum Grund geteilt. Die Blüten stehen zu zwei bis sechs in den Achseln; ihre dunkel
    gestreiften Kronblätter sind drei- bis viermal so lang wie der Kelch. Die Teilfrüchte haben
    einen netzig grubigen Rücken.
  en: >-
    The roughly hairy stem is ascending to upright. Its leaves are lobed like ivy but never divided
    to the base. The flowers stand two to six in the axils, their dark-striped petals three to
    four times as long as the calyx. The mericarps have a netted, pitted back.
facts:
  de: >-
    Die alte Siedlungsbegleiterin liebt warme, nährstoffreiche Wegränder. An ihren Früchten saugen
    oft Scharen von Feuerwanzen. Vom französischen Namen der Pflanze stammt die Farbbezeichnung
    mauve; die Streifen weisen Bienen zum Nektar.
  en: >-
    This old companion of settlements likes warm, fertile waysides. Crowds of firebugs often suck
    at its fruits. The colour mauve takes its name from the French for this plant; the stripes
    guide bees to the nectar.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [over_20, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [round, kidney]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like, rounded]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round, flat]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
