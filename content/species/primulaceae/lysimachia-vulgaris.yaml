id: 449
scientific_name: Lysimachia vulgaris
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Gilbweiderich
  de_ch: Gemeiner Gilbweiderich
  en: Yellow Loosestrife
levels: [BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten goldgelb, in endständiger Rispe; Kelchzipfel rot gerandet
    en: Flowers golden, in a terminal panicle; calyx lobes red-edged
  - organ: leaf
    de: Blätter gegenständig oder zu drei bis vier quirlig
    en: Leaves opposite or in whorls of three to four
morphology:
  de: >-
    Die hohe, kurz weichhaarige Staude bildet mit unterirdischen Ausläufern Gruppen. Ihre eilanzettlichen,
    ganzrandigen Blätter sind sehr kurz gestielt, bis 14 cm lang und fein drüsig punktiert. Die
    schalenförmigen Blüten haben fünf am Rand kahle Zipfel; ihre Staubfäden sind unten zu einer
    Röhre verwachsen.
  en: >-
    This tall, shortly downy perennial forms patches by underground runners. Its ovate-lanceolate,
    entire leaves are very short-stalked, up to 14 cm long and finely gland-dotted. The cup-shaped
    flowers have five lobes with hairless margins, and their filaments are joined below into a
    tube.
facts:
  de: >-
    Die Blüten dieser Sumpf- und Uferpflanze bieten fettes Öl statt Nektar. Schenkelbienen sammeln
    es für ihre Larven und zum Abdichten der Brutzellen. Gilb steht für gelb, Weiderich für die
    weidenähnlichen Blätter.
  en: >-
    The flowers of this fen and waterside plant offer fatty oil instead of nectar. Macropis bees
    gather it to feed their larvae and waterproof their brood cells. It is unrelated to Purple-loosestrife,
    which often grows alongside.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled, opposite]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
