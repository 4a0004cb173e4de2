id: 454
scientific_name: Malva neglecta
author: Wallr.
synonyms: []
common_names:
  de: Weg-Malve
  de_ch: Kleine Malve
  en: Dwarf Mallow
levels: [L2, L3, BRONZE, SILVER]
height_cm: [10, 45]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Niederliegend, mit rundlichen, kaum gelappten Blättern
    en: Prostrate, with roundish, scarcely lobed leaves
  - organ: flower
    de: Blüten blassrosa bis weiß, höchstens gut zwei Zentimeter breit
    en: Flowers pale pink to white, about two centimetres wide at most
morphology:
  de: >-
    Von einer Pfahlwurzel breiten sich liegende bis aufsteigende Stängel aus. Die lang gestielten,
    nierenförmig runden Blätter sind seicht gelappt und gekerbt. In ihren Achseln stehen Büschel
    blasser, zart geaderter Blüten, deren Kronblätter etwa doppelt so lang sind wie der Kelch.
    Die scheibenförmigen, glatten Früchte sitzen auf abwärts gebogenen Stielen.
  en: >-
    Prostrate to ascending stems spread from a taproot. The long-stalked, round to kidney-shaped
    leaves are shallowly lobed and crenate. Their axils hold clusters of pale, delicately veined
    flowers with petals about twice as long as the calyx. The smooth, disc-shaped fruits sit on
    stalks that bend downwards.
facts:
  de: >-
    Der Stickstoffzeiger wächst an Mauerfüßen, Miststöcken und Hühnerhöfen und ist mit der Versiegelung
    der Dörfer seltener geworden. Neglecta heißt übersehen. Nach den laibförmigen Früchten nennt
    man die Pflanze auch Käsepappel.
  en: >-
    This nitrogen indicator grows at the foot of walls, by dung heaps and in hen runs, and has
    declined as villages are paved over. Neglecta means overlooked. The fruits look like tiny
    wheels of cheese.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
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
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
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
  stem_hairs: [appressed, spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round, flat]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
