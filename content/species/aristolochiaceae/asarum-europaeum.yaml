id: 73
scientific_name: Asarum europaeum
author: L.
synonyms: []
common_names:
  de: Europäische Haselwurz
  de_ch: Europäische Haselwurz
  en: Asarabacca
levels: [L3]
height_cm: [5, 10]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile sind giftig; sie enthalten Asaron und können die Haut reizen.
  en: All parts are poisonous; they contain asarone and can irritate the skin.
key_features:
  - organ: leaf
    de: Blätter nierenförmig, ganzrandig, dunkelgrün glänzend, wintergrün
    en: Leaves kidney-shaped, entire, glossy dark green, evergreen
  - organ: flower
    de: Braunpurpurne, dreizipfelige Glockenblüte dicht am Boden
    en: Brownish-purple, three-lobed, bell-shaped flower at ground level
morphology:
  de: >-
    Die kriechende Grundachse bildet jedes Jahr zwei fast gegenständige, lang gestielte, nierenförmige
    Blätter, die ledrig glänzen und überwintern. Zwischen ihnen sitzt, oft im Falllaub verborgen,
    eine einzelne, außen behaarte Blüte mit drei braunpurpurnen Zipfeln und zwölf Staubblättern.
    Zerrieben riecht die ganze Pflanze pfefferartig.
  en: >-
    Each year the creeping stem produces two almost opposite, long-stalked, kidney-shaped leaves,
    which are leathery, glossy and last the winter. Between them, often hidden in leaf litter,
    sits a single flower, hairy outside, with three brownish-purple lobes and twelve stamens.
    The whole plant smells peppery when crushed.
facts:
  de: >-
    Die versteckten Blüten bestäuben sich meist selbst, und Ameisen verbreiten die Samen. Oft
    wächst die Art unter Haselsträuchern; sie zeigt kalkreichen, lehmigen Mullboden in Laubwäldern
    an.
  en: >-
    The hidden flowers mostly pollinate themselves, and ants disperse the seeds. The species often
    grows beneath hazel bushes and indicates lime-rich, loamy soil with mull humus in broadleaved
    woods.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, purple]
  flower_shape: [bell]
  flower_shade: [dark]
  petal_count: [three]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [nodding, sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [kidney]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [shade]
