id: 619
scientific_name: Rhododendron hirsutum
author: L.
synonyms: []
common_names:
  de: Bewimperte Alpenrose
  de_ch: Bewimperte Alpenrose
  en: Hairy Alpenrose
levels: [L2, L3]
height_cm: [20, 100]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die Angaben zur Giftigkeit widersprechen sich; wie andere Rhododendren ist sie als giftig
    zu behandeln.
  en: >-
    Reports of its toxicity conflict; like other rhododendrons it should be treated as poisonous.
key_features:
  - organ: leaf
    de: Blattrand flach, lang abstehend bewimpert
    en: Leaf edge flat, fringed with long, spreading hairs
  - organ: leaf
    de: Blätter beidseits grün, unterseits nur zerstreut drüsig punktiert
    en: Leaves green on both sides, only sparsely gland-dotted beneath
  - organ: flower
    de: Hellrosa Trichterglocken in Büscheln
    en: Bright pink funnel-shaped bells in clusters
morphology:
  de: >-
    Der gedrungene, dicht verzweigte Strauch hat immergrüne, frischgrüne, elliptische Blätter
    von 1–3 cm Länge mit ganz fein gekerbtem Rand. Auch junge Zweige, Blütenstiele und die lanzettlichen
    Kelchzipfel tragen lange Haare. Drei bis zehn etwa 15 mm lange Blüten stehen beisammen; sie
    sind außen mit Drüsenschuppen besetzt.
  en: >-
    This compact, densely branched shrub has fresh green, elliptic evergreen leaves, 1–3 cm long,
    with a very finely crenate edge. The young twigs, flower stalks and lanceolate calyx lobes
    also bear long hairs. Three to ten flowers about 15 mm long stand together, dotted outside
    with glandular scales.
facts:
  de: >-
    Der Almrausch vertritt die Rostblättrige Alpenrose auf Kalk und Dolomit, oft unter Legföhren
    und auf Blockschutt. Wo saure und kalkreiche Böden mosaikartig wechseln, entsteht der Bastard
    Rhododendron ×intermedium.
  en: >-
    It replaces the rusty-leaved Alpenrose on limestone and dolomite, often beneath dwarf pines
    and on boulder scree. Where acid and calcareous soils form a mosaic, the hybrid Rhododendron
    ×intermedium arises.
traits:
  plant_group: [woody]
  growth_form: [shrub, dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel, corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [spreading]
  bark: [smooth]
  bud_color: [green, brown]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [heath, scree, forest]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
