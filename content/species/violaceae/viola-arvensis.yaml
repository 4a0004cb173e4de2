id: 805
scientific_name: Viola arvensis
author: Murray
synonyms: [Viola tricolor subsp. arvensis]
common_names:
  de: Acker-Stiefmütterchen
  de_ch: Acker-Stiefmütterchen
  en: Field Pansy
levels: [L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten klein, cremeweiß, Krone höchstens so lang wie der Kelch
    en: Flowers small, cream, petals no longer than the sepals
  - organ: leaf
    de: Nebenblätter groß und fiederspaltig
    en: Stipules large and pinnately cut
morphology:
  de: >-
    Die einjährige Pflanze verzweigt sich meist vom Grund an. Ihre länglichen, gekerbten Blätter
    werden von fiederspaltigen Nebenblättern mit blattartigem Endzipfel begleitet. Die lang gestielten,
    nur ein bis anderthalb Zentimeter hohen Blüten sind gelblich weiß, das untere Kronblatt trägt
    einen gelben Fleck. Die spitzen Kelchblätter ragen zwischen den Kronblättern hervor.
  en: >-
    This annual usually branches from the base. Its oblong, crenate leaves are accompanied by
    pinnately cut stipules with a leaf-like end lobe. The long-stalked flowers, only one to one
    and a half centimetres tall, are creamy white with a yellow patch on the lowest petal. The
    pointed sepals project between the petals.
facts:
  de: >-
    Die unscheinbaren Blüten bestäuben sich überwiegend selbst, sodass die Art fast das ganze
    Jahr Samen bildet. Sie übersteht viele Herbizide und ernährt auf Stoppelfeldern die Raupen
    des Kleinen Perlmuttfalters.
  en: >-
    The modest flowers mostly pollinate themselves, so the species sets seed almost all year.
    It survives many herbicides and, in stubble fields, feeds the caterpillars of the Queen of
    Spain Fritillary.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, yellow]
  flower_shape: [irregular]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [veined, contrasting_center]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
